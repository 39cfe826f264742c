import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, test } from 'vitest';
import { FOLDER_FORMAT } from '../../test/fixtures/folder-format.ts';
import { learnerWith, playing } from '../../test/learner.ts';
import { emptyDatabase, startServer } from '../../test/server.ts';
import { packagePath } from '../paths.ts';
import { MIGRATIONS } from './database.ts';

const FIXTURES = packagePath('server', 'test', 'fixtures');
const RELEASES = readdirSync(FIXTURES).flatMap((name) => /^(.+)\.sql$/.exec(name)?.[1] ?? []);
const read = (name) => readFileSync(join(FIXTURES, name), 'utf8');

async function restore(dump) {
  const env = await emptyDatabase();
  const script = `set check_function_bodies = false; ${dump}`;
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(script).finally(() => client.end());
  } else {
    const pglite = await PGlite.create(join(env.DATA_DIR, 'database'));
    await pglite.exec(script).finally(() => pglite.close());
  }
  return env;
}

test.each(RELEASES)('the database of release %s opens, and play goes on', async (release) => {
  const kept = JSON.parse(read(`${release}.json`));
  const env = await restore(read(`${release}.sql`));
  const elapsed = Date.now() - Date.parse(kept.keptAt);
  const { app, call, services } = await startServer({
    env,
    now: () => new Date(Date.now() - elapsed + 3_600_000),
  });

  const { rows } = await services.db.execute('select hash from drizzle.__drizzle_migrations');
  expect(rows.map(({ hash }) => hash).sort(), 'A released migration must never change').toEqual(
    readMigrationFiles(MIGRATIONS)
      .map(({ hash }) => hash)
      .sort(),
  );
  if (!env.DATABASE_URL) {
    const [format] = (await services.db.execute(FOLDER_FORMAT)).rows;
    expect(format, 'This PGlite cannot open the release’s folders').toEqual(kept.folderFormat);
  }

  const learner = learnerWith(app, kept.token);
  await playing(learner, kept.owedId).scorecard();
  for (const [path, reply] of Object.entries(kept.replies)) {
    expect(await learner.ok('GET', path), path).toMatchObject(reply);
  }
  const { email, password } = kept;
  expect((await call('POST', '/auth/sign-in', { email, password })).status).toBe(200);
  expect((await app.inject(kept.imageUrl)).headers['content-type']).toBe('image/webp');

  const attempt = playing(learner, kept.openId);
  await attempt.ask('Do you smoke?');
  expect((await attempt.read()).messages).toHaveLength(4);
  await attempt.commit();
  expect(await learner.ok('GET', '/insights')).toMatchObject({ finishedAttempts: 3 });
  const { attempts } = await learner.ok('GET', '/cases/graham-okafor/comparison');
  expect(attempts.map(({ number }) => number)).toEqual([1, 3, 4]);
});
