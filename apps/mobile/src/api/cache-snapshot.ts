import {
  dehydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';

import { isOrderKey } from './query-cache';

/**
 * In JSON characters. Each partition has its own limit, so that no other query evicts an opened order.
 * An order takes about 2,300, and a list entry 350.
 */
export const MAX_PARTITION_LENGTHS = { orders: 350_000, lists: 250_000, other: 400_000 };
const MAX_STORED_PAGES = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;

  return {
    pages: data.pages.slice(0, MAX_STORED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
  };
}

function getPartition(queryKey: QueryKey, data: unknown): keyof typeof MAX_PARTITION_LENGTHS {
  if (isOrderKey(queryKey)) return 'orders';
  return isInfiniteData(data) ? 'lists' : 'other';
}

/** The queries to store: pinned ones, then the most recently updated, within the size limits. */
export function createCacheSnapshot(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    serializeData: truncatePages,
  });
  const queriesByPriority = orderBy(
    queries,
    [({ meta }) => Boolean(meta?.isPinned), ({ state }) => state.dataUpdatedAt],
    ['desc', 'desc'],
  );

  const snapshot: DehydratedState = { queries: [], mutations: [] };
  const remainingLengths = { ...MAX_PARTITION_LENGTHS };
  for (const query of queriesByPriority) {
    const { length } = JSON.stringify(query);
    const partition = getPartition(query.queryKey, query.state.data);
    if (length > remainingLengths[partition]) continue;
    remainingLengths[partition] -= length;
    snapshot.queries.push(query);
  }
  return snapshot;
}
