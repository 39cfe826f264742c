import type { Management } from '../../cases/schema.ts';

/** What a plan does. Plain JSON, so that it can be stored and used again. */
export interface PlanJudgement {
  /** The learner's words for each action that the plan does, by the action's id. */
  actions: Record<string, string>;
  /** The same, for harmful actions. */
  harms: Record<string, string>;
  /** Set when the plan would fit any patient, or is a heap of keywords. */
  flaw?: 'generic' | 'heap';
}

export interface PlanJudge {
  judge(management: Management, plan: string): Promise<PlanJudgement>;
}
