import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../test/server.ts';
import { openEmbedded } from './embedded.ts';
import { bundledFiles } from './schema/library.ts';

test('the embedded database syncs each commit, admits one process and reclaims space', async () => {
  const folder = temporaryFolder();
  const database = await openEmbedded(folder);
  const secondOpener = openEmbedded(folder).catch(({ message }) => message);
  const run = async (text) => (await database.executeSql(text)).rows;

  await run('create table notes (text text)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) await run(`insert into notes values ('a')`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);

  await run('delete from notes');
  await database.maintain();
  expect(await run(`select pg_relation_size('notes')::int as size`)).toEqual([{ size: 0 }]);

  expect(await secondOpener).toContain('Another Bedside is using');
  await database.close();
});

test('a named statement outlives its own failure, and stays out of an open transaction', async () => {
  const { db, close } = await openEmbedded(temporaryFolder());
  const { placeholder } = sql;
  const add = db
    .insert(bundledFiles)
    .values({ name: placeholder('name'), hash: 'hash' })
    .returning({ name: bundledFiles.name })
    .prepare('add');
  const name = `'); drop table cases; -- \\ é 😷`;
  expect(await add.execute({ name })).toEqual([{ name }]);
  await expect(add.execute({ name })).rejects.toMatchObject({ cause: { code: '23505' } });
  await expect(add.execute({ name: null })).rejects.toMatchObject({ cause: { code: '23502' } });

  let outside;
  const rolledBack = db.transaction(async (transaction) => {
    outside = add.execute({ name: 'outside' });
    await setTimeout(50);
    transaction.rollback();
  });
  await expect(rolledBack).rejects.toThrow('Rollback');
  await outside;
  expect(await db.$count(bundledFiles)).toBe(2);
  await close();
});
