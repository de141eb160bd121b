import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { sumCharges } from '../charges/sum-charges';
import { lockInvoiceWithOrders, type InvoiceRow } from './invoice-rows';
import { rejectInvoice } from './resolve-invoice';
import { queueReversal } from './reverse-invoice';

/** The subject is the invoice id. */
export const CHECK_INVOICE_AMOUNT_JOB = 'check-invoice-amount';

const REJECTION_REASONS = {
  en: 'The price of one of these orders has changed. Request again for the new amount.',
  zh: '其中有运单的费用已调整，请按新金额重新申请。',
};

/** A job checks it, because all of the invoice's orders must be locked in id order. */
export function scheduleInvoiceAmountCheck(context: Context, invoiceId: string): Promise<void> {
  return scheduleJobs(context, CHECK_INVOICE_AMOUNT_JOB, [invoiceId]);
}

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

  if (invoice.state === 'submitted') await rejectOutdatedRequest(transaction, invoice);
  if (invoice.state === 'issued') await queueReversal(transaction, invoice, { reducedFen });
  return null;
}
