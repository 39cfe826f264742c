import { isDeepStrictEqual } from 'node:util';
import type { Decision, ProgressBody } from '@bedside/contract';
import { and, sql } from 'drizzle-orm';
import { attempts, type AttemptRow } from '../db/schema/attempts.ts';
import { searchForm } from '../history/search.ts';
import type { Services } from '../services.ts';
import type { Owned } from './actions.ts';
import { attemptClosed, IS_OPEN, isOwnAttempt, ownAttempt } from './queries.ts';
import { SCORING_QUEUE, scoringLeaseEnd } from './scoring.ts';

export async function saveProgress(
  { db }: Services,
  { userId, attemptId }: Owned,
  { step, draft }: ProgressBody,
): Promise<void> {
  const [saved] = await db
    .update(attempts)
    .set({ step: step ?? attempts.step, draft })
    .where(and(isOwnAttempt(userId, attemptId), IS_OPEN))
    .returning({ id: attempts.id });
  if (!saved) throw attemptClosed(await ownAttempt(db, userId, attemptId));
}

/** Locks the attempt and queues its scoring together. The same decision may be sent again. */
export async function commitDecision(
  services: Services,
  { userId, attemptId }: Owned,
  given: Decision,
): Promise<AttemptRow> {
  const { db, jobs, now } = services;
  const decision = {
    ...given,
    diagnosisCode: given.diagnosisCode || null,
    differentials: given.differentials.filter(Boolean),
  };
  const committed = await db.transaction(async (transaction) => {
    const date = now();
    const [attempt] = await transaction
      .update(attempts)
      .set({
        status: 'committed',
        committedAt: date,
        date,
        decision,
        draft: null,
        searchText: sql`${attempts.searchText} || ${searchForm(decision.diagnosisText)}`,
        scoreDueAt: scoringLeaseEnd(services),
      })
      .where(and(isOwnAttempt(userId, attemptId), IS_OPEN))
      .returning();
    if (attempt) await jobs.send(SCORING_QUEUE, attempt.id, transaction);
    return attempt;
  });
  jobs.wake(SCORING_QUEUE);

  const attempt = committed ?? (await ownAttempt(db, userId, attemptId));
  if (!isDeepStrictEqual(attempt.decision, decision)) throw attemptClosed(attempt);
  return attempt;
}
