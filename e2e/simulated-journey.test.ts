import { expect } from '@playwright/test';

import {
  completeCheckout,
  expectHeading,
  getButton,
  getCard,
  getText,
  submitSignIn,
} from './support/app';
import { enterDedicatedOrder } from './support/booking';
import { devServerTest as test } from './support/fixtures';

/** Presses Advance on the control page until the app shows `status`. */
function advanceTripUntil(page, controlPage, status) {
  return expect(async () => {
    const advanceButton = getButton(controlPage, 'Advance');
    if (await advanceButton.isVisible()) await advanceButton.click({ timeout: 2000 });
    await expect(page.getByRole('heading', { name: status })).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

test('a new user books, tracks and pays for a trip that the simulated fleet drives', async ({
  page,
  context,
  stack,
}) => {
  await page.goto('/sign-in');
  await submitSignIn(page, stack, '13800000000');
  await getButton(page, 'Claim').click();
  await enterDedicatedOrder(page, ['Shanghai', 'Suzhou', 'Nanjing', 'Hefei']);
  await getButton(page, 'Submit').click();
  await expect(getCard(page, 'Driver and vehicle')).toBeVisible();

  const controlPage = await context.newPage();
  await controlPage.goto('/dev');
  await advanceTripUntil(page, controlPage, 'In transit');
  await expect(getCard(page, 'Temperature')).toContainText('In range');
  const marker = page.getByTestId('vehicle-marker');
  const initialTransform = await marker.getAttribute('transform');
  await expect(marker).not.toHaveAttribute('transform', initialTransform);

  await getButton(controlPage, 'Warm').click();
  await expect(getCard(page, 'Temperature')).toContainText('Out of range');
  await getButton(controlPage, 'Skip 11 minutes').click();
  await expect(getText(page, 'Temperature alert').first()).toBeVisible();

  await advanceTripUntil(page, controlPage, 'Unloaded');
  await getButton(page, /^Pay ¥/).click();
  await completeCheckout(page, 'Approve');
  await expectHeading(page, 'Settled');
});
