import { addMs, MINUTE } from '@coldchain/domain';
import times from 'lodash/times';
import { expect, vi } from 'vitest';

import { scheduleJobs } from '../../src/platform/jobs/jobs';
import { defineTenantJob, scheduleTenantJobs } from '../../src/platform/jobs/tenant-jobs';
import { queryRows } from '../support/database';
import { START_TIME, test as stackTest } from '../support/fixtures';

const test = stackTest.extend({
  /** Tenant `b` has ten overdue jobs. A subject id is its tenant's id and an index. */
  async queue({ stack }, use) {
    const { context } = stack.server;
    const handleJob = vi.fn().mockResolvedValue(null);
    const task = defineTenantJob('example', handleJob);
    const schedule = (tenantId, jobCount, runAt) => {
      const jobs = times(jobCount, (index) => ({ tenantId, subjectId: tenantId + index }));
      return scheduleTenantJobs(context, 'example', jobs, runAt);
    };
    await schedule('b', 10, addMs(START_TIME, -MINUTE));

    await use({
      handleJob,
      schedule,
      async runJobs(runCount) {
        for (let run = 0; run < runCount; run += 1) await task.runNext(context);
        return handleJob.mock.calls.map(([, subjectId]) => subjectId);
      },
    });
  },
});

const listTenants = (stack) => queryRows(stack, 'select distinct tenant_id from jobs');

test.for(['a', 'c'])("tenant %s does not wait for another's backlog", async (id, { queue }) => {
  await queue.runJobs(1);

  await queue.schedule(id, 1);

  expect(await queue.runJobs(2)).toContain(`${id}0`);
});

test('every due job runs once, and no other', async ({ queue }) => {
  await queue.schedule('a', 1, addMs(START_TIME, 1));

  expect((await queue.runJobs(12)).sort()).toEqual(times(10, (index) => `b${index}`));
});

test('a job without a tenant runs', async ({ stack, queue }) => {
  await scheduleJobs(stack.server.context, 'example', ['subject']);

  expect(await queue.runJobs(11)).toContain('subject');
});

test('a job that repeats keeps its tenant', async ({ stack, queue }) => {
  queue.handleJob.mockResolvedValue(addMs(START_TIME, MINUTE));

  await queue.runJobs(10);

  expect(await listTenants(stack)).toEqual([{ tenantId: 'b' }]);
});

test('a job that fails keeps its tenant', async ({ stack, queue }) => {
  vi.spyOn(stack.server.context.log, 'error').mockReturnValue();
  queue.handleJob.mockRejectedValue(new Error('Failed'));

  await queue.runJobs(10);

  expect(await listTenants(stack)).toEqual([{ tenantId: 'b' }]);
});
