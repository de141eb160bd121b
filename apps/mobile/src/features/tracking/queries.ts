import { hasErrorCode, type ApiClient, type TrackedDelivery } from '@coldchain/contract';
import { MINUTE, SECOND, type TemperatureRecord } from '@coldchain/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import { createAppClient } from '../../api/app-client';
import { syncServerTimeAtom } from '../../api/server-clock';
import { useServices } from '../../api/services';

const DELIVERY_POLL_INTERVAL_MS = 5 * SECOND;

/** A client that sends the link's token instead of the session's. */
export function useTrackingApi(token: string): ApiClient {
  const { apiUrl } = useServices();
  const onServerTime = useSetAtom(syncServerTimeAtom);

  return useMemo(
    () =>
      createAppClient({ baseUrl: apiUrl, getToken: () => encodeURIComponent(token), onServerTime }),
    [apiUrl, token, onServerTime],
  );
}

export function useTrackedDelivery(token: string): UseQueryResult<TrackedDelivery> {
  const api = useTrackingApi(token);

  return useQuery({
    queryKey: ['tracking', token],
    queryFn: () => api.getTrackedDelivery(),
    refetchInterval: ({ state }) =>
      !hasErrorCode(state.error, 'unauthorized') && DELIVERY_POLL_INTERVAL_MS,
    meta: { isTransient: true },
  });
}

export function useTrackedTemperature(
  token: string,
  { unloadedAt, latestReadings }: TrackedDelivery,
): UseQueryResult<TemperatureRecord> {
  const api = useTrackingApi(token);

  return useQuery({
    // The first reading and the unloading each change the key, and so load the record at once.
    queryKey: ['tracking', token, 'temperature', latestReadings.length, unloadedAt],
    queryFn: () => api.getTrackedTemperature(),
    placeholderData: keepPreviousData,
    refetchInterval: unloadedAt === null && MINUTE,
    meta: { isTransient: true },
  });
}
