import { STORE_PRODUCT_IDS } from '@bedside/contract';

export type StoreName = 'apple' | 'google';

/** A subscription to Standard, as its store describes it now. */
export interface Standing {
  /** Null when it has lapsed, been refunded or not yet been paid for. */
  paidUntil: Date | null;
  /** The account that the app named when it was bought. */
  accountId?: string;
  /** The purchase that this one takes over from, after a change of plan. */
  replaces?: string;
  /** Tells the store that the purchase was honoured, where it would otherwise be refunded. */
  acknowledge?(): Promise<void>;
}

/** Undefined means "not a purchase of ours". A store that is out of reach throws. */
export interface Store {
  purchaseIdIn(purchaseToken: string): Promise<string | undefined>;
  /** A notification is only a reason to look the purchase up, so their order does not matter. */
  purchaseIdInNotification(payload: string): Promise<string | undefined>;
  lookUp(purchaseId: string): Promise<Standing | undefined>;
}

export const STORE_TIMEOUT_MS = 10_000;

export function isStandardProduct(productId: string | null | undefined): boolean {
  return Object.values<unknown>(STORE_PRODUCT_IDS).includes(productId);
}
