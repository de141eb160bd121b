import type { Order } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getOrderKey, TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useApi } from '../../api/services';

const POLL_INTERVAL_MS = 5 * SECOND;

/**
 * Undefined while the count is unknown. Only the visible order polls, because an event per offer
 * would flood a shipper who has many waiting orders.
 */
export function useOpenOfferCount({ id: orderId, status, matchNotice }: Order): number | undefined {
  const api = useApi();
  const isFocused = useIsFocused();

  const { data, isError, isPaused } = useQuery({
    queryKey: getOrderKey(orderId, 'match-progress'),
    queryFn: () => api.getMatchProgress({ params: { orderId } }),
    enabled: isFocused && status === 'pending_match' && matchNotice !== 'window_passed',
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    ...TRANSIENT_QUERY_OPTIONS,
  });
  return isError || isPaused ? undefined : data?.openOfferCount;
}
