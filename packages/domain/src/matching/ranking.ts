import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  areWindowsOverlapping,
  type Load,
  type PickupWindow,
  type ServiceType,
} from '../orders/shipment';
import { findOverload, VEHICLE_LENGTHS_M, type Capacity } from '../orders/vehicle-classes';
import { computeHaversineKm, type Point } from '../places/geometry';
import { listCapableBands, TEMP_BANDS, type TempBand } from '../temperature/bands';

/** The order fields that matching reads. */
export interface MatchOrder extends Load, PickupWindow {
  serviceType: ServiceType;
  vehicleLengthM: number | null;
  /** The pickup's city, then each stop's. */
  cityCodes: string[];
}

export interface MatchVehicle extends Capacity, Point {
  id: string;
  lengthM: number;
  coldestBand: TempBand;
  available: boolean;
  /** Accepted, and not yet unloaded. */
  activeOrders: (MatchOrder & { departed: boolean })[];
}

function canShareVehicle(first: MatchOrder, second: MatchOrder): boolean {
  return (
    first.serviceType !== 'dedicated' &&
    second.serviceType !== 'dedicated' &&
    first.cityCodes.join() === second.cityCodes.join() &&
    first.tempBand === second.tempBand &&
    areWindowsOverlapping(first, second)
  );
}

/** Adds in thousandths, so that loads which fill a vehicle exactly do fit. */
function sumLoads(loads: readonly Load[], measure: 'weightKg' | 'volumeM3'): number {
  return sumBy(loads, (load) => Math.round(load[measure] * 1000)) / 1000;
}

export function canCarryOrder(vehicle: MatchVehicle, order: MatchOrder): boolean {
  const loads = [...vehicle.activeOrders, order];
  const combinedLoad = {
    weightKg: sumLoads(loads, 'weightKg'),
    volumeM3: sumLoads(loads, 'volumeM3'),
  };

  return (
    vehicle.available &&
    vehicle.lengthM >= (order.vehicleLengthM ?? 0) &&
    listCapableBands(order.tempBand).includes(vehicle.coldestBand) &&
    vehicle.activeOrders.every((other) => !other.departed && canShareVehicle(other, order)) &&
    findOverload(vehicle, combinedLoad) === null
  );
}

/** The vehicles that can take the order: closest length, then closest capability, then nearest. */
export function rankVehicles<Candidate extends MatchVehicle>(
  vehicles: readonly Candidate[],
  order: MatchOrder & { pickup: Point },
  radiusKm: number,
): Candidate[] {
  const distanceKm = (vehicle: MatchVehicle): number => computeHaversineKm(vehicle, order.pickup);
  const eligible = vehicles.filter(
    (vehicle) => distanceKm(vehicle) <= radiusKm && canCarryOrder(vehicle, order),
  );

  return sortBy(eligible, [
    'lengthM',
    ({ coldestBand }) => -TEMP_BANDS.indexOf(coldestBand),
    distanceKm,
    'id',
  ]);
}

/** The combinations of length and capability that can carry `order`, in `rankVehicles` order. */
export function listVehicleTypesByRank(
  order: MatchOrder,
): Pick<MatchVehicle, 'lengthM' | 'coldestBand'>[] {
  const bands = listCapableBands(order.tempBand).reverse();

  return VEHICLE_LENGTHS_M.filter((lengthM) => lengthM >= (order.vehicleLengthM ?? 0)).flatMap(
    (lengthM) => bands.map((coldestBand) => ({ lengthM, coldestBand })),
  );
}
