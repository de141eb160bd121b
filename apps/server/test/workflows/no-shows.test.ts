import {
  acceptWithNewVehicle,
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createNoShowShipment,
  createOperationsClient,
  createShipmentInTransit,
  reportPosition,
  transferToSpareVehicle,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, test as serverTest } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import { getOrder } from '../support/orders';
import { putVehicleOnDuty } from '../support/pickups';
import { getReleasedShipment, RELEASED_STATE, upgradeTest } from '../support/released-database';

const test = serverTest.extend({
  async shipment({ stack }, use) {
    const shipment = await createNoShowShipment(stack);
    await use({ ...shipment, vehicleId: await putVehicleOnDuty(shipment) });
  },
});

function buildWindow(stack) {
  const windowStart = addMs(stack.clock.now(), HOUR);
  return { windowStart, windowEnd: addMs(windowStart, 3 * HOUR) };
}

const replaceVehicle = (stack, { shipper, params }) =>
  shipper.api.replaceVehicle({ params, body: buildWindow(stack) });
const rescheduleOrder = (stack, { shipper, params }) =>
  shipper.api.rescheduleOrder({ params, body: buildWindow(stack) });

describe('the notice no_show', () => {
  test.for([
    [30 * MINUTE - 1, null],
    [30 * MINUTE, 'no_show'],
  ])('%i ms after the window is %s', async ([elapsedMs, matchNotice], { stack }) => {
    const shipment = await createMatchedShipment(stack);
    await stack.clock.setTime(shipment.order.windowEnd);

    await stack.advanceTime(elapsedMs);

    expect(await getOrder(shipment)).toMatchObject({ status: 'matched', matchNotice });
  });

  test('sends one message, also with matching notifications off', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    await shipment.shipper.api.updateAlertSettings({ body: { matchingEnabled: false } });

    await stack.advanceTime(DAY);
    await stack.advanceTime(DAY);

    expect(await listMessagesOfType(shipment, 'no_show')).toMatchObject([{ muted: false }]);
  });

  test("reaches the carrier's feed", async ({ shipment: { carrier, params, vehicleId } }) => {
    expect(await listCarrierEvents(carrier, 'pickup_missed')).toMatchObject([
      { ...params, details: { vehicleId } },
    ]);
  });

  test('puts the order before newer ones in the overview', async ({ stack, shipment }) => {
    const newerOrder = await bookOrder(stack, shipment.shipper);

    const { counts, activeOrders } = await shipment.shipper.api.getOrderOverview();

    expect(counts).toMatchObject({ noShow: 1, unmatched: 0 });
    expect(map(activeOrders, 'id')).toEqual([shipment.order.id, newerOrder.id]);
  });

  test('is not given to an order that was picked up', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);

    await stack.advanceTime(DAY);

    expect(await listMessagesOfType(shipment, 'no_show')).toEqual([]);
  });

  test.for([
    ['a pickup', () => undefined],
    ['a backdated pickup', ({ windowStart }) => ({ at: windowStart })],
  ])('is cleared by %s', async ([, buildBody], { shipment }) => {
    const { carrier, order, params } = shipment;

    await carrier.api.recordPickup({ params, body: buildBody(order) });

    expect(await getOrder(shipment)).toMatchObject({ status: 'picked_up', matchNotice: null });
  });

  test('is cleared by a cancellation', async ({ shipment: { shipper, params } }) => {
    expect(await shipper.api.cancelOrder({ params })).toMatchObject({ matchNotice: null });
  });
});

describe('replacing the vehicle', () => {
  test('matches another one for the new window, at the same price', async ({ stack, shipment }) => {
    const carrier = await createCarrier(stack);
    const window = buildWindow(stack);

    await replaceVehicle(stack, shipment);
    await acceptWithNewVehicle(stack, carrier, shipment.params);

    expect(await getOrder(shipment)).toMatchObject({
      ...window,
      carrierId: carrier.id,
      quoteFen: shipment.order.quoteFen,
      timeline: [{ status: 'pending_match' }, { status: 'matched', at: stack.clock.now() }],
    });
  });

  test('offers the order to the same vehicle in no later round', async ({ stack, shipment }) => {
    const { shipper, carrier, params } = shipment;

    await replaceVehicle(stack, shipment);
    await stack.advanceTime(2 * HOUR);
    await shipper.api.raiseOffer({ params, body: { amountFen: 100 } });
    await stack.advanceTime(MINUTE);
    await stack.advanceTime(2 * HOUR);
    await rescheduleOrder(stack, shipment);
    await stack.advanceTime(MINUTE);

    expect(await listCarrierEvents(carrier, 'offer_created')).toHaveLength(1);
  });

  test('tells the carrier why it lost the order', async ({ stack, shipment }) => {
    await replaceVehicle(stack, shipment);

    expect(await listCarrierEvents(shipment.carrier, 'order_unassigned')).toMatchObject([
      { details: { vehicleId: shipment.vehicleId, endReason: 'no_show' } },
    ]);
  });

  test('is a conflict before the notice', async ({ stack }) => {
    await expectErrorCode(replaceVehicle(stack, await createMatchedShipment(stack)), 'conflict');
  });

  test('is a conflict after a pickup', async ({ stack, shipment }) => {
    await shipment.carrier.api.recordPickup({ params: shipment.params });

    await expectErrorCode(replaceVehicle(stack, shipment), 'conflict');
  });

  test('repeated after the next acceptance is a conflict', async ({ stack, shipment }) => {
    await replaceVehicle(stack, shipment);
    await acceptWithNewVehicle(stack, shipment.carrier, shipment.params);

    await expectErrorCode(replaceVehicle(stack, shipment), 'conflict');
  });

  test('refuses the window that has passed', async ({ shipment: { shipper, order, params } }) => {
    const body = { windowStart: order.windowStart, windowEnd: order.windowEnd };

    await expectErrorCode(shipper.api.replaceVehicle({ params, body }), 'window_in_past');
  });
});

describe('a new window', () => {
  test('keeps a vehicle that is free', async ({ stack, shipment }) => {
    await reportPosition(stack, shipment, buildAddress(CITY_CODES.suzhou));

    expect(await rescheduleOrder(stack, shipment)).toMatchObject({
      ...buildWindow(stack),
      status: 'matched',
      matchNotice: null,
      plate: shipment.order.plate,
    });
  });

  test("reaches the carrier's feed", async ({ stack, shipment }) => {
    await rescheduleOrder(stack, shipment);

    expect(await listCarrierEvents(shipment.carrier, 'pickup_rescheduled')).toMatchObject([
      { details: { vehicleId: shipment.vehicleId, window: buildWindow(stack) } },
    ]);
  });

  test('books the vehicle for that time', async ({ stack, shipment }) => {
    const { windowStart } = await rescheduleOrder(stack, shipment);

    expect(await queryRows(stack, 'select min(free_until) from vacancies')).toEqual([
      { min: windowStart },
    ]);
  });

  test('that is missed too gives a second notice', async ({ stack, shipment }) => {
    await rescheduleOrder(stack, shipment);

    await stack.advanceTime(4.5 * HOUR);

    expect(await listMessagesOfType(shipment, 'no_show')).toHaveLength(2);
  });

  test('keeps the off-duty spare that the order was transferred to', async ({
    stack,
    shipment,
  }) => {
    const { plate } = await transferToSpareVehicle(shipment);

    expect(await rescheduleOrder(stack, shipment)).toMatchObject({ status: 'matched', plate });
  });

  const REPLACED = { status: 'pending_match', plate: null };

  test('replaces a vehicle that is off duty', async ({ stack }) => {
    expect(await rescheduleOrder(stack, await createNoShowShipment(stack))).toMatchObject(REPLACED);
  });

  test('replaces the vehicle of a suspended carrier', async ({ stack, shipment }) => {
    await createOperationsClient(stack).suspendCarrier({
      params: { carrierId: shipment.carrier.id },
      body: { reason: 'Repeated no-shows' },
    });

    expect(await rescheduleOrder(stack, shipment)).toMatchObject(REPLACED);
  });

  test('replaces a vehicle that is too far from the pickup', async ({ stack, shipment }) => {
    await reportPosition(stack, shipment, buildAddress(CITY_CODES.beijing));

    expect(await rescheduleOrder(stack, shipment)).toMatchObject(REPLACED);
  });

  test('replaces a vehicle that has another load at that time', async ({ stack, shipment }) => {
    const { shipper, carrier, params } = shipment;
    const windowStart = addMs(stack.clock.now(), DAY);
    const window = { windowStart, windowEnd: addMs(windowStart, HOUR) };
    await bookOrder(stack, shipper, window);
    await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));

    expect(await shipper.api.rescheduleOrder({ params, body: window })).toMatchObject(REPLACED);
  });
});

describe('an order that the released version matched', () => {
  upgradeTest('gets the notice at its deadline', async ({ stack }) => {
    const shipment = await getReleasedShipment(stack, 'matched');
    await stack.clock.setTime(shipment.order.windowEnd);

    await stack.advanceTime(29 * MINUTE);
    await stack.advanceTime(MINUTE);

    expect(await listMessagesOfType(shipment, 'no_show')).toMatchObject([
      { createdAt: stack.clock.now() },
    ]);
  });

  const lateOrderTest = upgradeTest.extend({
    setupSql: `
      update public.orders
      set window_start = window_start - interval '21 days', window_end = window_end - interval '21 days'
      where id = '${RELEASED_STATE.orderIds.matched}';
    `,
  });

  lateOrderTest('gets the notice at once if it is three weeks late', async ({ stack }) => {
    await stack.server.worker.drain();

    expect((await getReleasedShipment(stack, 'matched')).order.matchNotice).toBe('no_show');
  });
});
