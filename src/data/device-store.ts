import type * as z from 'zod';
import type { KeyValueStore } from '../ports/persistence';

/** Describes one value that stays on this device. Each is declared beside the code that owns it. */
export interface DeviceValue<T> {
  key: string;
  schema: z.ZodType<T>;
  /** Used when nothing readable is stored. */
  defaultValue: T;
}

export interface DeviceStore {
  /** Returns the same object until the value changes. */
  get<T>(definition: DeviceValue<T>): T;
  /** Throws when storage refuses the write. The value then still holds until the app closes. */
  set<T>(definition: DeviceValue<T>, value: T): void;
  remove(definition: DeviceValue<unknown>): void;
  clear(): void;
  subscribe(this: void, listener: () => void): () => void;
}

export function defineDeviceValue<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: NoInfer<T>,
): DeviceValue<T> {
  return { key, schema, defaultValue };
}

function readValue<T>(keyValueStore: KeyValueStore, { key, schema, defaultValue }: DeviceValue<T>): T {
  try {
    const json = keyValueStore.getItem(key);
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function createDeviceStore(keyValueStore: KeyValueStore): DeviceStore {
  const cache = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function clearCache(): void {
    cache.clear();
    notifyListeners();
  }

  keyValueStore.subscribe?.(clearCache);

  return {
    get<T>(definition: DeviceValue<T>) {
      if (!cache.has(definition.key)) cache.set(definition.key, readValue(keyValueStore, definition));
      return cache.get(definition.key) as T;
    },
    set({ key }, value) {
      cache.set(key, value);
      try {
        keyValueStore.setItem(key, JSON.stringify(value));
      } finally {
        notifyListeners();
      }
    },
    remove({ key }) {
      keyValueStore.removeItem(key);
      cache.delete(key);
      notifyListeners();
    },
    clear() {
      keyValueStore.clear();
      clearCache();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
