import { MILLISECONDS_PER_DAY } from '../../src/domain/dates/calendar-date';
import type { Entitlement, Offer, PurchaseClient } from '../../src/ports/purchase-client';

const STORAGE_KEY = 'local-purchase-client';
const STORE = 'google';
const TRIAL_DAYS = 14;
const PAID_DAYS = 30;
const UNREACHABLE = { kind: 'unreachable' } as const;

/** A subset of `localStorage`. */
interface StateStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

interface AccountState {
  expiresAt: string | null;
  hasSubscribed: boolean;
}

type PurchaseOutcome = 'active' | 'cancelled' | 'pending' | 'failed';

export interface LocalPurchaseClient extends PurchaseClient {
  isReachable: boolean;
  purchaseOutcome: PurchaseOutcome;
  managementPageOpenCount: number;
  /** Changes the subscription on the store's side: an approval or renewal, or with null a refund. */
  setExpiry(expiresAt: string | null): void;
}

function createMemoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
}

/** A store that charges nothing. Pass `localStorage` to keep the subscription across reloads. */
export function createLocalPurchaseClient(
  storage: StateStorage = createMemoryStorage(),
  getNow: () => Date = () => new Date(),
): LocalPurchaseClient {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  function readState(): AccountState {
    const json = storage.getItem(STORAGE_KEY);
    return json ? (JSON.parse(json) as AccountState) : { expiresAt: null, hasSubscribed: false };
  }

  function readEntitlement(): Entitlement {
    const { expiresAt } = readState();
    return expiresAt && new Date(expiresAt) > getNow()
      ? { kind: 'active', store: STORE, expiresAt }
      : { kind: 'none', store: STORE };
  }

  function readOffer(): Offer {
    const trial = { period: { count: TRIAL_DAYS, unit: 'day' }, isAutomatic: false } as const;
    return {
      price: '$2.99',
      period: { count: 1, unit: 'month' },
      trial: readState().hasSubscribed ? null : trial,
    };
  }

  const client: LocalPurchaseClient = {
    store: STORE,
    isReachable: true,
    purchaseOutcome: 'active',
    managementPageOpenCount: 0,
    setExpiry(expiresAt) {
      storage.setItem(STORAGE_KEY, JSON.stringify({ expiresAt, hasSubscribed: true } satisfies AccountState));
      listeners.forEach((listener) => listener(readEntitlement()));
    },
    getOffer: () =>
      Promise.resolve(client.isReachable ? { kind: 'available', offer: readOffer() } : UNREACHABLE),
    purchaseSubscription({ hasTrial }) {
      if (!client.isReachable) return Promise.resolve(UNREACHABLE);
      if (hasTrial && !readOffer().trial) return Promise.resolve({ kind: 'failed' });
      if (client.purchaseOutcome !== 'active') return Promise.resolve({ kind: client.purchaseOutcome });
      const dayCount = hasTrial ? TRIAL_DAYS : PAID_DAYS;
      const expiresAt = new Date(getNow().getTime() + dayCount * MILLISECONDS_PER_DAY).toISOString();
      client.setExpiry(expiresAt);
      return Promise.resolve({ kind: 'active', store: STORE, expiresAt });
    },
    getEntitlement: () => Promise.resolve(client.isReachable ? readEntitlement() : UNREACHABLE),
    restorePurchases: () => client.getEntitlement(),
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openManagementPage() {
      client.managementPageOpenCount += 1;
      return Promise.resolve();
    },
  };
  return client;
}
