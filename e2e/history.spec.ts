import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { BEDSIDE, CASES } from './support/environment.ts';
import { expect, test } from './support/test.ts';
import { QUESTIONS, STRONG, ULCER, WEAK } from './support/ulcer.ts';

test('History starts empty', async ({ app, page, learner }) => {
  await learner.open(page, '/history');
  await expect(app.screen).toContainText('No finished cases yet.');
  await app.button('Open the Library').click();
  await app.expectScreen('Library');
});

test('History lists newest first, with trends, search and filters', async ({
  app,
  page,
  subscriber,
}) => {
  const other = (await subscriber.library()).cases.find(
    ({ specialty, title }) => specialty !== 'Emergency medicine' && !/dizzy/i.test(title),
  );
  await subscriber.play(ULCER.id);
  await subscriber.play(ULCER.id, WEAK);
  await subscriber.play(ULCER.id, STRONG);
  await subscriber.play(other.id, { decision: WEAK.decision });
  await subscriber.open(page, '/history');

  const attempts = app.button(/ · Attempt \d+ · /);
  await expect(app.screen).toContainText('3 finished attempts at 2 cases');
  await expect(attempts).toContainText([other.title, 'Attempt 3', 'Attempt 2']);
  await expect(
    page.getByRole('img', { name: /oldest first: \d+, \d+, \d+, out of 10/ }),
  ).toHaveCount(5);
  await expect(app.group('Topics you miss most')).toContainText(/\d of \d/);

  await app.search('DIZZY');
  await expect(attempts).toHaveCount(2);
  await app.button('Clear search').click();
  await app.button(/^Specialty/).click();
  await page.getByRole('radio', { name: other.specialty }).click();
  await expect(attempts).toHaveCount(1);
  await page.getByRole('radio', { name: 'Abandoned' }).click();
  await app.button('Clear filters').click();
  await page.getByRole('radio', { name: 'Abandoned' }).click();
  await expect(attempts).toHaveText([/Attempt 1 · Abandoned/]);
});

test('History loads older attempts as it scrolls, and keeps its place', async ({
  app,
  page,
  subscriber,
}) => {
  for (let count = 0; count < 56; count += 1) await subscriber.play(ULCER.id);
  // A browser may report no idle time for as long as it scrolls or shows a spinner.
  await page.addInitScript(() => void (window.requestIdleCallback = () => 1));
  await subscriber.open(page, '/history');
  await page.getByRole('radio', { name: 'Abandoned' }).click();
  await expect(app.button(/Attempt 55 ·/)).toBeVisible();
  await expect(app.button(/Attempt 1 ·/)).toHaveCount(0);
  await app.scrollTo(app.button(/Attempt 1 ·/));

  await app.button(/Attempt 1 ·/).click();
  await app.button('Back').click();
  await expect(app.button(/Attempt 1 ·/)).toBeInViewport();
});

test('the debrief says what was missed, and why it mattered', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id, { ...WEAK, hints: ['examination'] });
  const card = await subscriber.get(`/attempts/${attemptId}/scorecard`);
  await subscriber.open(page, `/attempts/${attemptId}/review`);
  await expect(app.screen).toContainText(ULCER.diagnosis);
  await expect(app.screen).toContainText('In your differentials');

  const [{ label, why, question, answer }] = card.missedFindings;
  for (const text of [label, why, question, answer])
    await expect(app.group('Key findings missed')).toContainText(text);

  await app.button(/^Rectal/).click();
  await expect(app.group('Examinations missed')).toContainText('tarry, offensive stool');
  await app.button(/^Urea and electrolytes/).click();
  await expect(app.group('Essential tests missed')).toContainText('15.8');
  await expect(app.group('Unnecessary tests')).toContainText('would delay resuscitation');

  const rubric = app.group('Your plan against the rubric');
  await expect(rubric).toContainText(/give fluids\s*You wrote “.*IV fluids/);
  await expect(rubric).toContainText(/within 24 hours\s*Not in your plan/);
  await expect(rubric).toContainText(/Giving an anticoagulant[^]*3 marks off/);

  const evidence = (text) =>
    app.group('For and against').getByText(text).locator('..').getByRole('img');
  await expect(evidence('Four days of melaena')).toHaveAccessibleName('You had this');
  await expect(evidence('Daily ibuprofen')).toHaveAccessibleName('You did not have this');
  await expect(app.group('Teaching note')).toContainText('Glasgow-Blatchford');
  await expect(app.group('Hints used')).toContainText(card.hints[0].target);

  await app.group('Try a look-alike next').getByRole('button').click();
  await expect(page.getByRole('heading', { name: card.nextCase.title })).toBeVisible();
});

test('a score that is slow to come shows as pending, and then appears by itself', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id, WEAK);
  await page.route('**/scorecard', (route) =>
    route.fulfill({ json: { status: 'scoring_failed' } }),
  );
  await subscriber.open(page, `/attempts/${attemptId}/review`);
  await expect(app.screen).toContainText('Scoring pending');
  await page.unroute('**/scorecard');
  await expect(app.group('By competency')).toBeVisible();
});

test('a replay shows everything in order, and is read-only', async ({ app, page, subscriber }) => {
  const attemptId = await subscriber.play(ULCER.id, {
    ...WEAK,
    hints: ['history'],
    tests: ['ecg'],
  });
  const { hints } = await subscriber.attempt(attemptId);
  await page.setViewportSize({ width: 390, height: 2400 });
  await subscriber.open(page, '/history');
  await app.card(ULCER.title).click();
  await app.tab('Transcript').click();

  const inOrder = [
    QUESTIONS.stools,
    'Black, tarry stools',
    QUESTIONS.alcohol,
    hints[0].text,
    'pale conjunctivae',
    'Round 1',
    'Simulated',
    WEAK.decision.plan,
  ];
  for (const text of inOrder) await expect(app.log).toContainText(text);
  const transcript = await app.log.textContent();
  const places = inOrder.map((text) => transcript.indexOf(text));
  expect(places).toEqual(places.toSorted((a, b) => a - b));
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Resume returns to the step and the draft, on another device too', async ({
  app,
  page,
  subscriber,
}) => {
  const attemptId = await subscriber.play(ULCER.id);
  await subscriber.open(page, `/attempts/${attemptId}/decision`);
  await app.field('Differential 1').fill('Varices');
  await app.field('Management plan').fill('Fluids first, then');
  await app.button('Save and leave').click();
  await expect
    .poll(async () => (await subscriber.attempt(attemptId)).draft?.plan)
    .toBe('Fluids first, then');

  await page.goto('/api/health');
  await page.evaluate(() => localStorage.clear());
  await subscriber.open(page);
  await app.card(ULCER.title).first().click();
  await app.button(/^Resume/).click();
  await expect(app.field('Management plan')).toHaveValue('Fluids first, then');
  await expect(app.field('Differential 1')).toHaveValue('Varices');
});

test('an attempt reopens as it was after its case is re-imported with changes', async ({
  app,
  page,
  subscriber,
}, testInfo) => {
  // A case of its own, so that no other test sees it change.
  const file = 'aortic-stenosis.yaml';
  const original = await readFile(join(CASES, file), 'utf8');
  const [, caseId] = /^id: (.+)$/m.exec(original);
  const play = { questions: [QUESTIONS.travel], decision: WEAK.decision };
  const attemptId = await subscriber.play(caseId, play);
  const before = await subscriber.attempt(attemptId);

  const edited = testInfo.outputPath(file);
  const briefing = `The briefing was rewritten for attempt ${attemptId.slice(0, 8)}.`;
  await writeFile(edited, original.replace(/^briefing: .+$/m, `briefing: ${briefing}`));
  const env = { ...process.env, DATA_DIR: process.env.E2E_DATA_DIR, DATABASE_URL: '' };
  await promisify(execFile)(process.execPath, [BEDSIDE, 'cases', 'import', edited], { env });
  await expect.poll(async () => (await subscriber.get(`/cases/${caseId}`)).briefing).toBe(briefing);
  await subscriber.play(caseId, play);

  await subscriber.open(page, `/attempts/${attemptId}/review?view=transcript`);
  await expect(app.log).toContainText(before.case.briefing);
  await expect(app.log).toContainText(before.messages.at(-1).text);
  await app.button('Compare attempts').click();
  await expect(app.screen).toContainText('This case was edited between these attempts');
});

test('Compare invites a second attempt, then says what changed between any two', async ({
  app,
  page,
  subscriber,
}) => {
  await subscriber.play(ULCER.id, { ...WEAK, hints: ['history'] });
  await subscriber.open(page, `/cases/${ULCER.id}/compare`);
  await expect(app.button('Try this case again')).toBeVisible();

  for (const play of [STRONG, WEAK, STRONG]) await subscriber.play(ULCER.id, play);
  await page.reload();
  await expect(
    page.getByRole('img', {
      name: /^Diagnosis: attempt 1 scored 5, attempt 2 scored 10, attempt 3 scored 5, attempt 4 scored 10$/,
    }),
  ).toBeVisible();
  await app.button(/^Attempt 3,/).click();
  await page.getByRole('radio', { name: /^Attempt 1/ }).click();

  await expect(app.screen).toContainText(/improved most, by \d+ marks; next, work on/);
  await expect(page.getByRole('row', { name: /^Diagnosis/ })).toHaveText('Diagnosis510+5');
  await expect(page.getByRole('row', { name: /^Questions asked/ })).toHaveText(
    'Questions asked25+3',
  );
  await expect(page.getByRole('row', { name: /^Hint points/ })).toHaveText('Hint points10−1');
  const findings = app.group('Key findings');
  await expect(app.group('Gained', findings)).toContainText('Coffee-ground vomit');
  await expect(app.group('Lost', findings)).toContainText('Drinks very little alcohol');
  await expect(app.group('Still missed', findings)).toContainText('Light-headed on standing');
  await expect(app.group('No longer costing marks', app.group('Tests'))).toContainText('CT head');
  await expect(app.group('Gained', app.group('Plan'))).toContainText('endoscopy');
});
