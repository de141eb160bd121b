import {
  MAX_OVERVIEW_ORDERS,
  type FrequentRoute,
  type OrderListQuery,
  type OrderOverview,
  type OrderSummary,
} from '@coldchain/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import intersection from 'lodash/intersection';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';

import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import type { QueryState } from '../../ui/query-view';
import { ORDER_OVERVIEW_KEY, type CachedOrder } from '../order-list/cached-orders';
import { useOfflineOrders } from '../order-list/queries';
import { selectOrders } from '../order-list/select-orders';

function buildOverview(orders: CachedOrder[]): OrderOverview {
  const listSummaries = (filter: OrderListQuery['filter']): OrderSummary[] =>
    map(selectOrders(orders, { filter }), 'summary');
  const lists = {
    alerts: listSummaries('alerts'),
    noShow: listSummaries('noShow'),
    weightChanges: listSummaries('weightChanges'),
    unmatched: listSummaries('unmatched'),
    deliveryExceptions: listSummaries('deliveryExceptions'),
    claims: listSummaries('claims'),
    unpaid: listSummaries('unpaid'),
    active: listSummaries('active'),
  };
  const mostUrgentFirst = intersection(Object.values(lists).flat(), lists.active);

  return {
    counts: mapValues(lists, ({ length }) => length),
    activeOrders: mostUrgentFirst.slice(0, MAX_OVERVIEW_ORDERS),
  };
}

/** Offline and without a cached overview, it is computed from the cached orders. */
export function useOrderOverview(): QueryState<OrderOverview> {
  const api = useApi();
  const offlineOrders = useOfflineOrders();
  const query = useQuery({ queryKey: ORDER_OVERVIEW_KEY, queryFn: () => api.getOrderOverview() });
  if (query.data || !offlineOrders?.length) return query;

  const fetchedAt = min(map(offlineOrders, 'fetchedAt'));
  return { ...query, data: buildOverview(offlineOrders), fetchedAt };
}

export function useFrequentRoutes(): UseQueryResult<FrequentRoute[]> {
  const api = useApi();
  return useQuery({
    queryKey: getResourceKey('frequentRoutes'),
    queryFn: () => api.listFrequentRoutes(),
  });
}
