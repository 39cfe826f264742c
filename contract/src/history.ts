import { z } from 'zod';
import { Attempt } from './attempts.ts';
import { Timestamp } from './common.ts';
import { LIMITS } from './limits.ts';
import { Competency, DiagnosisVerdict, Score } from './scorecard.ts';

export const HistoryQuery = z.object({
  /** `finished` is committed, scored or awaiting a retry. Without it, every attempt is listed. */
  status: z.enum(['finished', 'abandoned', 'in_progress']).optional(),
  specialty: z.string().max(LIMITS.searchLength).optional(),
  caseId: z.string().max(LIMITS.searchLength).optional(),
  /** Words from the case's title or specialty, the patient's name or the diagnosis given. */
  q: z.string().max(LIMITS.searchLength).optional(),
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type HistoryQuery = Partial<z.infer<typeof HistoryQuery>>;

export const AttemptSummary = Attempt.pick({
  id: true,
  caseId: true,
  caseVersion: true,
  number: true,
  status: true,
  startedAt: true,
  committedAt: true,
}).extend({
  title: z.string(),
  specialty: z.string(),
  /** When it was committed or abandoned, or else started. The list is in this order. */
  date: Timestamp,
  overall: z.number().nullable(),
});
export type AttemptSummary = z.infer<typeof AttemptSummary>;

export const HistoryPage = z.object({
  attempts: z.array(AttemptSummary),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof HistoryPage>;

export const Insights = z.object({
  finishedAttempts: z.number(),
  finishedCases: z.number(),
  /** Those in which the learner has any attempt. */
  specialties: z.array(z.string()),
  /** Marks out of 10 in the latest scored attempts, oldest first. */
  trends: z.array(z.object({ competency: Competency, scores: z.array(z.number()) })),
  /** History topics that held a key finding in `of` recent attempts, and were `missed`. */
  missedTopics: z.array(z.object({ name: z.string(), missed: z.number(), of: z.number() })),
});
export type Insights = z.infer<typeof Insights>;

/** One scored attempt, reduced to what is compared. Lists hold labels and names. */
export const AttemptDigest = z.object({
  id: z.string(),
  number: z.number(),
  caseVersion: z.number(),
  committedAt: Timestamp,
  overall: z.number(),
  scores: z.array(Score.omit({ rationale: true })),
  findings: z.array(z.string()),
  missedFindings: z.array(z.string()),
  systems: z.array(z.string()),
  missedSystems: z.array(z.string()),
  tests: z.array(z.string()),
  missedTests: z.array(z.string()),
  unnecessaryTests: z.array(z.string()),
  diagnosisText: z.string(),
  verdict: DiagnosisVerdict,
  planActions: z.array(z.string()),
  missedPlanActions: z.array(z.string()),
  harmfulActions: z.array(z.string()),
  questionCount: z.number(),
  /** Time at work: a break of over five minutes counts as five. */
  seconds: z.number(),
  hintPointsUsed: z.number(),
  hints: z.array(z.object({ name: z.string(), followed: z.boolean() })),
});
export type AttemptDigest = z.infer<typeof AttemptDigest>;

/** The learner's scored attempts at one case, oldest first: the latest 100 of `total`. */
export const Comparison = z.object({
  title: z.string(),
  total: z.number(),
  attempts: z.array(AttemptDigest),
});
export type Comparison = z.infer<typeof Comparison>;
