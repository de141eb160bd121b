import type { Assignment } from '@coldchain/contract';
import { useQuery } from '@tanstack/react-query';

import { getOrderKey } from '../../api/query-cache';
import { useApi } from '../../api/services';

/** Oldest first. Empty until they have loaded. */
export function useAssignments(orderId: string): Assignment[] {
  const api = useApi();
  const query = useQuery({
    queryKey: getOrderKey(orderId, 'assignments'),
    queryFn: () => api.listAssignments({ params: { orderId } }),
  });
  return query.data ?? [];
}
