import {
  createMatchedShipment,
  createNoShowShipment,
  createUnloadedShipment,
  proposeWeight,
  signInShipper,
} from '@coldchain/dev-server';
import map from 'lodash/map';
import { expect, vi } from 'vitest';

import {
  addSecondContact,
  advanceMinutes,
  createAlertedShipment,
  listAlertSms,
} from '../support/alerts';
import { queryRows } from '../support/database';
import { test } from '../support/fixtures';
import { releaseShipment } from '../support/pickups';

const listIncidentSms = (stack) =>
  stack.smsSender.outbox.filter(({ template }) => template === 'order_incident');

async function releaseNewOrder(stack, shipper) {
  await releaseShipment(await createMatchedShipment(stack, { shipper }));
}

test('an unread no-show is sent once by SMS', async ({ stack }) => {
  const { shipper, order } = await createNoShowShipment(stack);

  await advanceMinutes(stack, 5, 1, 60);

  expect(listIncidentSms(stack)).toMatchObject([
    { phone: shipper.user.phone, params: { orderNumber: order.number } },
  ]);
});

test('the second contact gets the SMS too', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const phone = await addSecondContact(stack, shipper);
  await releaseNewOrder(stack, shipper);

  await advanceMinutes(stack, 5);

  expect(map(listIncidentSms(stack), 'phone')).toContain(phone);
});

test.for([
  ['the message is read', (api) => api.markMessagesRead({ body: { firstSeq: 1, lastSeq: 2 } })],
  ['smsEnabled is false', (api) => api.updateAlertSettings({ body: { smsEnabled: false } })],
])('no SMS is sent if %s', async ([, sendRequest], { stack }) => {
  await sendRequest((await createNoShowShipment(stack)).shipper.api);

  await advanceMinutes(stack, 5);

  expect(listIncidentSms(stack)).toEqual([]);
});

test('no SMS is sent for a no-show that the shipper has answered', async ({ stack }) => {
  const { shipper, params } = await createNoShowShipment(stack);
  await shipper.api.cancelOrder({ params });

  await advanceMinutes(stack, 5);

  expect(listIncidentSms(stack)).toEqual([]);
});

test('no SMS is sent for a weight that the shipper has answered', async ({ stack }) => {
  const shipment = await createMatchedShipment(stack);
  await shipment.shipper.api.acceptWeightChange(await proposeWeight(shipment, 3000));

  await advanceMinutes(stack, 5);

  expect(listIncidentSms(stack)).toEqual([]);
});

test('no SMS is sent without the template', async ({ stack }) => {
  stack.smsSender.hasIncidentTemplate = false;
  await createNoShowShipment(stack);

  await advanceMinutes(stack, 5);

  expect(listIncidentSms(stack)).toEqual([]);
});

test('a trip without an incident sends no SMS', async ({ stack }) => {
  await createUnloadedShipment(stack);

  await advanceMinutes(stack, 5);

  expect(listIncidentSms(stack)).toEqual([]);
});

test('one SMS covers the incidents of several orders', async ({ stack }) => {
  const { shipper } = await createNoShowShipment(stack);
  await advanceMinutes(stack, 1);
  await releaseNewOrder(stack, shipper);

  await advanceMinutes(stack, 4, 5);

  expect(listIncidentSms(stack)).toHaveLength(1);
});

test('the fifth SMS of an hour is deferred', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  for (let count = 0; count < 5; count += 1) {
    await releaseNewOrder(stack, shipper);
    await advanceMinutes(stack, 5);
  }
  expect(listIncidentSms(stack)).toHaveLength(4);

  await advanceMinutes(stack, 40);

  expect(listIncidentSms(stack)).toHaveLength(5);
});

test('an SMS that did not arrive is resent twice', async ({ stack }) => {
  vi.spyOn(stack.smsSender, 'getDeliveryStatus').mockResolvedValue('failed');
  await createNoShowShipment(stack);

  await advanceMinutes(stack, 5, 1, 1, 1, 60);

  expect(listIncidentSms(stack)).toHaveLength(3);
});

test('SMS about incidents use none of the quota for alerts', async ({ stack }) => {
  const { shipper } = await createAlertedShipment(stack);
  await queryRows(
    stack,
    `insert into alert_sms (phone, is_out_of_band, is_incident, status, sent_at, expires_at)
    select '${shipper.user.phone}', false, true, 'delivered', '${stack.clock.now()}', 'infinity'
    from generate_series(1, 50)`,
  );

  await advanceMinutes(stack, 5);

  expect(listAlertSms(stack)).toHaveLength(1);
});
