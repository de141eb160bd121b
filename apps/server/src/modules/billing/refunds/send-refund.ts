import type { Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import type { Row } from '../../../platform/database/tables';
import { callExternalService } from '../../../platform/external-call';
import { abandonJob } from '../../../platform/jobs/job-failures';
import { isPermanentError } from '../../../platform/permanent-error';
import { getOrderRow, publishOrderChange } from '../../booking';
import { isAccountDeleted } from '../../identity';
import { sendMessage } from '../../notifications';
import { getPaymentRow } from '../payments/read-payments';
import { RECONCILE_PAYMENT_JOB } from '../payments/supersede-payment';

/** The subject is the refund id. */
export const SEND_REFUND_JOB = 'send-refund';

type RefundRow = Row<'refunds'>;

async function recordRefundSuccess(
  transaction: Context,
  { id, accountId, paymentId, orderId, amountFen, reason }: RefundRow,
  refundedAt: Instant,
): Promise<void> {
  const { db } = transaction;
  await db
    .updateTable('refunds')
    .set({ state: 'succeeded', refundedAt })
    .where('id', '=', id)
    .execute();
  // A payment that settled its order stays `paid`.
  await db
    .updateTable('payments')
    .set({ state: 'refunded', refundedAt })
    .where((eb) => eb.and({ id: paymentId, state: 'failed' }))
    .execute();
  if (await isAccountDeleted(transaction, accountId)) return;

  const order = await getOrderRow(transaction, orderId);
  await publishOrderChange(transaction, order);
  await sendMessage(transaction, order, 'refunded', { refund: { amountFen, reason } });
}

/** Operations see the abandoned job. Retrying it requests a new refund for the amount still owed. */
async function recordRefundFailure(
  transaction: Context,
  { id, accountId, paymentId, orderId }: RefundRow,
): Promise<void> {
  await transaction.db
    .updateTable('refunds')
    .set({ state: 'failed' })
    .where('id', '=', id)
    .execute();
  await abandonJob(transaction, {
    kind: RECONCILE_PAYMENT_JOB,
    subjectId: paymentId,
    failureCount: 0,
  });
  await publishOrderChange(transaction, { id: orderId, accountId });
}

/** Job handler. A refund whose outcome is unknown stays pending, and is sent again with its key. */
export async function sendRefund(transaction: Context, refundId: string): Promise<null> {
  const { db, clock, log, paymentGateway } = transaction;
  const refund = await db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', refundId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (refund.state !== 'pending') return null;

  const { providerRef } = await getPaymentRow(transaction, refund.paymentId);
  try {
    const refundedAt = await callExternalService(transaction, 'The payment gateway', () =>
      paymentGateway.refund(providerRef, refund.amountFen, refund.gatewayKey),
    );
    await recordRefundSuccess(transaction, refund, refundedAt ?? clock.now());
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    log.error({ err: error, refundId }, 'Refund refused');
    await recordRefundFailure(transaction, refund);
  }
  return null;
}
