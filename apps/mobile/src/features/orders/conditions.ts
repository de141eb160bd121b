/** An order's latest readings and position: fetched once, then updated by the socket. */
import type { Conditions, Position } from '@coldchain/contract';
import { addReadings, type SensorConditions } from '@coldchain/domain';
import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import { useEffect } from 'react';

import { getOrderKey, refreshQueries } from '../../api/query-cache';
import { useApi, useLiveEvents, useServices } from '../../api/services';

const NO_CONDITIONS: Conditions = { latestReadings: [], position: null };

const getConditionsKey = (orderId: string): QueryKey => getOrderKey(orderId, 'conditions');

/** Keeps the newest of each value, so a slow response or a late upload never moves time backward. */
function mergeConditions(base: Conditions, other: Conditions = NO_CONDITIONS): Conditions {
  return {
    ...addReadings(base, other.latestReadings),
    position: maxBy([base.position, other.position], 'at') ?? null,
  };
}

/** What the socket delivered during a fetch. The reply replaces everything older. */
function selectUpdates(after: Conditions, before: Conditions = NO_CONDITIONS): Conditions {
  return {
    latestReadings: differenceWith(after.latestReadings, before.latestReadings, isEqual),
    position: isEqual(after.position, before.position) ? null : after.position,
  };
}

function useConditions<Selection>(
  orderId: string,
  select: (conditions: Conditions) => Selection,
): Selection | undefined {
  const api = useApi();

  return useQuery({
    queryKey: getConditionsKey(orderId),
    queryFn: async ({ client, queryKey }) => {
      const before = client.getQueryData<Conditions>(queryKey);
      const fetched = await api.getConditions({ params: { orderId } });
      const after = client.getQueryData<Conditions>(queryKey);
      return mergeConditions(fetched, after && selectUpdates(after, before));
    },
    meta: { isStreamed: true },
    select,
  }).data;
}

export function useSensorConditions(orderId: string): SensorConditions | undefined {
  return useConditions(orderId, (conditions) => omit(conditions, 'position'));
}

export function usePosition(orderId: string): Position | null {
  return useConditions(orderId, ({ position }) => position) ?? null;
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
      void queryClient.setQueryData<Conditions>(queryKey, (cached = NO_CONDITIONS) =>
        mergeConditions(cached, update),
      );

    if (event.type === 'subscribed') void refreshQueries(queryClient, queryKey);
    if (event.type === 'reading') applyUpdate({ latestReadings: [event], position: null });
    if (event.type === 'position') applyUpdate({ latestReadings: [], position: event });
  });
}
