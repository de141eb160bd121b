import { createHash } from 'node:crypto';

import { ApiError, type Receipt, type ReceiptDetails } from '@coldchain/contract';
import {
  addMs,
  findDeliveryException,
  findWorstException,
  isClaimActive,
  MAX_CLOCK_SKEW,
  type ReceiptFindings,
} from '@coldchain/domain';
import isMatch from 'lodash/isMatch';

import { runFileTask } from '../../../file-tasks/run-file-task';
import { runInTransaction, type CarrierContext } from '../../../platform/context';
import { assertReportedTime } from '../../../platform/reported-time';
import { getOrderRow, getStop, lockOrder, updateOrder, type OrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { assertCarrierOwnsOrder } from '../trips/read-trips';
import { RECEIPT_COLUMNS } from './read-receipts';

interface ReceiptUpload extends ReceiptDetails {
  orderId: string;
  seq: number;
  body: Uint8Array;
  contentType: string;
}

function assertSignable(
  context: CarrierContext,
  order: OrderRow,
  { seq, signedAt }: ReceiptUpload,
): void {
  if (getStop(order, seq).arrivedAt === null || order.pickedUpAt === null) {
    throw new ApiError('conflict', `Arrival at stop ${seq} must be recorded before its receipt`);
  }

  const earliest = addMs(order.pickedUpAt, -MAX_CLOCK_SKEW);
  if (signedAt) assertReportedTime(context, 'signedAt', signedAt, earliest);
}

function assertPiecesAtStop(order: OrderRow, { seq, pieces = 0 }: ReceiptUpload): void {
  const maxPieces = getStop(order, seq).pieces ?? order.pieces;
  if (pieces > maxPieces) {
    throw new ApiError(
      'invalid_request',
      `pieces (${pieces}) exceeds the ${maxPieces} that stop ${seq} can have`,
    );
  }
}

function toFindings({ outcome, pieces, notes }: ReceiptUpload): ReceiptFindings {
  return { outcome: outcome ?? null, pieces: pieces ?? null, notes: notes ?? null };
}

function hashBody({ body }: ReceiptUpload): string {
  return createHash('sha256').update(body).digest('hex');
}

/** Returns the stop's receipt if `upload` repeats it. Throws `conflict` if it has another one. */
async function findRepeatedReceipt(
  { db }: CarrierContext,
  upload: ReceiptUpload,
): Promise<Receipt | undefined> {
  const row = await db
    .selectFrom('receipts')
    .select([...RECEIPT_COLUMNS, 'uploadSha256'])
    .where((eb) => eb.and({ orderId: upload.orderId, stopSeq: upload.seq }))
    .executeTakeFirst();
  if (!row) return undefined;

  const { uploadSha256, ...receipt } = row;
  const { signer, signedAt = receipt.signedAt } = upload;
  const isRepeat =
    uploadSha256 === hashBody(upload) &&
    isMatch(receipt, { signer, signedAt, ...toFindings(upload) });
  if (!isRepeat) {
    throw new ApiError('conflict', `Stop ${upload.seq} already has a different signed receipt`);
  }
  return receipt;
}

export async function uploadReceipt(
  context: CarrierContext,
  upload: ReceiptUpload,
): Promise<Receipt> {
  const uploadedAt = context.clock.now();
  const order = await getOrderRow(context, upload.orderId);
  assertCarrierOwnsOrder(context, order);
  assertSignable(context, order, upload);
  assertPiecesAtStop(order, upload);

  // Decoding is slow, so it runs before the lock. No check above can become false later.
  const storedImage = await runFileTask('normalizeImage', upload.body, upload.contentType);

  return runInTransaction(context, async (transaction) => {
    const lockedOrder = await lockOrder(transaction, order.id);
    const repeatedReceipt = await findRepeatedReceipt(transaction, upload);
    if (repeatedReceipt) return repeatedReceipt;

    const findings = toFindings(upload);
    const exception = findDeliveryException(findings);
    // A claim that is already decided does not cover a new exception.
    const isUnclaimed = exception && !isClaimActive({ state: lockedOrder.claimState });
    await updateOrder(transaction, lockedOrder, {
      receiptCount: lockedOrder.receiptCount + 1,
      deliveryException: findWorstException([lockedOrder.deliveryException, exception]),
      exceptionReportedAt: exception ? uploadedAt : undefined,
      claimState: isUnclaimed ? null : undefined,
    });
    if (exception) {
      await sendMessage(transaction, order, 'delivery_exception', { receipt: findings });
    }

    return transaction.db
      .insertInto('receipts')
      .values({
        ...storedImage,
        ...findings,
        accountId: order.accountId,
        orderId: order.id,
        stopSeq: upload.seq,
        signer: upload.signer,
        signedAt: upload.signedAt ?? uploadedAt,
        uploadedAt,
        uploadSha256: hashBody(upload),
      })
      .returning(RECEIPT_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}
