import {
  bookOrder,
  CITY_CODES,
  createCarrier,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { getCenterPlace } from '@coldchain/domain';
import pick from 'lodash/pick';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { test, waitUntil } from '../support/fixtures';
import { sendReports } from '../support/reports';

const [SHANGHAI, BEIJING] = [CITY_CODES.shanghai, CITY_CODES.beijing].map((cityCode) =>
  pick(getCenterPlace(cityCode), 'lat', 'lng'),
);

const registerInBeijing = (carrier) =>
  registerVehicle(carrier, { location: { ...BEIJING, datum: 'bd09' } });

async function getLocation(carrier, vehicle) {
  const { items } = await carrier.api.listVehicles({ query: {} });
  return pick(
    items.find(({ id }) => id === vehicle.id),
    'lat',
    'lng',
  );
}

const reportLocation = (stack, carrier, { plate }, minute, point) =>
  sendReports(stack, { carrier }, [[minute, undefined, point]], plate);

async function moveToShanghai(stack, carrier, vehicle, minute) {
  await reportLocation(stack, carrier, vehicle, minute, SHANGHAI);
  await waitUntil(async () => expect(await getLocation(carrier, vehicle)).toEqual(SHANGHAI));
}

/** Locations are saved in order, so those reported earlier are done when another vehicle has moved. */
async function waitForEarlierLocations(stack, carrier) {
  await moveToShanghai(stack, carrier, await registerInBeijing(carrier), 60);
}

test('a vehicle gets offers where it last reported', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  await moveToShanghai(stack, carrier, await registerInBeijing(carrier), 0);

  await bookOrder(stack, await signInShipper(stack));
  await stack.server.worker.drain();

  expect((await carrier.api.listOffers({ query: {} })).items).toHaveLength(1);
});

test('a late report does not undo a newer one', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  const vehicle = await registerInBeijing(carrier);
  await moveToShanghai(stack, carrier, vehicle, 2);

  await reportLocation(stack, carrier, vehicle, 1, BEIJING);
  await waitForEarlierLocations(stack, carrier);

  expect(await getLocation(carrier, vehicle)).toEqual(SHANGHAI);
});

test('a late report does not undo a location that the carrier has set since', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  const vehicle = await registerInBeijing(carrier);

  await reportLocation(stack, carrier, vehicle, -30, SHANGHAI);
  await waitForEarlierLocations(stack, carrier);

  expect(await getLocation(carrier, vehicle)).toEqual(BEIJING);
});

test('a reported location adds no audit entry', async ({ stack }) => {
  const carrier = await createCarrier(stack);

  await moveToShanghai(stack, carrier, await registerInBeijing(carrier), 0);

  expect(
    await queryRows(stack, `select operation from audit_entries where table_name = 'vehicles'`),
  ).toEqual([{ operation: 'insert' }]);
});
