import type { Context } from '../../../platform/context';
import { sumCharges } from '../charges/sum-charges';
import { hasUploadedFile } from './invoice-files';
import { lockInvoiceWithOrders, type InvoiceRow } from './invoice-rows';
import { rejectInvoice } from './resolve-invoice';
import { queueReversal } from './reverse-invoice';

const REJECTION_REASONS = {
  en: 'The price of one of these orders has changed. Request again for the new amount.',
  zh: '其中有运单的费用已调整，请按新金额重新申请。',
};

async function rejectOutdatedRequest(
  transaction: Context,
  { id, accountId }: InvoiceRow,
): Promise<void> {
  const { language } = await transaction.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('language')
    .where('accountId', '=', accountId)
    .orderBy('joinedAt')
    .executeTakeFirstOrThrow();
  await rejectInvoice(transaction, id, REJECTION_REASONS[language]);
}

/** Job handler. If its orders now cost less, rejects a request, or queues an issued invoice for a reversal. */
export async function checkInvoiceAmount(transaction: Context, invoiceId: string): Promise<null> {
  const invoice = await lockInvoiceWithOrders(transaction, invoiceId);
  const charges = await sumCharges(transaction, invoice.orderIds);
  const reducedFen = invoice.amountFen - charges.amountFen;
  if (reducedFen === invoice.reducedFen) return null;

  // Releasing the orders of a request that is being issued would let them be invoiced twice.
  if (invoice.state === 'submitted' && !(await hasUploadedFile(transaction, invoiceId))) {
    await rejectOutdatedRequest(transaction, invoice);
  }
  if (invoice.state === 'issued') await queueReversal(transaction, invoice, { reducedFen });
  return null;
}
