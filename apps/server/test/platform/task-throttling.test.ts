import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { expect, vi } from 'vitest';

import { createWorker } from '../../src/platform/jobs/worker';
import { test, waitUntil } from '../support/fixtures';

const createBusyTask = (name, maxDutyCycle) => ({
  name,
  maxDutyCycle,
  intervalMs: 1,
  runNext: vi.fn(() => yieldToEventLoop(true)),
});

test('a task with a low maxDutyCycle runs less often than one without', async ({ stack }) => {
  const throttled = createBusyTask('throttled', 1e-6);
  const unthrottled = createBusyTask('unthrottled');
  const countRuns = (task) => task.runNext.mock.calls.length;
  const worker = createWorker(stack.server.context, [throttled, unthrottled]);

  worker.start();
  await waitUntil(() => expect(countRuns(unthrottled)).toBeGreaterThan(1000));
  await worker.stop();

  expect(countRuns(throttled)).toBeLessThan(countRuns(unthrottled) / 10);
});
