/** Timestamps keep milliseconds, so that one read into a Date compares equal when sent back. */
export const MOMENT = { withTimezone: true, precision: 3 } as const;
