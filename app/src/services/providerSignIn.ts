import type { Provider, Session } from '@bedside/contract';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { t } from '../localization';
import { exchangeProviderCode } from './accounts';
import { serverUrl } from './api';
import { ApiFailure } from './failure';

/** In a browser's sign-in window, hands the result to the page that opened it. Call at start-up. */
export function finishSignInWindow(): void {
  maybeCompleteAuthSession();
}

/** The server is the provider's client, and the app is the server's. Null if the learner gives up. */
export async function signInWithProvider(provider: Provider): Promise<Session | null> {
  const request = new AuthRequest({
    clientId: 'bedside',
    redirectUri: makeRedirectUri({ native: 'bedside://signed-in', path: 'signed-in' }),
  });
  const result = await request
    .promptAsync({ authorizationEndpoint: serverUrl(`/api/auth/${provider}/start`) })
    .catch(() => {
      throw new ApiFailure('unavailable', t('providers.noWindow'));
    });
  if (result.type !== 'success' && result.type !== 'error') return null;

  const { code, error } = result.params;
  if (error === 'access_denied') return null;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new ApiFailure('unavailable', t('providers.failed'));
  }
  return exchangeProviderCode({ code, codeVerifier: request.codeVerifier });
}
