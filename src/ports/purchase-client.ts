/** The store's key in the profile's `premiumExpiries`. */
export type StoreId = 'apple' | 'google';

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  /** Localized by the store, such as "2,99 €". */
  price: string;
  period: Period;
  /**
   * Null if this store account is not eligible for a free trial. `isAutomatic` means that the store
   * starts every purchase with the trial, whatever `hasTrial` says, as the App Store does.
   */
  trial: { period: Period; isAutomatic: boolean } | null;
}

/** Says nothing about the subscription, so a stored expiry must be left as it is. */
export type StoreUnavailable = { kind: 'unreachable' } | { kind: 'no-store' };

/** `expiresAt` is an ISO instant. Google Play reveals no expiry, so there it is a lease that each check renews. */
export interface ActiveEntitlement {
  kind: 'active';
  store: StoreId;
  expiresAt: string;
}

/** `none` is the store's own answer: never subscribed, expired or refunded. */
export type Entitlement = ActiveEntitlement | { kind: 'none'; store: StoreId };

export type EntitlementResult = Entitlement | StoreUnavailable;

export type OfferResult = { kind: 'available'; offer: Offer } | StoreUnavailable;

export type PurchaseResult =
  | ActiveEntitlement
  | { kind: 'cancelled' }
  /** Awaits payment or approval. The outcome arrives as an update or at a later check. */
  | { kind: 'pending' }
  | { kind: 'failed' }
  | StoreUnavailable;

/** The premium subscription. Only `openManagementPage` can reject. */
export interface PurchaseClient {
  /** Null where there is no store, as in the production web app. */
  readonly store: StoreId | null;
  getOffer(): Promise<OfferResult>;
  /** With `hasTrial`, fails instead of charging if the account is not eligible for the trial. */
  purchaseSubscription(options: { hasTrial: boolean }): Promise<PurchaseResult>;
  /** May ask for the store password, so call it only in response to a tap. */
  restorePurchases(): Promise<EntitlementResult>;
  /**
   * Call at each start and return to the foreground. It also finishes purchases that completed
   * while the app was closed, and is the only way to learn of a refund or renewal on Android.
   */
  getEntitlement(): Promise<EntitlementResult>;
  /** Calls `listener` after each transaction that the store reports. Returns the unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
  openManagementPage(): Promise<void>;
}
