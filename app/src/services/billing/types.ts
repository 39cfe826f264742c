import type { User } from '@bedside/contract';
import type { PlanId } from '@bedside/contract/plans';

export interface Offer {
  planId: PlanId;
  /** As the store writes it: "£9.99". */
  displayPrice: string;
  price: number;
}

/** `granted` carries the user as the server now holds them: the server decides the tier. */
export type BillingOutcome =
  | { status: 'granted'; user: User }
  | { status: 'cancelled' | 'pending' | 'nothingToRestore' }
  | { status: 'failed'; message?: string };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  getEntitlement(): Promise<User['tier']>;
}
