/** Each account has a namespace in the device's storage. */
import { atom, type WritableAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import memoize from 'lodash/memoize';

import { deviceStorage } from '../platform/storage';
import { createStoredAtom, type StoredAtom } from '../platform/stored-atom';
import { membershipAtom, membershipsAtom } from './memberships';
import { defaultAccountIdAtom } from './session';

/** Shared by a guest and the account that she signs in to, so that her draft carries over. */
export const DEFAULT_NAMESPACE = '';

function getNamespace(accountId: string, defaultAccountId: string | undefined): string {
  return accountId === defaultAccountId ? DEFAULT_NAMESPACE : accountId;
}

export function getNamespaceAccountId<DefaultId>(
  namespace: string,
  defaultAccountId: DefaultId,
): string | DefaultId {
  return namespace === DEFAULT_NAMESPACE ? defaultAccountId : namespace;
}

export function getStorageKey(namespace: string, key: string): string {
  return namespace === DEFAULT_NAMESPACE ? key : `${namespace}-${key}`;
}

/** Of the account on screen. */
export const namespaceAtom = atom((get) => {
  const membership = get(membershipAtom);
  return membership
    ? getNamespace(membership.accountId, get(defaultAccountIdAtom))
    : DEFAULT_NAMESPACE;
});

/** Of all her accounts. */
export const namespacesAtom = atom((get) => {
  const memberships = get(membershipsAtom);
  if (memberships.length === 0) return [DEFAULT_NAMESPACE];
  return memberships.map(({ accountId }) => getNamespace(accountId, get(defaultAccountIdAtom)));
});

const atomFamilies: ((namespace: string) => WritableAtom<unknown, [typeof RESET], void>)[] = [];

/** Returns the stored atom of a namespace. Sign-out and the end of a membership reset it. */
export function createAccountAtomFamily<Value>(
  key: string,
  initialValue: Value,
): (namespace: string) => StoredAtom<Value> {
  const getAtom = memoize((namespace: string) =>
    createStoredAtom(deviceStorage, getStorageKey(namespace, key), initialValue),
  );
  atomFamilies.push(getAtom);
  return getAtom;
}

/** The atom of `getAtom` that belongs to the account on screen. */
export function selectCurrentAtom<Value>(
  getAtom: (namespace: string) => StoredAtom<Value>,
): StoredAtom<Value> {
  return atom(
    (get) => get(getAtom(get(namespaceAtom))),
    (get, set, update) => set(getAtom(get(namespaceAtom)), update),
  );
}

export const resetNamespaceAtom = atom(null, (_get, set, namespace: string) => {
  for (const getAtom of atomFamilies) set(getAtom(namespace), RESET);
});
