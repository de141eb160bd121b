import { ApiError, type QuoteRequest } from '@coldchain/contract';
import {
  findEndProblem,
  findRouteProblem,
  findSamePlaceProblem,
  findVehicleProblem,
  getMaxCapacity,
  getBandForRange,
  listRouteEnds,
  type PlatformConfig,
  type Route,
  type RouteEnd,
  type RouteProblem,
} from '@coldchain/domain';

import type { MapCaller } from '../places/map-budget';
import type { MapService } from '../places/map-service';
import { findMarketStreetProblem } from './market-streets';

const ROUTE_PROBLEM_MESSAGES: Record<RouteProblem['code'], string> = {
  too_many_stops: 'stops must have one item unless serviceType is dedicated',
  city_not_served: 'Pickup not available in this city',
  market_required: 'pickup and stops need a marketId from the market directory, at their address',
  location_required:
    'An approximate place needs a region that has a center and agrees with its text',
  same_place: 'stops must include a place other than pickup',
};

function assertNoRouteProblem(routeProblem: RouteProblem | null): void {
  if (!routeProblem) return;
  throw new ApiError(routeProblem.code, ROUTE_PROBLEM_MESSAGES[routeProblem.code], {
    routeProblem,
  });
}

/** Correcting `tempBand` instead could hide a wrong sign in `tempRange`. */
function assertBandMatchesRange({ tempBand, tempRange }: QuoteRequest): void {
  const expectedBand = tempRange ? getBandForRange(tempRange) : tempBand;
  if (tempBand === expectedBand) return;

  const message = `tempBand must be ${expectedBand} for tempRange ${JSON.stringify(tempRange)}, but is ${tempBand}`;
  throw new ApiError('invalid_request', message);
}

/** For a booked `route`, whose other ends stay valid although `config` may no longer serve them. */
export async function assertEndIsServed(
  maps: MapService,
  caller: MapCaller,
  route: Route,
  end: RouteEnd,
  config: PlatformConfig,
): Promise<void> {
  assertNoRouteProblem(
    findEndProblem(route.serviceType, end, config) ??
      findSamePlaceProblem(route) ??
      (await findMarketStreetProblem(maps, caller, route.serviceType, [end], config.markets)),
  );
}

export async function assertServiceLimits(
  maps: MapService,
  caller: MapCaller,
  shipment: QuoteRequest,
  config: PlatformConfig,
): Promise<void> {
  assertBandMatchesRange(shipment);

  const ends = listRouteEnds(shipment);
  assertNoRouteProblem(
    findRouteProblem(shipment, config) ??
      (await findMarketStreetProblem(maps, caller, shipment.serviceType, ends, config.markets)),
  );

  const vehicleProblem = findVehicleProblem(shipment, config.rates.vehicles);
  if (vehicleProblem === 'volume_too_large') {
    const maxVolumeM3 = getMaxCapacity(config.rates.vehicles).volumeM3;
    const message = `volumeM3 is ${shipment.volumeM3}, but the largest vehicle holds ${maxVolumeM3}. Split the load.`;
    throw new ApiError(vehicleProblem, message, { maxVolumeM3 });
  }
  if (vehicleProblem) {
    throw new ApiError(
      vehicleProblem,
      'vehicleLengthM must be a class that fits weightKg and volumeM3',
    );
  }
}
