import { createShipmentInTransit, reportReadings, signInShipper } from '@coldchain/dev-server';
import { DAY, getElapsedMs, HOUR, MINUTE, SECOND } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import {
  acknowledgeAllAlerts,
  addSecondContact,
  createAlertedShipment,
  listAlertSms,
  reportExcursion,
} from '../support/alerts';
import { test } from '../support/fixtures';

const listRecipients = (stack) => listAlertSms(stack).map(({ phone }) => phone);

/** Raises `count` equal alerts, 20 minutes apart. The quota defers the fifteenth. */
async function createFlappingShipment(stack, count = 15) {
  const shipment = await createShipmentInTransit(stack);
  for (let index = 0; index < count; index += 1) {
    await reportExcursion(stack, shipment, -17);
    await stack.advanceTime(8 * MINUTE);
  }
  return shipment;
}

/** Reports −17 °C at each of `minutes` from now. */
function reportOngoingExcursion(stack, shipment, minutes) {
  const startMinute = getElapsedMs(shipment.order.pickedUpAt, stack.clock.now()) / MINUTE;
  return reportReadings(
    stack,
    shipment,
    minutes.map((minute) => [startMinute + minute, -17]),
  );
}

describe('an unacknowledged alert', () => {
  test('is sent after five minutes, not before', async ({ stack }) => {
    const { shipper, order } = await createAlertedShipment(stack);

    await stack.advanceTime(5 * MINUTE - SECOND);
    expect(listAlertSms(stack)).toEqual([]);

    await stack.advanceTime(SECOND);
    expect(listAlertSms(stack)).toMatchObject([
      { phone: shipper.user.phone, params: { orderNumbers: order.number, alertCount: '1' } },
    ]);
  });

  test('about an hour of silence is sent once', async ({ stack }) => {
    const { shipper } = await createShipmentInTransit(stack);

    for (const durationMs of [HOUR, 5 * MINUTE, DAY, 3 * DAY]) await stack.advanceTime(durationMs);

    expect(listRecipients(stack)).toEqual([shipper.user.phone]);
  });

  test('is combined with the open alerts of other orders', async ({ stack }) => {
    const first = await createShipmentInTransit(stack);
    const second = await createShipmentInTransit(stack, { shipper: first.shipper });
    await reportReadings(stack, first, [
      [0, -12],
      [11, -12],
    ]);
    await reportReadings(stack, second, [
      [0, -12],
      [13, -12],
    ]);

    await stack.advanceTime(3 * MINUTE);
    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack).map(({ params }) => params)).toEqual([
      { orderNumbers: first.order.number, alertCount: '2' },
    ]);
  });

  test('is not sent once SMS is turned off', async ({ stack }) => {
    const { shipper } = await createAlertedShipment(stack);
    await addSecondContact(stack, shipper);

    await shipper.api.updateAlertSettings({ body: { smsEnabled: false } });
    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack)).toEqual([]);
  });

  test('is sent although temperature notifications are turned off', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await shipper.api.updateAlertSettings({ body: { temperatureEnabled: false } });
    await createAlertedShipment(stack, { shipper });

    await stack.advanceTime(5 * MINUTE);

    expect(listRecipients(stack)).toEqual([shipper.user.phone]);
  });
});

test('an alert acknowledged within five minutes is not sent', async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);
  await stack.advanceTime(4 * MINUTE);

  await acknowledgeAllAlerts(shipment);
  await stack.advanceTime(MINUTE);

  expect(listAlertSms(stack)).toEqual([]);
});

describe('a second contact', () => {
  test('gets nothing after being removed', async ({ stack }) => {
    const { shipper } = await createAlertedShipment(stack);
    await addSecondContact(stack, shipper);

    await shipper.api.removeSecondContact();
    await stack.advanceTime(5 * MINUTE);

    expect(listRecipients(stack)).toEqual([shipper.user.phone]);
  });

  test('who is also a shipper gets one SMS for both accounts', async ({ stack }) => {
    const { shipper } = await createShipmentInTransit(stack);
    const { shipper: contact } = await createShipmentInTransit(stack);
    await stack.advanceTime(HOUR);
    await addSecondContact(stack, shipper, contact.user.phone);

    await stack.advanceTime(5 * MINUTE);

    expect(
      listAlertSms(stack)
        .map(({ phone, params }) => [phone, params.alertCount])
        .sort(),
    ).toEqual([
      [shipper.user.phone, '1'],
      [contact.user.phone, '2'],
    ]);
  });
});

test('a long excursion after five short ones is sent on time', async ({ stack }) => {
  const shipment = await createFlappingShipment(stack, 5);

  await reportOngoingExcursion(stack, shipment, [0, 11]);
  await stack.advanceTime(5 * MINUTE);

  expect(listAlertSms(stack)).toHaveLength(6);
});

describe('after a flapping probe has used its quota', () => {
  test('a breakdown of the same truck is sent on time', async ({ stack }) => {
    const shipment = await createFlappingShipment(stack);
    expect(listAlertSms(stack)).toHaveLength(14);

    await reportExcursion(stack, shipment, -5);
    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack)).toHaveLength(15);
  });

  test("a new order's first alert is sent on time", async ({ stack }) => {
    const { shipper } = await createFlappingShipment(stack);

    const { order } = await createAlertedShipment(stack, { shipper });
    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack).at(-1).params.orderNumbers).toBe(order.number);
  });

  test('an equal excursion is sent once it has lasted 30 minutes', async ({ stack }) => {
    const shipment = await createFlappingShipment(stack, 16);

    await reportOngoingExcursion(stack, shipment, [0, 11]);
    await reportOngoingExcursion(stack, shipment, [9, 18]);
    expect(listAlertSms(stack)).toHaveLength(15);

    await stack.advanceTime(MINUTE);
    expect(listAlertSms(stack)).toHaveLength(16);
  });

  test('the deferred alert is sent within an hour', async ({ stack }) => {
    const { carrier, params } = await createFlappingShipment(stack);
    await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });

    await stack.advanceTime(20 * MINUTE);

    expect(listAlertSms(stack).slice(14)).toMatchObject([{ params: { alertCount: '15' } }]);
  });

  test("all five of the hour's sign-in codes are still available", async ({ stack }) => {
    const { shipper } = await createFlappingShipment(stack);

    for (let count = 0; count < 5; count += 1) {
      await expect(signInShipper(stack, shipper.user.phone)).resolves.toHaveProperty('token');
      await stack.advanceTime(MINUTE);
    }
  });
});

test.for([
  ['both sensors', 0, ['front', 'rear']],
  ['one of two sensors', 1, ['front']],
])(
  'a silence that has ended for %s sends %i SMS',
  async ([, expectedCount, sensorIds], { stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(stack, shipment, [
      [0, -20, 'front'],
      [0, -20, 'rear'],
    ]);
    await stack.advanceTime(HOUR);
    await reportReadings(
      stack,
      shipment,
      sensorIds.map((sensorId) => [61, -20, sensorId]),
    );

    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack)).toHaveLength(expectedCount);
  },
);
