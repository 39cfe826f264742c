import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { BUNDLED_CASES, findCaseFiles } from '../src/cases/files.ts';
import { Case } from '../src/cases/schema.ts';

export const LIBRARY_FILES = findCaseFiles([BUNDLED_CASES]);

/** Read without the checks, which the server applies when it loads them. */
export const LIBRARY = LIBRARY_FILES.map((file) => Case.parse(parse(readFileSync(file, 'utf8'))));

/** For `test.each`. */
export const EVERY_CASE = LIBRARY.map((record) => [record.diagnosis.title, record]);

export const linesOf = (name) =>
  readFileSync(new URL(name, import.meta.url), 'utf8')
    .trim()
    .split('\n');
