import { computeNextPollTime, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { requestRefunds } from '../refunds/request-refunds';
import { applyGatewayStatus, fetchGatewayStatus } from './confirm-payment';
import { getPaymentRow } from './payment-rows';
import { closeCheckout } from './supersede-payment';

/**
 * Job handler: polls the gateway until the result is final, closes the checkout of a failed payment,
 * and requests the refunds that are due.
 */
export async function reconcilePayment(
  transaction: Context,
  paymentId: string,
): Promise<Instant | null> {
  const payment = await getPaymentRow(transaction, paymentId);
  if (payment.paidFen !== null) {
    await requestRefunds(transaction, paymentId);
    return null;
  }

  const status = await fetchGatewayStatus(transaction, payment);
  if (payment.state === 'failed' && status.state === 'pending') {
    await closeCheckout(transaction, payment);
  }
  const updatedPayment = await applyGatewayStatus(transaction, payment, status);
  return computeNextPollTime(updatedPayment, transaction.clock.now());
}
