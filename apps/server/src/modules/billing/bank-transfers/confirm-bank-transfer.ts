import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type BankEntry,
  type BankTransfer,
  type BankTransferConfirmation,
} from '@coldchain/contract';
import { sql } from 'kysely';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { assertReportedTime } from '../../../platform/reported-time';
import { applyGatewayStatus } from '../payments/confirm-payment';
import { requestRefunds } from '../refunds/request-refunds';
import { getBankTransfer, selectBankTransfers } from './read-bank-transfers';
import { sendTransferResult } from './send-result';
import { lockBankTransfer, releaseTransferOrders } from './transfer-orders';

/** The id of the payment that already records `entry`. One line of a statement counts once. */
async function findRecordedEntry(
  transaction: Context,
  { reference }: BankTransfer,
  { serialNumber, amountFen }: BankEntry,
): Promise<string | undefined> {
  await lockUntilCommit(transaction.db, `bank entry ${serialNumber}`);
  const recorded = await selectBankTransfers(transaction)
    .where('serialNumber', '=', serialNumber)
    .executeTakeFirst();

  if (recorded && (recorded.reference !== reference || recorded.paidFen !== amountFen)) {
    throw new ApiError(
      'conflict',
      `serialNumber ${serialNumber} is recorded as ${recorded.paidFen} fen for ${recorded.reference}`,
    );
  }
  return recorded?.id;
}

/** The ledger cannot be edited, so a wrong `amountFen`, such as one in yuan, must not reach it. */
function assertExpectedAmount(
  transfer: BankTransfer,
  { amountFen, isDifferenceVerified }: BankTransferConfirmation,
): void {
  const isRequested = transfer.paidFen === null && amountFen === transfer.amountFen;
  if (isRequested || amountFen === transfer.dueFen || isDifferenceVerified) return;

  throw new ApiError(
    'conflict',
    `amountFen is ${amountFen}, but ${transfer.dueFen} is due. If the statement agrees, set isDifferenceVerified`,
  );
}

/** A payment collects once, so more money under its reference gets a copy. Resolves with the copy's id. */
async function copyPayment(
  { db }: Context,
  { id, reference }: BankTransfer,
  serialNumber: string,
): Promise<string> {
  const copyId = randomUUID();
  await sql`
    insert into payments (
      id, provider_ref, state,
      account_id, order_id, order_number, order_count, amount_fen, provider, pay_url, created_at, expires_at
    )
    select ${copyId}, ${`${reference}/${serialNumber}`}, 'created',
      account_id, order_id, order_number, order_count, amount_fen, provider, pay_url, created_at, expires_at
    from payments where id = ${id}
  `.execute(db);
  await sql`
    insert into payment_items (payment_id, is_pending, order_id, account_id, amount_fen)
    select ${copyId}, false, order_id, account_id, amount_fen from payment_items where payment_id = ${id}
  `.execute(db);
  return copyId;
}

/** Settles the orders that the money covers, and requests a refund of the rest. */
export function confirmBankTransfer(
  context: Context,
  paymentId: string,
  confirmation: BankTransferConfirmation,
): Promise<BankTransfer> {
  const { amountFen, serialNumber, transferredAt: paidAt = context.clock.now() } = confirmation;

  return runInTransaction(context, async (transaction) => {
    const transfer = await lockBankTransfer(transaction, paymentId);
    const recordedId = await findRecordedEntry(transaction, transfer, confirmation);
    if (recordedId) return getBankTransfer(transaction, recordedId);

    assertExpectedAmount(transfer, confirmation);
    assertReportedTime(transaction, 'transferredAt', paidAt, transfer.createdAt);
    await releaseTransferOrders(transaction, transfer);

    const id =
      transfer.paidFen === null
        ? paymentId
        : await copyPayment(transaction, transfer, serialNumber);
    const payment = await transaction.db
      .updateTable('payments')
      .set({ serialNumber, rejectionReason: null })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await applyGatewayStatus(transaction, payment, { state: 'paid', amountFen, paidAt });
    const refundFen = await requestRefunds(transaction, id, {
      surplusReason: amountFen === transfer.amountFen ? 'adjustment' : 'wrong_amount',
    });

    const confirmedTransfer = await getBankTransfer(transaction, id);
    await sendTransferResult(transaction, confirmedTransfer, refundFen);
    return confirmedTransfer;
  });
}
