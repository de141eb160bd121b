import { ApiError } from '@coldchain/contract';
import { forecastArrivals, type Instant, type TripPlan } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { OrderRow } from './tables';
import { updateOrder } from './write-order';

export function assertLatestArrivalFeasible(
  plan: TripPlan,
  latestArrivalAt?: Instant | null,
): void {
  const earliestArrivalAt = forecastArrivals(plan).at(-1)?.from;
  if (!latestArrivalAt || !earliestArrivalAt || earliestArrivalAt <= latestArrivalAt) return;

  throw new ApiError(
    'latest_arrival_too_early',
    `latestArrivalAt is ${latestArrivalAt}, but the earliest arrival is ${earliestArrivalAt}`,
    { earliestArrivalAt },
  );
}

/** A new `latestArrivalAt` can get a warning of its own. `order` must be locked in `transaction`. */
export async function changeLatestArrival(
  transaction: Context,
  order: OrderRow,
  latestArrivalAt = order.latestArrivalAt,
): Promise<OrderRow> {
  if (latestArrivalAt === order.latestArrivalAt) return order;

  assertLatestArrivalFeasible(order, latestArrivalAt);
  return updateOrder(transaction, order, {
    latestArrivalAt,
    arrivalRisk: null,
    arrivalWarnedAt: null,
  });
}
