import type { AttemptRow } from '../db/schema/attempts.ts';

/** The attempt in the shape that the rules about evidence take. */
export function withToldAnswers(attempt: AttemptRow): AttemptRow & { toldAnswers: string[] } {
  return { ...attempt, toldAnswers: Object.keys(attempt.memory.told) };
}
