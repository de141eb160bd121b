import { expect, test, vi } from 'vitest';

import {
  createEventLoopThrottle,
  MAX_PAUSE_MS,
} from '../../src/platform/heavy-work/event-loop-throttle';
import { useFakeTimeouts } from '../support/fake-timeouts';

/** The event loop's counters read 0 when the throttle is created, and `loopTimesMs` afterwards. */
function createThrottle(loopTimesMs) {
  useFakeTimeouts();
  return createEventLoopThrottle(
    vi.fn(() => loopTimesMs).mockReturnValueOnce({ active: 0, idle: 0 }),
  );
}

test('work on a mostly idle event loop is not paused', async () => {
  await expect(createThrottle({ active: 10, idle: 30 })()).resolves.toBeUndefined();
});

test.for([
  [{ active: 30, idle: 10 }, 20],
  [{ active: 9000, idle: 0 }, MAX_PAUSE_MS],
])('after loop times of %j, work pauses for %i ms', async ([loopTimesMs, pauseMs]) => {
  const resumeWork = vi.fn();
  createThrottle(loopTimesMs)().then(resumeWork);

  await vi.advanceTimersByTimeAsync(pauseMs - 1);
  expect(resumeWork).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(resumeWork).toHaveBeenCalled();
});

test('concurrent work shares one pause', () => {
  const throttleWork = createThrottle({ active: 30, idle: 10 });

  expect(throttleWork()).toBe(throttleWork());
});
