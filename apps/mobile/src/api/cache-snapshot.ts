import {
  dehydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';

/** In JSON characters. An order with its related queries takes about 4,000. */
export const MAX_SNAPSHOT_LENGTH = 500_000;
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

/** The queries to store: pinned ones, then the most recently updated, within the size limit. */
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
  let remainingLength = MAX_SNAPSHOT_LENGTH;
  for (const query of queriesByPriority) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    snapshot.queries.push(query);
  }
  return snapshot;
}
