import { z } from 'zod';
import { AttemptStatus, TakenHint, TestResult } from './attempts.ts';
import { Diagnosis } from './cases.ts';
import { Labelled, Named } from './common.ts';

export const Competency = z.enum([
  'history',
  'examination',
  'investigations',
  'diagnosis',
  'management',
]);
export type Competency = z.infer<typeof Competency>;

export const Score = z.object({
  competency: Competency,
  score: z.number(),
  max: z.number(),
  rationale: z.string(),
});
export type Score = z.infer<typeof Score>;

export const DiagnosisVerdict = z.enum(['correct', 'differential', 'wrong']);
export type DiagnosisVerdict = z.infer<typeof DiagnosisVerdict>;

/** `had`: the learner had uncovered this evidence when they committed. */
const Evidence = z.object({ text: z.string(), had: z.boolean() });

/** Everything that marking decides. It is made without sight of hints. */
export const Marks = z.object({
  /** Per cent, a whole number. */
  overall: z.number(),
  scores: z.array(Score),
  diagnosis: Diagnosis,
  verdict: DiagnosisVerdict,
  findings: z.array(Labelled),
  missedFindings: z.array(
    Labelled.extend({ why: z.string(), question: z.string(), answer: z.string() }),
  ),
  missedExams: z.array(Named.extend({ why: z.string(), finding: z.string() })),
  missedTests: z.array(Named.extend({ why: z.string(), result: TestResult })),
  unnecessaryTests: z.array(Named.extend({ why: z.string() })),
  /** The rubric. `quote` holds the learner's words where the plan does the action. */
  planActions: z.array(Labelled.extend({ weight: z.number(), quote: z.string().nullable() })),
  harmfulActions: z.array(
    Labelled.extend({ why: z.string(), penalty: z.number(), quote: z.string() }),
  ),
  modelPlan: z.string(),
  /** The right diagnosis first, then its rivals. */
  reasoning: z.array(
    z.object({ diagnosis: z.string(), for: z.array(Evidence), against: z.array(Evidence) }),
  ),
  teaching: z.string(),
});
export type Marks = z.infer<typeof Marks>;

/** `target` names what the hint pointed to; `followed`, whether the learner then gained it. */
export const HintOutcome = TakenHint.extend({
  target: z.string().nullable(),
  followed: z.boolean(),
});
export type HintOutcome = z.infer<typeof HintOutcome>;

export const ScoredScorecard = Marks.extend({
  status: z.literal('scored'),
  hints: z.array(HintOutcome),
  /** A case that presents the same way. */
  nextCase: z.object({ id: z.string(), title: z.string() }).nullable(),
});
export type ScoredScorecard = z.infer<typeof ScoredScorecard>;

export const Scorecard = z.discriminatedUnion('status', [
  ScoredScorecard,
  z.object({ status: AttemptStatus.exclude(['scored']) }),
]);
export type Scorecard = z.infer<typeof Scorecard>;
