import {
  addMs,
  addRestTimeToLegs,
  computeRemainingShare,
  computeTruckDrivingSec,
  estimateStraightLineLeg,
  isReachable,
  listLegEndpoints,
  listRemainingWaypoints,
  MINUTE,
  type Instant,
  type Point,
  type TimedPoint,
} from '@coldchain/domain';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../../platform/context';
import type { MapService, OrderRow } from '../../booking';

const MEASUREMENT_LIFETIME = 10 * MINUTE;
const MAX_CACHED_ORDERS = 20_000;

/** The driving times from `origin` through the waypoints that were left at the time. */
interface Measurement {
  origin: TimedPoint;
  waypointsKey: string;
  expiresAt: Instant;
  durationsSec: Promise<number>[];
}

/** Resolves with the seconds, rests included, to each of `listRemainingWaypoints(order)`. */
export type TravelTimeSource = (order: OrderRow, location: TimedPoint) => Promise<number[]>;

/**
 * Reuses the distance provider's answer for `MEASUREMENT_LIFETIME`. Meanwhile the first leg shrinks
 * with the straight-line distance.
 */
export function createTravelTimeSource({ clock }: Context, maps: MapService): TravelTimeSource {
  const measurements = new LRUCache<string, Measurement>({ max: MAX_CACHED_ORDERS });

  function getMeasurement(orderId: string, origin: TimedPoint, points: Point[]): Measurement {
    const now = clock.now();
    const cached = measurements.get(orderId);
    const waypointsKey = points.map(({ lat, lng }) => [lat, lng]).join();
    const isOnSameLeg = cached?.waypointsKey === waypointsKey && isReachable(cached.origin, origin);
    if (isOnSameLeg && cached.expiresAt > now) return cached;

    const durationsSec = listLegEndpoints<Point>(origin, points).map(([from, to]) =>
      maps
        .measureLeg({ kind: 'arrival', id: orderId }, from, to)
        .catch(() => estimateStraightLineLeg(from, to))
        .then(computeTruckDrivingSec),
    );
    const measurement = {
      origin,
      waypointsKey,
      expiresAt: addMs(now, MEASUREMENT_LIFETIME),
      durationsSec,
    };
    measurements.set(orderId, measurement);
    return measurement;
  }

  return async (order, location) => {
    const points = listRemainingWaypoints(order).map(({ point }) => point);
    if (!points[0]) return [];

    const { origin, durationsSec } = getMeasurement(order.id, location, points);
    const [firstLegSec = 0, ...laterLegsSec] = await Promise.all(durationsSec);
    const remainingSec = firstLegSec * computeRemainingShare(origin, location, points[0]);
    return addRestTimeToLegs([remainingSec, ...laterLegsSec]);
  };
}
