import { eq, sql } from 'drizzle-orm';
import {
  identities,
  resetCodes,
  signInCodes,
  subscriptions,
  users,
} from '../db/schema/accounts.ts';
import { forgetCounts } from '../limits/limits.ts';
import type { Services } from '../services.ts';
import { ERASE_QUEUE } from './erase.ts';
import { oweRevocation, REVOKE_QUEUE } from './providers/revoke.ts';
import { lockUser, updateUser } from './queries.ts';
import { endAllSessions } from './sessions.ts';

/**
 * Closes every way into the account and frees its email, providers and purchases for a new one.
 * The learner's work, which may be large, is left to a job.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, jobs, now } = services;
  await db.transaction(async (transaction) => {
    const user = await lockUser(transaction, eq(users.id, userId));
    if (!user) return;
    await updateUser(transaction, user, { email: user.id, passwordHash: null, deletedAt: now() });
    await endAllSessions(transaction, userId);
    await forgetCounts(transaction, user.email);
    await transaction.delete(resetCodes).where(eq(resetCodes.userId, userId));
    await transaction.delete(subscriptions).where(eq(subscriptions.userId, userId));
    await transaction
      .delete(signInCodes)
      .where(sql`${signInCodes.profile}->>'verifiedEmail' = ${user.email}`);
    const linked = await transaction
      .delete(identities)
      .where(eq(identities.userId, userId))
      .returning();
    for (const { refreshToken } of linked) {
      if (refreshToken) await oweRevocation(services, transaction, refreshToken);
    }
    await jobs.send(ERASE_QUEUE, userId, transaction);
  });
  jobs.wake(REVOKE_QUEUE);
  jobs.wake(ERASE_QUEUE);
}
