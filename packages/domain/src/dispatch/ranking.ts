import sortBy from 'lodash/sortBy';

import { VEHICLE_LENGTHS_M } from '../booking/orders/vehicle-classes';
import { TEMP_BANDS } from '../common/bands';
import { computeHaversineKm, type Point } from '../common/geometry';
import type { MatchVehicle, VacancyRequirements, VehicleType } from './vacancy';

/** Sorts eligible vehicles by closest length, then closest capability, then distance to `pickup`. */
export function rankVehicles<Candidate extends MatchVehicle>(
  vehicles: readonly Candidate[],
  pickup: Point,
): Candidate[] {
  return sortBy(vehicles, [
    'lengthM',
    ({ coldestBand }) => -TEMP_BANDS.indexOf(coldestBand),
    (vehicle) => computeHaversineKm(vehicle, pickup),
    'id',
  ]);
}

/** The vehicle types that meet the requirements, in `rankVehicles` order. */
export function listVehicleTypesByRank({
  minLengthM,
  coldestBands,
}: VacancyRequirements): VehicleType[] {
  const bands = [...coldestBands].reverse();

  return VEHICLE_LENGTHS_M.filter((lengthM) => lengthM >= minLengthM).flatMap((lengthM) =>
    bands.map((coldestBand) => ({ lengthM, coldestBand })),
  );
}
