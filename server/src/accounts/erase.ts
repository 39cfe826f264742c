import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../db/schema/accounts.ts';
import { attempts } from '../db/schema/attempts.ts';
import { forgetCounts } from '../limits/limits.ts';
import type { Services } from '../services.ts';

export const ERASE_QUEUE = 'erase';

/** Removes a deleted account's rows, and the queue's records of work on it, this job included. */
export async function eraseUser({ db }: Services, userId: string): Promise<void> {
  const isDeleted = and(eq(users.id, userId), isNotNull(users.deletedAt));
  const ids = sql`
    select ${users.id}::text from ${users} where ${isDeleted}
    union all
    select ${attempts.id}::text from ${attempts} where ${attempts.userId} = ${userId}`;
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`delete from pgboss.job where data->>'id' in (${ids})`);
    await transaction.execute(sql`delete from pgboss.archive where data->>'id' in (${ids})`);
    await forgetCounts(transaction, userId);
    await transaction.delete(users).where(isDeleted);
  });
}

/** Queues again each erasure that a failure or a crash has left undone. */
export async function queueErasures({ db, jobs }: Services): Promise<void> {
  const waiting = await db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));
  for (const { id } of waiting) await jobs.send(ERASE_QUEUE, id);
}
