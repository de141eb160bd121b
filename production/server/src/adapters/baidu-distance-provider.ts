import { HOUR, type Leg } from '@coldchain/domain';
import type { DistanceProvider } from '@coldchain/server';
import { LRUCache } from 'lru-cache';

import { formatPoint, type BaiduClient } from './baidu-client';

const MAX_CACHED_LEGS = 10_000;
const CACHE_IDLE_TIMEOUT = 2 * HOUR;
/** Baidu's tactic for pricing. It ignores traffic, so every process gets the same distance. */
const SHORTEST_ROUTE_TACTIC = '2';

type LegEndpoints = Record<'origin' | 'destination', string>;

interface DrivingReply {
  /** `distance` is in meters and `duration` in seconds. */
  result?: { routes?: { distance: number; duration: number }[] };
}

async function fetchLeg(client: BaiduClient, endpoints: LegEndpoints): Promise<Leg> {
  const { result } = await client.sendRequest<DrivingReply>('/direction/v2/driving', {
    ...endpoints,
    coord_type: 'bd09ll',
    tactics: SHORTEST_ROUTE_TACTIC,
  });

  const route = result?.routes?.[0];
  if (!route || !Number.isFinite(route.distance) || !Number.isFinite(route.duration)) {
    throw new Error('Baidu returned no route with a numeric distance and duration');
  }
  return { distanceKm: route.distance / 1000, durationSec: route.duration, estimated: false };
}

/** Caches each leg, so that an order is priced on the same distance as its quote. */
export function createBaiduDistanceProvider(client: BaiduClient): DistanceProvider {
  const cache = new LRUCache<string, Leg, LegEndpoints>({
    max: MAX_CACHED_LEGS,
    ttl: CACHE_IDLE_TIMEOUT,
    updateAgeOnGet: true,
    fetchMethod: (_key, _staleLeg, { context }) => fetchLeg(client, context),
  });

  return {
    measureLeg(from, to) {
      const endpoints = { origin: formatPoint(from), destination: formatPoint(to) };
      return cache.forceFetch(JSON.stringify(endpoints), { context: endpoints });
    },
  };
}
