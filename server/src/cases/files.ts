import { isUtf8 } from 'node:buffer';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { UserError } from '../errors.ts';
import { packagePath } from '../paths.ts';
import { parseCase, type ParsedCase } from './parse.ts';
import type { Problem } from './problem.ts';
import type { Case } from './schema.ts';

export const BUNDLED_CASES = packagePath('content', 'cases');

const MAX_FILE_BYTES = 256 * 1024;

/** The files named, and the YAML files in the folders named. */
export function findCaseFiles(paths: string[]): string[] {
  const files = paths.flatMap((path) => {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) throw new UserError(`${path}: there is no such file or folder.`);
    if (!stats.isDirectory()) return path;
    const names = readdirSync(path).filter((name) => /^[^.].*\.ya?ml$/i.test(name));
    if (!names.length) throw new UserError(`${path}: this folder holds no .yaml file.`);
    return names.sort().map((name) => join(path, name));
  });
  return [...new Set(files)];
}

function parseCaseFile(file: string): ParsedCase | string {
  if (statSync(file).size > MAX_FILE_BYTES) return 'A case file is at most 256 KB.';
  const bytes = readFileSync(file);
  return isUtf8(bytes) && !bytes.includes(0)
    ? parseCase(new TextDecoder().decode(bytes))
    : 'This is not UTF-8 text. Save the file as UTF-8.';
}

export interface CheckedCases {
  records: Case[];
  /** Each as `file:line: cause`. */
  problems: string[];
}

/** Reads and checks case files. `furtherCheck` is for what needs a model. */
export async function checkCaseFiles(
  files: string[],
  furtherCheck?: (record: Case) => Promise<Problem[]>,
): Promise<CheckedCases> {
  const checked: CheckedCases = { records: [], problems: [] };
  const fileOfId = new Map<string, string>();
  for (const file of files) {
    const parsed = parseCaseFile(file);
    if (typeof parsed === 'string') {
      checked.problems.push(`${file}:1: ${parsed}`);
      continue;
    }
    const { record, problems, locate } = parsed;
    if (record) {
      if (furtherCheck && !problems.length)
        problems.push(...(await furtherCheck(record)).map(locate));
      const twin = fileOfId.get(record.id);
      if (twin) problems.push(locate({ path: ['id'], message: `${twin} has this id too.` }));
      fileOfId.set(record.id, file);
      checked.records.push(record);
    }
    problems.sort((a, b) => a.line - b.line);
    checked.problems.push(...problems.map(({ line, message }) => `${file}:${line}: ${message}`));
  }
  return checked;
}

/** The cases in `files`, or an error that lists every problem. */
export async function readCases(...args: Parameters<typeof checkCaseFiles>): Promise<Case[]> {
  const { records, problems } = await checkCaseFiles(...args);
  if (problems.length) throw new UserError(problems.join('\n'));
  return records;
}
