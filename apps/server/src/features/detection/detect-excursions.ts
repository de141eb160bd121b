import { sql } from 'kysely';
import uniq from 'lodash/uniq';

import { runInTransaction, type Context } from '../../platform/context';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { CHECK_SENSORS_JOB } from './check-sensors';
import { dequeueChangedSensors } from './detection-queue';
import { recomputeRuns } from './recompute-runs';
import { syncAlerts } from './sync-alerts';

/** One detector runs at a time across all processes, so it is the only writer of `runs`. */
async function tryLockDetector({ db }: Context): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtext('excursion detector')) as is_locked
  `.execute(db);
  return rows[0]?.isLocked ?? false;
}

/** Processes one batch of the detection queue. Resolves with true if more entries are waiting. */
export function detectExcursions(context: Context): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    if (!(await tryLockDetector(transaction))) return false;

    const { sensors, hasMore } = await dequeueChangedSensors(transaction);
    if (sensors.length === 0) return hasMore;

    const { excursionRuns, openedRuns } = await recomputeRuns(transaction, sensors);
    await syncAlerts(transaction, uniq(excursionRuns.map(({ orderId }) => orderId)));
    await scheduleJobs(
      transaction,
      CHECK_SENSORS_JOB,
      uniq(openedRuns.map(({ orderId }) => orderId)),
    );
    return hasMore;
  });
}
