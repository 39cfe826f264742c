import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { not } from 'drizzle-orm';
import { runTest } from '../cases/results.ts';
import { TESTS } from '../catalogue/tests.ts';
import { cases } from '../db/schema/library.ts';
import { listCases } from '../library/queries.ts';
import type { Services } from '../services.ts';
import { isDrawn, registerStudies } from './queries.ts';

export const PICTURED_TESTS = [...TESTS].filter(([, { picture }]) => picture).map(([id]) => id);

/**
 * A task that draws every image the library can show, so that no learner waits for one. Each run
 * takes up the case versions that are new since the last.
 */
export function createLibraryDrawer({
  db,
  readCase,
  images,
}: Pick<Services, 'db' | 'readCase' | 'images'>): (stopping: AbortSignal) => Promise<void> {
  const finished = new Map<string, number>();
  return async (stopping) => {
    for (const { id, version } of await listCases(db, not(cases.withdrawn))) {
      if (finished.get(id) === version) continue;
      const record = await readCase({ caseId: id, caseVersion: version });
      for (const testId of PICTURED_TESTS) {
        await yieldToRequests();
        if (stopping.aborted) return;
        const { study } = runTest(record, testId);
        if (!study || (await isDrawn(db, study.id))) continue;
        await registerStudies(db, [study]);
        await images.get(study.id);
      }
      finished.set(id, version);
    }
  };
}
