import type { CityDistance } from '@coldchain/contract';
import {
  estimateCityDistance,
  getCenterPlace,
  sumLegs,
  toBillableLeg,
  type CityPair,
} from '@coldchain/domain';

import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';

/** Rejects if the provider gives no route, so that the caller can tell a measurement from an estimate. */
export async function measureCityDistance(
  maps: MapService,
  caller: MapCaller,
  { from, to }: CityPair,
): Promise<CityDistance> {
  const ends = [getCenterPlace(from), getCenterPlace(to)] as const;
  const { distanceKm, durationSec } =
    from === to
      ? estimateCityDistance({ from, to })
      : sumLegs([toBillableLeg(await maps.measureLeg(caller, ...ends), ...ends)]);
  return { distanceKm, durationSec };
}
