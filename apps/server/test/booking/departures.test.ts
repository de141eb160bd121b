/** The clock starts on Friday 01-08 at 10:00. The default lane's cut-off is at 16:00, except on Sunday. */
import {
  bookOrder,
  buildAddress,
  buildOrderRequest,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createOperationsClient,
  createShipmentInTransit,
  proposeAddress,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG, getElapsedMs, isDeliveryOverdue } from '@coldchain/domain';
import map from 'lodash/map';
import set from 'lodash/set';
import { describe, expect } from 'vitest';

import { expectErrorCode, test } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { listCarrierEvents, listOffers, toOfferParams } from '../support/offers';
import { getLatestChange } from '../support/order-changes';
import { getOrder } from '../support/orders';
import { putVehicleOnDuty, releaseShipment } from '../support/pickups';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const LANE = { serviceType: 'consolidated', from: CITY_CODES.shanghai, to: CITY_CODES.hangzhou };
const CHENGDU = buildAddress('510100');

/** `time` is `MM-DD HH:mm` of 2027 in China. */
const parseTime = (time) => new Date(`2027-${time}+08:00`).toISOString();

const buildDeparture = (date, arrivalDate) => ({
  cutoffAt: parseTime(`${date} 16:00`),
  departsAt: parseTime(`${date} 20:00`),
  arrivesAt: parseTime(`${arrivalDate} 08:00`),
});
const FRIDAY = buildDeparture('01-08', '01-09');
const SATURDAY = buildDeparture('01-09', '01-10');
const MONDAY = buildDeparture('01-11', '01-12');

const buildWindow = (date, startHour) => ({
  windowStart: parseTime(`${date} ${startHour}:00`),
  windowEnd: parseTime(`${date} ${startHour + 1}:00`),
});
const LOAD = {
  serviceType: 'consolidated',
  weightKg: 1000,
  volumeM3: 2,
  ...buildWindow('01-08', 11),
};

const bookLoad = async (stack, overrides) =>
  bookOrder(stack, await signInShipper(stack), { ...LOAD, ...overrides });

const advanceTo = (stack, time) =>
  stack.advanceTime(getElapsedMs(stack.clock.now(), parseTime(time)));

function setTimetable(stack, changes) {
  const timetable = { ...DEFAULT_CONFIG.timetable, ...changes };
  return createOperationsClient(stack).setConfigOverride({ body: { timetable } });
}

describe('the list of departures', () => {
  const listDepartures = (stack, query = LANE) => stack.createClient().listDepartures({ query });

  test('is open to a guest', async ({ stack }) => {
    expect((await listDepartures(stack)).slice(0, 3)).toEqual([FRIDAY, SATURDAY, MONDAY]);
  });

  test('drops a departure at its cut-off', async ({ stack }) => {
    await advanceTo(stack, '01-08 16:00');

    expect((await listDepartures(stack))[0]).toEqual(SATURDAY);
  });

  test('follows the override', async ({ stack }) => {
    await setTimetable(stack, { closedDates: [{ fromDate: '2027-01-08', toDate: '2027-01-09' }] });

    expect((await listDepartures(stack))[0]).toEqual(MONDAY);
  });

  test('refuses the dedicated service', async ({ stack }) => {
    await expectErrorCode(
      listDepartures(stack, { ...LANE, serviceType: 'dedicated' }),
      'invalid_request',
    );
  });
});

test.for([
  ['consolidated[0].minKm', 1],
  ['consolidated[0].cutoffTime', '24:00'],
  ['market[0].weekdays', [0]],
  ['lanes', [LANE, LANE]],
  ['closedDates[0].toDate', '2027-01-01'],
])('a timetable with %s = %j is refused', async ([path, value], { stack }) => {
  const timetable = set(structuredClone(DEFAULT_CONFIG.timetable), path, value);

  await expectErrorCode(setTimetable(stack, timetable), 'invalid_request');
});

describe('an order', () => {
  test.for([
    ['whose window ends at the cut-off gets that departure', buildWindow('01-08', 15), FRIDAY],
    ["whose window ends after Saturday's cut-off gets Monday's", buildWindow('01-09', 16), MONDAY],
    ['gets the departure that it names', { departure: SATURDAY }, SATURDAY],
    ['for a dedicated vehicle gets none', { serviceType: 'dedicated', departure: FRIDAY }, null],
  ])('%s', async ([, overrides, departure], { stack }) => {
    expect((await bookLoad(stack, overrides)).departure).toEqual(departure);
  });

  test.for([
    ['has passed', '01-08 16:05', {}],
    ['precedes the end of its window', '01-08 10:00', buildWindow('01-08', 16)],
  ])('is offered the next departure if its cut-off %s', async ([, time, window], { stack }) => {
    await advanceTo(stack, time);

    await expect(bookLoad(stack, { ...window, departure: FRIDAY })).rejects.toMatchObject({
      code: 'departure_unavailable',
      details: { nextDeparture: SATURDAY },
    });
  });

  test('is refused if the arrival of its departure has changed', async ({ stack }) => {
    await setTimetable(stack, { lanes: [{ ...LANE, transitHours: 36 }] });

    await expectErrorCode(bookLoad(stack, { departure: FRIDAY }), 'departure_unavailable');
  });

  test('is refused on a lane without departures', async ({ stack }) => {
    await setTimetable(stack, { lanes: [{ ...LANE, weekdays: [] }] });

    await expectErrorCode(bookLoad(stack), 'no_departure');
  });

  test('is returned for a repeated request after its cut-off', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const body = await buildOrderRequest(stack, shipper, { ...LOAD, departure: FRIDAY });
    const { id } = await shipper.api.bookOrder({ body });
    await advanceTo(stack, '01-08 17:00');

    expect(await shipper.api.bookOrder({ body })).toMatchObject({ id, departure: FRIDAY });
  });
});

describe('the wait for a departure', () => {
  const CLOSED_WINDOW = buildWindow('02-05', 11);
  const listNotices = (shipment) => listMessagesOfType(shipment, 'departure_wait');

  test.for([
    ['is announced over closed dates', CLOSED_WINDOW, 1],
    ['is not announced over a weekend', buildWindow('01-09', 16), 0],
    [
      'is not announced if the order names it',
      { ...CLOSED_WINDOW, departure: buildDeparture('02-13', '02-14') },
      0,
    ],
  ])('%s', async ([, overrides, noticeCount], { stack }) => {
    const shipment = await createMatchedShipment(stack, { ...LOAD, ...overrides });

    expect(await listNotices(shipment)).toHaveLength(noticeCount);
  });

  test('is announced for a new window', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, LOAD);
    await advanceTo(stack, '01-08 17:00');

    await shipment.shipper.api.replaceVehicle({ params: shipment.params, body: CLOSED_WINDOW });
    await stack.server.worker.drain();

    expect(await listNotices(shipment)).toHaveLength(1);
  });
});

describe("a vehicle with a load for Friday's departure", () => {
  const loadedTest = test.extend({
    async carrier({ stack }, use) {
      const carrier = await createCarrier(stack);
      await registerVehicle(carrier);
      await bookLoad(stack);
      const { id: orderId } = await carrier.api.acceptOffer(
        toOfferParams((await listOffers(carrier))[0]),
      );
      await carrier.api.recordPickup({ params: { orderId } });
      await use(carrier);
    },
  });

  loadedTest('picks up another load for it in a later window', async ({ stack, carrier }) => {
    const { id: orderId } = await bookLoad(stack, buildWindow('01-08', 14));
    await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));

    const trip = await carrier.api.recordPickup({ params: { orderId } });

    expect(trip).toMatchObject({ status: 'picked_up', departure: FRIDAY });
  });

  loadedTest.for([
    ["no offer for Saturday's in the same window", { departure: SATURDAY }, []],
    ['no offer with a pickup before its scheduled arrival', buildWindow('01-08', 22), []],
    [
      "an offer for Saturday's with a pickup after its return",
      buildWindow('01-09', 14),
      [SATURDAY],
    ],
  ])('gets %s', async ([, overrides, departures], { stack, carrier }) => {
    await bookLoad(stack, overrides);

    expect(map(await listOffers(carrier), 'departure')).toEqual(departures);
  });
});

describe('after the cut-off, a new window gives the next departure to', () => {
  const body = buildWindow('01-09', 11);

  test('a released order', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, LOAD);
    await releaseShipment(shipment);
    await advanceTo(stack, '01-08 17:00');

    const order = await shipment.shipper.api.rescheduleOrder({ params: shipment.params, body });

    expect(order.departure).toEqual(SATURDAY);
  });

  test('an order that replaces its vehicle', async ({ stack }) => {
    const { shipper, params } = await createMatchedShipment(stack, LOAD);
    await advanceTo(stack, '01-08 17:00');

    expect((await shipper.api.replaceVehicle({ params, body })).departure).toEqual(SATURDAY);
  });

  test('an order whose latest arrival it misses, with one warning', async ({ stack }) => {
    const latestArrivalAt = FRIDAY.arrivesAt;
    const shipment = await createMatchedShipment(stack, { ...LOAD, latestArrivalAt });
    await advanceTo(stack, '01-08 17:00');

    await shipment.shipper.api.replaceVehicle({ params: shipment.params, body });
    await stack.server.worker.drain();

    expect(await listMessagesOfType(shipment, 'arrival_at_risk')).toMatchObject([
      { details: { arrival: { estimatedAt: SATURDAY.arrivesAt } } },
    ]);
  });

  test('the carrier whose vehicle keeps the order', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, LOAD);
    await putVehicleOnDuty(shipment);
    await advanceTo(stack, '01-08 17:00');

    await shipment.shipper.api.rescheduleOrder({ params: shipment.params, body });

    expect(await listCarrierEvents(shipment.carrier, 'pickup_rescheduled')).toMatchObject([
      { details: { window: body, departure: SATURDAY } },
    ]);
  });
});

describe('a new address', () => {
  test.for([
    [
      'in the same city keeps the departure',
      createMatchedShipment,
      buildAddress(LANE.to, { text: '2 号库' }),
      FRIDAY,
    ],
    [
      "in another city takes its lane's first departure",
      createMatchedShipment,
      CHENGDU,
      buildDeparture('01-09', '01-12'),
    ],
    [
      'in another city only delays the arrival of goods on board',
      createShipmentInTransit,
      CHENGDU,
      buildDeparture('01-08', '01-11'),
    ],
  ])('%s', async ([, createShipment, address, departure], { stack }) => {
    const shipment = await createShipment(stack, LOAD);
    const change = await proposeAddress(shipment, address);

    await shipment.carrier.api.acceptAddressChange(change);

    expect((await getOrder(shipment)).departure).toEqual(departure);
  });

  test('in another city lapses if the order takes another departure first', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, LOAD);
    await putVehicleOnDuty(shipment);
    await proposeAddress(shipment, buildAddress(CITY_CODES.nanjing));
    await advanceTo(stack, '01-08 17:00');

    await shipment.shipper.api.rescheduleOrder({
      params: shipment.params,
      body: buildWindow('01-09', 11),
    });
    await stack.server.worker.drain();

    expect((await getLatestChange(shipment)).state).toBe('lapsed');
  });
});

test.for([
  ['01-10 08:29', false],
  ['01-10 08:30', true],
])(
  'a delivery that is scheduled for 01-09 08:00 is overdue at %s: %s',
  async ([time, isOverdue], { stack }) => {
    const { order } = await createShipmentInTransit(stack, LOAD);
    await advanceTo(stack, time);

    const { overdueDelivery } = await createOperationsClient(stack).countQueuedOrders();

    expect(overdueDelivery).toBe(Number(isOverdue));
    expect(isDeliveryOverdue(order, DEFAULT_CONFIG.claims, stack.clock.now())).toBe(isOverdue);
  },
);

const storedLineOrderTest = upgradeTest.extend({
  setupSql: `update public.orders set service_type = 'consolidated' where status = 'pending_match'`,
});

storedLineOrderTest('a stored line order is accepted without a departure', async ({ stack }) => {
  const { carrier } = await getReleasedShipment(stack, 'offered');

  const trip = await carrier.api.acceptOffer(toOfferParams((await listOffers(carrier))[0]));

  expect(trip).toMatchObject({ serviceType: 'consolidated', status: 'matched', departure: null });
});
