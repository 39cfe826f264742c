import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Study } from '../cases/results.ts';
import type { Db } from '../db/database.ts';
import { studies } from '../db/schema/library.ts';

/** Makes these studies' addresses live. */
export async function registerStudies(db: Db, shown: (Study | undefined)[]): Promise<void> {
  // In one order, so that two overlapping inserts cannot deadlock.
  const rows = shown
    .filter((study) => study !== undefined)
    .sort((a, b) => a.id.localeCompare(b.id));
  if (rows.length) await db.insert(studies).values(rows).onConflictDoNothing();
}

export async function findStudy(
  db: Db,
  id: string,
): Promise<typeof studies.$inferSelect | undefined> {
  return (await db.select().from(studies).where(eq(studies.id, id)))[0];
}

export async function isDrawn(db: Db, id: string): Promise<boolean> {
  return (await db.$count(studies, and(eq(studies.id, id), isNotNull(studies.image)))) > 0;
}

export async function saveImage(db: Db, id: string, image: Buffer): Promise<void> {
  await db
    .update(studies)
    .set({ image })
    .where(and(eq(studies.id, id), isNull(studies.image)));
}
