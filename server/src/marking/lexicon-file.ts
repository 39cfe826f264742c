import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { packagePath } from '../paths.ts';

/** Phrases with commas between them. */
export const Phrases = z.string().transform((line) => line.split(',').map((each) => each.trim()));

export function readLexiconFile<Shape>(name: string, schema: z.ZodType<Shape>): Shape {
  return schema.parse(parse(readFileSync(packagePath('content', 'lexicon', name), 'utf8')));
}
