import { bookOrder, createCarrier, registerVehicle, signInShipper } from '@coldchain/dev-server';
import { SECOND } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import {
  FILL_VACANCY_JOB,
  START_MATCHING_JOB,
} from '../../src/modules/booking/orders/matching-jobs';
import { loadVehicles, toVacancyRows } from '../../src/modules/dispatch/matching/vacancies';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { test } from '../support/fixtures';
import {
  bookOrders,
  fillOfferSlots,
  listOffers,
  runMatchingJob,
  toOfferParams,
} from '../support/offers';
import { upgradeTest } from '../support/released-database';

/** Omits the vacancies before and after a booked period. */
const listVacancies = (stack) =>
  queryRows(
    stack,
    `select * from vacancies where free_from = 'epoch' and free_until > '9000-01-01'`,
  );

/** An available vehicle of 8,000 kg accepts a load of 4,000 kg. */
async function loadVehicle(stack, serviceType) {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper, { serviceType });
  await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));
  return { carrier, shipper, order, params: { orderId: order.id } };
}

async function startTrip(stack, serviceType) {
  const shipment = await loadVehicle(stack, serviceType);
  await shipment.carrier.api.recordPickup({ params: shipment.params });
  await shipment.carrier.api.recordDeparture({ params: shipment.params });
  await stack.server.worker.drain();
  return shipment;
}

test('a vehicle with a dedicated load has no vacancy during the trip', async ({ stack }) => {
  await loadVehicle(stack, 'dedicated');

  expect(await listVacancies(stack)).toEqual([]);
});

test('a vehicle with a shared load has its remaining capacity', async ({ stack }) => {
  await loadVehicle(stack, 'consolidated');

  expect(await listVacancies(stack)).toMatchObject([{ payloadKg: 4000, volumeM3: 20 }]);
});

test('a vehicle that has departed has no vacancy during the trip', async ({ stack }) => {
  await startTrip(stack, 'consolidated');

  expect(await listVacancies(stack)).toEqual([]);
});

test('a vehicle at its limit of offers has no vacancy', async ({ stack }) => {
  await registerVehicle(await createCarrier(stack));

  await fillOfferSlots(stack);

  expect(await listVacancies(stack)).toEqual([]);
});

test('an unavailable vehicle has no vacancy', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  const params = { vehicleId: (await registerVehicle(carrier)).id };

  await carrier.api.setVehicleAvailability({ params, body: { available: false } });

  expect(await listVacancies(stack)).toEqual([]);
});

test('unloading leaves an empty vehicle at the last stop', async ({ stack }) => {
  const { carrier, order, params } = await startTrip(stack, 'dedicated');
  const { lat, lng } = order.stops[0].address;

  await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });
  await stack.server.worker.drain();

  expect(await listVacancies(stack)).toMatchObject([{ payloadKg: 8000, lat, lng }]);
});

test('cancelling a matched order leaves an empty vehicle', async ({ stack }) => {
  const { shipper, params } = await loadVehicle(stack, 'dedicated');
  await stack.server.worker.drain();

  await shipper.api.cancelOrder({ params });
  await stack.server.worker.drain();

  expect(await listVacancies(stack)).toMatchObject([{ payloadKg: 8000 }]);
});

test('a search continues past an outdated vacancy', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  await queryRows(stack, 'update vehicles set available = false');
  const { id } = await registerVehicle(carrier, { location: { lat: 32, lng: 119, datum: 'bd09' } });

  await bookOrder(stack, await signInShipper(stack));

  expect(await listOffers(carrier)).toMatchObject([{ vehicleId: id }]);
});

test('an order gets a vehicle that became free during its search', async ({ stack }) => {
  const { carrier, shipper, params } = await loadVehicle(stack, 'dedicated');
  await shipper.api.cancelOrder({ params });
  const [order] = await bookOrders(stack, shipper, 1);

  const releaseLocks = await holdLocks(stack, 'lock table vehicle_searches in share mode');
  const firstSearch = runMatchingJob(stack, START_MATCHING_JOB);
  await waitForBlockedQueries(stack, 1);
  await runMatchingJob(stack, FILL_VACANCY_JOB);
  await Promise.all([releaseLocks(), firstSearch]);
  await stack.advanceTime(SECOND);

  expect(await listOffers(carrier)).toMatchObject([{ orderId: order.id }]);
});

const sharedLoadUpgradeTest = upgradeTest.extend({
  setupSql: `
    update public.vehicles set available = true, payload_kg = 8000, volume_m3 = 35;
    update public.orders set service_type = 'consolidated' where status in ('matched', 'in_transit')
  `,
});

sharedLoadUpgradeTest('the migration gives each stored vehicle its vacancy', async ({ stack }) => {
  await stack.server.worker.drain();

  const vehicleIds = map(await queryRows(stack, 'select id from vehicles'), 'id');
  const vehicles = await loadVehicles(stack.server.context, vehicleIds);
  const vacancies = await queryRows(stack, 'select * from vacancies');
  expect(new Set(vacancies)).toEqual(new Set(vehicles.flatMap(toVacancyRows)));
  expect(new Set(map(vacancies, 'payloadKg'))).toEqual(new Set([4000, 8000]));
});
