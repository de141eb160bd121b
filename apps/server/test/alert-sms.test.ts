import {
  createShipmentInTransit,
  createStack,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
import { DAY, HOUR, MINUTE, SECOND } from '@coldchain/domain';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';

import {
  acknowledgeAllAlerts,
  addSecondContact,
  createAlertedShipment,
  listAlertSms,
  reportExcursion,
} from './support/alerts';
import { test } from './support/fixtures';

const listRecipients = (stack) => listAlertSms(stack).map(({ phone }) => phone);

/** Makes sending to `failingPhone` reject until the returned mock is restored. */
function failSmsTo(stack, failingPhone) {
  const { send } = stack.smsSender;
  stack.server.http.log.level = 'silent';

  return vi
    .spyOn(stack.smsSender, 'send')
    .mockImplementation((phone, sms) =>
      phone === failingPhone ? Promise.reject(new Error('Refused')) : send(phone, sms),
    );
}

/** Raises seven equal alerts, 20 minutes apart, which is more than their daily quota. */
async function createFlappingShipment(stack) {
  const shipment = await createShipmentInTransit(stack);
  for (let count = 0; count < 7; count += 1) {
    await reportExcursion(stack, shipment, -17);
    await stack.advanceTime(8 * MINUTE);
  }
  return shipment;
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
      { orderNumbers: `${second.order.number},${first.order.number}`, alertCount: '2' },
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

test("one recipient's failure is retried, and neither blocks nor repeats the other's SMS", async ({
  stack,
}) => {
  const { shipper } = await createAlertedShipment(stack);
  const contactPhone = await addSecondContact(stack, shipper);
  const sendMock = failSmsTo(stack, shipper.user.phone);

  await stack.advanceTime(5 * MINUTE);
  await stack.advanceTime(2 * MINUTE);
  expect(listRecipients(stack)).toEqual([contactPhone]);

  sendMock.mockRestore();
  await stack.advanceTime(2 * MINUTE);
  expect(listRecipients(stack)).toEqual([contactPhone, shipper.user.phone]);
});

describe('after a flapping probe has used its quota', () => {
  test('a breakdown of the same truck is sent on time', async ({ stack }) => {
    const shipment = await createFlappingShipment(stack);
    expect(listAlertSms(stack)).toHaveLength(5);

    await reportExcursion(stack, shipment, -5);
    await stack.advanceTime(5 * MINUTE);

    expect(listAlertSms(stack)).toHaveLength(6);
  });

  test('the deferred alerts are sent when the quota has room', async ({ stack }) => {
    const { carrier, params } = await createFlappingShipment(stack);
    await carrier.api.recordUnloading({ params: { ...params, seq: 1 } });

    await stack.advanceTime(DAY);

    expect(listAlertSms(stack).slice(5)).toMatchObject([{ params: { alertCount: '7' } }]);
  });

  test("all five of the hour's sign-in codes are still available", async ({ stack }) => {
    const { shipper } = await createFlappingShipment(stack);

    for (let count = 0; count < 5; count += 1) {
      await expect(signInShipper(stack, shipper.user.phone)).resolves.toHaveProperty('token');
      await stack.advanceTime(MINUTE);
    }
  });
});

test('two servers that each hold a job for the same number send one SMS', async ({ stack }) => {
  const { shipper } = await createAlertedShipment(stack);
  const { db, settings } = stack.server.context;
  const otherStack = await createStack({
    databaseUrl: settings.databaseUrl,
    getBaseTimeMs: () => Date.parse(stack.clock.now()),
  });
  const blockedSessions = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
  `;

  // The other server takes a second job while the first one's provider call is in progress.
  const { send } = stack.smsSender;
  let otherDrain;
  vi.spyOn(stack.smsSender, 'send').mockImplementationOnce(async (phone, sms) => {
    await send(phone, sms);
    await shipper.api.updateAlertSettings({ body: { smsEnabled: true } });
    otherDrain = otherStack.server.worker.drain();
    await vi.waitUntil(async () => (await blockedSessions.execute(db)).rows.length > 0, 7000);
  });
  await stack.advanceTime(5 * MINUTE);
  await otherDrain;
  await otherStack.server.close();

  expect([...listRecipients(stack), ...listRecipients(otherStack)]).toEqual([shipper.user.phone]);
});
