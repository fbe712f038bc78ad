import { applicationId } from 'expo-application';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Entitlement, PurchaseClient, PurchaseResult } from '../ports/purchase-client';
import { APPLE_STORE } from './stores/apple-store';
import { fetchEntitlement, finishPurchases, toEntitlement } from './stores/entitlement';
import { GOOGLE_STORE } from './stores/google-store';
import { runPurchaseFlow } from './stores/purchase-flow';
import { PREMIUM_PRODUCT_ID, type Store } from './stores/store';

async function fetchProduct(): Promise<ProductSubscription> {
  const products = await fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') throw new Error(`The store lists no subscription ${PREMIUM_PRODUCT_ID}.`);
  return product;
}

async function purchaseSubscription(store: Store, hasTrial: boolean): Promise<PurchaseResult> {
  const product = await fetchProduct();
  if (hasTrial && !(await store.readOffer(product)).trial) return { kind: 'failed' };
  return runPurchaseFlow(store, store.buildRequest(product, hasTrial));
}

/** Create one for the app's lifetime: it listens for transactions from then on. */
export function createPurchaseClient(): PurchaseClient {
  const store = Platform.OS === 'ios' ? APPLE_STORE : GOOGLE_STORE;
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let connection: Promise<boolean> | null = null;

  /** Runs `operation` once connected. After any failure, the next call connects again. */
  async function callStore<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | { kind: 'unreachable' }> {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false.');
      return await operation();
    } catch {
      connection = null;
      return { kind: 'unreachable' };
    }
  }

  async function handleTransaction(purchase: Purchase): Promise<void> {
    const granted = toEntitlement(store, store.getPurchaseExpiry(purchase));
    // An expired or refunded transaction may not be the latest one, so the store decides.
    const result = granted.kind === 'active' ? granted : await callStore(() => fetchEntitlement(store));
    if (result.kind !== 'unreachable') listeners.forEach((listener) => listener(result));
    await finishPurchases([purchase]);
  }

  // Registered before initConnection, which delivers the transactions that are waiting.
  purchaseUpdatedListener((purchase) => void handleTransaction(purchase));

  return {
    store: store.id,
    getOffer: () =>
      callStore(async () => ({ kind: 'available', offer: await store.readOffer(await fetchProduct()) })),
    purchaseSubscription: ({ hasTrial }) => callStore(() => purchaseSubscription(store, hasTrial)),
    restorePurchases: () => callStore(() => restorePurchases().then(() => fetchEntitlement(store))),
    getEntitlement: () => callStore(() => fetchEntitlement(store)),
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openManagementPage: () =>
      deepLinkToSubscriptions({ skuAndroid: PREMIUM_PRODUCT_ID, packageNameAndroid: applicationId }),
  };
}
