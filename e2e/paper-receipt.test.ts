import {
  buildAddress,
  CITY_CODES,
  createUnloadedShipment,
  SAMPLE_MAILING,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getField, getText, openOrder } from './support/app';
import { goToNextStep, openDraft, submitOrder } from './support/booking';
import { test } from './support/fixtures';
import { getMessageBanner, openSynced } from './support/notifications';

const OFFICE = buildAddress(CITY_CODES.beijing, { text: '财务部 801 室' });

test('a mailing address goes from the booking to the order and to Book again', async ({
  page,
  stack,
}) => {
  const shipper = await signInShipper(stack);
  await shipper.api.createAddress({ body: { ...OFFICE, label: 'Head office' } });
  await openDraft(page, { shipper, path: '/book/extras', receiptReturn: true });

  await getButton(page, 'Change mailing address').click();
  await getButton(page, 'Head office').click();
  await goToNextStep(page, 'Coupon');
  await goToNextStep(page, 'Quote summary');
  await submitOrder(page, shipper);
  await expect(getCard(page, 'Paper receipt')).toContainText(OFFICE.text);
  await getButton(page, 'Book again').click();

  await expect(getButton(page, 'Extra services')).toContainText(`Mailed to Beijing ${OFFICE.text}`);
});

test('the mailing address changes on the order', async ({ page, stack }) => {
  await openOrder(
    page,
    await createUnloadedShipment(stack, { receiptReturn: true, mailingAddress: OFFICE }),
  );

  await getButton(page, 'Change mailing address').click();
  await getField(page, 'Street address').fill('财务部 902 室');
  await getButton(page, /^Save$/).click();
  await getButton(page, 'Use this address').click();

  await expectHeading(page, 'Order detail');
  await expect(getCard(page, 'Paper receipt')).toContainText('财务部 902 室');
});

test('a mailing notifies, and its tracking number can be copied', async ({
  page,
  context,
  stack,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { shipper, carrier, params } = await createUnloadedShipment(stack, { receiptReturn: true });
  await openSynced(page, shipper, `/orders/${params.orderId}`);
  const { trackingNumber } = SAMPLE_MAILING;

  await carrier.api.mailPaperReceipt({ params, body: SAMPLE_MAILING });
  await expect(getMessageBanner(page)).toContainText(trackingNumber);
  await getButton(page, `Copy ${trackingNumber}`).click();

  await expect(getText(page, `Copied ${trackingNumber}`)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(trackingNumber);
});

test('the shipper confirms that the paper receipt arrived', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack, { receiptReturn: true });
  await shipment.carrier.api.mailPaperReceipt({ params: shipment.params, body: SAMPLE_MAILING });
  await openOrder(page, shipment);

  await getButton(page, 'I have received it').click();
  await getButton(page, 'Confirm arrival').click();

  await expect(getCard(page, 'Paper receipt')).toContainText('Received');
});
