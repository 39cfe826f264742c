import { BUNDLED_CASES, findCaseFiles, readCases } from '../cases/files.ts';
import type { Case } from '../cases/schema.ts';
import { readConfig } from '../config.ts';
import { UserError } from '../errors.ts';
import { loadModels } from '../load-models.ts';
import { checkMarking } from '../marking/check.ts';
import { checkQuestions } from '../patient/check.ts';

/** Applies every check, those that need the embedded models included. */
async function readChecked(paths: string[]): Promise<Case[]> {
  const files = findCaseFiles(paths);
  const { patient, planJudge, close } = await loadModels({}, console.error);
  try {
    return await readCases(files, async (record) => [
      ...(await checkQuestions(record, patient)),
      ...(await checkMarking(record, planJudge)),
    ]);
  } finally {
    await close();
  }
}

export async function check(paths: string[]): Promise<void> {
  const { length } = await readChecked(paths.length ? paths : [BUNDLED_CASES]);
  console.log(`${length} ${length === 1 ? 'case' : 'cases'} checked, no problems.`);
}

export async function publish(paths: string[]): Promise<void> {
  const config = readConfig(process.env);
  const records = await readChecked(paths);
  const { changeLibrary } = await import('../library/authoring.ts');
  const { published } = await changeLibrary(config, { publish: records });
  for (const { id, version, changed } of published) {
    console.log(`${id}: ${changed ? 'published as' : 'unchanged at'} version ${version}`);
  }
}

export async function withdraw(id: string): Promise<void> {
  const { changeLibrary } = await import('../library/authoring.ts');
  const { withdrawn } = await changeLibrary(readConfig(process.env), { withdraw: id });
  if (!withdrawn) throw new UserError(`There is no case "${id}".`);
  console.log(`${id}: withdrawn`);
}
