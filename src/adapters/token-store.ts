import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../ports/persistence';
import { TOKEN_STORE_KEY, type TokenStore } from '../ports/token-store';

/** A backup restored on a second phone must not carry the session: the two would revoke each other's tokens. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const SIGN_IN_MARKER_KEY = 'hasSignedIn';

/** The iOS keychain outlives the app. The marker in `keyValueStore` does not, so a reinstall starts signed out. */
export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    read: async () =>
      keyValueStore.getItem(SIGN_IN_MARKER_KEY) ? SecureStore.getItemAsync(TOKEN_STORE_KEY, OPTIONS) : null,
    async write(value) {
      await SecureStore.setItemAsync(TOKEN_STORE_KEY, value, OPTIONS);
      keyValueStore.setItem(SIGN_IN_MARKER_KEY, 'true');
    },
    clear: () => SecureStore.deleteItemAsync(TOKEN_STORE_KEY, OPTIONS),
  };
}
