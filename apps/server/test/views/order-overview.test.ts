import {
  bookOrder,
  createShipmentInTransit,
  createUnloadedShipment,
  reportReadings,
  signInShipper,
  uploadReceipt,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import { expect } from 'vitest';

import { test } from '../support/fixtures';

/** Creates one order per attention filter, and a newer one that needs nothing. */
async function createProblemOrders(stack) {
  const shipper = await signInShipper(stack);
  const warmShipment = await createShipmentInTransit(stack, { shipper });
  await reportReadings(stack, warmShipment, [
    [0, -12],
    [11, -12],
  ]);
  const shortShipment = await createUnloadedShipment(stack, { shipper });
  await uploadReceipt(shortShipment, { outcome: 'short' });
  const { order: unpaid } = await createUnloadedShipment(stack, { shipper });
  const unmatched = await bookOrder(stack, shipper);
  await stack.advanceTime(2 * HOUR);
  await bookOrder(stack, shipper);

  return {
    api: shipper.api,
    orderIds: {
      alerts: warmShipment.order.id,
      unmatched: unmatched.id,
      deliveryExceptions: shortShipment.order.id,
      unpaid: unpaid.id,
    },
  };
}

test('the overview counts the orders that need attention', async ({ stack }) => {
  const { api } = await createProblemOrders(stack);

  const { counts } = await api.getOrderOverview();

  expect(counts).toEqual({
    active: 5,
    alerts: 1,
    noShow: 0,
    weightChanges: 0,
    unmatched: 1,
    deliveryExceptions: 1,
    claims: 0,
    unpaid: 2,
  });
});

test('the overview lists three active orders, problems first', async ({ stack }) => {
  const { api, orderIds } = await createProblemOrders(stack);

  const { activeOrders } = await api.getOrderOverview();

  expect(map(activeOrders, 'id')).toEqual([
    orderIds.alerts,
    orderIds.unmatched,
    orderIds.deliveryExceptions,
  ]);
});

test('the overview says which of its orders has an open alert', async ({ stack }) => {
  const { api } = await createProblemOrders(stack);

  const { activeOrders } = await api.getOrderOverview();

  expect(map(activeOrders, 'hasOpenAlert')).toEqual([true, false, false]);
});

test('the list and the overview give an order the same fields', async ({ stack }) => {
  const { api } = await createProblemOrders(stack);
  const [{ hasOpenAlert, ...summary }] = (await api.getOrderOverview()).activeOrders;

  const { items } = await api.listOrders({ query: { filter: 'alerts' } });

  expect(items).toEqual([summary]);
});

test('each attention filter lists only its orders', async ({ stack }) => {
  const { api, orderIds } = await createProblemOrders(stack);

  for (const filter of Object.keys(orderIds)) {
    const { items } = await api.listOrders({ query: { filter } });
    const otherIds = filter === 'unpaid' ? [orderIds.deliveryExceptions] : [];
    expect(map(items, 'id'), filter).toEqual([orderIds[filter], ...otherIds]);
  }
});

test("the overview excludes another shipper's orders", async ({ stack }) => {
  await createProblemOrders(stack);
  const { api } = await signInShipper(stack);

  expect(await api.getOrderOverview()).toEqual({
    counts: {
      active: 0,
      alerts: 0,
      noShow: 0,
      weightChanges: 0,
      unmatched: 0,
      deliveryExceptions: 0,
      claims: 0,
      unpaid: 0,
    },
    activeOrders: [],
  });
});

test('an order whose alerts are acknowledged no longer counts', async ({ stack }) => {
  const { api, orderIds } = await createProblemOrders(stack);
  const params = { orderId: orderIds.alerts };
  const alertIds = map(await api.listOrderAlerts({ params }), 'id');

  await api.acknowledgeAlerts({ params, body: { alertIds, note: null } });

  expect((await api.getOrderOverview()).counts.alerts).toBe(0);
});
