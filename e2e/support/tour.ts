import type { App } from './app.ts';
import { expect } from './expect.ts';
import type { Learner } from './learner.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './ulcer.ts';

/** Plays a case from sign-in to Compare, and stops at every screen, sheet and dialog on the way. */
export async function tour(
  app: App,
  learner: Learner,
  stop: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  async function visit(name: string, opener: string | RegExp): Promise<void> {
    await app.button(opener).first().click();
    await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
    await stop(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await page.goto('/');
  await app.expectScreen('Bedside');
  await stop('welcome');
  await app.signIn(learner.user.email);
  await expect(app.button(/^Unlock all/)).toBeVisible();
  await stop('library');
  await app.button(/^Unlock all/).click();
  await expect(app.button('Subscribe')).toBeVisible();
  await stop('paywall');

  await learner.buyStandard();
  await learner.play(ULCER.id, WEAK);
  await page.goto(`/cases/${ULCER.id}`);
  await expect(app.button('Start consultation')).toBeVisible();
  await stop('briefing');
  await app.button('Start consultation').click();
  for (const question of [
    'Hello, what has brought you in today?',
    QUESTIONS.overTheCounter,
    QUESTIONS.medicines,
    QUESTIONS.pain,
    QUESTIONS.vomit,
    QUESTIONS.stools,
  ])
    await app.ask(question);
  await app.field('Your question').blur();
  await stop('consultation');
  await visit('findings', /^Key findings/);

  await app.button(/^Hint,/).click();
  await app
    .button(/^Reveal: .*2 points$/)
    .first()
    .click();
  await expect(app.dialog('Hints')).toContainText('1 of 3 points left');
  await stop('hints');
  await page.keyboard.press('Escape');
  await app.button('Examine').click();
  for (const system of ['General inspection', 'Cardiovascular', 'Abdomen']) {
    await app.button(system).click();
    await expect(app.button(system)).toHaveAttribute('aria-expanded', 'true');
  }
  await stop('examine');
  await page.keyboard.press('Escape');

  await app.button('Next: Investigations').click();
  await page.getByRole('checkbox', { name: 'Urea and electrolytes' }).click();
  await stop('investigations');
  await visit('orders', /^Submit orders/);
  await app.order('Group and save', 'Coagulation');
  await app.button('Order more tests').click();
  await app.order('Full blood count');
  await app.button('Order more tests').click();
  await app.order('ECG');
  await expect
    .poll(() =>
      app
        .button(/^Zoom:/)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await stop('results');
  await visit('image', /^Zoom:/);

  await app.button('Save and leave').click();
  await expect(app.button(/, In progress$/)).toBeVisible();
  await visit('resume', /, In progress$/);
  await app.button(/, In progress$/).click();
  await app.button(/^Resume/).click();
  await app.button('Next: Decision').click();
  await app.field('Management plan').fill(STRONG.decision.plan);
  await app.field('Primary diagnosis').fill('peptic ulc');
  await expect(app.group('Suggested diagnoses')).toBeVisible();
  await stop('decision');
  await app.commit(ULCER.diagnosis, STRONG.decision.plan);

  await expect(app.group('Hints used')).toBeAttached();
  await stop('scorecard');
  await app.tab('Transcript').click();
  await expect(app.log).toContainText(QUESTIONS.pain);
  await stop('transcript');
  await app.button('Compare attempts').click();
  await expect(app.group('Hints (no score effect)')).toBeAttached();
  await stop('compare');
  await app.button('Back').click();
  await app.button('Back to Library').click();
  await app.tab('History').click();
  await expect(app.screen).toContainText('2 finished attempts');
  await stop('history');
  await app.tab('Settings').click();
  await app.expectScreen('Settings');
  await stop('settings');
  await visit('deletion', 'Delete account');
}
