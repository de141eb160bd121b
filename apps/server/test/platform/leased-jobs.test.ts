import { addMs, SECOND } from '@coldchain/domain';
import noop from 'lodash/noop';
import { expect, vi } from 'vitest';

import { scheduleJobs } from '../../src/platform/jobs/jobs';
import { defineLeasedJob } from '../../src/platform/jobs/leased-jobs';
import { test as stackTest, waitUntil } from '../support/fixtures';

const test = stackTest.extend({
  /** A job whose first run never ends, as if its process had died. */
  async interruptedJob({ stack }, use) {
    const { context } = stack.server;
    const handleJob = vi.fn().mockResolvedValue(null).mockReturnValueOnce(new Promise(noop));
    const task = defineLeasedJob('example', handleJob, { concurrency: 2, maxConnections: 1 });
    const schedule = () => scheduleJobs(context, 'example', ['subject']);
    await schedule();
    void task.runNext(context);
    await waitUntil(() => expect(handleJob).toHaveBeenCalled());

    await use({
      schedule,
      async runAfter(delayMs) {
        await stack.clock.setTime(addMs(stack.clock.now(), delayMs));
        return task.runNext(context);
      },
    });
  },
});

test('a job does not run again during its lease', async ({ interruptedJob }) => {
  expect(await interruptedJob.runAfter(29 * SECOND)).toBe(false);
});

test('a job runs again when its lease ends', async ({ interruptedJob }) => {
  expect(await interruptedJob.runAfter(30 * SECOND)).toBe(true);
});

test('another run for the same subject does not remove a leased job', async ({
  interruptedJob,
}) => {
  await interruptedJob.schedule();
  await interruptedJob.runAfter(0);

  expect(await interruptedJob.runAfter(30 * SECOND)).toBe(true);
});
