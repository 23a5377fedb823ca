import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {CacheStorage, KeyValueStorage} from '../platform';

export const cacheStorage: CacheStorage = createAsyncStorage('cache');

// iOS keeps keychain items after an uninstall. This database lists the keys that this installation wrote.
const secureKeyIndex = createAsyncStorage('secure-key-index');

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await secureKeyIndex.getItem(key)) === null) {
      await resetGenericPassword({service: key});
      return null;
    }
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Background fetch reads the session token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed: key=${key}`);
    }
    await secureKeyIndex.setItem(key, 'written');
  },

  async removeItem(key) {
    await secureKeyIndex.removeItem(key);
    await resetGenericPassword({service: key});
  },
};
