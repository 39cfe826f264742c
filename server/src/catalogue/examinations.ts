import { z } from 'zod';
import { entryOf, loadCatalogue } from './load.ts';
import { exceptionFor, groupSchema, type Subject } from './subject.ts';

const examinationSchema = z.strictObject({
  name: z.string(),
  normal: z.string(),
  except: z.array(groupSchema.extend({ normal: z.string() })).default([]),
});

export type Examination = z.infer<typeof examinationSchema> & { id: string };

export const EXAMINATIONS: ReadonlyMap<string, Examination> = loadCatalogue(
  'examinations.yaml',
  examinationSchema,
);

export function normalFinding(systemId: string, subject: Subject): string {
  const examination = entryOf(EXAMINATIONS, systemId);
  return (exceptionFor(examination.except, subject) ?? examination).normal;
}
