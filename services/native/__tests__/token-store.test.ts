import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychainTokenStore } from '../token-store';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'saltbush.session';
const tokenStore = createKeychainTokenStore();

test('the token is stored for this device only, with no biometric prompt', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue({ service });

  await tokenStore.setToken('jwt');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'jwt', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setToken rejects when the keychain stores nothing', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue(false);

  await expect(tokenStore.setToken('jwt')).rejects.toThrow('did not store');
});

test.each([
  [{ username: 'token', password: 'jwt' }, 'jwt'],
  [false, null],
])('getToken maps the keychain result %j to %s', async (credentials, expectedToken) => {
  (getGenericPassword as jest.Mock).mockResolvedValue(credentials);

  expect(await tokenStore.getToken()).toBe(expectedToken);
  expect(getGenericPassword).toHaveBeenCalledWith({ service });
});

test('clearToken removes the same item', async () => {
  await tokenStore.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
