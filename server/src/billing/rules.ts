const DAY_MS = 86_400_000;

/** Both stores go on trying a failed payment for up to 60 days. */
const RECOVERY_MS = 60 * DAY_MS;

export function isActive(paidUntil: Date | null, now: Date): paidUntil is Date {
  return paidUntil !== null && paidUntil > now;
}

/** When to ask the store again: daily, at the moment of renewal, and never once long lapsed. */
export function nextRecheck(paidUntil: Date | null, lastActiveAt: Date, now: Date): Date | null {
  const tomorrow = +now + DAY_MS;
  if (isActive(paidUntil, now)) return new Date(Math.min(+paidUntil, tomorrow));
  return +now - +lastActiveAt < RECOVERY_MS ? new Date(tomorrow) : null;
}
