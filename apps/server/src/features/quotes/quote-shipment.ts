import { ApiError, type Quote, type QuoteRequest } from '@coldchain/contract';
import {
  computeCharges,
  findRouteProblem,
  findVehicleProblem,
  listLegEndpoints,
  resolvePlace,
  sumLegs,
  toBillableLeg,
  type Leg,
  type Place,
  type PlatformConfig,
  type RouteProblem,
} from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { getConfig } from '../config/platform-config';
import { measureLeg } from './measure-leg';

const ROUTE_PROBLEM_MESSAGES: Record<RouteProblem['code'], string> = {
  too_many_stops: 'stops must have one item unless serviceType is dedicated',
  city_not_served: 'Pickup not available in this city',
  market_required: 'pickup and stops need a marketId from the market directory, at their address',
  location_required: 'The district has no known center, so approximate must be false',
  same_place: 'stops must include a place other than pickup',
};

function assertServiceLimits(shipment: QuoteRequest, config: PlatformConfig): void {
  const routeProblem = findRouteProblem(shipment, config);
  if (routeProblem) {
    throw new ApiError(routeProblem.code, ROUTE_PROBLEM_MESSAGES[routeProblem.code], {
      routeProblem,
    });
  }

  const vehicleProblem = findVehicleProblem(shipment, config.rates.vehicles);
  if (vehicleProblem) {
    throw new ApiError(
      vehicleProblem,
      'vehicleLengthM must be a class that fits weightKg and volumeM3',
    );
  }
}

async function measureRoute(context: Context, pickup: Place, stops: Place[]): Promise<Leg> {
  const legs = listLegEndpoints(pickup, stops).map(async ([from, to]) =>
    toBillableLeg(await measureLeg(context, from, to), from, to),
  );
  return sumLegs(await Promise.all(legs));
}

/** Prices `request` before any coupon. Also returns its places with server-side coordinates. */
export async function quoteShipment<Endpoint extends Place>(
  context: Context,
  request: Omit<QuoteRequest, 'pickup' | 'stops'> & { pickup: Endpoint; stops: Endpoint[] },
): Promise<{ quote: Quote; pickup: Endpoint; stops: Endpoint[] }> {
  const config = await getConfig(context);
  const pickup = resolvePlace(request.pickup, config.markets);
  const stops = request.stops.map((stop) => resolvePlace(stop, config.markets));
  assertServiceLimits({ ...request, pickup, stops }, config);

  const { distanceKm, durationSec, estimated } = await measureRoute(context, pickup, stops);
  const priceLines = computeCharges({ ...request, distanceKm }, config.rates);

  return {
    quote: { distanceKm, durationSec, distanceEstimated: estimated, priceLines },
    pickup,
    stops,
  };
}
