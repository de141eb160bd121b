import {
  bookOrder,
  createCarrier,
  createShipmentInTransit,
  proposeWeight,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { listOffers } from '../support/offers';
import { createChangeableShipment, getLatestChange } from '../support/order-changes';
import { getVehicleId, registerSpareVehicle, transferShipment } from '../support/transfers';

const SMALL_LOAD = { vehicleLengthM: 4.2, weightKg: 1000, volumeM3: 2 };

test.for([0, 1.9, 18.1, 520])('lengthM %d is refused', async (lengthM, { stack }) => {
  await expectErrorCode(
    registerVehicle(await createCarrier(stack), { lengthM }),
    'invalid_request',
  );
});

test.for([
  [{ serviceType: 'consolidated' }, [3.2, 4.2, 5.2]],
  [{ vehicleLengthM: 4.2 }, [4.2, 5.2, 6.8]],
  [{ vehicleLengthM: 6.8 }, [6.8, 8.6, 17.5]],
  [{ vehicleLengthM: 15 }, [17.5]],
])('an order with %j is offered to the lengths %j', async ([overrides, expected], { stack }) => {
  const carrier = await createCarrier(stack);
  const lengthsById = {};
  for (const lengthM of [17.5, 5.2, 8.6, 3.2, 6.8, 4.2]) {
    lengthsById[(await registerVehicle(carrier, { lengthM })).id] = lengthM;
  }

  await bookOrder(stack, await signInShipper(stack), { ...SMALL_LOAD, ...overrides });

  expect((await listOffers(carrier)).map(({ vehicleId }) => lengthsById[vehicleId])).toEqual(
    expected,
  );
});

test('a 4.2 m order is transferred to a 5.2 m vehicle', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack, SMALL_LOAD);
  const spare = await registerSpareVehicle(shipment, { lengthM: 5.2 });

  await transferShipment(shipment, spare.id);

  expect(await getVehicleId(shipment)).toBe(spare.id);
});

test('a 6.8 m order is not transferred to a 5.2 m vehicle', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const spare = await registerSpareVehicle(shipment, { lengthM: 5.2 });

  await expectErrorCode(transferShipment(shipment, spare.id), 'conflict');
});

test('a weight change on an 8.6 m vehicle is priced at 7.6 m at most', async ({ stack }) => {
  const shipment = await createChangeableShipment(stack, {}, { lengthM: 8.6, payloadKg: 12_000 });

  await proposeWeight(shipment, 11_000);

  expect((await getLatestChange(shipment)).proposed).toMatchObject({
    vehicleLengthM: 7.6,
    priceLines: [{ amountFen: 133_400 }],
  });
});
