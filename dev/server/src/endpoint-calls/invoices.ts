import { randomUUID } from 'node:crypto';

import {
  createOperationsClient,
  issueInvoice,
  requestInvoice,
  reverseInvoice,
  type Shipper,
} from '../scenarios';
import type { Stack } from '../stack';

export async function callInvoiceEndpoints(
  stack: Stack,
  shipper: Shipper,
  orderIds: string[],
): Promise<void> {
  const operations = createOperationsClient(stack);
  const rejected = await requestInvoice(shipper, orderIds);
  await operations.rejectInvoice({
    params: { invoiceId: rejected.id },
    body: { reason: 'Wrong title' },
  });

  const withdrawn = await requestInvoice(shipper, orderIds);
  await shipper.api.withdrawInvoice({ params: { invoiceId: withdrawn.id } });

  const invoice = await requestInvoice(shipper, orderIds);
  const params = { invoiceId: invoice.id };
  await operations.listInvoicesByState({ query: { state: 'submitted' } });
  await operations.listInvoiceOrdersForOperations({ params });
  await issueInvoice(operations, invoice);
  await shipper.api.getInvoice({ params });
  await shipper.api.listInvoiceOrders({ params });
  await shipper.api.getInvoicePdf({ params });
  await shipper.api.getInvoiceFile({ params: { ...params, document: 'original', format: 'xml' } });
  await shipper.api.getInvoiceOptions();
  await shipper.api.resendInvoice({
    params,
    body: { requestId: randomUUID(), email: invoice.email },
  });

  await shipper.api.requestInvoiceReversal({
    params,
    body: { requestId: randomUUID(), reason: 'Wrong title' },
  });
  await operations.listInvoiceReversals({ query: {} });
  await operations.refuseInvoiceReversal({ params, body: { reason: 'Already deducted' } });
  await reverseInvoice(operations, invoice);
}
