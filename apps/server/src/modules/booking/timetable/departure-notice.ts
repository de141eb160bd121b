import { DAY, getElapsedMs, hasTripEnded, type PickupPlan } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { defineJob, scheduleJobs } from '../../../platform/jobs/jobs';
import { sendMessage } from '../../notifications';
import { lockOrder } from '../orders/read-order';
import type { OrderRow } from '../orders/tables';

/** A job, because the shipper role cannot write messages. */
const SEND_DEPARTURE_NOTICE_JOB = 'send-departure-notice';
/** Covers a weekend. */
const MAX_UNANNOUNCED_WAIT = 2 * DAY;

/** Does so only if `request` named no departure, and the cut-off of `order` is long after its pickup. */
export async function scheduleDepartureNotice(
  transaction: Context,
  { id, windowEnd, departure }: OrderRow,
  request: PickupPlan,
): Promise<void> {
  if (!departure || request.departure) return;
  if (getElapsedMs(windowEnd, departure.cutoffAt) <= MAX_UNANNOUNCED_WAIT) return;

  await scheduleJobs(transaction, SEND_DEPARTURE_NOTICE_JOB, [id]);
}

async function sendDepartureNotice(transaction: Context, orderId: string): Promise<null> {
  const order = await lockOrder(transaction, orderId);
  if (!hasTripEnded(order.status)) await sendMessage(transaction, order, 'departure_wait');
  return null;
}

export const sendDepartureNoticeTask = defineJob(SEND_DEPARTURE_NOTICE_JOB, sendDepartureNotice);
