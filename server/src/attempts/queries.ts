import { RequestId } from '@bedside/contract';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { attemptEvents, attempts, type AttemptRow } from '../db/schema/attempts.ts';
import { notFound, Refusal } from '../errors.ts';
import type { EventKind, EventPayloads, Happened, Timeline } from './events.ts';

/** The database would fail on an id that is not a UUID. */
export function checkAttemptId(attemptId: string): void {
  if (!RequestId.safeParse(attemptId).success) throw notFound('attempt');
}

/** Matches the attempt only for its owner, so that another user's is simply not found. */
export function isOwnAttempt(userId: string, attemptId: string): SQL {
  checkAttemptId(attemptId);
  return and(eq(attempts.id, attemptId), eq(attempts.userId, userId)) as SQL;
}

export const IS_OPEN = eq(attempts.status, 'in_progress');

export function attemptClosed({ status }: AttemptRow): Refusal {
  const how = status === 'abandoned' ? 'was abandoned' : 'has been committed';
  return new Refusal(409, 'attempt_closed', `This attempt ${how} and cannot be changed.`);
}

export async function ownAttempt(db: Db, userId: string, attemptId: string): Promise<AttemptRow> {
  const [attempt] = await db.select().from(attempts).where(isOwnAttempt(userId, attemptId));
  if (!attempt) throw notFound('attempt');
  return attempt;
}

export async function latestAttempt(
  db: Db,
  userId: string,
  caseId: string,
): Promise<AttemptRow | undefined> {
  const [attempt] = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts.userId, userId), eq(attempts.caseId, caseId)))
    .orderBy(desc(attempts.number))
    .limit(1);
  return attempt;
}

export function asHappened<Kind extends EventKind>(
  row: typeof attemptEvents.$inferSelect,
): Happened<Kind> {
  const { payload, requestId, position, createdAt } = row;
  const stamp = { id: requestId, position, createdAt: createdAt.toISOString() };
  return { ...(payload as EventPayloads[Kind]), ...stamp };
}

/** The events that this reading of the attempt has counted, by kind and in order. */
export async function timelineOf(db: Db, attempt: AttemptRow): Promise<Timeline> {
  const rows = await db
    .select()
    .from(attemptEvents)
    .where(eq(attemptEvents.attemptId, attempt.id))
    .orderBy(attemptEvents.position)
    .limit(attempt.eventCount);
  const of = <Kind extends EventKind>(kind: Kind): Happened<Kind>[] =>
    rows.filter((row) => row.kind === kind).map(asHappened<Kind>);
  return { turn: of('turn'), exam: of('exam'), order: of('order'), hint: of('hint') };
}
