import { createCarrier, registerVehicle, signInShipper } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getField, getText } from './support/app';
import { goToNextStep, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';

test('a volume that no truck holds is refused at its field', async ({ page }) => {
  await openDraft(page, { path: '/book/goods' });

  await getField(page, 'Volume').fill('1,000');
  await expect(page.getByRole('alert')).toHaveText(
    'The largest truck holds 90 m³. Split this into 12 orders.',
  );
  await getButton(page, 'Next').click();

  await expectHeading(page, 'Goods');
});

test('a weight that no truck carries gets advice, and she can go on', async ({ page }) => {
  await openDraft(page, { path: '/book/goods' });

  await getField(page, 'Weight').fill('49,000');

  await expect(getText(page, 'Consider splitting this into 2 orders')).toBeVisible();
  await goToNextStep(page, 'Vehicle length');
});

test('a 5.2 m truck takes her 4.2 m order', async ({ page, stack }) => {
  const shipper = await signInShipper(stack);
  const carrier = await createCarrier(stack);
  const { plate } = await registerVehicle(carrier, { lengthM: 5.2, payloadKg: 3000, volumeM3: 22 });
  await openDraft(page, { shipper, weightKg: '1000' });
  await submitOrder(page, shipper);
  await stack.server.worker.drain();

  const [offer] = (await carrier.api.listOffers({ query: {} })).items;
  await carrier.api.acceptOffer({ params: { offerId: offer.id } });

  await expect(getText(page, plate).first()).toBeVisible();
});
