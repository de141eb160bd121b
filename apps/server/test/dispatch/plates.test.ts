import { createCarrier, registerVehicle } from '@coldchain/dev-server';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { listOffers } from '../support/offers';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const listPlates = async ({ api }) => map((await api.listVehicles({ query: {} })).items, 'plate');

test('every spelling of a plate updates one vehicle', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  const separators = [...'·•・･‧∙.．。 -－—_', '\u3000', '\u00a0', '\u200b', ' - '];
  const plates = ['试c10001', '试Ｃ１０００１', '试ｃ·10001'].concat(
    separators.map((separator) => `试C${separator}10001`),
  );
  const { id } = await registerVehicle(carrier, { plate: '试C10001' });

  for (const plate of plates)
    expect.soft((await registerVehicle(carrier, { plate })).id, plate).toBe(id);
});

test('a vehicle keeps the spelling that was registered last', async ({ stack }) => {
  const carrier = await createCarrier(stack);

  for (const plate of ['试C10001', '试C·10001']) await registerVehicle(carrier, { plate });

  expect(await listPlates(carrier)).toEqual(['试C·10001']);
});

test('plates that differ in one character are different vehicles', async ({ stack }) => {
  const carrier = await createCarrier(stack);
  const plates = ['试C10001', '沪C10001', '试D10001', '试C10002', '试C1000挂', '试C1000学'];

  for (const plate of plates) await registerVehicle(carrier, { plate });

  expect(await listPlates(carrier)).toEqual(plates);
});

test("another spelling of another carrier's plate is a conflict", async ({ stack }) => {
  await registerVehicle(await createCarrier(stack), { plate: '试C10001' });

  const request = registerVehicle(await createCarrier(stack), { plate: '试c 10001' });

  await expectErrorCode(request, 'conflict');
});

test('a plate of separators only is invalid', async ({ stack }) => {
  const request = registerVehicle(await createCarrier(stack), { plate: '·-' });

  await expectErrorCode(request, 'invalid_request');
});

describe('two stored spellings of one plate', () => {
  /** The id of 试C·10001 in the released database. */
  const MERGED_ID = '8d9d2a33-a2af-469b-99de-d9dd74feec2f';

  upgradeTest('become one vehicle', async ({ stack }) => {
    const { carrier } = await getReleasedShipment(stack, 'offered');

    expect(await listPlates(carrier)).toEqual(['试C10001', '试C·10002']);
  });

  upgradeTest('keep one of their two offers for an order', async ({ stack }) => {
    const { carrier } = await getReleasedShipment(stack, 'offered');
    const offers = await listOffers(carrier);

    await stack.server.worker.drain();

    expect(offers[2].vehicleId).toBe(MERGED_ID);
    expect(await listOffers(carrier)).toEqual(offers.slice(0, 2));
  });

  upgradeTest('can be taken off duty with either id', async ({ stack }) => {
    const { carrier } = await getReleasedShipment(stack, 'offered');

    const vehicle = await carrier.api.setVehicleAvailability({
      params: { vehicleId: MERGED_ID },
      body: { available: false },
    });

    expect(vehicle).toMatchObject({ plate: '试C10001', available: false });
  });
});

describe('a stored plate of two carriers that each have a load', () => {
  const test = upgradeTest.extend({
    setupSql: `update public.vehicles set plate = '沪D-00007' where plate = '沪D00009'`,
  });

  test('stays with the carrier that registered it first', async ({ stack }) => {
    const first = await getReleasedShipment(stack, 'underWay');
    const second = await getReleasedShipment(stack, 'matched');

    expect(await listPlates(first.carrier)).toEqual(['沪D00007']);
    expect(await listPlates(second.carrier)).toEqual([]);
  });

  test('lets the other carrier finish its trip', async ({ stack }) => {
    const { carrier, shipper, order, params } = await getReleasedShipment(stack, 'matched');
    const { plate, driverName, quoteFen } = order;

    await carrier.api.recordPickup({ params });
    await carrier.api.recordDeparture({ params });
    await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });

    expect(await shipper.api.getOrder({ params })).toMatchObject({
      plate,
      driverName,
      finalFen: quoteFen,
    });
  });
});
