import {
  createSettledShipment,
  createUnloadedShipment,
  DEFAULT_SIGNER,
  uploadReceipt,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { getButton, getCard, openOrder } from './support/app';
import { test } from './support/fixtures';
import { downloadSharedFile } from './support/shared-files';

test("acceptance 9: a settled order's E-Receipt shows the signed image and the signer", async ({
  page,
  stack,
}) => {
  const shipment = await createSettledShipment(stack);
  const { imageWidth } = await uploadReceipt(shipment, { notes: '外箱破损 2 件' });
  await openOrder(page, shipment);

  await getButton(page, 'View E-Receipt').click();

  const card = getCard(page, 'Delivery · Hangzhou');
  await expect(card.getByAltText('Signed receipt')).toHaveJSProperty('naturalWidth', imageWidth);
  await expect(card).toContainText(DEFAULT_SIGNER);
  await expect(card).toContainText('外箱破损 2 件');
});

test('a receipt can be shared before payment', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await openOrder(page, shipment);
  await uploadReceipt(shipment);

  await getButton(page, 'View E-Receipt').click();
  const file = await downloadSharedFile(page, 'Share');

  expect(file.name).toBe(`${shipment.order.number}-receipt-1.pdf`);
  expect(file.content.toString('ascii', 0, 4)).toBe('%PDF');
});

test('a consignee can share the receipt', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await uploadReceipt(shipment);
  const params = { ...shipment.params, seq: 1 };
  const { token } = await shipment.shipper.api.createTrackingLink({ params });
  await page.goto(`/track/${token}`);

  const file = await downloadSharedFile(page, 'Share');

  expect(file.content.toString('ascii', 0, 4)).toBe('%PDF');
});
