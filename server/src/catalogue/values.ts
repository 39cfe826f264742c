import { BLOOD_GAS } from './blood-gas.ts';
import { CHEMISTRY } from './chemistry.ts';
import type { Derivations, Known } from './derivation.ts';
import { HAEMATOLOGY } from './haematology.ts';
import { entryOf } from './load.ts';
import { normalValue, referenceRange } from './normal.ts';
import type { Subject } from './subject.ts';
import { ANALYTES } from './tests.ts';

export const DERIVATIONS: Derivations = { ...HAEMATOLOGY, ...CHEMISTRY, ...BLOOD_GAS };

/** Every analyte of one patient: the case's own values, and others that agree with them. */
export function knownValues(subject: Subject, given: Record<string, number>): Known {
  const known: Known = {
    subject,
    given: (id) => given[id],
    normal: (id) => normalValue(id, subject),
    value(id) {
      const { decimals } = entryOf(ANALYTES, id);
      // Adding zero turns a rounded -0 into 0.
      return given[id] ?? +(DERIVATIONS[id]?.(known) ?? known.normal(id)).toFixed(decimals) + 0;
    },
    timesUpperLimit: (id) => known.value(id) / (referenceRange(id, subject)[1] ?? Infinity),
    isLow: (id) => known.value(id) < (referenceRange(id, subject)[0] ?? -Infinity),
  };
  return known;
}
