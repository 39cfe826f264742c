import { eq } from 'drizzle-orm';
import type { Case } from '../cases/schema.ts';
import { takeTurns, type Db } from '../db/database.ts';
import { cases, caseVersions } from '../db/schema/library.ts';
import { sha256 } from '../hash.ts';
import { IS_CURRENT_VERSION } from './queries.ts';

export interface Published {
  id: string;
  version: number;
  changed: boolean;
}

/** Stores each case that differs from its current version as a new one: all of them, or none. */
export function publishCases(
  db: Db,
  records: Case[],
  { reinstate = true } = {},
): Promise<Published[]> {
  return db.transaction(async (transaction) => {
    await takeTurns(transaction, 'publish');
    const current = await transaction
      .select({ id: cases.id, version: cases.version, hash: caseVersions.hash })
      .from(cases)
      .innerJoin(caseVersions, IS_CURRENT_VERSION);

    const published: Published[] = [];
    for (const record of records) {
      const { id, title, specialty, difficulty, presentation } = record;
      const hash = sha256(JSON.stringify(record));
      const known = current.find((row) => row.id === id);
      const changed = known?.hash !== hash;
      const version = (known?.version ?? 0) + Number(changed);
      await transaction
        .insert(cases)
        .values({ id, version })
        .onConflictDoUpdate({
          target: cases.id,
          set: reinstate ? { version, withdrawn: false } : { version },
        });
      if (changed) {
        const findingCount = Object.keys(record.findings).length;
        const summary = { title, specialty, difficulty, presentation, findingCount };
        await transaction
          .insert(caseVersions)
          .values({ caseId: id, version, hash, record, ...summary });
      }
      published.push({ id, version, changed });
    }
    return published;
  });
}

/** Takes a case out of the library; attempts at it still open. False if there is no such case. */
export async function withdrawCase(db: Db, id: string): Promise<boolean> {
  const rows = await db.update(cases).set({ withdrawn: true }).where(eq(cases.id, id)).returning();
  return rows.length > 0;
}
