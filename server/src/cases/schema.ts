import { z } from 'zod';

export const CASE_FORMAT = 1;

export const MANNERS = ['anxious', 'stoical', 'chatty', 'guarded', 'in-pain', 'calm'] as const;

const Text = z.string().trim().min(1, 'This must not be empty.').max(2000);
const Id = z
  .string()
  .max(80)
  .regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/, 'An id is lower-case words joined by hyphens.');
/** A word or phrase. YAML reads a bare 999 as a number. */
const Phrase = z.union([Text, z.number().transform(String)]);
const Weight = z.int().min(1).max(3);

/** What the patient says, and after " | " the same fact in other words. */
const Answer = Text;

/** `briefing`, `finding.ID`, `answer.TOPIC`, `exam.ID` or `test.ID`. */
const EvidenceRef = z
  .string()
  .regex(
    /^(briefing|(finding|answer|exam|test)\.[a-z0-9.-]+)$/,
    'Write briefing, finding.ID, answer.TOPIC, exam.ID or test.ID.',
  );
const Evidence = z.record(EvidenceRef, Text);

const Patient = z.strictObject({
  name: Text,
  age: z.union(
    [z.int().min(1).max(110), z.string().regex(/^\d+ (day|week|month)s?$/)],
    'Give years as a number, or write "8 months", "3 weeks" or "5 days".',
  ),
  sex: z.enum(['female', 'male']),
  /** Sets the reference ranges and the normal findings. */
  pregnant: z.boolean().default(false),
  manner: z.enum(MANNERS),
  speaker: z.strictObject({ name: Text, relation: Text }).optional(),
});

const Vitals = z.strictObject({
  heartRate: z.int().min(10).max(300),
  bloodPressure: z
    .string()
    .regex(/^\d{2,3}\/\d{2,3}$/, 'Write it as 120/80.')
    .optional(),
  respiratoryRate: z.int().min(2).max(100),
  oxygenSaturation: z.int().min(40).max(100),
  temperature: z.number().min(25).max(44),
  gcs: z.int().min(3).max(15).default(15),
});

const Finding = z.strictObject({
  label: Text,
  weight: Weight,
  topics: z.array(Text).min(1),
  tells: z.array(Phrase).min(1),
  why: Text,
  question: Text,
  nudge: Text,
  direction: Text,
});
export type Finding = z.infer<typeof Finding>;

const Examination = z.strictObject({
  finding: Text.optional(),
  /** Why this system must be examined. */
  required: Text.optional(),
  nudge: Text.optional(),
});

const Test = z.strictObject({
  essential: Text.optional(),
  reasonable: Text.optional(),
  inappropriate: Text.optional(),
  /** Tests that do an essential test's job as well. */
  alternatives: z.array(Id).default([]),
  nudge: Text.optional(),
  report: Text.optional(),
  picture: z.unknown().optional(),
});

const Wordings = z.array(Phrase).min(2);

const Management = z.strictObject({
  actions: z.record(Id, z.strictObject({ label: Text, weight: Weight, wordings: Wordings })),
  harmful: z
    .record(Id, z.strictObject({ label: Text, penalty: Weight, why: Text, wordings: Wordings }))
    .default({}),
  modelPlan: Text,
});
export type Management = z.infer<typeof Management>;

const Hints = z.strictObject({
  thinking: z
    .array(z.strictObject({ needs: z.array(EvidenceRef), leadsTo: EvidenceRef, text: Text }))
    .min(2),
  historyDone: Text,
  examinationDone: Text,
  investigationsDone: Text,
});

const Diagnosis = z.strictObject({
  title: Text,
  code: z.string().regex(/^[A-Z]\d[0-9A-Z](\.[0-9A-Z]{1,4})?$/, 'Write a code such as K27.4.'),
  synonyms: z.array(Phrase).default([]),
  /** Words that give the diagnosis away in a hint but do not earn the mark. */
  giveaways: z.array(Phrase).default([]),
  for: Evidence,
  against: Evidence.default({}),
});
export type CaseDiagnosis = z.infer<typeof Diagnosis>;

/** A case, as its YAML file holds it and as the database keeps each version. */
export const Case = z.strictObject({
  format: z.literal(CASE_FORMAT),
  id: Id,
  title: Text,
  specialty: Text,
  difficulty: z.int().min(1).max(3),
  /** Cases that share a presentation are offered as look-alikes. */
  presentation: Id,
  hintPool: z.int().min(3).max(5),
  patient: Patient,
  setting: Text,
  briefing: Text,
  vitals: Vitals,
  topics: z.record(Id, z.strictObject({ name: Text, examples: z.array(Text).min(3) })).default({}),
  /** What the patient has, the presenting symptom first: its `answer` and its attributes. */
  symptoms: z.record(Id, z.object({ answer: Answer }).catchall(Answer)),
  answers: z.record(Id, Answer),
  findings: z.record(Id, Finding),
  examination: z.record(Id, Examination),
  values: z.record(Id, z.number()).default({}),
  tests: z.record(Id, Test).default({}),
  /** Further tests that cost no mark. */
  reasonableTests: z.array(Id).default([]),
  diagnosis: Diagnosis,
  rivals: z
    .array(z.strictObject({ title: Text, for: Evidence.default({}), against: Evidence }))
    .min(2),
  management: Management,
  hints: Hints,
  teaching: Text,
});
export type Case = z.infer<typeof Case>;
