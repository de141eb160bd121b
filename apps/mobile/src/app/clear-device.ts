import type { createStore } from 'jotai';
import { RESET } from 'jotai/utils';
import difference from 'lodash/difference';

import { DEFAULT_NAMESPACE, namespacesAtom, resetNamespaceAtom } from '../api/account-storage';
import { storedAccountsAtom } from '../api/memberships';
import { deleteStoredCache } from '../api/query-cache';
import { userIdAtom } from '../api/session';
import { earlierOrderAtom } from '../features/booking/complete-submission';
import { quickPriceInputsAtom } from '../features/quick-price/inputs';
import { restoreInputAtom } from '../features/sign-in/suspended-input';
import { notifications } from '../platform/notifications/notifications';
import { deleteSharedFiles } from '../platform/share-file';
import type { AccountScope, GetAccountScope } from './account-scope';

type Store = ReturnType<typeof createStore>;

function eraseAccount(store: Store, { queryClient, services: { namespace } }: AccountScope): void {
  queryClient.clear();
  deleteStoredCache(namespace);
  deleteSharedFiles();
  store.set(resetNamespaceAtom, namespace);
}

/** Removes an account's data when the user stops being its member, or signs out. */
export function eraseEndedAccounts(store: Store, getScope: GetAccountScope): void {
  let previousNamespaces = store.get(namespacesAtom);

  store.sub(namespacesAtom, () => {
    const endedNamespaces = difference(previousNamespaces, store.get(namespacesAtom));
    previousNamespaces = store.get(namespacesAtom);

    for (const namespace of endedNamespaces) {
      eraseAccount(store, getScope(namespace));
      void notifications.cancelAccountNotifications(namespace);
    }
  });
}

/** Removes the user's data whenever her session ends, by sign-out or by expiry. */
export function clearDeviceOnSignOut(store: Store, getScope: GetAccountScope): void {
  let previousUserId = store.get(userIdAtom);

  store.sub(userIdAtom, () => {
    const wasSignedIn = previousUserId !== undefined;
    previousUserId = store.get(userIdAtom);
    if (!wasSignedIn) return;

    eraseAccount(store, getScope(DEFAULT_NAMESPACE));
    void notifications.cancelAllNotifications();
    store.set(storedAccountsAtom, RESET);
    store.set(quickPriceInputsAtom, RESET);
    store.set(earlierOrderAtom, null);
  });
}

/** Gives a user who signs in the input that her expired session left, as her accounts become known. */
export function restoreInputOnSignIn(store: Store): void {
  function restoreInput(): void {
    const userId = store.get(userIdAtom);
    if (userId !== undefined) store.set(restoreInputAtom, userId);
  }

  store.sub(userIdAtom, restoreInput);
  store.sub(namespacesAtom, restoreInput);
}
