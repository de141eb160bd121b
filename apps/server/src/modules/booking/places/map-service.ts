import type { PlaceSuggestion } from '@coldchain/contract';
import { DAY, type Leg, type Point } from '@coldchain/domain';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import type { MapPort } from '../../../ports';
import { consumeMapBudget, type MapCaller } from './map-budget';

const MAX_CACHED_LEGS = 20_000;
const MAX_CACHED_LOOKUPS = 2000;

/** Calls the map ports, through a cache and the daily budget if they have a `dailyQuota`. */
export interface MapService {
  measureLeg(caller: MapCaller, from: Point, to: Point): Promise<Leg>;
  searchPlaces(caller: MapCaller, text: string, cityCode?: string): Promise<PlaceSuggestion[]>;
  reverseGeocode(caller: MapCaller, point: Point): Promise<{ place: PlaceSuggestion | null }>;
}

type CachedCall<Result> = (
  caller: MapCaller,
  keyParts: unknown[],
  callPort: () => Promise<Result>,
) => Promise<Result>;

/** Concurrent calls with equal `keyParts` share one port call. A failure is not cached. */
function createCachedCall<Result extends object>(
  context: Context,
  serviceName: string,
  port: MapPort,
  maxEntryCount: number,
): CachedCall<Result> {
  const cache = new LRUCache<string, Result, () => Promise<Result>>({
    max: maxEntryCount,
    ttl: DAY,
    fetchMethod: (_key, _staleResult, { context: callPort }) =>
      callExternalService(context, serviceName, callPort),
  });

  return async (caller, keyParts, callPort) => {
    const { dailyQuota } = port;
    if (dailyQuota === undefined) return callExternalService(context, serviceName, callPort);

    const key = JSON.stringify(keyParts);
    if (!cache.has(key)) await consumeMapBudget(context, caller, serviceName, dailyQuota);
    return cache.forceFetch(key, { context: callPort });
  };
}

export function createMapService(context: Context): MapService {
  const { distanceProvider, geocoder } = context;
  const callRouting = createCachedCall<Leg>(context, 'Routing', distanceProvider, MAX_CACHED_LEGS);
  const callSearch = createCachedCall<PlaceSuggestion[]>(
    context,
    'Place search',
    geocoder,
    MAX_CACHED_LOOKUPS,
  );
  const callReverseGeocoding = createCachedCall<{ place: PlaceSuggestion | null }>(
    context,
    'Reverse geocoding',
    geocoder,
    MAX_CACHED_LOOKUPS,
  );

  return {
    measureLeg: (caller, from, to) =>
      callRouting(caller, [from.lat, from.lng, to.lat, to.lng], () =>
        distanceProvider.measureLeg(from, to, caller.kind),
      ),
    searchPlaces: (caller, text, cityCode) =>
      callSearch(caller, [text, cityCode], () =>
        geocoder.searchPlaces(text, cityCode, caller.kind),
      ),
    reverseGeocode: (caller, point) =>
      callReverseGeocoding(caller, [point.lat, point.lng], async () => ({
        place: await geocoder.reverseGeocode(point, caller.kind),
      })),
  };
}
