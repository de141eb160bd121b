import type { PlatformConfig } from '../../config/platform-config';
import type { Place } from '../places/place';
import { findRouteProblem } from './service-limits';
import { SERVICE_TYPES, type Load, type ServiceType } from './shipment';
import { findOverload } from './vehicle-classes';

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
