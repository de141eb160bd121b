import { getAllocationKind, resolvePayment, type GatewayStatus } from '@coldchain/domain';

import { runInTransaction, type Context } from '../../../platform/context';
import { callExternalService } from '../../../platform/external-call';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { lockOrder, publishOrderChange, transitionOrder, type OrderRow } from '../../booking';
import { getChargedFen } from '../charges/sum-charges';
import { getPaymentRow } from './read-payments';
import { RECONCILE_PAYMENT_JOB, supersedePendingPayment } from './supersede-payment';
import type { PaymentRow } from './tables';

export function fetchGatewayStatus(
  context: Context,
  { providerRef }: PaymentRow,
): Promise<GatewayStatus> {
  return callExternalService(context, 'The payment gateway', () =>
    context.paymentGateway.confirm(providerRef),
  );
}

/** Assigns what the gateway collected to `order`. It either settles the order or is refunded. */
async function allocatePayment(
  transaction: Context,
  order: OrderRow,
  payment: PaymentRow,
): Promise<void> {
  const { id: paymentId, accountId, paidFen, paidAt } = payment;
  if (!paidFen || !paidAt) return;

  const kind = getAllocationKind(payment);
  await transaction.db
    .insertInto('allocations')
    .values({ paymentId, orderId: order.id, accountId, kind, amountFen: paidFen, paidAt })
    .execute();

  if (kind === 'settlement') {
    await transitionOrder(transaction, order, 'settled', {}, paidAt);
    // A late success can settle the order while a newer payment is pending.
    await supersedePendingPayment(transaction, order.id);
  } else {
    // The shipper's database role cannot write refunds.
    await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [paymentId]);
  }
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
      chargedFen: await getChargedFen(transaction, orderId),
      now: transaction.clock.now(),
    });
    if (!changes) return currentPayment;

    const payment = { ...currentPayment, ...changes };
    await transaction.db.updateTable('payments').set(changes).where('id', '=', id).execute();
    await publishOrderChange(transaction, order);

    await allocatePayment(transaction, order, payment);
    return payment;
  });
}

/** Queries the gateway, the only source of a payment's result, and records what it reports. */
export async function confirmPayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const payment = await getPaymentRow(context, paymentId);
  if (payment.paidFen !== null) return payment;

  return applyGatewayStatus(context, payment, await fetchGatewayStatus(context, payment));
}
