import {
  getAvailablePurchases,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type PurchaseAndroid,
  type RequestSubscriptionPropsByPlatforms,
  type SubscriptionOffer,
} from 'expo-iap';
import { MILLISECONDS_PER_DAY } from '../../domain/dates/calendar-date';
import type { Offer, Period } from '../../ports/purchase-client';
import { PREMIUM_PRODUCT_ID, type Store } from './store';

/** Longer than the monthly billing period, so that paid time outlasts an unreachable store. */
const LEASE_DAYS = 33;
const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Parses an ISO 8601 duration as Play writes it: one unit (P1M), or weeks and days (P1W3D). */
function parsePeriod(duration: string): Period {
  const weeksAndDays = /^P(\d+)W(\d+)D$/.exec(duration);
  if (weeksAndDays) return { count: Number(weeksAndDays[1]) * 7 + Number(weeksAndDays[2]), unit: 'day' };
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new Error(`Unsupported billingPeriod "${duration}".`);
  return { count: Number(count), unit };
}

function getPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function findBasePlan(product: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find((offer) => getPhases(offer).length === 1);
}

/** Play lists only the offers that the account is eligible for. */
function findTrialOffer(product: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find((offer) => getPhases(offer)[0]?.priceAmountMicros === '0');
}

function readOffer(product: ProductSubscriptionAndroid): Offer {
  const [paidPhase] = getPhases(findBasePlan(product));
  const [freePhase] = getPhases(findTrialOffer(product));
  if (!paidPhase) throw new Error(`Product ${product.id} has no base plan.`);
  return {
    price: paidPhase.formattedPrice,
    period: parsePeriod(paidPhase.billingPeriod),
    trial: freePhase ? { period: parsePeriod(freePhase.billingPeriod), isAutomatic: false } : null,
  };
}

function buildRequest(
  product: ProductSubscriptionAndroid,
  hasTrial: boolean,
): RequestSubscriptionPropsByPlatforms {
  const offerToken = (hasTrial ? findTrialOffer(product) : findBasePlan(product))?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Product ${product.id} has no offer token for hasTrial=${hasTrial}.`);
  return { google: { skus: [product.id], subscriptionOffers: [{ sku: product.id, offerToken }] } };
}

/** Play tells only a server the expiry. The lease ends at UTC midnight, so it changes at most once a day. */
function getPurchaseExpiry(purchase: PurchaseAndroid): number | null {
  if (purchase.purchaseState !== 'purchased' || purchase.isSuspendedAndroid) return null;
  return (Math.floor(Date.now() / MILLISECONDS_PER_DAY) + LEASE_DAYS) * MILLISECONDS_PER_DAY;
}

async function fetchPurchases(): Promise<PurchaseAndroid[]> {
  const purchases = await getAvailablePurchases();
  return purchases.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
}

export const GOOGLE_STORE: Store = {
  id: 'google',
  readOffer,
  buildRequest,
  getPurchaseExpiry,
  fetchExpiry: async () => (await fetchPurchases()).map(getPurchaseExpiry).find(Boolean) ?? null,
  fetchUnfinishedPurchases: async () =>
    (await fetchPurchases()).filter((purchase) => !purchase.isAcknowledgedAndroid),
};
