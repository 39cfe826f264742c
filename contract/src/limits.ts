export const LIMITS = {
  messageLength: 500,
  turnsPerAttempt: 120,
  planMinLength: 20,
  planMaxLength: 2000,
  diagnosisLength: 200,
  differentials: 3,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  emailLength: 254,
  resetCodeLength: 8,
  resetCodeMinutes: 15,
  searchLength: 100,
  requestTimeoutMs: 30_000,
} as const;

export const DELETE_CONFIRMATION = 'DELETE';

/** Characters as the server counts them: code points, without the space around the text. */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}
