/** Whether a vehicle can keep an order that it has accepted, once that order changes. */
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { canTravelInTime, estimateBookedPeriod } from './schedule';
import { canShareVehicle, CAPACITY_DECIMALS, type MatchOrder } from './vacancy';

/** The weight of `order`, and of those of `otherOrders` that share its trip. */
export function sumSharedWeightKg(order: MatchOrder, otherOrders: readonly MatchOrder[]): number {
  const sharingOrders = otherOrders.filter((other) => canShareVehicle(order, other));
  return round(sumBy([order, ...sharingOrders], 'weightKg'), CAPACITY_DECIMALS);
}

/** Whether one vehicle can carry the orders together, or one after the other. Ignores its capacity. */
export function canServeBothOrders(first: MatchOrder, second: MatchOrder): boolean {
  const firstPeriod = estimateBookedPeriod(first);
  const secondPeriod = estimateBookedPeriod(second);

  return (
    canShareVehicle(first, second) ||
    canTravelInTime(firstPeriod.end, secondPeriod.start) ||
    canTravelInTime(secondPeriod.end, firstPeriod.start)
  );
}
