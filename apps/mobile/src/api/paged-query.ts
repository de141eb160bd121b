import type { Page } from '@coldchain/contract';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The number of pages below the visible one that can be loaded. */
const LOOKAHEAD_PAGE_COUNT = 2;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** `PagedList` reports the index of the item at the top of its viewport. */
  setFirstVisibleIndex: (itemIndex: number) => void;
};

interface CachedPage<Item> extends Page<Item> {
  /** The last refetch skipped this page. */
  isStale?: boolean;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/**
 * An infinite query for `PagedList`. A refetch requests at most three pages, however many are
 * loaded: it skips those above the viewport until they are visible again, and drops those far below.
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: number | undefined) => Promise<Page<Item>>,
  options?: Pick<QueryOptions, 'gcTime' | 'meta'>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const getCachedData = (): InfiniteData<CachedPage<Item>> =>
    queryClient.getQueryData(queryKey) ?? { pages: [], pageParams: [] };

  async function loadPage(cursor: number | null): Promise<CachedPage<Item>> {
    const { pages, pageParams } = getCachedData();
    const pageIndex = pageParams.indexOf(cursor);
    const cachedPage = pages[pageIndex];
    const isAboveViewport = pageIndex < Math.min(visiblePageIndex, pages.length - 1);

    if (cachedPage && isAboveViewport) return { ...cachedPage, isStale: true };
    return fetchPage(cursor ?? undefined);
  }

  function setFirstVisibleIndex(itemIndex: number): void {
    const pageSize = getCachedData().pages[0]?.items.length;
    setVisiblePageIndex(pageSize ? Math.floor(itemIndex / pageSize) : 0);
  }

  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }, pages) =>
      pages.length <= visiblePageIndex + LOOKAHEAD_PAGE_COUNT ? nextCursor : null,
    select: flattenPages<Item>,
  });

  const { refetch, fetchStatus, isError } = query;
  const isVisiblePageStale = getCachedData().pages[visiblePageIndex]?.isStale;
  useEffect(() => {
    if (isVisiblePageStale && fetchStatus === 'idle' && !isError) void refetch();
  }, [isVisiblePageStale, fetchStatus, isError, refetch]);

  return { ...query, setFirstVisibleIndex };
}
