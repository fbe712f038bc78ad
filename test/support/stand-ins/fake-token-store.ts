import type { TokenStore } from '../../../src/ports/token-store';

export function createFakeTokenStore(): TokenStore {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}
