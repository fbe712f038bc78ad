import pLimit from 'p-limit';
import type { Entitlement, PurchaseClient } from '../../ports/purchase-client';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';
import { logError } from '../error-log';
import { saveEntitlement } from './save-entitlement';

export interface EntitlementWatcher {
  /** Asks the store and saves its answer. Never rejects. */
  checkStore(): Promise<void>;
  stop(): void;
}

/** Saves each transaction that the store reports. */
export function startEntitlementWatcher(
  database: Database,
  deviceStore: DeviceStore,
  purchaseClient: PurchaseClient,
): EntitlementWatcher {
  const enqueue = pLimit(1);
  let transactionCount = 0;
  let isStopped = false;

  function saveInOrder(entitlement: Entitlement): Promise<void> {
    return enqueue(saveEntitlement, database, deviceStore, entitlement).catch((error) =>
      logError(deviceStore, 'Save premium status', error),
    );
  }

  const unsubscribe = purchaseClient.subscribeToEntitlement((entitlement) => {
    transactionCount += 1;
    void saveInOrder(entitlement);
  });

  return {
    async checkStore() {
      const initialTransactionCount = transactionCount;
      const result = await purchaseClient.getEntitlement();
      // Closing the payment sheet starts a check, whose answer can be older than the purchase.
      if (isStopped || transactionCount !== initialTransactionCount) return;
      if (result.kind === 'active' || result.kind === 'none') await saveInOrder(result);
    },
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
