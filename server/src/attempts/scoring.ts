import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { runTest } from '../cases/results.ts';
import type { Case } from '../cases/schema.ts';
import { takeTurns, type Db } from '../db/database.ts';
import { attempts, planJudgements, scorecards, type AttemptRow } from '../db/schema/attempts.ts';
import { sha256 } from '../hash.ts';
import { digestOf, topicOutcomes } from '../history/digest.ts';
import { markAttempt } from '../marking/mark.ts';
import type { PlanJudgement } from '../marking/plan/judge.ts';
import type { Services } from '../services.ts';
import { registerStudies } from '../studies/queries.ts';
import { timelineOf } from './queries.ts';
import { withToldAnswers } from './work.ts';

export const SCORING_QUEUE = 'score';

const SWEEP_INTERVAL_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const isOwedAScore = (id: string) => and(eq(attempts.id, id), isNotNull(attempts.scoreDueAt));

/** When a run that has not reported back is taken for lost. */
export function scoringLeaseEnd({ now, config }: Services): Date {
  return new Date(+now() + (config.LLM_BASE_URL ? 90_000 : 15_000));
}

/** Equal plans get equal marks: the first reading of a plan stands for all who write it. */
async function judgePlan(
  { db, planJudge }: Services,
  attempt: AttemptRow,
  record: Case,
  plan: string,
): Promise<PlanJudgement> {
  const key = sha256(JSON.stringify([attempt.caseId, attempt.caseVersion, plan]));
  const findStored = async (from: Db): Promise<PlanJudgement | undefined> =>
    (await from.select().from(planJudgements).where(eq(planJudgements.key, key)).limit(1))[0]
      ?.judgement;
  const fresh = (await findStored(db)) ?? (await planJudge.judge(record.management, plan));
  return db.transaction(async (transaction) => {
    await takeTurns(transaction, key);
    const judgement = (await findStored(transaction)) ?? fresh;
    await transaction
      .insert(planJudgements)
      .values({ attemptId: attempt.id, key, judgement })
      .onConflictDoNothing();
    return judgement;
  });
}

async function score(services: Services, attempt: AttemptRow): Promise<void> {
  const { db, readCase } = services;
  const decision = attempt.decision!;
  const record = await readCase(attempt);
  const { uncoveredFindingIds, toldAnswers, examSystems, orderedTestIds } =
    withToldAnswers(attempt);
  const work = { uncoveredFindingIds, toldAnswers, examSystems, orderedTestIds };
  const judgement = await judgePlan(services, attempt, record, decision.plan);
  const marks = markAttempt(record, work, decision, judgement);
  await registerStudies(
    db,
    marks.missedTests.map(({ id }) => runTest(record, id).study),
  );

  const digest = digestOf(record, attempt, await timelineOf(db, attempt), marks);
  const topics = topicOutcomes(record, work);
  await db.transaction(async (transaction) => {
    const [scored] = await transaction
      .update(attempts)
      .set({ status: 'scored', overall: marks.overall, scoreDueAt: null })
      .where(isOwedAScore(attempt.id))
      .returning({ attemptId: attempts.id });
    if (scored) await transaction.insert(scorecards).values({ ...scored, marks, digest, topics });
  });
}

async function scoreOrRetryLater(services: Services, attemptId: string): Promise<void> {
  const { db, now, log } = services;
  const [attempt] = await db.select().from(attempts).where(isOwedAScore(attemptId));
  if (!attempt) return;
  try {
    await score(services, attempt);
  } catch (err) {
    log.error({ err, attemptId }, 'scoring failed');
    const scoringFailures = attempt.scoringFailures + 1;
    const delay = Math.min(1000 * 2 ** scoringFailures, MAX_RETRY_DELAY_MS);
    await db
      .update(attempts)
      .set({ status: 'scoring_failed', scoringFailures, scoreDueAt: new Date(+now() + delay) })
      .where(isOwedAScore(attemptId));
  }
}

/** Queues every score that is overdue: after a failure, or a crash in the middle of a run. */
async function sweep(services: Services): Promise<void> {
  const { db, jobs, now } = services;
  const overdue = await db
    .update(attempts)
    .set({ scoreDueAt: scoringLeaseEnd(services) })
    .where(lte(attempts.scoreDueAt, now()))
    .returning({ id: attempts.id });
  for (const { id } of overdue) await jobs.send(SCORING_QUEUE, id);
  if (overdue.length) jobs.wake(SCORING_QUEUE);
}

export async function startScoring(services: Services): Promise<void> {
  await services.jobs.work(SCORING_QUEUE, (id) => scoreOrRetryLater(services, id));
  services.jobs.every(SWEEP_INTERVAL_MS, () => sweep(services));
}
