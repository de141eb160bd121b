import {
  cloneSettledOrder,
  createOperationsClient,
  createSettledShipment,
  DEFAULT_INVOICE_TITLE,
  issueInvoice,
  requestInvoice,
} from '@coldchain/dev-server';
import { addMs, formatYuan, getChinaMonth, getMonthRange, HOUR } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getField, getText, openOrder, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { fillRequestForMonth, getCheckbox, submitRequest } from './support/invoices';
import { downloadSharedFile } from './support/shared-files';

test('acceptance 10: two invoiced orders show as submitted and can no longer be selected', async ({
  page,
  stack,
}) => {
  const { shipper, order: first } = await createSettledShipment(stack);
  const { order: second } = await createSettledShipment(stack, { shipper, receiptReturn: true });
  await openSignedIn(page, shipper, '/wallet');
  await getButton(page, 'Invoices').click();
  await getButton(page, 'Request Invoice').click();

  await getCheckbox(page, first.number).click();
  await getCheckbox(page, second.number).click();
  await getButton(page, 'Add title').click();
  await getField(page, 'Invoice title').fill(DEFAULT_INVOICE_TITLE.title);
  await getField(page, 'Tax ID').fill(DEFAULT_INVOICE_TITLE.taxId);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Receiving email').pressSequentially('finance@example.com');
  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText('Submitted');
  await getButton(page, 'Back').click();
  await expect(getButton(page, formatYuan(first.finalFen + second.finalFen))).toContainText(
    'Submitted',
  );
  await getButton(page, 'Request Invoice').click();
  await expect(getText(page, 'No orders to invoice')).toBeVisible();
});

test('"Select all of this month" invoices a thousand orders and none of last month', async ({
  page,
  stack,
}) => {
  const monthEnd = getMonthRange(getChinaMonth(stack.clock.now())).end;
  await stack.clock.setTime(addMs(monthEnd, -HOUR));
  const { shipper } = await createSettledShipment(stack);
  await stack.advanceTime(HOUR);
  const { order } = await createSettledShipment(stack, { shipper });
  await cloneSettledOrder(stack, order.id, 999);

  await fillRequestForMonth(page, shipper);
  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText(formatYuan(1000 * order.finalFen));
  expect(await shipper.api.listInvoiceableMonths()).toMatchObject([{ orderCount: 1 }]);
});

test('a request cannot be submitted offline', async ({ page, context, stack }) => {
  await fillRequestForMonth(page, (await createSettledShipment(stack)).shipper);

  await context.setOffline(true);

  await expect(getText(page, 'Reconnect to continue')).toBeVisible();
  await expect(getButton(page, 'Submit request')).toBeDisabled();
});

test('a rejected request shows its reason and can be made again', async ({ page, stack }) => {
  const shipment = await createSettledShipment(stack);
  const { api } = shipment.shipper;
  await api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  await openOrder(page, shipment);
  await getButton(page, 'Request Invoice').click();
  await getField(page, 'Receiving email').fill('finance@example.com');
  await submitRequest(page);
  await expect(getCard(page, 'Invoice')).toContainText('Submitted');

  await createOperationsClient(stack).rejectInvoice({
    params: { invoiceId: (await api.getOrder(shipment)).invoiceId },
    body: { reason: 'The title is incomplete' },
  });
  await expect(getCard(page, 'Invoice')).toContainText('The title is incomplete');
  await getButton(page, 'Request again').click();
  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText('Submitted');
});

test("an order offers its invoice's PDF once it is issued", async ({ page, stack }) => {
  const shipment = await createSettledShipment(stack);
  const invoice = await requestInvoice(shipment.shipper, [shipment.order.id]);
  await openOrder(page, shipment);
  await expect(getButton(page, 'View Invoice')).toContainText('Submitted');

  await issueInvoice(createOperationsClient(stack), invoice);

  const { content } = await downloadSharedFile(page, 'Open PDF');
  expect(content.toString('ascii', 0, 5)).toBe('%PDF-');
});
