import { and, eq, max, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { subscriptions, users, type SubscriptionRow } from '../db/schema/accounts.ts';

export type PurchaseKey = Pick<SubscriptionRow, 'store' | 'purchaseId'>;

export function isPurchase({ store, purchaseId }: PurchaseKey): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

export async function findSubscription(
  db: Db,
  key: PurchaseKey,
): Promise<SubscriptionRow | undefined> {
  return (await db.select().from(subscriptions).where(isPurchase(key)))[0];
}

export async function saveSubscription(transaction: Db, row: SubscriptionRow): Promise<void> {
  await transaction
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.purchaseId], set: row });
}

/** Brings the user's tier into line with their subscriptions. */
export async function settleTier(transaction: Db, userId: string): Promise<void> {
  const latest = transaction
    .select({ paidUntil: max(subscriptions.paidUntil) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  await transaction
    .update(users)
    .set({ standardUntil: sql`${latest}` })
    .where(eq(users.id, userId));
}
