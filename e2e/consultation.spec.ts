import { expect, test } from './support/test.ts';
import { QUESTIONS, ULCER } from './support/ulcer.ts';

const MESSAGES = '**/api/attempts/*/messages';

async function consult(subscriber, page, play) {
  const attemptId = await subscriber.play(ULCER.id, play);
  await subscriber.open(page, `/attempts/${attemptId}/consultation`);
  return attemptId;
}

test('a question shows at once, with typing dots until the reply', async ({
  app,
  page,
  subscriber,
}) => {
  await consult(subscriber, page);
  const held = new Promise((resolve) => page.route(MESSAGES, resolve));
  await app.type(QUESTIONS.stools);
  await expect(app.log).toContainText(QUESTIONS.stools);
  await expect(app.field('Your question')).toHaveValue('');
  await expect(page.getByRole('progressbar', { name: /is answering/ })).toBeVisible();

  await (await held).continue();
  await expect(app.log).toContainText('Black, tarry stools');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('text stays text, and a long message is warned of and then blocked', async ({
  app,
  page,
  subscriber,
}) => {
  await consult(subscriber, page);
  const markup = '<b>Any</b> {{name}} $t(common.back) pain?';
  await app.ask(markup);
  await expect(app.log).toContainText(markup);

  await app.field('Your question').fill('a'.repeat(450));
  await expect(app.screen).toContainText('50 characters left');
  await app.type('a'.repeat(503));
  await expect(app.screen).toContainText('Too long by 3');
  await expect(app.button('Send')).toBeDisabled();
  await expect(app.field('Your question')).toHaveValue('a'.repeat(503));
});

test('the turn limit is warned of, and the long conversation stays virtualised', async ({
  app,
  page,
  subscriber,
}) => {
  await consult(subscriber, page, { questions: Array(119).fill(QUESTIONS.travel) });
  await expect(app.screen).toContainText('1 question left');
  await app.ask(QUESTIONS.stools);
  await expect(app.screen).toContainText('You have asked all 120 questions');
  await expect(app.field('Your question')).toHaveCount(0);
  await expect(app.log.getByText('Black, tarry stools')).toBeInViewport();
  expect(await app.log.getByText(QUESTIONS.travel).count()).toBeLessThan(40);
});

test('consent to examine points to Examine, and the finding joins the conversation', async ({
  app,
  page,
  subscriber,
}) => {
  await consult(subscriber, page);
  await app.ask('May I examine you?');
  await app.button('Examine now').click();
  await app.button('Abdomen').click();
  await expect(app.dialog('Examine')).toContainText('mild epigastric tenderness');
  await page.keyboard.press('Escape');
  await expect(app.log).toContainText('mild epigastric tenderness');
});

test('replies are read aloud only while the switch is on', async ({ app, page, subscriber }) => {
  await page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });
  await consult(subscriber, page);
  await app.ask(QUESTIONS.travel);
  await page.getByRole('switch', { name: 'Read replies aloud' }).click();
  const reply = await app.ask(QUESTIONS.alcohol);
  await expect.poll(() => page.evaluate(() => window.spoken)).toEqual([reply]);
});

test('a question can be sent from a page served over plain HTTP', async ({
  app,
  page,
  subscriber,
}) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await consult(subscriber, page);
  await app.ask(QUESTIONS.stools);
  await expect(app.button('Key findings: 1/9')).toBeVisible();
});

test('without speech recognition, the microphone explains and leaves the text box', async ({
  app,
  page,
  subscriber,
}) => {
  await page.addInitScript(() => {
    delete window.SpeechRecognition;
    delete window.webkitSpeechRecognition;
  });
  await consult(subscriber, page);
  await app.button('Hold to talk').click();
  await expect(app.screen).toContainText('Type your question instead');
  await expect(app.field('Your question')).toBeEditable();
});

test('a patient who does not reply gives a Retry bubble', async ({ app, page, subscriber }) => {
  const attemptId = await consult(subscriber, page);
  const json = { code: 'patient_unavailable', message: 'The patient did not answer.' };
  await page.route(MESSAGES, (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await app.type(QUESTIONS.stools);
  await expect(page.getByRole('alert')).toContainText(json.message);
  await app.type(QUESTIONS.alcohol);
  await expect(app.log).toContainText('Queued');

  await app.button('Retry').click();
  await expect(app.button('Key findings: 2/9')).toBeVisible();
  expect(await subscriber.questionsAsked(attemptId)).toEqual([QUESTIONS.stools, QUESTIONS.alcohol]);
});

test('the hint sheet follows the attempt to Decision, and stays readable offline', async ({
  app,
  page,
  context,
  subscriber,
}) => {
  const attemptId = await consult(subscriber, page);
  await app.button('Hint, 3 points left').click();
  await app
    .button(/^Reveal: .*1 point$/)
    .first()
    .click();
  await expect(app.dialog('Hints')).toContainText('2 of 3 points left');
  await app.button('Back to Graham').click();

  await app.button('Next: Investigations').click();
  await expect(app.button('Hint, 2 points left')).toBeVisible();
  await app.button('Skip tests').click();
  await app.expectScreen('Decision');
  const [hint] = (await subscriber.attempt(attemptId)).hints;
  await context.setOffline(true);
  await app.button('Hint, 2 points left').click();
  await expect(app.dialog('Hints')).toContainText(hint.text);
  await expect(app.button(/Needs a connection$/)).toHaveCount(5);
});

test('a double tap buys one hint', async ({ app, page, subscriber }) => {
  const attemptId = await consult(subscriber, page);
  await app.button('Hint, 3 points left').click();
  await app
    .button(/^Reveal: .*1 point$/)
    .last()
    .dblclick({ delay: 60 });
  await expect(app.button(/^Reveal: .*2 points$/).first()).toBeEnabled();
  expect((await subscriber.attempt(attemptId)).hints).toHaveLength(1);
});

test('a hint whose reply was lost is not paid for twice', async ({ app, page, subscriber }) => {
  const attemptId = await consult(subscriber, page);
  const loseReply = async (route) => {
    await route.fetch();
    await route.fulfill({ status: 500, json: { code: 'internal', message: 'It went wrong.' } });
  };
  await page.route('**/api/attempts/*/hints', loseReply, { times: 1 });
  await app.button('Hint, 3 points left').click();
  const reveal = app.button(/^Reveal: .*1 point$/).first();
  await reveal.click();
  await expect(page.getByRole('alert')).toHaveText('It went wrong.');
  await reveal.click();
  await expect(app.dialog('Hints')).toContainText('2 of 3 points left');
  expect((await subscriber.attempt(attemptId)).hints).toHaveLength(1);
});

test.describe('with motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('the hint button pulses after four fruitless questions', async ({
    app,
    page,
    subscriber,
  }) => {
    await consult(subscriber, page, { questions: Array(3).fill(QUESTIONS.travel) });
    const frame = app.button('Hint, 3 points left').locator('..');
    await frame.evaluate((element) => {
      window.scales = [];
      new MutationObserver(() => window.scales.push(element.style.transform)).observe(element, {
        attributes: true,
      });
    });
    await app.ask('Do you have any allergies?');
    await expect
      .poll(() => page.evaluate(() => window.scales.join()))
      .toMatch(/scale\(1\.\d+\).*scale\(1\)$/);
  });
});

test('a picked diagnosis carries its code until the text is edited', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/decision`);
  const draft = async () => (await subscriber.attempt(attemptId)).draft;
  await app.field('Primary diagnosis').fill('peptic ulc');
  await app
    .button(/peptic ulcer/i, app.group('Suggested diagnoses'))
    .first()
    .click();
  await expect(app.screen).toContainText('Coded as K2');
  await expect.poll(async () => (await draft())?.diagnosisCode).toMatch(/^K2/);

  await app.field('Primary diagnosis').fill('Asthma');
  await expect(app.screen).not.toContainText('Coded as');
  await expect.poll(draft).toMatchObject({ diagnosisText: 'Asthma', diagnosisCode: null });
});
