import { performance } from 'node:perf_hooks';

/** Keeps heavy work moving on a server that is busy with other requests. */
export const MAX_PAUSE_MS = 50;

/**
 * Returns a function that heavy work awaits between its steps. It pauses all of that work until the
 * event loop has been idle for half of the time since the last pause. An alert takes dozens of database
 * round trips, and without the pause each would wait for one step.
 */
export function createEventLoopThrottle(
  getLoopTimesMs: () => { active: number; idle: number } = () => performance.eventLoopUtilization(),
): () => Promise<void> {
  let checkpoint = getLoopTimesMs();
  let currentPause: Promise<void> | undefined;

  async function pauseForExcess(): Promise<void> {
    const { active, idle } = getLoopTimesMs();
    const excessMs = active - checkpoint.active - (idle - checkpoint.idle);
    if (excessMs >= 1) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(excessMs, MAX_PAUSE_MS)));
    }
    checkpoint = getLoopTimesMs();
  }

  return () => (currentPause ??= pauseForExcess().finally(() => (currentPause = undefined)));
}
