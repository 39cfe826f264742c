import type { Subject } from './subject.ts';

/** What a rule can see while it works out an analyte that the case left unset. */
export interface Known {
  subject: Subject;
  /** The case's own value, if it set one. */
  given(id: string): number | undefined;
  /** The value as reported: given, derived or normal. */
  value(id: string): number;
  normal(id: string): number;
  /** A value as a multiple of the upper reference limit. */
  timesUpperLimit(id: string): number;
  isLow(id: string): boolean;
}

/** Rules by analyte id. One that returns undefined leaves its analyte normal. */
export type Derivations = Record<string, (known: Known) => number | undefined>;

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}
