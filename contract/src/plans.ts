export const PLAN_IDS = ['standard-monthly', 'standard-annual'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The subscriptions' ids in both app stores. Google Play allows no hyphen. */
export const STORE_PRODUCT_IDS: Record<PlanId, string> = {
  'standard-monthly': 'standard_monthly',
  'standard-annual': 'standard_annual',
};
