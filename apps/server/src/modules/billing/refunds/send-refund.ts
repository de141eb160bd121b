import { computeRefundPollTime, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { abandonJob } from '../../../platform/jobs/job-failures';
import { isPermanentError } from '../../../platform/permanent-error';
import { callGateway } from '../payments/gateways';
import { getPaymentRow } from '../payments/payment-rows';
import { RECONCILE_PAYMENT_JOB } from '../payments/supersede-payment';
import { lockPayout, recordRefundSuccess, updatePayout, type Payout } from './payouts';

/** The subject is the id of a payout's first refund. */
export const SEND_REFUND_JOB = 'send-refund';

/** Operations see the abandoned job. Retrying it requests a new refund for the amount still owed. */
async function recordRefundFailure(transaction: Context, payout: Payout): Promise<void> {
  await updatePayout(transaction, payout, { state: 'failed' });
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
