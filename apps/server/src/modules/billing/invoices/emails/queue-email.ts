import {
  ApiError,
  MAX_INVOICE_RESENDS_PER_DAY,
  type Invoice,
  type ResendRequest,
} from '@coldchain/contract';
import { DAY, getElapsedMs, wasInvoiceIssued } from '@coldchain/domain';

import { runInTransaction, type Context, type ShipperContext } from '../../../../platform/context';
import { scheduleJobs } from '../../../../platform/jobs/jobs';
import { createRateLimitError } from '../../../../platform/rate-limit';
import { lockActiveAccount } from '../../../identity';
import {
  createStateConflictError,
  lockInvoice,
  updateInvoice,
  type InvoiceRow,
} from '../invoice-rows';
import { getInvoice } from '../read-invoices';
import { SEND_INVOICE_EMAIL_JOB } from './send-email';

/** Does nothing if the server sends no email, or if the address is erased. */
export async function queueInvoiceEmail(
  transaction: Context,
  { id: invoiceId, accountId, email }: InvoiceRow,
  requestId: string | null = null,
): Promise<void> {
  const { db, clock, emailSender } = transaction;
  if (!emailSender || email === '') return;

  const { id } = await db
    .insertInto('invoiceEmails')
    .values({ accountId, invoiceId, requestId, state: 'pending', createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await scheduleJobs(transaction, SEND_INVOICE_EMAIL_JOB, [id]);
}

async function assertBelowResendLimit({ db, clock }: Context, invoiceId: string): Promise<void> {
  const oldestCountedResend = await db
    .selectFrom('invoiceEmails')
    .select('createdAt')
    .where('invoiceId', '=', invoiceId)
    .where('requestId', 'is not', null)
    .orderBy('seq', 'desc')
    .offset(MAX_INVOICE_RESENDS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCountedResend) return;

  const waitMs = DAY - getElapsedMs(oldestCountedResend.createdAt, clock.now());
  if (waitMs > 0) throw createRateLimitError(waitMs);
}

/** Idempotent on `requestId`. */
export function resendInvoice(
  context: ShipperContext,
  invoiceId: string,
  { requestId, email }: ResendRequest,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveAccount(transaction);
    const invoice = await lockInvoice(transaction, invoiceId);
    if (!transaction.emailSender) throw new ApiError('conflict', 'This server sends no email');
    if (!wasInvoiceIssued(invoice)) throw createStateConflictError(invoice);

    const repeatedEmail = await transaction.db
      .selectFrom('invoiceEmails')
      .select('id')
      .where((eb) => eb.and({ invoiceId, requestId }))
      .executeTakeFirst();
    if (repeatedEmail) return getInvoice(transaction, invoiceId);

    await assertBelowResendLimit(transaction, invoiceId);
    await updateInvoice(transaction, invoiceId, { email });
    await queueInvoiceEmail(transaction, invoice, requestId);
    return getInvoice(transaction, invoiceId);
  });
}
