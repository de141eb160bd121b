/** An issued invoice stays valid, and holds its orders, until operations upload its red-letter invoice. */
import {
  ApiError,
  type Invoice,
  type ReversalDetails,
  type ReversalRefusal,
  type ReversalRequest,
} from '@coldchain/contract';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { setOrdersInvoice } from '../../booking';
import { lockActiveAccount } from '../../identity';
import { queueInvoiceEmail } from './emails/queue-email';
import {
  deleteUnpublishedFiles,
  isFilePublished,
  parseUpload,
  saveInvoiceFile,
} from './invoice-files';
import {
  createStateConflictError,
  lockInvoice,
  lockInvoiceWithOrders,
  updateInvoice,
  type InvoiceRow,
} from './invoice-rows';
import { finishInvoiceStep } from './publish-invoice-change';
import { getInvoice } from './read-invoices';

type ReversalCause =
  Pick<InvoiceRow, 'reducedFen'> | Pick<InvoiceRow, 'reversalRequestId' | 'reversalReason'>;

/** Puts the locked `invoice` in operations' queue, or adds `cause` to its entry there. */
export function queueReversal(
  transaction: Context,
  invoice: InvoiceRow,
  cause: ReversalCause,
): Promise<void> {
  return updateInvoice(transaction, invoice.id, {
    reversalState: 'requested',
    reversalReason: invoice.reversalState === 'requested' ? invoice.reversalReason : null,
    reversalAnswer: null,
    reversalUpdatedAt: transaction.clock.now(),
    ...cause,
  });
}

/** Idempotent on `requestId`. */
export function requestInvoiceReversal(
  context: ShipperContext,
  invoiceId: string,
  { requestId, reason }: ReversalRequest,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveAccount(transaction);
    const invoice = await lockInvoice(transaction, invoiceId);
    if (invoice.reversalRequestId === requestId) return getInvoice(transaction, invoiceId);
    if (invoice.state !== 'issued') throw createStateConflictError(invoice);

    await queueReversal(transaction, invoice, {
      reversalRequestId: requestId,
      reversalReason: reason,
    });
    return getInvoice(transaction, invoiceId);
  });
}

/** Idempotent. Needs no request, so that operations can correct their own mistake. */
export async function reverseInvoice(
  context: Context,
  invoiceId: string,
  { number, reason }: ReversalDetails,
  body: Uint8Array,
): Promise<Invoice> {
  const pdf = await parseUpload({ document: 'red_letter', format: 'pdf' }, body);

  return runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoiceWithOrders(transaction, invoiceId);
    const isRepeat =
      invoice.redLetterNumber === number && (await isFilePublished(transaction, invoice, pdf));
    if (isRepeat) return getInvoice(transaction, invoiceId);
    if (invoice.state !== 'issued') throw createStateConflictError(invoice);
    if (invoice.number === number) {
      throw new ApiError(
        'invalid_request',
        `number ${number} is the original's, not the red-letter invoice's`,
      );
    }

    await updateInvoice(transaction, invoiceId, {
      state: 'reversed',
      redLetterNumber: number,
      reversalState: 'confirmed',
      reversalAnswer: reason,
      reversalUpdatedAt: transaction.clock.now(),
    });
    await setOrdersInvoice(transaction, invoice.orderIds, null);
    await saveInvoiceFile(transaction, invoice, pdf);
    await queueInvoiceEmail(transaction, invoice);
    await finishInvoiceStep(transaction, invoice, 'invoice_reversed');
    return getInvoice(transaction, invoiceId);
  });
}

/** Idempotent. `expectedReducedFen` keeps a refusal from dismissing a refund that operations have not seen. */
export function refuseInvoiceReversal(
  context: Context,
  invoiceId: string,
  { reason, expectedReducedFen = 0 }: ReversalRefusal,
): Promise<Invoice> {
  return runInTransaction(context, async (transaction) => {
    const invoice = await lockInvoice(transaction, invoiceId);
    const { reversalState, reversalAnswer, reducedFen } = invoice;
    if (reversalState === 'refused' && reversalAnswer === reason)
      return getInvoice(transaction, invoiceId);
    if (reversalState !== 'requested')
      throw new ApiError('conflict', `Invoice ${invoiceId} awaits no reversal`);
    if (reducedFen !== expectedReducedFen) {
      throw new ApiError(
        'conflict',
        `reducedFen (${reducedFen}) differs from expectedReducedFen (${expectedReducedFen})`,
      );
    }

    await updateInvoice(transaction, invoiceId, {
      reversalState: 'refused',
      reversalAnswer: reason,
      reversalUpdatedAt: transaction.clock.now(),
    });
    await deleteUnpublishedFiles(transaction, invoiceId);
    await finishInvoiceStep(transaction, invoice, 'invoice_reversal_refused');
    return getInvoice(transaction, invoiceId);
  });
}
