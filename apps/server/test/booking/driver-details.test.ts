import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createNoShowShipment,
  createSettledShipment,
  createUnloadedShipment,
  registerVehicle,
  signInShipper,
  uploadReceipt,
} from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';

const WAREHOUSE = { name: 'North depot', appointmentNo: 'A-1' };

const buildStops = ([first, second]) => [
  { ...buildAddress(CITY_CODES.suzhou), pieces: first },
  { ...buildAddress(CITY_CODES.nanjing), pieces: second },
];

const DETAILS = {
  goodsName: '冷冻虾仁',
  driverNote: '东门进，到场联系 10000007777',
  pieces: 200,
  warehouseDelivery: { ...WAREHOUSE, appointmentAt: addMs(START_TIME, DAY) },
};
const REQUEST = { ...DETAILS, stops: buildStops([120, 80]) };
const REPLY = { ...DETAILS, stops: [{ pieces: 120 }, { pieces: 80 }] };

const bookAsNewShipper = async (stack, overrides) =>
  bookOrder(stack, await signInShipper(stack), overrides);

test('the shipper and the accepting carrier get every detail', async ({ stack }) => {
  const { order, carrier, params } = await createMatchedShipment(stack, REQUEST);

  expect([order, await carrier.api.getTrip({ params })]).toMatchObject([REPLY, REPLY]);
});

test("an offer has the goods' name but not the note", async ({ stack }) => {
  const carrier = await createCarrier(stack);
  await registerVehicle(carrier);
  await bookAsNewShipper(stack, REQUEST);

  const [offer] = (await carrier.api.listOffers({ query: {} })).items;

  expect(offer.goodsName).toBe('冷冻虾仁');
  expect(JSON.stringify(offer)).not.toContain('10000007777');
});

test('blank texts are stored as null', async ({ stack }) => {
  const order = await bookAsNewShipper(stack, { goodsName: ' ', driverNote: '\n' });

  expect(order).toMatchObject({ goodsName: null, driverNote: null });
});

test("a note's line breaks become spaces", async ({ stack }) => {
  const order = await bookAsNewShipper(stack, { driverNote: 'Gate 3\r\nCall first\n' });

  expect(order.driverNote).toBe('Gate 3 Call first');
});

test('an appointment before the pickup window is refused', async ({ stack }) => {
  const warehouseDelivery = { ...WAREHOUSE, appointmentAt: START_TIME };

  await expect(bookAsNewShipper(stack, { warehouseDelivery })).rejects.toThrow(
    'must be after windowStart',
  );
});

describe('a new pickup window after the appointment', () => {
  const window = { windowStart: addMs(START_TIME, 2 * DAY), windowEnd: addMs(START_TIME, 3 * DAY) };
  const appointmentAt = addMs(START_TIME, 4 * DAY);

  async function changeWindow(stack, fields, request = DETAILS) {
    const { shipper, params } = await createNoShowShipment(stack, request);
    return shipper.api.replaceVehicle({ params, body: { ...window, ...fields } });
  }

  test('is refused without a new appointmentAt', async ({ stack }) => {
    await expect(changeWindow(stack, {})).rejects.toThrow('must be after windowStart');
  });

  test('can move it', async ({ stack }) => {
    const order = await changeWindow(stack, { appointmentAt });

    expect(order.warehouseDelivery).toEqual({ ...WAREHOUSE, appointmentAt });
  });

  test('can remove its time', async ({ stack }) => {
    const order = await changeWindow(stack, { appointmentAt: null });

    expect(order.warehouseDelivery).toEqual(WAREHOUSE);
  });

  test('cannot add one to an order without warehouseDelivery', async ({ stack }) => {
    await expectErrorCode(changeWindow(stack, { appointmentAt }, {}), 'invalid_request');
  });
});

test("a search finds part of the goods' name", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper, REQUEST);
  await bookOrder(stack, shipper);

  const { items } = await shipper.api.listOrders({ query: { search: '虾仁' } });

  expect(map(items, 'id')).toEqual([order.id]);
});

test("account deletion erases the note and keeps the goods' name", async ({ stack }) => {
  const { shipper } = await createSettledShipment(stack, REQUEST);

  await shipper.api.deleteAccount();

  expect(
    await queryRows(stack, 'select goods_name as name, driver_note as note from orders'),
  ).toEqual([{ name: '冷冻虾仁', note: null }]);
});

describe('pieces per stop', () => {
  test.for([
    [120, 79],
    [120, 81],
    [200, undefined],
    [200, 0],
  ])('%s and %s are refused for an order of 200', async (stopPieces, { stack }) => {
    const booking = bookAsNewShipper(stack, { pieces: 200, stops: buildStops(stopPieces) });

    await expectErrorCode(booking, 'invalid_request');
  });

  test("limit the pieces of the stop's receipt", async ({ stack }) => {
    const shipment = await createUnloadedShipment(stack, REQUEST);
    const uploadRefusal = (pieces) =>
      uploadReceipt(shipment, { seq: 2, outcome: 'refused', pieces });

    await expectErrorCode(uploadRefusal(81), 'invalid_request');
    expect(await uploadRefusal(80)).toMatchObject({ pieces: 80 });
  });

  test.for([
    { stopPieces: [120, 80], pieces: 80 },
    { stopPieces: [null, null], pieces: null },
  ])(
    'of $stopPieces show as $pieces to the second consignee',
    async ({ stopPieces, pieces }, { stack }) => {
      const { shipper, params } = await createMatchedShipment(stack, {
        ...DETAILS,
        stops: buildStops(stopPieces),
      });
      const { token } = await shipper.api.createTrackingLink({ params: { ...params, seq: 2 } });

      expect(await stack.createClient(token).getTrackedDelivery()).toMatchObject({
        goodsName: '冷冻虾仁',
        pieces,
      });
    },
  );
});
