/** A submitted request is issued, rejected or withdrawn, whichever commits first. A repeat is harmless. */
import { ApiError, type Invoice, type IssueDetails } from '@coldchain/contract';
import { computeTaxRange } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { setOrdersInvoice } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { queueInvoiceEmail } from './emails/queue-email';
import {
  deleteUnpublishedFiles,
  hasUploadedFile,
  isFilePublished,
  parseUpload,
  saveInvoiceFile,
} from './invoice-files';
import {
  createStateConflictError,
  lockInvoiceWithOrders,
  updateInvoice,
  type InvoiceRow,
} from './invoice-rows';
import { finishInvoiceStep, publishInvoiceChange } from './publish-invoice-change';
import { getInvoice } from './read-invoices';
import { scheduleInvoiceAmountCheck } from './schedule-amount-check';

type Resolution =
  | ({ state: 'issued' } & IssueDetails)
  | { state: 'rejected'; rejectionReason: string }
  | { state: 'withdrawn' };

async function saveResolution(
  transaction: Context,
  invoice: InvoiceRow,
  resolution: Resolution,
): Promise<void> {
  if (invoice.state !== 'submitted') throw createStateConflictError(invoice);

  await updateInvoice(transaction, invoice.id, {
    ...resolution,
    resolvedAt: transaction.clock.now(),
  });
  if (resolution.state !== 'issued') await setOrdersInvoice(transaction, invoice.orderIds, null);
}

/** An issued invoice cannot be edited, so a slip such as yuan in place of fen must not reach it. */
function assertPlausibleTax({ amountFen }: InvoiceRow, { taxFen }: IssueDetails): void {
  const { minFen, maxFen } = computeTaxRange(amountFen);
  if (!taxFen || (minFen <= taxFen && taxFen <= maxFen)) return;

  throw new ApiError(
    'invalid_request',
    `taxFen (${taxFen}) must be 0 or from ${minFen} to ${maxFen}, the VAT that amountFen (${amountFen}) can include`,
  );
}

export async function issueInvoice(
  context: Context,
  invoiceId: string,
  details: IssueDetails,
  body: Uint8Array,
): Promise<Invoice> {
  const pdf = await parseUpload({ document: 'original', format: 'pdf' }, body);

  return runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoiceWithOrders(transaction, invoiceId);
    const isRepeat =
      isMatch(invoice, details) && (await isFilePublished(transaction, invoice, pdf));
    if (isRepeat) return getInvoice(transaction, invoiceId);

    assertPlausibleTax(invoice, details);
    await saveResolution(transaction, invoice, { state: 'issued', ...details });
    await saveInvoiceFile(transaction, invoice, pdf);
    await queueInvoiceEmail(transaction, invoice);
    await scheduleInvoiceAmountCheck(transaction, invoiceId);
    await finishInvoiceStep(transaction, invoice, 'invoice_issued');
    return getInvoice(transaction, invoiceId);
  });
}

export function rejectInvoice(
  context: Context,
  invoiceId: string,
  rejectionReason: string,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoiceWithOrders(transaction, invoiceId);
    if (invoice.rejectionReason === rejectionReason) return getInvoice(transaction, invoiceId);

    await saveResolution(transaction, invoice, { state: 'rejected', rejectionReason });
    await deleteUnpublishedFiles(transaction, invoiceId);
    await finishInvoiceStep(transaction, invoice, 'invoice_rejected');
    return getInvoice(transaction, invoiceId);
  });
}

export function withdrawInvoice(context: ShipperContext, invoiceId: string): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveAccount(transaction);
    const invoice = await lockInvoiceWithOrders(transaction, invoiceId);
    if (invoice.state === 'withdrawn') return getInvoice(transaction, invoiceId);

    if (await hasUploadedFile(transaction, invoiceId)) {
      throw new ApiError('conflict', `Invoice ${invoiceId} is issued, or is being issued`);
    }

    await saveResolution(transaction, invoice, { state: 'withdrawn' });
    await publishInvoiceChange(transaction, invoice);
    return getInvoice(transaction, invoiceId);
  });
}
