import sortBy from 'lodash/sortBy';

import { TEMP_BANDS } from '../common/bands';
import { computeHaversineKm, type Point } from '../common/geometry';
import type { MatchVehicle } from './vacancy';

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
