import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AttemptStatus } from '@bedside/contract';
import type { Db } from '../db/database.ts';
import { attempts } from '../db/schema/attempts.ts';
import { cases, caseVersions } from '../db/schema/library.ts';

export const IS_CURRENT_VERSION = and(
  eq(caseVersions.caseId, cases.id),
  eq(caseVersions.version, cases.version),
) as SQL;

export const IS_ATTEMPTS_VERSION = and(
  eq(caseVersions.caseId, attempts.caseId),
  eq(caseVersions.version, attempts.caseVersion),
) as SQL;

export const IS_FINISHED = sql<boolean>`${attempts.committedAt} is not null`;

export type ListedCase = typeof cases.$inferSelect &
  Pick<typeof caseVersions.$inferSelect, 'title' | 'specialty' | 'difficulty' | 'presentation'>;

/** The current version of every case that meets `condition`, withdrawn ones too, by title. */
export function listCases(db: Db, condition?: SQL): Promise<ListedCase[]> {
  const { title, specialty, difficulty, presentation } = caseVersions;
  return db
    .select({ ...getTableColumns(cases), title, specialty, difficulty, presentation })
    .from(cases)
    .innerJoin(caseVersions, IS_CURRENT_VERSION)
    .where(condition)
    .orderBy(title, cases.id);
}

export async function findCase(db: Db, id: string): Promise<ListedCase | undefined> {
  return (await listCases(db, eq(cases.id, id)))[0];
}

export interface RecentAttempt {
  id: string;
  caseId: string;
  status: AttemptStatus;
  uncoveredFindingIds: string[];
  findingCount: number;
  /** Whether any attempt at this case was committed. */
  completed: boolean;
}

/** A learner's last two attempts at each case, newest first. Only the last can be in progress. */
export function recentAttempts(db: Db, userId: string): Promise<RecentAttempt[]> {
  const tried = db
    .select({
      caseId: sql<string>`${attempts.caseId}`.as('tried_case_id'),
      latest: sql<number>`max(${attempts.number})`.as('latest'),
      completed: sql<boolean>`bool_or(${IS_FINISHED})`.as('completed'),
    })
    .from(attempts)
    .where(eq(attempts.userId, userId))
    .groupBy(attempts.caseId)
    .as('tried');
  const { id, caseId, status, uncoveredFindingIds, number } = attempts;
  const { findingCount } = caseVersions;
  return db
    .select({ id, caseId, status, uncoveredFindingIds, findingCount, completed: tried.completed })
    .from(tried)
    .innerJoin(
      attempts,
      and(
        eq(attempts.userId, userId),
        eq(caseId, tried.caseId),
        sql`${number} >= ${tried.latest} - 1`,
      ),
    )
    .innerJoin(caseVersions, IS_ATTEMPTS_VERSION)
    .orderBy(sql`${number} desc`);
}
