import * as iap from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { getUser, recordPurchase } from '../accounts';
import { ApiFailure } from '../failure';
import { claimHeldPurchases, openSubscriptionSettings, storeBilling } from './store';

jest.mock('../accounts');
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const GRANTED = { status: 'granted', user: { id: 'me', tier: 'standard' } };
const PAID = { productId: 'standard_annual', purchaseState: 'purchased', purchaseToken: 'proof' };

const androidOffer = (offerTokenAndroid, price, phases) => ({
  offerTokenAndroid,
  price,
  displayPrice: `£${price}`,
  pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
});

const product = (id, price) =>
  isIos
    ? { id, price, displayPrice: `£${price}`, subscriptionOffers: [{ price: 0 }] }
    : {
        id,
        price: 0,
        displayPrice: 'Free',
        subscriptionOffers: [androidOffer('trial', 0, 2), androidOffer('base', price, 1)],
      };

const listeners = new Map();
const listenFor = (event) => (listener) => {
  listeners.set(event, listener);
  return { remove: () => listeners.delete(event) };
};

function buy(event, payload) {
  iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() => listeners.get(event)(payload));
    return [];
  });
  return storeBilling.purchase('standard-annual');
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.finishTransaction.mockResolvedValue();
  iap.fetchProducts.mockResolvedValue([
    product('standard_annual', 80),
    product('standard_monthly', 10),
  ]);
  iap.purchaseUpdatedListener.mockImplementation(listenFor('purchase'));
  iap.purchaseErrorListener.mockImplementation(listenFor('error'));
  getUser.mockResolvedValue({ id: 'me', tier: 'free' });
  recordPurchase.mockResolvedValue(GRANTED.user);
});

test("offers carry the store's recurring price", async () => {
  expect(await storeBilling.getOffers()).toEqual([
    { planId: 'standard-monthly', displayPrice: '£10', price: 10 },
    { planId: 'standard-annual', displayPrice: '£80', price: 80 },
  ]);
});

test('a purchase names the account, goes to the server, and is then finished', async () => {
  expect(await buy('purchase', PAID)).toEqual(GRANTED);
  expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject(
    isIos
      ? { apple: { sku: 'standard_annual', appAccountToken: 'me' } }
      : { google: { obfuscatedAccountId: 'me', subscriptionOffers: [{ offerToken: 'base' }] } },
  );
  expect(recordPurchase).toHaveBeenCalledWith({
    store: isIos ? 'apple' : 'google',
    purchaseToken: 'proof',
  });
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID, isConsumable: false });
  expect(listeners.size).toBe(0);
});

test.each([
  ['cancelled', 'error', { code: 'user-cancelled' }],
  ['failed', 'error', { code: 'network-error' }],
  ['pending', 'error', { code: 'deferred-payment' }],
  ['pending', 'purchase', { ...PAID, purchaseState: 'pending' }],
])('a purchase that is %s (%s) changes nothing', async (status, event, payload) => {
  expect(await buy(event, payload)).toEqual({ status });
  expect(recordPurchase).not.toHaveBeenCalled();
  expect(listeners.size).toBe(0);
});

test('a subscription that is already held is claimed instead', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PAID]);
  expect(await buy('error', { code: 'already-owned' })).toEqual(GRANTED);
  iap.requestPurchase.mockResolvedValue(PAID);
  expect(await storeBilling.purchase('standard-annual')).toEqual(GRANTED);
});

test('no money is asked for while the server is out of reach, or from a subscriber', async () => {
  getUser.mockRejectedValueOnce(new ApiFailure('offline', 'You are offline.'));
  await expect(buy('purchase', PAID)).rejects.toThrow('offline');
  getUser.mockResolvedValue(GRANTED.user);
  expect(await buy('purchase', PAID)).toEqual(GRANTED);
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test('a purchase that the server missed stays unfinished, and is sent later', async () => {
  recordPurchase.mockRejectedValueOnce(new ApiFailure('timeout', 'Too slow.'));
  expect(await buy('purchase', PAID)).toEqual({
    status: 'failed',
    message: expect.stringContaining('Restore purchases'),
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  iap.getAvailablePurchases.mockResolvedValue([PAID]);
  expect(await claimHeldPurchases()).toEqual(GRANTED.user);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test('restoring finds the live subscription, or says why there is none', async () => {
  const lapsed = new ApiFailure('refused', 'Not active.', 'purchase_inactive');
  iap.getAvailablePurchases.mockResolvedValue([{ ...PAID, productId: 'other' }, PAID, PAID]);
  recordPurchase.mockRejectedValueOnce(lapsed);
  expect(await storeBilling.restore()).toEqual(GRANTED);
  expect(recordPurchase).toHaveBeenCalledTimes(2);

  recordPurchase.mockRejectedValue(lapsed);
  expect(await storeBilling.restore()).toEqual({ status: 'nothingToRestore' });
  recordPurchase.mockRejectedValueOnce(new ApiFailure('refused', 'Taken.', 'purchase_taken'));
  expect(await storeBilling.restore()).toEqual({ status: 'failed', message: 'Taken.' });
});

test('a device with no store fails to restore, and starts quietly', async () => {
  iap.initConnection.mockRejectedValue(new Error('No native module'));
  expect(await storeBilling.restore()).toEqual({ status: 'failed' });
  expect(await claimHeldPurchases()).toBeUndefined();
});

test("managing opens this platform's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  expect(await openSubscriptionSettings()).toBe(true);
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(isIos ? 'apple.com' : 'play.google.com'),
  );
});
