import type { AcknowledgementRequest, AlertRecord } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { getOrderKey, getOrdersKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { useApi } from '../../api/services';

const getAlertsKey = (orderId: string): QueryKey => getOrderKey(orderId, 'alerts');

export function isAlertOpen({ acknowledgedAt }: AlertRecord): boolean {
  return acknowledgedAt === null;
}

export function useOrderAlerts(orderId: string): UseQueryResult<AlertRecord[]> {
  const api = useApi();
  return useQuery({
    queryKey: getAlertsKey(orderId),
    queryFn: () => api.listOrderAlerts({ params: { orderId } }),
  });
}

export function useAcknowledgeAlerts(
  orderId: string,
): UseMutationResult<AlertRecord[], Error, AcknowledgementRequest> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) =>
      sendIdempotentRequest(() => api.acknowledgeAlerts({ params: { orderId }, body })),
    onSuccess(alerts) {
      queryClient.setQueryData(getAlertsKey(orderId), alerts);
      void refreshQueries(queryClient, getOrdersKey());
      // Acknowledging an alert marks its message as read.
      void refreshQueries(queryClient, getResourceKey('inbox'));
    },
  });
}
