import {
  createOperationsClient,
  createSettledShipment,
  DEFAULT_INVOICE_TITLE,
  requestInvoice,
} from '@coldchain/dev-server';
import { formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import {
  getButton,
  getCard,
  getChoice,
  getField,
  getText,
  openOrder,
  openSignedIn,
} from './support/app';
import { test } from './support/fixtures';
import { fillRequestForMonth, submitRequest } from './support/invoices';
import { blockApiRequests, dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';

const OTHER_TITLE = { title: 'Other Foods', taxId: '91350203M0001QKT19' };
const CORRECTED_TAX_ID = '91310000MA1FL0000X';

async function createRejectedInvoice(stack) {
  const { shipper, order } = await createSettledShipment(stack);
  const invoice = await requestInvoice(shipper, [order.id]);
  await createOperationsClient(stack).rejectInvoice({
    params: { invoiceId: invoice.id },
    body: { reason: 'Wrong tax ID' },
  });
  return { shipper, order, invoice };
}

/** Presses Request again on a rejection that is older than a request with another title and email. */
async function repeatOlderRejection(page, stack) {
  const { shipper, invoice } = await createRejectedInvoice(stack);
  const { order } = await createSettledShipment(stack, { shipper });
  const { id: titleId } = await shipper.api.createInvoiceTitle({ body: OTHER_TITLE });
  await shipper.api.requestInvoice({
    body: { titleId, email: 'other@example.com', orderIds: [order.id] },
  });
  await openSignedIn(page, shipper, `/invoices/${invoice.id}`);
  await getButton(page, 'Request again').click();
  return invoice;
}

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test("Request again takes the rejected request's title and email", async ({ page, stack }) => {
  const invoice = await repeatOlderRejection(page, stack);

  await expect(getChoice(page, invoice.title)).toBeChecked();
  await expect(getField(page, 'Receiving email')).toHaveValue(invoice.email);
});

test('the selected title stays selected when its tax ID is corrected', async ({ page, stack }) => {
  await repeatOlderRejection(page, stack);

  await getButton(page, 'Edit title').click();
  await getField(page, 'Tax ID').fill(CORRECTED_TAX_ID);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText(CORRECTED_TAX_ID);
});

test('a rejection that was requested again links to the new request', async ({ page, stack }) => {
  const { shipper, order, invoice } = await createRejectedInvoice(stack);
  await openSignedIn(page, shipper, `/invoices/${invoice.id}`);
  await expect(getButton(page, 'Request again')).toBeEnabled();

  await requestInvoice(shipper, [order.id]);

  await expect(getButton(page, 'Request again')).toBeHidden();
  await getButton(page, 'View new request').click();
  await expect(getCard(page, 'Invoice')).toContainText('Submitted');
});

test('an order that another device invoices stops offering a request', async ({ page, stack }) => {
  const { shipper, order: first } = await createSettledShipment(stack);
  const { order: second } = await createSettledShipment(stack, { shipper });
  // Only the order with the lowest id gets an `order` event.
  await openOrder(page, { shipper, order: first.id > second.id ? first : second });
  await expect(getButton(page, 'Request Invoice')).toBeEnabled();

  await requestInvoice(shipper, [first.id, second.id]);

  await expect(getButton(page, 'View Invoice')).toBeVisible();
});

test('the form says when a selected order was invoiced elsewhere', async ({ page, stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await fillRequestForMonth(page, shipper);

  await requestInvoice(shipper, [order.id]);

  await expect(getText(page, '1 selected order is no longer available')).toBeVisible();
});

test('the confirmation shows the buyer, the email and the amount', async ({ page, stack }) => {
  const { shipper, order } = await createSettledShipment(stack);
  await fillRequestForMonth(page, shipper);

  await getButton(page, 'Submit request').click();

  const { title, taxId } = DEFAULT_INVOICE_TITLE;
  for (const text of [title, taxId, 'finance@example.com', formatYuan(order.finalFen)]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
});

test('a title that another device edits during the confirmation is refused', async ({
  page,
  stack,
}) => {
  const { shipper } = await createSettledShipment(stack);
  const { id: titleId } = await fillRequestForMonth(page, shipper);
  await getButton(page, 'Submit request').click();

  await shipper.api.updateInvoiceTitle({ params: { titleId }, body: OTHER_TITLE });
  await getButton(page, 'Confirm and submit').click();

  await expect(getText(page, 'Not submitted: this title was edited')).toBeVisible();
});

test('no other title replaces one that another device deletes', async ({ page, stack }) => {
  const { shipper } = await createSettledShipment(stack);
  const { id: titleId } = await fillRequestForMonth(page, shipper);
  await getButton(page, 'Submit request').click();

  await shipper.api.createInvoiceTitle({ body: OTHER_TITLE });
  await shipper.api.deleteInvoiceTitle({ params: { titleId } });
  await getButton(page, 'Keep editing').click();

  await expect(getChoice(page, OTHER_TITLE.title)).not.toBeChecked();
});

test('a request whose reply is lost shows as submitted', async ({ page, stack }) => {
  await fillRequestForMonth(page, (await createSettledShipment(stack)).shipper);
  await dropNextReply(page, 'POST', '**/v1/invoices');

  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText('Submitted');
});

test('a request with an unknown outcome is found when the server answers again', async ({
  page,
  stack,
}) => {
  await fillRequestForMonth(page, (await createSettledShipment(stack)).shipper);
  await blockApiRequests(page);
  await dropNextReply(page, 'POST', '**/v1/invoices');
  await submitRequest(page);
  await expect(getText(page, 'this may have gone through')).toBeVisible();

  await page.unrouteAll();

  await expect(getCard(page, 'Invoice')).toContainText('Submitted');
});

test('a request that never arrived says so when the server answers again', async ({
  page,
  stack,
}) => {
  await fillRequestForMonth(page, (await createSettledShipment(stack)).shipper);
  await blockApiRequests(page);
  await submitRequest(page);
  await expect(getText(page, 'this may have gone through')).toBeVisible();

  await page.unrouteAll();

  await expect(getText(page, 'The request did not arrive')).toBeVisible();
});
