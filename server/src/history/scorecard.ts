import type { Scorecard, ScoredScorecard } from '@bedside/contract';
import { and, eq, ne, not } from 'drizzle-orm';
import { asHappened, ownAttempt } from '../attempts/queries.ts';
import { withToldAnswers } from '../attempts/work.ts';
import type { Case } from '../cases/schema.ts';
import type { Db } from '../db/database.ts';
import { attemptEvents, attempts, scorecards } from '../db/schema/attempts.ts';
import { cases, caseVersions } from '../db/schema/library.ts';
import { hintOutcomes } from '../hints/outcomes.ts';
import { IS_CURRENT_VERSION, IS_FINISHED } from '../library/queries.ts';
import type { Services } from '../services.ts';

/** The case with the same presentation that this learner has finished least often. */
async function lookAlike(
  db: Db,
  userId: string,
  record: Case,
): Promise<ScoredScorecard['nextCase']> {
  const timesFinished = db.$count(
    attempts,
    and(eq(attempts.userId, userId), eq(attempts.caseId, cases.id), IS_FINISHED),
  );
  const [next] = await db
    .select({ id: cases.id, title: caseVersions.title })
    .from(cases)
    .innerJoin(caseVersions, IS_CURRENT_VERSION)
    .where(
      and(
        eq(caseVersions.presentation, record.presentation),
        ne(cases.id, record.id),
        not(cases.withdrawn),
      ),
    )
    .orderBy(timesFinished, caseVersions.difficulty, cases.id)
    .limit(1);
  return next ?? null;
}

export async function scorecardOf(
  { db, readCase }: Services,
  userId: string,
  attemptId: string,
): Promise<Scorecard> {
  const attempt = await ownAttempt(db, userId, attemptId);
  if (attempt.status !== 'scored') return { status: attempt.status };
  const record = await readCase(attempt);
  const [[stored], hints, nextCase] = await Promise.all([
    db
      .select({ marks: scorecards.marks })
      .from(scorecards)
      .where(eq(scorecards.attemptId, attempt.id)),
    db
      .select()
      .from(attemptEvents)
      .where(and(eq(attemptEvents.attemptId, attempt.id), eq(attemptEvents.kind, 'hint')))
      .orderBy(attemptEvents.position),
    lookAlike(db, userId, record),
  ]);
  return {
    ...stored!.marks,
    status: 'scored',
    hints: hintOutcomes(record, withToldAnswers(attempt), hints.map(asHappened<'hint'>)),
    nextCase,
  };
}
