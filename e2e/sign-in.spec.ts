import { AxeBuilder } from '@axe-core/playwright';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../bench/support/server.ts';
import { startMailbox } from '../server/test/mailbox.ts';
import { startOpenId } from '../server/test/openid.ts';
import { newEmail, PASSWORD } from './support/learner.ts';
import { expect, test as base } from './support/test.ts';

const NEW_PASSWORD = 'a different password';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

/** A server of this file's own, set up with both providers and a mail server. */
const test = base.extend({
  site: [
    async ({ browserName }, use) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), `bedside-${browserName}-`));
      const [openId, mailbox, PORT] = await Promise.all([
        startOpenId(DATA_DIR),
        startMailbox(),
        freePort(),
      ]);
      const server = await spawnServer({
        ...{
          PORT,
          DATA_DIR,
          PUBLIC_URL: `http://127.0.0.1:${PORT}`,
          DATABASE_URL: '',
          LLM_BASE_URL: '',
        },
        ...openId.appleEnv,
        ...openId.googleEnv,
        ...mailbox.env,
      });
      await use({ url: server.url, openId, mailbox });
      await Promise.all([server.stop(), mailbox.stop(), openId.stop()]);
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ site }, use) => use(site.url),
});
test.describe.configure({ mode: 'default' });

function nextAtProvider({ openId }, email, email_verified = true) {
  openId.claims = { sub: randomUUID(), email, email_verified };
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
}

base('a server with no provider shows no provider button', async ({ app, page }) => {
  await page.goto('/');
  await app.tab('I have an account').click();
  await expect(app.button('Forgot your password?')).toBeVisible();
  await expect(app.button(/^Continue with/)).toHaveCount(0);
});

test('Google and Apple each sign in, to the one account that their email proves', async ({
  app,
  page,
  site,
}) => {
  const email = newEmail();
  nextAtProvider(site, email);
  await page.goto('/');
  await app.button('Continue with Google').click();
  await app.button('Accept and continue').click();
  await app.tab('Settings').click();
  await expect(app.screen).toContainText(email);
  await expect(app.button('Change password')).toHaveCount(0);
  await app.button('Sign out').click();

  nextAtProvider(site, email);
  await app.button('Continue with Apple').click();
  await app.expectScreen('Library');
  await expect.poll(() => page.context().pages()).toHaveLength(1);
});

test('a refused sign-in says why, and a cancelled one says nothing', async ({
  app,
  page,
  site,
}) => {
  nextAtProvider(site, newEmail(), false);
  await page.goto('/');
  await app.button('Continue with Google').click();
  await expect(page.getByRole('alert')).toContainText('no verified email');
  await expectAccessible(page);

  site.openId.service.once('beforeAuthorizeRedirect', ({ url }) => {
    url.searchParams.delete('code');
    url.searchParams.set('error', 'access_denied');
  });
  const closed = page.waitForEvent('popup').then((popup) => popup.waitForEvent('close'));
  await app.button('Continue with Google').click();
  await closed;
  await expect(app.button('Continue with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an emailed code resets the password, and only then does Google open that account', async ({
  app,
  page,
  site,
  learner,
}) => {
  const { email } = learner.user;
  nextAtProvider(site, email);
  await page.goto('/');
  await app.button('Continue with Google').click();
  await expect(page.getByRole('alert')).toContainText('reset the password');

  await app.tab('I have an account').click();
  await app.button('Forgot your password?').click();
  await app.expectScreen('Reset password');
  await app.field('Email').fill(email);
  await app.button('Send code').click();
  await app.button('Save and sign in').click();
  await expect(page.getByRole('alert')).toHaveText([/8 digits/, /at least 8/]);
  await expectAccessible(page);

  await expect.poll(() => site.mailbox.mailsTo(email)).toHaveLength(1);
  const [{ code }] = site.mailbox.mailsTo(email);
  await app.field('Code').fill(code.replace(/^./, (digit) => (+digit + 1) % 10));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await app.button('Save and sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await app.field('Code').fill(code);
  await app.button('Save and sign in').click();

  await app.tab('Settings').click();
  await app.button('Sign out').click();
  await app.button('Continue with Google').click();
  await app.expectScreen('Library');
});

base(
  'changing the password keeps this device signed in and no other',
  async ({ app, page, request, learner }) => {
    await page.goto('/');
    await app.signIn(learner.user.email);
    await app.tab('Settings').click();
    await app.button('Change password').click();
    await page.getByLabel('Current password').fill('not the password');
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await app.button('Save password').click();
    await expect(page.getByRole('alert')).toContainText('not your current password');
    await expectAccessible(page);

    await page.getByLabel('Current password').fill(PASSWORD);
    await app.button('Save password').click();
    await app.expectScreen('Settings');
    const headers = { authorization: `Bearer ${learner.token}` };
    expect((await request.get('/api/me', { headers })).status()).toBe(401);
    await app.button('Sign out').click();
    await app.signIn(learner.user.email, NEW_PASSWORD);
    await app.expectScreen('Library');
  },
);
