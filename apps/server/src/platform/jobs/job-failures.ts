import { addMs, DAY, getElapsedMs, MINUTE, SECOND } from '@coldchain/domain';
import type { Selectable } from 'kysely';

import type { Context } from '../context';
import type { Tables } from '../database/tables';
import { isPermanentError } from '../permanent-error';

const MAX_RETRY_DELAY = 2 * MINUTE;
const MAX_RETRY_PERIOD = 3 * DAY;

export type JobRow = Selectable<Tables['jobs']>;

async function scheduleRetry({ db, clock }: Context, job: JobRow): Promise<void> {
  const { kind, subjectId, tenantId, failureCount, firstFailedAt } = job;
  const delayMs = Math.min(2 ** failureCount * SECOND, MAX_RETRY_DELAY);

  await db
    .insertInto('jobs')
    .values({
      kind,
      subjectId,
      tenantId,
      runAt: addMs(clock.now(), delayMs),
      failureCount: failureCount + 1,
      firstFailedAt: firstFailedAt ?? clock.now(),
    })
    .execute();
}

export async function abandonJob(
  { db, clock }: Context,
  job: Pick<JobRow, 'kind' | 'subjectId' | 'failureCount'>,
): Promise<void> {
  const fields = { failureCount: job.failureCount + 1, abandonedAt: clock.now() };

  await db
    .insertInto('abandonedJobs')
    .values({ kind: job.kind, subjectId: job.subjectId, ...fields })
    .onConflict((conflict) => conflict.columns(['kind', 'subjectId']).doUpdateSet(fields))
    .execute();
}

/** Retries `job` with exponential backoff, unless `error` is permanent or `MAX_RETRY_PERIOD` is over. */
export async function handleJobFailure(
  transaction: Context,
  job: JobRow,
  error: unknown,
): Promise<void> {
  const { clock, log } = transaction;
  const retryPeriodMs = job.firstFailedAt ? getElapsedMs(job.firstFailedAt, clock.now()) : 0;

  if (isPermanentError(error) || retryPeriodMs >= MAX_RETRY_PERIOD) {
    log.error({ err: error, job }, 'Job abandoned');
    await abandonJob(transaction, job);
  } else {
    log.error({ err: error, job }, 'Job failed; will retry');
    await scheduleRetry(transaction, job);
  }
}
