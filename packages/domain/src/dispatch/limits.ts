import countBy from 'lodash/countBy';

import type { Instant } from '../common/time';
import { canTravelInTime } from './schedule';
import {
  canCarryOrder,
  projectVehicleLocation,
  type MatchOrder,
  type MatchVehicle,
} from './vacancy';

/** An order is open until it is settled or cancelled. */
export const MAX_OPEN_ORDERS = 2000;
export const MAX_VEHICLES_PER_CARRIER = 10_000;
export const MAX_OFFERS_PER_VEHICLE = 50;
export const MAX_OFFERS_PER_VEHICLE_AND_SHIPPER = 10;

export interface VehicleOffers {
  /** The shipper of each open offer to the vehicle. */
  offerAccountIds: string[];
  /** Its carrier is suspended or has no key. */
  isCarrierInactive: boolean;
}

export function isAtOfferLimit({ offerAccountIds }: VehicleOffers): boolean {
  return offerAccountIds.length >= MAX_OFFERS_PER_VEHICLE;
}

export function listShippersAtOfferLimit({ offerAccountIds }: VehicleOffers): string[] {
  return Object.entries(countBy(offerAccountIds))
    .filter(([, offerCount]) => offerCount >= MAX_OFFERS_PER_VEHICLE_AND_SHIPPER)
    .map(([accountId]) => accountId);
}

function canReachPickup(vehicle: MatchVehicle, order: MatchOrder, now: Instant): boolean {
  const { lat, lng } = projectVehicleLocation(vehicle, order, now);
  return canTravelInTime({ lat, lng, at: now }, { ...order.pickup, at: order.windowEnd });
}

export function canReceiveOffer(
  vehicle: MatchVehicle & VehicleOffers,
  order: MatchOrder & { accountId: string },
  now: Instant,
): boolean {
  return (
    canCarryOrder(vehicle, order, now) &&
    canReachPickup(vehicle, order, now) &&
    !vehicle.isCarrierInactive &&
    !isAtOfferLimit(vehicle) &&
    !listShippersAtOfferLimit(vehicle).includes(order.accountId)
  );
}
