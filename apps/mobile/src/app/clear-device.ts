import type { QueryClient } from '@tanstack/react-query';
import type { createStore } from 'jotai';
import { RESET } from 'jotai/utils';

import { deleteStoredCache } from '../api/query-cache';
import { userIdAtom } from '../api/session';
import { earlierOrderAtom } from '../features/booking/complete-submission';
import { draftAtom } from '../features/booking/draft';
import { restoreDraftAtom } from '../features/booking/suspended-drafts';
import { lastMessageSeqAtom } from '../features/notifications/message-cursor';
import { quickPriceInputsAtom } from '../features/quick-price/inputs';
import { notifications } from '../platform/notifications/notifications';
import { deleteSharedFiles } from '../platform/share-file';

/** Removes the account's data whenever its session ends, by sign-out or by expiry. */
export function clearDeviceOnSignOut(
  store: ReturnType<typeof createStore>,
  queryClient: QueryClient,
): void {
  let previousUserId = store.get(userIdAtom);

  store.sub(userIdAtom, () => {
    const wasSignedIn = previousUserId !== undefined;
    previousUserId = store.get(userIdAtom);
    if (!wasSignedIn) return;

    queryClient.clear();
    deleteStoredCache();
    deleteSharedFiles();
    void notifications.cancelAllNotifications();
    store.set(draftAtom, RESET);
    store.set(quickPriceInputsAtom, RESET);
    store.set(earlierOrderAtom, null);
    store.set(lastMessageSeqAtom, RESET);
  });
}

/** Gives an account that signs in the draft that its expired session left. */
export function restoreDraftOnSignIn(store: ReturnType<typeof createStore>): void {
  store.sub(userIdAtom, () => {
    const userId = store.get(userIdAtom);
    if (userId !== undefined) store.set(restoreDraftAtom, userId);
  });
}
