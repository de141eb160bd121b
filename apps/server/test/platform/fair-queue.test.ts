import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { beforeEach, expect, test, vi } from 'vitest';

import {
  createFairQueue,
  MAX_WAIT_MS,
  MAX_WAITERS,
  MAX_WAITERS_PER_CALLER,
} from '../../src/platform/heavy-work/fair-queue';
import { useFakeTimeouts } from '../support/fake-timeouts';

const OVERLOAD_ERROR = { code: 'unavailable', details: { retryAfterSeconds: 5 } };

const waitForever = () => new Promise(noop);
const createSerialQueue = () => createFairQueue({ capacity: 1, capacityPerCaller: 1 });

beforeEach(useFakeTimeouts);

test('callers take turns', async () => {
  const runInQueue = createSerialQueue();
  const startOrder = [];

  await Promise.all(
    ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'].map((name) =>
      runInQueue({ callerKey: name[0] }, async () => startOrder.push(name)),
    ),
  );

  expect(startOrder).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('all work runs, and never beyond either capacity', async () => {
  const optionsArbitrary = fc.record({
    callerKey: fc.constantFrom('a', 'b', 'c'),
    weight: fc.integer({ min: 1, max: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(optionsArbitrary), fc.scheduler(), async (requests, scheduler) => {
      const runInQueue = createFairQueue({ capacity: 5, capacityPerCaller: 3 });
      const running = new Set();

      async function checkCapacities(options) {
        running.add(options);
        const ownWork = [...running].filter(({ callerKey }) => callerKey === options.callerKey);
        expect(sumBy([...running], 'weight')).toBeLessThanOrEqual(5);
        expect(sumBy(ownWork, 'weight')).toBeLessThanOrEqual(3);
        await scheduler.schedule(Promise.resolve());
        running.delete(options);
      }

      await scheduler.waitFor(
        Promise.all(requests.map((options) => runInQueue(options, () => checkCapacities(options)))),
      );
    }),
  );
});

test('light work does not pass heavy work that waits for capacity', async () => {
  const runInQueue = createFairQueue({ capacity: 2, capacityPerCaller: 2 });
  const lightWork = vi.fn();

  runInQueue({ callerKey: 'a' }, waitForever);
  runInQueue({ callerKey: 'b', weight: 2 }, waitForever);
  runInQueue({ callerKey: 'c' }, lightWork);
  await flushPromises();

  expect(lightWork).not.toHaveBeenCalled();
});

test('work that fails releases its capacity', async () => {
  const runInQueue = createSerialQueue();

  await runInQueue({ callerKey: 'a' }, () => Promise.reject(new Error('Failed'))).catch(noop);

  expect(await runInQueue({ callerKey: 'a' }, async () => 'done')).toBe('done');
});

test('aborted work leaves the queue', async () => {
  const runInQueue = createSerialQueue();
  const controller = new AbortController();
  runInQueue({ callerKey: 'a' }, waitForever);
  const result = runInQueue({ callerKey: 'a', signal: controller.signal }, waitForever);

  controller.abort(new Error('Disconnected'));

  await expect(result).rejects.toThrow('Disconnected');
});

test('work that waits too long is refused', async () => {
  const runInQueue = createSerialQueue();
  runInQueue({ callerKey: 'a' }, waitForever);
  const result = runInQueue({ callerKey: 'b' }, waitForever);

  vi.advanceTimersByTime(MAX_WAIT_MS);

  await expect(result).rejects.toMatchObject(OVERLOAD_ERROR);
});

test('only the caller that exceeds its limit of waiters is refused', async () => {
  const runInQueue = createFairQueue({ capacity: 2, capacityPerCaller: 1 });

  times(1 + MAX_WAITERS_PER_CALLER, () => runInQueue({ callerKey: 'a' }, waitForever));

  await expect(runInQueue({ callerKey: 'a' }, waitForever)).rejects.toMatchObject(OVERLOAD_ERROR);
  expect(await runInQueue({ callerKey: 'b' }, async () => 'done')).toBe('done');
});

test('a full queue refuses a new caller', async () => {
  const runInQueue = createSerialQueue();

  times(1 + MAX_WAITERS, (index) => runInQueue({ callerKey: String(index) }, waitForever));

  await expect(runInQueue({ callerKey: 'a' }, waitForever)).rejects.toMatchObject(OVERLOAD_ERROR);
});
