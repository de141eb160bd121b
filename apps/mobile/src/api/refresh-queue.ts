import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

const FLUSH_INTERVAL_MS = 500;

/**
 * Returns a function that refetches the queries under a key, at most once per interval. A running
 * fetch finishes first and is then repeated, so a burst of calls cannot starve a query.
 */
export function createRefreshQueue(queryClient: QueryClient): (queryKey: QueryKey) => void {
  const queuedQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushQueue(): void {
    timer = queuedQueries.size > 0 ? setTimeout(flushQueue, FLUSH_INTERVAL_MS) : undefined;

    for (const query of queuedQueries) {
      if (query.state.fetchStatus === 'fetching') continue;
      queuedQueries.delete(query);
      void queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
    }
  }

  return function queueRefresh(queryKey) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) queuedQueries.add(query);
    timer ??= setTimeout(flushQueue);
  };
}
