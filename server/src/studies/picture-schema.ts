import { z } from 'zod';
import { TESTS } from '../catalogue/tests.ts';
import { FINDINGS } from './findings.ts';

const wordSchema = z.enum(['none', 'normal']);

/** What a case may write under `picture:` for a test, or undefined if the test is never drawn. */
export function pictureSchemaFor(testId: string): z.ZodType | undefined {
  const kind = TESTS.get(testId)?.picture;
  if (!kind) return undefined;
  // A union would report only "invalid input", and hide which finding is wrong.
  return z.unknown().superRefine((picture, context) => {
    const schema = typeof picture === 'string' ? wordSchema : FINDINGS[kind];
    for (const issue of schema.safeParse(picture).error?.issues ?? [])
      context.addIssue({ ...issue });
  });
}
