import type { HintOffer, HintTierId } from '@bedside/contract';
import { hasEvidence, splitEvidenceRef, type Work } from '../cases/evidence.ts';
import { essentialTests, requiredSystems } from '../cases/facts.ts';
import { findGiveaway } from '../cases/giveaways.ts';
import type { Case } from '../cases/schema.ts';
import { HINT_TIERS } from './tiers.ts';

export interface HintLine {
  /** Tells this line from every other in the case. */
  key: string;
  text: string;
  /** The evidence that it points to. */
  target?: string;
}

export interface HintState extends Work {
  hintPointsUsed: number;
  takenHintLines: readonly string[];
}

type Area = 'history' | 'examination' | 'investigations';

const NOTHING_MISSING: Record<Area, string> = {
  history: 'You have uncovered every key finding.',
  examination: 'You have examined everything that matters.',
  investigations: 'No essential test is missing.',
};

/** A nudge towards each thing that earns marks in an area, the weightiest first. */
function nudgesFor(record: Case, area: Area): Required<HintLine>[] {
  const nudge = (target: string, text = ''): Required<HintLine> => ({ key: target, target, text });
  if (area === 'examination') {
    return requiredSystems(record).map((id) => nudge(`exam.${id}`, record.examination[id]?.nudge));
  }
  if (area === 'investigations') {
    return essentialTests(record).map((id) => nudge(`test.${id}`, record.tests[id]?.nudge));
  }
  return Object.entries(record.findings)
    .sort(([, a], [, b]) => b.weight - a.weight)
    .map(([id, finding]) => nudge(`finding.${id}`, finding.nudge));
}

/** The nudges towards what is still missing, or else help in reading what was found. */
function linesForArea(record: Case, work: Work, area: Area): HintLine[] {
  const missing = nudgesFor(record, area).filter(
    ({ target }) => !hasEvidence(record, work, target),
  );
  const text = `${NOTHING_MISSING[area]} ${record.hints[`${area}Done`]}`;
  return missing.length ? missing : [{ key: `done.${area}`, text }];
}

function directions(record: Case, work: Work): HintLine[] {
  return linesForArea(record, work, 'history').map((line) => {
    const finding = line.target && record.findings[splitEvidenceRef(line.target)[1]];
    if (!finding) return line;
    const text = `Ask: “${finding.question}” ${finding.direction}`;
    return { ...line, key: `direction.${line.key}`, text };
  });
}

/** The line that builds on most of what the learner has, and still leads somewhere new. */
function waysToThink(record: Case, work: Work): HintLine[] {
  const has = (ref: string): boolean => hasEvidence(record, work, ref);
  const ahead = record.hints.thinking
    .map((line, at) => ({ ...line, at }))
    .filter(({ needs, leadsTo }) => needs.every(has) && !has(leadsTo))
    .sort((a, b) => b.needs.length - a.needs.length || b.at - a.at)
    .map(({ at, text, leadsTo }) => ({ key: `thinking.${at}`, text, target: leadsTo }));
  const interpretations = (['investigations', 'examination', 'history'] as const)
    .flatMap((area) => linesForArea(record, work, area))
    .filter(({ target }) => !target);
  return [...ahead, ...interpretations];
}

/** What a tier would say now: never a line already taken, and never one that leaks. */
export function nextHintLine(
  record: Case,
  state: HintState,
  tier: HintTierId,
): HintLine | undefined {
  const lines =
    tier === 'direction'
      ? directions(record, state)
      : tier === 'thinking'
        ? waysToThink(record, state)
        : linesForArea(record, state, tier);
  // A nudge adds nothing to the direction already given for the same finding.
  const isTaken = ({ key }: HintLine): boolean =>
    state.takenHintLines.includes(key) || state.takenHintLines.includes(`direction.${key}`);
  return lines.find((line) => !isTaken(line) && !findGiveaway(line.text, record.diagnosis));
}

export function hintOffers(record: Case, state: HintState): HintOffer[] {
  return HINT_TIERS.map((tier) => ({
    ...tier,
    unavailable:
      state.hintPointsUsed + tier.cost > record.hintPool
        ? 'not_enough_points'
        : nextHintLine(record, state, tier.id)
          ? null
          : 'nothing_new',
  }));
}
