import type { Load } from './shipment';

export const VEHICLE_LENGTHS_M = [4.2, 6.8, 7.6, 9.6, 13, 15] as const;
export type VehicleLengthM = (typeof VEHICLE_LENGTHS_M)[number];

const MAX_LENGTH_M: VehicleLengthM = 15;

export interface Capacity {
  payloadKg: number;
  volumeM3: number;
}

/** A length of truck, with what it usually carries. */
export interface VehicleClass extends Capacity {
  lengthM: VehicleLengthM;
  fenPerKm: number;
}

type Size = Pick<Load, 'weightKg' | 'volumeM3'>;

export function findOverload(capacity: Capacity, load: Size): 'weight' | 'volume' | null {
  if (load.weightKg > capacity.payloadKg) return 'weight';
  if (load.volumeM3 > capacity.volumeM3) return 'volume';
  return null;
}

/** The longest class can always be booked: some of its trucks carry more than is usual. */
export function isBookable(vehicle: VehicleClass, load: Size): boolean {
  return vehicle.lengthM === MAX_LENGTH_M || findOverload(vehicle, load) === null;
}

export function findShortestBookableLength(
  vehicles: readonly VehicleClass[],
  load: Size,
): VehicleLengthM {
  const isBookableLength = (lengthM: VehicleLengthM): boolean =>
    isBookable(getVehicleClass(vehicles, lengthM), load);
  return VEHICLE_LENGTHS_M.find(isBookableLength) ?? MAX_LENGTH_M;
}

export function getVehicleClass(
  vehicles: readonly VehicleClass[],
  lengthM: VehicleLengthM | null,
): VehicleClass {
  const vehicle = vehicles.find((candidate) => candidate.lengthM === lengthM);
  if (!vehicle) throw new Error(`No vehicle class with lengthM ${String(lengthM)}`);
  return vehicle;
}
