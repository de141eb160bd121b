import { addMs, MINUTE, SECOND, type Instant } from '@coldchain/domain';
import { sql, type Selectable } from 'kysely';

import { runInSavepoint, runInTransaction, type Context } from '../context';
import type { Tables } from '../database/tables';
import type { Task } from './task';

const MAX_RETRY_DELAY = 2 * MINUTE;

type JobRow = Selectable<Tables['jobs']>;

/**
 * Reads the current state of `subjectId`, does whatever is due, and returns when to run next (null
 * for never). It runs in the transaction that completes the job, so its writes happen exactly once.
 * It can be called when nothing is due.
 */
type JobHandler = (transaction: Context, subjectId: string) => Promise<Instant | null>;

export async function scheduleJobs(
  { db, clock }: Context,
  kind: string,
  subjectIds: readonly string[],
  runAt: Instant = clock.now(),
): Promise<void> {
  if (subjectIds.length === 0) return;

  await sql`
    insert into jobs (kind, subject_id, run_at)
    select ${kind}, unnest(${subjectIds}::text[]), ${runAt}
  `.execute(db);
}

export async function listDueJobKinds({ db, clock }: Context, kinds: string[]): Promise<string[]> {
  const { rows } = await sql<{ kind: string }>`
    select kind from unnest(${kinds}::text[]) as kinds (kind)
    where (select min(run_at) from jobs where kind = kinds.kind) <= ${clock.now()}
  `.execute(db);
  return rows.map(({ kind }) => kind);
}

function lockNextJob({ db, clock }: Context, kind: string): Promise<JobRow | undefined> {
  return db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .where('runAt', '<=', clock.now())
    .orderBy('runAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

/** One run covers every job for the same subject, because the handler returns the next run time. */
async function deleteJobsForSubject({ db }: Context, { kind, subjectId }: JobRow): Promise<void> {
  const unlockedIds = db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .forUpdate()
    .skipLocked();
  await db
    .deleteFrom('jobs')
    .where(sql<boolean>`id = any(array(${unlockedIds}))`)
    .execute();
}

async function scheduleRetry({ db, clock }: Context, job: JobRow): Promise<void> {
  const { kind, subjectId, failureCount } = job;
  const delayMs = Math.min(2 ** failureCount * SECOND, MAX_RETRY_DELAY);
  await db
    .insertInto('jobs')
    .values({ kind, subjectId, runAt: addMs(clock.now(), delayMs), failureCount: failureCount + 1 })
    .execute();
}

async function runJob(transaction: Context, job: JobRow, handleJob: JobHandler): Promise<void> {
  await deleteJobsForSubject(transaction, job);

  // The savepoint undoes a failed run but not the deletion, so a subject has one retry at a time.
  try {
    await runInSavepoint(transaction, async () => {
      const nextRunAt = await handleJob(transaction, job.subjectId);
      if (nextRunAt) await scheduleJobs(transaction, job.kind, [job.subjectId], nextRunAt);
    });
  } catch (error) {
    transaction.log.error({ err: error, job }, 'Job failed; will retry');
    await scheduleRetry(transaction, job);
  }
}

/** A failed job is retried with exponential backoff until it succeeds. */
export function defineJob(kind: string, handleJob: JobHandler, concurrency = 1): Task {
  return {
    name: kind,
    concurrency,
    runNext: (context) =>
      runInTransaction(context, async (transaction) => {
        const job = await lockNextJob(transaction, kind);
        if (job) await runJob(transaction, job, handleJob);
        return job !== undefined;
      }),
  };
}
