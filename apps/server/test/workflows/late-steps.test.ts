import {
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createShipmentInTransit,
  reportReadings,
} from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { readReportText } from '../support/files';
import { expectErrorCode, test } from '../support/fixtures';
import { getOrder } from '../support/orders';
import {
  getHistory,
  getRecord,
  getTimeAtMinute,
  getVerdict,
  ingestReadings,
  listAlertKinds,
  listExcursions,
} from '../support/temperature';

const toBody = (minute) => ({ at: getTimeAtMinute(minute) });

const recordPickupAt = ({ carrier, params }, minute) =>
  carrier.api.recordPickup({ params, body: toBody(minute) });
const recordUnloadingAt = ({ carrier, params }, minute, seq = 1) =>
  carrier.api.recordUnloading({ params: { ...params, seq }, body: toBody(minute) });

/** The order is accepted at minute 0, and the clock is at minute 60. */
async function createWaitingShipment(stack) {
  const shipment = await createMatchedShipment(stack);
  await stack.advanceTime(HOUR);
  return shipment;
}

/** The goods leave at minute 20, the empty truck warms up, and the carrier reports at minute 60. */
async function createLateUnloading(stack, warmSensorId = 'front') {
  const shipment = await createShipmentInTransit(stack);
  await reportReadings(stack, shipment, [
    ...[0, 10, 20].map((minute) => [minute, -20]),
    ...[30, 45, 60].map((minute) => [minute, 5, warmSensorId]),
  ]);
  await recordUnloadingAt(shipment, 20);
  await stack.server.worker.drain();
  return shipment;
}

describe('at', () => {
  test('dates each step', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);
    const { carrier, params } = shipment;

    await recordPickupAt(shipment, 10);
    await carrier.api.recordDeparture({ params, body: toBody(20) });
    await carrier.api.recordArrival({ params: { ...params, seq: 1 }, body: toBody(30) });
    await recordUnloadingAt(shipment, 40);

    expect(await getOrder(shipment)).toMatchObject({
      timeline: [0, 0, 10, 20, 40].map(toBody),
      stops: [{ arrivedAt: getTimeAtMinute(30), unloadedAt: getTimeAtMinute(40) }],
    });
  });

  test.for([
    ['in the future', 61],
    ['before the acceptance', -1],
  ])('is refused %s', async ([, minute], { stack }) => {
    const shipment = await createWaitingShipment(stack);

    await expectErrorCode(recordPickupAt(shipment, minute), 'invalid_request');
    expect((await getOrder(shipment)).status).toBe('matched');
  });

  test('is refused before the previous step', async ({ stack }) => {
    const { carrier, params } = await createWaitingShipment(stack);
    await recordPickupAt({ carrier, params }, 20);

    await expectErrorCode(
      carrier.api.recordDeparture({ params, body: toBody(19) }),
      'invalid_request',
    );
  });

  test.for([toBody(20), undefined])(
    'a repeat with body %j changes nothing',
    async (body, { stack }) => {
      const shipment = await createWaitingShipment(stack);
      await recordPickupAt(shipment, 20);
      const order = await getOrder(shipment);
      await stack.advanceTime(MINUTE);

      await shipment.carrier.api.recordPickup({ params: shipment.params, body });

      expect(await getOrder(shipment)).toEqual(order);
    },
  );

  test('a repeat with another value is a conflict', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);
    await recordPickupAt(shipment, 20);

    await expectErrorCode(recordPickupAt(shipment, 21), 'conflict');
  });

  test.for([
    ['application/x-www-form-urlencoded', ''],
    ['application/json', '{}'],
    ['application/json', 'null'],
    ['application/json', '{"at":null}'],
  ])('defaults to now for %s body "%s"', async ([contentType, payload], { stack }) => {
    const shipment = await createWaitingShipment(stack);

    await stack.server.http.inject({
      method: 'POST',
      url: `/v1/carrier/orders/${shipment.order.id}/pickup`,
      headers: { authorization: `Bearer ${shipment.carrier.key}`, 'content-type': contentType },
      payload,
    });

    expect(await getOrder(shipment)).toMatchObject({
      pickedUpAt: getTimeAtMinute(60),
      lateSteps: [],
    });
  });
});

describe('a late pickup', () => {
  test('is listed on the order with both times', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);

    await recordPickupAt(shipment, 20);

    expect((await getOrder(shipment)).lateSteps).toEqual([
      {
        kind: 'pickup',
        stopSeq: null,
        occurredAt: getTimeAtMinute(20),
        recordedAt: getTimeAtMinute(60),
      },
    ]);
  });

  test('alerts for the readings before its report', async ({ stack }) => {
    const shipment = await createMatchedShipment(stack);
    await reportReadings(stack, shipment, [
      [5, -10],
      [20, -10],
      [30, -20],
      [40, -21],
    ]);

    await recordPickupAt(shipment, 0);
    await stack.server.worker.drain();

    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
    expect(await getVerdict(shipment)).toBe('out_of_band');
  });

  test('adds a sensor with a wrong clock that uploaded before its report', async ({ stack }) => {
    const shipment = await createWaitingShipment(stack);
    await ingestReadings(shipment, [[-480, -20, 'rear']]);

    await recordPickupAt(shipment, 20);

    expect(map((await getRecord(shipment)).series, 'sensorId')).toEqual(['rear']);
  });
});

describe('a late unloading', () => {
  test("drops the empty truck's excursion", async ({ stack }) => {
    expect(await listExcursions(await createLateUnloading(stack))).toEqual([]);
  });

  test('keeps the alert, as revised', async ({ stack }) => {
    const shipment = await createLateUnloading(stack);

    expect(await listAlertKinds(shipment)).toEqual(['excursion']);
    expect((await getHistory(shipment)).entries).toMatchObject([
      { revisedAt: getTimeAtMinute(60), revisionCause: 'unloading' },
    ]);
  });

  test('keeps the part of an excursion before it', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(
      stack,
      shipment,
      [0, 15, 30, 45].map((minute) => [minute, -10]),
    );

    await recordUnloadingAt(shipment, 20);
    await stack.server.worker.drain();

    expect(await listExcursions(shipment)).toMatchObject([{ lastAt: getTimeAtMinute(15) }]);
  });

  test.for(['front', 'rear'])(
    'qualifies the verdict for excluded readings of %s',
    async (sensorId, { stack }) => {
      const shipment = await createLateUnloading(stack, sensorId);

      expect((await getRecord(shipment)).excludedReadings).toMatchObject({
        outOfBandCount: 3,
        peakCelsius: 5,
      });
      expect(await getVerdict(shipment)).toBe('in_band_as_reported');
    },
  );

  test.for([
    [
      'en',
      [
        'In range until the unloading time',
        'was reported 40 min late',
        '3, peak 5.0°C',
        'unloading time do not count',
      ],
    ],
    ['zh', ['截至承运方补报的卸货时间', '晚 40 分钟', '3 条超标读数', '之后的读数不计入']],
  ])('is explained in the PDF in %s', async ([language, phrases], { stack }) => {
    const shipment = await createLateUnloading(stack);
    const removeSpaces = (text) => text.replace(/\s/g, '');

    const text = await readReportText(shipment, language);

    for (const phrase of phrases) expect(text).toContain(removeSpaces(phrase));
  });

  test('is shown only to the consignee of its stop', async ({ stack }) => {
    const stops = [CITY_CODES.hangzhou, CITY_CODES.nanjing].map((code) => buildAddress(code));
    const shipment = await createShipmentInTransit(stack, { stops });
    const link = await shipment.shipper.api.createTrackingLink({
      params: { ...shipment.params, seq: 2 },
    });
    await stack.advanceTime(HOUR);

    await recordUnloadingAt(shipment, 20, 1);
    await recordUnloadingAt(shipment, 40, 2);

    const { lateSteps } = await stack.createClient(link.token).getTrackedDelivery();
    expect(map(lateSteps, 'stopSeq')).toEqual([2]);
  });
});
