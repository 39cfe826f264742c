import type { Score } from '@bedside/contract';

/** One competency's mark and the reason for it. */
export type Marked = Pick<Score, 'score' | 'rationale'>;
