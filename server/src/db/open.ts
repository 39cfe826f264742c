import type { Config } from '../config.ts';
import type { Database } from './database.ts';

/** Opens and migrates PostgreSQL when it is configured, or else the embedded database. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres.ts')).openPostgres(DATABASE_URL)
    : (await import('./embedded.ts')).openEmbedded(DATA_DIR);
}
