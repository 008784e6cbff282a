import type { SecureStore } from '@/services/device/types';

/** Keeps the token in memory after the first read: the Keystore is slow on cheap phones. */
export function createTokenStore(secureStore: SecureStore): SecureStore {
  let cachedToken: string | null | undefined;
  return {
    async getToken() {
      if (cachedToken !== undefined) return cachedToken;
      const storedToken = await secureStore.getToken();
      // A sign-in or sign-out during the read is newer than the stored value.
      if (cachedToken === undefined) cachedToken = storedToken;
      return cachedToken;
    },
    async setToken(token) {
      await secureStore.setToken(token);
      cachedToken = token;
    },
    async deleteToken() {
      cachedToken = null;
      await secureStore.deleteToken();
    },
  };
}
