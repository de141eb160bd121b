import { createUnloadedShipment } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getText } from './support/app';
import { test } from './support/fixtures';

/** Resolves with the app's link to the order. */
async function submitAppCheckout(page, stack, buttonName) {
  const { shipper, params } = await createUnloadedShipment(stack);
  const { appPayUrl } = await shipper.api.startPayment({ params });

  await page.goto(appPayUrl);
  await expect(getText(page, '¥')).toBeVisible();
  await getButton(page, buttonName).click();
  return `coldchain://orders/${params.orderId}`;
}

for (const buttonName of ['Approve', 'Cancel']) {
  test(`${buttonName} in the phone app's checkout opens the order in the app`, async ({
    page,
    stack,
  }) => {
    const appRequest = page.waitForRequest(/^coldchain:/);

    const orderLink = await submitAppCheckout(page, stack, buttonName);

    expect((await appRequest).url()).toBe(orderLink);
  });
}

test('a browser that does not open the app shows a link to the order', async ({ page, stack }) => {
  const orderLink = await submitAppCheckout(page, stack, 'Approve');

  await expect(page.getByRole('link', { name: 'View order' })).toHaveAttribute('href', orderLink);
});
