/** An order's latest readings and position: fetched once, then updated by the socket. */
import type { Conditions, Position } from '@coldchain/contract';
import { getLatestPerSensor, type Reading } from '@coldchain/domain';
import { replaceEqualDeep, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useEffect } from 'react';

import { getOrderKey, refreshQueries } from '../../api/query-cache';
import { useApi, useLiveEvents, useServices } from '../../api/services';

const getConditionsKey = (orderId: string): QueryKey => getOrderKey(orderId, 'conditions');

/** Keeps the newest of each value, so a slow response or a late upload never moves time backward. */
function mergeConditions(cached: Conditions | undefined, incoming: Conditions): Conditions {
  return replaceEqualDeep(cached, {
    latestReadings: getLatestPerSensor([
      ...(cached?.latestReadings ?? []),
      ...incoming.latestReadings,
    ]),
    position: maxBy([cached?.position, incoming.position], 'at') ?? null,
  });
}

function useConditions<Field extends keyof Conditions>(
  orderId: string,
  field: Field,
): Conditions[Field] | undefined {
  const api = useApi();

  return useQuery({
    queryKey: getConditionsKey(orderId),
    queryFn: async ({ client, queryKey }) => {
      const fetched = await api.getConditions({ params: { orderId } });
      return mergeConditions(client.getQueryData(queryKey), fetched);
    },
    meta: { isStreamed: true },
    select: (conditions) => conditions[field],
  }).data;
}

export function useLatestReadings(orderId: string): Reading[] | undefined {
  return useConditions(orderId, 'latestReadings');
}

export function usePosition(orderId: string): Position | null {
  return useConditions(orderId, 'position') ?? null;
}

/** Subscribes to the order's telemetry. The calling component does not render on an update. */
export function useLiveConditions(orderId: string): void {
  const { liveClient } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getConditionsKey(orderId);

  useEffect(() => liveClient.subscribeToOrder(orderId), [liveClient, orderId]);

  useLiveEvents((event) => {
    if (!('orderId' in event) || event.orderId !== orderId) return;

    const applyUpdate = (update: Conditions): void =>
      void queryClient.setQueryData<Conditions>(queryKey, (cached) =>
        mergeConditions(cached, update),
      );

    if (event.type === 'subscribed') void refreshQueries(queryClient, queryKey);
    if (event.type === 'reading') applyUpdate({ latestReadings: [event], position: null });
    if (event.type === 'position') applyUpdate({ latestReadings: [], position: event });
  });
}
