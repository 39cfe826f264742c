import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { learnerWith, PASSWORD, refusal } from '../../../test/learner.ts';
import { startMailbox } from '../../../test/mailbox.ts';
import { startOpenId } from '../../../test/openid.ts';
import {
  RETURN_URL,
  returnToApp,
  startPath,
  visitProvider,
} from '../../../test/provider-sign-in.ts';
import { startServer, temporaryFolder } from '../../../test/server.ts';
import { sha256 } from '../../hash.ts';
import { sweepAccounts } from '../upkeep.ts';

const PUBLIC_URL = 'https://bedside.example';
const PATIENTLY = { timeout: 20_000 };

const [openId, mailbox] = [await startOpenId(temporaryFolder()), await startMailbox()];
afterAll(() => Promise.all([openId.stop(), mailbox.stop()]));
const { app, call, signUp, services, advanceDays } = await startServer({
  env: {
    PUBLIC_URL,
    SANDBOX_PURCHASES: 'true',
    ...openId.appleEnv,
    ...openId.googleEnv,
    ...mailbox.env,
  },
});

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  Object.assign(openId, {
    claims: { sub: randomUUID(), email, email_verified: true },
    isDown: false,
  });
});

const exchange = ({ code, codeVerifier }) => call('POST', '/auth/exchange', { code, codeVerifier });

async function signInWith(provider, claims = {}) {
  Object.assign(openId.claims, claims);
  return exchange(await returnToApp(app, provider));
}

async function resetPassword(password) {
  await call('POST', '/auth/reset-request', { email });
  await expect.poll(() => mailbox.mailsTo(email), PATIENTLY).toHaveLength(1);
  return call('POST', '/auth/reset', { email, password, code: mailbox.mailsTo(email)[0].code });
}

describe('signing in', () => {
  test.each(['apple', 'google'])(
    '%s makes an account, and finds it under a new email',
    async (provider) => {
      expect((await call('GET', '/server')).body.providers).toContain(provider);
      const { body } = await signInWith(provider);
      expect(await learnerWith(app, body.token).ok('GET', '/me')).toMatchObject({
        email,
        hasPassword: false,
      });
      expect((await signInWith(provider, { email: 'moved@example.com' })).body.user).toEqual(
        body.user,
      );
    },
  );

  test('Apple is asked for a form, with a secret signed by our key', async () => {
    const { request, deliver } = await visitProvider(app, 'apple');
    expect(Object.fromEntries(request)).toMatchObject({
      response_mode: 'form_post',
      redirect_uri: `${PUBLIC_URL}/api/auth/apple/callback`,
      code_challenge_method: 'S256',
    });
    expect((await deliver()).headers.location).toMatch(
      /^bedside:\/\/signed-in\?code=.+&state=from-the-app$/,
    );
    expect(
      await jwtVerify(openId.tokenRequests.at(-1).client_secret, openId.applePublicKey),
    ).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'apple-client', aud: openId.appleEnv.APPLE_ISSUER },
    });
  });

  test('only listed return addresses are taken', async () => {
    const statusFor = async (redirect_uri) =>
      (await app.inject(startPath('google', { redirect_uri }))).statusCode;
    expect(await statusFor(`${PUBLIC_URL}/signed-in`)).toBe(302);
    for (const other of [`${PUBLIC_URL}.example.net/signed-in`, `${RETURN_URL}/more`, PUBLIC_URL]) {
      expect(await statusFor(other)).toBe(400);
    }
  });

  test.each([
    ['nonce', { nonce: 'another' }],
    ['audience', { aud: 'another' }],
    ['issuer', { iss: 'https://another.example' }],
    ['expiry', { exp: 1 }],
  ])('an ID token with the wrong %s gives no code', async (_, claims) => {
    Object.assign(openId.claims, claims);
    const back = await returnToApp(app, 'google');
    expect([back.error, back.code]).toEqual(['server_error', undefined]);
  });

  test('an altered ID token gives no code', async () => {
    openId.service.once('beforeResponse', ({ body }) => {
      body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
    });
    expect((await returnToApp(app, 'google')).error).toBe('server_error');
  });

  test('a learner who cancels is sent back to the app', async () => {
    const { answer, deliver } = await visitProvider(app, 'apple');
    answer.searchParams.delete('code');
    answer.searchParams.set('error', 'user_cancelled_authorize');
    expect((await deliver()).headers.location).toBe(
      `${RETURN_URL}?error=access_denied&state=from-the-app`,
    );
  });

  test('a state works once, with its own provider, for a short time', async () => {
    const [used, late] = [await visitProvider(app, 'google'), await visitProvider(app, 'google')];
    expect((await app.inject(`/api/auth/apple/callback${used.answer.search}`)).statusCode).toBe(
      400,
    );
    expect((await used.deliver()).statusCode).toBe(303);
    expect((await used.deliver()).statusCode).toBe(400);
    advanceDays(16 / 1440);
    expect((await late.deliver()).statusCode).toBe(400);
  });

  test('a code works once, with its own verifier, for a short time', async () => {
    const expired = refusal(400, 'sign_in_expired');
    const stolen = await returnToApp(app, 'google');
    expect(await exchange({ ...stolen, codeVerifier: 'a guess' })).toEqual(expired);

    const [used, late] = [await returnToApp(app, 'google'), await returnToApp(app, 'google')];
    expect((await exchange(used)).status).toBe(200);
    expect(await exchange(used)).toEqual(expired);
    advanceDays(3 / 1440);
    expect(await exchange(late)).toEqual(expired);
  });
});

describe('linking by email', () => {
  test('two providers that have verified one email share an account', async () => {
    const first = await signInWith('google');
    const second = await signInWith('apple', {
      email: email.toUpperCase(),
      email_verified: 'true',
    });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([false, 'false', undefined])(
    'email_verified of %j links and makes nothing',
    async (email_verified) => {
      expect(await signInWith('apple', { email_verified })).toEqual(
        refusal(403, 'email_unverified'),
      );
      await signInWith('google', { email_verified: true });
      expect(await signInWith('apple', { email_verified })).toEqual(
        refusal(403, 'email_unverified'),
      );
    },
  );

  test('whoever signed up first with my email has no way in once I have proved it', async () => {
    const { body } = await call('POST', '/auth/sign-up', { email, password: PASSWORD });
    expect(await signInWith('google')).toEqual(refusal(409, 'email_taken'));

    await resetPassword('the real owner');
    expect((await signInWith('google')).body.user.id).toBe(body.user.id);
    expect((await learnerWith(app, body.token).call('GET', '/me')).status).toBe(401);
    expect((await call('POST', '/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);
  });
});

describe('deleting an account', () => {
  /** The tables, in any schema, that hold one of these texts or its hash. */
  async function tablesHolding(traces) {
    const { rows } = await services.db.execute(sql`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema')`);
    const needles = traces.flatMap((trace) => [trace, sha256(trace)]);
    const found = [];
    for (const { name } of rows) {
      const all = await services.db.execute(sql`select t::text from ${sql.raw(name)} t`);
      const contents = JSON.stringify(all.rows);
      if (needles.some((needle) => contents.includes(needle))) found.push(name);
    }
    return found;
  }

  /** A learner who has used everything, and every text that points to them. */
  async function busyLearner() {
    await signInWith('apple');
    const { body } = await resetPassword(PASSWORD);
    const learner = learnerWith(app, body.token);
    await learner.ok('POST', '/me/disclaimer');
    await learner.ok('POST', '/billing/purchases', { store: 'sandbox', planId: 'standard-annual' });
    const attempt = await learner.start();
    await attempt.ask(`Any pain, ${email}?`);
    await attempt.commit({ plan: `Admit, take bloods and write to ${email}.` });
    await Promise.all(Array.from({ length: 60 }, () => learner.ok('GET', '/me')));
    await call('POST', '/auth/sign-in', { email, password: 'a wrong password' });
    await call('POST', '/auth/reset-request', { email });
    await expect.poll(() => mailbox.mailsTo(email), PATIENTLY).toHaveLength(2);
    const other = learnerWith(app, (await signInWith('apple')).body.token);
    const { refreshToken } = openId.tokenRequests.at(-1);
    await returnToApp(app, 'google');
    const traces = [email, body.user.id, attempt.id, openId.claims.sub, learner.token, other.token];
    return { learner, other, refreshToken, traces };
  }

  const remove = (learner) => learner.ok('DELETE', '/me', { confirm: 'DELETE' });
  const revocationsOf = (token) => openId.revocations.filter((sent) => sent.token === token);

  test('ends every session, revokes the Apple token and leaves nothing in any table', async () => {
    const bystander = await signUp();
    const { learner, other, refreshToken, traces } = await busyLearner();
    const testEnd = new Promise((resolve) => onTestFinished(() => resolve()));
    await services.jobs.work('stuck', () => testEnd);
    await services.jobs.send('stuck', traces[2]);
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining([
        'pgboss.job',
        ...[
          'users',
          'identities',
          'sign_in_codes',
          'reset_codes',
          'subscriptions',
          'rate_limits',
          'scorecards',
        ].map((name) => `public.${name}`),
      ]),
    );
    expect((await learner.call('DELETE', '/me', { confirm: 'delete' })).status).toBe(400);

    await remove(learner);
    expect((await other.call('GET', '/me')).status).toBe(401);
    await expect.poll(() => tablesHolding([...traces, refreshToken]), PATIENTLY).toEqual([]);
    expect(revocationsOf(refreshToken)).toMatchObject([
      { client_id: 'apple-client', accepted: true },
    ]);
    await bystander.ok('GET', '/me');
  });

  test('frees the email at once, and erases the rest even if the job is lost', async () => {
    const { learner, traces } = await busyLearner();
    const lost = vi.spyOn(services.jobs, 'send').mockResolvedValue();
    await remove(learner);
    lost.mockRestore();

    const { body } = await signInWith('apple');
    expect(body.user).toMatchObject({ email, tier: 'free', disclaimerAcceptedAt: null });
    const [, userId, attemptId] = traces;
    expect(await tablesHolding([attemptId])).toContain('public.attempts');
    await sweepAccounts(services);
    await expect.poll(() => tablesHolding([userId, attemptId]), PATIENTLY).toEqual([]);
  });

  test.each([
    ['tries again until Apple is back', { days: 1, accepted: [false, true] }],
    ['gives the token up after a week', { days: 8, accepted: [false] }],
  ])('with Apple down, it erases all else and %s', async (_, { days, accepted }) => {
    const { learner, refreshToken, traces } = await busyLearner();
    openId.isDown = true;
    await remove(learner);
    await expect.poll(() => tablesHolding(traces), PATIENTLY).toEqual([]);
    await expect.poll(() => revocationsOf(refreshToken), PATIENTLY).toHaveLength(1);
    expect(await tablesHolding([refreshToken])).toEqual(['public.revocations']);

    openId.isDown = false;
    advanceDays(days);
    await sweepAccounts(services);
    await expect.poll(() => tablesHolding([refreshToken]), PATIENTLY).toEqual([]);
    expect(revocationsOf(refreshToken).map((sent) => sent.accepted)).toEqual(accepted);
  });
});
