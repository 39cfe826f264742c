import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { startChatEndpoint } from '../../test/chat-endpoint.ts';
import { PASSWORD, refusal } from '../../test/learner.ts';
import { startServer } from '../../test/server.ts';
import { readConfig } from '../config.ts';
import { rateLimits } from '../db/schema/limits.ts';
import { createLimits, dropExpiredCounts } from './limits.ts';

const chat = await startChatEndpoint();
const { app, signUp, services } = await startServer({
  env: {
    TRUST_PROXY: 'loopback',
    LIMIT_SCALE: '0.02',
    SANDBOX_PURCHASES: 'true',
    LLM_BASE_URL: chat.url,
  },
});
afterEach(() => vi.useRealTimers());

/** Another server's limits on the same database. */
const limitsOf = (env) => createLimits(readConfig(env), services.db, services.log);
const PUBLIC = { HOST: '0.0.0.0' };

const from = (address, path, payload, remoteAddress = '127.0.0.1') =>
  app.inject({
    method: payload ? 'POST' : 'GET',
    url: `/api${path}`,
    payload,
    remoteAddress,
    headers: { 'x-forwarded-for': address },
  });

async function times(count, action) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await action(index));
  return results;
}

const allowed = (spending) =>
  spending.then(
    () => true,
    () => false,
  );
const countOf = (results, wanted) => results.filter((result) => result === wanted).length;

test('an account that floods is refused until the window ends, and its classmate is not', async () => {
  const [flooder, classmate] = [await signUp(), await signUp()];
  await times(24, () => flooder.call('GET', '/me'));
  const headers = { authorization: `Bearer ${flooder.token}` };
  const refused = await app.inject({ url: '/api/me', headers });
  expect({ status: refused.statusCode, body: refused.json() }).toEqual(
    refusal(429, 'rate_limited'),
  );
  const wait = Number(refused.headers['retry-after']);
  expect(wait).toBeGreaterThan(0);
  expect(wait).toBeLessThanOrEqual(60);
  await classmate.ok('GET', '/me');

  vi.setSystemTime(Date.now() + (wait + 1) * 1000);
  await flooder.ok('GET', '/me');
});

test('calls with no session count against their address, but health checks never do', async () => {
  await times(240, () => from('198.51.100.1', '/me'));
  expect((await from('198.51.100.1', '/me')).statusCode).toBe(429);
  expect((await from('198.51.100.1', '/server')).statusCode).toBe(429);
  expect((await from('198.51.100.1', '/health')).statusCode).toBe(200);
  expect((await from('198.51.100.2', '/server')).statusCode).toBe(200);
});

test('sign-ups are limited by an address that the caller cannot choose', async () => {
  const signUpAs = (claimed) =>
    from(
      claimed,
      '/auth/sign-up',
      { email: `${randomUUID()}@example.com`, password: PASSWORD },
      '203.0.113.9',
    );
  const replies = await times(21, (index) => signUpAs(`192.0.2.${index}`));
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([...Array(20).fill(200), 429]);
});

test('guessing a password shuts out the guesser, even in parallel, and not the owner', async () => {
  const { email } = await signUp();
  const signIn = async (address, password) =>
    (await from(address, '/auth/sign-in', { email, password })).statusCode;
  const guesses = await Promise.all(
    Array.from({ length: 30 }, (_, index) => signIn(`2001:db8:0:${index}::1`, 'a guess')),
  );
  expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([10, 20]);
  expect(await signIn('2001:db8::2', PASSWORD)).toBe(429);
  expect(await times(11, () => signIn('198.51.100.3', PASSWORD))).toEqual(Array(11).fill(200));
});

test('guesses spread over many addresses and servers stop at a hundred', async () => {
  const servers = [limitsOf(PUBLIC), limitsOf({})];
  const tries = await times(110, (index) =>
    allowed(servers[index % 2].wrongPasswords.spend('target@example.com', `address ${index}`)),
  );
  expect(countOf(tries, true)).toBe(100);
});

test('the language-model limit stops questions and leaves the rest working', async () => {
  const learner = await signUp({ standard: true });
  const attempt = await learner.start();
  await times(12, () => attempt.ask('Do you smoke?'));
  const sent = chat.requests.length;
  const question = { id: randomUUID(), text: 'Do you drink?', viaVoice: false };
  expect(await attempt.post('messages', question)).toEqual(refusal(429, 'rate_limited'));
  expect(chat.requests).toHaveLength(sent);
  await attempt.read();
});

test('servers share the request limit, and ordinary use writes nothing', async () => {
  await dropExpiredCounts(services.db, new Date('2999-01-01'));
  const counts = () => services.db.select().from(rateLimits);
  const [first, second] = [limitsOf(PUBLIC), limitsOf(PUBLIC)];
  await times(59, () => first.requestsByAccount('someone'));
  expect(await counts()).toEqual([]);

  await times(1_141, () => first.requestsByAccount('someone'));
  await expect.poll(counts).toMatchObject([{ points: 1_200 }]);
  await times(60, () => second.requestsByAccount('someone'));
  await expect
    .poll(() => allowed(second.requestsByAccount('someone')), { interval: 200 })
    .toBe(false);
});

test.each([
  [
    'a class of 300 at one address',
    PUBLIC,
    {
      signUpsByAddress: 600,
      signInsByAddress: 1_500,
      resetsByAddress: 300,
      requestsByAddress: 6_000,
    },
  ],
  [
    'a script on a private server',
    {},
    { signUpsByAddress: 5_000, requestsByAccount: 50_000, modelCallsByAccount: 20_000 },
  ],
])('%s is never refused', async (subject, env, needs) => {
  const limits = limitsOf(env);
  for (const [name, count] of Object.entries(needs)) {
    expect(await times(count, () => allowed(limits[name](subject))), name).not.toContain(false);
  }
});
