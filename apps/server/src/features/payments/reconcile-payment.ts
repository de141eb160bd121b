import { computeNextPollTime, getRefundDueFen, type Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { callExternalService } from '../../platform/external-call';
import { publishOrderChange } from '../orders/write-order';
import { confirmPayment } from './confirm-payment';
import { getPaymentRow } from './read-payments';
import type { PaymentRow } from './tables';

async function refundPayment(transaction: Context, payment: PaymentRow): Promise<void> {
  await callExternalService(transaction, 'The payment gateway', () =>
    transaction.paymentGateway.refund(payment.providerRef, getRefundDueFen(payment)),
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
    await refundPayment(transaction, payment);
    return null;
  }

  return computeNextPollTime(await confirmPayment(transaction, paymentId), transaction.clock.now());
}
