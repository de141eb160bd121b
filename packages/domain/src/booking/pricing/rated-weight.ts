import round from 'lodash/round';

import type { ServiceType } from '../orders/shipment';
import type { LoadSize } from '../orders/vehicle-classes';
import type { Rates } from './rates';

export const RATED_WEIGHT_REASONS = ['actual', 'minimum', 'volume'] as const;

/** The weight that a line's freight is computed from. */
export interface RatedWeight {
  weightKg: number;
  reason: (typeof RATED_WEIGHT_REASONS)[number];
  /** Null if the rates ignore the volume. */
  volumetricKgPerM3: number | null;
}

/** The precision of a factor of `multiplyToFen`. */
const WEIGHT_DECIMALS = 6;

/** The greatest of three weights. A tie goes to the earlier of `RATED_WEIGHT_REASONS`. */
export function computeRatedWeight(
  serviceType: Exclude<ServiceType, 'dedicated'>,
  { weightKg, volumeM3 }: LoadSize,
  rates: Rates,
): RatedWeight {
  const { minRatedKg } = rates[serviceType];
  const { volumetricKgPerM3 = null } = rates;
  const volumetricKg = round(volumeM3 * (volumetricKgPerM3 ?? 0), WEIGHT_DECIMALS);

  if (volumetricKg > Math.max(weightKg, minRatedKg)) {
    return { weightKg: volumetricKg, reason: 'volume', volumetricKgPerM3 };
  }
  if (minRatedKg > weightKg) return { weightKg: minRatedKg, reason: 'minimum', volumetricKgPerM3 };
  return { weightKg, reason: 'actual', volumetricKgPerM3 };
}
