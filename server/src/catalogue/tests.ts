import { z } from 'zod';
import { PICTURE_KINDS } from '../studies/picture.ts';
import { loadCatalogue } from './load.ts';
import { groupSchema } from './subject.ts';

const limitsSchema = z.object({
  range: z.tuple([z.number().nullable(), z.number().nullable()]),
  typical: z.tuple([z.number(), z.number()]).optional(),
});

const analyteSchema = z.strictObject({
  name: z.string(),
  unit: z.string(),
  decimals: z.int(),
  ...limitsSchema.shape,
  except: z.array(groupSchema.extend(limitsSchema.shape)).default([]),
});

const testSchema = z.strictObject({
  name: z.string(),
  category: z.enum(['blood', 'imaging', 'bedside']),
  aliases: z.array(z.string()),
  routine: z.boolean().default(false),
  purpose: z.string(),
  analytes: z.array(z.string()).default([]),
  picture: z.enum(PICTURE_KINDS).optional(),
  report: z.string().optional(),
  except: z.array(groupSchema.extend({ report: z.string() })).default([]),
});

export type Analyte = z.infer<typeof analyteSchema> & { id: string };
export type Test = z.infer<typeof testSchema> & { id: string };

export const ANALYTES: ReadonlyMap<string, Analyte> = loadCatalogue('analytes.yaml', analyteSchema);
export const TESTS: ReadonlyMap<string, Test> = loadCatalogue('tests.yaml', testSchema);
