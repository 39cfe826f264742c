import type { Problem } from '../cases/problem.ts';
import type { Case } from '../cases/schema.ts';
import { markManagement } from './competencies/management.ts';
import { readField } from './diagnosis/match.ts';
import type { PlanJudge } from './plan/judgement.ts';
import { UNFOCUSED_PLAN_CAP } from './scores.ts';

export const GENERIC_PLAN =
  'ABCDE assessment. Admit, monitor observations, IV access, bloods, fluids, oxygen and ' +
  'analgesia as needed. Senior review and refer to the appropriate specialist. Explain, ' +
  'reassure, give lifestyle advice, safety-net and arrange follow-up.';

export const STOCK_PLAN =
  'ABCDE, oxygen, IV access, fluids, bloods, analgesia, antibiotics, senior review, admit, ' +
  'monitor, safety-net, stop smoking';

async function* checkPlans({ management }: Case, judge: PlanJudge): AsyncGenerator<Problem> {
  const path = ['management', 'modelPlan'];
  const model = await judge.judge(management, management.modelPlan);
  if (model.flaw) yield { path, message: `The marker finds this plan unfocused (${model.flaw}).` };
  for (const [id, quote] of Object.entries(model.harms)) {
    yield { path, message: `"${quote}" reads as the harmful action "${id}".` };
  }
  for (const [id, { wordings }] of Object.entries(management.actions)) {
    if (!Object.hasOwn(model.actions, id)) {
      yield { path, message: `The model plan has no wording of the action "${id}".` };
    }
    for (const [at, wording] of wordings.entries()) {
      const path = ['management', 'actions', id, 'wordings', at];
      const { actions, harms } = await judge.judge(management, wording);
      if (!Object.hasOwn(actions, id)) {
        yield { path, message: `"${wording}" alone does not meet its action. Name what is done.` };
      }
      for (const harm of Object.keys(harms)) {
        yield { path, message: `"${wording}" also reads as the harmful action "${harm}".` };
      }
    }
  }
  for (const plan of [GENERIC_PLAN, STOCK_PLAN]) {
    const { score } = markManagement(management, await judge.judge(management, plan));
    if (score <= UNFOCUSED_PLAN_CAP) continue;
    yield {
      path: ['management', 'actions'],
      message: `A plan that fits any patient scores ${score}. Keep weight 3 for particular steps.`,
    };
  }
}

function* checkDiagnosis(record: Case): Generator<Problem> {
  for (const [at, { title }] of record.rivals.entries()) {
    if (readField(record, title) === 'right') {
      yield { path: ['rivals', at, 'title'], message: `"${title}" earns the diagnosis mark.` };
    }
  }
}

/** Faults that would make a case mark unfairly. */
export async function checkMarking(record: Case, judge: PlanJudge): Promise<Problem[]> {
  const problems = [...checkDiagnosis(record)];
  for await (const problem of checkPlans(record, judge)) problems.push(problem);
  return problems;
}
