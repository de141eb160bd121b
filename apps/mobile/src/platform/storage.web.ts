import type { KeyValueStorage } from './stored-atom';

export const deviceStorage: KeyValueStorage = localStorage;

/** Browsers have no keychain. */
export const secureStorage: KeyValueStorage = localStorage;
