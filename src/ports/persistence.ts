import type { RowStore } from './row-store';

/** Small values that stay on the device. Synchronous, so that a draft is stored before the app can be killed. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clear(): void;
  /** Calls `listener` when another browser tab changes a value. Returns a function that unsubscribes. */
  subscribe?(listener: () => void): () => void;
}

/** What the database needs from the platform. */
export interface Persistence {
  databaseName: string;
  keyValueStore: KeyValueStore;
  /** Whether several instances of the app, such as browser tabs, can have the database open at once. */
  isMultiInstance: boolean;
  /** `onForcedClose` is called when another instance deletes or upgrades the database. */
  openRowStore(onForcedClose: () => void): Promise<RowStore>;
  /** Deletes the database, which this instance must have closed. */
  deleteRowStore(): Promise<void>;
  /** Returns a random UUID. */
  createId(this: void): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}
