import { computeRefundPollTime, type Fen, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { abandonJob } from '../../../platform/jobs/job-failures';
import { isPermanentError } from '../../../platform/permanent-error';
import { getOrderRow, publishOrderChange } from '../../booking';
import { isAccountDeleted } from '../../identity';
import { sendMessage } from '../../notifications';
import { callGateway } from '../payments/gateways';
import { getPaymentRow, lockPayment } from '../payments/read-payments';
import { RECONCILE_PAYMENT_JOB } from '../payments/supersede-payment';

/** The subject is the id of a payout's first refund. */
export const SEND_REFUND_JOB = 'send-refund';

/** The first of the refunds that share a `gatewayKey`, with their total as `amountFen`. */
type Payout = Row<'refunds'> & { orderCount: number };

const REFUNDED_FEN = sql<Fen>`(
  select sum(amount_fen) from refunds where payment_id = payments.id and state = 'succeeded'
)`;

async function lockPayout({ db }: Context, refundId: string): Promise<Payout> {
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
  if (!firstRefund) throw new Error(`Refund ${refundId} not found`);
  return { ...firstRefund, amountFen: sumBy(refunds, 'amountFen'), orderCount: refunds.length };
}

async function updatePayout(
  transaction: Context,
  { gatewayKey }: Payout,
  changes: Pick<Payout, 'state' | 'refundedAt'>,
): Promise<void> {
  const orders = await transaction.db
    .updateTable('refunds')
    .set(changes)
    .where('gatewayKey', '=', gatewayKey)
    .returning(['orderId as id', 'accountId'])
    .execute();
  await publishOrderChange(transaction, ...orders);
}

async function recordRefundSuccess(
  transaction: Context,
  payout: Payout,
  refundedAt: Instant,
): Promise<void> {
  const { accountId, paymentId, orderId, amountFen, reason, orderCount } = payout;
  await lockPayment(transaction, paymentId);
  await updatePayout(transaction, payout, { state: 'succeeded', refundedAt });
  // A payment that settled an order stays `paid`.
  await transaction.db
    .updateTable('payments')
    .set({ state: 'refunded', refundedAt })
    .where((eb) => eb.and({ id: paymentId, state: 'failed' }))
    .where('paidFen', '=', REFUNDED_FEN)
    .execute();
  if (await isAccountDeleted(transaction, accountId)) return;

  const order = await getOrderRow(transaction, orderId);
  await sendMessage(transaction, order, 'refunded', { refund: { amountFen, reason, orderCount } });
}

/** Operations see the abandoned job. Retrying it requests a new refund for the amount still owed. */
async function recordRefundFailure(transaction: Context, payout: Payout): Promise<void> {
  await updatePayout(transaction, payout, { state: 'failed', refundedAt: null });
  await abandonJob(transaction, {
    kind: RECONCILE_PAYMENT_JOB,
    subjectId: payout.paymentId,
    failureCount: 0,
  });
}

/** Job handler. A refund whose outcome is unknown stays pending, and is sent again with its key. */
export async function sendRefund(transaction: Context, refundId: string): Promise<Instant | null> {
  const { clock, log } = transaction;
  const payout = await lockPayout(transaction, refundId);
  if (payout.state !== 'pending') return null;

  const { provider, providerRef } = await getPaymentRow(transaction, payout.paymentId);
  try {
    const status = await callGateway(transaction, provider, (gateway) =>
      gateway.refund(providerRef, payout.amountFen, payout.gatewayKey),
    );
    if (status.state === 'processing') return computeRefundPollTime(payout.createdAt, clock.now());
    await recordRefundSuccess(transaction, payout, status.refundedAt ?? clock.now());
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    log.error({ err: error, refundId }, 'Refund refused');
    await recordRefundFailure(transaction, payout);
  }
  return null;
}
