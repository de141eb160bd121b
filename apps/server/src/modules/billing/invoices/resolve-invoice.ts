/** Issuing and rejecting are final. Repeating either is harmless, so operations can retry. */
import { ApiError, type Invoice } from '@coldchain/contract';

import { runInTransaction, type Context } from '../../../platform/context';
import { setOrdersInvoice } from '../../booking';
import { isAccountDeleted } from '../../identity';
import { sendMessage } from '../../notifications';
import { lockOrders } from './lock-orders';
import { publishInvoiceChange } from './publish-invoice-change';
import { createInvoiceNotFoundError, toInvoice } from './read-invoices';
import type { InvoiceRow } from './tables';
import { assertValidPdf } from './validate-pdf';

type Resolution = { state: 'issued'; pdf: Buffer } | { state: 'rejected'; rejectionReason: string };

export function lockInvoice({ db }: Context, invoiceId: string): Promise<InvoiceRow> {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createInvoiceNotFoundError(invoiceId));
}

function hasResolution(invoice: InvoiceRow, resolution: Resolution): boolean {
  return resolution.state === 'issued'
    ? invoice.pdf !== null && invoice.pdf.equals(resolution.pdf)
    : invoice.rejectionReason === resolution.rejectionReason;
}

function resolveInvoice(
  context: Context,
  invoiceId: string,
  resolution: Resolution,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoice(transaction, invoiceId);
    if (hasResolution(invoice, resolution)) return toInvoice(invoice);
    if (invoice.state !== 'submitted') {
      throw new ApiError('conflict', `Invoice ${invoiceId} is already ${invoice.state}`);
    }

    const [firstOrder] = await lockOrders(transaction, invoice.orderIds);
    if (!firstOrder) throw new Error(`Invoice ${invoiceId} has no orders`);
    if (resolution.state === 'rejected')
      await setOrdersInvoice(transaction, invoice.orderIds, null);

    // A deletion locks the orders too, so this result holds until the commit.
    const isDeleted = await isAccountDeleted(transaction, invoice.accountId);
    const changes = {
      ...resolution,
      resolvedAt: transaction.clock.now(),
      email: isDeleted ? '' : invoice.email,
    };
    await transaction.db.updateTable('invoices').set(changes).where('id', '=', invoiceId).execute();

    if (!isDeleted) {
      await publishInvoiceChange(transaction, invoiceId, firstOrder);
      await sendMessage(transaction, firstOrder, `invoice_${resolution.state}`, { invoiceId });
    }
    return toInvoice({ ...invoice, ...changes });
  });
}

export async function issueInvoice(
  context: Context,
  invoiceId: string,
  body: Uint8Array,
): Promise<Invoice> {
  const pdf = Buffer.from(body);
  await assertValidPdf(pdf);
  return resolveInvoice(context, invoiceId, { state: 'issued', pdf });
}

export function rejectInvoice(
  context: Context,
  invoiceId: string,
  rejectionReason: string,
): Promise<Invoice> {
  return resolveInvoice(context, invoiceId, { state: 'rejected', rejectionReason });
}
