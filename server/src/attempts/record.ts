import type { Case } from '../cases/schema.ts';
import type { AttemptRow } from '../db/schema/attempts.ts';
import { notFound, Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import type { EventKind, EventPayloads, Happened } from './events.ts';
import { asHappened, attemptClosed, checkAttemptId } from './queries.ts';
import { appendStatement, readStatement, type Totals } from './statements.ts';

interface Outcome<Kind extends EventKind> {
  payload: EventPayloads[Kind];
  changes: Partial<Totals>;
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
  checkAttemptId(attemptId);
  for (;;) {
    const [found] = await readStatement(db).execute({ userId, attemptId, kind, requestId });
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
    const changed = { ...attempt, ...changes };
    const event = { attemptId, kind, requestId, createdAt: now(), payload };
    const [written] = await appendStatement(db).execute({ ...changed, ...event });
    if (written)
      return { event: asHappened<Kind>({ ...event, ...written }), attempt: changed, record };
  }
}
