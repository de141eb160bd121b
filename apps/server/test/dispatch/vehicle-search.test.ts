/** The SQL searches over `vacancies` and `vehicle_searches` agree with the domain's rules. */
import {
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import {
  addMs,
  canReceiveOffer,
  computeHaversineKm,
  HOUR,
  projectVehicleLocation,
  rankVehicles,
  SEARCH_RADII_KM,
  TEMP_BANDS,
  VEHICLE_LENGTHS_M,
} from '@coldchain/domain';
import fc from 'fast-check';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { expect } from 'vitest';

import { getOrderRow } from '../../src/modules/booking/orders/read-order';
import { findBestVehicleIds } from '../../src/modules/dispatch/matching/find-vehicles';
import { loadVehicles } from '../../src/modules/dispatch/matching/vacancies';
import {
  buildVehicleSearch,
  findWaitingOrderId,
  saveVehicleSearch,
} from '../../src/modules/dispatch/matching/vehicle-searches';
import { queryRows } from '../support/database';
import { sharedStackTest, START_TIME } from '../support/fixtures';
import { bookOrders, fillOfferSlots } from '../support/offers';
import { buildTempTarget, tempTargetArbitrary } from '../support/temp-targets';

const IDLE_VEHICLE_COUNT = 80;
const LOADED_VEHICLE_COUNT = 16;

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
  lengthM: fc.constantFrom(...VEHICLE_LENGTHS_M, 3.2, 5.2, 6.2, 8.6, 17.5),
  coldestBand: fc.constantFrom(...TEMP_BANDS),
  payloadKg: fc.constantFrom(1200, 8000, 30_000),
  volumeM3: fc.constantFrom(16, 35, 90),
  available: fc.constantFrom(true, true, false),
  location: point.map((location) => ({ ...location, datum: 'bd09' })),
});

/** The default shipment's window is hours 1 to 8. */
const pickupWindow = fc
  .constantFrom([1, 8], [2, 3], [3, 9], [8, 9], [14, 15], [20, 22], [21, 30], [40, 41])
  .map(([start, end]) => ({
    windowStart: addMs(START_TIME, start * HOUR),
    windowEnd: addMs(START_TIME, end * HOUR),
  }));

/** The third overlaps the second by exactly the narrowest range, and the fourth by less. */
const frozenTarget = fc.constantFrom(
  { tempBand: 'frozen', tempRange: null },
  buildTempTarget(-25, -22.1),
  buildTempTarget(-23.1, -19),
  buildTempTarget(-23, -12),
);

const orderFields = fc
  .record({
    vehicleLengthM: fc.option(fc.constantFrom(...VEHICLE_LENGTHS_M), { freq: 2 }),
    target: fc.oneof(frozenTarget, frozenTarget, tempTargetArbitrary),
    weightKg: fc.constantFrom(1200, 4000, 4001, 30_000),
    volumeM3: fc.constantFrom(16, 20, 20.1, 90),
    pickup: point,
    stops: point.map((address) => [{ address }]),
    durationSec: fc.constantFrom(600, 10_800, 36_000),
    window: pickupWindow,
    stopCityCode: fc.constantFrom(CITY_CODES.hangzhou, CITY_CODES.hangzhou, CITY_CODES.nanjing),
  })
  .map(({ target, window, stopCityCode, ...fields }) => ({
    ...fields,
    ...target,
    ...window,
    serviceType: fields.vehicleLengthM ? 'dedicated' : 'consolidated',
    cityCodes: [CITY_CODES.shanghai, stopCityCode],
  }));

/** Leaves available vehicles that are half full: mostly shared, but also dedicated or departed. */
async function registerLoadedVehicles(stack, shipper) {
  const shipments = [
    await createMatchedShipment(stack, { shipper }),
    await createShipmentInTransit(stack, { shipper, serviceType: 'consolidated' }),
  ];
  const sharedLoad = fc.tuple(pickupWindow, frozenTarget);
  for (const [window, target] of fc.sample(sharedLoad, LOADED_VEHICLE_COUNT - shipments.length)) {
    const options = { shipper, serviceType: 'consolidated', ...window, ...target };
    shipments.push(await createMatchedShipment(stack, options));
  }

  for (const { carrier, order } of shipments)
    await registerVehicle(carrier, { plate: order.plate });
  return shipments[0].order.id;
}

const test = sharedStackTest.extend({
  /** Some of the `vehicles` are at the limit of offers, for one shipper or for all. */
  fleet: [
    async ({ stack }, use) => {
      const { context } = stack.server;
      const shipper = await signInShipper(stack);
      const baseOrder = await getOrderRow(context, await registerLoadedVehicles(stack, shipper));
      const carrier = await createCarrier(stack);
      for (const fields of fc.sample(vehicleFields, IDLE_VEHICLE_COUNT))
        await registerVehicle(carrier, fields);
      await fillOfferSlots(stack);
      await bookOrders(stack, shipper, 25);
      await stack.server.worker.drain();
      const vehicleIds = map(await queryRows(stack, 'select id from vehicles'), 'id');
      const vehicles = await loadVehicles(context, vehicleIds);

      const orderSearch = fc
        .record({
          fields: orderFields,
          accountId: fc.constantFrom(
            ...uniq(vehicles.flatMap(({ offerAccountIds }) => offerAccountIds)),
          ),
          maxRadiusKm: fc.constantFrom(...SEARCH_RADII_KM),
          excludedVehicleIds: fc.subarray(vehicleIds, { maxLength: 50 }),
          // At the later times, some of the loaded vehicles are overdue.
          now: fc.constantFrom(0, 0, 6, 13).map((hours) => addMs(START_TIME, hours * HOUR)),
          vehicleCount: fc.integer({ min: 1, max: 3 }),
        })
        .map(({ fields, accountId, now, ...overrides }) => {
          const order = { ...baseOrder, ...fields, accountId };
          return { order, now, search: { ...buildVehicleSearch(order, []), ...overrides } };
        });
      await use({ vehicles, orderSearch });
    },
    { scope: 'file' },
  ],
});

function isCandidate(vehicle, { order, search, now }) {
  return (
    canReceiveOffer(vehicle, order, now) &&
    !search.excludedVehicleIds.includes(vehicle.id) &&
    computeHaversineKm(projectVehicleLocation(vehicle, order, now), order.pickup) <=
      search.maxRadiusKm
  );
}

const getContextAt = (stack, now) => ({ ...stack.server.context, clock: { now: () => now } });

test('an order finds the best-ranked candidates of the smallest radius', async ({
  stack,
  fleet: { vehicles, orderSearch },
}) => {
  await fc.assert(
    fc.asyncProperty(orderSearch, async ({ order, search, now }) => {
      const candidates = vehicles
        .filter((vehicle) => isCandidate(vehicle, { order, search, now }))
        .map((vehicle) => projectVehicleLocation(vehicle, order, now));
      const nearest = SEARCH_RADII_KM.map((radiusKm) =>
        candidates.filter((vehicle) => computeHaversineKm(vehicle, order.pickup) <= radiusKm),
      ).find(({ length }) => length > 0);
      const expected = rankVehicles(nearest ?? [], order.pickup).slice(0, search.vehicleCount);

      expect(await findBestVehicleIds(getContextAt(stack, now), search)).toEqual(
        map(expected, 'id'),
      );
    }),
    { numRuns: 150 },
  );
});

test('a vehicle finds a waiting order exactly if it is a candidate', async ({
  stack,
  fleet: { vehicles, orderSearch },
}) => {
  const { context } = stack.server;
  const vehiclesInUse = vehicles.filter(
    ({ activeOrders, offerAccountIds }) => activeOrders.length + offerAccountIds.length > 0,
  );
  const anyVehicle = fc.oneof(fc.constantFrom(...vehicles), {
    arbitrary: fc.constantFrom(...vehiclesInUse),
    weight: 3,
  });
  await queryRows(stack, 'delete from vehicle_searches');

  await fc.assert(
    fc.asyncProperty(orderSearch, anyVehicle, async ({ order, search, now }, vehicle) => {
      await saveVehicleSearch(context, search);

      const orderId = await findWaitingOrderId(getContextAt(stack, now), vehicle);

      expect(orderId).toBe(isCandidate(vehicle, { order, search, now }) ? order.id : undefined);
    }),
    { numRuns: 500 },
  );
});
