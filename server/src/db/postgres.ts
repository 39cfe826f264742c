import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { UserError } from '../errors.ts';
import {
  clientOf,
  DRIZZLE_OPTIONS,
  isOutage,
  MIGRATIONS,
  type Database,
  type Db,
} from './database.ts';

const SET_UP_LOCK = 7_401;

/** A dropped connection fails its own query. Unheard, its error event would end the process. */
const ignore = (): void => {};

/** Fails as Drizzle's own queries do, so that one rule spots an outage and one keeps logs clean. */
const failAs = (query: string) => (cause: Error) => {
  throw new DrizzleQueryError(query, [], cause);
};

/** Runs `work` while no other server does. The lock goes with the connection, even on a crash. */
async function underLock<Result>(
  settings: pg.ClientConfig,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(settings).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UserError(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [SET_UP_LOCK]);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Drizzle never returns a connection whose `begin` failed, so outages would drain the pool. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  return async (work, options) => {
    const client = await pool.connect().catch(failAs('begin'));
    let isBroken = false;
    try {
      return await (drizzle(client, DRIZZLE_OPTIONS) as unknown as Db).transaction(work, options);
    } catch (error) {
      isBroken = isOutage(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export async function openPostgres(url: string): Promise<Database> {
  const settings = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  await underLock(settings, (client) => migrate(drizzle(client), MIGRATIONS));

  const pool = new pg.Pool({ ...settings, query_timeout: 20_000, idleTimeoutMillis: 300_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = drizzle(pool, DRIZZLE_OPTIONS) as unknown as Db;
  db.transaction = transactionsOn(pool);

  return {
    db,
    executeSql: (text, values, transaction) =>
      (transaction ? clientOf<pg.PoolClient>(transaction) : pool)
        .query(text, values)
        .catch(failAs(text)),
    setUpAlone: (work) => underLock(settings, () => work()),
    close: () => pool.end(),
  };
}
