import type { PlanId } from '@bedside/contract';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/queries.ts';
import { signInAgain } from '../accounts/sessions.ts';
import type { Config } from '../config.ts';
import { users } from '../db/schema/accounts.ts';
import type { Services } from '../services.ts';
import { saveSubscription, settleTier } from './queries.ts';

export function acceptsSandboxPurchases(config: Config, isFromThisMachine: boolean): boolean {
  return config.SANDBOX_PURCHASES ?? isFromThisMachine;
}

/** Grants one period of Standard for nothing. */
export async function buyInSandbox(
  { db, now }: Services,
  userId: string,
  planId: PlanId,
): Promise<void> {
  const period = planId === 'standard-annual' ? 'year' : 'month';
  await db.transaction(async (transaction) => {
    if (!(await lockUser(transaction, eq(users.id, userId)))) throw signInAgain();
    await saveSubscription(transaction, {
      store: 'sandbox',
      purchaseId: userId,
      userId,
      paidUntil: dayjs(now()).add(1, period).toDate(),
      checkedAt: now(),
      lastActiveAt: now(),
      recheckAt: null,
    });
    await settleTier(transaction, userId);
  });
}
