import { getUser } from '../accounts';
import type { Billing } from './types';

/** The app stores' own billing. No offers means that this device cannot buy. */
export const storeBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => ({ status: 'nothingToRestore' }),
  getEntitlement: async () => (await getUser()).tier,
};

/** Opens the store's subscription page. False where there is none to open. */
export async function openSubscriptionSettings(): Promise<boolean> {
  return false;
}
