import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { UserError } from '../errors.ts';
import { clientOf, DRIZZLE_OPTIONS, MIGRATIONS, type Database, type Db } from './database.ts';

const MIGRATION_LOCK = 7_401;

export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query. Unheard, its error event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UserError(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }

  return {
    db: drizzle(pool, DRIZZLE_OPTIONS) as unknown as Db,
    executeSql: (text, values, transaction) =>
      (transaction ? clientOf<pg.PoolClient>(transaction) : pool).query(text, values),
    close: () => pool.end(),
  };
}
