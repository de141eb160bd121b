import type { Receipt } from '@coldchain/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOrderKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

export function useReceipts(orderId: string): UseQueryResult<Receipt[]> {
  const api = useApi();
  return useQuery({
    queryKey: getOrderKey(orderId, 'receipts'),
    queryFn: () => api.listReceipts({ params: { orderId } }),
  });
}
