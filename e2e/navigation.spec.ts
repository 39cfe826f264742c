import { expect, test } from './support/test.ts';
import { QUESTIONS, ULCER, WEAK } from './support/ulcer.ts';

test('reload and Back keep the place, and what was typed', async ({ app, page, subscriber }) => {
  await subscriber.open(page);
  await app.search(ULCER.title);
  await app.card(ULCER.title).first().click();
  await app.button('Start consultation').click();
  await app.ask(QUESTIONS.stools);
  await app.field('Your question').fill('And how long has');
  await page.reload();
  await expect(app.log).toContainText('Black, tarry stools');
  await expect(app.field('Your question')).toHaveValue('And how long has');

  await app.button('Next: Investigations').click();
  await page.getByRole('checkbox', { name: 'Full blood count' }).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Full blood count' })).toBeChecked();
  await app.button('Skip tests').click();
  await app.field('Management plan').fill('Admit him and');
  await page.reload();
  await expect(app.field('Management plan')).toHaveValue('Admit him and');

  await page.goBack();
  await app.expectScreen('Investigations');
  await page.goBack();
  await expect(app.button('Key findings: 1/9')).toBeVisible();
  await page.goBack();
  await app.expectScreen('Library');
});

test('Back from a new scorecard goes to the Library, and a step of it cannot be reopened', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page);
  await app.card(ULCER.title).first().click();
  await app.button(/^Resume/).click();
  await app.button('Next: Investigations').click();
  await app.button('Skip tests').click();
  await app.commit(WEAK.decision.diagnosisText, WEAK.decision.plan);
  await expect(app.group('By competency')).toBeVisible();
  await expect(page).toHaveURL(/\/review$/);
  await page.goBack();
  await app.expectScreen('Library');

  await page.goto(`/attempts/${attemptId}/consultation`);
  await app.expectScreen('Scorecard');
});

test('an unknown address says so, and leads back to the Library', async ({
  app,
  page,
  learner,
}) => {
  await learner.open(page, '/attempts/00000000-0000-4000-8000-000000000000/review');
  await expect(app.screen).toContainText('This did not load');
  await app.button('Back').click();
  await app.expectScreen('Library');
  await page.goto('/no/such/page');
  await app.expectScreen('Library');
});

test('the Library filters by specialty and status', async ({ app, page, subscriber }) => {
  await subscriber.play(ULCER.id);
  const { cases } = await subscriber.library();
  const { specialty } = cases.find((each) => each.specialty !== 'Emergency medicine');
  await subscriber.open(page);
  await page.getByRole('radio', { name: 'In progress' }).click();
  await expect(app.button(/, (New|In progress)$/)).toHaveText([new RegExp(ULCER.title)]);

  await app.button(/^Specialty/).click();
  await page.getByRole('radio', { name: specialty }).click();
  await expect(app.screen).toContainText('No cases match');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(app.screen).toContainText(
    `Matching cases${cases.filter((each) => each.specialty === specialty).length}`,
  );
});

test('a wide window gets a centred column', async ({ app, page, learner }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await learner.open(page);
  await app.expectScreen('Library');
  const { x, width } = await app.screen.boundingBox();
  expect(width).toBeLessThanOrEqual(560);
  expect(x + width / 2).toBeCloseTo(640, 0);
});

test('a search typed faster than its results are drawn keeps every letter, and clears', async ({
  app,
  page,
  subscriber,
}) => {
  await subscriber.open(page);
  const field = page.getByRole('searchbox');
  await field.pressSequentially('nearlyfainted');
  for (let step = 0; step < 'fainted'.length; step += 1) await field.press('ArrowLeft');
  await field.pressSequentially('x ');
  await expect(field).toHaveValue('nearlyx fainted');
  await app.button('Clear filters').click();
  await expect(field).toHaveValue('');

  await field.pressSequentially('nearly fainted');
  await expect(app.card(ULCER.title)).toBeVisible();
  await app.button('Clear search').click();
  await expect(field).toHaveValue('');
  await expect(app.screen).toContainText('All cases');
});
