import max from 'lodash/max';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { HANDLING_DURATION } from '../booking/orders/shipment';
import { findOverload } from '../booking/orders/vehicle-classes';
import { listCapableBands } from '../common/bands';
import { addMs, type Instant } from '../common/time';
import { canTravelInTime, estimateBookedPeriod, type BookedPeriod } from './schedule';
import { canShareVehicle, CAPACITY_DECIMALS, type MatchOrder, type MatchVehicle } from './vacancy';

export const MAX_TRANSFERS_PER_ORDER = 10;

export type TransferProblem = 'band' | 'length' | 'booked' | 'weight' | 'volume';

/** An order that is past its estimate occupies the vehicle until it is unloaded. */
function estimateOccupiedPeriod(order: MatchOrder, now: Instant): BookedPeriod {
  const { start, end } = estimateBookedPeriod(order);
  return { start, end: { ...end, at: max([end.at, addMs(now, HANDLING_DURATION)]) ?? end.at } };
}

/**
 * Why `vehicle` cannot take over `order`, or null if it can. Unlike for an offer, the vehicle may be
 * off duty, or under way with loads that the order can share it with.
 */
export function findTransferProblem(
  vehicle: MatchVehicle,
  order: MatchOrder,
  now: Instant,
): TransferProblem | null {
  if (!listCapableBands(order.tempBand).includes(vehicle.coldestBand)) return 'band';
  if (vehicle.lengthM < (order.vehicleLengthM ?? 0)) return 'length';

  const period = estimateOccupiedPeriod(order, now);
  const concurrentOrders = vehicle.activeOrders.filter((other) => {
    const { start, end } = estimateOccupiedPeriod(other, now);
    return !canTravelInTime(period.end, start) && !canTravelInTime(end, period.start);
  });
  if (concurrentOrders.some((other) => !canShareVehicle(order, other))) return 'booked';

  const loads = [order, ...concurrentOrders];
  return findOverload(vehicle, {
    weightKg: round(sumBy(loads, 'weightKg'), CAPACITY_DECIMALS),
    volumeM3: round(sumBy(loads, 'volumeM3'), CAPACITY_DECIMALS),
  });
}
