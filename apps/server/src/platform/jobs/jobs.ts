import type { Instant } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import { runInSavepoint, runInTransaction, type Context } from '../context';
import type { Tables } from '../database/tables';
import { handleJobFailure, type JobRow } from './job-failures';
import type { Task } from './task';

/**
 * Reads the current state of `subjectId`, does whatever is due, and returns when to run next (null
 * for never). It runs in the transaction that completes the job, so its writes happen exactly once.
 * It can be called when nothing is due.
 */
export type JobHandler = (transaction: Context, subjectId: string) => Promise<Instant | null>;

/** Locks the job that runs next, if any is due. */
export type JobLocker = (transaction: Context) => Promise<JobRow | undefined>;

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

export async function rescheduleJob(
  { db }: Context,
  { kind, subjectId, tenantId }: JobRow,
  runAt: Instant,
): Promise<void> {
  await db.insertInto('jobs').values({ kind, subjectId, tenantId, runAt }).execute();
}

export async function listDueJobKinds({ db, clock }: Context, kinds: string[]): Promise<string[]> {
  const { rows } = await sql<{ kind: string }>`
    select kind from unnest(${kinds}::text[]) as kinds (kind)
    where (select min(run_at) from jobs where kind = kinds.kind) <= ${clock.now()}
  `.execute(db);
  return rows.map(({ kind }) => kind);
}

/** Locks one due job of `kind`. The caller adds the sort order. */
export function selectDueJob(
  { db, clock }: Context,
  kind: string,
): SelectQueryBuilder<Tables, 'jobs', JobRow> {
  return db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .where('runAt', '<=', clock.now())
    .limit(1)
    .forUpdate()
    .skipLocked();
}

export function lockOldestJob(transaction: Context, kind: string): Promise<JobRow | undefined> {
  return selectDueJob(transaction, kind).orderBy('runAt').executeTakeFirst();
}

/** One run covers every job for the same subject, because the handler returns the next run time. */
export async function deleteJobsForSubject(
  { db }: Context,
  { kind, subjectId }: JobRow,
): Promise<void> {
  const unlockedIds = db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .where('isLeased', 'is', false)
    .forUpdate()
    .skipLocked();
  await db
    .with('abandoned', (query) =>
      query.deleteFrom('abandonedJobs').where((eb) => eb.and({ kind, subjectId })),
    )
    .deleteFrom('jobs')
    .where(sql<boolean>`id = any(array(${unlockedIds}))`)
    .execute();
}

async function runJob(transaction: Context, job: JobRow, handleJob: JobHandler): Promise<void> {
  await deleteJobsForSubject(transaction, job);

  // The savepoint undoes a failed run but not the deletion, so a subject has one retry at a time.
  try {
    await runInSavepoint(transaction, async () => {
      const runAt = await handleJob(transaction, job.subjectId);
      if (runAt) await rescheduleJob(transaction, job, runAt);
    });
  } catch (error) {
    await handleJobFailure(transaction, job, error);
  }
}

/** Resolves with false if `lockJob` finds no job. */
export function runNextJob(
  context: Context,
  lockJob: JobLocker,
  handleJob: JobHandler,
): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction);
    if (job) await runJob(transaction, job, handleJob);
    return job !== undefined;
  });
}

export function defineJob(kind: string, handleJob: JobHandler, concurrency = 1): Task {
  return {
    name: kind,
    concurrency,
    runNext: (context) =>
      runNextJob(context, (transaction) => lockOldestJob(transaction, kind), handleJob),
  };
}
