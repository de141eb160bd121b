import { createOperationsClient } from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import { expect, vi } from 'vitest';

import { callExternalService } from '../../src/platform/external-call';
import { defineJob, scheduleJobs } from '../../src/platform/jobs/jobs';
import { PermanentError } from '../../src/platform/permanent-error';
import { test as stackTest } from '../support/fixtures';

const test = stackTest.extend({
  /** A job whose external call fails until the test changes `callService`. */
  async job({ stack }, use) {
    const { context } = stack.server;
    const callService = vi.fn().mockRejectedValue(new Error('Service down'));
    const task = defineJob('example', () => callExternalService(context, 'Example', callService));
    const operations = createOperationsClient(stack);
    const schedule = () => scheduleJobs(context, 'example', ['subject']);
    vi.spyOn(context.log, 'error').mockReturnValue();
    await schedule();

    await use({
      callService,
      schedule,
      async runAfter(delayMs) {
        await stack.clock.setTime(addMs(stack.clock.now(), delayMs));
        return task.runNext(context);
      },
      listAbandoned: async () => (await operations.listAbandonedJobs({ query: {} })).items,
      retryAbandoned: () => operations.retryAbandonedJobs({ body: { kind: 'example' } }),
    });
  },

  async abandonedJob({ job }, use) {
    job.callService.mockRejectedValueOnce(new PermanentError('Refused')).mockResolvedValue(null);
    await job.runAfter(0);
    await use(job);
  },
});

test('a job that has failed for under three days is retried', async ({ job }) => {
  await job.runAfter(0);
  await job.runAfter(3 * DAY - 1);

  expect(await job.runAfter(DAY)).toBe(true);
});

test('a job that has failed for three days is abandoned', async ({ job }) => {
  for (const delayMs of [0, DAY, 2 * DAY]) await job.runAfter(delayMs);

  expect(await job.runAfter(DAY)).toBe(false);
  expect(await job.listAbandoned()).toMatchObject([{ subjectId: 'subject', failureCount: 3 }]);
});

test('a permanent refusal abandons the job at once', async ({ abandonedJob }) => {
  expect(await abandonedJob.runAfter(DAY)).toBe(false);
  expect(await abandonedJob.listAbandoned()).toMatchObject([{ kind: 'example', failureCount: 1 }]);
});

test('operations can queue an abandoned job again', async ({ abandonedJob }) => {
  expect(await abandonedJob.retryAbandoned()).toEqual({ jobCount: 1 });

  expect(await abandonedJob.runAfter(0)).toBe(true);
});

test('a later success for the same subject removes the abandoned job', async ({ abandonedJob }) => {
  await abandonedJob.schedule();
  await abandonedJob.runAfter(0);

  expect(await abandonedJob.listAbandoned()).toEqual([]);
});
