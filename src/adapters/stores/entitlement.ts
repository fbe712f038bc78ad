import { finishTransaction, type Purchase } from 'expo-iap';
import type { Entitlement } from '../../ports/purchase-client';
import type { Store } from './store';

export function toEntitlement(store: Store, expiry: number | null): Entitlement {
  return expiry !== null && expiry > Date.now()
    ? { kind: 'active', store: store.id, expiresAt: new Date(expiry).toISOString() }
    : { kind: 'none', store: store.id };
}

/** Google refunds a purchase left unfinished for three days. A failure here is retried at the next check. */
export async function finishPurchases(purchases: Purchase[]): Promise<void> {
  const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  await Promise.allSettled(
    paidPurchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );
}

export async function fetchEntitlement(store: Store): Promise<Entitlement> {
  await finishPurchases(await store.fetchUnfinishedPurchases());
  return toEntitlement(store, await store.fetchExpiry());
}
