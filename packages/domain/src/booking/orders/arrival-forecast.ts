/** When a load arrives, by its booking alone. */
import sum from 'lodash/sum';

import { addMs, SECOND, type Instant, type TimeRange } from '../../common/time';
import { HANDLING_DURATION } from '../../dispatch/schedule';
import type { PickupWindow } from './shipment';

export interface TripPlan extends PickupWindow {
  /** Missing in a reply that an earlier release cached. */
  legDurationsSec?: readonly number[];
  /** Of the consolidated or the market line. */
  departure?: { arrivesAt: Instant } | null;
}

/** One range per stop: from loading at `windowStart` to loading at `windowEnd`. */
export function forecastArrivals(plan: TripPlan): TimeRange[] {
  const { windowStart, windowEnd, legDurationsSec = [], departure } = plan;
  if (departure) return [{ from: departure.arrivesAt, to: departure.arrivesAt }];

  return legDurationsSec.map((_, index) => {
    const legCount = index + 1;
    const tripMs = sum(legDurationsSec.slice(0, legCount)) * SECOND + legCount * HANDLING_DURATION;
    return { from: addMs(windowStart, tripMs), to: addMs(windowEnd, tripMs) };
  });
}
