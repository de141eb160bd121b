import type { BankTransfer } from '@coldchain/contract';
import type { Fen } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { sendMessages } from '../../notifications';

/** Tells the shipper that operations have confirmed or rejected `transfer`. */
export async function sendTransferResult(
  transaction: Context,
  transfer: BankTransfer,
  refundFen: Fen = 0,
): Promise<void> {
  const { id: paymentId, accountId, reference, paidFen, dueFen, rejectionReason = null } = transfer;
  const type = paidFen === null ? 'bank_transfer_rejected' : 'bank_transfer_confirmed';
  const amountFen = paidFen ?? transfer.amountFen;
  const bankTransfer = { paymentId, reference, amountFen, refundFen, dueFen, rejectionReason };
  await sendMessages(transaction, [{ accountId, type, details: { bankTransfer } }]);
}
