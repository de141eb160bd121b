import type { StopEstimate } from '@coldchain/contract';
import {
  addMs,
  computeRemainingShare,
  estimateArrivals,
  estimateStraightLineLeg,
  getLastKnownLocation,
  hasTripEnded,
  isPositionStale,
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
import { findLatestPosition } from '../telemetry/conditions';

const MEASUREMENT_LIFETIME = 10 * MINUTE;
const MAX_CACHED_ORDERS = 20_000;

/** The driving times from `origin` through the waypoints that were left at the time. */
interface Measurement {
  origin: TimedPoint;
  waypointsKey: string;
  expiresAt: Instant;
  durationsSec: Promise<number>[];
}

export type ArrivalEstimator = (context: Context, order: OrderRow) => Promise<StopEstimate[]>;

/**
 * The distance provider is called only when an estimate is requested, and its answer is reused for
 * `MEASUREMENT_LIFETIME`. Meanwhile the first leg shrinks with the straight-line distance.
 */
export function createArrivalEstimator(maps: MapService): ArrivalEstimator {
  const measurements = new LRUCache<string, Measurement>({ max: MAX_CACHED_ORDERS });

  function getMeasurement(
    context: Context,
    orderId: string,
    origin: TimedPoint,
    points: Point[],
  ): Measurement {
    const now = context.clock.now();
    const cached = measurements.get(orderId);
    const waypointsKey = points.map(({ lat, lng }) => [lat, lng]).join();
    const isOnSameLeg = cached?.waypointsKey === waypointsKey && isReachable(cached.origin, origin);
    if (isOnSameLeg && cached.expiresAt > now) return cached;

    const durationsSec = listLegEndpoints<Point>(origin, points).map(async ([from, to]) => {
      const leg = await maps
        .measureLeg({ kind: 'arrival', id: orderId }, from, to)
        .catch(() => estimateStraightLineLeg(from, to));
      return leg.durationSec;
    });
    const measurement = {
      origin,
      waypointsKey,
      expiresAt: addMs(now, MEASUREMENT_LIFETIME),
      durationsSec,
    };
    measurements.set(orderId, measurement);
    return measurement;
  }

  return async (context, order) => {
    const points = listRemainingWaypoints(order).map(({ point }) => point);
    const position = hasTripEnded(order.status) ? null : await findLatestPosition(context, order);
    if (!position || !points[0]) return [];

    const location = getLastKnownLocation(order, position);
    const { origin, durationsSec } = getMeasurement(context, order.id, location, points);
    const [firstLegSec = 0, ...laterLegsSec] = await Promise.all(durationsSec);
    const remainingSec = firstLegSec * computeRemainingShare(origin, location, points[0]);

    const times = { positionAt: location.at, now: context.clock.now() };
    return estimateArrivals(order, [remainingSec, ...laterLegsSec], times).map((arrival) => ({
      ...arrival,
      positionAt: position.at,
      isPositionStale: isPositionStale(position.at, times.now),
    }));
  };
}
