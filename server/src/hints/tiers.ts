import type { HintTier } from '@bedside/contract';

/** The same for every case, so that the list gives nothing away. */
export const HINT_TIERS: HintTier[] = [
  { id: 'history', name: 'A nudge on the history', order: 1, cost: 1 },
  { id: 'examination', name: 'A nudge on the examination', order: 2, cost: 1 },
  { id: 'investigations', name: 'A nudge on investigations', order: 3, cost: 1 },
  { id: 'direction', name: 'A direction', order: 4, cost: 2 },
  { id: 'thinking', name: 'A way to think', order: 5, cost: 2 },
];
