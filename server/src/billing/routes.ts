import { PurchaseBody, User } from '@bedside/contract';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { presentUser } from '../accounts/user.ts';
import type { Config } from '../config.ts';
import { users } from '../db/schema/accounts.ts';
import { Refusal } from '../errors.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';

export function acceptsSandboxPurchases(config: Config): boolean {
  return config.SANDBOX_PURCHASES ?? config.isPrivate;
}

export function billingRoutes(api: Api, { db, now, config }: Services): void {
  api.post(
    '/billing/purchases',
    { schema: { body: PurchaseBody, response: { 200: User } } },
    async ({ user, body }) => {
      if (body.store !== 'sandbox' || !acceptsSandboxPurchases(config)) {
        throw new Refusal(
          403,
          'store_unavailable',
          'This server does not take that kind of purchase.',
        );
      }
      const period = body.planId === 'standard-annual' ? 'year' : 'month';
      const standardUntil = dayjs(now()).add(1, period).toDate();
      await db.update(users).set({ standardUntil }).where(eq(users.id, user.id));
      return presentUser({ ...user, standardUntil }, now());
    },
  );
}
