import type { OrderListQuery, OrderSummary } from '@coldchain/contract';

import { usePagedQuery, type PagedQuery } from '../../api/paged-query';
import { getOrdersKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useOrderList(query: OrderListQuery): PagedQuery<OrderSummary> {
  const api = useApi();
  return usePagedQuery(getOrdersKey('list', query), (cursor) =>
    api.listOrders({ query: { ...query, cursor } }),
  );
}
