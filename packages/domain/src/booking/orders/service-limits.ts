import { computeHaversineKm } from '../../common/geometry';
import type { PlatformConfig } from '../../config/platform-config';
import { SAME_PLACE_RADIUS_KM } from '../places/distance';
import type { Market, Place, PlaceInput } from '../places/place';
import { hasKnownLocation, resolvePlace } from '../places/resolve-place';
import { MAX_STOPS, type Load, type ServiceType } from './shipment';
import {
  getMaxCapacity,
  getVehicleClass,
  isBookable,
  type VehicleClass,
  type VehicleLengthM,
} from './vehicle-classes';

export interface Route {
  serviceType: ServiceType;
  pickup: PlaceInput;
  stops: readonly PlaceInput[];
}

export interface RouteEnd {
  end: 'pickup' | 'dropoff';
  place: PlaceInput;
}

export type RouteProblem =
  | { code: 'too_many_stops' | 'same_place' }
  | {
      code: 'city_not_served' | 'market_required' | 'location_required';
      end: RouteEnd['end'];
      cityCode: string;
    };

export function resolveRoute<Input extends Route>(route: Input, markets: readonly Market[]): Input {
  return {
    ...route,
    pickup: resolvePlace(route.pickup, markets),
    stops: route.stops.map((stop) => resolvePlace(stop, markets)),
  };
}

export function listRouteEnds({ pickup, stops }: Omit<Route, 'serviceType'>): RouteEnd[] {
  return [
    { end: 'pickup', place: pickup },
    ...stops.map((place) => ({ end: 'dropoff' as const, place })),
  ];
}

/** Two approximate places can share a center and still be far apart. */
function isSamePlace(first: Place, second: Place): boolean {
  const areExact = !first.approximate && !second.approximate;
  return areExact && computeHaversineKm(first, second) < SAME_PLACE_RADIUS_KM;
}

/** `place` must be resolved. */
export function findEndProblem(
  serviceType: ServiceType,
  { end, place }: RouteEnd,
  config: PlatformConfig,
): RouteProblem | null {
  const { cityCode, marketId } = place;
  const servedCities = config.coverage[end === 'pickup' ? 'pickupCities' : 'deliveryCities'];
  if (serviceType === 'consolidated' && !servedCities.includes(cityCode)) {
    return { code: 'city_not_served', end, cityCode };
  }
  if (serviceType === 'market' && marketId === null) {
    return { code: 'market_required', end, cityCode };
  }
  return hasKnownLocation(place) ? null : { code: 'location_required', end, cityCode };
}

export function findSamePlaceProblem({ pickup, stops }: Route): RouteProblem | null {
  const staysAtPickup = stops.length > 0 && stops.every((stop) => isSamePlace(pickup, stop));
  return staysAtPickup ? { code: 'same_place' } : null;
}

/** Why the service cannot run this route, naming the end at fault. */
export function findRouteProblem(route: Route, config: PlatformConfig): RouteProblem | null {
  const { serviceType } = route;
  if (route.stops.length > MAX_STOPS[serviceType]) return { code: 'too_many_stops' };

  const resolvedRoute = resolveRoute(route, config.markets);
  for (const end of listRouteEnds(resolvedRoute)) {
    const problem = findEndProblem(serviceType, end, config);
    if (problem) return problem;
  }
  return findSamePlaceProblem(resolvedRoute);
}

export function findVehicleProblem(
  shipment: Load & { serviceType: ServiceType; vehicleLengthM: VehicleLengthM | null },
  vehicles: readonly VehicleClass[],
): 'volume_too_large' | 'vehicle_required' | 'vehicle_too_small' | null {
  if (shipment.volumeM3 > getMaxCapacity(vehicles).volumeM3) return 'volume_too_large';
  if (shipment.serviceType !== 'dedicated') return null;
  if (shipment.vehicleLengthM === null) return 'vehicle_required';

  const vehicle = getVehicleClass(vehicles, shipment.vehicleLengthM);
  return isBookable(vehicle, shipment) ? null : 'vehicle_too_small';
}
