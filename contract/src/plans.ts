export const PLAN_IDS = ['standard-monthly', 'standard-annual'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
