import {
  addColleague,
  bookOrder,
  createShipmentInTransit,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getCard, openOrder } from './support/app';
import { test } from './support/fixtures';
import {
  getAlertBanner,
  openSynced,
  reportExcursion,
  waitForMessageCursor,
} from './support/notifications';

let owner;
let dispatcher;

test.beforeEach(async ({ stack }) => {
  owner = await signInShipper(stack, '13800001234');
  dispatcher = await addColleague(stack, owner, 'dispatcher', 'Day shift');
});

test('an order says who booked and who cancelled, also after the booker has left', async ({
  page,
  stack,
}) => {
  const order = await bookOrder(stack, dispatcher);
  await owner.api.cancelOrder({ params: { orderId: order.id } });
  await owner.api.removeMember({ params: { userId: dispatcher.user.id } });

  await openOrder(page, { shipper: owner, order });

  await expect(getCard(page, 'Timeline')).toContainText(
    /Booked by Day shift.*Cancelled by 138\*{4}1234/,
  );
});

test("the owner sees a dispatcher's acknowledgement with her name", async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  const { order, params } = shipment;
  await reportExcursion(stack, shipment);
  await openOrder(page, { shipper: owner, order });
  await expect(getCard(page, '1 alert needs you')).toBeVisible();

  const [alert] = await dispatcher.api.listOrderAlerts({ params });
  await dispatcher.api.acknowledgeAlerts({ params, body: { alertIds: [alert.id] } });

  await expect(getCard(page, '1 alert acknowledged')).toContainText('by Day shift');
  await getButton(page, 'View Temperature').click();
  await expect(getCard(page, 'Excursions')).toContainText('by Day shift');
});

test("the owner is notified of a dispatcher's alert, and not of her match", async ({
  page,
  stack,
}) => {
  await openSynced(page, owner, '/inbox');

  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await reportExcursion(stack, shipment);

  await expect(getAlertBanner(page)).toContainText(shipment.order.number);
  await waitForMessageCursor(page, 1);
});

test("a dispatcher's acknowledgement cancels only that order's notification", async ({
  page,
  stack,
}) => {
  const open = await createShipmentInTransit(stack, { shipper: dispatcher });
  const acknowledged = await createShipmentInTransit(stack, { shipper: dispatcher });
  await openSynced(page, owner, '/me');
  await reportExcursion(stack, open);
  await reportExcursion(stack, acknowledged);
  await expect(getAlertBanner(page)).toContainText(acknowledged.order.number);

  const { params } = acknowledged;
  const alertIds = (await dispatcher.api.listOrderAlerts({ params })).map(({ id }) => id);
  await dispatcher.api.acknowledgeAlerts({ params, body: { alertIds } });

  await expect(getAlertBanner(page)).toContainText(open.order.number);
});
