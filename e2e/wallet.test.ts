import { createSettledShipment, createUnloadedShipment } from '@coldchain/dev-server';
import { formatYuan, getChinaMonth } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { readWorkbook } from '../apps/server/test/support/files';
import { getButton, getCard, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { downloadSharedFile } from './support/shared-files';

test('the monthly statement and its .xlsx file total the payments', async ({ page, stack }) => {
  const { shipper, order: first } = await createSettledShipment(stack);
  const { order: second } = await createSettledShipment(stack, { shipper, receiptReturn: true });
  const expectedFen = first.finalFen + second.finalFen;
  await openSignedIn(page, shipper, '/wallet');

  await getButton(page, 'Statement').click();
  const file = await downloadSharedFile(page, 'Share as Excel file');

  await expect(getCard(page, 'Payments and refunds')).toContainText(formatYuan(expectedFen));
  expect(file.name).toBe(`statement-${getChinaMonth(stack.clock.now())}.xlsx`);
  expect((await readWorkbook(file.content))[0]).toMatchObject([
    { Order: first.number },
    { Order: second.number },
    { Order: 'Total', 'Net paid': expectedFen / 100 },
  ]);
});

test('the payment history explains a refund', async ({ page, stack }) => {
  const { shipper, params } = await createUnloadedShipment(stack);
  const payment = await shipper.api.startPayment({ params });
  await stack.paymentGateway.approvePayment(payment.providerRef, 12_300);
  await shipper.api.confirmPayment({ params: { paymentId: payment.id } });
  await openSignedIn(page, shipper, '/wallet');

  await getButton(page, 'Payments').click();

  await expect(getButton(page, '¥123.00')).toContainText(/Refunded.*amount paid did not match/);
});
