import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { packagePath } from '../paths.ts';

export type Catalogue<T> = ReadonlyMap<string, T & { id: string }>;

/** Reads a YAML file of entries keyed by id, keeping their order. */
export function loadCatalogue<T extends object>(file: string, entry: z.ZodType<T>): Catalogue<T> {
  const text = readFileSync(packagePath('content', file), 'utf8');
  const entries = z.record(z.string(), entry).parse(parse(text));
  return new Map(Object.entries(entries).map(([id, fields]) => [id, { ...fields, id }]));
}

export function entryOf<T>(catalogue: ReadonlyMap<string, T>, id: string): T {
  const entry = catalogue.get(id);
  if (!entry) throw new Error(`"${id}" is not in the catalogue`);
  return entry;
}
