import * as SecureStore from 'expo-secure-store';
import keyValueStore from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from './stored-atom';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => keyValueStore.getItemSync(key),
  setItem: (key, value) => keyValueStore.setItemSync(key, value),
  removeItem: (key) => void keyValueStore.removeItemSync(key),
};

/** The iOS keychain or the Android keystore. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: (key) => void SecureStore.deleteItemAsync(key),
};
