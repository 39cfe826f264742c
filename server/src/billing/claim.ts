import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { askStore, followPurchase } from './follow.ts';
import { isActive } from './rules.ts';
import type { StoreName } from './store.ts';

/** Verifies a purchase that the app has made or restored. It is safe to repeat. */
export async function claimPurchase(
  services: Services,
  userId: string,
  { store, purchaseToken }: { store: StoreName; purchaseToken: string },
): Promise<void> {
  await services.limits.storeChecksByAccount(userId);
  const purchaseId = await askStore(services, store, (from) => from.purchaseIdIn(purchaseToken));
  const subscription =
    purchaseId && (await followPurchase(services, { store, purchaseId }, userId));
  if (!subscription) {
    throw new Refusal(400, 'purchase_invalid', 'The store did not confirm that purchase.');
  }
  if (!isActive(subscription.paidUntil, services.now())) {
    throw new Refusal(409, 'purchase_inactive', 'That subscription is not active.');
  }
  if (subscription.userId !== userId) {
    const message = 'That subscription belongs to another Bedside account. Sign in to that one.';
    throw new Refusal(409, 'purchase_taken', message);
  }
}
