import type { KeyValueStorage, SecureStore } from '@/services/device/types';

/** The part of the Web Storage interface that holds a fake's values. */
export type StorageBackend = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export interface FakeStorage extends KeyValueStorage {
  /** Rejects the next read of a key that contains `keyPart`, or of any key without it. */
  failNextRead(keyPart?: string): void;
  /** Rejects the next write of a key that contains `keyPart`, or of any key without it. */
  failNextWrite(keyPart?: string): void;
}

export interface FakeSecureStore extends SecureStore {
  failNextRead(): void;
  failNextWrite(): void;
}

const TOKEN_KEY = 'fakeDevice:token';

function createMemoryBackend(): StorageBackend {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
  };
}

function createFailureInjector(operation: 'read' | 'write') {
  let failingKeyPart: string | null = null;
  return {
    arm(keyPart = ''): void {
      failingKeyPart = keyPart;
    },
    throwIfArmed(key: string): void {
      if (failingKeyPart === null || !key.includes(failingKeyPart)) return;
      failingKeyPart = null;
      throw new Error(`Injected ${operation} failure for key ${key}`);
    },
  };
}

export function createFakeStorage(backend = createMemoryBackend()): FakeStorage {
  const readFailure = createFailureInjector('read');
  const writeFailure = createFailureInjector('write');
  return {
    async getItem(key) {
      readFailure.throwIfArmed(key);
      return backend.getItem(key);
    },
    async setItem(key, value) {
      writeFailure.throwIfArmed(key);
      backend.setItem(key, value);
    },
    async removeItem(key) {
      writeFailure.throwIfArmed(key);
      backend.removeItem(key);
    },
    failNextRead: readFailure.arm,
    failNextWrite: writeFailure.arm,
  };
}

export function createFakeSecureStore(backend?: StorageBackend): FakeSecureStore {
  const storage = createFakeStorage(backend);
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
    failNextRead: () => storage.failNextRead(),
    failNextWrite: () => storage.failNextWrite(),
  };
}
