import {
  INVOICE_CONTENT_TYPES,
  type ApiClient,
  type Invoice,
  type InvoiceRequest,
  type Receipt,
  type ReceiptDetails,
} from '@coldchain/contract';

import { drawInvoice } from './documents/draw-invoice';
import { drawReceipt } from './documents/draw-receipt';
import {
  buildSpecimen,
  writeSpecimenOfd,
  writeSpecimenXml,
  type InvoiceSpecimen,
} from './documents/invoice-specimen';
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

/** Uploads the XML and the OFD of `specimen`, and returns the request that uploads its PDF. */
async function prepareDocument(
  operations: ApiClient,
  invoice: Invoice,
  specimen: InvoiceSpecimen,
): Promise<Omit<Parameters<ApiClient['issueInvoice']>[0], 'query'>> {
  const params = { invoiceId: invoice.id };
  const transportRows = await operations.listInvoiceTransportRows({ params });

  for (const format of ['xml', 'ofd'] as const) {
    await operations.uploadInvoiceFile({
      params: { ...params, document: specimen.document, format },
      body: format === 'xml' ? writeSpecimenXml(specimen) : writeSpecimenOfd(specimen),
      contentType: INVOICE_CONTENT_TYPES[format],
    });
  }
  return {
    params,
    body: await drawInvoice(invoice, specimen, transportRows),
    contentType: INVOICE_CONTENT_TYPES.pdf,
  };
}

/** Issues `invoice` with specimen files. */
export async function issueInvoice(operations: ApiClient, invoice: Invoice): Promise<Invoice> {
  const specimen = buildSpecimen(invoice, 'original');
  return operations.issueInvoice({
    ...(await prepareDocument(operations, invoice, specimen)),
    query: { number: specimen.number, taxFen: specimen.taxFen },
  });
}

/** Reverses `invoice` with specimen files. */
export async function reverseInvoice(operations: ApiClient, invoice: Invoice): Promise<Invoice> {
  const specimen = buildSpecimen(invoice, 'red_letter');
  return operations.reverseInvoice({
    ...(await prepareDocument(operations, invoice, specimen)),
    query: { number: specimen.number, reason: '已全额红冲。Reversed in full.' },
  });
}
