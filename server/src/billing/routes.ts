import { Done, PurchaseBody, User } from '@bedside/contract';
import { z } from 'zod';
import { userByEmail } from '../accounts/queries.ts';
import { presentUser } from '../accounts/user.ts';
import { notFound } from '../errors.ts';
import { sha256 } from '../hash.ts';
import { DONE, OPEN, type Api } from '../http/api.ts';
import { isFromThisMachine } from '../http/client.ts';
import type { Services } from '../services.ts';
import { claimPurchase } from './claim.ts';
import { followNotification, storeNotTaken } from './follow.ts';
import { acceptsSandboxPurchases, buyInSandbox } from './sandbox.ts';

const AppleNotification = z.object({ signedPayload: z.string() });
const GoogleNotification = z.object({ message: z.object({ data: z.string() }) });

export function billingRoutes(api: Api, services: Services): void {
  const { db, now, config } = services;

  api.post(
    '/billing/purchases',
    { schema: { body: PurchaseBody, response: { 200: User } } },
    async (request) => {
      const { user, body } = request;
      if (body.store !== 'sandbox') {
        await claimPurchase(services, user.id, body);
      } else if (acceptsSandboxPurchases(config, isFromThisMachine(config, request))) {
        await buyInSandbox(services, user.id, body.planId);
      } else {
        throw storeNotTaken();
      }
      return presentUser((await userByEmail(db, user.email)) ?? user, now());
    },
  );

  api.post(
    '/billing/notifications/apple',
    { config: OPEN, schema: { body: AppleNotification, response: { 200: Done } } },
    async ({ body }) => {
      await followNotification(services, 'apple', body.signedPayload);
      return DONE;
    },
  );

  // Google's message is not signed. The key keeps strangers from spending our quota of lookups.
  api.post(
    '/billing/notifications/google',
    {
      config: OPEN,
      schema: {
        querystring: z.object({ key: z.string() }),
        body: GoogleNotification,
        response: { 200: Done },
      },
    },
    async ({ query, body }) => {
      const key = config.GOOGLE_PLAY_NOTIFICATION_KEY;
      if (!key || sha256(query.key) !== sha256(key)) throw notFound('address');
      await followNotification(services, 'google', body.message.data);
      return DONE;
    },
  );
}
