import { RequestId, type HistoryPage, type HistoryQuery, type Insights } from '@bedside/contract';
import { and, count, desc, eq, like, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import { attempts, scorecards } from '../db/schema/attempts.ts';
import { caseVersions } from '../db/schema/library.ts';
import { Refusal } from '../errors.ts';
import { IS_ATTEMPTS_VERSION, IS_FINISHED } from '../library/queries.ts';
import type { Scored } from './insights.ts';
import { searchWords } from './search.ts';

const NEWEST_FIRST = [desc(attempts.date), desc(attempts.id)];

/** The date and id of the last attempt on a page. */
const Cursor = z.tuple([z.iso.datetime().regex(/^[12]/), RequestId]);

function isAfterCursor(cursor: string): SQL {
  const { data } = Cursor.safeParse(cursor.split('_'));
  if (!data) throw new Refusal(400, 'invalid_request', 'That page of the history does not exist.');
  return sql`(${attempts.date}, ${attempts.id}) < (${data[0]}::timestamptz, ${data[1]}::uuid)`;
}

export async function historyPage(
  db: Db,
  userId: string,
  query: HistoryQuery & { limit: number },
): Promise<HistoryPage> {
  const { id, caseId, caseVersion, number, status, startedAt, committedAt, date, overall } =
    attempts;
  const { title, specialty } = caseVersions;
  const rows = await db
    .select({
      id,
      caseId,
      caseVersion,
      number,
      status,
      startedAt,
      committedAt,
      date,
      overall,
      title,
      specialty,
    })
    .from(attempts)
    .innerJoin(caseVersions, IS_ATTEMPTS_VERSION)
    .where(
      and(
        eq(attempts.userId, userId),
        query.status && (query.status === 'finished' ? IS_FINISHED : eq(status, query.status)),
        query.specialty ? eq(specialty, query.specialty) : undefined,
        query.caseId ? eq(caseId, query.caseId) : undefined,
        query.cursor ? isAfterCursor(query.cursor) : undefined,
        ...searchWords(query.q ?? '').map((word) => like(attempts.searchText, `%${word}%`)),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(query.limit + 1);

  const page = rows.slice(0, query.limit).map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    committedAt: row.committedAt?.toISOString() ?? null,
    date: row.date.toISOString(),
  }));
  const last = rows.length > query.limit ? page.at(-1) : undefined;
  return { attempts: page, nextCursor: last ? `${last.date}_${last.id}` : null };
}

export async function historyTotals(
  db: Db,
  userId: string,
): Promise<Pick<Insights, 'finishedAttempts' | 'finishedCases' | 'specialties'>> {
  const rows = await db
    .select({
      caseId: attempts.caseId,
      specialty: caseVersions.specialty,
      finished: count(attempts.committedAt),
    })
    .from(attempts)
    .innerJoin(caseVersions, IS_ATTEMPTS_VERSION)
    .where(eq(attempts.userId, userId))
    .groupBy(attempts.caseId, caseVersions.specialty);
  return {
    finishedAttempts: rows.reduce((sum, { finished }) => sum + finished, 0),
    finishedCases: new Set(rows.flatMap(({ caseId, finished }) => (finished ? caseId : []))).size,
    specialties: [...new Set(rows.map(({ specialty }) => specialty))].sort(),
  };
}

const isScored = (userId: string, caseId?: string): SQL | undefined =>
  and(
    eq(attempts.userId, userId),
    eq(attempts.status, 'scored'),
    caseId ? eq(attempts.caseId, caseId) : undefined,
  );

/** Newest first, at one case or at all. */
export function latestScored(
  db: Db,
  userId: string,
  limit: number,
  caseId?: string,
): Promise<Scored[]> {
  const latest = db
    .select({ id: attempts.id, date: attempts.date })
    .from(attempts)
    .where(isScored(userId, caseId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .as('latest');
  return db
    .select({ digest: scorecards.digest, topics: scorecards.topics })
    .from(latest)
    .innerJoin(scorecards, eq(scorecards.attemptId, latest.id))
    .orderBy(desc(latest.date), desc(latest.id));
}

export function countScored(db: Db, userId: string, caseId: string): Promise<number> {
  return db.$count(attempts, isScored(userId, caseId));
}
