import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Case } from '../cases/schema.ts';
import type { Db } from '../db/database.ts';
import { caseVersions } from '../db/schema/library.ts';

export interface CaseVersionId {
  caseId: string;
  caseVersion: number;
}

/** Not for use inside a transaction. */
export type CaseReader = (version: CaseVersionId) => Promise<Case>;

/** A version never changes, so each server may keep those it has read. */
export function createCaseReader(db: Db): CaseReader {
  const cache = new LRUCache<string, Case, CaseVersionId>({
    max: 500,
    async fetchMethod(_key, _stale, { context: { caseId, caseVersion } }) {
      const [row] = await db
        .select({ record: caseVersions.record })
        .from(caseVersions)
        .where(and(eq(caseVersions.caseId, caseId), eq(caseVersions.version, caseVersion)));
      return row?.record;
    },
  });
  return (context) => cache.forceFetch(`${context.caseId}@${context.caseVersion}`, { context });
}
