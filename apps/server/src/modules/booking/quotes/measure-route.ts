import { hasErrorCode } from '@coldchain/contract';
import {
  estimateStraightLineLeg,
  listLegEndpoints,
  sumLegs,
  toBillableLeg,
  type Route,
  type RouteDistance,
} from '@coldchain/domain';

import { SharedQuotaError, type MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { ProviderBusyError } from '../places/provider-busy-error';

interface Measurement {
  distance: RouteDistance;
  /** False if a leg is estimated because guests have spent their quota, which a guest can cause. */
  isBinding: boolean;
}

/** A caller can cause these errors, so an estimate would let her choose the lower of two prices. */
function isRateLimitError(error: Error): boolean {
  return error.cause instanceof ProviderBusyError || hasErrorCode(error, 'rate_limited');
}

/** The sum of the billable legs. A leg that the provider fails to measure is estimated. */
export async function measureRoute(
  maps: MapService,
  caller: MapCaller,
  { pickup, stops }: Route,
): Promise<Measurement> {
  let isBinding = true;

  const legs = listLegEndpoints(pickup, stops).map(async ([from, to]) => {
    const leg = await maps.measureLeg(caller, from, to).catch((error: Error) => {
      if (isRateLimitError(error)) throw error;
      if (error instanceof SharedQuotaError) isBinding = false;
      return estimateStraightLineLeg(from, to);
    });
    return toBillableLeg(leg, from, to);
  });
  const distance = sumLegs(await Promise.all(legs));
  return { distance, isBinding };
}
