import {
  addColleague,
  createMatchedShipment,
  createSettledShipment,
  createUnloadedShipment,
  fileClaim,
  payShipment,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { DAY } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import { createAlertedShipment } from '../support/alerts';
import { queryRows } from '../support/database';
import { test } from '../support/fixtures';
import { listMessages } from '../support/messages';
import { releaseShipment } from '../support/pickups';

const markAllRead = ({ api }) => api.markMessagesRead({ body: { firstSeq: 1, lastSeq: 99 } });
const listTypes = async (shipper) => map(await listMessages(shipper), 'type');

/** Returns a new session, because the old one expires. */
async function signInAfterDays(stack, { user }, dayCount) {
  await stack.advanceTime(dayCount * DAY);
  return signInShipper(stack, user.phone);
}

test('a read message is deleted after 180 days, not before', async ({ stack }) => {
  const { shipper } = await createSettledShipment(stack);
  await markAllRead(shipper);

  expect(await listTypes(await signInAfterDays(stack, shipper, 179))).toContain('matched');
  expect(await listTypes(await signInAfterDays(stack, shipper, 1))).not.toContain('matched');
});

test.for([
  ['read', markAllRead],
  ['unread', () => {}],
])(
  'the unread count and lastSeq of an inbox that is %s do not change',
  async ([, prepareInbox], { stack }) => {
    const { shipper } = await createSettledShipment(stack);
    await prepareInbox(shipper);
    const summary = await shipper.api.getInboxSummary();

    const { api } = await signInAfterDays(stack, shipper, 365);

    expect(await api.getInboxSummary()).toEqual(summary);
  },
);

test('a device catches up across deleted messages', async ({ stack }) => {
  const shipment = await createSettledShipment(stack);
  await markAllRead(shipment.shipper);
  const shipper = await signInAfterDays(stack, shipment.shipper, 181);

  await createMatchedShipment(stack, { shipper });

  expect(map(await listMessages(shipper), 'seq')).toEqual([2, 3]);
});

test("an unacknowledged alert's message is kept although it is read", async ({ stack }) => {
  const { shipper } = await payShipment(
    stack,
    await unloadShipment(await createAlertedShipment(stack)),
  );
  await markAllRead(shipper);

  expect(await listTypes(await signInAfterDays(stack, shipper, 181))).toEqual([
    'temperature_alert',
    'unloaded',
  ]);
});

test('an unpaid order keeps its messages', async ({ stack }) => {
  const { shipper } = await createUnloadedShipment(stack);
  await markAllRead(shipper);

  expect(await listTypes(await signInAfterDays(stack, shipper, 181))).toContain('matched');
});

test('an order under claim keeps its messages', async ({ stack }) => {
  const shipment = await createSettledShipment(stack);
  await fileClaim(shipment);
  await markAllRead(shipment.shipper);

  expect(await listTypes(await signInAfterDays(stack, shipment.shipper, 181))).toContain('matched');
});

test('a member keeps the message that only her colleague has read', async ({ stack }) => {
  const owner = await signInShipper(stack);
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  const shipment = await createMatchedShipment(stack, { shipper: dispatcher });
  await releaseShipment(shipment);
  await owner.api.cancelOrder({ params: shipment.params });
  await createMatchedShipment(stack, { shipper: owner });
  await markAllRead(owner);

  await stack.advanceTime(181 * DAY);

  const rows = await queryRows(stack, `select user_id as id from messages where type = 'released'`);
  expect(rows).toEqual([{ id: dispatcher.user.id }]);
});
