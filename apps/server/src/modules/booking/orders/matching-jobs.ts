/** The matching feature handles these jobs. Their tenant is the order's shipper. */
import type { Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { scheduleTenantJobs } from '../../../platform/jobs/tenant-jobs';
import type { OrderRow } from './tables';

/** The first search of a match round. */
export const START_MATCHING_JOB = 'start-matching';
/** Follows a carrier's answer, a cancellation or a deadline. */
export const MATCH_ORDER_JOB = 'match-order';
/** Offers a vehicle the orders that wait for it, and then stores its vacancy. */
export const FILL_VACANCY_JOB = 'fill-vacancy';

export function scheduleOrderJobs(
  transaction: Context,
  kind: string,
  orders: readonly Pick<OrderRow, 'id' | 'accountId'>[],
  runAt?: Instant,
): Promise<void> {
  const jobs = orders.map(({ id, accountId }) => ({ subjectId: id, tenantId: accountId }));
  return scheduleTenantJobs(transaction, kind, jobs, runAt);
}

/** Call when `order` changes its status on these vehicles, or closes its offers to them. */
export function scheduleVacancyJobs(
  transaction: Context,
  order: OrderRow,
  vehicleIds: readonly string[],
): Promise<void> {
  const jobs = vehicleIds.map((subjectId) => ({ subjectId, tenantId: order.accountId }));
  return scheduleTenantJobs(transaction, FILL_VACANCY_JOB, jobs);
}
