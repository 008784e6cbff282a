import { FLUSH, KEY_PREFIX } from 'redux-persist';

import type { KeyValueStorage, SecureStore } from '@/services/device/types';

import type { AppThunk } from './types';

/** Android's AsyncStorage cannot read back more than about 2 MB a value, and holds 6 MB in all. */
const MAX_VALUE_LENGTH = 1_800_000;

export interface GuardedStorage extends KeyValueStorage {
  /** Allows writes again to the keys whose read failed. */
  unblockWrites(): void;
}

/**
 * The storage for `persistReducer`. After a failed read, that would replace the stored value with
 * the initial state, so writes to the key are skipped. An oversized value removes the stored one.
 */
export function createGuardedStorage(storage: KeyValueStorage): GuardedStorage {
  const blockedKeys = new Set<string>();
  return {
    getItem: key =>
      storage.getItem(key).catch(error => {
        blockedKeys.add(key);
        throw error;
      }),
    async setItem(key, value) {
      if (blockedKeys.has(key)) return;
      if (value.length <= MAX_VALUE_LENGTH) return storage.setItem(key, value);
      await storage.removeItem(key);
      throw new Error(
        `The value of ${key} has ${value.length} characters, over ${MAX_VALUE_LENGTH}`,
      );
    },
    removeItem: key => storage.removeItem(key),
    unblockWrites: () => blockedKeys.clear(),
  };
}

/**
 * Removes the stored session before a sign-in stores its token. Otherwise, if the session's writes
 * fail, the next launch would send the previous user's actions with the new user's token.
 */
export function guardSecureStore(
  secureStore: SecureStore,
  storage: KeyValueStorage,
  isSignedIn: () => boolean,
): SecureStore {
  return {
    getToken: () => secureStore.getToken(),
    async setToken(token) {
      if (!isSignedIn()) await storage.removeItem(`${KEY_PREFIX}session`);
      await secureStore.setToken(token);
    },
    deleteToken: () => secureStore.deleteToken(),
  };
}

/** Writes the persisted slices now. A background task may be suspended before their timers fire. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async dispatch => {
    const writes: Promise<unknown>[] = [];
    dispatch({ type: FLUSH, result: (write: Promise<unknown>) => writes.push(write) });
    await Promise.all(writes);
  };
}
