import { atom, type WritableAtom } from 'jotai';
import { atomWithStorage, createJSONStorage, type RESET } from 'jotai/utils';

/** Synchronous, so that the first render already has the session, language and draft. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export type StoredAtom<Value> = WritableAtom<
  Value,
  [Value | typeof RESET | ((current: Value) => Value)],
  void
>;

/** `key` ends in a format version. A new version needs a migration from the previous key. */
export function createStoredAtom<Value>(
  storage: KeyValueStorage,
  key: string,
  initialValue: Value,
): StoredAtom<Value> {
  const jsonStorage = createJSONStorage<Value>(() => storage);
  // Created per store, so that `storage` is read at first use and not when the module loads.
  const valueAtomAtom = atom(() =>
    atomWithStorage(key, initialValue, jsonStorage, { getOnInit: true }),
  );

  return atom(
    (get) => get(get(valueAtomAtom)),
    (get, set, update) => set(get(valueAtomAtom), update),
  );
}
