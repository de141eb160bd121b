import { createMatchedShipment, signInShipper, unloadShipment } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { createAlertedShipment } from '../support/alerts';
import { test } from '../support/fixtures';

/** Returns the client of a shipper with `matched`, `temperature_alert` and `unloaded` messages. */
async function createInbox(stack, options) {
  const { shipper } = await unloadShipment(await createAlertedShipment(stack, options));
  return shipper.api;
}

test('the inbox is paged, newest first', async ({ stack }) => {
  const api = await createInbox(stack);

  const firstPage = await api.listInbox({ query: { limit: 2 } });
  const secondPage = await api.listInbox({ query: { limit: 2, cursor: firstPage.nextCursor } });

  expect(firstPage.items).toMatchObject([{ type: 'unloaded' }, { type: 'temperature_alert' }]);
  expect(secondPage).toMatchObject({ items: [{ type: 'matched' }], nextCursor: null });
});

test('marking a range as read leaves newer messages unread', async ({ stack }) => {
  const api = await createInbox(stack);

  await api.markMessagesRead({ body: { firstSeq: 1, lastSeq: 2 } });

  expect(await api.getInboxSummary()).toEqual({ unreadCount: 1, lastSeq: 3 });
});

test("marking as read leaves another shipper's messages unread", async ({ stack }) => {
  const { shipper } = await createMatchedShipment(stack);
  const otherShipper = await signInShipper(stack);

  await otherShipper.api.markMessagesRead({ body: { firstSeq: 1, lastSeq: 1 } });

  expect(await shipper.api.getInboxSummary()).toMatchObject({ unreadCount: 1 });
});

test.for([
  ['matchingEnabled', 'matched'],
  ['temperatureEnabled', 'temperature_alert'],
  ['unloadingEnabled', 'unloaded'],
])('with %s off, only the %s message is muted', async ([toggle, type], { stack }) => {
  const shipper = await signInShipper(stack);
  await shipper.api.updateAlertSettings({ body: { [toggle]: false } });
  const api = await createInbox(stack, { shipper });

  const { items } = await api.listInbox({ query: {} });

  expect(items.filter(({ muted }) => muted)).toMatchObject([{ type, readAt: null }]);
});
