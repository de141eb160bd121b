/** Whether an order will reach its last stop by `latestArrivalAt`. */
import clamp from 'lodash/clamp';

import { HANDLING_DURATION } from '../booking/orders/shipment';
import { SECONDS_PER_STRAIGHT_LINE_KM } from '../booking/places/distance';
import { addRestTime } from '../booking/places/truck-pace';
import { computeHaversineKm, type Point } from '../common/geometry';
import { addMs, getElapsedMs, MINUTE, toInstant, type Instant } from '../common/time';
import {
  computeRemainingShare,
  estimateArrivals,
  getLastKnownLocation,
  isPositionStale,
  listRemainingWaypoints,
  type TripProgress,
} from './arrival-estimate';
import type { TimedPoint } from './position-filter';

const MIN_CHECK_INTERVAL = 5 * MINUTE;

export const ARRIVAL_RISKS = ['late_pickup', 'no_position', 'delay'] as const;
export type ArrivalRisk = (typeof ARRIVAL_RISKS)[number];

export interface ArrivalAssessment {
  latestArrivalAt: Instant;
  estimatedAt: Instant;
  risk: ArrivalRisk | null;
  /** Null if only a change to the order can alter `risk`. */
  nextCheckAt: Instant | null;
}

/** A vehicle without a `position` is taken to be at its last reported step, or else at the pickup. */
export function getAssumedLocation(trip: TripProgress, position: TimedPoint | null): TimedPoint {
  return getLastKnownLocation(trip, position ?? { ...trip.pickup, at: toInstant(0) });
}

/** The travel time to each of `listRemainingWaypoints(trip)`, from the booked legs and no map. */
export function approximateTravelTimes(
  trip: TripProgress & { legDurationsSec: readonly number[] },
  location: Point,
): number[] {
  return listRemainingWaypoints(trip).map(({ stopSeq, point }, index) => {
    const legIndex = (stopSeq ?? 0) - 1;
    const bookedSec = trip.legDurationsSec[legIndex] ?? 0;
    if (index > 0) return bookedSec;

    const legStart = trip.stops[legIndex - 1]?.address ?? trip.pickup;
    const extraKm = computeHaversineKm(location, point) - computeHaversineKm(legStart, point);
    return (
      bookedSec * computeRemainingShare(legStart, location, point) +
      addRestTime(Math.max(0, extraKm) * SECONDS_PER_STRAIGHT_LINE_KM)
    );
  });
}

function getRiskKind({ pickedUpAt }: TripProgress, isSilent: boolean): ArrivalRisk {
  if (pickedUpAt === null) return 'late_pickup';
  return isSilent ? 'no_position' : 'delay';
}

/** A vehicle whose `location` is stale is assumed to have stood still since. */
export function assessArrival(
  trip: TripProgress & { latestArrivalAt: Instant },
  location: TimedPoint,
  travelTimesSec: readonly number[],
  now: Instant,
): ArrivalAssessment {
  const { latestArrivalAt, pickedUpAt, windowStart } = trip;
  const isSilent = isPositionStale(location.at, now);
  const times = { positionAt: isSilent ? now : location.at, now };
  const estimatedAt = estimateArrivals(trip, travelTimesSec, times).at(-1)?.arrivalAt ?? now;

  const untilWindowMs = pickedUpAt ? 0 : getElapsedMs(now, windowStart);
  // The pickup is reported after loading, so loading may have been under way since `windowStart`.
  const elapsedLoadingMs = clamp(-untilWindowMs, 0, HANDLING_DURATION);
  const slackMs = getElapsedMs(estimatedAt, latestArrivalAt) + elapsedLoadingMs;
  // A vehicle that drives the wrong way loses two minutes of slack per minute.
  const intervalMs = Math.max(slackMs / 2, untilWindowMs / 2, MIN_CHECK_INTERVAL);
  const isAtRisk = slackMs < 0;

  return {
    latestArrivalAt,
    estimatedAt,
    risk: isAtRisk ? getRiskKind(trip, isSilent) : null,
    nextCheckAt: isAtRisk && latestArrivalAt < now ? null : addMs(now, intervalMs),
  };
}
