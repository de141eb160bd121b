import { randomUUID } from 'node:crypto';

import { refundOrder, requestInvoice } from '@coldchain/dev-server';
import { describe, expect } from 'vitest';

import { countOutcomes, expectErrorCode } from '../support/fixtures';
import { INVOICE_NUMBER, invoiceTest as test, RED_LETTER_NUMBER } from '../support/invoices';
import { getStatementTotals } from '../support/statements';

const listQueue = async ({ operations }) =>
  (await operations.listInvoiceReversals({ query: {} })).items;
const getOrder = ({ shipper, order }) => shipper.api.getOrder({ params: { orderId: order.id } });
const refundFen = ({ operations, order }, amountFen) =>
  refundOrder(operations, { orderId: order.id, amountFen });

describe('a withdrawal', () => {
  test('releases the orders', async ({ invoice }) => {
    expect((await invoice.withdrawRequest()).state).toBe('withdrawn');

    expect(await getStatementTotals(invoice.shipper)).toMatchObject({
      invoiceSubmittedFen: 0,
      uninvoicedFen: invoice.order.finalFen,
    });
  });

  test('that is repeated releases no order of a new request', async ({ invoice }) => {
    await invoice.withdrawRequest();
    const { id } = await requestInvoice(invoice.shipper, [invoice.order.id]);

    await invoice.withdrawRequest();

    expect((await getOrder(invoice)).invoiceId).toBe(id);
  });

  test('and a concurrent issue do not both succeed', async ({ invoice }) => {
    const counts = await countOutcomes([invoice.issueInvoice(), invoice.withdrawRequest()]);

    expect(counts).toEqual({ ok: 1, conflict: 1 });
    expect((await getOrder(invoice)).isInvoiceable).toBe(
      (await invoice.getInvoice()).state === 'withdrawn',
    );
  });

  test('is a conflict once operations have uploaded a file', async ({ invoice }) => {
    await invoice.uploadFile('xml', '<Invoice/>');

    await expectErrorCode(invoice.withdrawRequest(), 'conflict');
  });
});

test('a request that is not issued cannot be reversed', async ({ invoice }) => {
  await expectErrorCode(invoice.requestReversal(), 'conflict');
  await expectErrorCode(invoice.reverseInvoice(), 'conflict');
});

test('a refund just before the issue queues the invoice', async ({ stack, invoice }) => {
  await refundFen(invoice, 500);
  await invoice.issueInvoice();

  await stack.server.worker.drain();

  expect(await listQueue(invoice)).toMatchObject([{ reducedFen: 500 }]);
});

test('a refund between the XML and the PDF queues the invoice', async ({ stack, invoice }) => {
  await invoice.uploadFile('xml', '<Invoice/>');
  await refundFen(invoice, 500);
  await stack.server.worker.drain();

  await invoice.issueInvoice();
  await stack.server.worker.drain();

  expect(await listQueue(invoice)).toMatchObject([{ reducedFen: 500 }]);
});

describe('an issued invoice', () => {
  test.beforeEach(async ({ invoice }) => {
    await invoice.issueInvoice();
  });

  test('cannot be withdrawn', async ({ invoice }) => {
    await expectErrorCode(invoice.withdrawRequest(), 'conflict');
  });

  test("is in operations' queues after a request for its reversal", async ({ invoice }) => {
    await invoice.requestReversal();

    expect(await listQueue(invoice)).toMatchObject([
      { number: INVOICE_NUMBER, reversalReason: '抬头有误' },
    ]);
    expect(await invoice.operations.countQueuedOrders()).toMatchObject({ invoiceReversal: 1 });
  });

  test('holds its orders until the reversal is confirmed', async ({ invoice }) => {
    const { finalFen } = invoice.order;

    await invoice.requestReversal();
    expect(await getStatementTotals(invoice.shipper)).toMatchObject({
      invoiceIssuedFen: finalFen,
      uninvoicedFen: 0,
    });
    await invoice.reverseInvoice();
    expect(await getStatementTotals(invoice.shipper)).toMatchObject({
      invoiceIssuedFen: 0,
      uninvoicedFen: finalFen,
    });
  });

  test('has both documents after its reversal', async ({ invoice }) => {
    await invoice.uploadFile('xml', '<Red/>', 'red_letter');

    expect(await invoice.reverseInvoice()).toMatchObject({
      state: 'reversed',
      redLetterNumber: RED_LETTER_NUMBER,
      files: [
        { document: 'original', format: 'pdf' },
        { document: 'red_letter', format: 'pdf' },
        { document: 'red_letter', format: 'xml' },
      ],
    });
  });

  test("is not reversed under the original's number", async ({ invoice }) => {
    await expectErrorCode(invoice.reverseInvoice(INVOICE_NUMBER), 'invalid_request');
  });

  test('stays reversed, and off its orders, when its issue and reversal are repeated', async ({
    invoice,
  }) => {
    await invoice.reverseInvoice();
    const { id } = await requestInvoice(invoice.shipper, [invoice.order.id]);

    expect((await invoice.issueInvoice()).state).toBe('reversed');
    await invoice.reverseInvoice();

    expect((await getOrder(invoice)).invoiceId).toBe(id);
    expect(await invoice.listMessageTypes()).toEqual(['invoice_issued', 'invoice_reversed']);
  });

  test('leaves the queue with a refusal, and a repeat of the request does not return it', async ({
    invoice,
  }) => {
    const requestId = randomUUID();
    await invoice.requestReversal(requestId);

    await invoice.refuseReversal();

    expect(await invoice.requestReversal(requestId)).toMatchObject({
      state: 'issued',
      reversalAnswer: '已抵扣',
    });
    expect(await listQueue(invoice)).toEqual([]);
  });

  test('is invoiced for the reduced price after a refund and a reversal', async ({ invoice }) => {
    await refundFen(invoice, 500);
    await invoice.reverseInvoice();

    const { amountFen } = await requestInvoice(invoice.shipper, [invoice.order.id]);

    expect(amountFen).toBe(invoice.order.finalFen - 500);
  });

  test('stays in the queue if a refusal overlooks a refund', async ({ stack, invoice }) => {
    await invoice.requestReversal();
    await refundFen(invoice, 500);
    await stack.server.worker.drain();

    await expectErrorCode(invoice.refuseReversal(), 'conflict');
  });

  test('returns to the queue with each further refund', async ({ stack, invoice }) => {
    await refundFen(invoice, 500);
    await stack.server.worker.drain();
    await invoice.refuseReversal(500);

    await refundFen(invoice, 1);
    await stack.server.worker.drain();

    expect(await listQueue(invoice)).toMatchObject([{ reducedFen: 501, reversalAnswer: null }]);
  });
});
