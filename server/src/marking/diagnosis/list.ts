import { readFileSync } from 'node:fs';
import type { Diagnosis } from '@bedside/contract';
import { lazy } from '../../lazy.ts';
import { packagePath } from '../../paths.ts';

export interface ListedDiagnosis extends Diagnosis {
  aliases: string[];
}

/** The one list of diagnoses, which every case shares. */
export const listedDiagnoses = lazy((): ListedDiagnosis[] =>
  readFileSync(packagePath('content', 'diagnoses.tsv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => {
      const [code = '', title = '', aliases = ''] = row.split('\t');
      return { code, title, aliases: aliases.split(/\s*;\s*/).filter(Boolean) };
    }),
);

export function namesOf({ title, aliases }: ListedDiagnosis): string[] {
  return [title, ...aliases];
}

/** A code without its dot, in capitals. */
export function plainCode(code: string): string {
  return code.replace('.', '').trim().toUpperCase();
}

/** Whether `code` is `parent`, or a more specific code under it. */
export function isWithinCode(code: string, parent: string): boolean {
  const plain = plainCode(code);
  return /^[A-Z]\d[0-9A-Z]{1,5}$/.test(plain) && plain.startsWith(plainCode(parent));
}
