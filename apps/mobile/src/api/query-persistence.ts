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
import { DEFAULT_NAMESPACE, getStorageKey, namespacesAtom } from './account-storage';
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

/** Returns the stored `clockOffsetMs`. */
function restoreCache(queryClient: QueryClient, namespace: string): number | null {
  try {
    const json = deviceStorage.getItem(getStorageKey(namespace, STORED_CACHE_KEY));
    if (!json) return null;

    const storedCache = JSON.parse(json) as StoredCache;
    hydrate(queryClient, migrateStoredCache(storedCache));
    return storedCache.clockOffsetMs ?? null;
  } catch {
    // An unreadable cache must not keep the app from starting.
    deleteStoredCache(namespace);
    return null;
  }
}

function saveCache(queryClient: QueryClient, store: Store, namespace: string): void {
  // A reply can arrive after its account was erased.
  if (!store.get(namespacesAtom).includes(namespace)) return;

  const storedCache: StoredCache = {
    ...createCacheSnapshot(queryClient),
    clockOffsetMs: store.get(clockOffsetMsAtom),
  };

  try {
    deviceStorage.setItem(getStorageKey(namespace, STORED_CACHE_KEY), JSON.stringify(storedCache));
  } catch {
    // The storage is full, and the session and the draft have priority.
    deleteStoredCache(namespace);
  }
}

/** When either clock is adjusted, shifts each `dataUpdatedAt` so that its server time stays the same. */
function watchClockOffset(
  queryClient: QueryClient,
  store: Store,
  storedOffsetMs: number | null,
): void {
  let previousOffsetMs = storedOffsetMs;

  function shiftUpdateTimes(): void {
    const offsetMs = store.get(clockOffsetMsAtom);
    if (offsetMs === null) return;

    const shiftMs = (previousOffsetMs ?? offsetMs) - offsetMs;
    previousOffsetMs = offsetMs;

    for (const query of queryClient.getQueryCache().getAll()) {
      const { data, dataUpdatedAt } = query.state;
      if (data !== undefined) query.setState({ dataUpdatedAt: dataUpdatedAt + shiftMs });
    }
  }

  shiftUpdateTimes();
  store.sub(clockOffsetMsAtom, shiftUpdateTimes);
}

/**
 * Restores the stored cache, then saves it after data changes and when the app leaves the
 * foreground. TanStack's own persister dehydrates every query on every live reading.
 */
export function persistQueryCache(
  queryClient: QueryClient,
  store: Store,
  namespace = DEFAULT_NAMESPACE,
): void {
  const storedOffsetMs = restoreCache(queryClient, namespace);
  if (namespace === DEFAULT_NAMESPACE) store.set(clockOffsetMsAtom, storedOffsetMs);
  watchClockOffset(queryClient, store, storedOffsetMs);

  const scheduleSave = throttle(saveCache, SAVE_DELAY_MS, { leading: false });
  const scheduleStreamedSave = throttle(saveCache, STREAMED_SAVE_DELAY_MS, { leading: false });

  queryClient.getQueryCache().subscribe((event) => {
    if (!isStoredDataChange(event)) return;
    if (event.query.meta?.isStreamed) scheduleStreamedSave(queryClient, store, namespace);
    else scheduleSave(queryClient, store, namespace);
  });

  focusManager.subscribe((isFocused) => {
    if (isFocused) return;
    scheduleSave.flush();
    scheduleStreamedSave.flush();
  });
}
