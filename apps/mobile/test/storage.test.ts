import * as SecureStore from 'expo-secure-store';
import keyValueStore from 'expo-sqlite/kv-store';

import { deviceStorage, secureStorage } from '../src/platform/storage';

describe.each(Object.entries({ deviceStorage, secureStorage }))('%s', (_name, storage) => {
  test('returns a stored value synchronously', () => {
    storage.setItem('key', 'value');

    expect(storage.getItem('key')).toBe('value');
  });

  test('returns null for a removed key', () => {
    storage.setItem('key', 'value');

    storage.removeItem('key');

    expect(storage.getItem('key')).toBeNull();
  });
});

test('a secure value is stored in the keychain', () => {
  secureStorage.setItem('session', 'token');

  expect(SecureStore.getItem('session')).toBe('token');
});

test('a keychain value from a previous installation is ignored', () => {
  secureStorage.setItem('session', 'token');

  keyValueStore.clearSync();

  expect(secureStorage.getItem('session')).toBeNull();
});

test('a secure value that fails to decrypt reads as null', () => {
  secureStorage.setItem('session', 'token');
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(secureStorage.getItem('session')).toBeNull();
});
