import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockUser } from '../accounts/queries.ts';
import { takeTurns, type Db } from '../db/database.ts';
import { subscriptions, users, type SubscriptionRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { findSubscription, isPurchase, saveSubscription, settleTier } from './queries.ts';
import { isActive, nextRecheck } from './rules.ts';
import type { Standing, Store, StoreName } from './store.ts';

interface Purchase {
  store: StoreName;
  purchaseId: string;
}

export const storeNotTaken = (): Refusal =>
  new Refusal(403, 'store_unavailable', 'This server does not take that kind of purchase.');

/** Puts a question to a store, and turns its failure into one that the caller can retry. */
export async function askStore<Answer>(
  { stores, log }: Services,
  name: StoreName,
  question: (store: Store) => Promise<Answer>,
): Promise<Answer> {
  const store = (await stores())[name];
  if (!store) throw storeNotTaken();
  return question(store).catch(
    (error: { name?: string; status?: number; httpStatusCode?: number }) => {
      // An error's text may quote the purchase token.
      const status = error.status ?? error.httpStatusCode;
      log.error({ store: name, type: error.name, status }, 'a store failed');
      const message = 'The store could not be reached. Try Restore purchases in a few minutes.';
      throw new Refusal(503, 'store_unreachable', message);
    },
  );
}

/** The first of these that is a live account. */
async function chooseOwner(
  transaction: Db,
  ids: (string | undefined)[],
): Promise<string | undefined> {
  for (const id of ids) {
    const user = z.guid().safeParse(id).success && (await lockUser(transaction, eq(users.id, id!)));
    if (user) return user.id;
  }
  return undefined;
}

async function record(
  transaction: Db,
  purchase: Purchase,
  { paidUntil, accountId, replaces }: Standing,
  { checkedAt, claimantId }: { checkedAt: Date; claimantId?: string },
): Promise<SubscriptionRow | undefined> {
  await takeTurns(transaction, `${purchase.store}:${purchase.purchaseId}`);
  const known = await findSubscription(transaction, purchase);
  if (known && known.checkedAt > checkedAt) return known;
  const replaced = replaces
    ? await findSubscription(transaction, { ...purchase, purchaseId: replaces })
    : undefined;

  const userId = await chooseOwner(transaction, [
    accountId,
    known?.userId,
    replaced?.userId,
    claimantId,
  ]);
  if (!userId) return undefined;
  const lastActiveAt = !known || isActive(paidUntil, checkedAt) ? checkedAt : known.lastActiveAt;
  const recheckAt = nextRecheck(paidUntil, lastActiveAt, checkedAt);
  const row = { ...purchase, userId, paidUntil, checkedAt, lastActiveAt, recheckAt };
  await saveSubscription(transaction, row);
  if (replaced) await transaction.delete(subscriptions).where(isPurchase(replaced));
  for (const id of new Set([userId, known?.userId, replaced?.userId])) {
    if (id) await settleTier(transaction, id);
  }
  return row;
}

/**
 * Asks the store how a purchase stands, and records that for one account: the one it was bought
 * for, or else the one that holds it, or else the one that claims it.
 */
export async function followPurchase(
  services: Services,
  purchase: Purchase,
  claimantId?: string,
): Promise<SubscriptionRow | undefined> {
  const { db, now } = services;
  const checkedAt = now();
  const standing = await askStore(services, purchase.store, (store) =>
    store.lookUp(purchase.purchaseId),
  );
  if (!standing) return undefined;
  const row = await db.transaction((transaction) =>
    record(transaction, purchase, standing, { checkedAt, claimantId }),
  );
  // The app acknowledges too, and the daily recheck tries again well before Google would refund.
  if (row) {
    await askStore(services, purchase.store, async () => standing.acknowledge?.()).catch(
      () => undefined,
    );
  }
  return row;
}

export async function followNotification(
  services: Services,
  name: StoreName,
  payload: string,
): Promise<void> {
  const purchaseId = await askStore(services, name, (store) =>
    store.purchaseIdInNotification(payload),
  );
  if (purchaseId) await followPurchase(services, { store: name, purchaseId });
}
