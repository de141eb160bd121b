import { SECOND } from '@coldchain/domain';
import {
  focusManager,
  hydrate,
  type DehydratedState,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import throttle from 'lodash/throttle';

import { deviceStorage } from '../platform/storage';
import { createCacheSnapshot } from './cache-snapshot';
import { deleteStoredCache, STORED_CACHE_KEY } from './query-cache';

const SAVE_DELAY_MS = SECOND;
const STREAMED_SAVE_DELAY_MS = 30 * SECOND;

function isStoredDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.query.meta?.isTransient) return false;
  return event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
}

function restoreCache(queryClient: QueryClient): void {
  try {
    const json = deviceStorage.getItem(STORED_CACHE_KEY);
    if (json) hydrate(queryClient, JSON.parse(json) as DehydratedState);
  } catch {
    // An unreadable cache must not keep the app from starting.
    deleteStoredCache();
  }
}

function saveCache(queryClient: QueryClient): void {
  try {
    deviceStorage.setItem(STORED_CACHE_KEY, JSON.stringify(createCacheSnapshot(queryClient)));
  } catch {
    // The storage is full, and the session and the draft have priority.
    deleteStoredCache();
  }
}

/**
 * Restores the stored cache, then saves it after data changes and when the app leaves the
 * foreground. TanStack's own persister dehydrates every query on every live reading.
 */
export function persistQueryCache(queryClient: QueryClient): void {
  restoreCache(queryClient);

  const scheduleSave = throttle(saveCache, SAVE_DELAY_MS, { leading: false });
  const scheduleStreamedSave = throttle(saveCache, STREAMED_SAVE_DELAY_MS, { leading: false });

  queryClient.getQueryCache().subscribe((event) => {
    if (!isStoredDataChange(event)) return;
    if (event.query.meta?.isStreamed) scheduleStreamedSave(queryClient);
    else scheduleSave(queryClient);
  });

  focusManager.subscribe((isFocused) => {
    if (isFocused) return;
    scheduleSave.flush();
    scheduleStreamedSave.flush();
  });
}
