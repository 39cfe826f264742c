import type { User } from '@bedside/contract';
import { getUser } from '../accounts';
import type { Billing } from './types';

/** A browser has no store. What was bought on a phone still counts here. */
export const storeBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'failed' }),
  async restore() {
    const user = await getUser();
    return user.tier === 'standard' ? { status: 'granted', user } : { status: 'nothingToRestore' };
  },
  getEntitlement: async () => (await getUser()).tier,
};

export async function claimHeldPurchases(): Promise<User | undefined> {
  return undefined;
}

export async function openSubscriptionSettings(): Promise<boolean> {
  return false;
}
