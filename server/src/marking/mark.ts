import { Competency, type Decision, type Marks } from '@bedside/contract';
import type { Work } from '../cases/evidence.ts';
import type { Case } from '../cases/schema.ts';
import { markDiagnosis } from './competencies/diagnosis.ts';
import { markExamination } from './competencies/examination.ts';
import { markHistory } from './competencies/history.ts';
import { markInvestigations } from './competencies/investigations.ts';
import { markManagement } from './competencies/management.ts';
import type { PlanJudgement } from './plan/judgement.ts';
import { MAX_SCORE, overallPercent } from './scores.ts';

/** The five scores and the debrief. The same work always gets the same marks. */
export function markAttempt(
  record: Case,
  work: Work,
  decision: Decision,
  judgement: PlanJudgement,
): Marks {
  const marked = {
    history: markHistory(record, work),
    examination: markExamination(record, work),
    investigations: markInvestigations(record, work),
    diagnosis: markDiagnosis(record, work, decision),
    management: markManagement(record.management, judgement),
  };
  const scores = Competency.options.map((competency) => {
    const { score, rationale } = marked[competency];
    return { competency, score, max: MAX_SCORE, rationale };
  });
  const { history, examination, investigations, diagnosis, management } = marked;
  return {
    overall: overallPercent(scores),
    scores,
    diagnosis: diagnosis.diagnosis,
    verdict: diagnosis.verdict,
    findings: history.findings,
    missedFindings: history.missedFindings,
    missedExams: examination.missedExams,
    missedTests: investigations.missedTests,
    unnecessaryTests: investigations.unnecessaryTests,
    planActions: management.planActions,
    harmfulActions: management.harmfulActions,
    modelPlan: record.management.modelPlan,
    reasoning: diagnosis.reasoning,
    teaching: record.teaching,
  };
}
