import type {
  ApiClient,
  Invoice,
  InvoiceRequest,
  Receipt,
  ReceiptDetails,
} from '@coldchain/contract';

import { drawInvoice } from './documents/draw-invoice';
import { drawReceipt } from './documents/draw-receipt';
import type { Shipper } from './scenarios';

/** A role ("warehouse receiver"), so that no specimen names a person. */
export const DEFAULT_SIGNER = '仓库收货员';

export const SAMPLE_MAILING = { courier: '示例快递', trackingNumber: 'SL0000000001' };

export const DEFAULT_INVOICE_TITLE = { title: '示例冷链食品有限公司', taxId: '91310112087994932F' };

/** Uploads a specimen receipt as the carrier. The truck must have arrived at stop `seq`. */
export async function uploadReceipt(
  { carrier, params }: { carrier: { api: ApiClient }; params: { orderId: string } },
  { seq = 1, ...details }: Partial<ReceiptDetails> & { seq?: number } = {},
): Promise<Receipt> {
  const trip = await carrier.api.getTrip({ params });
  const stop = trip.stops[seq - 1];
  if (!stop) throw new Error(`Order ${trip.id} has no stop ${seq}`);

  return carrier.api.uploadReceipt({
    params: { ...params, seq },
    query: { signer: DEFAULT_SIGNER, ...details },
    body: await drawReceipt(trip, stop),
    contentType: 'image/jpeg',
  });
}

export async function buildInvoiceRequest(
  shipper: Shipper,
  orderIds: string[],
): Promise<InvoiceRequest> {
  const title = await shipper.api.createInvoiceTitle({ body: DEFAULT_INVOICE_TITLE });
  return { titleId: title.id, email: 'finance@example.com', orderIds };
}

export async function requestInvoice(shipper: Shipper, orderIds: string[]): Promise<Invoice> {
  return shipper.api.requestInvoice({ body: await buildInvoiceRequest(shipper, orderIds) });
}

/** Issues `invoice` with a specimen PDF. */
export async function issueInvoice(operations: ApiClient, invoice: Invoice): Promise<Invoice> {
  return operations.issueInvoice({
    params: { invoiceId: invoice.id },
    body: await drawInvoice(invoice),
    contentType: 'application/pdf',
  });
}
