import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import type { PurchaseResult } from '../../ports/purchase-client';
import { fetchEntitlement, toEntitlement } from './entitlement';
import type { Store } from './store';

const FAILED = { kind: 'failed' } as const;

const RESULT_BY_ERROR_CODE: Record<string, PurchaseResult> = {
  [ErrorCode.UserCancelled]: { kind: 'cancelled' },
  [ErrorCode.DeferredPayment]: { kind: 'pending' },
  [ErrorCode.Pending]: { kind: 'pending' },
  [ErrorCode.NetworkError]: { kind: 'unreachable' },
  [ErrorCode.ServiceDisconnected]: { kind: 'unreachable' },
  [ErrorCode.ServiceError]: { kind: 'unreachable' },
  [ErrorCode.ServiceTimeout]: { kind: 'unreachable' },
};

/** Returns null for an expired or refunded transaction, which the App Store can replay at any time. */
function getPurchaseResult(store: Store, purchase: Purchase): PurchaseResult | null {
  if (purchase.purchaseState === 'pending') return { kind: 'pending' };
  const entitlement = toEntitlement(store, store.getPurchaseExpiry(purchase));
  return entitlement.kind === 'active' ? entitlement : null;
}

async function getErrorResult(store: Store, { code }: ExpoPurchaseError): Promise<PurchaseResult> {
  if (code !== ErrorCode.AlreadyOwned) return RESULT_BY_ERROR_CODE[code ?? ErrorCode.Unknown] ?? FAILED;
  const entitlement = await fetchEntitlement(store);
  return entitlement.kind === 'active' ? entitlement : FAILED;
}

/** Shows the store's payment sheet and waits for the outcome, which expo-iap delivers as an event. */
export function runPurchaseFlow(
  store: Store,
  request: RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseResult> {
  return new Promise((resolve) => {
    const errorSubscription = purchaseErrorListener(handleError);
    const updateSubscription = purchaseUpdatedListener((purchase) => {
      const result = getPurchaseResult(store, purchase);
      if (result) endFlow(result);
    });

    function endFlow(result: PurchaseResult | Promise<PurchaseResult>): void {
      errorSubscription.remove();
      updateSubscription.remove();
      resolve(result);
    }

    function handleError(error: ExpoPurchaseError): void {
      endFlow(getErrorResult(store, error).catch(() => ({ kind: 'unreachable' })));
    }

    requestPurchase({ type: 'subs', request }).then((reply) => {
      // On iOS, expo-iap suppresses the event for a transaction that it has delivered before.
      const [purchase] = [reply].flat();
      if (purchase) endFlow(getPurchaseResult(store, purchase) ?? FAILED);
    }, handleError);
  });
}
