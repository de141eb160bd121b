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

export type LoadSize = Pick<Load, 'weightKg' | 'volumeM3'>;

export function findOverload(capacity: Capacity, load: LoadSize): 'weight' | 'volume' | null {
  if (load.weightKg > capacity.payloadKg) return 'weight';
  if (load.volumeM3 > capacity.volumeM3) return 'volume';
  return null;
}

/** The greatest payload and the greatest volume among `vehicles`. */
export function getMaxCapacity(vehicles: readonly VehicleClass[]): Capacity {
  return {
    payloadKg: Math.max(...vehicles.map(({ payloadKg }) => payloadKg)),
    volumeM3: Math.max(...vehicles.map(({ volumeM3 }) => volumeM3)),
  };
}

interface SplitAdvice extends Capacity {
  /** The fewest loads of this capacity that hold the goods. */
  loadCount: number;
}

/** Null if `load` is within `getMaxCapacity`. */
export function findSplitAdvice(
  vehicles: readonly VehicleClass[],
  { weightKg, volumeM3 }: LoadSize,
): SplitAdvice | null {
  const capacity = getMaxCapacity(vehicles);
  const loadCount = Math.ceil(
    Math.max(weightKg / capacity.payloadKg, volumeM3 / capacity.volumeM3),
  );
  return loadCount > 1 ? { ...capacity, loadCount } : null;
}

/** The longest class can be booked at any weight: some of its trucks carry more than is usual. */
export function isBookable(vehicle: VehicleClass, load: LoadSize): boolean {
  return vehicle.lengthM === MAX_LENGTH_M || findOverload(vehicle, load) === null;
}

export function findShortestBookableLength(
  vehicles: readonly VehicleClass[],
  load: LoadSize,
): VehicleLengthM {
  const isBookableLength = (lengthM: VehicleLengthM): boolean =>
    isBookable(getVehicleClass(vehicles, lengthM), load);
  return VEHICLE_LENGTHS_M.find(isBookableLength) ?? MAX_LENGTH_M;
}

/** The longest class that a truck of `lengthM` reaches, or else the shortest class. */
export function getClassLength(lengthM: number): VehicleLengthM {
  const reachedLengths = VEHICLE_LENGTHS_M.filter((classLengthM) => classLengthM <= lengthM);
  return reachedLengths.at(-1) ?? VEHICLE_LENGTHS_M[0];
}

export function getVehicleClass(
  vehicles: readonly VehicleClass[],
  lengthM: VehicleLengthM | null,
): VehicleClass {
  const vehicle = vehicles.find((candidate) => candidate.lengthM === lengthM);
  if (!vehicle) throw new Error(`No vehicle class with lengthM ${String(lengthM)}`);
  return vehicle;
}
