import { z } from 'zod';
import { Briefing, HintTier, HintTierId, TestCategory } from './cases.ts';
import { Labelled, RequestId, Timestamp } from './common.ts';
import { LIMITS } from './limits.ts';

export const AttemptStatus = z.enum([
  'in_progress',
  'committed',
  'scored',
  'abandoned',
  'scoring_failed',
]);
export type AttemptStatus = z.infer<typeof AttemptStatus>;

export const Step = z.enum(['consultation', 'investigations', 'results', 'decision']);
export type Step = z.infer<typeof Step>;

/** Sorting messages, exams, orders and hints together by `position` replays an attempt. */
const Happened = z.object({ position: z.number(), createdAt: Timestamp });

/** A learner's message keeps the id the app gave it. Its reply follows, at the same position. */
export const Message = Happened.extend({
  id: z.string(),
  role: z.enum(['learner', 'patient']),
  text: z.string(),
  viaVoice: z.boolean(),
  /** The key findings that this reply uncovered. */
  findings: z.array(Labelled),
  /** The patient has just agreed to be examined. */
  invitesExamination: z.boolean(),
});
export type Message = z.infer<typeof Message>;

export const Exam = Happened.extend({ systemId: z.string(), name: z.string(), text: z.string() });
export type Exam = z.infer<typeof Exam>;

export const TestResult = z.object({
  testId: z.string(),
  name: z.string(),
  category: TestCategory,
  values: z.array(
    z.object({
      name: z.string(),
      value: z.number(),
      unit: z.string(),
      refLow: z.number().nullable(),
      refHigh: z.number().nullable(),
      flag: z.enum(['low', 'high']).nullable(),
    }),
  ),
  /** The report in words. With an image, it is also the text alternative. */
  result: z.string().nullable(),
  /** A path on the server that needs no token. */
  imageUrl: z.string().nullable(),
});
export type TestResult = z.infer<typeof TestResult>;

export const Order = Happened.extend({ id: z.string(), results: z.array(TestResult) });
export type Order = z.infer<typeof Order>;

export const TakenHint = Happened.extend({
  hintId: HintTierId,
  name: z.string(),
  cost: z.number(),
  text: z.string(),
});
export type TakenHint = z.infer<typeof TakenHint>;

export const HintOffer = HintTier.extend({
  unavailable: z.enum(['not_enough_points', 'nothing_new']).nullable(),
});
export type HintOffer = z.infer<typeof HintOffer>;

const DiagnosisText = z
  .string()
  .trim()
  .max(LIMITS.diagnosisLength, `Keep a diagnosis to ${LIMITS.diagnosisLength} characters.`);

const PLAN_TOO_LONG = `Keep the plan to ${LIMITS.planMaxLength} characters.`;

export const DecisionDraft = z.object({
  diagnosisText: DiagnosisText,
  diagnosisCode: z.string().trim().max(10).nullish(),
  differentials: z
    .array(DiagnosisText)
    .max(LIMITS.differentials, `Give at most ${LIMITS.differentials} differentials.`),
  plan: z.string().max(LIMITS.planMaxLength, PLAN_TOO_LONG),
});
export type DecisionDraft = z.infer<typeof DecisionDraft>;

export const Decision = DecisionDraft.extend({
  diagnosisText: DiagnosisText.min(1, 'Enter your primary diagnosis.'),
  differentials: DecisionDraft.shape.differentials.default([]),
  plan: z
    .string()
    .trim()
    .min(LIMITS.planMinLength, `Write a plan of at least ${LIMITS.planMinLength} characters.`)
    .max(LIMITS.planMaxLength, PLAN_TOO_LONG),
});
export type Decision = z.infer<typeof Decision>;

export const Attempt = z.object({
  id: z.string(),
  caseId: z.string(),
  caseVersion: z.number(),
  /** 1 for this learner's first attempt at the case. */
  number: z.number(),
  status: AttemptStatus,
  startedAt: Timestamp,
  committedAt: Timestamp.nullable(),
  hintPointsUsed: z.number(),
  uncoveredFindingIds: z.array(z.string()),
  examSystems: z.array(z.string()),
  orderedTestIds: z.array(z.string()),
  case: Briefing,
  messages: z.array(Message),
  exams: z.array(Exam),
  orders: z.array(Order),
  hints: z.array(TakenHint),
  hintOffers: z.array(HintOffer),
  step: Step,
  draft: DecisionDraft.nullable(),
  decision: DecisionDraft.nullable(),
});
export type Attempt = z.infer<typeof Attempt>;

/** Without `restart`, an attempt in progress is returned. `id` makes a restart safe to repeat. */
export const StartBody = z.object({ restart: z.boolean().optional(), id: RequestId.optional() });
export type StartBody = z.input<typeof StartBody>;

export const MessageBody = z.object({
  id: RequestId,
  text: z
    .string()
    .trim()
    .min(1, 'Type a question first.')
    .max(LIMITS.messageLength, `Keep a message to ${LIMITS.messageLength} characters.`),
  viaVoice: z.boolean().default(false),
});
export type MessageBody = z.input<typeof MessageBody>;

export const TurnReply = z.object({
  reply: z.string(),
  /** Only those that this turn uncovered. */
  uncoveredFindingIds: z.array(z.string()),
  /** The question and the reply, as the attempt now holds them. */
  messages: z.array(Message),
});
export type TurnReply = z.infer<typeof TurnReply>;

export const ExamBody = z.object({ systemId: z.string().max(100) });
export type ExamBody = z.input<typeof ExamBody>;

export const OrderBody = z.object({
  id: RequestId,
  testIds: z.array(z.string().max(100)).min(1, 'Choose at least one test.').max(500),
});
export type OrderBody = z.input<typeof OrderBody>;

export const HintBody = z.object({ hintId: z.string().max(100), id: RequestId.optional() });
export type HintBody = z.input<typeof HintBody>;

export const HintReply = TakenHint.extend({
  hintPointsUsed: z.number(),
  hintOffers: z.array(HintOffer),
});
export type HintReply = z.infer<typeof HintReply>;

/** Where Resume returns to. A field that is left out keeps its value. */
export const ProgressBody = z.object({ step: Step.optional(), draft: DecisionDraft.optional() });
export type ProgressBody = z.input<typeof ProgressBody>;
