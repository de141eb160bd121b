import { computeHaversineKm } from '../../common/geometry';
import type { PlatformConfig } from '../../config/platform-config';
import { SAME_PLACE_RADIUS_KM } from '../places/distance';
import type { Market, Place, PlaceInput } from '../places/place';
import { hasKnownLocation, resolvePlace } from '../places/resolve-place';
import { MAX_STOPS, type Load, type ServiceType } from './shipment';
import {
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

export type RouteProblem =
  | { code: 'too_many_stops' | 'same_place' }
  | {
      code: 'city_not_served' | 'market_required' | 'location_required';
      end: 'pickup' | 'dropoff';
      cityCode: string;
    };

export function resolveRoute<Input extends Route>(route: Input, markets: readonly Market[]): Input {
  return {
    ...route,
    pickup: resolvePlace(route.pickup, markets),
    stops: route.stops.map((stop) => resolvePlace(stop, markets)),
  };
}

export function listRouteEnds({
  pickup,
  stops,
}: Omit<Route, 'serviceType'>): { end: 'pickup' | 'dropoff'; place: PlaceInput }[] {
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

/** Why the service cannot run this route, naming the end at fault. */
export function findRouteProblem(route: Route, config: PlatformConfig): RouteProblem | null {
  const { serviceType } = route;
  if (route.stops.length > MAX_STOPS[serviceType]) return { code: 'too_many_stops' };

  const { pickup, stops } = resolveRoute(route, config.markets);

  for (const { end, place } of listRouteEnds({ pickup, stops })) {
    const { cityCode, marketId } = place;
    const servedCities = config.coverage[end === 'pickup' ? 'pickupCities' : 'deliveryCities'];
    if (serviceType === 'consolidated' && !servedCities.includes(cityCode)) {
      return { code: 'city_not_served', end, cityCode };
    }
    if (serviceType === 'market' && marketId === null) {
      return { code: 'market_required', end, cityCode };
    }
    if (!hasKnownLocation(place)) return { code: 'location_required', end, cityCode };
  }

  const staysAtPickup = stops.length > 0 && stops.every((stop) => isSamePlace(pickup, stop));
  return staysAtPickup ? { code: 'same_place' } : null;
}

export function findVehicleProblem(
  shipment: Load & { serviceType: ServiceType; vehicleLengthM: VehicleLengthM | null },
  vehicles: readonly VehicleClass[],
): 'vehicle_required' | 'vehicle_too_small' | null {
  if (shipment.serviceType !== 'dedicated') return null;
  if (shipment.vehicleLengthM === null) return 'vehicle_required';

  const vehicle = getVehicleClass(vehicles, shipment.vehicleLengthM);
  return isBookable(vehicle, shipment) ? null : 'vehicle_too_small';
}
