/** Phones update late, so the app must show values that it does not know. */
import { createSettledShipment, createShipmentInTransit } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getText, openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { reportExcursion } from './support/notifications';

/** Replaces the JSON string `knownValue` in every response to a GET request. */
function replaceValue(page, knownValue, unknownValue = 'future_value') {
  return page.route('**/v1/**', async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();

    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      new RegExp(`"${knownValue}"(?!:)`, 'g'),
      `"${unknownValue}"`,
    );
    return route.fulfill({ response, body });
  });
}

for (const [name, knownValue, path, expectedText] of [
  ['status in an order', 'settled', '/orders/:id', 'Status updated'],
  ['status in the list', 'settled', '/orders', 'Status updated'],
  ['price line', 'freight', '/orders/:id', 'Other item'],
  ['service type', 'dedicated', '/orders', / · Other$/],
  ['payment state', 'paid', '/payments', 'Status updated'],
]) {
  test(`an unknown ${name} shows as generic text`, async ({ page, stack }) => {
    const { shipper, order } = await createSettledShipment(stack);
    await replaceValue(page, knownValue);

    await openSignedIn(page, shipper, path.replace(':id', order.id));

    await expect(getText(page, expectedText).first()).toBeVisible();
    await expect(getText(page, 'future_value')).toHaveCount(0);
  });
}

test('an unknown city code shows as generic text', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await replaceValue(page, shipment.order.pickup.cityCode, '999900');

  await openOrder(page, shipment);

  await expect(getText(page, 'Other city').first()).toBeVisible();
});

for (const path of ['/', '/orders', '/orders/:id']) {
  test(`${path} does not call a reading in range if the band is unknown`, async ({
    page,
    stack,
  }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportExcursion(stack, shipment);
    await replaceValue(page, 'frozen');

    await openSignedIn(page, shipment.shipper, path.replace(':id', shipment.order.id));

    await expect(getText(page, 'Update the app to check').first()).toBeVisible();
  });
}

test('the chart of an unknown band has no target range', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  await replaceValue(page, 'frozen');

  await openSignedIn(page, shipment.shipper, `/orders/${shipment.order.id}/temperature`);

  await expect(page.getByTestId('band')).toHaveAttribute('d', '');
});

for (const [name, knownValue] of [
  ['service type', 'dedicated'],
  ['band', 'frozen'],
]) {
  test(`Book again asks for an update if the ${name} is unknown`, async ({ page, stack }) => {
    const shipment = await createSettledShipment(stack);
    await replaceValue(page, knownValue);
    await openOrder(page, shipment);

    await getButton(page, 'Book again').click();

    await expect(getText(page, 'Update the app to book this order again.')).toBeVisible();
  });
}

for (const [name, knownValue, expectedText] of [
  ['alert kind', 'excursion', 'This shipment has an alert. Check it now.'],
  ['message type', 'matched', 'Open the order for details.'],
]) {
  test(`an unknown ${name} shows as generic text in the inbox`, async ({ page, stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportExcursion(stack, shipment);
    await replaceValue(page, knownValue);

    await openSignedIn(page, shipment.shipper, '/inbox');

    await expect(getText(page, expectedText).first()).toBeVisible();
  });
}
