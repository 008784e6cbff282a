import * as Keychain from 'react-native-keychain';

import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null for a missing token', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStore.getToken()).toBeNull();
});

it('rejects a failed read instead of returning null', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('keystore is locked'));

  await expect(secureStore.getToken()).rejects.toThrow('keystore is locked');
});

it('stores the token so that it is readable while the phone is locked', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'sambung.session' });

  await secureStore.setToken('secret');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

it('rejects when the token was not stored', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStore.setToken('secret')).rejects.toThrow('did not store');
});
