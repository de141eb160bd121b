import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';

async function createLateUnloading(stack) {
  const shipment = await createShipmentInTransit(stack);
  const readings = [0, 10, 20, 30, 45, 60].map((minute) => [minute, minute > 20 ? 5 : -20]);
  await reportReadings(stack, shipment, readings);
  await shipment.carrier.api.recordUnloading({
    params: { ...shipment.params, seq: 1 },
    body: { at: addMs(shipment.order.pickedUpAt, 20 * MINUTE) },
  });
  await stack.server.worker.drain();
  return shipment;
}

test('Order Detail shows a step that was reported late', async ({ page, stack }) => {
  await openOrder(page, await createLateUnloading(stack));

  await expect(page.getByText(/Unloading at .* was reported 40 min late/)).toBeVisible();
});

test('the Temperature screen shows what a late unloading excluded', async ({ page, stack }) => {
  const { shipper, order } = await createLateUnloading(stack);

  await openSignedIn(page, shipper, `/orders/${order.id}/temperature`);

  await expect(page.getByText('between the unloading and its report: 3, peak 5.0°C')).toBeVisible();
  await expect(page.getByText('Readings after the unloading time')).toBeVisible();
});

test('an open alert that a late unloading precedes is shown as revised', async ({
  page,
  stack,
}) => {
  await openOrder(page, await createLateUnloading(stack));

  await expect(page.getByRole('group', { name: /alerts? needs? you/ })).toContainText(
    'Revised: the carrier later reported',
  );
});
