import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  payShipment,
  refundOrder,
  requestInvoice,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import { getCenterPlace, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

const buildStops = (...cities) => cities.map((city) => buildAddress(CITY_CODES[city]));

async function listRows(stack, { shipper, order }, runAfterRequest) {
  const { id: invoiceId } = await requestInvoice(shipper, [order.id]);
  await runAfterRequest?.();
  return createOperationsClient(stack).listInvoiceTransportRows({ params: { invoiceId } });
}

test("a deleted account's order still has its whole row", async ({ stack }) => {
  const pickup = buildAddress(CITY_CODES.shanghai, getCenterPlace(CITY_CODES.shanghai, '310112'));
  const shipment = await createSettledShipment(stack, { pickup, goodsName: '冻虾' });
  const { plate, finalFen, number } = shipment.order;

  expect(await listRows(stack, shipment, shipment.shipper.api.deleteAccount)).toEqual([
    {
      origin: '上海市闵行区',
      destination: '浙江省杭州市',
      vehicleKind: '公路运输',
      plate,
      goodsName: '冻虾',
      amountFen: finalFen,
      orderNumbers: [number],
    },
  ]);
});

test("an order's stops share its adjusted price to the fen", async ({ stack }) => {
  const shipment = await createSettledShipment(stack, {
    stops: buildStops('suzhou', 'nanjing', 'hangzhou'),
  });
  await refundOrder(createOperationsClient(stack), {
    ...shipment.params,
    amountFen: shipment.order.finalFen - 1001,
  });

  expect(map(await listRows(stack, shipment), 'amountFen')).toEqual([334, 334, 333]);
});

test('two stops in one place are one row', async ({ stack }) => {
  const shipment = await createSettledShipment(stack, {
    stops: buildStops('suzhou', 'nanjing', 'suzhou'),
  });
  await refundOrder(createOperationsClient(stack), {
    ...shipment.params,
    amountFen: shipment.order.finalFen - 1001,
  });

  expect(await listRows(stack, shipment)).toMatchObject([
    { destination: '江苏省苏州市', amountFen: 667, orderNumbers: [shipment.order.number] },
    { destination: '江苏省南京市', amountFen: 334 },
  ]);
});

test('after a transfer, a stop has a row for each vehicle that carried its goods', async ({
  stack,
}) => {
  const shipment = await createShipmentInTransit(stack, { stops: buildStops('suzhou', 'nanjing') });
  const { carrier, order, params } = shipment;
  await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });
  await stack.advanceTime(MINUTE);
  const spareVehicle = await transferToSpareVehicle(shipment);
  await stack.advanceTime(MINUTE);
  await carrier.api.recordUnloading({ params: { ...params, seq: 2 } });

  expect(await listRows(stack, await payShipment(stack, shipment))).toMatchObject([
    { destination: '江苏省苏州市', plate: order.plate },
    { destination: '江苏省南京市', plate: order.plate },
    { destination: '江苏省南京市', plate: spareVehicle.plate },
  ]);
});

test('a vehicle that was replaced before the pickup has no row', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  const { carrier, params } = shipment;
  const { plate } = await transferToSpareVehicle(shipment);
  await carrier.api.recordPickup({ params });
  await carrier.api.recordDeparture({ params });

  const rows = await listRows(stack, await payShipment(stack, await unloadShipment(shipment)));

  expect(rows).toMatchObject([{ plate, goodsName: '速冻食品' }]);
});
