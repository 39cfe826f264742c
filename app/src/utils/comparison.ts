import type { AttemptDigest, Competency } from '@bedside/contract';
import { t } from '../localization';

export type Verdict = 'better' | 'worse' | 'neutral';

type Count =
  'findings' | 'systems' | 'unnecessaryTests' | 'planActions' | 'questions' | 'time' | 'hintPoints';

export interface Measure {
  name: Competency | Count;
  before: number;
  after: number;
  verdict: Verdict;
}

export type Area = 'findings' | 'systems' | 'tests' | 'planActions';
export type ChangeKind =
  'gained' | 'lost' | 'stillMissed' | 'added' | 'dropped' | 'stopped' | 'started' | 'repeated';

export interface AreaChanges {
  area: Area;
  changes: { kind: ChangeKind; items: string[] }[];
}

const without = (items: string[], ...others: string[][]): string[] =>
  items.filter((item) => !others.some((list) => list.includes(item)));

const inBoth = (items: string[], others: string[]): string[] =>
  items.filter((item) => others.includes(item));

export function scoreOf(attempt: AttemptDigest, competency: Competency): number {
  return attempt.scores.find((each) => each.competency === competency)?.score ?? 0;
}

/** Each score and count, side by side. More questions, time or hints is neither good nor bad. */
export function measures(before: AttemptDigest, after: AttemptDigest): Measure[] {
  function measure(
    name: Measure['name'],
    read: (attempt: AttemptDigest) => number,
    goodDirection: 1 | 0 | -1,
  ): Measure {
    const gain = (read(after) - read(before)) * goodDirection;
    return {
      name,
      before: read(before),
      after: read(after),
      verdict: gain > 0 ? 'better' : gain < 0 ? 'worse' : 'neutral',
    };
  }
  return [
    ...after.scores.map(({ competency }) =>
      measure(competency, (attempt) => scoreOf(attempt, competency), 1),
    ),
    measure('findings', (attempt) => attempt.findings.length, 1),
    measure('systems', (attempt) => attempt.systems.length, 0),
    measure('unnecessaryTests', (attempt) => attempt.unnecessaryTests.length, -1),
    measure('planActions', (attempt) => attempt.planActions.length, 1),
    measure('questions', (attempt) => attempt.questionCount, 0),
    measure('time', (attempt) => attempt.seconds, 0),
    measure('hintPoints', (attempt) => attempt.hintPointsUsed, 0),
  ];
}

interface Work {
  done: string[];
  /** Needed, and not done. */
  missed: string[];
  /** Done, and it cost marks. */
  costly: string[];
}

const WORK: Record<Area, (attempt: AttemptDigest) => Work> = {
  findings: (a) => ({ done: a.findings, missed: a.missedFindings, costly: [] }),
  systems: (a) => ({ done: a.systems, missed: a.missedSystems, costly: [] }),
  tests: (a) => ({ done: a.tests, missed: a.missedTests, costly: a.unnecessaryTests }),
  planActions: (a) => ({
    done: a.planActions,
    missed: a.missedPlanActions,
    costly: a.harmfulActions,
  }),
};

/** What was gained, lost and still missed. Areas in which there is nothing to say are left out. */
export function changesByArea(earlier: AttemptDigest, later: AttemptDigest): AreaChanges[] {
  return (Object.keys(WORK) as Area[]).flatMap((area) => {
    const before = WORK[area](earlier);
    const after = WORK[area](later);
    const lists: Record<ChangeKind, string[]> = {
      gained: inBoth(after.done, before.missed),
      stopped: without(before.costly, after.costly, after.done),
      lost: inBoth(before.done, after.missed),
      started: without(after.costly, before.costly),
      stillMissed: without(after.missed, before.done),
      repeated: inBoth(after.costly, before.costly),
      added: without(after.done, before.done, before.missed, after.costly),
      dropped: without(before.done, after.done, after.missed, before.costly),
    };
    const changes = (Object.keys(lists) as ChangeKind[])
      .map((kind) => ({ kind, items: lists[kind] }))
      .filter(({ items }) => items.length > 0);
    return changes.length > 0 ? [{ area, changes }] : [];
  });
}

function nextStep(attempt: AttemptDigest, competency: Competency): string | undefined {
  const step = (
    kind: 'finding' | 'system' | 'test' | 'unnecessary' | 'harmful' | 'action',
    items: string[],
  ): string | undefined => items[0] && t(`compare.summary.${kind}`, { item: items[0] });
  switch (competency) {
    case 'history':
      return step('finding', attempt.missedFindings);
    case 'examination':
      return step('system', attempt.missedSystems);
    case 'investigations':
      return step('test', attempt.missedTests) ?? step('unnecessary', attempt.unnecessaryTests);
    case 'diagnosis':
      return attempt.verdict === 'differential' ? t('compare.summary.differential') : undefined;
    case 'management':
      return step('harmful', attempt.harmfulActions) ?? step('action', attempt.missedPlanActions);
  }
}

/** One sentence: what improved most, and what to work on next. */
export function summarise(before: AttemptDigest, after: AttemptDigest): string {
  const rows = after.scores.map(({ competency, score, max }) => ({
    competency,
    change: score - scoreOf(before, competency),
    shortfall: max - score,
  }));
  const [best] = [...rows].sort((a, b) => b.change - a.change);
  const [weakest] = [...rows].sort((a, b) => b.shortfall - a.shortfall || a.change - b.change);

  const progress =
    best && best.change > 0
      ? t('compare.summary.improved', {
          competency: t(`competency.${best.competency}`),
          count: best.change,
        })
      : t(
          rows.some(({ change }) => change < 0)
            ? 'compare.summary.slipped'
            : 'compare.summary.unchanged',
        );
  if (!weakest || weakest.shortfall === 0) return t('compare.summary.fullMarks', { progress });

  const competency = t(`competency.${weakest.competency}`).toLowerCase();
  const step = nextStep(after, weakest.competency);
  return step
    ? t('compare.summary.workOnStep', { progress, competency, step })
    : t('compare.summary.workOn', { progress, competency });
}

/** The two attempts asked for, earlier first; otherwise the latest asked for and its neighbour. */
export function choosePair(
  attempts: AttemptDigest[],
  firstId?: string,
  secondId?: string,
): [AttemptDigest, AttemptDigest] | null {
  const indexOf = (id?: string): number => attempts.findIndex((attempt) => attempt.id === id);
  const second = indexOf(secondId) >= 0 ? indexOf(secondId) : attempts.length - 1;
  const asked = indexOf(firstId);
  const first = asked >= 0 && asked !== second ? asked : second === 0 ? 1 : second - 1;
  const before = attempts[Math.min(first, second)];
  const after = attempts[Math.max(first, second)];
  return before && after ? [before, after] : null;
}
