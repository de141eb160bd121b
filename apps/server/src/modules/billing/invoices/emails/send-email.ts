/** SMTP has no idempotency key, so an attempt is repeated only if it is known to have sent nothing. */
import { getElapsedMs, HOUR, type InvoiceEmailState } from '@coldchain/domain';

import type { Context } from '../../../../platform/context';
import type { Row } from '../../../../platform/database/tables';
import { defineLeasedJob, type LeasedJobContext } from '../../../../platform/jobs/leased-jobs';
import { isPermanentError } from '../../../../platform/permanent-error';
import { hasUnknownOutcome } from '../../../../platform/unknown-outcome-error';
import type { Email } from '../../../../ports';
import { getInvoiceRow } from '../invoice-rows';
import { finishInvoiceStep } from '../publish-invoice-change';
import { composeInvoiceEmail } from './compose-email';

/** The subject is the id of a row of `invoice_emails`. */
export const SEND_INVOICE_EMAIL_JOB = 'send-invoice-email';

const MAX_RETRY_PERIOD = HOUR;

type EmailRow = Row<'invoiceEmails'>;

async function isSuperseded({ db }: Context, { invoiceId, seq }: EmailRow): Promise<boolean> {
  const laterRow = await db
    .selectFrom('invoiceEmails')
    .select('id')
    .where('invoiceId', '=', invoiceId)
    .where('seq', '>', seq)
    .executeTakeFirst();
  return laterRow !== undefined;
}

async function setEmailState(
  transaction: Context,
  row: EmailRow,
  state: InvoiceEmailState,
): Promise<void> {
  await transaction.db
    .updateTable('invoiceEmails')
    .set({ state })
    .where('id', '=', row.id)
    .execute();

  const needsMessage = state === 'failed' && !(await isSuperseded(transaction, row));
  const invoice = await getInvoiceRow(transaction, row.invoiceId);
  await finishInvoiceStep(transaction, invoice, needsMessage ? 'invoice_email_failed' : null);
}

/** Resolves with undefined if there is nothing to send. */
async function startAttempt(
  transaction: Context,
  emailId: string,
): Promise<{ row: EmailRow; email: Email } | undefined> {
  const row = await transaction.db
    .selectFrom('invoiceEmails')
    .selectAll()
    .where('id', '=', emailId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  // An earlier attempt outlived its lease. If its process is alive, it still records its result.
  if (row.state === 'sending') await setEmailState(transaction, row, 'unconfirmed');
  if (row.state !== 'pending') return undefined;
  if (await isSuperseded(transaction, row)) {
    await setEmailState(transaction, row, 'failed');
    return undefined;
  }

  await setEmailState(transaction, row, 'sending');
  const invoice = await getInvoiceRow(transaction, row.invoiceId);
  return { row, email: await composeInvoiceEmail(transaction, invoice) };
}

function getStateAfterError(error: unknown, elapsedMs: number): InvoiceEmailState {
  if (hasUnknownOutcome(error)) return 'unconfirmed';
  return isPermanentError(error) || elapsedMs >= MAX_RETRY_PERIOD ? 'failed' : 'pending';
}

async function sendInvoiceEmail(context: LeasedJobContext, emailId: string): Promise<null> {
  const { clock, log, emailSender, runTransaction } = context;
  const attempt = await runTransaction((transaction) => startAttempt(transaction, emailId));
  if (!attempt) return null;

  const { row, email } = attempt;
  let state: InvoiceEmailState = 'sent';
  try {
    if (!emailSender) throw new Error('This process has no emailSender');
    // Not through `callExternalService`, whose timeout would abandon a transfer that goes on.
    await emailSender.send(email);
  } catch (error) {
    state = getStateAfterError(error, getElapsedMs(row.createdAt, clock.now()));
    if (state === 'pending') throw error;
    log.warn({ err: error, emailId, state }, 'Invoice email not accepted');
  } finally {
    await runTransaction((transaction) => setEmailState(transaction, row, state));
  }
  return null;
}

export const sendInvoiceEmailTask = defineLeasedJob(SEND_INVOICE_EMAIL_JOB, sendInvoiceEmail, {
  concurrency: 2,
  maxConnections: 1,
});
