import {
  bookOrder,
  buildAddress,
  CITY_CODES,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  reportPosition,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR, MINUTE } from '@coldchain/domain';
import { createFormatter, getChinaYear } from '@coldchain/presentation';
import { expect } from '@playwright/test';

import { getButton, getCard, getText, openOrder } from './support/app';
import { test } from './support/fixtures';
import { reportExcursion } from './support/notifications';

const getHeadline = (page, status) => page.getByRole('heading', { name: status }).locator('..');

test('the headline follows whether offers are out', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  await openOrder(page, { shipper, order: await bookOrder(stack, shipper) });
  await expect(getText(page, 'No offer is out right now')).toBeVisible();

  await registerVehicle(await createCarrier(stack));
  await stack.advanceTime(MINUTE);

  await expect(getText(page, 'Offered to 1 truck')).toBeVisible();
});

test('an order matched twenty days early states its window', async ({ page, stack }) => {
  const now = stack.clock.now();
  const windowStart = addMs(now, 20 * DAY);
  const startText = createFormatter('en', getChinaYear(now)).formatDateTime(windowStart);

  await openOrder(
    page,
    await createMatchedShipment(stack, { windowStart, windowEnd: addMs(windowStart, 3 * HOUR) }),
  );

  await expect(getHeadline(page, 'Matched')).toContainText(`Pickup is booked for ${startText}`);
});

test('a pickup 15 minutes after its window is late', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await stack.advanceTime(8 * HOUR + 15 * MINUTE);

  await openOrder(page, shipment);

  await expect(getText(page, 'Pickup is late')).toBeInViewport();
});

test("at stop 1, the headline does not show stop 2's estimate", async ({ page, stack }) => {
  const stops = [buildAddress(CITY_CODES.suzhou), buildAddress(CITY_CODES.nanjing)];
  const shipment = await createShipmentInTransit(stack, { stops });
  await reportPosition(stack, shipment, shipment.order.pickup);
  await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });

  await openOrder(page, shipment);

  await expect(getCard(page, 'Route')).toContainText('Delivery about');
  await expect(getHeadline(page, 'In transit')).toContainText('At Stop 1 · Suzhou since');
  await expect(getHeadline(page, 'In transit')).not.toContainText('Delivery about');
});

test('the order number is visible without scrolling', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);

  await openOrder(page, shipment);

  await expect(getText(page, `Order ${shipment.order.number}`)).toBeInViewport();
});

test('the alert card has a call button', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);

  await openOrder(page, shipment);

  await expect(getButton(getCard(page, '1 alert needs you'), 'Call driver')).toBeInViewport();
});
