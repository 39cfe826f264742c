import type { DiagnosisVerdict } from '@bedside/contract';

export const MAX_SCORE = 10;
export const COST_OF_MISSED_TEST = 2;
export const COST_OF_NEEDLESS_TEST = 1;

/** The weight of an action that is particular to the illness. */
export const CORE_WEIGHT = 3;

/** The most that a plan earns when it does not address this illness. */
export const UNFOCUSED_PLAN_CAP = 2;

export const DIAGNOSIS_SCORES: Record<DiagnosisVerdict, number> = {
  correct: MAX_SCORE,
  differential: MAX_SCORE / 2,
  wrong: 0,
};

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, each) => total + each, 0);
}

export function totalWeight(items: readonly { weight: number }[]): number {
  return sum(items.map(({ weight }) => weight));
}

/** A share as a whole mark. Where nothing was asked for, nothing was missed. */
export function shareScore(earned: number, possible: number): number {
  return possible ? Math.round((MAX_SCORE * earned) / possible) : MAX_SCORE;
}

export function investigationsScore(missed: number, needless: number): number {
  return Math.max(0, MAX_SCORE - COST_OF_MISSED_TEST * missed - COST_OF_NEEDLESS_TEST * needless);
}

export function overallPercent(scores: readonly { score: number; max: number }[]): number {
  const earned = sum(scores.map(({ score }) => score));
  return Math.round((100 * earned) / sum(scores.map(({ max }) => max)));
}
