/** A carrier is inactive while it is suspended or has no key. Its vehicles then have no vacancies. */
import { ApiError } from '@coldchain/contract';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { runInExclusiveTransaction } from '../../../platform/exclusive-transaction';
import { defineTenantJob, scheduleTenantJobs } from '../../../platform/jobs/tenant-jobs';
import { deleteCarrierVacancies, updateVacancies } from '../matching/vacancies';
import { rematchOrdersOfferedTo } from '../matching/write-offers';
import { getFleetLockName, IS_UNMERGED, isCarrierInactive } from './tables';

/** The subject is the first vehicle of a batch, and the tenant is its carrier. */
const RESTORE_VACANCIES_JOB = 'restore-vacancies';
const VEHICLES_PER_BATCH = 250;

async function scheduleVacancyRestoration(transaction: Context, carrierId: string): Promise<void> {
  const vehicles = await transaction.db
    .selectFrom('vehicles')
    .select(['id as subjectId', 'carrierId as tenantId'])
    .where('carrierId', '=', carrierId)
    .where(IS_UNMERGED)
    .orderBy('seq')
    .execute();
  const jobs = vehicles.filter((_, index) => index % VEHICLES_PER_BATCH === 0);
  await scheduleTenantJobs(transaction, RESTORE_VACANCIES_JOB, jobs);
}

async function restoreVacancies(transaction: Context, firstVehicleId: string): Promise<null> {
  const vehicles = transaction.db.selectFrom('vehicles');
  const { carrierId, seq } = await vehicles
    .select(['carrierId', 'seq'])
    .where('id', '=', firstVehicleId)
    .executeTakeFirstOrThrow();
  const batch = await vehicles
    .select('id')
    .where('carrierId', '=', carrierId)
    .where(IS_UNMERGED)
    .where('seq', '>=', seq)
    .orderBy('seq')
    .limit(VEHICLES_PER_BATCH)
    .execute();

  await updateVacancies(transaction, map(batch, 'id'));
  return null;
}

export const restoreVacanciesTask = defineTenantJob(RESTORE_VACANCIES_JOB, restoreVacancies, {
  maxDutyCycle: 0.5,
});

async function isCarrierActive({ db }: Context, carrierId: string): Promise<boolean> {
  const { isInactive } = await db
    .selectFrom('carriers as carrier')
    .select(isCarrierInactive('carrier.id').as('isInactive'))
    .where('id', '=', carrierId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Carrier ${carrierId} not found`));
  return !isInactive;
}

/**
 * Runs `change`, which alters the carrier's keys or suspension, and then updates its vacancies and
 * offers. Throws `not_found` for an unknown `carrierId`.
 */
export function changeCarrierActivity<Result>(
  context: Context,
  carrierId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runInExclusiveTransaction(context, getFleetLockName(carrierId), async (transaction) => {
    const wasActive = await isCarrierActive(transaction, carrierId);
    const result = await change(transaction);
    const isActive = await isCarrierActive(transaction, carrierId);

    if (isActive && !wasActive) await scheduleVacancyRestoration(transaction, carrierId);
    if (wasActive && !isActive) {
      // This waits for the vehicles' locks, so the next statement sees every offer that was made.
      await deleteCarrierVacancies(transaction, carrierId);
      await rematchOrdersOfferedTo(transaction, 'carrierId', carrierId);
    }
    return result;
  });
}
