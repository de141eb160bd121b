import { randomUUID } from 'node:crypto';

import type { Fen, RefundReason } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';

import { runInTransaction, type Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { deleteAbandonedJobsOf } from '../../../platform/jobs/abandoned-jobs';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { publishOrderChange } from '../../booking';
import { getPaymentRow, lockPayment } from '../payments/payment-rows';
import { SEND_REFUND_JOB } from './send-refund';

interface RefundOptions {
  /** Leaves the refunds to operations. Those of a bank transfer are always manual. */
  isManual?: boolean;
  /** Why a settlement holds more than its order costs. Defaults to `adjustment`. */
  surplusReason?: RefundReason;
}

const REFUNDABLE_FEN = sql<Fen>`get_refundable_fen(allocations)`;

/** A predicate on `orders`: whether a refund failed, and no later one covers its amount. */
export const HAS_FAILED_REFUND = sql<boolean>`exists (
  select from refunds join allocations using (payment_id, order_id)
  where order_id = orders.id and refunds.state = 'failed' and ${REFUNDABLE_FEN} > 0
)`;

/** The refunds share one gateway key and one job, because a gateway limits the refunds of a payment. */
async function savePayout(
  transaction: Context,
  allocations: Omit<Row<'allocations'>, 'paidAt'>[],
  { isManual, surplusReason = 'adjustment' }: RefundOptions,
): Promise<void> {
  const gatewayKey = randomUUID().replaceAll('-', '');
  const createdAt = transaction.clock.now();
  const refunds = await transaction.db
    .insertInto('refunds')
    .values(
      allocations.map(({ kind, ...fields }) => ({
        ...fields,
        reason: kind === 'settlement' ? surplusReason : kind,
        isManual,
        state: 'pending',
        gatewayKey,
        createdAt,
      })),
    )
    .returning('id')
    .execute();
  if (!isManual) await scheduleJobs(transaction, SEND_REFUND_JOB, map(refunds.slice(0, 1), 'id'));
}

/**
 * Saves a refund for each allocation of the payment that holds more than it pays for. A job calls the
 * gateway after the commit, so no money moves under a key that is not stored. Idempotent. Resolves with
 * the total of the new refunds.
 */
export function requestRefunds(
  context: Context,
  paymentId: string,
  options: RefundOptions = {},
): Promise<Fen> {
  return runInTransaction(context, async (transaction) => {
    await lockPayment(transaction, paymentId);
    const { provider } = await getPaymentRow(transaction, paymentId);
    const isManual = provider === 'bank_transfer' || options.isManual;
    const allocations = await transaction.db
      .selectFrom('allocations')
      .select(['accountId', 'paymentId', 'orderId', 'kind', REFUNDABLE_FEN.as('amountFen')])
      .where('paymentId', '=', paymentId)
      .where(REFUNDABLE_FEN, '>', 0)
      .orderBy(sql`(select seq from orders where id = allocations.order_id)`)
      .execute();

    for (const sameKind of Object.values(groupBy(allocations, 'kind'))) {
      await savePayout(transaction, sameKind, { ...options, isManual });
    }
    await publishOrderChange(
      transaction,
      ...allocations.map(({ orderId, accountId }) => ({ id: orderId, accountId })),
    );
    return sumBy(allocations, 'amountFen');
  });
}

/** Refunds what the order's payments hold beyond its charges, also after a failed refund. */
export function refundOrderCredit(
  context: Context,
  orderId: string,
  options?: RefundOptions,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const allocations = await transaction.db
      .selectFrom('allocations')
      .select('paymentId')
      .where('orderId', '=', orderId)
      .orderBy('paymentId')
      .execute();
    const paymentIds = map(allocations, 'paymentId');

    await deleteAbandonedJobsOf(transaction, paymentIds);
    for (const paymentId of paymentIds) await requestRefunds(transaction, paymentId, options);
  });
}
