import * as SecureStore from 'expo-secure-store';
import { TOKEN_STORE_KEY, type TokenStore } from '../ports/token-store';

/** A backup restored on a second phone must not carry the session: the two would revoke each other's tokens. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    read: () => SecureStore.getItemAsync(TOKEN_STORE_KEY, OPTIONS),
    write: (value) => SecureStore.setItemAsync(TOKEN_STORE_KEY, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(TOKEN_STORE_KEY, OPTIONS),
  };
}
