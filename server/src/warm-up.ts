import { listCases } from './library/queries.ts';
import { FRESH_MEMORY } from './patient/memory.ts';
import type { Services } from './services.ts';

/** Takes one turn, so that no learner waits for the encoder's slow first run. */
export async function warmUp({ config, db, patient, readCase }: Services): Promise<void> {
  if (config.LLM_BASE_URL) return;
  const [listed] = await listCases(db);
  if (!listed) return;
  const record = await readCase({ caseId: listed.id, caseVersion: listed.version });
  await patient.answer(record, FRESH_MEMORY, 'What brings you in?');
}
