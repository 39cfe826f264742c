import type { User } from '@bedside/contract';
import { PLAN_IDS, STORE_PRODUCT_IDS, type PlanId } from '@bedside/contract/plans';
import * as iap from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { t } from '../../localization';
import { getUser, recordPurchase } from '../accounts';
import { toFailure } from '../failure';
import type { Billing, BillingOutcome } from './types';

const PRODUCT_IDS = Object.values(STORE_PRODUCT_IDS);
const STORE = Platform.OS === 'ios' ? 'apple' : 'google';
const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

async function fetchPlans(): Promise<Map<string, iap.ProductSubscription>> {
  await iap.initConnection();
  const products = await iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
  return new Map((products as iap.ProductSubscription[] | null)?.map((plan) => [plan.id, plan]));
}

/** Google Play sells an offer, not a product. The base plan's is the one with a single price. */
function baseOffer(plan: iap.ProductSubscription | undefined): iap.SubscriptionOffer | undefined {
  return plan?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Shows the store's own sheet, whose outcome arrives as an event. */
async function askToPay(planId: PlanId, userId: string): Promise<iap.Purchase> {
  const sku = STORE_PRODUCT_IDS[planId];
  const offerToken = baseOffer((await fetchPlans()).get(sku))?.offerTokenAndroid;
  const request = {
    apple: { sku, appAccountToken: userId },
    google: {
      skus: [sku],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : undefined,
    },
  };
  const listeners: { remove(): void }[] = [];
  return new Promise<iap.Purchase>((resolve, reject) => {
    listeners.push(
      iap.purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve(purchase)),
      iap.purchaseErrorListener(reject),
    );
    // StoreKit raises no event for a subscription that is already held, and only returns it.
    iap.requestPurchase({ type: 'subs', request }).then((returned) => {
      const [purchase] = [returned ?? []].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The store is told that a purchase is done only after the server has recorded it. */
async function claim(purchase: iap.Purchase): Promise<BillingOutcome> {
  if (purchase.purchaseState === 'pending') return { status: 'pending' };
  try {
    const user = await recordPurchase({
      store: STORE,
      purchaseToken: purchase.purchaseToken ?? '',
    });
    // It may have been finished before, and the server acknowledges to Google in any case.
    await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
    return { status: 'granted', user };
  } catch (error) {
    const { kind, code, message } = toFailure(error);
    if (code === 'purchase_inactive') return { status: 'nothingToRestore' };
    return { status: 'failed', message: kind === 'refused' ? message : t('paywall.unconfirmed') };
  }
}

async function claimHeld(): Promise<BillingOutcome> {
  await iap.initConnection();
  let outcome: BillingOutcome = { status: 'nothingToRestore' };
  for (const purchase of await iap.getAvailablePurchases()) {
    if (!PRODUCT_IDS.includes(purchase.productId)) continue;
    const claimed = await claim(purchase);
    if (claimed.status === 'granted') return claimed;
    if (claimed.status !== 'nothingToRestore') outcome = claimed;
  }
  return outcome;
}

function outcomeOf({ code }: { code?: iap.ErrorCode }): BillingOutcome {
  if (code === iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  const isPending = code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending;
  return { status: isPending ? 'pending' : 'failed' };
}

/** The app stores' own billing. No offers means that this device cannot buy. */
export const storeBilling: Billing = {
  async getOffers() {
    const plans = await fetchPlans();
    return PLAN_IDS.flatMap((planId) => {
      const plan = plans.get(STORE_PRODUCT_IDS[planId]);
      const { displayPrice, price } = baseOffer(plan) ?? plan ?? {};
      return displayPrice && price ? [{ planId, displayPrice, price }] : [];
    });
  },

  async purchase(planId) {
    // Asking first also means that no money is taken while the server is out of reach.
    const user = await getUser();
    if (user.tier === 'standard') return { status: 'granted', user };
    return askToPay(planId, user.id)
      .then(claim, (error: { code?: iap.ErrorCode }) =>
        error.code === iap.ErrorCode.AlreadyOwned ? claimHeld() : outcomeOf(error),
      )
      .catch(outcomeOf);
  },

  restore: () =>
    iap
      .initConnection()
      .then(() => iap.restorePurchases())
      .then(claimHeld)
      .catch(outcomeOf),

  getEntitlement: async () => (await getUser()).tier,
};

/** Quietly sends a purchase that the server missed, as when the app was closed while paying. */
export async function claimHeldPurchases(): Promise<User | undefined> {
  const outcome = await claimHeld().catch(outcomeOf);
  return outcome.status === 'granted' ? outcome.user : undefined;
}

/** Opens the store's subscription page. False where there is none to open. */
export async function openSubscriptionSettings(): Promise<boolean> {
  await Linking.openURL(SUBSCRIPTION_PAGES[STORE]);
  return true;
}
