import { describePicture, type Picture } from '../studies/picture.ts';
import type { Known } from './derivation.ts';
import { entryOf } from './load.ts';
import { referenceRange } from './normal.ts';
import { defaultReport } from './reports.ts';
import { exceptionFor, type Subject } from './subject.ts';
import { ANALYTES, TESTS, type Test } from './tests.ts';
import { knownValues } from './values.ts';

export interface ResultValue {
  name: string;
  value: number;
  unit: string;
  refLow: number | null;
  refHigh: number | null;
  flag: 'low' | 'high' | null;
}

export interface Result {
  values: ResultValue[];
  report: string | null;
  picture: Picture | null;
}

/** What a case says: its values for all tests, and its report and picture for this one. */
export interface Overrides {
  values: Record<string, number>;
  report?: string;
  picture?: unknown;
}

function resultValue(id: string, known: Known): ResultValue {
  const { name, unit } = entryOf(ANALYTES, id);
  const value = known.value(id);
  const [refLow, refHigh] = referenceRange(id, known.subject);
  const flag = known.isLow(id) ? 'low' : value > (refHigh ?? Infinity) ? 'high' : null;
  return { name, value, unit, refLow, refHigh, flag };
}

/** The eGFR equation is not valid in childhood or pregnancy, so laboratories leave it out. */
function isReported(id: string, subject: Subject): boolean {
  return id !== 'egfr' || (subject.ageYears >= 18 && !subject.pregnant);
}

function pictureOf(test: Test, subject: Subject, { report, picture }: Overrides): Picture | null {
  if (!test.picture || picture === 'none') return null;
  // A normal picture beside a report that may be abnormal would teach something false.
  if (picture === undefined && report !== undefined) return null;
  return describePicture(test.picture, subject, picture === 'normal' ? undefined : picture);
}

export function resultOf(testId: string, subject: Subject, overrides: Overrides): Result {
  const test = entryOf(TESTS, testId);
  const analytes = exceptionFor(test.except, subject) ? [] : test.analytes;
  const known = knownValues(subject, overrides.values);
  return {
    values: analytes.filter((id) => isReported(id, subject)).map((id) => resultValue(id, known)),
    report: overrides.report ?? defaultReport(test, known),
    picture: pictureOf(test, subject, overrides),
  };
}
