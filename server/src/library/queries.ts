import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AttemptStatus } from '@bedside/contract';
import { oncePerDatabase, type Db } from '../db/database.ts';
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

function selectCases(db: Db, condition?: SQL) {
  const { title, specialty, difficulty, presentation } = caseVersions;
  return db
    .select({ ...getTableColumns(cases), title, specialty, difficulty, presentation })
    .from(cases)
    .innerJoin(caseVersions, IS_CURRENT_VERSION)
    .where(condition)
    .orderBy(title, cases.id);
}

/** The current version of every case that meets `condition`, withdrawn ones too, by title. */
export function listCases(db: Db, condition?: SQL): Promise<ListedCase[]> {
  return selectCases(db, condition);
}

const findStatement = oncePerDatabase((db) =>
  selectCases(db, eq(cases.id, sql.placeholder('id'))).prepare('find_case'),
);

export async function findCase(db: Db, id: string): Promise<ListedCase | undefined> {
  return (await findStatement(db).execute({ id }))[0];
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

// Looks up each case in the index, so that the cost does not grow with the learner's history.
const recentStatement = oncePerDatabase((db) => {
  const atThisCase = and(
    eq(attempts.userId, sql.placeholder('userId')),
    eq(attempts.caseId, cases.id),
  );
  const { id, caseId, caseVersion, number, status, uncoveredFindingIds } = attempts;
  const recent = db
    .select({ id, caseId, caseVersion, number, status, uncoveredFindingIds })
    .from(attempts)
    .where(atThisCase)
    .orderBy(desc(number))
    .limit(2)
    .as('recent');
  const lastFinished = db
    .select({ number })
    .from(attempts)
    .where(and(atThisCase, IS_FINISHED))
    .orderBy(desc(number))
    .limit(1);
  return db
    .select({
      id: recent.id,
      caseId: recent.caseId,
      status: recent.status,
      uncoveredFindingIds: recent.uncoveredFindingIds,
      findingCount: caseVersions.findingCount,
      completed: sql<boolean>`case when ${recent.status} in ('in_progress', 'abandoned')
        then ${lastFinished} is not null else true end`,
    })
    .from(cases)
    .crossJoinLateral(recent)
    .innerJoin(
      caseVersions,
      and(eq(caseVersions.caseId, recent.caseId), eq(caseVersions.version, recent.caseVersion)),
    )
    .orderBy(desc(recent.number))
    .prepare('recent_attempts');
});

/** A learner's last two attempts at each case, newest first. Only the last can be in progress. */
export function recentAttempts(db: Db, userId: string): Promise<RecentAttempt[]> {
  return recentStatement(db).execute({ userId });
}
