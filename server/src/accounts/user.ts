import type { User } from '@bedside/contract';
import type { UserRow } from '../db/schema/accounts.ts';

export function tierOf({ standardUntil }: UserRow, now: Date): User['tier'] {
  return standardUntil && standardUntil > now ? 'standard' : 'free';
}

export function presentUser(user: UserRow, now: Date): User {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    disclaimerAcceptedAt: user.disclaimerAcceptedAt?.toISOString() ?? null,
    tier: tierOf(user, now),
    reminderOn: user.reminderOn,
    hasPassword: user.passwordHash !== null,
  };
}
