import dayjs from 'dayjs';
import { and, inArray, lte } from 'drizzle-orm';
import { subscriptions, type SubscriptionRow } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import { followPurchase } from './follow.ts';
import { isPurchase } from './queries.ts';
import { nextRecheck } from './rules.ts';

const SWEEP_INTERVAL_MS = 10_000;
const BATCH_SIZE = 20;
const RETRY_MINUTES = 10;

async function recheck(services: Services, due: SubscriptionRow): Promise<void> {
  const { db, now } = services;
  const { store, purchaseId } = due;
  if (store === 'sandbox' || (await followPurchase(services, { store, purchaseId }))) return;
  // The store no longer knows it. What was paid for runs out by itself.
  const recheckAt = nextRecheck(due.paidUntil, due.lastActiveAt, now());
  await db.update(subscriptions).set({ recheckAt }).where(isPurchase(due));
}

/** Catches renewals and refunds whose notification never came. Servers take different rows. */
export async function recheckSubscriptions(services: Services): Promise<void> {
  const { db, now } = services;
  const isDue = lte(subscriptions.recheckAt, now());
  const oldest = db
    .select({ purchaseId: subscriptions.purchaseId })
    .from(subscriptions)
    .where(isDue)
    .orderBy(subscriptions.recheckAt)
    .limit(BATCH_SIZE);
  const batch = await db
    .update(subscriptions)
    .set({ recheckAt: dayjs(now()).add(RETRY_MINUTES, 'minute').toDate() })
    .where(and(isDue, inArray(subscriptions.purchaseId, oldest)))
    .returning();
  await Promise.all(
    batch.map((due) =>
      recheck(services, due).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      }),
    ),
  );
}

export function startRechecks(services: Services): void {
  services.jobs.every(SWEEP_INTERVAL_MS, () => recheckSubscriptions(services));
}
