import type { TestResult } from '@bedside/contract';
import { normalFinding } from '../catalogue/examinations.ts';
import { resultOf } from '../catalogue/results.ts';
import { TESTS } from '../catalogue/tests.ts';
import { studyIdOf } from '../studies/artists.ts';
import { subjectOf } from './facts.ts';
import type { Case } from './schema.ts';

/** A picture to draw, under an id that says nothing of what it shows. */
export interface Study {
  id: string;
  picture: NonNullable<ReturnType<typeof resultOf>['picture']>;
}

export function examinationFinding(record: Case, systemId: string): string {
  return record.examination[systemId]?.finding ?? normalFinding(systemId, subjectOf(record));
}

/** What a catalogue test shows in this patient. */
export function runTest(record: Case, testId: string): { result: TestResult; study?: Study } {
  const { name, category } = TESTS.get(testId)!;
  const override = record.tests[testId];
  const { values, report, picture } = resultOf(testId, subjectOf(record), {
    values: record.values,
    report: override?.report,
    picture: override?.picture,
  });
  const study = picture ? { id: studyIdOf(picture), picture } : undefined;
  const imageUrl = study ? `/api/studies/${study.id}` : null;
  return { result: { testId, name, category, values, result: report, imageUrl }, study };
}
