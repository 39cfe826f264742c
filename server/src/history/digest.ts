import type { AttemptDigest, Marks } from '@bedside/contract';
import type { Timeline } from '../attempts/events.ts';
import { withToldAnswers } from '../attempts/work.ts';
import type { Work } from '../cases/evidence.ts';
import { topicOfKey } from '../cases/facts.ts';
import type { Case } from '../cases/schema.ts';
import type { AttemptRow } from '../db/schema/attempts.ts';
import { hintOutcomes } from '../hints/outcomes.ts';

const LONGEST_PAUSE_MS = 5 * 60_000;

/** For each topic that held a key finding, whether the learner uncovered it. */
export type TopicOutcomes = Record<string, boolean>;

export function topicOutcomes(record: Case, work: Work): TopicOutcomes {
  const outcomes = new Map<string, boolean>();
  for (const [id, { topics }] of Object.entries(record.findings)) {
    const topic = topicOfKey(topics[0] ?? '');
    outcomes.set(topic, (outcomes.get(topic) ?? true) && work.uncoveredFindingIds.includes(id));
  }
  return Object.fromEntries(outcomes);
}

/** The time between the first and last of `moments`, less any long breaks. */
export function secondsAtWork(moments: number[]): number {
  const ordered = moments.toSorted((a, b) => a - b);
  const gaps = ordered
    .slice(1)
    .map((moment, at) => Math.min(moment - ordered[at]!, LONGEST_PAUSE_MS));
  return Math.round(gaps.reduce((sum, gap) => sum + gap, 0) / 1000);
}

const labels = (items: { label: string }[]): string[] => items.map(({ label }) => label);
const names = (items: { name: string }[]): string[] => [...new Set(items.map(({ name }) => name))];

export function digestOf(
  record: Case,
  attempt: AttemptRow,
  timeline: Timeline,
  marks: Marks,
): AttemptDigest {
  const { id, number, caseVersion, hintPointsUsed, startedAt, date } = attempt;
  const moments = Object.values(timeline).flatMap((events) =>
    events.map(({ createdAt }) => Date.parse(createdAt)),
  );
  return {
    ...{ id, number, caseVersion, hintPointsUsed },
    committedAt: date.toISOString(),
    overall: marks.overall,
    scores: marks.scores.map(({ rationale, ...score }) => score),
    findings: labels(marks.findings),
    missedFindings: labels(marks.missedFindings),
    systems: names(timeline.exam),
    missedSystems: names(marks.missedExams),
    tests: names(timeline.order.flatMap(({ results }) => results)),
    missedTests: names(marks.missedTests),
    unnecessaryTests: names(marks.unnecessaryTests),
    diagnosisText: attempt.decision?.diagnosisText ?? '',
    verdict: marks.verdict,
    planActions: labels(marks.planActions.filter(({ quote }) => quote !== null)),
    missedPlanActions: labels(marks.planActions.filter(({ quote }) => quote === null)),
    harmfulActions: labels(marks.harmfulActions),
    questionCount: timeline.turn.length,
    seconds: secondsAtWork([+startedAt, ...moments, +date]),
    hints: hintOutcomes(record, withToldAnswers(attempt), timeline.hint).map(
      ({ name, followed }) => ({ name, followed }),
    ),
  };
}
