import {
  createShipmentInTransit,
  payShipment,
  signInShipper,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import { addMs, DAY, MINUTE } from '@coldchain/domain';
import filter from 'lodash/filter';
import { expect, vi } from 'vitest';

import { PermanentError } from '../../src';
import {
  acknowledgeAllAlerts,
  addSecondContact,
  advanceMinutes,
  createAlertedShipment,
  createSharedTruck,
  listAlerts,
  listNotifications,
  reportExcursion,
  reportOngoingExcursion,
} from '../support/alerts';
import { queryRows } from '../support/database';
import { test } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';

const listForRecipient = async (shipment, recipient) =>
  filter(await listNotifications(shipment), { recipient });
const listForOperations = async (operations, { params }) =>
  (await operations.getOrderForOperations({ params })).alertNotifications;

test('an order lists who was told, how and when', async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);
  const [{ id, raisedAt }] = await listAlerts(shipment);
  const member = {
    recipient: 'member',
    userId: shipment.shipper.user.id,
    name: null,
    alertIds: [id],
  };
  const driver = { recipient: 'driver', userId: null, name: '测试司机', alertIds: [id] };

  await advanceMinutes(stack, 5, 10, 1);

  expect(await listNotifications(shipment)).toEqual([
    { ...member, channel: 'app', status: 'accepted', sentAt: raisedAt },
    { ...driver, channel: 'sms', status: 'delivered', sentAt: raisedAt },
    { ...member, channel: 'sms', status: 'delivered', sentAt: addMs(raisedAt, 5 * MINUTE) },
    { ...member, channel: 'call', status: 'answered', sentAt: addMs(raisedAt, 15 * MINUTE) },
  ]);
});

test('a second contact is listed by her masked number', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  await addSecondContact(stack, shipper, '10012345678');
  const shipment = await createAlertedShipment(stack, { shipper });

  await advanceMinutes(stack, 5);

  expect(await listForRecipient(shipment, 'second_contact')).toMatchObject([
    { name: '100****5678', userId: null },
  ]);
});

test('the driver who was texted stays listed after a transfer', async ({ stack }) => {
  const shipment = await createAlertedShipment(stack);

  await transferToSpareVehicle(shipment);

  expect(await listForRecipient(shipment, 'driver')).toMatchObject([{ name: '测试司机' }]);
});

test.for([
  [new Error('Service down'), []],
  [new PermanentError('Refused number'), [{ status: 'failed' }]],
])('an SMS that is refused with %s is listed as %j', async ([error, expected], { stack }) => {
  const shipment = await createShipmentInTransit(stack);
  stack.server.http.log.level = 'silent';
  vi.spyOn(stack.smsSender, 'send').mockRejectedValue(error);

  await reportExcursion(stack, shipment);

  expect(await listForRecipient(shipment, 'driver')).toMatchObject(expected);
});

test('a refused number is listed once, although each order of the truck tries it', async ({
  stack,
}) => {
  const shipper = await signInShipper(stack);
  const shipments = await createSharedTruck(stack, [shipper, shipper]);
  stack.server.http.log.level = 'silent';
  vi.spyOn(stack.smsSender, 'send').mockRejectedValue(new PermanentError('Refused number'));

  for (const shipment of shipments) await reportOngoingExcursion(stack, shipment);

  expect(await listForRecipient(shipments[0], 'driver')).toMatchObject([{ status: 'failed' }]);
});

test("operations see the shipper's list, also two years later", async ({ stack, operations }) => {
  const shipment = await payShipment(
    stack,
    await unloadShipment(await createAlertedShipment(stack)),
  );
  await advanceMinutes(stack, 5, 10, 1);
  await acknowledgeAllAlerts(shipment);
  const notifications = await listNotifications(shipment);

  await stack.advanceTime(2 * 365 * DAY);

  expect(await listForOperations(operations, shipment)).toEqual(notifications);
});

test('deleting the account erases the list', async ({ stack, operations }) => {
  const shipment = await payShipment(
    stack,
    await unloadShipment(await createAlertedShipment(stack)),
  );

  await shipment.shipper.api.deleteAccount();

  expect(await listForOperations(operations, shipment)).toEqual([]);
});

upgradeTest(
  'the migration lists the SMS that the released version still stored',
  async ({ stack }) => {
    const rows = await queryRows(
      stack,
      'select recipient, name, status from alert_notifications order by recipient',
    );

    expect(rows).toEqual([
      { recipient: 'member', name: null, status: 'accepted' },
      { recipient: 'second_contact', name: '139****9003', status: 'accepted' },
    ]);
  },
);
