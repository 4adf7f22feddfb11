import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '@/shared/types/token-store';

const SERVICE = 'saltbush.session';
const USERNAME = 'token';

export function createKeychainTokenStore(): TokenStore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await setGenericPassword(USERNAME, token, {
        service: SERVICE,
        // A token names one device's session, so a backup must not carry it to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store the token for service ${SERVICE}.`);
    },
    async clearToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
