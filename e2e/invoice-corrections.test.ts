import {
  buildInvoiceRequest,
  createOperationsClient,
  createSettledShipment,
  issueInvoice,
  requestInvoice,
  reverseInvoice,
} from '@coldchain/dev-server';
import { formatYuan } from '@coldchain/domain';
import { expect } from '@playwright/test';

import { getButton, getCard, getChoice, getField, getText, openSignedIn } from './support/app';
import { test } from './support/fixtures';
import { fillRequestForMonth, submitRequest } from './support/invoices';
import { dropNextReply, FAILED_REQUEST_PATTERN } from './support/network';
import { downloadSharedFile } from './support/shared-files';

async function openSubmittedInvoice(page, stack) {
  const { shipper, order } = await createSettledShipment(stack);
  const invoice = await requestInvoice(shipper, [order.id]);
  await openSignedIn(page, shipper, `/invoices/${invoice.id}`);
  return invoice;
}

async function saveTitle(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
});

test('an issued invoice shows its number and tax, and shares its XML', async ({ page, stack }) => {
  const request = await openSubmittedInvoice(page, stack);

  const { number, taxFen } = await issueInvoice(createOperationsClient(stack), request);

  await expect(getCard(page, 'Invoice')).toContainText(number);
  await expect(getCard(page, 'Invoice')).toContainText(formatYuan(taxFen));
  const { name, content } = await downloadSharedFile(page, 'Open or share XML');
  expect(name).toMatch(new RegExp(`^invoice-${number}-.*\\.xml$`));
  expect(content.toString()).toContain(number);
});

test('an invoice is redone as a special one with a bank account', async ({ page, stack }) => {
  const operations = createOperationsClient(stack);
  const invoice = await issueInvoice(operations, await openSubmittedInvoice(page, stack));
  await getButton(page, 'Redo invoice').click();
  await getChoice(page, 'Wrong invoice type').click();
  await getButton(page, 'Ask to redo').click();
  await expect(getCard(page, 'Invoice')).toContainText('Reversal under review');

  const { redLetterNumber } = await reverseInvoice(operations, invoice);
  await expect(getCard(page, 'Red-letter invoice')).toContainText(redLetterNumber);
  await getButton(page, 'Request again').click();
  await getChoice(page, 'Special VAT').click();
  await getButton(page, 'Edit title').click();
  await getButton(page, 'Add address and bank').click();
  await getField(page, 'Account number').fill('3100 6600 0000 0001');
  await saveTitle(page);
  await submitRequest(page);

  await expect(getCard(page, 'Invoice')).toContainText(/Submitted.*Special VAT.*3100660000000001/);
});

test("a person's title gets an ordinary invoice", async ({ page, stack }) => {
  await fillRequestForMonth(page, (await createSettledShipment(stack)).shipper);
  await getChoice(page, 'Special VAT').click();

  await getButton(page, 'Add title').click();
  await getChoice(page, 'Person').click();
  await getField(page, 'Invoice title').fill('个人');
  await saveTitle(page);

  await expect(getText(page, 'A person cannot get a special')).toBeVisible();
  await submitRequest(page);
  await expect(getCard(page, 'Invoice')).toContainText(/Ordinary.*个人/);
});

test('a failed email is sent once to a corrected address, although the reply is lost', async ({
  page,
  stack,
}) => {
  const { shipper, order } = await createSettledShipment(stack);
  const body = {
    ...(await buildInvoiceRequest(shipper, [order.id])),
    email: 'finance@example.invalid',
  };
  const invoice = await issueInvoice(
    createOperationsClient(stack),
    await shipper.api.requestInvoice({ body }),
  );
  await stack.server.worker.drain();
  await openSignedIn(page, shipper, `/invoices/${invoice.id}`);
  await expect(getCard(page, 'Email')).toContainText('Not sent to finance@example.invalid');
  await dropNextReply(page, 'POST', '**/v1/invoices/*/emails');

  await getButton(page, 'Send again').click();
  await getField(page, 'Receiving email').fill('finance@example.com');
  await getButton(page, /^Send$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await stack.server.worker.drain();

  await expect(getCard(page, 'Email')).toContainText('Sent to finance@example.com');
  expect(stack.emailSender.outbox).toHaveLength(1);
});

test('a withdrawn request can be made again', async ({ page, stack }) => {
  await openSubmittedInvoice(page, stack);

  await getButton(page, 'Withdraw request').click();
  await getButton(page, /^Withdraw$/).click();

  await expect(getCard(page, 'Invoice')).toContainText('Withdrawn');
  await expect(getButton(page, 'Request again')).toBeEnabled();
});

test('a withdrawal that the issue precedes says so', async ({ page, stack }) => {
  const invoice = await openSubmittedInvoice(page, stack);
  await getButton(page, 'Withdraw request').click();

  await issueInvoice(createOperationsClient(stack), invoice);
  await getButton(page, /^Withdraw$/).click();

  await expect(getText(page, 'Not withdrawn')).toBeVisible();
});

test('without email on the server, an issued invoice offers none', async ({ page, stack }) => {
  await page.route('**/v1/invoice-options', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { isEmailEnabled: false } }),
  );
  const optionsLoaded = page.waitForResponse('**/v1/invoice-options');
  const invoice = await openSubmittedInvoice(page, stack);
  await optionsLoaded;

  await issueInvoice(createOperationsClient(stack), invoice);

  await expect(getCard(page, 'Files')).toBeVisible();
  await expect(getCard(page, 'Email')).toBeHidden();
});
