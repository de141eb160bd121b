import type { PlatformConfig } from '../config/platform-config';
import type { Place } from '../places/place';
import { MAX_STOPS, type Load, type ServiceType } from './shipment';
import {
  isBookable,
  getVehicleClass,
  type VehicleClass,
  type VehicleLengthM,
} from './vehicle-classes';

interface Route {
  serviceType: ServiceType;
  pickup: Place;
  stops: readonly Place[];
}

export type RouteProblem =
  | { code: 'too_many_stops' }
  | { code: 'city_not_served' | 'market_required'; end: 'pickup' | 'dropoff'; cityCode: string };

/** Why the service cannot run this route, naming the end at fault. */
export function findRouteProblem(route: Route, config: PlatformConfig): RouteProblem | null {
  const { serviceType, pickup, stops } = route;
  if (stops.length > MAX_STOPS[serviceType]) return { code: 'too_many_stops' };

  const { pickupCities, deliveryCities } = config.coverage;
  const ends = [
    { end: 'pickup' as const, place: pickup, served: pickupCities },
    ...stops.map((place) => ({ end: 'dropoff' as const, place, served: deliveryCities })),
  ];

  for (const { end, place, served } of ends) {
    const { cityCode, marketId } = place;
    if (serviceType === 'consolidated' && !served.includes(cityCode)) {
      return { code: 'city_not_served', end, cityCode };
    }
    if (serviceType === 'market' && !config.markets.some(({ id }) => id === marketId)) {
      return { code: 'market_required', end, cityCode };
    }
  }
  return null;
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
