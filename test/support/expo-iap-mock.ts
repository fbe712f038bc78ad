import { EventEmitter } from 'node:events';
import type * as ExpoIap from 'expo-iap';
import { vi } from 'vitest';

// The package's entry point needs a phone. This generated file holds only its types and enums.
export { ErrorCode } from '../../node_modules/expo-iap/src/types';

const events = new EventEmitter();

function addListener(eventName: string, listener: (payload: unknown) => void) {
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

/** The functions of expo-iap, answering as a reachable store with no purchases. */
export const iap = {
  initConnection: vi.fn<typeof ExpoIap.initConnection>(async () => true),
  fetchProducts: vi.fn<typeof ExpoIap.fetchProducts>(async () => []),
  requestPurchase: vi.fn<typeof ExpoIap.requestPurchase>(async () => []),
  finishTransaction: vi.fn<typeof ExpoIap.finishTransaction>(async () => {}),
  restorePurchases: vi.fn<typeof ExpoIap.restorePurchases>(async () => {}),
  getAvailablePurchases: vi.fn<typeof ExpoIap.getAvailablePurchases>(async () => []),
  getActiveSubscriptions: vi.fn<typeof ExpoIap.getActiveSubscriptions>(async () => []),
  getPendingTransactionsIOS: vi.fn<typeof ExpoIap.getPendingTransactionsIOS>(async () => []),
  isEligibleForIntroOfferIOS: vi.fn<typeof ExpoIap.isEligibleForIntroOfferIOS>(async () => true),
  deepLinkToSubscriptions: vi.fn<typeof ExpoIap.deepLinkToSubscriptions>(async () => {}),
  purchaseUpdatedListener: addListener.bind(null, 'purchase-updated'),
  purchaseErrorListener: addListener.bind(null, 'purchase-error'),
};

export function emitPurchase(purchase: ExpoIap.Purchase) {
  events.emit('purchase-updated', purchase);
}

export function emitPurchaseError(code: ExpoIap.ErrorCode) {
  events.emit('purchase-error', { code, message: code });
}

/** Runs `emitOutcome` after `requestPurchase` has resolved with no purchase. */
export function answerPaymentSheet(emitOutcome: () => void) {
  iap.requestPurchase.mockImplementation(async () => {
    setTimeout(emitOutcome);
    return [];
  });
}

export function resetStore() {
  events.removeAllListeners();
  vi.resetAllMocks();
}
