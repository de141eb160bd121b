import type { ApiClient, Vehicle } from '@coldchain/contract';
import { CITIES, DEFAULT_CONFIG } from '@coldchain/domain';

import { rebuildVacancies } from '../row-copies';
import { createCarrier } from '../scenarios';
import type { Stack } from '../stack';
import type { StateStore } from '../state-store';

/** One freezer truck of every length in every city. */
function buildVehicles(): Omit<Vehicle, 'id'>[] {
  return CITIES.flatMap((city, cityIndex) =>
    DEFAULT_CONFIG.rates.vehicles.map(({ lengthM, payloadKg, volumeM3 }, classIndex) => {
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
        ...city.center,
      };
    }),
  );
}

/** Returns a client for the simulated carrier, registering it and its vehicles on first use. */
export async function connectFleetCarrier(stack: Stack, store: StateStore): Promise<ApiClient> {
  const storedKey = store.get<string>('fleetKey');
  if (storedKey) return stack.createClient(storedKey);

  const { id: carrierId, api, key } = await createCarrier(stack, 'Simulated fleet');
  // One insert, because the API registers a carrier's vehicles one at a time.
  const vehicles = buildVehicles().map((vehicle) => ({ ...vehicle, carrierId }));
  await stack.server.context.db.insertInto('vehicles').values(vehicles).execute();
  await rebuildVacancies(stack);

  await store.set('fleetKey', key);
  return api;
}
