import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { sql } from 'drizzle-orm';
import { readCases } from '../cases/files.ts';
import type { Db } from '../db/database.ts';
import { bundledFiles } from '../db/schema/library.ts';
import { sha256 } from '../hash.ts';
import { publishCases } from './publish.ts';

/** Publishes those of `files` that are new or have changed since they were last loaded. */
export async function loadBundledCases(
  db: Db,
  files: string[],
  onProgress?: (message: string) => void,
): Promise<void> {
  const loaded = new Map(
    (await db.select().from(bundledFiles)).map(({ name, hash }) => [name, hash]),
  );
  const changed = files
    .map((file) => ({ file, name: basename(file), hash: sha256(readFileSync(file)) }))
    .filter(({ name, hash }) => loaded.get(name) !== hash);
  if (!changed.length) return;

  onProgress?.(`Loading cases (${changed.length})`);
  const records = await readCases(changed.map(({ file }) => file));
  await db.transaction(async (transaction) => {
    await publishCases(transaction, records, { reinstate: false });
    await transaction
      .insert(bundledFiles)
      .values(changed)
      .onConflictDoUpdate({ target: bundledFiles.name, set: { hash: sql`excluded.hash` } });
  });
}
