import {
  ApiError,
  invoiceFields,
  type Invoice,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import type { InvoiceState } from '@coldchain/domain';

import type { Context, ShipperContext } from '../../../platform/context';
import { fetchPage, mapPage, pickFields } from '../../../platform/database/rows';
import type { FileReply } from '../../../platform/http/routes';

/** Leaves out the large `pdf` and `orderIds` columns. */
const INVOICE_COLUMNS = Object.keys(invoiceFields) as (keyof Invoice)[];

export function createInvoiceNotFoundError(invoiceId: string): ApiError {
  return new ApiError('not_found', `Invoice ${invoiceId} not found`);
}

export function toInvoice(row: Invoice): Invoice {
  return pickFields(row, invoiceFields);
}

export function getInvoice({ db }: Context, invoiceId: string): Promise<Invoice> {
  return db
    .selectFrom('invoices')
    .select(INVOICE_COLUMNS)
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
}

export async function listInvoices(
  { db, accountId }: ShipperContext,
  pageQuery: PageQuery,
): Promise<Page<Invoice>> {
  const query = db
    .selectFrom('invoices')
    .select(['seq', ...INVOICE_COLUMNS])
    .where('accountId', '=', accountId);
  const page = await fetchPage(query, { table: 'invoices', direction: 'desc' }, pageQuery);
  return mapPage(page, toInvoice);
}

export async function listInvoicesByState(
  { db }: Context,
  { state, ...pageQuery }: PageQuery & { state: InvoiceState },
): Promise<Page<Invoice>> {
  const query = db
    .selectFrom('invoices')
    .select(['seq', ...INVOICE_COLUMNS])
    .where('state', '=', state);
  const page = await fetchPage(query, { table: 'invoices', direction: 'asc' }, pageQuery);
  return mapPage(page, toInvoice);
}

export async function getInvoicePdf({ db }: ShipperContext, invoiceId: string): Promise<FileReply> {
  const { pdf } = await db
    .selectFrom('invoices')
    .select('pdf')
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
  if (!pdf) throw new ApiError('not_found', `Invoice ${invoiceId} is not issued`);

  return { contentType: 'application/pdf', content: pdf, fileName: `invoice-${invoiceId}.pdf` };
}
