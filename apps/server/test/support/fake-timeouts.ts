import { onTestFinished, vi } from 'vitest';

/** Until the test ends, a timeout fires only when the test advances the timers. */
export function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}
