import { randomUUID } from 'node:crypto';

import {
  createOperationsClient,
  createSettledShipment,
  requestInvoice,
} from '@coldchain/dev-server';
import map from 'lodash/map';

import { test } from './fixtures';
import { listMessages } from './messages';
import { createPdf } from './paperwork';

export const INVOICE_NUMBER = '27312000000000000001';
export const RED_LETTER_NUMBER = '27312000000000000002';
/** The 9% that the price of the default shipment includes. */
export const TAX_FEN = 10_443;

/** A submitted request for one order, with a function for each action on it. */
async function createInvoiceFixture(stack) {
  const { shipper, order } = await createSettledShipment(stack);
  const { api } = shipper;
  const operations = createOperationsClient(stack);
  const params = { invoiceId: (await requestInvoice(shipper, [order.id])).id };
  const pdfUpload = { params, body: await createPdf(), contentType: 'application/pdf' };

  return {
    shipper,
    order,
    operations,
    params,
    getInvoice: () => api.getInvoice({ params }),
    downloadFile: (format, document = 'original') =>
      api.getInvoiceFile({ params: { ...params, document, format } }),
    withdrawRequest: () => api.withdrawInvoice({ params }),
    resendEmail: (email = 'finance@example.com', requestId = randomUUID()) =>
      api.resendInvoice({ params, body: { requestId, email } }),
    requestReversal: (requestId = randomUUID()) =>
      api.requestInvoiceReversal({ params, body: { requestId, reason: '抬头有误' } }),
    uploadFile: (format, content, document = 'original') =>
      operations.uploadInvoiceFile({
        params: { ...params, document, format },
        body: Buffer.from(content),
        contentType: 'application/octet-stream',
      }),
    issueInvoice: (query = { number: INVOICE_NUMBER, taxFen: TAX_FEN }) =>
      operations.issueInvoice({ ...pdfUpload, query }),
    reverseInvoice: (number = RED_LETTER_NUMBER) =>
      operations.reverseInvoice({ ...pdfUpload, query: { number, reason: '开票有误' } }),
    refuseReversal: (expectedReducedFen) =>
      operations.refuseInvoiceReversal({ params, body: { reason: '已抵扣', expectedReducedFen } }),
    async listMessageTypes() {
      const messages = await listMessages(shipper);
      return map(
        messages.filter(({ details }) => details.invoiceId === params.invoiceId),
        'type',
      );
    },
  };
}

export const invoiceTest = test.extend({
  invoice: async ({ stack }, use) => use(await createInvoiceFixture(stack)),
});
