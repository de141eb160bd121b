import type { DistanceProvider } from '@coldchain/server';

import { formatPoint, type BaiduClient } from './baidu-client';

/** Baidu's tactic for pricing. It ignores traffic, so every process gets the same distance. */
const SHORTEST_ROUTE_TACTIC = '2';

interface DrivingReply {
  /** `distance` is in meters and `duration` in seconds. */
  result?: { routes?: { distance: number; duration: number }[] };
}

export function createBaiduDistanceProvider(
  client: BaiduClient,
  dailyQuota: number,
): DistanceProvider {
  return {
    dailyQuota,

    async measureLeg(from, to, callerKind) {
      const { result } = await client.sendRequest<DrivingReply>(
        '/direction/v2/driving',
        {
          origin: formatPoint(from),
          destination: formatPoint(to),
          coord_type: 'bd09ll',
          tactics: SHORTEST_ROUTE_TACTIC,
        },
        callerKind,
      );

      const route = result?.routes?.[0];
      if (!route || !Number.isFinite(route.distance) || !Number.isFinite(route.duration)) {
        throw new Error('Baidu returned no route with a numeric distance and duration');
      }
      return { distanceKm: route.distance / 1000, durationSec: route.duration, estimated: false };
    },
  };
}
