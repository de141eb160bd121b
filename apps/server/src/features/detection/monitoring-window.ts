/** Only readings measured between pickup and the last unloading count toward excursions. */
import type { Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { CHECK_SENSORS_JOB } from './check-sensors';

/** The subject is the order id. */
export const APPLY_WINDOW_START_JOB = 'apply-window-start';
export const APPLY_WINDOW_END_JOB = 'apply-window-end';

export async function startMonitoring(
  transaction: Context,
  orderId: string,
  pickedUpAt: Instant,
): Promise<void> {
  await scheduleJobs(transaction, APPLY_WINDOW_START_JOB, [orderId], pickedUpAt);
  await scheduleJobs(transaction, CHECK_SENSORS_JOB, [orderId], pickedUpAt);
}

export function stopMonitoring(
  transaction: Context,
  orderId: string,
  unloadedAt: Instant,
): Promise<void> {
  return scheduleJobs(transaction, APPLY_WINDOW_END_JOB, [orderId], unloadedAt);
}
