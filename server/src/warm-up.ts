import { listCases } from './library/queries.ts';
import { readField } from './marking/diagnosis/match.ts';
import { suggestDiagnoses } from './marking/diagnosis/suggestions.ts';
import { FRESH_MEMORY } from './patient/memory.ts';
import type { Services } from './services.ts';

/** Builds what is otherwise built on first use, which would hold up every call in flight. */
export async function warmUp({ config, db, patient, readCase }: Services): Promise<void> {
  suggestDiagnoses('pain');
  const [listed] = await listCases(db);
  if (!listed) return;
  const record = await readCase({ caseId: listed.id, caseVersion: listed.version });
  readField(record, 'likely chest infection');
  if (!config.LLM_BASE_URL) await patient.answer(record, FRESH_MEMORY, 'What brings you in?');
}
