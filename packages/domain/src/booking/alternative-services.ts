import type { PlatformConfig } from '../config/platform-config';
import { findRouteProblem } from '../orders/service-limits';
import { SERVICE_TYPES, type Load, type ServiceType } from '../orders/shipment';
import { findOverload } from '../orders/vehicle-classes';
import type { Place } from '../places/place';

interface Shipment extends Load {
  serviceType: ServiceType;
  pickup: Place;
  stops: readonly Place[];
}

/** The other services that run the route. Empty if the load exceeds every vehicle class. */
export function listAlternativeServices(shipment: Shipment, config: PlatformConfig): ServiceType[] {
  if (config.rates.vehicles.every((vehicle) => findOverload(vehicle, shipment))) return [];

  return SERVICE_TYPES.filter(
    (serviceType) =>
      serviceType !== shipment.serviceType &&
      !findRouteProblem({ ...shipment, serviceType }, config),
  );
}
