import type { OrderListQuery, OrderSummary } from '@coldchain/contract';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrdersKey, TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useOrderList(query: OrderListQuery): PagedQuery<OrderSummary> {
  const api = useApi();
  const isSearch = query.search !== undefined || query.fromDate !== undefined;

  return usePagedQuery(
    getOrdersKey('list', query),
    (cursor) => api.listOrders({ query: { ...query, cursor } }),
    isSearch ? TRANSIENT_QUERY_OPTIONS : undefined,
  );
}
