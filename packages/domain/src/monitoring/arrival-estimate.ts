import type { OrderStatus } from '../booking/orders/order-status';
import { HANDLING_DURATION } from '../booking/orders/shipment';
import { computeArrivalTime, type Departure } from '../booking/timetable/departures';
import { computeHaversineKm, type Point } from '../common/geometry';
import { addMs, MINUTE, SECOND, toInstant, type Instant } from '../common/time';
import type { TimedPoint } from './position-filter';

const POSITION_TIMEOUT = 15 * MINUTE;

export interface TripProgress {
  status: OrderStatus;
  departure?: Departure | null;
  pickup: Point;
  windowStart: Instant;
  pickedUpAt: Instant | null;
  stops: { seq: number; address: Point; arrivedAt: Instant | null; unloadedAt: Instant | null }[];
}

/** A point that the vehicle has not reached yet. */
export interface Waypoint {
  /** Null for the pickup. */
  stopSeq: number | null;
  point: Point;
}

export interface StopArrival {
  stopSeq: number;
  arrivalAt: Instant;
}

export function listRemainingWaypoints({ pickup, pickedUpAt, stops }: TripProgress): Waypoint[] {
  const stopWaypoints = stops
    .filter(({ arrivedAt }) => arrivedAt === null)
    .map(({ seq, address }) => ({ stopSeq: seq, point: address }));
  return pickedUpAt ? stopWaypoints : [{ stopSeq: null, point: pickup }, ...stopWaypoints];
}

/** Returns `position`, or the pickup or stop at which the carrier reported progress after it. */
export function getLastKnownLocation(
  { pickup, pickedUpAt, stops }: TripProgress,
  position: TimedPoint,
): TimedPoint {
  const visits = [
    { point: pickup, at: pickedUpAt },
    ...stops.map((stop) => ({ point: stop.address, at: stop.unloadedAt ?? stop.arrivedAt })),
  ];
  const laterVisits = visits.flatMap(({ point, at }) =>
    at !== null && at > position.at ? [{ ...point, at }] : [],
  );
  return laterVisits.at(-1) ?? position;
}

export function isPositionStale(positionAt: Instant, now: Instant): boolean {
  return addMs(positionAt, POSITION_TIMEOUT) <= now;
}

/** The share of the straight line from `origin` to `destination` that is left at `position`. */
export function computeRemainingShare(origin: Point, position: Point, destination: Point): number {
  const totalKm = computeHaversineKm(origin, destination);
  const remainingKm = computeHaversineKm(position, destination);
  return remainingKm < totalKm ? remainingKm / totalKm : 1;
}

/** A line's load keeps to the timetable until its departure is due and its vehicle has left. */
function getEarliestStopArrival(
  { status, departure }: TripProgress,
  travelSec: number,
  now: Instant,
): Instant {
  if (!departure || (status === 'in_transit' && departure.departsAt <= now)) return now;
  return computeArrivalTime(departure.departsAt, travelSec, departure);
}

/** `legDurationsSec` holds the travel time to each of `listRemainingWaypoints(trip)`. */
export function estimateArrivals(
  trip: TripProgress,
  legDurationsSec: readonly number[],
  { positionAt, now }: { positionAt: Instant; now: Instant },
): StopArrival[] {
  const currentStop = trip.stops.find(({ arrivedAt, unloadedAt }) => arrivedAt && !unloadedAt);
  const handlingEndMs = currentStop?.arrivedAt
    ? Date.parse(currentStop.arrivedAt) + HANDLING_DURATION
    : 0;

  const arrivals: StopArrival[] = [];
  let departureMs = Math.max(Date.parse(positionAt), handlingEndMs);

  for (const [index, { stopSeq }] of listRemainingWaypoints(trip).entries()) {
    const travelSec = legDurationsSec[index] ?? 0;
    const earliestAt =
      stopSeq === null ? trip.windowStart : getEarliestStopArrival(trip, travelSec, now);
    const arrivalMs = Math.max(
      departureMs + travelSec * SECOND,
      Date.parse(earliestAt),
      Date.parse(now),
    );

    if (stopSeq !== null) arrivals.push({ stopSeq, arrivalAt: toInstant(arrivalMs) });
    departureMs = arrivalMs + HANDLING_DURATION;
  }
  return arrivals;
}
