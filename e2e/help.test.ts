import {
  createMatchedShipment,
  createOperationsClient,
  SAMPLE_OPERATOR,
  seedOperator,
} from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getText, openOrder } from './support/app';
import { test } from './support/fixtures';

test("a cancelled order leads to the operator's phone and the number to quote", async ({
  page,
  stack,
}) => {
  await seedOperator(stack);
  const shipment = await createMatchedShipment(stack);
  await shipment.shipper.api.cancelOrder({ params: shipment.params });
  await openOrder(page, shipment);

  await getButton(page, 'Help and support').click();

  await expect(getCard(page, 'Customer service')).toContainText(SAMPLE_OPERATOR.phone);
  await expect(getCard(page, 'Quote this order number')).toContainText(shipment.order.number);
  await expect(getButton(page, 'Call customer service')).toBeVisible();
});

test('without an operator, Help says so and offers no call', async ({ page }) => {
  await page.goto('/me');

  await getButton(page, 'Help and support').click();

  await expect(getText(page, 'No customer service number yet')).toBeVisible();
  await expect(getButton(page, 'Call customer service')).toBeHidden();
});

test('the terms follow the config', async ({ page, stack }) => {
  await createOperationsClient(stack).setConfigOverride({
    body: {
      claims: { windowDays: 10, overdueHours: 36, freightMultiple: 5 },
      accountTerms: { ...DEFAULT_CONFIG.accountTerms, pauseAfterDays: 15 },
    },
  });

  await page.goto('/help');

  await expect(getCard(page, 'Terms')).toContainText(/5 times.*10 days.*36 hours.*15 days/);
});
