/** Jobs that are served round-robin by tenant, so that one tenant's backlog delays no other tenant. */
import type { Instant } from '@coldchain/domain';
import { sql, type Expression } from 'kysely';
import map from 'lodash/map';

import type { Context } from '../context';
import { lockOldestJob, runNextJob, selectDueJob, type JobHandler, type JobLocker } from './jobs';
import type { Task } from './task';

export async function scheduleTenantJobs(
  { db, clock }: Context,
  kind: string,
  jobs: readonly { subjectId: string; tenantId: string }[],
  runAt: Instant = clock.now(),
): Promise<void> {
  if (jobs.length === 0) return;

  await sql`
    insert into jobs (kind, run_at, subject_id, tenant_id)
    select ${kind}, ${runAt}, *
    from unnest(${map(jobs, 'subjectId')}::text[], ${map(jobs, 'tenantId')}::text[])
  `.execute(db);
}

/** Schedules a job for now, in one statement, for each row of `query`. */
export async function scheduleSelectedTenantJobs(
  { db, clock }: Context,
  kind: string,
  query: Expression<{ subjectId: string; tenantId: string }>,
): Promise<void> {
  await sql`
    insert into jobs (kind, run_at, subject_id, tenant_id)
    select ${kind}, ${clock.now()}, subject_id, tenant_id from ${query} as selected
  `.execute(db);
}

/** Each call of the result locks a due job of the next tenant. */
export function createTenantJobLocker(kind: string): JobLocker {
  let lastTenantId = '';

  return async (transaction) => {
    const job = await selectDueJob(transaction, kind)
      .where('tenantId', '>', lastTenantId)
      .orderBy('tenantId')
      .orderBy('runAt')
      .executeTakeFirst();
    lastTenantId = job?.tenantId ?? '';

    // Each round ends with the oldest due job, so that a job without a tenant runs too.
    return job ?? lockOldestJob(transaction, kind);
  };
}

export function defineTenantJob(
  kind: string,
  handleJob: JobHandler,
  options: Pick<Task, 'concurrency' | 'maxDutyCycle'> = {},
): Task {
  const lockNextJob = createTenantJobLocker(kind);

  return {
    name: kind,
    ...options,
    runNext: (context) => runNextJob(context, lockNextJob, handleJob),
  };
}
