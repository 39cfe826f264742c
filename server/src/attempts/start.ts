import type { StartBody } from '@bedside/contract';
import { and, eq } from 'drizzle-orm';
import { takeTurns } from '../db/database.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { attempts, type AttemptRow } from '../db/schema/attempts.ts';
import { notFound, Refusal } from '../errors.ts';
import { searchForm } from '../history/search.ts';
import { lockOn } from '../library/access.ts';
import { findCase } from '../library/queries.ts';
import { FRESH_MEMORY } from '../patient/memory.ts';
import type { Services } from '../services.ts';
import { IS_OPEN, latestAttempt } from './queries.ts';

/** Resumes the attempt in progress, or starts one, abandoning the other on a restart. */
export async function startAttempt(
  services: Services,
  user: UserRow,
  caseId: string,
  { restart, id: startRequestId }: StartBody,
): Promise<AttemptRow> {
  const { db, now, readCase } = services;
  const listed = await findCase(db, caseId);
  if (!listed) throw notFound('case');
  if (!user.disclaimerAcceptedAt) {
    throw new Refusal(403, 'disclaimer_required', 'Accept the disclaimer before starting a case.');
  }
  const lock = await lockOn(services, user, listed);
  const version = { caseId, caseVersion: listed.version };
  const { title, specialty, patient } = await readCase(version);

  return db.transaction(async (transaction) => {
    await takeTurns(transaction, `start ${user.id} ${caseId}`);
    const latest = await latestAttempt(transaction, user.id, caseId);
    const isRepeat = startRequestId && latest?.startRequestId === startRequestId;
    if (latest && (isRepeat || (latest.status === 'in_progress' && !restart))) return latest;
    if (lock) throw lock;

    const date = now();
    if (latest) {
      await transaction
        .update(attempts)
        .set({ status: 'abandoned', date })
        .where(and(eq(attempts.id, latest.id), IS_OPEN));
    }
    const [started] = await transaction
      .insert(attempts)
      .values({
        ...version,
        userId: user.id,
        number: (latest?.number ?? 0) + 1,
        startRequestId,
        status: 'in_progress',
        startedAt: date,
        date,
        searchText: searchForm(`${title} ${specialty} ${patient.name}`),
        memory: FRESH_MEMORY,
      })
      .returning();
    return started!;
  });
}
