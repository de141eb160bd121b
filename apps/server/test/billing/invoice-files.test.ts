import { createSettledShipment, requestInvoice } from '@coldchain/dev-server';
import { zipSync } from 'fflate';
import { expect } from 'vitest';

import { expectErrorCode, getOutcome } from '../support/fixtures';
import { INVOICE_NUMBER, invoiceTest as test, TAX_FEN } from '../support/invoices';
import { createPdf } from '../support/paperwork';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const XML = '<?xml version="1.0" encoding="UTF-8"?><EInvoice>运费</EInvoice>';
const createZip = (name) => zipSync({ [name]: Buffer.from(XML) });

test('an issued invoice has its number, its tax and all of its files', async ({ invoice }) => {
  await invoice.uploadFile('ofd', createZip('OFD.xml'));
  await invoice.uploadFile('xml', `\uFEFF${XML}`);

  expect(await invoice.issueInvoice()).toMatchObject({
    number: INVOICE_NUMBER,
    taxFen: TAX_FEN,
    files: [{ format: 'pdf' }, { format: 'xml' }, { format: 'ofd' }],
  });
});

test('a file is hidden until its invoice is issued', async ({ invoice }) => {
  await invoice.uploadFile('xml', XML);

  expect((await invoice.getInvoice()).files).toEqual([]);
  await expectErrorCode(invoice.downloadFile('xml'), 'not_found');
});

test('a file can be replaced only until its invoice is issued', async ({ invoice }) => {
  await invoice.uploadFile('xml', '<Wrong/>');
  await invoice.uploadFile('xml', XML);
  await invoice.issueInvoice();

  await invoice.uploadFile('xml', XML);
  await expectErrorCode(invoice.uploadFile('xml', '<Other/>'), 'conflict');

  expect(await (await invoice.downloadFile('xml')).text()).toBe(XML);
});

test('a file that is not of its format is refused', async ({ invoice }) => {
  const uploads = [
    ['xml', ''],
    ['xml', XML.slice(0, -5)],
    ['xml', createZip('invoice.xml')],
    ['ofd', createZip('invoice.xml')],
    ['ofd', createZip('OFD.xml').subarray(0, -30)],
  ];

  for (const upload of uploads)
    await expectErrorCode(invoice.uploadFile(...upload), 'invalid_request');
});

test('a number and a tax that cannot be right are refused', async ({ invoice }) => {
  const queries = [
    { number: INVOICE_NUMBER },
    { number: '12345678', taxFen: TAX_FEN },
    { number: INVOICE_NUMBER, taxFen: invoice.order.finalFen },
  ];

  for (const query of queries)
    await expectErrorCode(invoice.issueInvoice(query), 'invalid_request');
});

test.for([
  ['9% included', 'ok', 9 / 109],
  ['1% included', 'ok', 1 / 101],
  ['an exemption', 'ok', 0],
  ['9% included, in yuan', 'invalid_request', 9 / 109 / 100],
  ['9% on top of the amount', 'invalid_request', 0.09],
])('a taxFen for %s is %s', async ([, outcome, share], { invoice }) => {
  const taxFen = Math.round(invoice.order.finalFen * share);

  expect(await getOutcome(invoice.issueInvoice({ number: INVOICE_NUMBER, taxFen }))).toBe(outcome);
});

test('two invoices cannot have one number', async ({ stack, invoice }) => {
  await invoice.issueInvoice();
  const { shipper, order } = await createSettledShipment(stack);

  const issue = invoice.operations.issueInvoice({
    params: { invoiceId: (await requestInvoice(shipper, [order.id])).id },
    query: { number: INVOICE_NUMBER, taxFen: TAX_FEN },
    body: await createPdf(),
    contentType: 'application/pdf',
  });

  await expectErrorCode(issue, 'conflict');
});

upgradeTest('an invoice that the release issued keeps its PDF', async ({ stack }) => {
  const { shipper, order } = await getReleasedShipment(stack, 'invoiced');

  const response = await shipper.api.getInvoicePdf({ params: { invoiceId: order.invoiceId } });

  expect(await response.text()).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
