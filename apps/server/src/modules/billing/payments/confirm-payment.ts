import { getRefundDueFen, resolvePayment, type GatewayStatus } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { lockOrder, publishOrderChange, transitionOrder, type OrderRow } from '../../booking';
import { getPaymentRow } from './read-payments';
import {
  markSuperseded,
  RECONCILE_PAYMENT_JOB,
  scheduleCheckoutClosing,
} from './supersede-payment';
import type { PaymentRow } from './tables';

export function fetchGatewayStatus(
  context: Context,
  { providerRef }: PaymentRow,
): Promise<GatewayStatus> {
  return callExternalService(context, 'The payment gateway', () =>
    context.paymentGateway.confirm(providerRef),
  );
}

/** A late success can settle `order` while a newer payment is pending. */
async function settleOrder(
  transaction: Context,
  order: OrderRow,
  { paidAt }: PaymentRow,
): Promise<void> {
  await transitionOrder(transaction, order, 'settled', {}, paidAt ?? undefined);
  await markSuperseded(transaction, { orderId: order.id, state: 'created' });
  await scheduleCheckoutClosing(transaction, order.id);
}

/** The order's lock guards its payments, so the payment is read again once that lock is held. */
export function applyGatewayStatus(
  context: Context,
  { id, orderId }: PaymentRow,
  status: GatewayStatus,
): Promise<PaymentRow> {
  return runInTransaction(context, async (transaction) => {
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

    if (payment.state === 'paid') await settleOrder(transaction, order, payment);
    if (getRefundDueFen(payment) > 0) await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [id]);
    return payment;
  });
}

/** Queries the gateway, the only source of a payment's result, and records what it reports. */
export async function confirmPayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const payment = await getPaymentRow(context, paymentId);
  if (payment.paidFen !== null) return payment;

  return applyGatewayStatus(context, payment, await fetchGatewayStatus(context, payment));
}
