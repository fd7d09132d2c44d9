import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/TokenStorage';

const KEYCHAIN_ENTRY = { service: 'com.afterdial.app.session' };

export function createNativeTokenStorage(): TokenStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      // Readable while the phone is locked, because that is when most calls are logged.
      const result = await setGenericPassword('session', token, {
        ...KEYCHAIN_ENTRY,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(
          `The keychain refused to store service "${KEYCHAIN_ENTRY.service}"`,
        );
      }
    },
    async clearToken() {
      await resetGenericPassword(KEYCHAIN_ENTRY);
    },
  };
}
