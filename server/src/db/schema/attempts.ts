import type { AttemptDigest, AttemptStatus, DecisionDraft, Marks, Step } from '@bedside/contract';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EventKind, EventPayloads } from '../../attempts/events.ts';
import type { TopicOutcomes } from '../../history/digest.ts';
import type { PlanJudgement } from '../../marking/plan/judge.ts';
import type { Memory } from '../../patient/memory.ts';
import { users } from './accounts.ts';
import { MOMENT } from './columns.ts';
import { caseVersions } from './library.ts';

const ids = () => json().$type<string[]>().notNull().default([]);

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    caseId: text().notNull(),
    caseVersion: integer().notNull(),
    number: integer().notNull(),
    startRequestId: uuid(),
    status: text().$type<AttemptStatus>().notNull(),
    startedAt: timestamp(MOMENT).notNull(),
    committedAt: timestamp(MOMENT),
    /** When it was committed or abandoned, or else started. */
    date: timestamp(MOMENT).notNull(),
    searchText: text().notNull(),
    eventCount: integer().notNull().default(0),
    turnCount: integer().notNull().default(0),
    orderCount: integer().notNull().default(0),
    hintPointsUsed: integer().notNull().default(0),
    takenHintLines: ids(),
    uncoveredFindingIds: ids(),
    examSystems: ids(),
    orderedTestIds: ids(),
    memory: json().$type<Memory>().notNull(),
    step: text().$type<Step>().notNull().default('consultation'),
    draft: json().$type<DecisionDraft>(),
    decision: json().$type<DecisionDraft>(),
    overall: integer(),
    /** Set while a score is owed: when to queue the work again if it has not been done. */
    scoreDueAt: timestamp(MOMENT),
    scoringFailures: integer().notNull().default(0),
  },
  (table) => [
    foreignKey({
      name: 'attempts_case_version_fk',
      columns: [table.caseId, table.caseVersion],
      foreignColumns: [caseVersions.caseId, caseVersions.version],
    }),
    uniqueIndex().on(table.userId, table.caseId, table.number),
    uniqueIndex('attempts_one_in_progress')
      .on(table.userId, table.caseId)
      .where(sql`status = 'in_progress'`),
    index().on(table.userId, table.date, table.id),
    index()
      .on(table.scoreDueAt)
      .where(sql`score_due_at is not null`),
  ],
);
export type AttemptRow = typeof attempts.$inferSelect;

const attemptId = () =>
  uuid()
    .notNull()
    .references(() => attempts.id, { onDelete: 'cascade' });

/** What the learner did and was shown, word for word. */
export const attemptEvents = pgTable(
  'attempt_events',
  {
    attemptId: attemptId(),
    kind: text().$type<EventKind>().notNull(),
    requestId: text().notNull(),
    position: integer().notNull(),
    createdAt: timestamp(MOMENT).notNull(),
    payload: json().$type<EventPayloads[EventKind]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.attemptId, table.kind, table.requestId] })],
);

export const scorecards = pgTable('scorecards', {
  attemptId: attemptId().primaryKey(),
  marks: json().$type<Marks>().notNull(),
  digest: json().$type<AttemptDigest>().notNull(),
  topics: json().$type<TopicOutcomes>().notNull(),
});

/**
 * How a plan was read, kept for each attempt so that it goes when the account does. The same plan
 * for the same case version has the same key, and is never read twice.
 */
export const planJudgements = pgTable(
  'plan_judgements',
  {
    attemptId: attemptId().primaryKey(),
    key: text().notNull(),
    judgement: json().$type<PlanJudgement>().notNull(),
  },
  (table) => [index().on(table.key)],
);
