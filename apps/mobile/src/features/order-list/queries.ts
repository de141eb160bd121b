import type { OrderListQuery, OrderSummary } from '@coldchain/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import map from 'lodash/map';
import min from 'lodash/min';
import { useMemo } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { clockOffsetMsAtom } from '../../api/server-clock';
import { useApi } from '../../api/services';
import { getOrderListKey, listCachedOrders, type CachedOrder } from './cached-orders';
import { selectOrders } from './select-orders';

/** Pages after the first are larger, so a refetch of 300 orders takes four requests. */
const LATER_PAGE_SIZE = 100;

/** Undefined while online. The cache does not change offline, so it is read once. */
export function useOfflineOrders(): CachedOrder[] | undefined {
  const queryClient = useQueryClient();
  const clockOffsetMs = useAtomValue(clockOffsetMsAtom);
  const isOnline = useIsOnline();

  return useMemo(
    () => (isOnline ? undefined : listCachedOrders(queryClient, clockOffsetMs)),
    [isOnline, queryClient, clockOffsetMs],
  );
}

/** Offline, the list has every cached order that matches `query`. */
export function useOrderList(query: OrderListQuery): PagedQuery<OrderSummary> {
  const api = useApi();
  const offlineOrders = useOfflineOrders();
  const isSearch = query.search !== undefined || query.fromDate !== undefined;

  const list = usePagedQuery(
    getOrderListKey(query),
    (cursor) => {
      const limit = cursor === undefined ? undefined : LATER_PAGE_SIZE;
      return api.listOrders({ query: { ...query, cursor, limit } });
    },
    isSearch ? TRANSIENT_QUERY_OPTIONS : undefined,
  );
  if (!offlineOrders) return list;

  const orders = selectOrders(offlineOrders, query, list.data && { ...list, items: list.data });
  return { ...list, data: map(orders, 'summary'), fetchedAt: min(map(orders, 'fetchedAt')) };
}
