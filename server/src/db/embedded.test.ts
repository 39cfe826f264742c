import fs from 'node:fs';
import { expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../test/server.ts';
import { openEmbedded } from './embedded.ts';

test('the embedded database syncs each commit, admits one process and reclaims space', async () => {
  const folder = temporaryFolder();
  const database = await openEmbedded(folder);
  const secondOpener = openEmbedded(folder).catch(({ message }) => message);
  const sql = async (text) => (await database.executeSql(text)).rows;

  await sql('create table notes (text text)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) await sql(`insert into notes values ('a')`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);

  await sql('delete from notes');
  await database.maintain();
  expect(await sql(`select pg_relation_size('notes')::int as size`)).toEqual([{ size: 0 }]);

  expect(await secondOpener).toContain('Another Bedside is using');
  await database.close();
});
