import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  copyRows,
  createMatchedShipment,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  fileClaim,
  reportReadings,
  signInShipper,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { addMs, DAY, formatChinaDate, HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { MAX_SCANNED_ORDERS } from '../../src/views/operations-orders/list-orders';
import { isolatedTest, sharedStackTest, START_TIME, test } from '../support/fixtures';
import { listAllItems } from '../support/operations';

const listOrders = (stack, query) =>
  listAllItems(createOperationsClient(stack).listOrdersForOperations, query);
const getOrder = (stack, { params }) =>
  createOperationsClient(stack).getOrderForOperations({ params });

const searchTest = sharedStackTest.extend({
  shipment: [
    async ({ stack }, use) => {
      await createSettledShipment(stack);
      const windowStart = addMs(START_TIME, 2 * DAY);
      await use(
        await createMatchedShipment(stack, {
          shipper: await signInShipper(stack, '13800001234'),
          reference: 'PO-7731',
          stops: [buildAddress(CITY_CODES.nanjing)],
          windowStart,
          windowEnd: addMs(windowStart, HOUR),
        }),
      );
    },
    { scope: 'file' },
  ],
});

describe("among other shippers' orders", () => {
  searchTest.for([
    ['number', ({ order }) => ({ search: order.number.toLowerCase() })],
    ['number without its prefix', ({ order }) => ({ search: order.number.slice(2) })],
    ['reference', () => ({ search: 'po 7731' })],
    ['part of the reference', () => ({ search: '773' })],
    ["shipper's phone", () => ({ search: '+86 138 0000 1234' })],
    ['plate', ({ order }) => ({ search: order.plate })],
    ['city', () => ({ search: 'nanjing' })],
    ['city code', () => ({ cityCode: CITY_CODES.nanjing })],
    ['route', () => ({ search: '上海到南京' })],
    ['account', ({ shipper }) => ({ accountId: shipper.user.id })],
    ['carrier', ({ carrier }) => ({ carrierId: carrier.id })],
    ['status', () => ({ status: 'matched' })],
    ['status and city', () => ({ status: 'matched', search: '上海' })],
    ['date', ({ order }) => ({ fromDate: formatChinaDate(order.windowStart) })],
  ])('an order is found by its %s', async ([, buildQuery], { stack, shipment }) => {
    expect(await listOrders(stack, buildQuery(shipment))).toMatchObject([
      { id: shipment.order.id, shipperPhone: '13800001234', carrierName: 'Test carrier' },
    ]);
  });

  searchTest.for(['%', '-', '南京到上海'])(
    '%s finds nothing',
    async (search, { stack, shipment }) => {
      expect(await listOrders(stack, { search, carrierId: shipment.carrier.id })).toEqual([]);
    },
  );
});

test('pages list the exact matches and then the others, each once', async ({ stack }) => {
  const orders = [];
  for (const reference of ['PO-1', 'PO-10', 'PO-1', 'PO-11', 'PO-1', 'PO-12']) {
    orders.push(await bookOrder(stack, await signInShipper(stack), { reference }));
  }

  const found = await listOrders(stack, { search: 'PO-1', limit: 2 });

  expect(map(found, 'id')).toEqual([4, 2, 0, 5, 3, 1].map((index) => orders[index].id));
});

isolatedTest('a partial match beyond the scan limit is on the next page', async ({ stack }) => {
  const { listOrdersForOperations } = createOperationsClient(stack);
  const { id } = await bookOrder(stack, await signInShipper(stack), { reference: 'PO-TUNA' });
  await copyRows(
    stack,
    { table: 'orders', predicate: `id = '${id}'`, copyCount: MAX_SCANNED_ORDERS },
    { id: 'gen_random_uuid()', request_id: 'gen_random_uuid()', reference: 'null' },
  );

  const { items, nextCursor } = await listOrdersForOperations({ query: { search: 'tuna' } });

  expect(items).toEqual([]);
  expect(
    await listOrdersForOperations({ query: { search: 'tuna', cursor: nextCursor } }),
  ).toMatchObject({
    items: [{ id }],
    nextCursor: null,
  });
});

test("a deleted account's order shows no phone number", async ({ stack }) => {
  const shipment = await createSettledShipment(stack);

  await shipment.shipper.api.deleteAccount();

  expect(await listOrders(stack, {})).toMatchObject([{ shipperPhone: null }]);
  expect((await getOrder(stack, shipment)).shipper.phone).toBeNull();
});

test('an order has its shipper, temperature, paperwork, money and claims', async ({ stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(
    stack,
    shipment,
    [0, 11].map((minute) => [minute, -12]),
  );
  const { order } = await unloadShipment(shipment);
  await uploadReceipt(shipment);
  const claim = await fileClaim(shipment);

  expect(await getOrder(stack, shipment)).toMatchObject({
    number: order.number,
    queues: ['claims'],
    shipper: { phone: shipment.shipper.user.phone },
    offers: [{ state: 'accepted', plate: order.plate }],
    conditions: { latestReadings: [{ celsius: -12 }] },
    alerts: [{ celsius: -12 }],
    receipts: [{ stopSeq: 1 }],
    ledger: { dueFen: order.finalFen },
    claims: [{ id: claim.id }],
  });
});

test('an order shows who released it, and why', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  const { carrier, params } = shipment;

  await carrier.api.releaseOrder({ params, body: { reason: '冷机故障' } });

  expect((await getOrder(stack, shipment)).assignments).toMatchObject([
    { carrierId: carrier.id, endReason: 'released', endNote: '冷机故障' },
  ]);
});
