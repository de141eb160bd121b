/** Only readings measured between pickup and the last unloading count toward excursions. */
import type { Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { CHECK_SENSORS_JOB } from './check-sensors';
import { enqueueOrder } from './detection-queue';

/** Readings from a device whose clock is ahead can already be stored, and now start to count. */
export async function startMonitoring(
  transaction: Context,
  orderId: string,
  pickedUpAt: Instant,
): Promise<void> {
  await enqueueOrder(transaction, orderId, pickedUpAt);
  await scheduleJobs(transaction, CHECK_SENSORS_JOB, [orderId]);
}

/** Stored readings that are dated after `unloadedAt` stop counting. */
export function stopMonitoring(
  transaction: Context,
  orderId: string,
  unloadedAt: Instant,
): Promise<void> {
  return enqueueOrder(transaction, orderId, unloadedAt);
}
