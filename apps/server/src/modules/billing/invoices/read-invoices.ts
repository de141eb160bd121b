import {
  INVOICE_FILE_FORMATS,
  storedInvoiceFields,
  type Invoice,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import omit from 'lodash/omit';

import type { Context } from '../../../platform/context';
import { fetchPage, mapPage } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { IS_PUBLISHED } from './invoice-files';
import { createInvoiceNotFoundError, type InvoiceRow } from './invoice-rows';

type InvoiceFilter = Partial<Pick<InvoiceRow, 'accountId' | 'state' | 'reversalState'>>;

const STORED_COLUMNS = Object.keys(storedInvoiceFields) as (keyof typeof storedInvoiceFields)[];

const FILES = sql<Invoice['files']>`to_json(array(
  select json_build_object('document', document, 'format', format) from invoice_files
  where invoice_id = invoices.id and ${IS_PUBLISHED}
  order by document, array_position(${INVOICE_FILE_FORMATS}::text[], format)
))`;

const EMAIL_STATE = sql<Invoice['emailState']>`(
  select state from invoice_emails where invoice_id = invoices.id order by seq desc limit 1
)`;

/** A predicate on `orders`: whether the order's invoice awaits a reversal. */
export const HAS_REQUESTED_REVERSAL = sql<boolean>`orders.id = any(array(
  select unnest(order_ids) from invoices where reversal_state = 'requested'
))`;

function selectInvoices({ db }: Context): SelectQueryBuilder<Tables, 'invoices', Invoice> {
  return db
    .selectFrom('invoices')
    .select(STORED_COLUMNS)
    .select([FILES.as('files'), EMAIL_STATE.as('emailState')]);
}

export function getInvoice(context: Context, invoiceId: string): Promise<Invoice> {
  return selectInvoices(context)
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
}

export async function listInvoices(
  context: Context,
  { cursor, limit, ...filter }: PageQuery & InvoiceFilter,
  direction: 'asc' | 'desc',
): Promise<Page<Invoice>> {
  const query = selectInvoices(context)
    .select('seq')
    .where((eb) => eb.and(filter));
  const page = await fetchPage(query, { table: 'invoices', direction }, { cursor, limit });
  return mapPage(page, (row) => omit(row, 'seq'));
}
