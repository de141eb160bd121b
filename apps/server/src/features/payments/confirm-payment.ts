import { getRefundDueFen, resolvePayment, type GatewayStatus } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../platform/context';
import { callExternalService } from '../../platform/external-call';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { lockOrder } from '../orders/read-order';
import { publishOrderChange, transitionOrder } from '../orders/write-order';
import { getPaymentRow } from './read-payments';
import { RECONCILE_PAYMENT_JOB } from './start-payment';
import type { PaymentRow } from './tables';

/** The order's lock guards its payments, so the payment is read again once that lock is held. */
async function applyGatewayStatus(
  transaction: Context,
  { id, orderId }: PaymentRow,
  status: GatewayStatus,
): Promise<PaymentRow> {
  const order = await lockOrder(transaction, orderId);
  const currentPayment = await getPaymentRow(transaction, id);

  const changes = resolvePayment(currentPayment, status, {
    isOrderSettled: order.status === 'settled',
    now: transaction.clock.now(),
  });
  if (!changes) return currentPayment;

  const payment = { ...currentPayment, ...changes };
  await transaction.db.updateTable('payments').set(changes).where('id', '=', id).execute();
  await publishOrderChange(transaction, order);

  if (payment.state === 'paid') await transitionOrder(transaction, order, 'settled');
  if (getRefundDueFen(payment) > 0) await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [id]);
  return payment;
}

/** Queries the gateway, the only source of a payment's result, and records what it reports. */
export async function confirmPayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const payment = await getPaymentRow(context, paymentId);
  if (payment.paidFen !== null) return payment;

  const status = await callExternalService(context, 'The payment gateway', () =>
    context.paymentGateway.confirm(payment.providerRef),
  );
  return runInTransaction(context, (transaction) =>
    applyGatewayStatus(transaction, payment, status),
  );
}
