import {
  createShipmentInTransit,
  createUnloadedShipment,
  unloadShipment,
  uploadReceipt,
} from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { expectHeading, getButton, getCard, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { getMessageBanner, openSynced } from './support/notifications';

const NOTES = '全部化冻，少 40 件，拒收';
const REFUSAL = { outcome: 'refused', pieces: 160, notes: NOTES };

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('a note that follows the unloading notifies and leads Order Detail', async ({
    page,
    stack,
  }) => {
    const shipment = await createUnloadedShipment(stack);
    await openSynced(page, shipment.shipper, `/orders/${shipment.order.id}`);

    await uploadReceipt(shipment, { notes: NOTES });

    await expect(getText(page, `${shipment.order.number} · 回单注明异常：${NOTES}`)).toBeVisible();
    await expect(page.getByRole('alert').filter({ hasText: NOTES })).toBeInViewport();
    await expectHeading(page, '签收异常');
    await expect(getButton(page, '申请理赔')).toBeInViewport();
    await expect(page.locator('body')).not.toContainText(/已送达|请支付运费|完好/);
  });
});

test('both messages report a refusal that precedes the unloading', async ({ page, stack }) => {
  const shipment = await createShipmentInTransit(stack);
  await shipment.carrier.api.recordArrival({ params: { ...shipment.params, seq: 1 } });
  await openSynced(page, shipment.shipper, '/inbox');

  await uploadReceipt(shipment, REFUSAL);
  await unloadShipment(shipment);

  await expect(getMessageBanner(page)).toContainText('Goods refused · 160 pieces');
  await expect(getButton(page, 'Goods unloaded')).toContainText('A receipt reports an exception');
});

test('goods are called delivered once their receipt is intact', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await openSynced(page, shipment.shipper, `/orders/${shipment.order.id}`);
  await expect(getText(page, 'The carrier has yet to upload a receipt')).toBeVisible();

  await uploadReceipt(shipment, { outcome: 'intact' });

  await expect(getText(page, 'Delivered and signed for')).toBeVisible();
});

test('Home leads from an exception to its receipt', async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await uploadReceipt(shipment, REFUSAL);
  await openSignedIn(page, shipment.shipper);

  await getButton(page, 'Delivery exceptions').click();
  await expectHeading(page, 'Orders');
  await getButton(page, 'Goods refused').click();
  await getButton(page, 'Check receipt').click();

  await expect(getCard(page, 'Delivery · Hangzhou')).toContainText(`160 pieces${NOTES}`);
});

test("the consignee's page leads with the exception", async ({ page, stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await uploadReceipt(shipment, REFUSAL);
  const params = { ...shipment.params, seq: 1 };
  const { token } = await shipment.shipper.api.createTrackingLink({ params });

  await page.goto(`/track/${token}`);

  await expectHeading(page, 'Delivery exception');
  await expect(getText(page, `Goods refused · 160 pieces: ${NOTES}`)).toBeInViewport();
});
