import { ApiError } from '@coldchain/contract';
import { expect, test, vi } from 'vitest';

import {
  createSubprocess,
  IDLE_TIMEOUT_MS,
  TASK_TIMEOUT_MS,
} from '../../src/platform/heavy-work/subprocess';
import { useFakeTimeouts } from '../support/fake-timeouts';

const GIBIBYTE = 1024 ** 3;

const runTask = createSubprocess(new URL('../support/sample-tasks.ts', import.meta.url));

test('a buffer stays a buffer in both directions', async () => {
  expect(await runTask('echoValue', Buffer.from('冷链'))).toStrictEqual(Buffer.from('冷链'));
});

test('concurrent tasks each get their own result', async () => {
  expect(await Promise.all([1, 2, 3].map((value) => runTask('echoValue', value)))).toEqual([
    1, 2, 3,
  ]);
});

test('an ApiError keeps its class, code and details', async () => {
  await expect(runTask('throwApiError')).rejects.toStrictEqual(
    new ApiError('price_changed', 'Changed', { totalFen: 1 }),
  );
});

test('any other error is the cause of the failure', async () => {
  await expect(runTask('throwTypeError')).rejects.toMatchObject({ cause: { message: 'Bug' } });
});

test('a crash fails only the running task', async () => {
  const outcomes = await Promise.allSettled([runTask('exitProcess'), runTask('echoValue', 1)]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 1 }]);
});

test('the subprocess outlives a SIGTERM to the process group', async () => {
  const pid = await runTask('getPid');

  process.kill(pid, 'SIGTERM');

  expect(await runTask('getPid')).toBe(pid);
});

test('a task that exceeds the timeout is killed', async () => {
  useFakeTimeouts();
  const outcome = runTask('waitForever').catch((error) => error.message);

  await vi.advanceTimersByTimeAsync(TASK_TIMEOUT_MS);

  expect(await outcome).toContain('SIGKILL');
});

test('an idle subprocess exits', async () => {
  useFakeTimeouts();
  const pid = await runTask('getPid');

  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(await runTask('getPid')).not.toBe(pid);
});

test("a task that needs the memory of other tasks' libraries gets a new subprocess", async () => {
  const pid = await runTask('getPid');

  expect(await runTask('reserveMemory', GIBIBYTE)).not.toBe(pid);
});

test('repeats of a task that needs much memory share one subprocess', async () => {
  const pid = await runTask('reserveMemory', GIBIBYTE);

  expect(await runTask('reserveMemory', GIBIBYTE)).toBe(pid);
});
