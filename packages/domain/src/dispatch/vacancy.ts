/** A vehicle is eligible for an order if one of its vacancies meets the order's requirements. */
import compact from 'lodash/compact';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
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
import type { PickupPlan } from '../booking/timetable/departures';
import { listCapableBands, type TempBand } from '../common/bands';
import type { Point } from '../common/geometry';
import type { TempTarget } from '../common/temp-limits';
import type { Instant } from '../common/time';
import {
  canTravelInTime,
  estimateBookedPeriod,
  listBookedPeriods,
  type BookedPeriod,
  type ScheduledOrder,
} from './schedule';
import { computeSetpoints, haveCommonSetpoint, type Setpoints } from './setpoints';

const EMPTY_VEHICLE_KEY = 'empty';
const MIN_INSTANT = '1970-01-01T00:00:00.000Z';
const MAX_INSTANT = '9999-01-01T00:00:00.000Z';
/** Rounding to this many decimals lets loads fit that fill a vehicle exactly. */
export const CAPACITY_DECIMALS = 6;

/** The order fields that matching reads. */
export interface MatchOrder extends Load, TempTarget, ScheduledOrder {
  serviceType: ServiceType;
  vehicleLengthM: number | null;
  /** The pickup's city, then each stop's. */
  cityCodes: string[];
}

interface VehicleType {
  lengthM: number;
  coldestBand: TempBand;
}

export interface MatchVehicle extends VehicleType, Capacity, Point {
  id: string;
  available: boolean;
  /** Accepted, and not yet unloaded. */
  activeOrders: MatchOrder[];
}

/** The capacity that a vehicle has left, for orders whose pickup window overlaps this window. */
interface SpareCapacity extends VehicleType, Capacity, Setpoints, PickupWindow {
  /** The key of the orders that use the rest of the vehicle, or `EMPTY_VEHICLE_KEY`. */
  sharingKey: string;
}

/** The time between two booked periods. `lat` and `lng` are where the vehicle is at `freeFrom`. */
interface FreePeriod extends Point {
  freeFrom: Instant;
  freeUntil: Instant;
  /** Where the vehicle must be at `freeUntil`. */
  nextLat: number;
  nextLng: number;
  /** When an earlier order becomes overdue, so that `freeFrom` is unknown until its unloading. */
  expiresAt: Instant;
}

export type Vacancy = SpareCapacity & FreePeriod;

/** `lat` and `lng` are those of the pickup. */
export interface VacancyRequirements
  extends Pick<Load, 'weightKg' | 'volumeM3'>, Setpoints, PickupWindow, Point {
  minLengthM: number;
  coldestBands: TempBand[];
  sharingKeys: string[];
  /** The estimated time and the place of the last unloading. */
  endAt: Instant;
  endLat: number;
  endLng: number;
}

type SharingFields = Pick<MatchOrder, 'serviceType' | 'cityCodes'> & TempTarget & PickupPlan;

/** Only orders with equal keys can share a vehicle. A dedicated order has none. */
function getSharingKey(order: SharingFields): string | null {
  const { serviceType, tempBand, cityCodes, departure } = order;
  if (serviceType === 'dedicated') return null;
  return compact([tempBand, ...cityCodes, departure?.departsAt]).join(' ');
}

/** The period that the window of another order must overlap. On one departure, any window does. */
function getSharingWindow(order: PickupPlan): PickupWindow {
  return order.departure ? { windowStart: MIN_INSTANT, windowEnd: MAX_INSTANT } : order;
}

/** Ignores the capacity of the vehicle. */
export function canShareVehicle(first: SharingFields, second: SharingFields): boolean {
  const sharingKey = getSharingKey(first);
  return (
    sharingKey !== null &&
    sharingKey === getSharingKey(second) &&
    haveCommonSetpoint(computeSetpoints([first]), computeSetpoints([second])) &&
    areWindowsOverlapping(getSharingWindow(first), second)
  );
}

/** Null if no order can share `vehicle` with `orders`. */
function computeSpareCapacity(vehicle: MatchVehicle, orders: MatchOrder[]): SpareCapacity | null {
  const { lengthM, coldestBand } = vehicle;
  const [sharingKey = EMPTY_VEHICLE_KEY, ...otherKeys] = uniq(orders.map(getSharingKey));
  const hasDeparted = orders.some(({ departedAt }) => departedAt);
  if (hasDeparted || sharingKey === null || otherKeys.length > 0) return null;

  const windows = orders.map(getSharingWindow);
  return {
    lengthM,
    coldestBand,
    sharingKey,
    ...computeSetpoints(orders),
    payloadKg: round(vehicle.payloadKg - sumBy(orders, 'weightKg'), CAPACITY_DECIMALS),
    volumeM3: round(vehicle.volumeM3 - sumBy(orders, 'volumeM3'), CAPACITY_DECIMALS),
    windowStart: max(windows.map(({ windowStart }) => windowStart)) ?? MIN_INSTANT,
    windowEnd: min(windows.map(({ windowEnd }) => windowEnd)) ?? MAX_INSTANT,
  };
}

function computeFreePeriod(
  location: Point,
  earlier: BookedPeriod[],
  next?: BookedPeriod,
): FreePeriod {
  const from = earlier.at(-1)?.end ?? { ...location, at: MIN_INSTANT };
  const until = next?.start ?? { ...from, at: MAX_INSTANT };

  return {
    lat: from.lat,
    lng: from.lng,
    freeFrom: from.at,
    freeUntil: until.at,
    nextLat: until.lat,
    nextLng: until.lng,
    expiresAt: earlier[0]?.end.at ?? MAX_INSTANT,
  };
}

/** The whole vehicle before and after each booked period, and its spare capacity during each. */
export function listVacancies(vehicle: MatchVehicle): Vacancy[] {
  if (!vehicle.available) return [];

  const location = maxBy(vehicle.activeOrders, 'pickedUpAt')?.pickup ?? vehicle;
  const periods = listBookedPeriods(vehicle.activeOrders);
  const vacancies: Vacancy[] = [];
  function addVacancy(orders: MatchOrder[], earlier: BookedPeriod[], next?: BookedPeriod): void {
    const capacity = computeSpareCapacity(vehicle, orders);
    if (capacity) vacancies.push({ ...capacity, ...computeFreePeriod(location, earlier, next) });
  }

  for (const [index, period] of periods.entries()) {
    const earlier = periods.slice(0, index);
    const hasStarted = period.orders.some(({ pickedUpAt }) => pickedUpAt);
    if (!hasStarted) addVacancy([], earlier, period);
    addVacancy(period.orders, earlier, periods[index + 1]);
  }
  addVacancy([], periods);
  return vacancies;
}

export function getVacancyRequirements(order: MatchOrder): VacancyRequirements {
  const sharingKey = getSharingKey(order);
  const { start, end } = estimateBookedPeriod(order);

  return {
    minLengthM: order.vehicleLengthM ?? 0,
    coldestBands: listCapableBands(order.tempBand),
    sharingKeys: sharingKey === null ? [EMPTY_VEHICLE_KEY] : [EMPTY_VEHICLE_KEY, sharingKey],
    ...computeSetpoints([order]),
    weightKg: round(order.weightKg, CAPACITY_DECIMALS),
    volumeM3: round(order.volumeM3, CAPACITY_DECIMALS),
    windowStart: order.windowStart,
    windowEnd: order.windowEnd,
    lat: start.lat,
    lng: start.lng,
    endAt: end.at,
    endLat: end.lat,
    endLng: end.lng,
  };
}

function containsPeriod(free: FreePeriod, { start, end }: BookedPeriod): boolean {
  return (
    canTravelInTime({ lat: free.lat, lng: free.lng, at: free.freeFrom }, start) &&
    canTravelInTime(end, { lat: free.nextLat, lng: free.nextLng, at: free.freeUntil })
  );
}

/** At most one of a vehicle's vacancies fits an order. */
function findVacancy(vehicle: MatchVehicle, order: MatchOrder, now: Instant): Vacancy | undefined {
  const requirements = getVacancyRequirements(order);

  return listVacancies(vehicle).find(
    (vacancy) =>
      vacancy.lengthM >= requirements.minLengthM &&
      requirements.coldestBands.includes(vacancy.coldestBand) &&
      requirements.sharingKeys.includes(vacancy.sharingKey) &&
      haveCommonSetpoint(vacancy, requirements) &&
      findOverload(vacancy, requirements) === null &&
      areWindowsOverlapping(vacancy, requirements) &&
      vacancy.expiresAt > now &&
      containsPeriod(vacancy, estimateBookedPeriod(order)),
  );
}

export function canCarryOrder(vehicle: MatchVehicle, order: MatchOrder, now: Instant): boolean {
  return findVacancy(vehicle, order, now) !== undefined;
}

/** Returns `vehicle` at the place from which it would drive to the pickup of `order`. */
export function projectVehicleLocation<Vehicle extends MatchVehicle>(
  vehicle: Vehicle,
  order: MatchOrder,
  now: Instant,
): Vehicle {
  const { lat, lng } = findVacancy(vehicle, order, now) ?? vehicle;
  return { ...vehicle, lat, lng };
}
