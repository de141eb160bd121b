import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { acknowledgeAllAlerts, createAlertedShipment } from '../support/alerts';
import { expectErrorCode, test } from '../support/fixtures';
import { listMessages } from '../support/messages';

test.for([
  [' 已联系司机，\n重启冷机 ', '已联系司机， 重启冷机'],
  ['  ', null],
  [null, null],
])('the note %j is stored as %j', async ([note, expectedNote], { stack }) => {
  const alerts = await acknowledgeAllAlerts(await createAlertedShipment(stack), note);

  expect(alerts).toMatchObject([
    { acknowledgedAt: stack.clock.now(), acknowledgementNote: expectedNote },
  ]);
});

test('a repeated acknowledgement keeps the first time', async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);
  const alerts = await acknowledgeAllAlerts(shipment, 'Called the driver');
  await stack.advanceTime(MINUTE);

  expect(await acknowledgeAllAlerts(shipment, 'Called the driver')).toEqual(alerts);
});

test('a different note for an acknowledged alert is a conflict', async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);
  await acknowledgeAllAlerts(shipment, 'Called the driver');

  await expectErrorCode(acknowledgeAllAlerts(shipment, 'Did nothing'), 'conflict');
});

test("the shipper's database role cannot undo an acknowledgement", async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);
  const { shipper, params } = shipment;
  const alerts = await acknowledgeAllAlerts(shipment);

  const db = stack.server.context.getShipperDb(shipper.user.id);
  await db.updateTable('alerts').set({ acknowledgedAt: null }).execute();

  expect(await shipper.api.listOrderAlerts({ params })).toEqual(alerts);
});

test("a request that includes another shipper's alert acknowledges nothing", async ({ stack }) => {
  const shipments = [await createAlertedShipment(stack), await createAlertedShipment(stack)];
  const listAlerts = async () =>
    (
      await Promise.all(
        shipments.map(({ shipper, params }) => shipper.api.listOrderAlerts({ params })),
      )
    ).flat();
  const [{ shipper, params }] = shipments;
  const alertIds = (await listAlerts()).map(({ id }) => id);

  await expectErrorCode(shipper.api.acknowledgeAlerts({ params, body: { alertIds } }), 'not_found');

  expect(await listAlerts()).toMatchObject([{ acknowledgedAt: null }, { acknowledgedAt: null }]);
});

test("acknowledging marks only the alert's message as read", async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);

  await acknowledgeAllAlerts(shipment);

  expect(await listMessages(shipment.shipper)).toMatchObject([
    { type: 'matched', readAt: null },
    { type: 'temperature_alert', readAt: stack.clock.now() },
  ]);
});
