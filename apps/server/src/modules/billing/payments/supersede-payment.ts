import { sql } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { publishOrderChange, setOrdersBankTransferTime } from '../../booking';
import { callGateway } from './gateways';
import { hasItemFor, hasPendingItemFor } from './payment-items';
import type { PaymentRow } from './tables';

/** The subject is the payment id. */
export const RECONCILE_PAYMENT_JOB = 'reconcile-payment';

/** A bank transfer may already be on its way, so it stays pending while any order waits for it. */
const IS_AWAITED_TRANSFER = sql<boolean>`(
  provider = 'bank_transfer'
  and exists (select from payment_items where payment_id = payments.id and is_pending)
)`;

/** Resolves with whether this call closed the checkout. A failure is logged and counts as false. */
export function closeCheckout(
  context: Context,
  { provider, providerRef }: PaymentRow,
): Promise<boolean> {
  return callGateway(context, provider, (gateway) => gateway.close(providerRef)).catch(() => false);
}

/** Fails those of the payments that are pending. */
export async function failPayments(
  transaction: Context,
  paymentIds: readonly string[],
  failure: 'declined' | 'expired' | 'superseded' | 'cancelled' | 'rejected',
): Promise<void> {
  const orders = await transaction.db
    .with('failed', (query) =>
      query
        .updateTable('payments')
        .set({ state: 'failed', failure })
        .where(isAnyOf('id', paymentIds))
        .where('state', '=', 'created')
        .returning('id'),
    )
    .selectFrom('paymentItems')
    .select(['orderId as id', 'accountId'])
    .where(sql<boolean>`payment_id = any(array(select id from failed))`)
    .execute();
  await publishOrderChange(transaction, ...orders);
}

/** Schedules the jobs that close the checkouts of the orders' failed payments. */
async function scheduleCheckoutClosing(
  transaction: Context,
  orderIds: readonly string[],
): Promise<void> {
  const payments = await transaction.db
    .selectFrom('payments')
    .select('id')
    .where(hasItemFor(orderIds))
    .where('state', '=', 'failed')
    .where('provider', '!=', 'bank_transfer')
    .where('paidFen', 'is', null)
    .execute();
  await scheduleJobs(transaction, RECONCILE_PAYMENT_JOB, map(payments, 'id'));
}

/** For when the amount due or the method changes. The orders must be locked in `transaction`. */
export async function supersedePendingPayments(
  transaction: Context,
  orderIds: readonly string[],
): Promise<void> {
  const { db } = transaction;
  // The lock of one order does not exclude a transaction on another order of the same payment.
  const pendingPayments = await db
    .selectFrom('payments')
    .select('id')
    .where(hasPendingItemFor(orderIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  if (pendingPayments.length > 0) {
    await db
      .updateTable('paymentItems')
      .set({ isPending: false })
      .where(isAnyOf('orderId', orderIds))
      .where('isPending', 'is', true)
      .execute();
    await setOrdersBankTransferTime(transaction, orderIds, null);
    const outdatedPayments = await db
      .selectFrom('payments')
      .select('id')
      .where(isAnyOf('id', map(pendingPayments, 'id')))
      .where((eb) => eb.not(IS_AWAITED_TRANSFER))
      .execute();
    await failPayments(transaction, map(outdatedPayments, 'id'), 'superseded');
  }
  await scheduleCheckoutClosing(transaction, orderIds);
}
