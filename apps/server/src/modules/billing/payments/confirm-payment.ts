import {
  allocateBankTransfer,
  allocatePayment,
  findPaymentFailure,
  getPaymentResult,
  type Fen,
  type GatewayStatus,
  type Instant,
} from '@coldchain/domain';
import filter from 'lodash/filter';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { lockOrderRows, publishOrderChange, settleOrders } from '../../booking';
import { schedulePaymentReminder } from '../overdue/send-reminder';
import { callGateway } from './gateways';
import { getDueFen, listPaymentItems } from './payment-items';
import { getPaymentRow } from './payment-rows';
import { failPayments, RECONCILE_PAYMENT_JOB, supersedePendingPayments } from './supersede-payment';
import type { PaymentRow } from './tables';

export function fetchGatewayStatus(
  context: Context,
  { provider, providerRef }: PaymentRow,
): Promise<GatewayStatus> {
  return callGateway(context, provider, (gateway) => gateway.confirm(providerRef));
}

/** Each order's part of `paidFen` either settles that order or is refunded. Idempotent. */
async function recordCollection(
  transaction: Context,
  { id: paymentId, accountId, provider }: PaymentRow,
  paidFen: Fen,
  paidAt: Instant = transaction.clock.now(),
): Promise<void> {
  const { db } = transaction;
  const items = await listPaymentItems(transaction, paymentId);
  const orders = await lockOrderRows(transaction, map(items, 'orderId'));
  const amountsByOrderId = new Map(items.map(({ orderId, amountFen }) => [orderId, amountFen]));
  const pendingIds = new Set(map(filter(items, 'isPending'), 'orderId'));
  const allocate = provider === 'bank_transfer' ? allocateBankTransfer : allocatePayment;
  const allocations = allocate(
    sortBy(orders, 'chargedAt', 'seq').map((order) => ({
      orderId: order.id,
      amountFen: amountsByOrderId.get(order.id) ?? 0,
      dueFen: getDueFen(order),
      isPending: pendingIds.has(order.id),
    })),
    paidFen,
  );

  const { numUpdatedRows } = await db
    .updateTable('payments')
    .set({ ...getPaymentResult(allocations), paidFen, paidAt })
    .where('id', '=', paymentId)
    .where('paidFen', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n || allocations.length === 0) return;

  await db
    .insertInto('allocations')
    .values(allocations.map((allocation) => ({ ...allocation, paymentId, accountId, paidAt })))
    .execute();

  const settledIds = map(filter(allocations, { kind: 'settlement' }), 'orderId');
  const [settledOrders, otherOrders] = partition(orders, ({ id }) => settledIds.includes(id));
  await settleOrders(transaction, settledOrders, paidAt);
  await publishOrderChange(transaction, ...otherOrders);
  // A late success can settle an order while a newer payment is pending.
  await supersedePendingPayments(transaction, settledIds);
  await schedulePaymentReminder(transaction, accountId);

  // The shipper's database role cannot write refunds.
  if (paidFen > sumBy(settledOrders, getDueFen)) {
    await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, [paymentId]);
  }
}

/** Resolves with the updated payment. `payment` may be out of date. */
export function applyGatewayStatus(
  context: Context,
  payment: PaymentRow,
  status: GatewayStatus,
): Promise<PaymentRow> {
  return runInTransaction(context, async (transaction) => {
    if (status.state === 'paid') {
      await recordCollection(transaction, payment, status.amountFen, status.paidAt);
    } else {
      const failure = findPaymentFailure(payment, status.state, transaction.clock.now());
      if (failure) await failPayments(transaction, [payment.id], failure);
    }
    return getPaymentRow(transaction, payment.id);
  });
}

/** Queries the gateway, the only source of a payment's result, and records what it reports. */
export async function confirmPayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const payment = await getPaymentRow(context, paymentId);
  if (payment.paidFen !== null || payment.provider === 'bank_transfer') return payment;

  return applyGatewayStatus(context, payment, await fetchGatewayStatus(context, payment));
}
