import {
  abandonedJobFields,
  type AbandonedJob,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import map from 'lodash/map';

import { runInTransaction, type Context } from '../context';
import { fetchPage, isAnyOf, mapPage, pickFields } from '../database/rows';
import { scheduleJobs } from './jobs';

export async function listAbandonedJobs(
  { db }: Context,
  pageQuery: PageQuery,
): Promise<Page<AbandonedJob>> {
  const query = db.selectFrom('abandonedJobs').selectAll();
  const page = await fetchPage(query, { table: 'abandonedJobs', direction: 'asc' }, pageQuery);
  return mapPage(page, (row) => pickFields(row, abandonedJobFields));
}

export function retryAbandonedJobs(context: Context, kind: string): Promise<{ jobCount: number }> {
  return runInTransaction(context, async (transaction) => {
    const jobs = await transaction.db
      .deleteFrom('abandonedJobs')
      .where('kind', '=', kind)
      .returning('subjectId')
      .execute();

    await scheduleJobs(transaction, kind, map(jobs, 'subjectId'));
    return { jobCount: jobs.length };
  });
}

export async function deleteAbandonedJobsOf({ db }: Context, subjectIds: string[]): Promise<void> {
  await db.deleteFrom('abandonedJobs').where(isAnyOf('subjectId', subjectIds)).execute();
}

export async function deleteJobsAbandonedBefore(
  { db }: Context,
  kinds: string[],
  before: Instant,
): Promise<void> {
  await db
    .deleteFrom('abandonedJobs')
    .where(isAnyOf('kind', kinds))
    .where('abandonedAt', '<', before)
    .execute();
}
