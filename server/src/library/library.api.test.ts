import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { learnerWith, refusal } from '../../test/learner.ts';
import { caseIn, startServer, temporaryFolder, ULCER_FILE } from '../../test/server.ts';
import { changeLibrary } from './authoring.ts';

const server = await startServer();
const unlocked = async (learner) =>
  (await learner.ok('GET', '/cases')).cases.filter(({ locked }) => !locked).map(({ id }) => id);

test('a free learner has the weekly case, and Standard has them all', async () => {
  const learner = await server.signUp();
  expect(await unlocked(learner)).toEqual(['graham-okafor']);
  expect(await learner.call('GET', '/cases/maya-collins')).toEqual(refusal(403, 'case_locked'));
  expect(await learner.call('POST', '/cases/maya-collins/attempts')).toEqual(
    refusal(403, 'case_locked'),
  );
  expect(await learner.call('GET', '/cases/nobody')).toEqual(refusal(404, 'not_found'));
  await learner.ok('POST', '/billing/purchases', { store: 'sandbox', planId: 'standard-annual' });
  expect(await unlocked(learner)).toHaveLength(2);
});

test('the status follows the attempts', async () => {
  const learner = await server.signUp();
  const summary = async () =>
    (await learner.ok('GET', '/cases')).cases.find(({ locked }) => !locked);
  expect(await summary()).toMatchObject({ status: 'new', inProgress: null, lastAttempt: null });
  const first = await learner.start();
  await first.ask('How much alcohol do you drink?');
  expect(await summary()).toMatchObject({
    status: 'in_progress',
    inProgress: { attemptId: first.id, uncovered: 1, findingCount: 9 },
  });
  const second = await learner.start(undefined, { restart: true });
  expect((await summary()).lastAttempt).toEqual({ id: first.id, abandoned: true });
  await second.commit();
  expect(await summary()).toMatchObject({ status: 'completed', lastAttempt: { id: second.id } });
});

test('when the week turns, an attempt can be resumed but not restarted', async () => {
  const learner = await server.signUp();
  const attempt = await learner.start();
  server.advanceDays(7);
  expect(await unlocked(learner)).toEqual(['maya-collins']);
  expect(await learner.call('POST', '/cases/graham-okafor/attempts', { restart: true })).toEqual(
    refusal(403, 'case_locked'),
  );
  expect((await learner.start()).id).toBe(attempt.id);
  expect((await attempt.commit()).status).toBe('scored');
  server.advanceDays(7);
  expect(await unlocked(learner)).toEqual(['graham-okafor']);
});

test('an attempt keeps its version when the case is edited or withdrawn under a running server', async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  const change = (wanted) => changeLibrary(server.services.config, wanted);
  const learner = await server.signUp({ standard: true });
  const attempt = await learner.start();
  const original = caseIn(ULCER_FILE);
  const edited = { ...original, title: 'Edited', values: { haemoglobin: 60 } };

  expect((await change({ publish: [edited] })).published).toEqual([
    { id: original.id, version: 2, changed: true },
  ]);
  expect((await change({ publish: [edited] })).published[0]).toMatchObject({
    version: 2,
    changed: false,
  });
  expect((await learner.ok('GET', '/cases/graham-okafor')).title).toBe('Edited');
  expect((await attempt.order('fbc')).results[0].values[0].value).toBe(76);

  const card = await attempt.commit();
  const seen = await attempt.read();
  expect(seen.case.title).toBe(original.title);
  expect((await change({ withdraw: original.id })).withdrawn).toBe(true);
  // On PostgreSQL the change has also loaded the whole library, so the successor varies.
  expect(await unlocked(await server.signUp())).toEqual([expect.not.stringMatching(original.id)]);
  expect(await attempt.read()).toEqual(seen);
  expect(await attempt.scorecard()).toEqual(card);
  expect((await learner.call('POST', '/authoring', { withdraw: 'maya-collins' })).status).toBe(404);
});

test('a restart keeps the scorecard, and loads a bundled case that has changed', async () => {
  const file = join(temporaryFolder(), 'case.yaml');
  writeFileSync(file, readFileSync(ULCER_FILE));
  const before = await startServer({ caseFiles: [file] });
  const learner = await before.signUp();
  const attempt = await learner.start();
  const card = await attempt.commit();
  await before.app.close();

  writeFileSync(file, readFileSync(file, 'utf8').replace(/^title: .*/m, 'title: Giddy at work'));
  const after = learnerWith(
    (await startServer({ env: before.settings, caseFiles: [file] })).app,
    learner.token,
  );
  expect(await after.ok('GET', `/attempts/${attempt.id}/scorecard`)).toEqual(card);
  expect(await after.ok('GET', '/cases/graham-okafor')).toMatchObject({
    title: 'Giddy at work',
    version: 2,
  });
});
