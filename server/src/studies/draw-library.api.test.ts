import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { caseIn, startServer, ULCER_FILE } from '../../test/server.ts';
import { TESTS } from '../catalogue/tests.ts';
import { publishCases } from '../library/publish.ts';
import { createLibraryDrawer } from './draw-library.ts';
import { isDrawn } from './queries.ts';

test('every image of a case is drawn before it is ordered, and again after an edit', async () => {
  const { services, signUp } = await startServer({ caseFiles: [ULCER_FILE] });
  const { db } = services;
  const drawLibrary = createLibraryDrawer(services);
  const storedImages = () => db.$count(sql`studies`, sql`image is not null`);

  await drawLibrary(AbortSignal.abort());
  expect(await storedImages()).toBe(0);

  await drawLibrary(new AbortController().signal);
  const drawn = await storedImages();
  const attempt = await (await signUp()).start();
  const pictured = [...TESTS].filter(([, { picture }]) => picture).map(([id]) => id);
  const { results } = await attempt.order(...pictured);
  const ids = results.flatMap(({ imageUrl }) => imageUrl?.split('/').at(-1) ?? []);
  expect(new Set(ids).size).toBe(drawn);
  expect(await Promise.all(ids.map((id) => isDrawn(db, id)))).not.toContain(false);

  const ulcer = caseIn(ULCER_FILE);
  const film = { report: 'Gas under the diaphragm.', picture: { freeAir: true } };
  await publishCases(db, [{ ...ulcer, tests: { ...ulcer.tests, 'chest-xray': film } }]);
  await drawLibrary(new AbortController().signal);
  expect(await storedImages()).toBe(drawn + 1);
});
