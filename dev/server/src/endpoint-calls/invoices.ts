import { issueInvoice, requestInvoice } from '../paperwork-scenarios';
import { createOperationsClient, type Shipment } from '../scenarios';
import type { Stack } from '../stack';

export async function callInvoiceEndpoints(
  stack: Stack,
  { shipper, order }: Shipment,
): Promise<void> {
  const operations = createOperationsClient(stack);
  const rejected = await requestInvoice(shipper, [order.id]);
  await operations.rejectInvoice({
    params: { invoiceId: rejected.id },
    body: { reason: 'Wrong title' },
  });

  const invoice = await requestInvoice(shipper, [order.id]);
  const params = { invoiceId: invoice.id };
  await operations.listInvoicesByState({ query: { state: 'submitted' } });
  await operations.listInvoiceOrdersForOperations({ params });
  await issueInvoice(operations, invoice);
  await shipper.api.getInvoice({ params });
  await shipper.api.listInvoiceOrders({ params });
  await shipper.api.getInvoicePdf({ params });
}
