import { test as base, expect } from '@playwright/test';
import { App } from './app.ts';
import { Learner } from './learner.ts';

interface Fixtures {
  app: App;
  /** A new account on the free tier. */
  learner: Learner;
  /** The same account, with Standard. */
  subscriber: Learner;
}

export const test = base.extend<Fixtures>({
  async app({ page }, use) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
    );
    await use(new App(page));
    expect(faults).toEqual([]);
  },
  async learner({ request }, use) {
    await use(await Learner.signUp(request));
  },
  async subscriber({ learner }, use) {
    await learner.buyStandard();
    await use(learner);
  },
});

export { expect };
