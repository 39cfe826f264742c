import { and, eq, sql, type SQL } from 'drizzle-orm';
import { oncePerDatabase } from '../db/database.ts';
import { attemptEvents, attempts, type AttemptRow } from '../db/schema/attempts.ts';
import { IS_OPEN } from './queries.ts';

// Every turn runs both of these, so they are built and planned only once.

const { placeholder } = sql;

/** The running totals that an event may change. */
const TOTALS = [
  'turnCount',
  'orderCount',
  'hintPointsUsed',
  'takenHintLines',
  'uncoveredFindingIds',
  'examSystems',
  'orderedTestIds',
  'memory',
] as const;
export type Totals = Pick<AttemptRow, (typeof TOTALS)[number]>;

/** Finds a user's attempt, with the event stored under `kind` and `requestId` if there is one. */
export const readStatement = oncePerDatabase((db) =>
  db
    .select({ attempt: attempts, stored: attemptEvents })
    .from(attempts)
    .leftJoin(
      attemptEvents,
      and(
        eq(attemptEvents.attemptId, attempts.id),
        eq(attemptEvents.kind, placeholder('kind')),
        eq(attemptEvents.requestId, placeholder('requestId')),
      ),
    )
    .where(
      and(eq(attempts.id, placeholder('attemptId')), eq(attempts.userId, placeholder('userId'))),
    )
    .prepare('read_attempt'),
);

/** Adds an event and sets the totals, only if the attempt is open and still at `eventCount`. */
export const appendStatement = oncePerDatabase((db) => {
  const totals = TOTALS.map((name): [string, SQL] => [
    name,
    sql`${sql.param(placeholder(name), attempts[name])}`,
  ]);
  const advanced = db.$with('advanced').as(
    db
      .update(attempts)
      .set({ ...Object.fromEntries(totals), eventCount: sql`${attempts.eventCount} + 1` })
      .where(
        and(
          eq(attempts.id, placeholder('attemptId')),
          eq(attempts.eventCount, placeholder('eventCount')),
          IS_OPEN,
        ),
      )
      .returning({ id: attempts.id, eventCount: attempts.eventCount }),
  );
  const given = (name: 'kind' | 'requestId' | 'createdAt' | 'payload') =>
    sql.param(placeholder(name), attemptEvents[name]);
  return db
    .with(advanced)
    .insert(attemptEvents)
    .select(
      sql`select id, ${given('kind')}, ${given('requestId')}, event_count, ${given('createdAt')},
        ${given('payload')} from advanced`,
    )
    .returning({ position: attemptEvents.position })
    .prepare('append_event');
});
