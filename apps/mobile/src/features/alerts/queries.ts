import type { AcknowledgementRequest, AlertNotification, AlertRecord } from '@coldchain/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { getOrderKey, getOrdersKey, getResourceKey, refreshQueries } from '../../api/query-cache';
import { createRefreshQueue } from '../../api/refresh-queue';
import { useApi, useLiveEvents } from '../../api/services';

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

/** A new alert refetches it through the order's key, and an SMS or a call through a `change` event. */
export function useAlertNotifications(orderId: string): UseQueryResult<AlertNotification[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queueRefresh = useMemo(() => createRefreshQueue(queryClient), [queryClient]);
  const queryKey = getOrderKey(orderId, 'alertNotifications');

  useLiveEvents((event) => {
    if (event.type === 'change' && event.resource === 'alertNotifications') queueRefresh(queryKey);
  });
  return useQuery({
    queryKey,
    queryFn: () => api.listAlertNotifications({ params: { orderId } }),
    // While it is not mounted, it misses those events.
    staleTime: 0,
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
