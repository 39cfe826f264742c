import { beforeEach, describe, expect, test } from 'vitest';
import { refusal } from '../../test/learner.ts';
import { startServer, temporaryFolder } from '../../test/server.ts';
import { appleSigner, inDays, startStores } from '../../test/stores.ts';
import { recheckSubscriptions } from './recheck.ts';

const stores = await startStores(temporaryFolder());
const { call, signUp, services, advanceDays } = await startServer({
  env: { ...stores.env, SANDBOX_PURCHASES: 'false' },
});
const asConfigured = services.stores;
const connect = (changes) => async () => stores.connect({ ...services.config, ...changes });
services.stores = connect();

const NOTIFY = {
  apple: '/billing/notifications/apple',
  google: `/billing/notifications/google?key=${stores.env.GOOGLE_PLAY_NOTIFICATION_KEY}`,
};

const STORES = {
  apple: {
    buy: (appAccountToken) => stores.buyFromApple({ appAccountToken }),
    buyTest: () => stores.buyFromApple({ environment: 'Sandbox' }),
    buyOther: () => stores.buyFromApple({ productId: 'something_else' }),
    renewed: (days) => ({ expiresDate: inDays(days) }),
    inGrace: (days) => ({ status: 4, gracePeriodExpiresDate: inDays(days) }),
    refunded: { status: 5, revocationDate: Date.now() },
  },
  google: {
    buy: (obfuscatedExternalAccountId) =>
      stores.buyFromGoogle({ externalAccountIdentifiers: { obfuscatedExternalAccountId } }),
    buyTest: () => stores.buyFromGoogle({ testPurchase: {} }),
    buyOther: () => stores.buyFromGoogle({ lineItems: [{ productId: 'something_else' }] }),
    renewed: (days) => ({
      lineItems: [{ productId: 'standard_monthly', expiryTime: new Date(inDays(days)) }],
    }),
    inGrace: (days) => ({
      ...STORES.google.renewed(days),
      subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    }),
    refunded: { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' },
  },
};

let learner;
let daysOn = 0;
function goToDay(day) {
  advanceDays(day - daysOn);
  daysOn = day;
}

beforeEach(async () => {
  goToDay(0);
  stores.isDown = false;
  services.stores = connect();
  learner = await signUp();
});

const send = (claim, who = learner) => who.call('POST', '/billing/purchases', claim);
const tier = async (who = learner) => (await who.ok('GET', '/me')).tier;

async function expectTierAfterRecheck(expected) {
  await expect
    .poll(() => recheckSubscriptions(services).then(() => tier()), { timeout: 20_000 })
    .toBe(expected);
}

describe.each(Object.entries(STORES))('%s', (name, store) => {
  const notify = async (notification) => call('POST', NOTIFY[name], await notification);

  test('a purchase unlocks every case for one account, and can be sent again', async () => {
    const { claim } = await store.buy();
    expect((await send(claim)).body.tier).toBe('standard');
    expect((await learner.ok('GET', '/cases')).cases.some(({ locked }) => locked)).toBe(false);
    expect((await send(claim)).body.tier).toBe('standard');

    const friend = await signUp();
    expect(await send(claim, friend)).toEqual(refusal(409, 'purchase_taken'));
    expect(await tier(friend)).toBe('free');
  });

  test('of several accounts that claim it at once, one gets it', async () => {
    const { claim } = await store.buy();
    const rivals = [learner, await signUp(), await signUp()];
    await Promise.all(rivals.map((rival) => send(claim, rival)));
    expect((await Promise.all(rivals.map(tier))).sort()).toEqual(['free', 'free', 'standard']);
  });

  test('it goes to the account it was bought for, and is free to restore once that is deleted', async () => {
    const { claim, notification } = await store.buy(learner.id);
    await notify(notification());
    expect(await tier()).toBe('standard');

    const next = await signUp();
    expect((await send(claim, next)).status).toBe(409);
    await learner.ok('DELETE', '/me', { confirm: 'DELETE' });
    expect((await send(claim, next)).body.tier).toBe('standard');
  });

  test('notifications carry renewal and grace, and it ends by itself', async () => {
    const { claim, purchase, notification } = await store.buy();
    await send(claim);
    for (const [change, day] of [
      [store.renewed(60), 59],
      [store.inGrace(66), 65],
    ]) {
      Object.assign(purchase, change);
      await notify(notification());
      goToDay(day);
      expect(await tier()).toBe('standard');
    }
    goToDay(67);
    expect(await tier()).toBe('free');
  });

  test('a refund ends it, and nothing from before the refund brings it back', async () => {
    const { claim, purchase, notification } = await store.buy();
    await send(claim);
    const earlier = await notification();
    Object.assign(purchase, store.refunded);
    await notify(notification('voidedPurchaseNotification'));
    expect(await tier()).toBe('free');

    await notify(earlier);
    expect(await send(claim)).toEqual(refusal(409, 'purchase_inactive'));
    expect(await tier()).toBe('free');
  });

  test('with no notification, the recheck finds a renewal and a refund', async () => {
    const { claim, purchase } = await store.buy();
    await send(claim);
    Object.assign(purchase, store.renewed(60));
    goToDay(31);
    await expectTierAfterRecheck('standard');
    Object.assign(purchase, store.refunded);
    goToDay(33);
    await expectTierAfterRecheck('free');
  });

  test('a store that is down takes nothing away, and its callers are told to try again', async () => {
    const { claim, notification } = await store.buy();
    await send(claim);
    stores.isDown = true;
    expect(await send(claim)).toEqual(refusal(503, 'store_unreachable'));
    expect((await notify(notification())).status).toBe(503);
    goToDay(2);
    await expectTierAfterRecheck('standard');
  });

  test('junk, another product and a test purchase are refused', async () => {
    const junk = ['nonsense', '../../edits', 'a.b.c'].map((purchaseToken) => ({
      store: name,
      purchaseToken,
    }));
    const { claim: testClaim } = await store.buyTest();
    for (const claim of [...junk, (await store.buyOther()).claim, testClaim]) {
      expect(await send(claim)).toEqual(refusal(400, 'purchase_invalid'));
    }
    services.stores = connect({ STORE_TEST_PURCHASES: true });
    expect((await send(testClaim)).body.tier).toBe('standard');
  });
});

test('Apple: a purchase signed by someone else, for another app or by Xcode is refused', async () => {
  services.stores = connect({ STORE_TEST_PURCHASES: true });
  const forged = await appleSigner().sign((await stores.buyFromApple()).purchase);
  for (const claim of [
    { store: 'apple', purchaseToken: forged },
    (await stores.buyFromApple({ bundleId: 'another.app' })).claim,
    (await stores.buyFromApple({ environment: 'Xcode' })).claim,
  ]) {
    expect(await send(claim)).toEqual(refusal(400, 'purchase_invalid'));
  }
});

test('Google: a pending payment unlocks, and is acknowledged, only once it is paid', async () => {
  const { claim, purchase, notification } = stores.buyFromGoogle({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });
  expect(await send(claim)).toEqual(refusal(409, 'purchase_inactive'));
  expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');

  purchase.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
  expect(
    (await call('POST', '/billing/notifications/google?key=guess', notification())).status,
  ).toBe(404);
  await call('POST', NOTIFY.google, notification());
  expect(await tier()).toBe('standard');
  expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('Google: a change of plan stays with its account and replaces the old purchase', async () => {
  const old = stores.buyFromGoogle(STORES.google.renewed(365));
  await send(old.claim);
  const { notification } = stores.buyFromGoogle({ linkedPurchaseToken: old.claim.purchaseToken });
  await call('POST', NOTIFY.google, notification());
  expect(await tier()).toBe('standard');
  goToDay(31);
  expect(await tier()).toBe('free');
});

test('a refund leaves a second subscription standing', async () => {
  const { claim, purchase, notification } = await stores.buyFromApple();
  await send(stores.buyFromGoogle().claim);
  await send(claim);
  Object.assign(purchase, STORES.apple.refunded);
  await call('POST', NOTIFY.apple, await notification());
  expect(await tier()).toBe('standard');
});

test('the settings give both stores, and a store that is not set up is refused', async () => {
  expect(Object.keys(await asConfigured())).toEqual(['apple', 'google']);
  services.stores = async () => ({});
  for (const claim of [
    stores.buyFromGoogle().claim,
    { store: 'sandbox', planId: 'standard-annual' },
  ]) {
    expect(await send(claim)).toEqual(refusal(403, 'store_unavailable'));
  }
});
