/** A vehicle is eligible for an order if its vacancy meets the order's requirements. */
import max from 'lodash/max';
import min from 'lodash/min';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {
  areWindowsOverlapping,
  type Load,
  type PickupWindow,
  type ServiceType,
} from '../booking/orders/shipment';
import { findOverload, type Capacity } from '../booking/orders/vehicle-classes';
import { listCapableBands, type TempBand } from '../common/bands';
import type { Point } from '../common/geometry';

const EMPTY_VEHICLE_KEY = 'empty';
const MIN_INSTANT = '1970-01-01T00:00:00.000Z';
const MAX_INSTANT = '9999-01-01T00:00:00.000Z';
/** Rounding to this many decimals lets loads fit that fill a vehicle exactly. */
const CAPACITY_DECIMALS = 6;

/** The order fields that matching reads. */
export interface MatchOrder extends Load, PickupWindow {
  serviceType: ServiceType;
  vehicleLengthM: number | null;
  /** The pickup's city, then each stop's. */
  cityCodes: string[];
}

export interface VehicleType {
  lengthM: number;
  coldestBand: TempBand;
}

export interface MatchVehicle extends VehicleType, Capacity, Point {
  id: string;
  available: boolean;
  /** Accepted, and not yet unloaded. */
  activeOrders: (MatchOrder & { departed: boolean })[];
}

/** The capacity that a vehicle has left, for orders whose pickup window overlaps this window. */
export interface Vacancy extends VehicleType, Capacity, PickupWindow {
  /** The key of the vehicle's active orders, or `EMPTY_VEHICLE_KEY`. */
  sharingKey: string;
}

export interface VacancyRequirements extends Pick<Load, 'weightKg' | 'volumeM3'>, PickupWindow {
  minLengthM: number;
  coldestBands: TempBand[];
  sharingKeys: string[];
}

/** Orders with equal keys can share a vehicle. A dedicated order has none. */
function getSharingKey({ serviceType, tempBand, cityCodes }: MatchOrder): string | null {
  return serviceType === 'dedicated' ? null : [tempBand, ...cityCodes].join(' ');
}

/** Null if the vehicle can take no order at all. */
export function computeVacancy(vehicle: MatchVehicle): Vacancy | null {
  const { lengthM, coldestBand, activeOrders } = vehicle;
  const [sharingKey = EMPTY_VEHICLE_KEY, ...otherKeys] = uniq(activeOrders.map(getSharingKey));
  const hasDeparted = activeOrders.some(({ departed }) => departed);
  if (!vehicle.available || hasDeparted || sharingKey === null || otherKeys.length > 0) return null;

  return {
    lengthM,
    coldestBand,
    sharingKey,
    payloadKg: round(vehicle.payloadKg - sumBy(activeOrders, 'weightKg'), CAPACITY_DECIMALS),
    volumeM3: round(vehicle.volumeM3 - sumBy(activeOrders, 'volumeM3'), CAPACITY_DECIMALS),
    windowStart: max(activeOrders.map(({ windowStart }) => windowStart)) ?? MIN_INSTANT,
    windowEnd: min(activeOrders.map(({ windowEnd }) => windowEnd)) ?? MAX_INSTANT,
  };
}

export function getVacancyRequirements(order: MatchOrder): VacancyRequirements {
  const sharingKey = getSharingKey(order);

  return {
    minLengthM: order.vehicleLengthM ?? 0,
    coldestBands: listCapableBands(order.tempBand),
    sharingKeys: sharingKey === null ? [EMPTY_VEHICLE_KEY] : [EMPTY_VEHICLE_KEY, sharingKey],
    weightKg: round(order.weightKg, CAPACITY_DECIMALS),
    volumeM3: round(order.volumeM3, CAPACITY_DECIMALS),
    windowStart: order.windowStart,
    windowEnd: order.windowEnd,
  };
}

export function canCarryOrder(vehicle: MatchVehicle, order: MatchOrder): boolean {
  const vacancy = computeVacancy(vehicle);
  const requirements = getVacancyRequirements(order);

  return (
    vacancy !== null &&
    vacancy.lengthM >= requirements.minLengthM &&
    requirements.coldestBands.includes(vacancy.coldestBand) &&
    requirements.sharingKeys.includes(vacancy.sharingKey) &&
    findOverload(vacancy, requirements) === null &&
    areWindowsOverlapping(vacancy, requirements)
  );
}
