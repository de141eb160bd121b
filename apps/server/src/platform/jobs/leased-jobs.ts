/** Jobs that hold no database connection and no lock while they wait for an external service. */
import { addMs, SECOND, type Instant } from '@coldchain/domain';
import { Semaphore } from 'async-mutex';

import { runInTransaction, type Context } from '../context';
import { handleJobFailure, type JobRow } from './job-failures';
import { deleteJobsForSubject, lockOldestJob, rescheduleJob, type JobLocker } from './jobs';
import type { Task } from './task';

/** A job whose process has died runs again after this long. */
const LEASE_DURATION = 30 * SECOND;

export interface LeasedJobContext extends Context {
  /** Runs `work` in its own transaction, within `maxConnections`. Use it for every query. */
  runTransaction: <Result>(work: (transaction: Context) => Promise<Result>) => Promise<Result>;
}

/**
 * Does whatever is due for `subjectId`, and returns when to run next (null for never). It runs at
 * least once, and can run while another run for the same subject is in progress.
 */
type LeasedJobHandler = (context: LeasedJobContext, subjectId: string) => Promise<Instant | null>;

/** Both limits are per process. */
interface LeasedJobLimits {
  concurrency: number;
  maxConnections: number;
}

async function leaseNextJob(transaction: Context, lockJob: JobLocker): Promise<JobRow | undefined> {
  const job = await lockJob(transaction);
  if (!job) return undefined;

  await transaction.db
    .updateTable('jobs')
    .set({ isLeased: true, runAt: addMs(transaction.clock.now(), LEASE_DURATION) })
    .where('id', '=', job.id)
    .execute();
  await deleteJobsForSubject(transaction, job);
  return job;
}

async function runLeasedJob(
  context: LeasedJobContext,
  job: JobRow,
  handleJob: LeasedJobHandler,
): Promise<void> {
  const [result] = await Promise.allSettled([handleJob(context, job.subjectId)]);

  await context.runTransaction(async (transaction) => {
    await transaction.db.deleteFrom('jobs').where('id', '=', job.id).execute();
    if (result.status === 'rejected') await handleJobFailure(transaction, job, result.reason);
    else if (result.value) await rescheduleJob(transaction, job, result.value);
  });
}

export function defineLeasedJob(
  kind: string,
  handleJob: LeasedJobHandler,
  { concurrency, maxConnections }: LeasedJobLimits,
  lockJob: JobLocker = (transaction) => lockOldestJob(transaction, kind),
): Task {
  const connectionLimit = new Semaphore(maxConnections);

  return {
    name: kind,
    concurrency,
    async runNext(serverContext) {
      const context: LeasedJobContext = {
        ...serverContext,
        runTransaction: (work) =>
          connectionLimit.runExclusive(() => runInTransaction(serverContext, work)),
      };

      const job = await context.runTransaction((transaction) => leaseNextJob(transaction, lockJob));
      if (job) await runLeasedJob(context, job, handleJob);
      return job !== undefined;
    },
  };
}
