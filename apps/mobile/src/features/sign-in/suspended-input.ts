/** The drafts and imports of expired sessions. No screen reads them. */
import { atom, type Getter, type Setter, type WritableAtom } from 'jotai';
import omit from 'lodash/omit';

import { getNamespaceAccountId, namespacesAtom } from '../../api/account-storage';
import { membershipsAtom } from '../../api/memberships';
import { defaultAccountIdAtom } from '../../api/session';
import { deviceStorage } from '../../platform/storage';
import { createStoredAtom } from '../../platform/stored-atom';
import { restoreDraftAtom, takeDraftAtom } from '../booking/suspended-drafts';
import { restoreImportAtom, takeImportAtom } from '../order-import/import-state';

type InputStore = Record<
  'suspendInput' | 'restoreInput' | 'deleteInput',
  (get: Getter, set: Setter, userId: string) => void
>;

/** The first release had only the account with the id `userId`, and used that as the key. */
function getEntryKey(get: Getter, userId: string, namespace: string): string {
  const accountId = getNamespaceAccountId(namespace, get(defaultAccountIdAtom) ?? userId);
  return accountId === userId ? userId : `${userId} ${accountId}`;
}

/** A value is removed before its copy is written, because a browser's storage may not hold both. */
function createInputStore<Value>(
  storageKey: string,
  takeAtom: WritableAtom<null, [namespace: string], Value | null>,
  restoreAtom: WritableAtom<null, [namespace: string, value: Value], void>,
): InputStore {
  const entriesAtom = createStoredAtom<Record<string, Value>>(deviceStorage, storageKey, {});

  return {
    suspendInput(get, set, userId) {
      for (const namespace of get(namespacesAtom)) {
        const key = getEntryKey(get, userId, namespace);
        const value = set(takeAtom, namespace);
        if (value) set(entriesAtom, (entries) => ({ ...entries, [key]: value }));
      }
    },
    restoreInput(get, set, userId) {
      for (const namespace of get(namespacesAtom)) {
        const key = getEntryKey(get, userId, namespace);
        const value = get(entriesAtom)[key];
        if (!value) continue;

        set(entriesAtom, (entries) => omit(entries, [key]));
        set(restoreAtom, namespace, value);
      }
    },
    deleteInput(get, set, userId) {
      const keys = Object.keys(get(entriesAtom)).filter((key) => key.startsWith(userId));
      if (keys.length > 0) set(entriesAtom, (entries) => omit(entries, keys));
    },
  };
}

const INPUT_STORES = [
  createInputStore('suspended-drafts-v1', takeDraftAtom, restoreDraftAtom),
  createInputStore('suspended-imports-v1', takeImportAtom, restoreImportAtom),
];

export const suspendInputAtom = atom(null, (get, set, userId: string) => {
  for (const store of INPUT_STORES) store.suspendInput(get, set, userId);
});

export const deleteSuspendedInputAtom = atom(null, (get, set, userId: string) => {
  for (const store of INPUT_STORES) store.deleteInput(get, set, userId);
});

export const restoreInputAtom = atom(null, (get, set, userId: string) => {
  for (const store of INPUT_STORES) store.restoreInput(get, set, userId);
  // Any entries that remain belong to accounts that she has lost meanwhile.
  if (get(membershipsAtom).length > 0) set(deleteSuspendedInputAtom, userId);
});
