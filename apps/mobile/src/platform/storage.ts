import * as SecureStore from 'expo-secure-store';
import keyValueStore from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from './stored-atom';

/** iOS can start the app while the phone is locked. A backup does not carry the value elsewhere. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => keyValueStore.getItemSync(key),
  setItem: (key, value) => keyValueStore.setItemSync(key, value),
  removeItem: (key) => void keyValueStore.removeItemSync(key),
};

const getMarkerKey = (key: string): string => `secure-${key}`;

/**
 * The iOS keychain or the Android keystore. A value exists only while `deviceStorage` has its
 * marker, because the keychain survives an uninstall and deletes only asynchronously.
 */
export const secureStorage: KeyValueStorage = {
  getItem(key) {
    if (deviceStorage.getItem(getMarkerKey(key)) === null) return null;

    try {
      return SecureStore.getItem(key, KEYCHAIN_OPTIONS);
    } catch {
      // This runs at startup, so a value that fails to decrypt would otherwise crash every launch.
      return null;
    }
  },
  setItem(key, value) {
    SecureStore.setItem(key, value, KEYCHAIN_OPTIONS);
    deviceStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem(key) {
    deviceStorage.removeItem(getMarkerKey(key));
    void SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
  },
};
