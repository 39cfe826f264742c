import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { ConfigWith } from '../config.ts';
import { isStandardProduct, STORE_TIMEOUT_MS, type Store } from './store.ts';

export type GooglePlayReach = Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>;

/** A cancelled subscription runs to the end of what was paid for. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** The token goes into the request's path, and into an index. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

const ServiceAccount = z.object({ client_email: z.string(), private_key: z.string() });

const Purchase = z.object({ purchaseToken: z.string() }).optional();
const Notification = z.object({
  subscriptionNotification: Purchase,
  voidedPurchaseNotification: Purchase,
});

function asServiceAccount(keyFile: Buffer): GooglePlayReach {
  const { client_email, private_key } = ServiceAccount.parse(JSON.parse(keyFile.toString()));
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return { auth: new auth.JWT({ email: client_email, key: private_key, scopes }) };
}

function readNotification(base64: string): z.infer<typeof Notification> {
  try {
    return Notification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
  } catch {
    return {};
  }
}

function ignoreUnknown(error: { status?: number; config?: { url?: unknown } }): undefined {
  // Google's token service also answers 400, when it is our own key that is wrong.
  const isAboutPurchase = String(error.config?.url).includes('/purchases/');
  if (!isAboutPurchase || !UNKNOWN_PURCHASE_STATUSES.includes(error.status ?? 0)) throw error;
}

/** A purchase's id is its token, which renewals share. */
export function connectGooglePlay(
  config: ConfigWith<'googlePlay'>,
  reach = asServiceAccount(config.GOOGLE_PLAY_KEY_FILE),
): Store {
  const packageName = config.GOOGLE_PLAY_PACKAGE;
  const { purchases } = androidpublisher({
    version: 'v3',
    timeout: STORE_TIMEOUT_MS,
    retry: false,
    ...reach,
  });
  const purchaseIdIn = async (token = ''): Promise<string | undefined> =>
    PURCHASE_TOKEN.test(token) ? token : undefined;

  return {
    purchaseIdIn,
    purchaseIdInNotification(payload) {
      const { subscriptionNotification, voidedPurchaseNotification } = readNotification(payload);
      return purchaseIdIn((subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken);
    },
    async lookUp(token) {
      const { data } =
        (await purchases.subscriptionsv2.get({ packageName, token }).catch(ignoreUnknown)) ?? {};
      // A deferred change of plan lists the coming plan too, without an expiry.
      const [item] = (data?.lineItems ?? [])
        .filter(({ productId }) => isStandardProduct(productId))
        .sort((a, b) => (b.expiryTime ?? '').localeCompare(a.expiryTime ?? ''));
      if (!data || !item || (data.testPurchase && !config.STORE_TEST_PURCHASES)) return undefined;

      const isPaid = PAID_STATES.includes(data.subscriptionState ?? '');
      return {
        paidUntil: isPaid && item.expiryTime ? new Date(item.expiryTime) : null,
        accountId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
        replaces: (isPaid && data.linkedPurchaseToken) || undefined,
        async acknowledge() {
          if (!isPaid || data.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
          const subscriptionId = item.productId ?? '';
          await purchases.subscriptions.acknowledge({ packageName, subscriptionId, token });
        },
      };
    },
  };
}
