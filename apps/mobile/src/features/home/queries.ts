import type { FrequentRoute, OrderOverview } from '@coldchain/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOrdersKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useOrderOverview(): UseQueryResult<OrderOverview> {
  const api = useApi();
  return useQuery({ queryKey: getOrdersKey('overview'), queryFn: () => api.getOrderOverview() });
}

export function useFrequentRoutes(): UseQueryResult<FrequentRoute[]> {
  const api = useApi();
  return useQuery({
    queryKey: getOrdersKey('frequent-routes'),
    queryFn: () => api.listFrequentRoutes(),
  });
}
