import { stableFraction } from '../studies/random.ts';
import { entryOf } from './load.ts';
import { exceptionFor, type Subject } from './subject.ts';
import { ANALYTES } from './tests.ts';

export function referenceRange(id: string, subject: Subject): [number | null, number | null] {
  const analyte = entryOf(ANALYTES, id);
  return (exceptionFor(analyte.except, subject) ?? analyte).range;
}

/** An unremarkable value for this patient, the same on every attempt. */
export function normalValue(id: string, subject: Subject): number {
  const analyte = entryOf(ANALYTES, id);
  const limits = exceptionFor(analyte.except, subject) ?? analyte;
  const fraction = stableFraction(subject.seed, id);
  const typical = limits.typical ?? analyte.typical;
  if (typical) return typical[0] + fraction * (typical[1] - typical[0]);
  const low = limits.range[0] ?? 0;
  const high = limits.range[1] ?? low;
  return low + (0.3 + 0.35 * fraction) * (high - low);
}
