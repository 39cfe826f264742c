import { newEmail, PASSWORD } from './support/learner.ts';
import { expect, test } from './support/test.ts';

test('signing up needs the disclaimer, and says what is wrong beside each field', async ({
  app,
  page,
  learner,
}) => {
  await page.goto('/');
  for (const words of [
    'not a medical device',
    'Every patient is fictional',
    'not been reviewed by a clinician',
  ]) {
    await expect(app.screen).toContainText(words);
  }
  await expect(app.screen).not.toContainText('outside language model');
  await app.enterCredentials('nobody', 'short');
  await app.button('Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /valid email/,
    /at least 8/,
    /Accept the disclaimer/,
  ]);

  await app.signUp(learner.user.email);
  await expect(page.getByRole('alert')).toContainText(/has an account/);
  await app.signIn(learner.user.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await app.signIn(` ${learner.user.email.toUpperCase()} `);
  await app.expectScreen('Library');
});

test('an account that has not accepted is asked once, and told of an outside model', async ({
  app,
  page,
  request,
}) => {
  const email = newEmail();
  await request.post('/api/auth/sign-up', { data: { email, password: PASSWORD } });
  const server = await (await request.get('/api/server')).json();
  await page.route('**/api/server', (route) =>
    route.fulfill({ json: { ...server, languageModel: true } }),
  );
  await page.goto('/');
  await app.signIn(email);
  await expect(app.button('Accept and continue')).toBeVisible();
  await expect(app.screen).toContainText('sent to an outside language model');
  await app.button('Accept and continue').click();
  await app.expectScreen('Library');
  await page.reload();
  await app.expectScreen('Library');
});

test('a failed or cancelled purchase leaves the tier alone, and Restore grants it', async ({
  app,
  page,
  learner,
}) => {
  await learner.open(page, '/settings');
  await app.button('Upgrade to Standard').click();
  for (const [behaviour, message] of [
    ['Fails', 'The purchase failed'],
    ['Is cancelled', 'The purchase was cancelled'],
  ]) {
    await page.getByRole('radio', { name: behaviour }).click();
    await app.button('Subscribe').click();
    await expect(app.screen).toContainText(message);
  }
  expect((await learner.get('/me')).tier).toBe('free');

  await page.getByRole('radio', { name: 'Succeeds' }).click();
  await app.button('Restore purchases').click();
  await expect(app.group('Plan')).toContainText('Every case, with no limit');
  await app.button('Manage subscription').click();
  await expect(app.screen).toContainText('nothing is charged');
});

test('the reminder stays off in a browser, and says why', async ({ app, page, learner }) => {
  await learner.open(page, '/settings');
  const reminder = page.getByRole('switch', { name: /Weekly case reminder/ });
  await reminder.click();
  await expect(app.screen).toContainText('Reminders need the Bedside app');
  await expect(reminder).not.toBeChecked();
});

test('deleting the account waits for the word DELETE, and clears the device', async ({
  app,
  page,
  learner,
}) => {
  await learner.open(page, '/settings');
  await app.expectSaved('library');
  await app.button('Delete account').click();
  await expect(app.dialog('Delete your account?')).toContainText('does not cancel a subscription');
  await app.field('Type DELETE to confirm').fill('delete');
  await expect(app.button('Delete')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.button('Delete').click();

  await app.expectScreen('Bedside');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(learner.user.id);
  await app.signIn(learner.user.email);
  await expect(app.screen.getByRole('alert')).toContainText(/password/i);
});
