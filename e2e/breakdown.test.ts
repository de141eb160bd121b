import {
  bookOrder,
  closeShipment,
  createMatchedShipment,
  createShipmentInTransit,
  registerVehicle,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getText, openOrder } from './support/app';
import { devServerTest, test } from './support/fixtures';

const getTruckItems = (page) =>
  page.getByRole('list', { name: 'Trucks on this order' }).getByRole('listitem');

devServerTest('a spare truck takes over after a breakdown', async ({ page, context, stack }) => {
  const shipper = await signInShipper(stack);
  await openOrder(page, { shipper, order: await bookOrder(stack, shipper) });
  const controlPage = await context.newPage();
  await controlPage.goto('/dev');
  await getButton(controlPage, 'Advance').click();
  await expect(getCard(page, 'Temperature')).toContainText('In range');

  await getButton(controlPage, 'Break down').click();
  await expect(getCard(page, 'Temperature')).toContainText('Out of range');
  await getButton(controlPage, 'Send spare truck').click();

  await expect(getText(page, /^Transferred to truck 试S/)).toBeVisible();
  await expect(getCard(page, 'Driver and vehicle')).toContainText('试S');
  await expect(getTruckItems(page)).toHaveText([
    /试A.*The refrigeration unit failed/,
    /试S.*Since/,
  ]);
  await expect(getCard(page, 'Temperature')).toContainText('In range');
  await expect(getCard(page, 'Temperature')).not.toContainText('Out of range');
});

test('a new driver appears on an open order', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const { plate, driverName } = shipment.order;
  await openOrder(page, shipment);
  await expect(getCard(page, 'Driver and vehicle')).toContainText(driverName);

  await registerVehicle(shipment.carrier, { plate, driverName: '替班司机' });

  await expect(getCard(page, 'Driver and vehicle')).toContainText('替班司机');
});

test('the timeline keeps a truck that gave the order back', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await shipment.carrier.api.releaseOrder({ params: shipment.params, body: { reason: '爆胎' } });

  await openOrder(page, shipment);

  await expect(getTruckItems(page)).toHaveText([/Given back by the carrier: 爆胎/]);
});

test('lost goods are never called delivered or unloaded', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await closeShipment(stack, shipment, { outcome: 'lost' });

  await openOrder(page, shipment);

  await expectHeading(page, 'Goods lost');
  await expect(getText(page, /delivered|unloaded/i)).toHaveCount(0);
});

test('the timeline of a trip closed before departure omits In transit', async ({ page, stack }) => {
  const shipment = await createMatchedShipment(stack);
  await shipment.carrier.api.recordPickup({ params: shipment.params });
  await closeShipment(stack, shipment, { outcome: 'delivered' });

  await openOrder(page, shipment);

  await expect(getCard(page, 'Timeline').getByRole('listitem')).toHaveText([
    /Finding a truck/,
    /Matched/,
    /Picked up/,
    /Unloaded/,
    /Settled/,
  ]);
});
