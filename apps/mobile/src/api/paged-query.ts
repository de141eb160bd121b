import type { Page } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useMemo } from 'react';

import { clockOffsetMsAtom, toServerTime } from './server-clock';

/** The number of pages that stay loaded below the visible one. */
const LOOKAHEAD_PAGE_COUNT = 2;

export interface FetchedPage<Item> extends Page<Item> {
  /** By the server's clock. The first release stored pages without it. */
  fetchedAt?: Instant;
}

export type PagedQuery<Item> = Omit<UseInfiniteQueryResult, 'data'> & {
  data: Item[] | undefined;
  /** When the oldest item was fetched. `dataUpdatedAt` advances with each further page. */
  fetchedAt: Instant | undefined;
  /** Removes the pages far below the item, so that a refetch does not request them. */
  dropPagesBelow: (itemId: string) => void;
};

/** An infinite query for `PagedList`. A refetch requests every loaded page, in order. */
export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: number | undefined) => Promise<Page<Item>>,
  options?: Pick<QueryOptions, 'gcTime' | 'meta'>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const store = useStore();

  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: async ({ pageParam }): Promise<FetchedPage<Item>> => ({
      ...(await fetchPage(pageParam ?? undefined)),
      fetchedAt: toServerTime(Date.now(), store.get(clockOffsetMsAtom)),
    }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap(({ items }) => items), [pages]);

  function dropPagesBelow(itemId: string): void {
    if (!pages) return;
    const pageIndex = pages.findIndex(({ items }) => items.some(({ id }) => id === itemId));
    const pageCount = pageIndex + 1 + LOOKAHEAD_PAGE_COUNT;
    if (pageIndex === -1 || pages.length <= pageCount) return;

    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (cached) =>
        cached && {
          pages: cached.pages.slice(0, pageCount),
          pageParams: cached.pageParams.slice(0, pageCount),
        },
      { updatedAt: query.dataUpdatedAt },
    );
  }

  return { ...query, data, fetchedAt: pages?.[0]?.fetchedAt, dropPagesBelow };
}
