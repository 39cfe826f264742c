export { createChatJudge } from './chat-judge.ts';
export { createEmbeddedJudge } from './embedded-judge.ts';
export type { PlanJudge, PlanJudgement } from './judgement.ts';
