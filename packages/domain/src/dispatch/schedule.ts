/** When and where its orders occupy a vehicle. */
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { HANDLING_DURATION } from '../booking/orders/shipment';
import { SECONDS_PER_STRAIGHT_LINE_KM } from '../booking/places/distance';
import { addRestTime } from '../booking/places/truck-pace';
import {
  computeArrivalTime,
  type Departure,
  type PickupPlan,
} from '../booking/timetable/departures';
import { computeHaversineKm, type Point } from '../common/geometry';
import { addMs, getElapsedMs, SECOND, type Instant } from '../common/time';

export interface ScheduledOrder extends PickupPlan {
  pickup: Point;
  stops: { address: Point }[];
  /** The driving time from the pickup to the last stop. */
  durationSec: number;
  pickedUpAt?: Instant | null;
  departedAt?: Instant | null;
}

export interface SchedulePoint extends Point {
  at: Instant;
}

export interface BookedPeriod {
  start: SchedulePoint;
  end: SchedulePoint;
}

/** The end of the last unloading. */
export function estimateTripEnd(
  trip: { durationSec: number; stops: readonly unknown[]; departure?: Departure | null },
  readyAt: Instant,
): Instant {
  const { durationSec, stops, departure } = trip;
  const arrivesAt = computeArrivalTime(readyAt, durationSec, departure);
  return addMs(arrivesAt, stops.length * HANDLING_DURATION);
}

/** Until the vehicle departs, loading is assumed to begin at the end of the pickup window. */
export function estimateBookedPeriod(order: ScheduledOrder): BookedPeriod {
  const { pickup, stops, windowStart, windowEnd, pickedUpAt, departedAt } = order;
  const destination = stops.at(-1)?.address ?? pickup;
  const loadedAt = addMs(windowEnd, HANDLING_DURATION);
  const endAt = estimateTripEnd(order, departedAt ?? max([loadedAt, pickedUpAt]) ?? loadedAt);

  return {
    start: { lat: pickup.lat, lng: pickup.lng, at: pickedUpAt ?? windowStart },
    end: { lat: destination.lat, lng: destination.lng, at: endAt },
  };
}

/** Merges the periods of `orders` that overlap. The earliest period is first. */
export function listBookedPeriods<Order extends ScheduledOrder>(
  orders: readonly Order[],
): (BookedPeriod & { orders: Order[] })[] {
  const periods = orders.map((order) => ({ ...estimateBookedPeriod(order), orders: [order] }));
  const mergedPeriods: typeof periods = [];

  for (const period of sortBy(periods, ({ start }) => start.at)) {
    const previous = mergedPeriods.at(-1);
    if (!previous || previous.end.at <= period.start.at) {
      mergedPeriods.push(period);
      continue;
    }
    previous.orders.push(...period.orders);
    if (period.end.at > previous.end.at) previous.end = period.end;
  }
  return mergedPeriods;
}

export function canTravelInTime(from: SchedulePoint, to: SchedulePoint): boolean {
  const travelSeconds = addRestTime(computeHaversineKm(from, to) * SECONDS_PER_STRAIGHT_LINE_KM);
  return travelSeconds <= getElapsedMs(from.at, to.at) / SECOND;
}
