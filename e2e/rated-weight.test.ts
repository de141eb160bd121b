import { createOperationsClient, proposeWeight, signInShipper } from '@coldchain/dev-server';
import { DEFAULT_CONFIG } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { createChangeableShipment, SHARED_LOAD } from '../apps/server/test/support/order-changes';
import { getButton, getCard, getField, getText, openOrder } from './support/app';
import { openDraft, setLegDistance, submitOrder } from './support/booking';
import { test } from './support/fixtures';

const BULKY_DRAFT = { serviceType: 'consolidated', weightKg: '80', volumeM3: '30' };

test('the goods step gives the reason for the rated weight as she types', async ({ page }) => {
  await openDraft(page, { ...BULKY_DRAFT, path: '/book/goods' });
  await expect(getText(page, 'By volume, at 333 kg per m³')).toBeVisible();

  await getField(page, 'Volume').fill('0.5');
  await expect(getText(page, "The line's minimum weight")).toBeVisible();

  await getField(page, 'Weight').fill('450');
  await expect(getText(page, 'The actual weight')).toBeVisible();
});

test('the summary and the order show the rated weight with its price', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const pricePattern = /Rated weight9.99 tBy volume.*Freight¥2,297.70/;
  setLegDistance(stack, 200);
  await openDraft(page, { ...BULKY_DRAFT, shipper });
  await expect(getCard(page, 'Price')).toContainText(pricePattern);

  await submitOrder(page, shipper);

  await expect(getCard(page, 'Price')).toContainText(pricePattern);
});

test('a lower weight is rated no lower than its volume', async ({ page, stack }) => {
  const shipment = await createChangeableShipment(stack, SHARED_LOAD);
  await proposeWeight(shipment, 500);
  await openOrder(page, shipment);

  await getButton(page, 'Review').click();

  await expect(page.getByRole('dialog')).toContainText(/Rated weight1 t →\s666 kgBy volume/);
});

test('a minimum freight is named where it applies', async ({ page, stack }) => {
  const rates = { ...DEFAULT_CONFIG.rates, minFreightFen: { dedicated: 30_000 } };
  await createOperationsClient(stack).setConfigOverride({ body: { rates } });
  setLegDistance(stack, 20);

  await openDraft(page);

  await expect(getCard(page, 'Price')).toContainText(
    "¥300.00Raised to this service's minimum freight",
  );
});
