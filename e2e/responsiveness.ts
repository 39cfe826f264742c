// Reports the longest main-thread task in each long list and large screen, as on a CPU four times
// slower. It scales CPU time, which unlike Chromium's throttling holds up on a busy machine.
// Usage: npx tsx e2e/responsiveness.ts [ADDRESS]
import { chromium, expect } from '@playwright/test';
import { App } from './support/app.ts';
import { chromiumPath, PHONE } from './support/environment.ts';
import { Learner } from './support/learner.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './support/ulcer.ts';

const SLOWDOWN = 4;
const ATTEMPTS = 2000;
const TURNS = 115;
const SETTLE_MS = 2000;

interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  /** The thread's CPU time, in microseconds. */
  tdur?: number;
  args?: { name?: string };
}

const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage({
  ...PHONE,
  baseURL: process.argv[2] ?? 'http://127.0.0.1:3000',
});
const app = new App(page);

async function timeTasks(action: () => Promise<unknown>): Promise<number[]> {
  await browser.startTracing(page, { categories: ['disabled-by-default-devtools.timeline'] });
  await action();
  await page.waitForTimeout(SETTLE_MS);
  const { traceEvents } = JSON.parse(String(await browser.stopTracing())) as {
    traceEvents: TraceEvent[];
  };
  const mainThreads = traceEvents.filter(({ args }) => args?.name === 'CrRendererMain');
  return traceEvents
    .filter(
      (event) =>
        event.name === 'RunTask' &&
        mainThreads.some(({ pid, tid }) => pid === event.pid && tid === event.tid),
    )
    .map(({ tdur = 0 }) => Math.round((SLOWDOWN * tdur) / 1000));
}

/** A long action is traced in rounds, since one trace of it would not fit in a string. */
async function measure(name: string, action: () => Promise<unknown>, rounds = 1): Promise<void> {
  let tasks: number[] = [];
  for (let round = 0; round < rounds; round += 1) tasks = tasks.concat(await timeTasks(action));
  tasks.sort((a, b) => b - a);
  console.log(
    `${name}: longest ${tasks[0]} ms, ${tasks.filter((task) => task > 100).length} over 100 ms`,
  );
}

async function scroll(steps: number, pixels: number): Promise<void> {
  await page.mouse.move(195, 500);
  for (let step = 0; step < steps; step += 1) {
    await page.mouse.wheel(0, pixels);
    await page.waitForTimeout(60);
  }
}

/** Lets the app finish starting and fetching ahead, which are not what is measured. */
async function open(learner: Learner, path: string): Promise<void> {
  await learner.open(page, path);
  await page.waitForTimeout(3 * SETTLE_MS);
}

try {
  const learner = await Learner.signUp(page.request);
  await learner.buyStandard();
  for (let count = 1; count < ATTEMPTS; count += 1) {
    await learner.post(`/attempts/${await learner.play(ULCER.id)}/decision`, WEAK.decision);
  }
  await learner.play(ULCER.id, STRONG);
  const attemptId = await learner.play(ULCER.id, {
    questions: Array<string>(TURNS).fill(QUESTIONS.medicines),
  });

  await open(learner, '/');
  await measure('Search the Library', () =>
    page
      .locator('input')
      .first()
      .click()
      .then(() => page.keyboard.type('pain', { delay: 200 })),
  );
  await open(learner, '/');
  await measure('Scroll the Library', () => scroll(100, 120));

  await open(learner, `/attempts/${attemptId}/consultation`);
  await page.locator('textarea').click();
  await measure('Type and send at turn 116', () =>
    page.keyboard.type('Any pain?\n', { delay: 150 }),
  );
  await measure('Scroll the conversation', () => scroll(150, -120));

  await measure('Open Examine', () => page.click('[aria-label=Examine]'));
  await page.keyboard.press('Escape');
  await measure('Open Investigations', () => page.click('[aria-label^="Next:"]'));

  await open(learner, '/history');
  await expect(app.screen).toContainText(`${ATTEMPTS} finished attempts`);
  await measure('Scroll History', () => scroll(30, 560), 10);
  await measure('Open a scorecard', () => page.mouse.click(195, 500));
  await measure('Open Compare', () => page.click('[aria-label="Compare attempts"]'));
} finally {
  await browser.close();
}
