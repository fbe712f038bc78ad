import type { ProductSubscription, Purchase, RequestSubscriptionPropsByPlatforms } from 'expo-iap';
import type { Offer, StoreId } from '../../ports/purchase-client';

/** The subscription's product id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

/** What differs between the App Store and Google Play. Expiries are epoch milliseconds, or null for none. */
export interface Store {
  id: StoreId;
  /** Throws if `product` has no recurring price. */
  readOffer(product: ProductSubscription): Offer | Promise<Offer>;
  buildRequest(product: ProductSubscription, hasTrial: boolean): RequestSubscriptionPropsByPlatforms;
  getPurchaseExpiry(purchase: Purchase): number | null;
  fetchExpiry(): Promise<number | null>;
  fetchUnfinishedPurchases(): Promise<Purchase[]>;
}
