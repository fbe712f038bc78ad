import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildGoogleProduct, buildGooglePurchase } from '../../../test/fixtures/store-replies';
import {
  answerPaymentSheet,
  emitPurchase,
  emitPurchaseError,
  ErrorCode,
  iap,
  resetStore,
} from '../../../test/support/expo-iap-mock';
import { createPurchaseClient } from '../purchase-client';

vi.mock('expo-iap', () => ({ ...iap, ErrorCode }));
vi.mock('expo-application', () => ({ applicationId: 'app.tastingjournal' }));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const ACTIVE = { kind: 'active', store: 'google', expiresAt: '2027-04-03T00:00:00.000Z' };
const PURCHASE = buildGooglePurchase();
const PENDING_PURCHASE = buildGooglePurchase({ purchaseState: 'pending' });

let client;

beforeEach(() => {
  resetStore();
  vi.setSystemTime('2027-03-01T12:00:00Z');
  iap.fetchProducts.mockResolvedValue([buildGoogleProduct('P2W')]);
  answerPaymentSheet(() => emitPurchase(PURCHASE));
  client = createPurchaseClient();
});

describe('offer', () => {
  test('has the recurring price, not the price of the free phase', async () => {
    expect((await client.getOffer()).offer).toMatchObject({
      price: '2,99 €',
      period: { count: 1, unit: 'month' },
    });
  });

  test.each([
    ['P3D', 3, 'day'],
    ['P2W', 2, 'week'],
    ['P4W2D', 30, 'day'],
  ])('reads a trial of %s', async (duration, count, unit) => {
    iap.fetchProducts.mockResolvedValue([buildGoogleProduct(duration)]);
    expect((await client.getOffer()).offer.trial).toEqual({ period: { count, unit }, isAutomatic: false });
  });

  test('has no trial when Play lists no free phase', async () => {
    iap.fetchProducts.mockResolvedValue([buildGoogleProduct(null)]);
    expect((await client.getOffer()).offer.trial).toBeNull();
  });
});

describe('purchase', () => {
  test.each([
    [true, 'trial-token'],
    [false, 'base-token'],
  ])('with hasTrial=%s sends %s', async (hasTrial, offerToken) => {
    await client.purchaseSubscription({ hasTrial });
    const google = {
      skus: ['premium_monthly'],
      subscriptionOffers: [{ sku: 'premium_monthly', offerToken }],
    };
    expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request: { google } });
  });

  test('is acknowledged', async () => {
    await client.purchaseSubscription({ hasTrial: false });
    expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({
      purchase: PURCHASE,
      isConsumable: false,
    });
  });

  test('succeeds even if the acknowledgement fails', async () => {
    iap.finishTransaction.mockRejectedValue({ code: ErrorCode.ServiceError });
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual(ACTIVE);
  });

  test('is pending until it is paid', async () => {
    answerPaymentSheet(() => emitPurchase(PENDING_PURCHASE));
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual({ kind: 'pending' });
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.NetworkError, 'unreachable'],
    [ErrorCode.BillingUnavailable, 'failed'],
  ])('reports the error event %s as %s', async (code, kind) => {
    answerPaymentSheet(() => emitPurchaseError(code));
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual({ kind });
  });

  test('returns the subscription that the account already owns', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    answerPaymentSheet(() => emitPurchaseError(ErrorCode.AlreadyOwned));
    expect(await client.purchaseSubscription({ hasTrial: false })).toEqual(ACTIVE);
  });
});

describe('entitlement', () => {
  test.each([
    ['2027-03-01T23:59:00Z', '2027-04-03T00:00:00.000Z'],
    ['2027-03-21T08:00:00Z', '2027-04-23T00:00:00.000Z'],
  ])('checked at %s is leased until %s', async (now, expiresAt) => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    vi.setSystemTime(now);
    expect(await client.getEntitlement()).toEqual({ ...ACTIVE, expiresAt });
  });

  test.each([
    ['a refund', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    ['a suspension', [buildGooglePurchase({ isSuspendedAndroid: true })]],
    ['a purchase of another product', [buildGooglePurchase({ productId: 'other' })]],
  ])('is none after %s', async (_description, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await client.getEntitlement()).toEqual({ kind: 'none', store: 'google' });
  });

  test('acknowledges only paid purchases that are not yet acknowledged', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      PENDING_PURCHASE,
      buildGooglePurchase({ isAcknowledgedAndroid: true }),
      PURCHASE,
    ]);
    await client.getEntitlement();
    expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({
      purchase: PURCHASE,
      isConsumable: false,
    });
  });

  test.each(['initConnection', 'getAvailablePurchases'])(
    'is unreachable when %s fails',
    async (functionName) => {
      iap[functionName].mockRejectedValue({ code: ErrorCode.ServiceError });
      expect(await client.getEntitlement()).toEqual({ kind: 'unreachable' });
    },
  );

  test('connects again after a failed connection', async () => {
    iap.initConnection.mockRejectedValueOnce({ code: ErrorCode.InitConnection });
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await client.getEntitlement();
    expect(await client.getEntitlement()).toEqual(ACTIVE);
  });
});

test('opens the management page of this subscription', async () => {
  await client.openManagementPage();
  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'premium_monthly',
    packageNameAndroid: 'app.tastingjournal',
  });
});
