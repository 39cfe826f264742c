import { afterAll, describe, expect, test, vi } from 'vitest';
import { learnerWith, PASSWORD, refusal } from '../../test/learner.ts';
import { startMailbox } from '../../test/mailbox.ts';
import { startServer } from '../../test/server.ts';
import { resetCodes } from '../db/schema/accounts.ts';

const NEW_PASSWORD = 'another long password';

const mailbox = await startMailbox();
afterAll(mailbox.stop);
const { app, call, signUp, services, advanceDays } = await startServer({ env: mailbox.env });

const signIn = (email, password = PASSWORD) => call('POST', '/auth/sign-in', { email, password });
const reset = (email, code) => call('POST', '/auth/reset', { email, code, password: NEW_PASSWORD });

async function emailedCode(email) {
  const before = mailbox.mailsTo(email).length;
  expect(await call('POST', '/auth/reset-request', { email })).toMatchObject({ status: 200 });
  await expect.poll(() => mailbox.mailsTo(email), { timeout: 20_000 }).toHaveLength(before + 1);
  return mailbox.mailsTo(email).at(-1).code;
}

describe('signing up and in', () => {
  test('an address or password matches however it was typed', async () => {
    const typed = { email: 'zoë@example.com', password: 'café au lait 12' };
    const { body } = await call('POST', '/auth/sign-up', typed);
    const again = await signIn(
      ' ZOË@example.com '.normalize('NFD'),
      'café au lait １２'.normalize('NFD'),
    );
    expect(again.body.user).toEqual(body.user);
    expect(await call('POST', '/auth/sign-up', typed)).toEqual(refusal(409, 'email_taken'));
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await signIn((await signUp()).email, NEW_PASSWORD);
    expect(wrong).toEqual(refusal(401, 'wrong_credentials'));
    expect(await signIn('nobody@example.com')).toEqual(wrong);
  });

  test('signing out ends that session alone', async () => {
    const phone = await signUp();
    const laptop = learnerWith(app, (await signIn(phone.email)).body.token);
    await phone.ok('POST', '/auth/sign-out');
    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'unauthenticated'));
    expect(await laptop.ok('PATCH', '/me', { reminderOn: true })).toMatchObject({
      reminderOn: true,
    });
  });
});

describe('changing a password', () => {
  test('needs the current one, and ends the other sessions and any reset code', async () => {
    const phone = await signUp();
    const laptop = learnerWith(app, (await signIn(phone.email)).body.token);
    const code = await emailedCode(phone.email);
    const change = (currentPassword) =>
      phone.call('POST', '/me/password', { currentPassword, password: NEW_PASSWORD });

    expect(await change('not my password')).toEqual(refusal(403, 'wrong_password'));
    await laptop.ok('GET', '/me');
    expect((await change(PASSWORD)).status).toBe(200);

    await phone.ok('GET', '/me');
    expect((await laptop.call('GET', '/me')).status).toBe(401);
    expect((await signIn(phone.email)).status).toBe(401);
    expect((await signIn(phone.email, NEW_PASSWORD)).status).toBe(200);
    expect(await reset(phone.email, code)).toEqual(refusal(400, 'wrong_code'));
  });

  test('leaves no session to sign-ins that race it with the old one', async () => {
    const owner = await signUp();
    const racing = [0, 20, 40, 60, 80, 100].map(async (delay) => {
      await new Promise((resolve) => setTimeout(resolve, delay));
      return (await signIn(owner.email)).body.token;
    });
    await owner.ok('POST', '/me/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    for (const token of await Promise.all(racing)) {
      expect((await learnerWith(app, token).call('GET', '/me')).status).toBe(401);
    }
  });
});

describe('resetting a password', () => {
  test('the emailed code works once, is not stored, and ends every session', async () => {
    const learner = await signUp();
    const code = await emailedCode(learner.email);
    expect(code).toMatch(/^\d{8}$/);
    expect(JSON.stringify(await services.db.select().from(resetCodes))).not.toContain(code);

    const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
    const both = await Promise.all([reset(learner.email, spaced), reset(learner.email, spaced)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400]);

    const { token } = both.find(({ status }) => status === 200).body;
    expect((await learnerWith(app, token).ok('GET', '/me')).id).toBe(learner.id);
    expect((await learner.call('GET', '/me')).status).toBe(401);
    expect((await signIn(learner.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('an unknown address gets the same answers and no mail', async () => {
    const stranger = 'stranger@example.com';
    const { email } = await signUp();
    expect(await call('POST', '/auth/reset-request', { email: stranger })).toEqual({
      status: 200,
      body: { ok: true },
    });
    await emailedCode(email);
    expect(await reset(stranger, '1')).toEqual(await reset(email, '1'));
    expect(mailbox.mailsTo(stranger)).toEqual([]);
  });

  test('a code dies after five wrong tries, when replaced, and after 15 minutes', async () => {
    const { email } = await signUp();
    const guessed = await emailedCode(email);
    await Promise.all([...'12345'].map((guess) => reset(email, guess)));
    expect(await reset(email, guessed)).toEqual(refusal(400, 'wrong_code'));

    const [replaced, expired] = [await emailedCode(email), await emailedCode(email)];
    expect(await reset(email, replaced)).toEqual(refusal(400, 'wrong_code'));
    advanceDays(16 / 1440);
    expect(await reset(email, expired)).toEqual(refusal(400, 'wrong_code'));
  });

  test('a code opens only the account that it was sent to', async () => {
    const [mine, theirs] = [await signUp(), await signUp()];
    await emailedCode(theirs.email);
    expect((await reset(theirs.email, await emailedCode(mine.email))).status).toBe(400);
  });

  test('it lets in an owner whom wrong passwords have shut out', async () => {
    const { email } = await signUp();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'a guess')));
    expect(await signIn(email)).toEqual(refusal(429, 'rate_limited'));
    await reset(email, await emailedCode(email));
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a fourth code in an hour is refused', async () => {
    const request = () => call('POST', '/auth/reset-request', { email: 'flooded@example.com' });
    for (let sent = 0; sent < 3; sent += 1) expect((await request()).status).toBe(200);
    expect(await request()).toEqual(refusal(429, 'rate_limited'));
  });
});

test('with no mail server, codes and free purchases are only for a caller on this machine', async () => {
  services.config.SMTP_URL = undefined;
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const { email, token } = await signUp();
  const forwarded = (method, path, payload) =>
    app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { 'x-forwarded-for': '203.0.113.7', authorization: `Bearer ${token}` },
    });

  const info = (await forwarded('GET', '/server')).json();
  expect(info).toMatchObject({ passwordReset: false, sandboxPurchases: false });
  expect((await forwarded('POST', '/auth/reset-request', { email })).statusCode).toBe(403);
  const purchase = { store: 'sandbox', planId: 'standard-monthly' };
  expect((await forwarded('POST', '/billing/purchases', purchase)).statusCode).toBe(403);

  expect((await call('GET', '/server')).body).toMatchObject({ passwordReset: true, providers: [] });
  await call('POST', '/auth/reset-request', { email });
  await vi.waitFor(() => expect(printed).toHaveBeenCalledOnce(), 20_000);
  expect((await reset(email, /\d{8}/.exec(printed.mock.calls[0][0])[0])).status).toBe(200);
});
