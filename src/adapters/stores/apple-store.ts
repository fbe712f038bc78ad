import {
  getActiveSubscriptions,
  getPendingTransactionsIOS,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionIOS,
  type PurchaseIOS,
} from 'expo-iap';
import type { Offer } from '../../ports/purchase-client';
import { PREMIUM_PRODUCT_ID, type Store } from './store';

async function readTrial(product: ProductSubscriptionIOS): Promise<Offer['trial']> {
  const trialOffer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  if (!trialOffer?.period || !product.subscriptionGroupIdIOS) return null;
  const { unit, value } = trialOffer.period;
  if (unit === 'unknown' || !(await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS))) return null;
  return { period: { unit, count: value * (trialOffer.periodCount ?? 1) }, isAutomatic: true };
}

async function readOffer(product: ProductSubscriptionIOS): Promise<Offer> {
  const unit = product.subscriptionPeriodUnitIOS;
  if (!unit || unit === 'empty') throw new Error(`Product ${product.id} has no subscription period.`);
  const period = { unit, count: Number(product.subscriptionPeriodNumberIOS) };
  return { price: product.displayPrice, period, trial: await readTrial(product) };
}

function getPurchaseExpiry(purchase: PurchaseIOS): number | null {
  const isPaid = purchase.purchaseState === 'purchased' && !purchase.revocationDateIOS;
  return isPaid ? (purchase.expirationDateIOS ?? null) : null;
}

async function fetchExpiry(): Promise<number | null> {
  const subscriptions = await getActiveSubscriptions([PREMIUM_PRODUCT_ID]);
  // Access continues through the grace period, in which Apple retries a failed renewal.
  const expiries = subscriptions
    .flatMap(({ isActive, expirationDateIOS, renewalInfoIOS }) => [
      isActive ? expirationDateIOS : null,
      renewalInfoIOS?.gracePeriodExpirationDate,
    ])
    .filter((expiry) => typeof expiry === 'number');
  return expiries.length > 0 ? Math.max(...expiries) : null;
}

export const APPLE_STORE: Store = {
  id: 'apple',
  readOffer,
  buildRequest: (product) => ({ apple: { sku: product.id } }),
  getPurchaseExpiry,
  fetchExpiry,
  fetchUnfinishedPurchases: () => getPendingTransactionsIOS(),
};
