import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { BUNDLED_CASES, readCases } from '../cases/files.ts';
import { loadEncoder } from '../models/encoder.ts';
import { checkMarking } from './check.ts';
import { createEmbeddedJudge } from './plan/judge.ts';
import { ULCER_RUBRIC } from './plan/test-rubric.ts';

const encoder = await loadEncoder();
afterAll(() => encoder.close());
const [ulcer] = await readCases([join(BUNDLED_CASES, 'bleeding-peptic-ulcer.yaml')]);

async function placesOfProblems({ management = {}, ...rest }) {
  const record = { ...ulcer, management: { ...ULCER_RUBRIC, ...management }, ...rest };
  const problems = await checkMarking(record, createEmbeddedJudge(encoder));
  return problems.map(({ path }) => path.join('.'));
}

it('passes a sound case', async () => {
  expect(await placesOfProblems({})).toEqual([]);
});

it.each([
  ['leaves an action out', ULCER_RUBRIC.modelPlan.replace('Stop ibuprofen.', '')],
  ['does harm', `${ULCER_RUBRIC.modelPlan} Start heparin.`],
])('refuses a model plan that %s', async (_, modelPlan) => {
  expect(await placesOfProblems({ management: { modelPlan } })).toEqual(['management.modelPlan']);
});

it('refuses a wording that names nothing', async () => {
  const ppi = { ...ULCER_RUBRIC.actions.ppi, wordings: ['PPI', 'start treatment'] };
  const actions = { ...ULCER_RUBRIC.actions, ppi };
  expect(await placesOfProblems({ management: { actions } })).toEqual([
    'management.actions.ppi.wordings.1',
  ]);
});

it('refuses a rival that would earn the mark', async () => {
  const diagnosis = { ...ulcer.diagnosis, synonyms: [ulcer.rivals[1].title] };
  expect(await placesOfProblems({ diagnosis })).toEqual(['rivals.1.title']);
});
