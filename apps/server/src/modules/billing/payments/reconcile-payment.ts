import {
  computeNextPollTime,
  getRefundDueFen,
  getRefundReason,
  type Instant,
} from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { publishOrderChange } from '../../booking';
import { sendMessage } from '../../notifications';
import { applyGatewayStatus, fetchGatewayStatus } from './confirm-payment';
import { getPaymentRow } from './read-payments';
import { closeCheckout } from './supersede-payment';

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

  const refundedAt = await callExternalService(transaction, 'The payment gateway', () =>
    transaction.paymentGateway.refund(payment.providerRef, refundFen),
  );

  await transaction.db
    .updateTable('payments')
    .set({ state: 'refunded', refundedAt: refundedAt ?? transaction.clock.now() })
    .where('id', '=', payment.id)
    .execute();

  const order = { id: payment.orderId, accountId: payment.accountId, number: payment.orderNumber };
  const refund = { amountFen: refundFen, reason: getRefundReason(payment) };
  await publishOrderChange(transaction, order);
  await sendMessage(transaction, order, 'refunded', { refund });
}

/**
 * Job handler: polls the gateway until the result is final, closes the checkout of a failed payment,
 * and refunds any surplus.
 */
export async function reconcilePayment(
  transaction: Context,
  paymentId: string,
): Promise<Instant | null> {
  const payment = await getPaymentRow(transaction, paymentId);
  if (getRefundDueFen(payment) > 0) await refundPayment(transaction, paymentId);
  if (payment.paidFen !== null) return null;

  const status = await fetchGatewayStatus(transaction, payment);
  if (payment.state === 'failed' && status.state === 'pending') {
    await closeCheckout(transaction, payment);
  }
  const updatedPayment = await applyGatewayStatus(transaction, payment, status);
  return computeNextPollTime(updatedPayment, transaction.clock.now());
}
