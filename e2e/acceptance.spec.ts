import { readdirSync } from 'node:fs';
import { CASES } from './support/environment.ts';
import { newEmail } from './support/learner.ts';
import { expect, test } from './support/test.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './support/ulcer.ts';

const COMPETENCIES = ['History', 'Examination', 'Investigations', 'Diagnosis', 'Management'];

test('1. New account, free tier', async ({ app, page, learner }) => {
  const { cases, weekly } = await learner.library();
  expect(cases.filter(({ locked }) => !locked).map(({ id }) => id)).toEqual([weekly.caseId]);

  await page.goto('/');
  await app.signUp(newEmail());
  await app.expectScreen('Library');
  const { title } = cases.find(({ id }) => id === weekly.caseId);
  await expect(app.button(/Free case of the week/i)).toContainText(title);
  await expect(app.button(/, New$/)).toHaveCount(1);
  await expect(app.button(/, New$/)).toContainText(title);

  await app
    .button(/, Locked$/)
    .first()
    .click();
  await app.expectScreen('Standard');
  await expect(page.getByRole('radio', { name: /Monthly/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Annual/ })).toBeVisible();
});

test('2. In-progress case', async ({ app, page, subscriber }) => {
  const oldId = await subscriber.play(ULCER.id, { questions: [QUESTIONS.stools] });
  await subscriber.open(page);
  await app.card(ULCER.title).first().click();
  await expect(app.button(/^Resume/)).toContainText('1 of 9 key findings');
  await expect(app.button(/^Review last/)).toBeDisabled();
  await expect(app.button(/^Review last/)).toContainText('No earlier attempt');

  await app.button(/^Restart/).click();
  const confirmation = app.dialog('Restart this case?');
  await expect(confirmation).toContainText('will be abandoned');
  await app.button('Cancel').click();
  expect((await subscriber.attempt(oldId)).status).toBe('in_progress');

  await app.button(/^Restart/).click();
  await app.button('Restart', confirmation).click();
  await expect(app.button('Key findings: 0/9')).toBeVisible();

  await app.button('Back').click();
  await app.card(ULCER.title).first().click();
  await expect(app.button(/^Review last/)).toContainText('Abandoned');
  await app.button(/^Review last/).click();
  await app.expectScreen('Abandoned');
  await expect(app.log).toContainText(QUESTIONS.stools);
  await expect(app.screen).not.toContainText(ULCER.diagnosis);
});

test('3. Consultation, counter at 0/9', async ({ app, page, subscriber }) => {
  await subscriber.open(page, `/cases/${ULCER.id}`);
  await app.button('Start consultation').click();
  await expect(app.button('Key findings: 0/9')).toHaveText('0/9');

  await app.ask('any blood in your poo?');
  await expect(app.log).toContainText('Key finding uncovered');
  await app.button('Key findings: 1/9').click();
  await expect(app.dialog('Key findings')).toContainText('Black, tarry stools');
});

test('4. Case with a hidden fact', async ({ app, page, subscriber }) => {
  await subscriber.open(page, `/attempts/${await subscriber.play(ULCER.id)}/consultation`);
  expect(await app.ask(QUESTIONS.travel)).toMatch(/been (away|anywhere)/);
  await expect(app.log).not.toContainText(/ibuprofen|black|coffee|aspirin|stent/i);
  await expect(app.button('Key findings: 0/9')).toBeVisible();
});

test('5. Hint pool of 3, with 2 points used', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id, { hints: ['direction'] });
  await subscriber.open(page, `/attempts/${attemptId}/consultation`);
  await app.button('Hint, 1 point left').click();
  const dearHints = app.button(/2 points: Not enough points$/);
  await expect(dearHints).toHaveCount(2);
  for (const hint of await dearHints.all()) await expect(hint).toBeDisabled();

  await app
    .button(/^Reveal: .*1 point$/)
    .first()
    .click();
  const sheet = app.dialog('Hints');
  await expect(sheet).toContainText('0 of 3 points left');
  await expect(sheet).toContainText((await subscriber.attempt(attemptId)).hints[1].text);
  await expect(sheet).not.toContainText(/ulcer|peptic|K27/i);
});

test('6. Two attempts that are the same except that one used hints', async ({
  app,
  page,
  subscriber,
}) => {
  const { decision, ...work } = WEAK;
  await subscriber.open(page);
  const marks = [];
  for (const hints of [[], ['history', 'thinking']]) {
    await page.goto(`/attempts/${await subscriber.play(ULCER.id, { ...work, hints })}/decision`);
    await app.commit(decision.diagnosisText, decision.plan);
    marks.push(await app.group('By competency').innerText());
  }
  expect(marks[1]).toBe(marks[0]);
  await expect(app.group('Hints used')).toContainText(/3 of 3 points\s*No score effect/);
});

test('7. Results screen with a haemoglobin value below refLow', async ({
  app,
  page,
  subscriber,
}) => {
  await subscriber.open(page, `/attempts/${await subscriber.play(ULCER.id)}/investigations`);
  await app.order('Full blood count');
  await expect(app.group('Full blood count')).toContainText(
    /Haemoglobin\s*Range \d+–\d+\s*Low\s*76/,
  );

  await app.button('Order more tests').click();
  await app.order('Chest X-ray');
  const study = app.button(/^Zoom: Chest X-ray/);
  await expect(study).toContainText('Simulated');
  await expect
    .poll(() => study.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
  await study.click();
  await expect(app.dialog('Chest X-ray')).toContainText('Simulated');
});

test('8. Decision with an empty plan', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/decision`);
  await app.field('Primary diagnosis').fill(ULCER.diagnosis);
  await app.button('Commit').click();
  await expect(page.getByRole('alert')).toHaveText('Write a plan of at least 20 characters.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await subscriber.attempt(attemptId)).status).toBe('in_progress');
});

test('9. Committed attempt', async ({ app, page, learner }) => {
  await learner.open(page);
  await app.button(/Free case of the week/i).click();
  await app.button('Start consultation').click();
  await app.ask('Hello, what has brought you in today?');
  await app.button('Examine').click();
  await app.button('General inspection').click();
  await expect(app.button('General inspection')).toHaveAttribute('aria-expanded', 'true');
  await app.button('Done').click();
  await app.button('Next: Investigations').click();
  await app.order('Full blood count');
  await app.button('Next: Decision').click();
  await app.commit('Viral illness', 'Observe overnight and review with a senior.');

  for (const competency of COMPETENCIES) {
    await expect(app.group(competency, app.group('By competency'))).toHaveText(
      new RegExp(`^${competency}\\d+ / 10.{15,}`),
    );
  }
  await app.button('Back to Library').click();
  await expect(app.button(/, Completed$/)).toBeVisible();
  await app.tab('History').click();
  await expect(app.button(/Attempt 1 · \d+%$/)).toBeVisible();
});

test('10. Two scored attempts at one case', async ({ app, page, subscriber }) => {
  await subscriber.play(ULCER.id, WEAK);
  await subscriber.open(page, `/attempts/${await subscriber.play(ULCER.id, STRONG)}/review`);
  await app.button('Compare attempts').click();

  const { attempts } = await subscriber.get(`/cases/${ULCER.id}/comparison`);
  for (const [index, competency] of COMPETENCIES.entries()) {
    const [first, second] = attempts.map(({ scores }) => scores[index].score);
    const bars = page.getByRole('img', {
      name: `${competency}: attempt 1 scored ${first}, attempt 2 scored ${second}`,
    });
    await expect(bars).toContainText(`${first}${second}`);
  }
});

test('11. Airplane mode', async ({ app, page, context, subscriber }) => {
  const finishedId = await subscriber.play(ULCER.id, WEAK);
  const openId = await subscriber.play(ULCER.id);
  await subscriber.open(page);
  await app.expectSaved('scorecard', finishedId);
  await context.setOffline(true);

  await app.tab('History').click();
  await expect(app.screen).toContainText('Offline');
  await expect(app.card(ULCER.title)).toBeEnabled();

  await app.tab('Library').click();
  await app.card(ULCER.title).first().click();
  await app.button(/^Resume/).click();
  await app.type(QUESTIONS.stools);
  await expect(app.log).toContainText(`${QUESTIONS.stools}Queued`);

  await context.setOffline(false);
  await expect(app.button('Key findings: 1/9')).toBeVisible();
  expect(await subscriber.questionsAsked(openId)).toEqual([QUESTIONS.stools]);
});

test('12. Free user after a sandbox purchase of Standard', async ({ app, page, learner }) => {
  const caseCount = readdirSync(CASES).filter((name) => name.endsWith('.yaml')).length;
  await learner.open(page);
  await app.button(`Unlock all ${caseCount}`).click();
  let loads = 0;
  page.on('load', () => (loads += 1));
  await app.button('Subscribe').click();

  await app.expectScreen('Library');
  await expect(app.button(/, Locked$/)).toHaveCount(0);
  const { cases } = await learner.library();
  expect(cases.filter(({ locked }) => !locked)).toHaveLength(caseCount);
  await app.search(cases.at(-1).title);
  await app.card(cases.at(-1).title).first().click();
  await expect(app.button('Start consultation')).toBeVisible();
  expect(loads).toBe(0);
});
