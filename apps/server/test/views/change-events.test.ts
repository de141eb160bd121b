import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createMatchedShipment,
  createOperationsClient,
  createSettledShipment,
  createUnloadedShipment,
  issueInvoice,
  payShipment,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import uniq from 'lodash/uniq';
import { expect } from 'vitest';

import { EVENT_CHANNEL } from '../../src/platform/events/publish';
import { queryRows } from '../support/database';
import { sharedStackTest as test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { adjustShipment } from '../support/payments';

const ADDRESS = { ...buildAddress(CITY_CODES.shanghai), label: 'Depot' };
const TITLE = { title: '示例冷链食品有限公司', taxId: '91310112087994932F' };

/** Events arrive in commit order, so a sentinel event follows those of every earlier commit. */
async function drainEvents(stack, shipper, client) {
  const notification = `\n${shipper.user.id} {"type":"sentinel"}`;
  await queryRows(stack, `select pg_notify('${EVENT_CHANNEL}', '${notification}')`);
  await client.waitForEvent({ type: 'sentinel' });
  return client.events.splice(0);
}

/** The sorted `resource` of each `change` event that `shipper` receives during `runAction`. */
async function recordChanges(stack, shipper, runAction) {
  const client = await connectLiveClient(stack, shipper.token);
  await drainEvents(stack, shipper, client);
  await runAction();
  const events = await drainEvents(stack, shipper, client);
  client.socket.close();
  return events.flatMap(({ type, resource }) => (type === 'change' ? [resource] : [])).sort();
}

test.for([
  ['createAddress', 'addresses', ADDRESS],
  ['createInvoiceTitle', 'invoiceTitles', TITLE],
  ['updateProfile', 'profile', { language: 'zh', isLanguageChosen: true }],
  ['updateAlertSettings', 'alertSettings', { invoicesEnabled: false }],
])('%s sends one event, for %s (case %#)', async ([method, resource, body], { stack }) => {
  const shipper = await signInShipper(stack);

  const changes = await recordChanges(stack, shipper, () => shipper.api[method]({ body }));

  expect(changes).toEqual([resource]);
});

test("a company name changes the profile and the user's accounts", async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = { companyName: 'Cold store' };

  const changes = await recordChanges(stack, shipper, () => shipper.api.updateProfile({ body }));

  expect(changes.sort()).toEqual(['profile', 'userAccounts']);
});

test('claiming the gift changes the coupons and the profile, once each', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  const changes = await recordChanges(stack, shipper, () => shipper.api.claimGift());

  expect(changes).toEqual(['coupons', 'profile']);
});

test("a shipper gets no event for another account's change", async ({ stack }) => {
  const { api } = await signInShipper(stack);

  const changes = await recordChanges(stack, await signInShipper(stack), () => api.claimGift());

  expect(changes).toEqual([]);
});

test('deleting an address changes the addresses', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const params = { addressId: (await shipper.api.createAddress({ body: ADDRESS })).id };

  const changes = await recordChanges(stack, shipper, () => shipper.api.deleteAddress({ params }));

  expect(changes).toEqual(['addresses']);
});

test('reading a message changes the inbox', async ({ stack }) => {
  const { shipper } = await createMatchedShipment(stack);
  const body = { firstSeq: 1, lastSeq: 1 };

  const changes = await recordChanges(stack, shipper, () => shipper.api.markMessagesRead({ body }));

  expect(changes).toEqual(['inbox']);
});

test('a booking changes the frequent routes', async ({ stack }) => {
  const shipper = await signInShipper(stack);

  const changes = await recordChanges(stack, shipper, () => bookOrder(stack, shipper));

  expect(changes).toEqual(['frequentRoutes']);
});

test('cancelling an order with a coupon changes the coupons and routes', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const [coupon] = await shipper.api.claimGift();
  const params = { orderId: (await bookOrder(stack, shipper, { couponId: coupon.id })).id };

  const changes = await recordChanges(stack, shipper, () => shipper.api.cancelOrder({ params }));

  expect(changes).toEqual(['coupons', 'frequentRoutes']);
});

test('a pickup changes no resource', async ({ stack }) => {
  const { shipper, carrier, params } = await createMatchedShipment(stack);

  const changes = await recordChanges(stack, shipper, () => carrier.api.recordPickup({ params }));

  expect(changes).toEqual([]);
});

test('a payment changes the standing, payments, statements and invoiceable orders', async ({
  stack,
}) => {
  const shipment = await createUnloadedShipment(stack);

  const changes = await recordChanges(stack, shipment.shipper, () => payShipment(stack, shipment));

  expect(uniq(changes)).toEqual(['accountStanding', 'invoiceableOrders', 'payments', 'statements']);
});

test('a refund changes the payments, statements and invoiceable orders', async ({ stack }) => {
  const shipment = await createSettledShipment(stack);

  const changes = await recordChanges(stack, shipment.shipper, () =>
    adjustShipment(stack, shipment, -100),
  );

  expect(uniq(changes)).toEqual(['invoiceableOrders', 'payments', 'statements']);
});

test('issuing an invoice changes the invoices, statements and invoiceable orders', async ({
  stack,
}) => {
  const { shipper, order } = await createSettledShipment(stack);
  const invoice = await requestInvoice(shipper, [order.id]);
  const operations = createOperationsClient(stack);

  const changes = await recordChanges(stack, shipper, () => issueInvoice(operations, invoice));

  expect(uniq(changes)).toEqual(['invoiceableOrders', 'invoices', 'statements']);
});
