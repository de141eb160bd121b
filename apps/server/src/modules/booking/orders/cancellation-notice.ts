import type { Context } from '../../../platform/context';
import { defineJob, scheduleJobs } from '../../../platform/jobs/jobs';
import { sendMessages } from '../../notifications';
import { getOrderRow } from './read-order';
import type { OrderRow } from './tables';

/** A job, because the shipper role cannot write messages. */
const SEND_CANCELLATION_NOTICE_JOB = 'send-cancellation-notice';

/** Does so only if the booker is not the only member who has changed or cancelled `order`. */
export async function scheduleCancellationNotice(
  transaction: Context,
  order: OrderRow,
): Promise<void> {
  if (order.changedBy.length === 0) return;

  await scheduleJobs(transaction, SEND_CANCELLATION_NOTICE_JOB, [order.id]);
}

async function sendCancellationNotice(transaction: Context, orderId: string): Promise<null> {
  const order = await getOrderRow(transaction, orderId);
  if (order.cancelledBy) {
    await sendMessages(transaction, [
      { order, type: 'colleague_cancelled', details: {}, actingUserId: order.cancelledBy },
    ]);
  }
  return null;
}

export const sendCancellationNoticeTask = defineJob(
  SEND_CANCELLATION_NOTICE_JOB,
  sendCancellationNotice,
);
