import type { PurchaseClient } from '../ports/purchase-client';

function reportNoStore(): Promise<{ kind: 'no-store' }> {
  return Promise.resolve({ kind: 'no-store' });
}

/** Browsers have no store. Premium that was bought on a phone arrives with the synced profile. */
export function createPurchaseClient(): PurchaseClient {
  return {
    store: null,
    getOffer: reportNoStore,
    purchaseSubscription: reportNoStore,
    restorePurchases: reportNoStore,
    getEntitlement: reportNoStore,
    subscribeToEntitlement: () => () => undefined,
    openManagementPage: () =>
      Promise.reject(new Error('openManagementPage is unavailable when store is null.')),
  };
}
