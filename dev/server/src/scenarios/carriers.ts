import type { ApiClient, OrderRequest, Vehicle, VehicleRequest } from '@coldchain/contract';
import { getCenterPlace } from '@coldchain/domain';
import uniqueId from 'lodash/uniqueId';

import type { Stack } from '../stack';
import { createOperationsClient } from './operations';
import { CITY_CODES } from './orders';

export interface Carrier {
  id: string;
  key: string;
  keyId: string;
  api: ApiClient;
}

export async function createCarrier(stack: Stack, name = 'Test carrier'): Promise<Carrier> {
  const operations = createOperationsClient(stack);
  const { id } = await operations.createCarrier({ body: { name } });
  const { id: keyId, key } = await operations.createCarrierKey({ params: { carrierId: id } });
  return { id, key, keyId, api: stack.createClient(key) };
}

/** Defaults to a 6.8 m freezer truck in Shanghai. */
export function registerVehicle(
  carrier: Carrier,
  overrides: Partial<VehicleRequest> = {},
): Promise<Vehicle> {
  const { lat, lng } = getCenterPlace(CITY_CODES.shanghai);

  return carrier.api.registerVehicle({
    body: {
      plate: `沪D${uniqueId().padStart(5, '0')}`,
      lengthM: 6.8,
      coldestBand: 'frozen',
      payloadKg: 8000,
      volumeM3: 35,
      driverName: '测试司机',
      driverPhone: '10000000001',
      available: true,
      location: { lat, lng, datum: 'bd09' },
      ...overrides,
    },
  });
}

/** Registers a new carrier with a vehicle that fits `request` exactly, at its pickup address. */
export async function createCarrierFor(
  stack: Stack,
  request: Pick<OrderRequest, 'pickup' | 'vehicleLengthM' | 'tempBand' | 'weightKg' | 'volumeM3'>,
): Promise<Carrier> {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier, {
    lengthM: request.vehicleLengthM ?? 6.8,
    coldestBand: request.tempBand,
    payloadKg: request.weightKg,
    volumeM3: request.volumeM3,
    location: { lat: request.pickup.lat, lng: request.pickup.lng, datum: 'bd09' },
  });
  return carrier;
}
