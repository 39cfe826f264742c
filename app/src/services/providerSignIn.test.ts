import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { exchangeProviderCode } from './accounts';
import { signInWithProvider } from './providerSignIn';

jest.mock('./accounts');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone' },
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

beforeEach(() => jest.resetAllMocks());

function serverAnswers(fields) {
  openAuthSessionAsync.mockImplementation(async (start, returnUrl) => {
    const state = new URL(start).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...fields })}` };
  });
}

test('trades the code, with the verifier behind its challenge, for a session', async () => {
  serverAnswers({ code: 'one-time' });
  exchangeProviderCode.mockResolvedValue({ token: 'session' });
  expect(await signInWithProvider('apple')).toEqual({ token: 'session' });

  const { pathname, searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0]);
  const [{ code, codeVerifier }] = exchangeProviderCode.mock.calls[0];
  expect([pathname, searchParams.get('redirect_uri'), code]).toEqual([
    '/api/auth/apple/start',
    'bedside://signed-in',
    'one-time',
  ]);
  expect(searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

test('closing the window, or cancelling at the provider, is not a failure', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await signInWithProvider('google')).toBeNull();
  serverAnswers({ error: 'access_denied' });
  expect(await signInWithProvider('google')).toBeNull();
});

test.each([{ error: 'server_error' }, { code: 'planted', state: 'of another sign-in' }])(
  'an answer of %j fails, and trades nothing',
  async (fields) => {
    serverAnswers(fields);
    await expect(signInWithProvider('google')).rejects.toThrow('could not be finished');
    expect(exchangeProviderCode).not.toHaveBeenCalled();
  },
);

test('a blocked window says what to do', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('blocked'));
  await expect(signInWithProvider('google')).rejects.toThrow('Allow pop-ups');
});
