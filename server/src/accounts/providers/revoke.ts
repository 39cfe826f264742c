import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { eq, lte } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { revocations } from '../../db/schema/accounts.ts';
import type { Services } from '../../services.ts';

export const REVOKE_QUEUE = 'revoke';

const RETRY_MINUTES = 10;

/** Well inside the 30 days in which a deleted account's data must be gone. */
const GIVE_UP_DAYS = 7;

const nextTry = (now: Date): Date => dayjs(now).add(RETRY_MINUTES, 'minute').toDate();

export async function oweRevocation(
  { jobs, now }: Services,
  transaction: Db,
  refreshToken: string,
): Promise<void> {
  const id = randomUUID();
  const expiresAt = dayjs(now()).add(GIVE_UP_DAYS, 'day').toDate();
  await transaction
    .insert(revocations)
    .values({ id, refreshToken, dueAt: nextTry(now()), expiresAt });
  await jobs.send(REVOKE_QUEUE, id, transaction);
}

export async function revokeToken({ db, providers }: Services, id: string): Promise<void> {
  const [owed] = await db.select().from(revocations).where(eq(revocations.id, id));
  if (!owed || !providers.apple) return;
  await providers.apple.revoke(owed.refreshToken);
  await db.delete(revocations).where(eq(revocations.id, id));
}

export async function queueRevocations({ db, jobs, now }: Services): Promise<void> {
  const due = await db
    .update(revocations)
    .set({ dueAt: nextTry(now()) })
    .where(lte(revocations.dueAt, now()))
    .returning({ id: revocations.id });
  for (const { id } of due) await jobs.send(REVOKE_QUEUE, id);
}
