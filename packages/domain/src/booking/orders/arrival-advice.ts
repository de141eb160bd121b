import min from 'lodash/min';

import { addMs, getElapsedMs, type Instant } from '../../common/time';
import { forecastArrivals, type TripPlan } from './arrival-forecast';
import { suggestEarliestWindow } from './shipment';

interface ArrivalAdvice {
  /** Only `earlyLoading` keeps the plan. */
  remedy: 'earlyLoading' | 'earlierPickup' | 'fasterService' | 'laterArrival';
  /** When a dedicated vehicle must start loading. */
  latestLoadingAt: Instant;
  /** Of the plan, or with `laterArrival` of any plan. */
  earliestArrivalAt: Instant;
}

/** What it takes to meet `latestArrivalAt`. Null if any pickup within the window of `plan` does. */
export function findArrivalAdvice(
  plan: TripPlan,
  latestArrivalAt: Instant,
  now: Instant,
): ArrivalAdvice | null {
  const fastestPlan = { ...plan, ...suggestEarliestWindow(now), departure: null };
  const forecast = forecastArrivals(plan).at(-1);
  const fastestAt = forecastArrivals(fastestPlan).at(-1)?.from;
  if (!forecast || !fastestAt || forecast.to <= latestArrivalAt) return null;

  const times = {
    latestLoadingAt: addMs(fastestPlan.windowStart, getElapsedMs(fastestAt, latestArrivalAt)),
    earliestArrivalAt: forecast.from,
  };
  if (forecast.from <= latestArrivalAt) return { ...times, remedy: 'earlyLoading' };
  if (fastestAt <= latestArrivalAt) {
    return { ...times, remedy: plan.departure ? 'fasterService' : 'earlierPickup' };
  }
  const earliestArrivalAt = min([fastestAt, forecast.from]) ?? fastestAt;
  return { ...times, earliestArrivalAt, remedy: 'laterArrival' };
}
