import { createShipmentInTransit, reportReadings } from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getField, openOrder } from './support/app';
import { test } from './support/fixtures';
import { getAlertBanner, reportExcursion } from './support/notifications';

async function openAlertedOrder(page, stack) {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  await openOrder(page, shipment);
  await expect(getAlertBanner(page)).toBeVisible();
  return shipment;
}

test('an alert is acknowledged with a note', async ({ page, stack }) => {
  await openAlertedOrder(page, stack);

  await getButton(page, 'Acknowledge').click();
  await getField(page, 'Action taken').fill('Called the driver');
  await getButton(page.getByRole('dialog'), 'Acknowledge').click();

  await expect(getCard(page, '1 alert acknowledged')).toContainText('Called the driver');
  await expect(getAlertBanner(page)).toBeHidden();
});

test('an alert that arrives while the dialog is open stays open', async ({ page, stack }) => {
  const shipment = await openAlertedOrder(page, stack);
  await getButton(page, 'Acknowledge').click();

  await reportReadings(stack, shipment, [[12, -5]]);
  await expect(getCard(page, '2 alerts need you')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Acknowledge').click();

  await expect(getCard(page, '1 alert needs you')).toContainText('Getting worse');
});

test('a long list shows the newest three alerts until it is expanded', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await reportExcursion(stack, shipment);
  for (let index = 1; index < 20; index += 1) {
    await reportReadings(stack, shipment, [[11 + index, -12 + 3 * index]]);
  }
  await openOrder(page, shipment);
  const items = getCard(page, '20 alerts need you').getByRole('listitem');
  await expect(items).toHaveText([/45\.0°C/, /42\.0°C/, /39\.0°C/]);

  await getButton(page, 'Show all 20').click();

  await expect(items).toHaveCount(20);
});

test('an alert from late readings says so', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await stack.advanceTime(40 * MINUTE);
  await reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
    [40, -20],
  ]);

  await openOrder(page, shipment);

  await expect(getCard(page, '1 alert needs you')).toContainText('readings that arrived late');
});
