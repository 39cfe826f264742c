// Reports the longest main-thread task in each long list and large screen, as on a CPU four times
// slower. It scales CPU time, which unlike Chromium's throttling holds up on a busy machine.
// Usage: npx tsx e2e/responsiveness.ts [ADDRESS] [--only library|chat|history]... [--runs N] [--throttle]
import { chromium, expect, type Page } from '@playwright/test';
import { parseArgs } from 'node:util';
import { App } from './support/app.ts';
import { chromiumPath, PHONE } from './support/environment.ts';
import { Learner } from './support/learner.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './support/ulcer.ts';

const SLOWDOWN = 4;
const ATTEMPTS = 2000;
const TURNS = 115;
const SETTLE_MS = 2000;
/** Without "-*" Chromium records its default categories too, and the recording makes long tasks. */
const CATEGORIES = ['-*', 'devtools.timeline', 'disabled-by-default-devtools.timeline'];

interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  ts: number;
  /** Elapsed time, in microseconds. */
  dur?: number;
  /** The thread's CPU time, in microseconds. */
  tdur?: number;
  args?: { name?: string };
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', multiple: true, default: ['library', 'chat', 'history'] },
    runs: { type: 'string', default: '1' },
    // Has Chromium slow the page down, and reports elapsed time. It needs idle cores.
    throttle: { type: 'boolean', default: false },
  },
});
const baseURL = positionals[0] ?? 'http://127.0.0.1:3000';
const browser = await chromium.launch({ executablePath: chromiumPath() });

interface Task {
  ms: number;
  /** The engine spent most of it on a full garbage collection. */
  collecting: boolean;
}

async function timeTasks(page: Page, action: () => Promise<unknown>): Promise<Task[]> {
  await browser.startTracing(page, { categories: CATEGORIES });
  await action();
  await page.waitForTimeout(SETTLE_MS);
  const { traceEvents } = JSON.parse(String(await browser.stopTracing())) as {
    traceEvents: TraceEvent[];
  };
  const mainThreads = traceEvents.filter(({ args }) => args?.name === 'CrRendererMain');
  const onMainThread = (name: string): TraceEvent[] =>
    traceEvents.filter(
      (event) =>
        event.name === name &&
        mainThreads.some(({ pid, tid }) => pid === event.pid && tid === event.tid),
    );
  const collections = onMainThread('MajorGC');
  return onMainThread('RunTask').map(({ ts, dur = 0, tdur = 0 }) => ({
    ms: Math.round((options.throttle ? dur : SLOWDOWN * tdur) / 1000),
    collecting: collections.some(
      (gc) => gc.ts >= ts && gc.ts < ts + dur && 2 * (gc.dur ?? 0) > dur,
    ),
  }));
}

/** A long action is traced in rounds, which keeps each trace small. */
async function measure(
  page: Page,
  name: string,
  action: () => Promise<unknown>,
  rounds = 1,
): Promise<void> {
  let tasks: Task[] = [];
  for (let round = 0; round < rounds; round += 1)
    tasks = tasks.concat(await timeTasks(page, action));
  tasks.sort((a, b) => b.ms - a.ms);
  const cause = tasks[0]?.collecting
    ? ` (garbage collection; otherwise ${tasks.find(({ collecting }) => !collecting)?.ms} ms)`
    : '';
  const over = tasks.filter(({ ms }) => ms > 100).length;
  console.log(`${name}: longest ${tasks[0]?.ms} ms${cause}, ${over} over 100 ms`);
}

async function scroll(page: Page, steps: number, pixels: number): Promise<void> {
  await page.mouse.move(195, 500);
  for (let step = 0; step < steps; step += 1) {
    await page.mouse.wheel(0, pixels);
    await page.waitForTimeout(60);
  }
}

/** Lets the app finish starting and fetching ahead, which are not what is measured. */
async function open(page: Page, learner: Learner, path: string): Promise<void> {
  await learner.open(page, path);
  await page.waitForTimeout(3 * SETTLE_MS);
  if (!options.throttle) return;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN });
}

const SCENES: Record<string, (page: Page, learner: Learner, attemptId: string) => Promise<void>> = {
  async library(page, learner) {
    await open(page, learner, '/');
    await measure(page, 'Search the Library', async () => {
      await page.locator('input').first().click();
      await page.keyboard.type('pain', { delay: 200 });
    });
    await open(page, learner, '/');
    await measure(page, 'Scroll the Library', () => scroll(page, 100, 120));
  },

  async chat(page, learner, attemptId) {
    await open(page, learner, `/attempts/${attemptId}/consultation`);
    await page.locator('textarea').click();
    await measure(page, 'Type and send at turn 116', () =>
      page.keyboard.type('Any pain?\n', { delay: 150 }),
    );
    await measure(page, 'Scroll the conversation', () => scroll(page, 150, -120));
    await measure(page, 'Open Examine', () => page.click('[aria-label=Examine]'));
    await page.keyboard.press('Escape');
    await measure(page, 'Open Investigations', () => page.click('[aria-label^="Next:"]'));
  },

  async history(page, learner) {
    await open(page, learner, '/history');
    await expect(new App(page).screen).toContainText(`${ATTEMPTS} finished attempts`);
    await measure(page, 'Scroll History', () => scroll(page, 30, 560), 10);
    await measure(page, 'Open a scorecard', () => page.mouse.click(195, 500));
    await measure(page, 'Open Compare', () => page.click('[aria-label="Compare attempts"]'));
  },
};

try {
  const scenes = options.only.map((name) => {
    const scene = SCENES[name];
    if (!scene) throw new Error(`--only takes ${Object.keys(SCENES).join(', ')}, not "${name}"`);
    return scene;
  });
  const learner = await Learner.signUp((await browser.newContext({ baseURL })).request);
  await learner.buyStandard();
  // Without History, it is enough to fill the pages that the app fetches ahead and saves.
  const attempts = options.only.includes('history') ? ATTEMPTS : 100;
  for (let count = 1; count < attempts; count += 1) {
    await learner.post(`/attempts/${await learner.play(ULCER.id)}/decision`, WEAK.decision);
  }
  await learner.play(ULCER.id, STRONG);

  for (let run = 0; run < Number(options.runs); run += 1) {
    const attemptId = await learner.play(ULCER.id, {
      questions: Array<string>(TURNS).fill(QUESTIONS.medicines),
    });
    const page = await browser.newPage({ ...PHONE, baseURL });
    for (const scene of scenes) await scene(page, learner, attemptId);
    await page.close();
  }
} finally {
  await browser.close();
}
