import {
  acceptWithNewVehicle,
  adjustOrder,
  bookOrder,
  createCarrier,
  createCarrierFor,
  createMatchedShipment,
  createShipmentInTransit,
  createUnloadedShipment,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from 'vitest';

import { readBytes, readWorkbook } from '../support/files';
import { expectErrorCode, test as baseTest } from '../support/fixtures';
import { createFreeShipment } from '../support/paperwork';
import { releaseShipment } from '../support/pickups';

const PERIOD = { fromDate: '2027-01-08', toDate: '2027-01-08' };

const getFreightFen = ({ order }) => order.priceLines[0].amountFen;

const test = baseTest.extend({
  getPayables: ({ operations }, use) =>
    use((query) => operations.getCarrierPayables({ query: { ...PERIOD, ...query } })),
});

async function deliverOrder(stack, { shipper, order }, carrier) {
  const params = { orderId: order.id };
  await acceptWithNewVehicle(stack, carrier, params);
  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });
  return unloadShipment({ shipper, carrier, order, params });
}

test('a trip pays its freight and raises, without the extras', async ({ stack, getPayables }) => {
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper, { receiptReturn: true, declaredValueFen: 100_000 });
  const carrier = await createCarrierFor(stack, order);
  await stack.advanceTime(2 * HOUR);
  await shipper.api.raiseOffer({ params: { orderId: order.id }, body: { amountFen: 5001 } });

  await deliverOrder(stack, { shipper, order }, carrier);

  expect((await getPayables()).owedFen).toBe(getFreightFen({ order }) + 5001);
});

test("a coupon does not reduce the carrier's amount", async ({ stack, getPayables }) => {
  const shipment = await createFreeShipment(stack);

  expect((await getPayables()).owedFen).toBe(getFreightFen(shipment));
});

test('a released order pays only the carrier that delivered it', async ({ stack, getPayables }) => {
  const shipment = await createMatchedShipment(stack);
  await releaseShipment(shipment);
  const carrier = await createCarrier(stack);

  await deliverOrder(stack, shipment, carrier);

  expect((await getPayables()).carriers).toMatchObject([{ id: carrier.id, tripCount: 1 }]);
});

test.for([
  { outcome: 'delivered', tripCount: 1 },
  { outcome: 'lost', tripCount: 0 },
])(
  'a trip closed as $outcome counts $tripCount times',
  async ({ outcome, tripCount }, { stack, operations, getPayables }) => {
    const { params } = await createShipmentInTransit(stack);

    await operations.closeOrder({ params, body: { outcome, reason: 'Driver unreachable' } });

    expect(await getPayables()).toMatchObject({ tripCount });
  },
);

test('a backdated unloading counts on the China date of its report', async ({
  stack,
  getPayables,
}) => {
  const { carrier, params } = await createShipmentInTransit(stack);
  await stack.clock.setTime('2027-01-08T16:00:00.000Z');

  await carrier.api.recordUnloading({
    params: { ...params, seq: 1 },
    body: { at: '2027-01-08T10:00:00.000Z' },
  });

  expect((await getPayables()).tripCount).toBe(0);
  expect((await getPayables({ fromDate: '2027-01-09', toDate: '2027-01-09' })).tripCount).toBe(1);
});

test('carrierId selects one carrier', async ({ stack, getPayables }) => {
  await createUnloadedShipment(stack);
  const { carrier } = await createUnloadedShipment(stack);

  expect((await getPayables({ carrierId: carrier.id })).carriers).toMatchObject([
    { id: carrier.id },
  ]);
});

test('a reversed period is refused', async ({ getPayables }) => {
  await expectErrorCode(getPayables({ toDate: '2027-01-07' }), 'invalid_request');
});

test('the workbook states an adjustment apart from what is owed', async ({ stack, operations }) => {
  const shipment = await createUnloadedShipment(stack);
  await createUnloadedShipment(stack);
  await adjustOrder(operations, { ...shipment.params, amountFen: -501 });

  const response = await operations.getCarrierPayablesWorkbook({
    query: { ...PERIOD, language: 'en' },
  });

  const [carriers, trips] = await readWorkbook(await readBytes(response));
  const amounts = { Owed: getFreightFen(shipment) / 100, 'Adjustments (not included)': -5.01 };
  expect(trips).toContainEqual(
    expect.objectContaining({ ...amounts, Order: shipment.order.number }),
  );
  expect(carriers.at(-1)).toMatchObject({ ...amounts, Carrier: 'Total', Owed: 2 * amounts.Owed });
});
