import { ApiError } from '@coldchain/contract';
import type { Fen, Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { getOrderRow, publishOrderChange } from '../../booking';
import { sendMessage } from '../../notifications';
import { lockPayment } from '../payments/payment-rows';

/** The first of the refunds that share a `gatewayKey`, with their total as `amountFen`. */
export type Payout = Row<'refunds'> & { orderCount: number };

const REFUNDED_FEN = sql<Fen>`(
  select sum(amount_fen) from refunds where payment_id = payments.id and state = 'succeeded'
)`;

export async function lockPayout({ db }: Context, refundId: string): Promise<Payout> {
  const refunds = await db
    .selectFrom('refunds')
    .selectAll()
    .where(
      'gatewayKey',
      '=',
      db.selectFrom('refunds').select('gatewayKey').where('id', '=', refundId),
    )
    .orderBy('seq')
    .forNoKeyUpdate()
    .execute();

  const [firstRefund] = refunds;
  if (!firstRefund) throw new ApiError('not_found', `Refund ${refundId} not found`);
  return { ...firstRefund, amountFen: sumBy(refunds, 'amountFen'), orderCount: refunds.length };
}

export async function updatePayout(
  transaction: Context,
  { gatewayKey }: Payout,
  changes: Partial<Pick<Payout, 'state' | 'refundedAt' | 'serialNumber'>>,
): Promise<void> {
  const orders = await transaction.db
    .updateTable('refunds')
    .set(changes)
    .where('gatewayKey', '=', gatewayKey)
    .returning(['orderId as id', 'accountId'])
    .execute();
  await publishOrderChange(transaction, ...orders);
}

export async function recordRefundSuccess(
  transaction: Context,
  payout: Payout,
  refundedAt: Instant,
  serialNumber?: string,
): Promise<void> {
  const { paymentId, orderId, amountFen, reason, orderCount, isManual } = payout;
  await lockPayment(transaction, paymentId);
  await updatePayout(transaction, payout, { state: 'succeeded', refundedAt, serialNumber });
  // A payment that settled an order stays `paid`.
  await transaction.db
    .updateTable('payments')
    .set({ state: 'refunded', refundedAt })
    .where((eb) => eb.and({ id: paymentId, state: 'failed' }))
    .where('paidFen', '=', REFUNDED_FEN)
    .execute();

  const order = await getOrderRow(transaction, orderId);
  await sendMessage(transaction, order, 'refunded', {
    refund: { amountFen, reason, orderCount, isManual },
  });
}
