import { Learner } from './support/learner.ts';
import { expect, test } from './support/test.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './support/ulcer.ts';

const API = '**/api/**';
const MESSAGES = '**/api/attempts/*/messages';

/** The page still loads, as an installed app would, but the server cannot be reached. */
const cutOff = (page) => page.route(API, (route) => route.abort());

test('queued questions survive a restart, hold Commit back, and then go in order', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/consultation`);
  await app.expectSaved('attempt', attemptId);
  await cutOff(page);
  await app.type(QUESTIONS.stools);
  await app.type(QUESTIONS.alcohol);
  await page.reload();
  await expect(app.log.getByText('Queued')).toHaveCount(2);

  await app.button('Next: Investigations').click();
  await app.button('Skip tests').click();
  await expect(app.screen).toContainText('Commit waits for 2 questions');
  await expect(app.button('Commit')).toBeDisabled();

  await page.unroute(API);
  await expect(app.button('Commit')).toBeEnabled();
  expect(await subscriber.questionsAsked(attemptId)).toEqual([QUESTIONS.stools, QUESTIONS.alcohol]);
});

test('a question whose reply was lost is asked exactly once', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/consultation`);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(MESSAGES, loseReply, { times: 1 });
  await app.type(QUESTIONS.stools);
  await app.type(QUESTIONS.alcohol);
  await expect(app.button('Key findings: 2/9')).toBeVisible();
  await expect(app.log.getByText(QUESTIONS.stools)).toHaveCount(1);
  expect(await subscriber.questionsAsked(attemptId)).toEqual([QUESTIONS.stools, QUESTIONS.alcohol]);
});

test('a refused question says why, lets the rest go, and can be edited', async ({
  app,
  page,
  subscriber,
}) => {
  await subscriber.open(page, `/attempts/${await subscriber.play(ULCER.id)}/consultation`);
  const spoil = (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), text: '' } });
  await page.route(MESSAGES, spoil, { times: 1 });
  await app.type(QUESTIONS.stools);
  await expect(page.getByRole('alert')).toHaveText('Not sent. Type a question first.');
  await app.ask(QUESTIONS.alcohol);

  await app.button('Edit').click();
  await expect(app.field('Your question')).toHaveValue(QUESTIONS.stools);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a 401 returns to sign-in and keeps the queue for that user alone', async ({
  app,
  page,
  request,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/consultation`);
  await app.expectSaved('attempt', attemptId);
  const held = new Promise((resolve) => page.route(MESSAGES, resolve, { times: 1 }));
  await app.type(QUESTIONS.stools);
  await subscriber.post('/auth/sign-out');
  await (await held).continue();
  await app.expectScreen('Bedside');

  const sent = [];
  page.on(
    'request',
    (call) => call.url().endsWith('/messages') && sent.push(call.postDataJSON().text),
  );
  await app.signIn((await Learner.signUp(request)).user.email);
  await app.tab('Settings').click();
  await app.button('Sign out').click();
  expect(sent).toEqual([]);

  await app.signIn(subscriber.user.email);
  await app.card(ULCER.title).first().click();
  await app.button(/^Resume/).click();
  await expect(app.button('Key findings: 1/9')).toBeVisible();
  expect(sent).toEqual([QUESTIONS.stools]);
});

test('the Library, History, a replay and Compare open after a restart with no server', async ({
  app,
  page,
  subscriber,
}) => {
  const firstId = await subscriber.play(ULCER.id, WEAK);
  await subscriber.play(ULCER.id, STRONG);
  await subscriber.open(page);
  await app.expectSaved('scorecard', firstId);
  await cutOff(page);
  await page.reload();

  await expect(app.screen).toContainText('Offline. Showing what is saved');
  await expect(app.button(/Not saved offline$/).first()).toBeDisabled();
  await app.search(ULCER.title);
  await expect(app.card(ULCER.title).first()).toBeEnabled();

  await app.tab('History').click();
  await app.search('zebra');
  await expect(app.screen).toContainText('No attempts match');
  await app.search('dizzy');
  await app.button(/Attempt 1 ·/).click();
  await expect(app.group('By competency')).toBeVisible();
  await app.tab('Transcript').click();
  await expect(app.log).toContainText(QUESTIONS.stools);
  await app.button('Compare attempts').click();
  await expect(page.getByRole('table')).toContainText('Key findings');
});

test('sign-out leaves nothing of the learner on the device', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id, WEAK);
  await subscriber.open(page, '/settings');
  await app.expectSaved('scorecard', attemptId);
  await app.button('Sign out').click();
  await app.expectScreen('Bedside');
  // Long enough for a throttled save to land, if one were still to come.
  await page.waitForTimeout(1200);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of [attemptId, subscriber.token, subscriber.user.email])
    expect(stored).not.toContain(secret);
});
