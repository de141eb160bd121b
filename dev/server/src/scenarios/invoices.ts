import {
  INVOICE_CONTENT_TYPES,
  type ApiClient,
  type Invoice,
  type InvoiceRequest,
} from '@coldchain/contract';

import { drawInvoice } from '../documents/draw-invoice';
import {
  buildSpecimen,
  writeSpecimenOfd,
  writeSpecimenXml,
  type InvoiceSpecimen,
} from '../documents/invoice-specimen';
import type { Shipper } from './shippers';

export const DEFAULT_INVOICE_TITLE = { title: '示例冷链食品有限公司', taxId: '91310112087994932F' };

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
