import { SECOND } from '@coldchain/domain';
import {
  focusManager,
  hydrate,
  type DehydratedState,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import type { createStore } from 'jotai';
import throttle from 'lodash/throttle';

import { deviceStorage } from '../platform/storage';
import { migrateStoredCache } from './cache-migration';
import { createCacheSnapshot } from './cache-snapshot';
import { deleteStoredCache, STORED_CACHE_KEY } from './query-cache';
import { clockOffsetMsAtom } from './server-clock';

const SAVE_DELAY_MS = SECOND;
const STREAMED_SAVE_DELAY_MS = 30 * SECOND;

type Store = ReturnType<typeof createStore>;

interface StoredCache extends DehydratedState {
  /** Converts each query's `dataUpdatedAt` to the server's time. The first release stored none. */
  clockOffsetMs?: number | null;
}

function isStoredDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.query.meta?.isTransient) return false;
  return event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
}

function restoreCache(queryClient: QueryClient, store: Store): void {
  try {
    const json = deviceStorage.getItem(STORED_CACHE_KEY);
    if (!json) return;

    const storedCache = JSON.parse(json) as StoredCache;
    hydrate(queryClient, migrateStoredCache(storedCache));
    store.set(clockOffsetMsAtom, storedCache.clockOffsetMs ?? null);
  } catch {
    // An unreadable cache must not keep the app from starting.
    deleteStoredCache();
  }
}

function saveCache(queryClient: QueryClient, store: Store): void {
  const storedCache: StoredCache = {
    ...createCacheSnapshot(queryClient),
    clockOffsetMs: store.get(clockOffsetMsAtom),
  };

  try {
    deviceStorage.setItem(STORED_CACHE_KEY, JSON.stringify(storedCache));
  } catch {
    // The storage is full, and the session and the draft have priority.
    deleteStoredCache();
  }
}

/** When either clock is adjusted, shifts each `dataUpdatedAt` so that its server time stays the same. */
function watchClockOffset(queryClient: QueryClient, store: Store): void {
  let previousOffsetMs = store.get(clockOffsetMsAtom);

  store.sub(clockOffsetMsAtom, () => {
    const offsetMs = store.get(clockOffsetMsAtom) ?? 0;
    const shiftMs = (previousOffsetMs ?? offsetMs) - offsetMs;
    previousOffsetMs = offsetMs;

    for (const query of queryClient.getQueryCache().getAll()) {
      const { data, dataUpdatedAt } = query.state;
      if (data !== undefined) query.setState({ dataUpdatedAt: dataUpdatedAt + shiftMs });
    }
  });
}

/**
 * Restores the stored cache, then saves it after data changes and when the app leaves the
 * foreground. TanStack's own persister dehydrates every query on every live reading.
 */
export function persistQueryCache(queryClient: QueryClient, store: Store): void {
  restoreCache(queryClient, store);
  watchClockOffset(queryClient, store);

  const scheduleSave = throttle(saveCache, SAVE_DELAY_MS, { leading: false });
  const scheduleStreamedSave = throttle(saveCache, STREAMED_SAVE_DELAY_MS, { leading: false });

  queryClient.getQueryCache().subscribe((event) => {
    if (!isStoredDataChange(event)) return;
    if (event.query.meta?.isStreamed) scheduleStreamedSave(queryClient, store);
    else scheduleSave(queryClient, store);
  });

  focusManager.subscribe((isFocused) => {
    if (isFocused) return;
    scheduleSave.flush();
    scheduleStreamedSave.flush();
  });
}
