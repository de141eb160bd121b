import {
  acceptWithNewVehicle,
  createCarrier,
  createMatchedShipment,
  createNoShowShipment,
  createOperationsClient,
} from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getOrder } from '../apps/server/test/support/orders';
import { putVehicleOnDuty, REASON, releaseShipment } from '../apps/server/test/support/pickups';
import {
  expectHeading,
  getButton,
  getCard,
  getChoice,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { test } from './support/fixtures';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

async function requestAnotherTruck(page) {
  await getButton(page, /^Find another truck/).click();
  await getButton(page, 'Start the search').click();
}

test('a no-show leads from Home to another truck', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await stack.advanceTime(8.5 * HOUR);
  await openSignedIn(page, shipment.shipper);

  await getButton(getCard(page, 'Needs you'), 'Pickup missed').click();
  await getButton(page, shipment.order.number).click();
  await expect(getText(page, 'The truck missed its pickup')).toBeInViewport();
  await requestAnotherTruck(page);
  await expectHeading(page, 'Finding a truck');
  await acceptWithNewVehicle(stack, await createCarrier(stack), shipment.params);

  await expect(getCard(page, 'Driver and vehicle')).toContainText((await getOrder(shipment)).plate);
});

test('a no-show takes a new time with the same truck', async ({ page, stack }) => {
  const shipment = await createNoShowShipment(stack);
  await putVehicleOnDuty(shipment);
  await openOrder(page, shipment);

  await getButton(page, 'Same truck, new time').click();
  await getChoice(page, 'Tomorrow').click();
  await getChoice(page, /^09:00–12:00/).click();
  await getButton(page, 'Confirm time').click();

  await expect(getText(page, `${shipment.order.plate} keeps the order`)).toBeVisible();
  await expect(getCard(page, 'Shipment')).toContainText('09:00–12:00');
});

test('a request for another truck whose reply is lost is confirmed', async ({
  page,
  stack,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await dropNextReply(page, 'POST', '**/rematch');
  await openOrder(page, await createNoShowShipment(stack));

  await requestAnotherTruck(page);

  await expect(getText(page, 'We are looking for another truck')).toBeVisible();
});

test('a pickup closes the dialog for another truck', async ({ page, stack }) => {
  const shipment = await createNoShowShipment(stack);
  await openOrder(page, shipment);
  await getButton(page, /^Find another truck/).click();

  await shipment.carrier.api.recordPickup({ params: shipment.params });

  await expectHeading(page, 'Picked up');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("a release shows the carrier's reason in place of the driver", async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await openOrder(page, shipment);
  await expect(getCard(page, 'Driver and vehicle')).toBeVisible();

  await releaseShipment(shipment);

  await expect(
    page.getByRole('status').getByText(`Reason: ${REASON}`, { exact: true }),
  ).toBeInViewport();
  await expect(getCard(page, 'Driver and vehicle')).toHaveCount(0);
});

test("the inbox has the reason of operations' cancellation", async ({ page, stack }) => {
  const { shipper, params } = await createMatchedShipment(stack);
  await createOperationsClient(stack).cancelOrderForOperations({
    params,
    body: { reason: REASON },
  });

  await openSignedIn(page, shipper, '/inbox');

  await expect(getButton(page, 'We cancelled this order')).toContainText(REASON);
});
