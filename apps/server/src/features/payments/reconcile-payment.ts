import { computeNextPollTime, getRefundDueFen, type Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { callExternalService } from '../../platform/external-call';
import { publishOrderChange } from '../orders/write-order';
import { confirmPayment } from './confirm-payment';
import { getPaymentRow } from './read-payments';

/** Two jobs for one payment can run at the same time. The row lock lets only one of them refund. */
async function refundPayment(transaction: Context, paymentId: string): Promise<void> {
  const payment = await transaction.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const refundFen = getRefundDueFen(payment);
  if (refundFen === 0) return;

  await callExternalService(transaction, 'The payment gateway', () =>
    transaction.paymentGateway.refund(payment.providerRef, refundFen),
  );

  await transaction.db
    .updateTable('payments')
    .set({ state: 'refunded', refundedAt: transaction.clock.now() })
    .where('id', '=', payment.id)
    .execute();
  await publishOrderChange(transaction, { id: payment.orderId, userId: payment.userId });
}

/** Job handler: polls the gateway until the result is final, and refunds any surplus. */
export async function reconcilePayment(
  transaction: Context,
  paymentId: string,
): Promise<Instant | null> {
  const payment = await getPaymentRow(transaction, paymentId);
  if (getRefundDueFen(payment) > 0) {
    await refundPayment(transaction, paymentId);
    return null;
  }

  return computeNextPollTime(await confirmPayment(transaction, paymentId), transaction.clock.now());
}
