import { ApiError } from '@coldchain/contract';

import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/errors';
import type { Row } from '../../../platform/database/tables';
import { lockInvoiceOrders } from './lock-orders';

export type InvoiceRow = Row<'invoices'>;

export function createInvoiceNotFoundError(invoiceId: string): ApiError {
  return new ApiError('not_found', `Invoice ${invoiceId} not found`);
}

export function createStateConflictError({ id, state }: InvoiceRow): ApiError {
  return new ApiError('conflict', `Invoice ${id} is ${state}`);
}

export function getInvoiceRow({ db }: Context, invoiceId: string): Promise<InvoiceRow> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
}

/** The transaction must lock no order afterwards. */
export function lockInvoice({ db }: Context, invoiceId: string): Promise<InvoiceRow> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
}

/** Required for a change of `state`. Locks the orders first, as an account's deletion does. */
export async function lockInvoiceWithOrders(
  transaction: Context,
  invoiceId: string,
): Promise<InvoiceRow> {
  const { orderIds } = await getInvoiceRow(transaction, invoiceId);
  await lockInvoiceOrders(transaction, orderIds);
  return lockInvoice(transaction, invoiceId);
}

export async function updateInvoice(
  { db }: Context,
  invoiceId: string,
  changes: Partial<InvoiceRow>,
): Promise<void> {
  try {
    await db.updateTable('invoices').set(changes).where('id', '=', invoiceId).execute();
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError(
      'conflict',
      `Another invoice has the number ${changes.number ?? changes.redLetterNumber}`,
    );
  }
}
