import type { Marks } from '@bedside/contract';
import type { Management } from '../../cases/schema.ts';
import type { PlanJudgement } from '../plan/judgement.ts';
import { CORE_WEIGHT, shareScore, sum, totalWeight, UNFOCUSED_PLAN_CAP } from '../scores.ts';
import { counted, inSentence, listLabels, paragraph } from '../sentences.ts';
import type { Marked } from './marked.ts';

type Rubric = Pick<Marks, 'planActions' | 'harmfulActions'>;

const CAPPED_BECAUSE = {
  heap: 'It reads as a heap of keywords rather than choices made for this patient',
  generic: 'It could have been written for any patient',
  noCore: 'It has none of the steps that matter most in this illness',
};

function tickRubric({ actions, harmful }: Management, judgement: PlanJudgement): Rubric {
  const done = new Map(Object.entries(judgement.actions));
  const harms = new Map(Object.entries(judgement.harms));
  return {
    planActions: Object.entries(actions).map(([id, { label, weight }]) => ({
      id,
      label,
      weight,
      quote: done.get(id) ?? null,
    })),
    harmfulActions: Object.entries(harmful).flatMap(([id, { label, why, penalty }]) => {
      const quote = harms.get(id);
      return quote === undefined ? [] : { id, label, why, penalty, quote };
    }),
  };
}

const labelsByWeight = (actions: Rubric['planActions']): string =>
  listLabels(actions.toSorted((a, b) => b.weight - a.weight).map(({ label }) => label));

export function markManagement(management: Management, judgement: PlanJudgement): Marked & Rubric {
  const rubric = tickRubric(management, judgement);
  const { planActions, harmfulActions } = rubric;
  const done = planActions.filter(({ quote }) => quote !== null);
  const missed = planActions.filter(({ quote }) => quote === null);
  const earned = shareScore(totalWeight(done), totalWeight(planActions));
  const hasCore = done.some(({ weight }) => weight === CORE_WEIGHT);
  const flaw = judgement.flaw ?? (hasCore ? undefined : 'noCore');
  const allowed = flaw ? Math.min(earned, UNFOCUSED_PLAN_CAP) : earned;
  return {
    ...rubric,
    score: Math.max(0, allowed - sum(harmfulActions.map(({ penalty }) => penalty))),
    rationale: paragraph(
      done.length
        ? `Your plan covered ${missed.length ? `${done.length} of` : 'all'} ` +
            `${planActions.length} steps: ${labelsByWeight(done)}.`
        : 'Your plan did not reach the steps that this patient needed.',
      flaw &&
        allowed < earned &&
        `${CAPPED_BECAUSE[flaw]}, so it earns ${UNFOCUSED_PLAN_CAP} at most.`,
      missed.length > 0 && `To complete it: ${labelsByWeight(missed)}.`,
      ...harmfulActions.map(
        ({ label, why, penalty }) =>
          `You lost ${counted(penalty, 'mark')} for ${inSentence(label)}. ${why}`,
      ),
    ),
  };
}
