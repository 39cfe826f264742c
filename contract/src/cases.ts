import { z } from 'zod';
import { Named, Timestamp } from './common.ts';
import { LIMITS } from './limits.ts';

export const CaseSummary = z.object({
  id: z.string(),
  title: z.string(),
  specialty: z.string(),
  difficulty: z.number(),
  /** A locked case cannot be started; its earlier attempts still open. */
  locked: z.boolean(),
  status: z.enum(['new', 'in_progress', 'completed']),
  inProgress: z
    .object({ attemptId: z.string(), uncovered: z.number(), findingCount: z.number() })
    .nullable(),
  /** The latest attempt that was committed or abandoned. */
  lastAttempt: z.object({ id: z.string(), abandoned: z.boolean() }).nullable(),
});
export type CaseSummary = z.infer<typeof CaseSummary>;

export const Library = z.object({
  cases: z.array(CaseSummary),
  weekly: z.object({ caseId: z.string(), endsAt: Timestamp }).nullable(),
});
export type Library = z.infer<typeof Library>;

export const TestCategory = z.enum(['blood', 'imaging', 'bedside']);
export type TestCategory = z.infer<typeof TestCategory>;

/** The same for every case. */
export const Catalogue = z.object({
  examSystems: z.array(Named),
  tests: z.array(Named.extend({ category: TestCategory, aliases: z.array(z.string()) })),
});
export type Catalogue = z.infer<typeof Catalogue>;

export const HintTierId = z.enum([
  'history',
  'examination',
  'investigations',
  'direction',
  'thinking',
]);
export type HintTierId = z.infer<typeof HintTierId>;

export const HintTier = z.object({
  id: HintTierId,
  name: z.string(),
  order: z.number(),
  cost: z.number(),
});
export type HintTier = z.infer<typeof HintTier>;

export const Briefing = z.object({
  id: z.string(),
  version: z.number(),
  title: z.string(),
  specialty: z.string(),
  difficulty: z.number(),
  patient: z.object({
    name: z.string(),
    /** As written in notes: "34", "8 months". */
    age: z.string(),
    sex: z.enum(['female', 'male']),
    /** Who answers for a patient who cannot. */
    speaker: z.object({ name: z.string(), relation: z.string() }).nullable(),
  }),
  setting: z.string(),
  briefing: z.string(),
  /** Label to reading, in order. A unit follows the first space: "Heart rate": "112 bpm". */
  vitals: z.record(z.string(), z.string()),
  hintPool: z.number(),
  findingCount: z.number(),
});
export type Briefing = z.infer<typeof Briefing>;

export const CaseDetail = Briefing.extend({ ...Catalogue.shape, hints: z.array(HintTier) });
export type CaseDetail = z.infer<typeof CaseDetail>;

export const Diagnosis = z.object({ title: z.string(), code: z.string() });
export type Diagnosis = z.infer<typeof Diagnosis>;

export const DiagnosisQuery = z.object({ q: z.string().max(LIMITS.diagnosisLength) });

export const DiagnosisSuggestions = z.object({ diagnoses: z.array(Diagnosis) });
export type DiagnosisSuggestions = z.infer<typeof DiagnosisSuggestions>;
