import * as Keychain from 'react-native-keychain';

import type { SecureStore } from '@/services/device/types';

const service = 'sambung.session';

export const secureStore: SecureStore = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Background tasks read the token while the phone is locked.
    const result = await Keychain.setGenericPassword('token', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the token for service ${service}`);
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
