export interface Device {
  /** Returns an ISO 3166-1 alpha-2 code, or null if the device names no country. */
  getRegion(): string | null;
  /** Returns the BCP 47 tag of the device's language, such as `pt-BR`. */
  getLanguageTag(): string;
  /** Returns an ISO 4217 code; USD if the device implies none. */
  getCurrency(): string;
  /** Calls `listener` when the network comes back. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}
