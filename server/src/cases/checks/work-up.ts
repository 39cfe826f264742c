import { EXAMINATIONS } from '../../catalogue/examinations.ts';
import { ANALYTES, TESTS } from '../../catalogue/tests.ts';
import { pictureSchemaFor } from '../../studies/picture-schema.ts';
import { requiredSystems } from '../facts.ts';
import type { Path, Problem } from '../problem.ts';
import type { Case } from '../schema.ts';

const unknown = (path: Path, id: string, what: string): Problem => ({
  path,
  message: `"${id}" is not in the catalogue of ${what}.`,
});

function* checkExamination(record: Case): Generator<Problem> {
  if (!requiredSystems(record).length) {
    yield { path: ['examination'], message: 'Mark at least one system as required.' };
  }
  for (const [id, { required, nudge }] of Object.entries(record.examination)) {
    const path = ['examination', id];
    if (!EXAMINATIONS.has(id)) yield unknown(path, id, 'examinations');
    if (required && !nudge) yield { path, message: 'A required system needs a nudge.' };
  }
}

function* checkTestIds(path: Path, ids: string[]): Generator<Problem> {
  for (const [at, id] of ids.entries())
    if (!TESTS.has(id)) yield unknown([...path, at], id, 'tests');
}

function* checkPicture(id: string, { picture, report }: Case['tests'][string]): Generator<Problem> {
  const path = ['tests', id, 'picture'];
  const schema = pictureSchemaFor(id);
  if (picture === undefined) {
    if (schema && report) {
      yield { path, message: 'A report needs its picture: give one, {} for normal, or none.' };
    }
    return;
  }
  if (!schema) {
    yield { path, message: 'This test has no picture.' };
    return;
  }
  if (!report) yield { path, message: 'A picture needs a report that describes it.' };
  for (const issue of schema.safeParse(picture).error?.issues ?? []) {
    yield { path: [...path, ...issue.path.map(String)], message: issue.message };
  }
}

function* checkTests(record: Case): Generator<Problem> {
  for (const [id, test] of Object.entries(record.tests)) {
    const path = ['tests', id];
    if (!TESTS.has(id)) {
      yield unknown(path, id, 'tests');
      continue;
    }
    if ([test.essential, test.reasonable, test.inappropriate].filter(Boolean).length !== 1) {
      yield {
        path,
        message: 'Give one of essential, reasonable or inappropriate, with the reason.',
      };
    }
    if (test.essential && !test.nudge) yield { path, message: 'An essential test needs a nudge.' };
    if (test.inappropriate && record.reasonableTests.includes(id)) {
      yield { path, message: 'This is listed under reasonableTests too.' };
    }
    yield* checkTestIds([...path, 'alternatives'], test.alternatives);
    yield* checkPicture(id, test);
  }
  yield* checkTestIds(['reasonableTests'], record.reasonableTests);
}

export function* checkWorkUp(record: Case): Generator<Problem> {
  yield* checkExamination(record);
  yield* checkTests(record);
  for (const [id, value] of Object.entries(record.values)) {
    if (value < 0 && id !== 'base-excess') {
      yield { path: ['values', id], message: 'This cannot be negative.' };
    }
    if (!ANALYTES.has(id)) yield unknown(['values', id], id, 'analytes');
  }
}
