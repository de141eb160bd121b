import type { Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';

/** The subject is the invoice id. */
export const CHECK_INVOICE_AMOUNT_JOB = 'check-invoice-amount';

/** A job checks it, because all of the invoice's orders must be locked in id order. */
export function scheduleInvoiceAmountCheck(context: Context, invoiceId: string): Promise<void> {
  return scheduleJobs(context, CHECK_INVOICE_AMOUNT_JOB, [invoiceId]);
}
