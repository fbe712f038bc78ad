import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  APPLE_PRODUCT,
  buildApplePurchase,
  buildAppleSubscription,
} from '../../../test/fixtures/store-replies';
import {
  answerPaymentSheet,
  emitPurchase,
  ErrorCode,
  iap,
  resetStore,
} from '../../../test/support/expo-iap-mock';
import { createPurchaseClient } from '../purchase-client';

vi.mock('expo-iap', () => ({ ...iap, ErrorCode }));
vi.mock('expo-application', () => ({ applicationId: 'app.tastingjournal' }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const NOW = Date.parse('2027-03-01T12:00:00Z');
const PAST = Date.parse('2027-02-27T12:00:00Z');
const EXPIRY = Date.parse('2027-04-01T12:00:00Z');
const ACTIVE = { kind: 'active', store: 'apple', expiresAt: '2027-04-01T12:00:00.000Z' };
const NONE = { kind: 'none', store: 'apple' };
const PURCHASE = buildApplePurchase({ expirationDateIOS: EXPIRY });
const SUBSCRIPTION = buildAppleSubscription({ expirationDateIOS: EXPIRY });

let client;

beforeEach(() => {
  resetStore();
  vi.setSystemTime(NOW);
  iap.fetchProducts.mockResolvedValue([APPLE_PRODUCT]);
  client = createPurchaseClient();
});

function getUpdateAfter(purchase) {
  return new Promise((resolve) => {
    client.subscribeToEntitlement(resolve);
    emitPurchase(purchase);
  });
}

describe('offer', () => {
  test('has the localized price, the period and the trial', async () => {
    expect((await client.getOffer()).offer).toEqual({
      price: '2,99 €',
      period: { count: 1, unit: 'month' },
      trial: { period: { count: 2, unit: 'week' }, isAutomatic: true },
    });
  });

  test('has no trial for an account that has had one', async () => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
    expect((await client.getOffer()).offer.trial).toBeNull();
  });

  test('is unreachable when the store lists no product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    expect(await client.getOffer()).toEqual({ kind: 'unreachable' });
  });
});

describe('purchase', () => {
  test('returns the expiry of the transaction', async () => {
    answerPaymentSheet(() => emitPurchase(PURCHASE));
    expect(await client.purchaseSubscription({ hasTrial: true })).toEqual(ACTIVE);
  });

  test('refuses a second trial instead of charging', async () => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
    expect(await client.purchaseSubscription({ hasTrial: true })).toEqual({ kind: 'failed' });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('completes when the event is suppressed as a duplicate', async () => {
    iap.requestPurchase.mockResolvedValue(PURCHASE);
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual(ACTIVE);
  });

  test('ignores an expired transaction that is replayed meanwhile', async () => {
    answerPaymentSheet(() =>
      [buildApplePurchase({ expirationDateIOS: PAST }), PURCHASE].forEach(emitPurchase),
    );
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual(ACTIVE);
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.PurchaseError, 'failed'],
  ])('reports the rejection %s as %s', async (code, kind) => {
    iap.requestPurchase.mockRejectedValue({ code });
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual({ kind });
  });
});

describe('entitlement', () => {
  test('is none without a subscription', async () => {
    expect(await client.getEntitlement()).toEqual(NONE);
  });

  test('lasts through the billing grace period', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: EXPIRY };
    iap.getActiveSubscriptions.mockResolvedValue([
      buildAppleSubscription({ isActive: false, expirationDateIOS: PAST, renewalInfoIOS }),
    ]);
    expect(await client.getEntitlement()).toEqual(ACTIVE);
  });

  test('finishes a purchase that completed while the app was closed', async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue([PURCHASE]);
    await client.getEntitlement();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('is read again after a restore', async () => {
    iap.restorePurchases.mockImplementation(
      async () => void iap.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]),
    );
    expect(await client.restorePurchases()).toEqual(ACTIVE);
  });
});

describe('updates', () => {
  test('a renewal brings its expiry', async () => {
    expect(await getUpdateAfter(PURCHASE)).toEqual(ACTIVE);
  });

  test('a refund ends the entitlement', async () => {
    expect(await getUpdateAfter({ ...PURCHASE, revocationDateIOS: NOW })).toEqual(NONE);
  });

  test('the refund of an earlier month leaves the current one', async () => {
    iap.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);
    expect(
      await getUpdateAfter(buildApplePurchase({ expirationDateIOS: PAST, revocationDateIOS: NOW })),
    ).toEqual(ACTIVE);
  });

  test('nothing is reported while the store is unreachable', async () => {
    const listener = vi.fn();
    client.subscribeToEntitlement(listener);
    iap.getActiveSubscriptions.mockRejectedValue({ code: ErrorCode.NetworkError });
    emitPurchase(buildApplePurchase({ expirationDateIOS: PAST }));
    await vi.waitFor(() => expect(iap.finishTransaction).toHaveBeenCalled());
    expect(listener).not.toHaveBeenCalled();
  });
});
