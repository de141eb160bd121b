/** When a load arrives, by its booking alone. */
import max from 'lodash/max';
import sum from 'lodash/sum';

import { addMs, MINUTE, SECOND, type Instant, type TimeRange } from '../../common/time';
import { computeArrivalTime, type PickupPlan } from '../timetable/departures';
import { hasTripEnded, type OrderStatus } from './order-status';
import { HANDLING_DURATION } from './shipment';

/** A longer delay at one stop outdates the forecasts of the stops after it. */
const MAX_EARLIER_STOP_DELAY = 30 * MINUTE;

export interface TripPlan extends PickupPlan {
  /** Missing in a reply that an earlier release cached. */
  legDurationsSec?: readonly number[];
}

interface BookedTrip extends TripPlan {
  status: OrderStatus;
  pickedUpAt: Instant | null;
  stops: readonly { arrivedAt: Instant | null }[];
}

/** One range per stop: from loading at `windowStart` to loading at `windowEnd`. */
export function forecastArrivals(plan: TripPlan): TimeRange[] {
  const { windowStart, windowEnd, legDurationsSec = [], departure } = plan;
  if (departure) {
    const loadedAt = addMs(windowStart, HANDLING_DURATION);
    const arrivalAt = computeArrivalTime(loadedAt, sum(legDurationsSec), departure);
    return [{ from: arrivalAt, to: arrivalAt }];
  }

  return legDurationsSec.map((_, index) => {
    const legCount = index + 1;
    const travelMs = sum(legDurationsSec.slice(0, legCount)) * SECOND;
    const tripMs = Math.ceil(travelMs / MINUTE) * MINUTE + legCount * HANDLING_DURATION;
    return { from: addMs(windowStart, tripMs), to: addMs(windowEnd, tripMs) };
  });
}

/** From the pickup, or from what is left of the window. Null once events have outdated it. */
export function findStopForecast(
  trip: BookedTrip,
  stop: { seq: number; arrivedAt: Instant | null },
  now: Instant,
): TimeRange | null {
  const { status, pickedUpAt, windowStart, windowEnd } = trip;
  if (hasTripEnded(status) || stop.arrivedAt || (!pickedUpAt && windowEnd < now)) return null;

  const loadingAt = pickedUpAt && addMs(pickedUpAt, -HANDLING_DURATION);
  const forecasts = forecastArrivals({
    ...trip,
    windowStart: loadingAt ?? max([windowStart, now]) ?? now,
    windowEnd: loadingAt ?? windowEnd,
  });
  const isEarlierStopLate = forecasts.slice(0, stop.seq - 1).some(({ to }, index) => {
    const arrivalAt = trip.stops[index]?.arrivedAt ?? now;
    return arrivalAt > addMs(to, MAX_EARLIER_STOP_DELAY);
  });
  const forecast = forecasts[stop.seq - 1];
  return forecast && forecast.to > now && !isEarlierStopLate ? forecast : null;
}
