import type { Page } from '@playwright/test';
import { expect, test } from './support/test.ts';
import { ULCER } from './support/ulcer.ts';

/** Stands in for the browser's recogniser, which needs a microphone and a downloaded model. */
function installRecogniser({ status, knowsLocal, error }) {
  const calls = [];
  class Recognition {
    static available = async ({ processLocally }) => (processLocally ? status : 'available');
    static install = async () => calls.push('install');
    start() {
      calls.push(this.processLocally ? 'start locally' : 'start remotely');
      window.hear = (...parts) =>
        this.onresult?.({ results: parts.map((transcript) => [{ transcript }]) });
      setTimeout(() => (error ? this.onerror?.({ error }) : this.onstart?.()));
    }
    stop() {
      setTimeout(() => this.onend?.());
    }
    abort() {
      calls.push('abort');
    }
  }
  if (knowsLocal) Recognition.prototype.processLocally = false;
  Object.assign(window, { SpeechRecognition: Recognition, calls });
}

const calls = (page: Page) => page.evaluate(() => window.calls);

async function holdToTalk({ app, subscriber }, browser = {}) {
  const attemptId = await subscriber.play(ULCER.id);
  await app.page.addInitScript(installRecogniser, {
    status: 'available',
    knowsLocal: true,
    ...browser,
  });
  await subscriber.open(app.page, `/attempts/${attemptId}/consultation`);
  await app.button('Hold to talk').hover();
  await app.page.mouse.down();
  return attemptId;
}

test('words show live, can be edited, and are stored as spoken', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await holdToTalk({ app, subscriber });
  await expect.poll(() => calls(page)).toEqual(['start locally']);
  await page.evaluate(() => window.hear('Any blood', ' in your stalls'));
  await expect(page.getByRole('status').getByText('Any blood in your stalls')).toBeVisible();
  await page.mouse.up();
  await expect(app.field('Your question')).toHaveValue('Any blood in your stalls');
  expect(await subscriber.questionsAsked(attemptId)).toEqual([]);

  await app.ask('Any blood in your stools?');
  await app.ask('Do you smoke?');
  const { messages } = await subscriber.attempt(attemptId);
  expect(messages.filter(({ role }) => role === 'learner')).toMatchObject([
    { text: 'Any blood in your stools?', viaVoice: true },
    { text: 'Do you smoke?', viaVoice: false },
  ]);
});

for (const [name, browser, explanation, expectedCalls] of [
  ['would upload the audio', { knowsLocal: false }, /runs on this device/, []],
  ['has no local model', { status: 'unavailable' }, /runs on this device/, []],
  ['must download its model', { status: 'downloadable' }, /must download/, ['install']],
  [
    'is refused the microphone',
    { error: 'not-allowed' },
    /may not use/,
    ['start locally', 'abort'],
  ],
] as const) {
  test(`a browser that ${name} explains, and keeps the text box`, async ({
    app,
    page,
    subscriber,
  }) => {
    await holdToTalk({ app, subscriber }, browser);
    await expect(app.screen.getByText(explanation)).toBeVisible();
    await page.mouse.up();
    await expect(app.field('Your question')).toBeEditable();
    expect(await calls(page)).toEqual(expectedCalls);
  });
}

test('leaving the screen closes the microphone', async ({ app, page, subscriber }) => {
  await holdToTalk({ app, subscriber });
  await expect.poll(() => calls(page)).toEqual(['start locally']);
  await app.button('Next: Investigations').dispatchEvent('click');
  await app.expectScreen('Investigations');
  expect(await calls(page)).toEqual(['start locally', 'abort']);
});
