import type { Known } from './derivation.ts';
import { exceptionFor } from './subject.ts';
import type { Test } from './tests.ts';

/** Resting heart rates, by the age in years under which each range applies. */
const HEART_RATES = [
  { under: 1, low: 100, high: 160 },
  { under: 2, low: 95, high: 150 },
  { under: 5, low: 80, high: 140 },
  { under: 12, low: 70, high: 120 },
];

function sinusRhythm({ subject }: Known): string {
  const rate = subject.vitals.heartRate;
  const { low, high } = exceptionFor(HEART_RATES, subject) ?? { low: 60, high: 100 };
  const rhythm = rate > high ? 'tachycardia' : rate < low ? 'bradycardia' : 'rhythm';
  return `Sinus ${rhythm} at ${rate} a minute.`;
}

function dipstick(level: number, thresholds: number[]): string {
  return '+'.repeat(thresholds.filter((threshold) => level >= threshold).length) || 'negative';
}

function urineChemistry(known: Known): string {
  const protein = dipstick(known.value('urine-pcr'), [30, 100, 300]);
  const glucose = dipstick(known.value('glucose'), [11, 15, 20]);
  const ketones = dipstick(known.value('ketones'), [0.7, 1.5, 3]);
  return `Protein ${protein}. Glucose ${glucose}. Ketones ${ketones}.`;
}

/** The part of a default report that has to agree with the vitals and the case's values. */
const OPENINGS: Record<string, (known: Known) => string> = {
  ecg: sinusRhythm,
  urinalysis: urineChemistry,
};

export function defaultReport(test: Test, known: Known): string | null {
  const { report } = exceptionFor(test.except, known.subject) ?? test;
  return [OPENINGS[test.id]?.(known), report].filter(Boolean).join(' ') || null;
}
