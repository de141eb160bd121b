/** Turns a car's driving time into a truck's travel time. Every estimate uses these functions. */
import sum from 'lodash/sum';

const MAX_TRUCK_SPEED_KMH = 75;

export const DRIVING_SEC_PER_REST = 4 * 3600;
export const REST_SEC = 20 * 60;

/** `durationSec` is a car's. It stands where the road is slower than `MAX_TRUCK_SPEED_KMH`. */
export function computeTruckDrivingSec(leg: { distanceKm: number; durationSec: number }): number {
  return Math.max(leg.durationSec, (leg.distanceKm * 3600) / MAX_TRUCK_SPEED_KMH);
}

/** A rest that falls due on arrival is not counted. */
export function addRestTime(drivingSec: number): number {
  const restCount = Math.max(0, Math.ceil(drivingSec / DRIVING_SEC_PER_REST) - 1);
  return drivingSec + restCount * REST_SEC;
}

/** Adds each rest to the leg during which it falls due. Unloading does not count as a rest. */
export function addRestTimeToLegs(drivingTimesSec: readonly number[]): number[] {
  const sumFirstLegs = (legCount: number): number =>
    addRestTime(Math.round(sum(drivingTimesSec.slice(0, legCount))));
  return drivingTimesSec.map((_, index) => sumFirstLegs(index + 1) - sumFirstLegs(index));
}
