import type { MannerLine } from './stock-lines.ts';
import type { Ask } from './understand/types.ts';

/** What a patient carries from one turn to the next. It is stored, so fields may only be added. */
export interface Memory {
  /** How many times each answer has been given, by key, in the order first told. */
  told: Record<string, number>;
  /** How many lines of each kind have been used, so that the next one differs. */
  stockUsed: Partial<Record<MannerLine, number>>;
  /** The topic of the last answer, or the symptom that it described. */
  subject?: string;
  /** What the patient has just asked back about. */
  pending?: Ask;
  lastQuestion: string;
  lastAnswer: string;
}

export const FRESH_MEMORY: Memory = { told: {}, stockUsed: {}, lastQuestion: '', lastAnswer: '' };
