import { ApiError, type BankTransfer } from '@coldchain/contract';

import { runInTransaction, type Context } from '../../../platform/context';
import { failPayments } from '../payments/supersede-payment';
import { getBankTransfer } from './read-bank-transfers';
import { sendTransferResult } from './send-result';
import { lockBankTransfer, releaseTransferOrders } from './transfer-orders';

/** Resolves with false for a repeat. */
async function closeBankTransfer(
  transaction: Context,
  paymentId: string,
  failure: 'cancelled' | 'rejected',
): Promise<boolean> {
  const transfer = await lockBankTransfer(transaction, paymentId);
  if (transfer.failure === failure) return false;
  if (transfer.state !== 'created') {
    throw new ApiError(
      'conflict',
      `Bank transfer ${paymentId} is ${transfer.failure ?? transfer.state}`,
    );
  }

  await releaseTransferOrders(transaction, transfer);
  await failPayments(transaction, [paymentId], failure);
  return true;
}

export async function cancelBankTransfer(context: Context, paymentId: string): Promise<void> {
  await runInTransaction(context, (transaction) =>
    closeBankTransfer(transaction, paymentId, 'cancelled'),
  );
}

export function rejectBankTransfer(
  context: Context,
  paymentId: string,
  rejectionReason: string,
): Promise<BankTransfer> {
  return runInTransaction(context, async (transaction) => {
    if (await closeBankTransfer(transaction, paymentId, 'rejected')) {
      await transaction.db
        .updateTable('payments')
        .set({ rejectionReason })
        .where('id', '=', paymentId)
        .execute();
      await sendTransferResult(transaction, await getBankTransfer(transaction, paymentId));
    }
    return getBankTransfer(transaction, paymentId);
  });
}
