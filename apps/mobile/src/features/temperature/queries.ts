import { getReportFileName, type ExcursionHistory, type Order } from '@coldchain/contract';
import { isOnBoard, MINUTE, SECOND, type TemperatureRecord } from '@coldchain/domain';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { getOrderKey } from '../../api/query-cache';
import { useServerTime } from '../../api/server-clock';
import { useApi, useServices } from '../../api/services';
import { useLanguage } from '../../i18n/language';
import { shareFile } from '../../platform/share-file';
import { resolveRange, type RangeSelection } from './range-selection';

const LIVE_REFRESH_INTERVAL_MS = 5 * SECOND;

const getTemperatureKey = (orderId: string, ...parts: unknown[]): QueryKey =>
  getOrderKey(orderId, 'temperature', ...parts);

/** Polls while goods are on board, because a sensor that goes offline sends no event. */
function getRefetchOptions({ status }: Order): {
  staleTime: number;
  refetchInterval: number | false;
} {
  return { staleTime: 0, refetchInterval: isOnBoard(status) && MINUTE };
}

/** Only the whole trip is stored for offline use. */
export function useTemperatureRecord(
  order: Order,
  selection: RangeSelection,
): UseQueryResult<TemperatureRecord> {
  const api = useApi();
  const now = useServerTime();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: getTemperatureKey(order.id, 'record', selection),
    queryFn: () =>
      api.getTemperatureRecord({
        params: { orderId: order.id },
        query: resolveRange(selection, order.unloadedAt ?? now),
      }),
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...getRefetchOptions(order),
    ...(selection.kind !== 'trip' && { gcTime: MINUTE, meta: { isTransient: true } }),
  });
}

export function useExcursionHistory(order: Order): UseQueryResult<ExcursionHistory> {
  const api = useApi();

  return useQuery({
    queryKey: getTemperatureKey(order.id, 'excursions'),
    queryFn: () => api.getExcursionHistory({ params: { orderId: order.id } }),
    ...getRefetchOptions(order),
  });
}

/**
 * A request in progress may predate the change, so another follows it. Cancelling it instead would
 * let none complete on a connection that is slower than `LIVE_REFRESH_INTERVAL_MS`.
 */
async function refetchWhenIdle(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const joinOrStartFetch = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });

  if (queryClient.isFetching({ queryKey }) > 0) await joinOrStartFetch();
  await joinOrStartFetch();
}

/** Refetches the order's record and excursions as readings arrive, throttled. */
export function useLiveTemperature(orderId: string): void {
  const { liveClient } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => liveClient.subscribeToOrder(orderId), [liveClient, orderId]);

  useEffect(() => {
    const refetchRecord = (): void => void refetchWhenIdle(queryClient, getTemperatureKey(orderId));
    const refetchThrottled = throttle(refetchRecord, LIVE_REFRESH_INTERVAL_MS);
    const removeListener = liveClient.addListener((event) => {
      if (!('orderId' in event) || event.orderId !== orderId) return;
      if (event.type === 'subscribed') refetchRecord();
      if (event.type === 'reading') refetchThrottled();
    });

    return () => {
      removeListener();
      refetchThrottled.cancel();
    };
  }, [liveClient, queryClient, orderId]);
}

export function useShareRecord(order: Order): UseMutationResult<void, Error, 'csv' | 'pdf'> {
  const api = useApi();
  const language = useLanguage();

  return useMutation({
    async mutationFn(format) {
      const downloadFile = format === 'csv' ? api.getTemperatureCsv : api.getTemperatureReport;
      const response = await downloadFile({ params: { orderId: order.id }, query: { language } });
      await shareFile(response, getReportFileName(order.number, format));
    },
  });
}
