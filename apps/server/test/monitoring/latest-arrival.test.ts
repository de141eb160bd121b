import { randomUUID } from 'node:crypto';

import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createNoShowShipment,
  createShipmentInTransit,
  registerVehicle,
  reportPosition,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, HOUR, MINUTE, sumPriceLines } from '@coldchain/domain';
import { describe, expect, vi } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';
import { listMessagesOfType } from '../support/messages';
import { getOrder } from '../support/orders';

const addHours = (hours) => addMs(START_TIME, hours * HOUR);
/** Leaves a vehicle that departs at `START_TIME` an hour to spare. */
const TIGHT_SCHEDULE = { windowStart: addHours(0.25), latestArrivalAt: addHours(4) };

const listWarnings = (shipment) => listMessagesOfType(shipment, 'arrival_at_risk');
const listChecks = (stack) =>
  queryRows(stack, "select run_at from jobs where kind = 'check-arrival'");

function setLegHours(stack, hours) {
  const leg = { distanceKm: hours * 60, durationSec: hours * 3600, estimated: false };
  return vi.spyOn(stack.distanceProvider, 'measureLeg').mockResolvedValue(leg).mockClear();
}

/** Reports a position every ten minutes, `getProgress(hours)` of the way to the first stop. */
async function reportProgress(stack, shipment, hours, getProgress) {
  const { pickup, stops } = shipment.order;

  for (let step = 1; step <= hours * 6; step += 1) {
    const interpolate = (axis) =>
      pickup[axis] + (stops[0].address[axis] - pickup[axis]) * getProgress(step / 6);
    await stack.clock.setTime(addMs(stack.clock.now(), 10 * MINUTE));
    await reportPosition(stack, shipment, { lat: interpolate('lat'), lng: interpolate('lng') });
    await stack.server.worker.drain();
  }
}

const reportStandstill = (stack, shipment, hours, progress = 0) =>
  reportProgress(stack, shipment, hours, () => progress);

async function createWarnedShipment(stack) {
  const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);
  await reportStandstill(stack, shipment, 1.2);
  return shipment;
}

test.beforeEach(({ stack }) => {
  setLegHours(stack, 3);
});

describe('booking', () => {
  test('refuses a latest arrival before the earliest possible one', async ({ stack }) => {
    await expect(
      bookOrder(stack, await signInShipper(stack), { latestArrivalAt: addHours(4) }),
    ).rejects.toMatchObject({
      code: 'latest_arrival_too_early',
      details: { earliestArrivalAt: addHours(4.5) },
    });
  });

  test("refuses one before a line's scheduled arrival", async ({ stack }) => {
    const request = { serviceType: 'consolidated', latestArrivalAt: addHours(12) };

    await expectErrorCode(
      bookOrder(stack, await signInShipper(stack), request),
      'latest_arrival_too_early',
    );
  });

  test('shows it to the carrier in the offer and the trip', async ({ stack }) => {
    const carrier = await createCarrier(stack);
    await registerVehicle(carrier);
    await bookOrder(stack, await signInShipper(stack), TIGHT_SCHEDULE);

    const [offer] = (await carrier.api.listOffers({ query: {} })).items;

    expect(offer).toMatchObject(TIGHT_SCHEDULE);
    expect(await carrier.api.acceptOffer({ params: { offerId: offer.id } })).toMatchObject(
      TIGHT_SCHEDULE,
    );
  });

  test('without a latest arrival schedules no check', async ({ stack }) => {
    await createShipmentInTransit(stack);

    expect(await listChecks(stack)).toEqual([]);
  });
});

describe('no warning', () => {
  test('and no map call follow a vehicle that keeps its pace', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);
    const measureLeg = setLegHours(stack, 3);

    await reportProgress(stack, shipment, 3, (hours) => hours / 3);

    expect(await listWarnings(shipment)).toEqual([]);
    expect(measureLeg).not.toHaveBeenCalled();
  });

  test('is sent if the map finds the vehicle closer than the straight line does', async ({
    stack,
  }) => {
    const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);
    setLegHours(stack, 1.5);

    await reportStandstill(stack, shipment, 1.5);

    expect(await listWarnings(shipment)).toEqual([]);
  });

  test('is sent while the vehicle may be loading', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, { latestArrivalAt: addHours(4.5) });

    await reportStandstill(stack, shipment, 1.5);

    expect(await listWarnings(shipment)).toEqual([]);
  });

  test('is sent for a cancelled order', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, TIGHT_SCHEDULE);
    await shipment.shipper.api.cancelOrder({ params: shipment.params });

    await stack.advanceTime(5 * HOUR);

    expect(await listWarnings(shipment)).toEqual([]);
  });
});

describe('one warning is sent', () => {
  test('when a standstill has used up the spare time', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);

    await reportStandstill(stack, shipment, 2);

    expect(await listWarnings(shipment)).toMatchObject([
      {
        createdAt: addMs(START_TIME, 70 * MINUTE),
        details: { arrival: { risk: 'delay', estimatedAt: addMs(START_TIME, 250 * MINUTE) } },
      },
    ]);
  });

  test.for([
    ['no_position', createShipmentInTransit],
    ['late_pickup', createMatchedShipment],
  ])('for %s', async ([risk, createShipment], { stack }) => {
    const shipment = await createShipment(stack, TIGHT_SCHEDULE);
    await reportPosition(stack, shipment, shipment.order.pickup);

    await stack.advanceTime(61 * MINUTE);

    expect(await listWarnings(shipment)).toMatchObject([{ details: { arrival: { risk } } }]);
  });

  test('although the vehicle catches up and falls behind again', async ({ stack }) => {
    const shipment = await createWarnedShipment(stack);
    await reportProgress(stack, shipment, 1, (hours) => hours / 2);
    expect((await getOrder(shipment)).arrivalRisk).toBeNull();

    await reportStandstill(stack, shipment, 1, 0.5);

    expect((await getOrder(shipment)).arrivalRisk).toBe('delay');
    expect(await listWarnings(shipment)).toHaveLength(1);
  });

  test('as soon as a new address is too far', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);
    const { shipper, carrier, params } = shipment;
    await stack.server.worker.drain();
    setLegHours(stack, 5);
    const body = { stopSeq: 1, address: buildAddress(CITY_CODES.nanjing) };
    const { proposed } = await shipper.api.quoteAddressChange({ params, body });
    const { id: changeId } = await shipper.api.proposeAddressChange({
      params,
      body: {
        ...body,
        requestId: randomUUID(),
        expectedTotalFen: sumPriceLines(proposed.priceLines),
      },
    });

    await carrier.api.acceptAddressChange({ params: { ...params, changeId } });
    await stack.server.worker.drain();

    expect(await listWarnings(shipment)).toHaveLength(1);
  });
});

describe('a vehicle that sends no position', () => {
  test.for([
    [205, null],
    [215, 'no_position'],
  ])(
    'has after %i minutes of a three-hour drive the risk %s',
    async ([minutes, risk], { stack }) => {
      const shipment = await createShipmentInTransit(stack, TIGHT_SCHEDULE);

      await stack.advanceTime(minutes * MINUTE);

      expect((await getOrder(shipment)).arrivalRisk).toBe(risk);
    },
  );

  test("is not at risk before its line's scheduled arrival", async ({ stack }) => {
    const request = { serviceType: 'consolidated', latestArrivalAt: addHours(46) };
    const shipment = await createShipmentInTransit(stack, request);

    await stack.advanceTime(46 * HOUR);

    expect(await listWarnings(shipment)).toEqual([]);
  });

  test('is at risk if it does not depart', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack, TIGHT_SCHEDULE);
    await shipment.carrier.api.recordPickup({ params: shipment.params });

    await stack.advanceTime(61 * MINUTE);

    expect(await listWarnings(shipment)).toHaveLength(1);
  });
});

describe('after a warning', () => {
  test("the carrier's feed has it", async ({ stack }) => {
    const { carrier } = await createWarnedShipment(stack);

    const { items } = await carrier.api.listCarrierEvents({ query: {} });

    expect(items.filter(({ type }) => type === 'arrival_at_risk')).toHaveLength(1);
  });

  test('the shipper gets a text if she does not read it', async ({ stack }) => {
    await createWarnedShipment(stack);

    await stack.advanceTime(5 * MINUTE);

    expect(
      stack.smsSender.outbox.filter(({ template }) => template === 'order_incident'),
    ).toHaveLength(1);
  });

  test('the order leads Home', async ({ stack }) => {
    const { shipper, order } = await createMatchedShipment(stack, TIGHT_SCHEDULE);
    await createMatchedShipment(stack, { shipper });

    await stack.advanceTime(2 * HOUR);

    expect((await shipper.api.getOrderOverview()).activeOrders[0].id).toBe(order.id);
  });

  test('a lasting delay calls the map no more', async ({ stack }) => {
    const shipment = await createWarnedShipment(stack);
    const measureLeg = setLegHours(stack, 3);

    await reportStandstill(stack, shipment, 1);

    expect(measureLeg).not.toHaveBeenCalled();
  });

  test('the arrival clears the risk and ends the checks', async ({ stack }) => {
    const shipment = await createWarnedShipment(stack);

    await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });
    await stack.server.worker.drain();

    expect((await getOrder(shipment)).arrivalRisk).toBeNull();
    expect(await listChecks(stack)).toEqual([]);
  });
});

describe('a new pickup window', () => {
  async function rescheduleLateShipment(stack, fields) {
    const shipment = await createNoShowShipment(stack, TIGHT_SCHEDULE);
    await stack.advanceTime(HOUR);
    const body = { windowStart: addHours(24), windowEnd: addHours(27), ...fields };
    await shipment.shipper.api.replaceVehicle({ params: shipment.params, body });
    await stack.server.worker.drain();
    return shipment;
  }

  test('keeps the latest arrival by default, without a second warning', async ({ stack }) => {
    const shipment = await rescheduleLateShipment(stack, {});

    expect((await getOrder(shipment)).latestArrivalAt).toBe(addHours(4));
    expect(await listWarnings(shipment)).toHaveLength(1);
  });

  test('can remove it', async ({ stack }) => {
    const shipment = await rescheduleLateShipment(stack, { latestArrivalAt: null });

    expect(await getOrder(shipment)).toMatchObject({ latestArrivalAt: null, arrivalRisk: null });
  });

  test('can set a new one, which has its own warning', async ({ stack }) => {
    const shipment = await rescheduleLateShipment(stack, { latestArrivalAt: addHours(28) });

    await stack.advanceTime(24 * HOUR);

    expect(await listWarnings(shipment)).toHaveLength(2);
  });

  test('is refused with a new one that it cannot meet', async ({ stack }) => {
    await expectErrorCode(
      rescheduleLateShipment(stack, { latestArrivalAt: addHours(27) }),
      'latest_arrival_too_early',
    );
  });
});
