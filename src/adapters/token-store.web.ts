import { TOKEN_STORE_KEY, type TokenStore } from '../ports/token-store';

/** localStorage throws when it is blocked or full; the port reports that as a rejection. */
function runAsync<T>(operation: () => T): Promise<T> {
  return new Promise((resolve) => resolve(operation()));
}

export function createTokenStore(): TokenStore {
  return {
    read: () => runAsync(() => localStorage.getItem(TOKEN_STORE_KEY)),
    write: (value) => runAsync(() => localStorage.setItem(TOKEN_STORE_KEY, value)),
    clear: () => runAsync(() => localStorage.removeItem(TOKEN_STORE_KEY)),
    onExternalChange(listener) {
      const handleStorageEvent = (event: StorageEvent): void => {
        // `localStorage.clear()` reports a null key.
        if (event.key === TOKEN_STORE_KEY || event.key === null) listener(event.newValue);
      };
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
