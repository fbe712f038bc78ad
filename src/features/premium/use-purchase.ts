import { useState } from 'react';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { saveEntitlement } from '../../data/premium/save-entitlement';
import type { EntitlementResult, PurchaseResult } from '../../ports/purchase-client';

type StoreResult = PurchaseResult | EntitlementResult;

interface PurchaseNotice {
  message: string;
  isError?: boolean;
}

const NOTICES: Partial<Record<StoreResult['kind'], PurchaseNotice>> = {
  pending: { message: 'The store is waiting for payment or approval. Premium starts once that arrives.' },
  none: { message: 'This store account has no active subscription to restore.' },
  failed: { message: 'The store did not complete the purchase. Try again.', isError: true },
  unreachable: {
    message: 'The store could not be reached. Check your connection and try again.',
    isError: true,
  },
};

export interface Purchase {
  subscribe: (options: { hasTrial: boolean }) => void;
  restore: () => void;
  isRunning: boolean;
  /** The outcome of the last attempt, unless it succeeded or was cancelled. */
  notice: PurchaseNotice | undefined;
}

export function usePurchase(): Purchase {
  const { purchaseClient } = useServices();
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const [notice, setNotice] = useState<PurchaseNotice>();

  const action = useAction('Purchase premium', async (callStore: () => Promise<StoreResult>) => {
    setNotice(undefined);
    const result = await callStore();
    if (result.kind === 'active' || result.kind === 'none')
      await saveEntitlement(database, deviceStore, result);
    setNotice(NOTICES[result.kind]);
  });

  return {
    subscribe: (options) => action.run(() => purchaseClient.purchaseSubscription(options)),
    restore: () => action.run(() => purchaseClient.restorePurchases()),
    isRunning: action.isRunning,
    notice: action.error ? { message: action.error, isError: true } : notice,
  };
}
