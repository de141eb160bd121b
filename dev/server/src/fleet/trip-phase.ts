import type { ApiClient, Trip } from '@coldchain/contract';
import type { Point } from '@coldchain/domain';

import type { StateStore } from '../state-store';
import { signReceipt } from './simulated-receipts';

const APPROACH_TICKS = 8;
const HANDLING_TICKS = 5;
const DRIVING_TICKS = 35;
const APPROACH_OFFSET_DEGREES = 0.08;

/** What a simulated truck is doing, and the API call that ends it. */
interface TripPhase {
  from: Point;
  to: Point;
  durationTicks: number;
  complete(api: ApiClient, store: StateStore): Promise<unknown>;
}

export function getTripPhase(trip: Trip): TripPhase {
  const { id: orderId, pickup, stops } = trip;
  const stop = stops.find(({ unloadedAt }) => unloadedAt === null);

  if (trip.status === 'matched') {
    return {
      from: { lat: pickup.lat + APPROACH_OFFSET_DEGREES, lng: pickup.lng },
      to: pickup,
      durationTicks: APPROACH_TICKS,
      complete: (api) => api.recordPickup({ params: { orderId } }),
    };
  }
  if (trip.status === 'picked_up' || !stop) {
    return {
      from: pickup,
      to: pickup,
      durationTicks: HANDLING_TICKS,
      complete: (api) => api.recordDeparture({ params: { orderId } }),
    };
  }

  const params = { orderId, seq: stop.seq };
  if (stop.arrivedAt === null) {
    return {
      from: stops[stop.seq - 2]?.address ?? pickup,
      to: stop.address,
      durationTicks: DRIVING_TICKS,
      complete: (api) => api.recordArrival({ params }),
    };
  }
  return {
    from: stop.address,
    to: stop.address,
    durationTicks: HANDLING_TICKS,
    async complete(api, store) {
      // The receipt goes first: the last unloading ends the trip, so nothing after it is retried.
      await signReceipt(api, store, trip, stop.seq);
      await api.recordUnloading({ params });
    },
  };
}

export function interpolatePosition(
  { from, to, durationTicks }: TripPhase,
  elapsedTicks: number,
): Point {
  const fraction = Math.min(1, elapsedTicks / durationTicks);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
