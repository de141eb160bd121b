import { ApiError, type AdjustmentRequest, type Ledger } from '@coldchain/contract';

import { runInTransaction, type Context } from '../../../platform/context';
import { getOrderRow } from '../../booking';
import { sendMessage } from '../../notifications';
import { adjustCharge } from '../charges/adjust-charge';
import { getLedger } from './read-ledger';

/** Idempotent on `requestId`. */
export function adjustOrder(
  context: Context,
  orderId: string,
  { requestId, amountFen, reason }: AdjustmentRequest,
): Promise<Ledger> {
  return runInTransaction(context, async (transaction) => {
    const order = await adjustCharge(transaction, { id: requestId, orderId, amountFen, reason });
    const ledger = await getLedger(transaction, orderId);

    if (order) {
      const adjustment = { amountFen, reason, chargedFen: ledger.chargedFen };
      await sendMessage(transaction, order, 'price_adjusted', { adjustment });
    }
    return ledger;
  });
}

/** A refund is a reduction of a paid order, so that the price always equals the net payment. */
export async function refundOrder(
  context: Context,
  orderId: string,
  request: AdjustmentRequest,
): Promise<Ledger> {
  const { status } = await getOrderRow(context, orderId);
  if (status !== 'settled') {
    throw new ApiError('conflict', `Order ${orderId} is ${status}; only a settled one is refunded`);
  }
  return adjustOrder(context, orderId, { ...request, amountFen: -request.amountFen });
}
