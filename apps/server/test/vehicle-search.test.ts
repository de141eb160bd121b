import {
  createCarrier,
  createMatchedShipment,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { rankVehicles, SEARCH_RADII_KM, TEMP_BANDS, VEHICLE_LENGTHS_M } from '@coldchain/domain';
import fc from 'fast-check';
import map from 'lodash/map';
import { expect } from 'vitest';

import { ACTIVE_ORDERS, findBestVehicles } from '../src/features/matching/find-vehicles';
import { getOrderRow } from '../src/features/orders/read-order';
import { test } from './support/fixtures';

const IDLE_VEHICLE_COUNT = 200;
const LOADED_VEHICLE_COUNT = 8;

/** Within `maxDegrees` of Shanghai in each direction. */
function definePoint(maxDegrees) {
  const offset = fc
    .noBias(fc.integer({ min: -1e6, max: 1e6 }))
    .map((value) => (value / 1e6) * maxDegrees);
  return fc.record({
    lat: offset.map((degrees) => 31.2 + degrees),
    lng: offset.map((degrees) => 121.5 + degrees),
  });
}

const point = fc.oneof(...[0, 0.6, 3, 11].map(definePoint));

const vehicleFields = fc.record({
  lengthM: fc.constantFrom(...VEHICLE_LENGTHS_M),
  coldestBand: fc.constantFrom(...TEMP_BANDS),
  payloadKg: fc.constantFrom(1200, 8000, 30_000),
  volumeM3: fc.constantFrom(16, 35, 90),
  available: fc.constantFrom(true, true, false),
  location: point.map((location) => ({ ...location, datum: 'bd09' })),
});

const orderFields = fc.record({
  vehicleLengthM: fc.option(fc.constantFrom(...VEHICLE_LENGTHS_M), { freq: 2 }),
  tempBand: fc.constantFrom(...TEMP_BANDS),
  weightKg: fc.constantFrom(1200, 4000, 4001, 30_000),
  volumeM3: fc.constantFrom(16, 20, 90),
  pickup: point,
});

/** Leaves available 6.8 m vehicles that are half full, and returns one of their orders. */
async function registerLoadedVehicles(stack) {
  const shipper = await signInShipper(stack);
  const shipments = [];
  while (shipments.length < LOADED_VEHICLE_COUNT) {
    shipments.push(await createMatchedShipment(stack, { shipper, serviceType: 'consolidated' }));
  }

  for (const { carrier, order } of shipments)
    await registerVehicle(carrier, { plate: order.plate });
  return getOrderRow(stack.server.context, shipments[0].order.id);
}

test('findBestVehicles equals rankVehicles over all vehicles', async ({ stack }) => {
  const { context } = stack.server;
  const loadedOrder = await registerLoadedVehicles(stack);
  const carrier = await createCarrier(stack);
  for (const fields of fc.sample(vehicleFields, IDLE_VEHICLE_COUNT))
    await registerVehicle(carrier, fields);
  const vehicles = await context.db
    .selectFrom('vehicles')
    .selectAll()
    .select(ACTIVE_ORDERS)
    .execute();

  const vehicleSearch = fc.record({
    order: orderFields.map((fields) => ({
      ...loadedOrder,
      ...fields,
      serviceType: fields.vehicleLengthM ? 'dedicated' : 'consolidated',
    })),
    maxDistanceKm: fc.constantFrom(...SEARCH_RADII_KM),
    excludedIds: fc.subarray(map(vehicles, 'id'), { maxLength: 50 }),
    count: fc.integer({ min: 1, max: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(vehicleSearch, async (search) => {
      const candidates = vehicles.filter(({ id }) => !search.excludedIds.includes(id));
      const rankings = SEARCH_RADII_KM.filter((radiusKm) => radiusKm <= search.maxDistanceKm).map(
        (radiusKm) => rankVehicles(candidates, search.order, radiusKm).slice(0, search.count),
      );
      const expected = rankings.find((ranking) => ranking.length > 0) ?? [];

      expect(map(await findBestVehicles(context, search), 'id')).toEqual(map(expected, 'id'));
    }),
    { numRuns: 300 },
  );
});
