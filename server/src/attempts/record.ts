import { and, eq, sql } from 'drizzle-orm';
import type { Case } from '../cases/schema.ts';
import { attemptEvents, attempts, type AttemptRow } from '../db/schema/attempts.ts';
import { notFound, Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import type { EventKind, EventPayloads, Happened } from './events.ts';
import { asHappened, attemptClosed, IS_OPEN, isOwnAttempt } from './queries.ts';

interface Outcome<Kind extends EventKind> {
  payload: EventPayloads[Kind];
  changes: Partial<AttemptRow>;
}

interface EventRequest<Kind extends EventKind> {
  userId: string;
  attemptId: string;
  kind: Kind;
  requestId: string;
  /** Whether an event stored under this id answered the same request. */
  isSameRequest(stored: Happened<Kind>): boolean;
  /** Runs outside any transaction, and again if the attempt has moved on meanwhile. */
  decide(attempt: AttemptRow, record: Case): Outcome<Kind> | Promise<Outcome<Kind>>;
}

/**
 * The one way to add to an attempt. The event and its changes are written by one statement, and
 * only if nothing else was written since the attempt was read, so limits hold under any race.
 */
export async function recordEvent<Kind extends EventKind>(
  { db, now, readCase }: Services,
  request: EventRequest<Kind>,
): Promise<{ event: Happened<Kind>; attempt: AttemptRow; record: Case }> {
  const { userId, attemptId, kind, requestId } = request;
  const isThisEvent = and(
    eq(attemptEvents.attemptId, attempts.id),
    eq(attemptEvents.kind, kind),
    eq(attemptEvents.requestId, requestId),
  );
  for (;;) {
    const [found] = await db
      .select({ attempt: attempts, stored: attemptEvents })
      .from(attempts)
      .leftJoin(attemptEvents, isThisEvent)
      .where(isOwnAttempt(userId, attemptId));
    if (!found) throw notFound('attempt');
    const { attempt, stored } = found;
    const record = await readCase(attempt);

    if (stored) {
      const event = asHappened<Kind>(stored);
      if (request.isSameRequest(event)) return { event, attempt, record };
      throw new Refusal(409, 'id_reused', 'That id was already used for a different request.');
    }
    if (attempt.status !== 'in_progress') throw attemptClosed(attempt);

    const { payload, changes } = await request.decide(attempt, record);
    const position = attempt.eventCount + 1;
    const createdAt = now();
    const advance = db
      .update(attempts)
      .set({ ...changes, eventCount: position })
      .where(and(eq(attempts.id, attempt.id), eq(attempts.eventCount, attempt.eventCount), IS_OPEN))
      .returning({ id: attempts.id });
    const { rows } = await db.execute(sql`
      with advanced as ${advance}
      insert into ${attemptEvents} (attempt_id, kind, request_id, position, created_at, payload)
      select id, ${kind}, ${requestId}, ${position}, ${createdAt.toISOString()}, ${JSON.stringify(payload)}::text::json
      from advanced returning position`);
    if (rows.length) {
      const event = asHappened<Kind>({ attemptId, kind, requestId, position, createdAt, payload });
      return { event, attempt: { ...attempt, ...changes }, record };
    }
  }
}
