import {
  createOperationsClient,
  createSettledShipment,
  requestInvoice,
  signInShipper,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { readBytes } from '../support/files';
import { expectErrorCode, test } from '../support/fixtures';
import { listMessages } from '../support/messages';
import { createPdf } from '../support/paperwork';

async function submitInvoice(stack) {
  const { shipper, order } = await createSettledShipment(stack);
  const operations = createOperationsClient(stack);
  const params = { invoiceId: (await requestInvoice(shipper, [order.id])).id };

  return {
    shipper,
    order,
    operations,
    params,
    issueInvoice: (body) =>
      operations.issueInvoice({ params, body, contentType: 'application/pdf' }),
    rejectInvoice: () => operations.rejectInvoice({ params, body: { reason: '税号有误' } }),
    async listInvoiceMessages() {
      const messages = await listMessages(shipper);
      return messages.filter(({ details }) => details.invoiceId === params.invoiceId);
    },
  };
}

test("operations' queue holds a request until it is resolved", async ({ stack }) => {
  const { operations, params, rejectInvoice } = await submitInvoice(stack);
  const query = { state: 'submitted' };
  expect((await operations.listInvoicesByState({ query })).items).toMatchObject([
    { id: params.invoiceId },
  ]);

  await rejectInvoice();

  expect((await operations.listInvoicesByState({ query })).items).toEqual([]);
});

test('the shipper downloads the PDF exactly as it was issued', async ({ stack }) => {
  const { shipper, params, issueInvoice } = await submitInvoice(stack);
  const pdf = await createPdf();

  await issueInvoice(pdf);

  const response = await shipper.api.getInvoicePdf({ params });
  expect(await readBytes(response)).toEqual(pdf);
});

test('issuing twice with the same PDF notifies once', async ({ stack }) => {
  const { issueInvoice, listInvoiceMessages } = await submitInvoice(stack);
  const pdf = await createPdf();

  await Promise.all([issueInvoice(pdf), issueInvoice(pdf)]);

  expect(await listInvoiceMessages()).toMatchObject([{ type: 'invoice_issued' }]);
});

test('an issued invoice can be neither replaced nor rejected', async ({ stack }) => {
  const { issueInvoice, rejectInvoice } = await submitInvoice(stack);
  await issueInvoice(await createPdf());

  await expectErrorCode(issueInvoice(await createPdf('Another invoice')), 'conflict');
  await expectErrorCode(rejectInvoice(), 'conflict');
});

test('a file that the shipper could not open is not issued', async ({ stack }) => {
  const { issueInvoice } = await submitInvoice(stack);
  const invalidFiles = [
    Buffer.alloc(0),
    Buffer.from('%PDF-1.7\n<html></html>\n%%EOF'),
    (await createPdf()).subarray(0, -20),
    await createPdf('Invoice', { userPassword: 'password' }),
  ];

  for (const file of invalidFiles) await expectErrorCode(issueInvoice(file), 'invalid_request');
});

test('a PDF that restricts only editing is issued', async ({ stack }) => {
  const { issueInvoice } = await submitInvoice(stack);
  const pdf = await createPdf('Invoice', { ownerPassword: 'password' });

  expect(await issueInvoice(pdf)).toMatchObject({ state: 'issued' });
});

test('a rejection notifies the shipper, who can read its reason', async ({ stack }) => {
  const { shipper, params, rejectInvoice, listInvoiceMessages } = await submitInvoice(stack);

  await rejectInvoice();

  expect(await listInvoiceMessages()).toMatchObject([{ type: 'invoice_rejected' }]);
  expect(await shipper.api.getInvoice({ params })).toMatchObject({ rejectionReason: '税号有误' });
});

test('a repeated rejection does not release orders that a new request holds', async ({ stack }) => {
  const { shipper, order, rejectInvoice } = await submitInvoice(stack);
  await rejectInvoice();
  const newInvoice = await requestInvoice(shipper, [order.id]);

  await rejectInvoice();

  expect(await shipper.api.getOrder({ params: { orderId: order.id } })).toMatchObject({
    invoiceId: newInvoice.id,
  });
});

test("a shipper cannot read another shipper's invoice", async ({ stack }) => {
  const { params, issueInvoice } = await submitInvoice(stack);
  await issueInvoice(await createPdf());
  const { api } = await signInShipper(stack);

  for (const name of ['getInvoice', 'listInvoiceOrders', 'getInvoicePdf']) {
    await expectErrorCode(api[name]({ params }), 'not_found');
  }
});
