/** Whether an order will reach its last stop by `latestArrivalAt`. */
import clamp from 'lodash/clamp';

import type { OrderStatus } from '../booking/orders/order-status';
import { HANDLING_DURATION } from '../booking/orders/shipment';
import { SECONDS_PER_STRAIGHT_LINE_KM } from '../booking/places/distance';
import { addRestTime } from '../booking/places/truck-pace';
import { computeArrivalTime } from '../booking/timetable/departures';
import { computeHaversineKm, type Point } from '../common/geometry';
import { addMs, getElapsedMs, MINUTE, SECOND, toInstant, type Instant } from '../common/time';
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

export interface AssumedLocation extends TimedPoint {
  /** False if the vehicle has sent no position for the order. */
  isTracked: boolean;
}

/** A vehicle without a `position` is taken to be at its last reported step, or else at the pickup. */
export function getAssumedLocation(
  trip: TripProgress & { timeline: { status: OrderStatus; at: Instant }[] },
  position: TimedPoint | null,
): AssumedLocation {
  const departedAt = trip.timeline.find(({ status }) => status === 'in_transit')?.at;
  const origin = position ?? { ...trip.pickup, at: departedAt ?? toInstant(0) };
  return { ...getLastKnownLocation(trip, origin), isTracked: position !== null };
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

/**
 * When a vehicle is taken to leave its stale `location`. One whose positions have stopped may be
 * standing still. One that never sent any keeps its pace, and once overdue needs as long again.
 */
function estimateLegStart(
  { status, stops, departure }: TripProgress,
  location: AssumedLocation,
  travelSec: number,
  now: Instant,
): Instant {
  const isAtStop = stops.some(({ arrivedAt, unloadedAt }) => arrivedAt && !unloadedAt);
  if (location.isTracked || status !== 'in_transit' || isAtStop) return now;

  const dueAt = computeArrivalTime(location.at, travelSec, departure);
  const overdueMs = Math.max(0, getElapsedMs(dueAt, now));
  return addMs(dueAt, 2 * overdueMs - travelSec * SECOND);
}

export function assessArrival(
  trip: TripProgress & { latestArrivalAt: Instant },
  location: AssumedLocation,
  travelTimesSec: readonly number[],
  now: Instant,
): ArrivalAssessment {
  const { latestArrivalAt, pickedUpAt, windowStart } = trip;
  const isSilent = isPositionStale(location.at, now);
  const [travelSec = 0] = travelTimesSec;
  const positionAt = isSilent ? estimateLegStart(trip, location, travelSec, now) : location.at;
  const times = { positionAt, now };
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
