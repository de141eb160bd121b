import {
  addColleague,
  bookOrder,
  createSettledShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { extractText } from 'unpdf';
import { expect } from 'vitest';

import { acknowledgeAllAlerts, createAlertedShipment } from '../support/alerts';
import { queryRows } from '../support/database';
import { test as stackTest } from '../support/fixtures';
import { upgradeTest } from '../support/released-database';
import { readStatementSheets } from '../support/statements';

const test = stackTest.extend({
  owner: async ({ stack }, use) => use(await signInShipper(stack, '13800001234')),
  colleague: async ({ stack, owner }, use) =>
    use(await addColleague(stack, owner, 'owner', 'Day shift')),
});

test('someone who has always shipped alone has no member names', async ({ owner }) => {
  expect(await owner.api.listMemberNames()).toEqual([]);
});

test('a member keeps her name after she has left', async ({ owner, colleague }) => {
  await owner.api.removeMember({ params: { userId: colleague.user.id } });

  expect(await owner.api.listMemberNames()).toEqual([
    { id: owner.user.id, name: '138****1234', role: 'owner' },
    { id: colleague.user.id, name: 'Day shift', role: null },
  ]);
});

test('a repeated cancellation keeps the member who cancelled first', async ({
  stack,
  owner,
  colleague,
}) => {
  const params = { orderId: (await bookOrder(stack, colleague)).id };
  await owner.api.cancelOrder({ params });

  expect(await colleague.api.cancelOrder({ params })).toMatchObject({
    bookedBy: colleague.user.id,
    cancelledBy: owner.user.id,
  });
});

test('the PDF report says who booked and who acknowledged', async ({ stack, owner, colleague }) => {
  const { params } = await createAlertedShipment(stack, { shipper: colleague });
  await acknowledgeAllAlerts({ shipper: owner, params });

  const response = await owner.api.getTemperatureReport({ params, query: { language: 'en' } });

  const { text } = await extractText(await response.arrayBuffer(), { mergePages: true });
  expect(text).toMatch(/Booked by\sDay shift.*By 138\*{4}1234/s);
});

test('the statement says who booked', async ({ stack, owner, colleague }) => {
  await createSettledShipment(stack, { shipper: colleague });

  const [orders] = await readStatementSheets(owner);

  expect(orders[0]['Booked by']).toBe('Day shift');
});

upgradeTest("released orders and acknowledgements get their account's user", async ({ stack }) => {
  const rows = await queryRows(
    stack,
    `select booked_by = account_id as is_own from orders
    union select cancelled_by = account_id from orders where status = 'cancelled'
    union select acknowledged_by = account_id from alerts where acknowledged_at is not null`,
  );

  expect(rows).toEqual([{ isOwn: true }]);
});
