import type { StopEstimate } from '@coldchain/contract';
import {
  estimateArrivals,
  getLastKnownLocation,
  hasTripEnded,
  isPositionStale,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../../booking';
import { findLatestPosition } from '../telemetry/conditions';
import type { TravelTimeSource } from './travel-times';

export type ArrivalEstimator = (context: Context, order: OrderRow) => Promise<StopEstimate[]>;

export function createArrivalEstimator(measureTravelTimes: TravelTimeSource): ArrivalEstimator {
  return async (context, order) => {
    const position = hasTripEnded(order.status) ? null : await findLatestPosition(context, order);
    if (!position) return [];

    const location = getLastKnownLocation(order, position);
    const travelTimesSec = await measureTravelTimes(order, location);

    const times = { positionAt: location.at, now: context.clock.now() };
    return estimateArrivals(order, travelTimesSec, times).map((arrival) => ({
      ...arrival,
      positionAt: position.at,
      isPositionStale: isPositionStale(position.at, times.now),
    }));
  };
}
