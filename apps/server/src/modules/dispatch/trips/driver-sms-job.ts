import type { NotNull } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { scheduleSelectedTenantJobs } from '../../../platform/jobs/tenant-jobs';

/** The alert delivery feature handles this job. Its subject is a phone number, and its tenant a shipper. */
export const SEND_DRIVER_SMS_JOB = 'send-driver-sms';

/** Call when these orders get an out-of-band alert or another driver. */
export async function scheduleDriverSms(transaction: Context, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return;

  const jobs = transaction.db
    .selectFrom('orders')
    .select(['driverPhone as subjectId', 'accountId as tenantId'])
    .distinct()
    .where(isAnyOf('id', orderIds))
    .where('driverPhone', 'is not', null)
    .$narrowType<{ subjectId: NotNull }>();
  await scheduleSelectedTenantJobs(transaction, SEND_DRIVER_SMS_JOB, jobs);
}
