import type { ApiClient, VehicleRequest } from '@coldchain/contract';
import { CITIES, DEFAULT_CONFIG } from '@coldchain/domain';
import chunk from 'lodash/chunk';

import { createCarrier } from '../scenarios';
import type { Stack } from '../stack';
import type { StateStore } from '../state-store';

const MAX_CONCURRENT_REQUESTS = 12;

/** One freezer truck of every length in every city. */
function buildVehicleRequests(): VehicleRequest[] {
  return CITIES.flatMap((city, cityIndex) =>
    DEFAULT_CONFIG.rates.vehicles.map(
      ({ lengthM, payloadKg, volumeM3 }, classIndex): VehicleRequest => {
        const serial = String((cityIndex + 1) * 10 + classIndex).padStart(5, '0');
        return {
          plate: `试A${serial}`,
          driverName: `模拟司机 ${serial}`,
          driverPhone: `100000${serial}`,
          lengthM,
          payloadKg,
          volumeM3,
          coldestBand: 'frozen',
          available: true,
          location: { ...city.center, datum: 'bd09' },
        };
      },
    ),
  );
}

/** Returns a client for the simulated carrier, registering it and its vehicles on first use. */
export async function connectFleetCarrier(stack: Stack, store: StateStore): Promise<ApiClient> {
  const storedKey = store.get<string>('fleetKey');
  if (storedKey) return stack.createClient(storedKey);

  const { api, key } = await createCarrier(stack, 'Simulated fleet');
  for (const requests of chunk(buildVehicleRequests(), MAX_CONCURRENT_REQUESTS)) {
    await Promise.all(requests.map((body) => api.registerVehicle({ body })));
  }

  await store.set('fleetKey', key);
  return api;
}
