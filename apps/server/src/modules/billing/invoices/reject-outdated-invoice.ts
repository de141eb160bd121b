import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { lockInvoice, rejectInvoice } from './resolve-invoice';

/** The subject is the invoice id. */
export const REJECT_OUTDATED_INVOICE_JOB = 'reject-outdated-invoice';

const REJECTION_REASONS = {
  en: 'The price of one of these orders has changed. Request again for the new amount.',
  zh: '其中有运单的费用已调整，请按新金额重新申请。',
};

/** A job rejects it, because an invoice must be locked before its orders. */
export function scheduleInvoiceRejection(context: Context, invoiceId: string): Promise<void> {
  return scheduleJobs(context, REJECT_OUTDATED_INVOICE_JOB, [invoiceId]);
}

/** Job handler: keeps a request from being issued for more than its orders now cost. */
export async function rejectOutdatedInvoice(
  transaction: Context,
  invoiceId: string,
): Promise<null> {
  const { state, accountId } = await lockInvoice(transaction, invoiceId);
  if (state !== 'submitted') return null;

  const { language } = await transaction.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('language')
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  await rejectInvoice(transaction, invoiceId, REJECTION_REASONS[language]);
  return null;
}
