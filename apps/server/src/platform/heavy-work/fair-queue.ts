import { ApiError } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';

export const MAX_WAITERS = 2000;
export const MAX_WAITERS_PER_CALLER = 200;
/** Below the HTTP server's request timeout, so that a waiting upload still gets an API error. */
export const MAX_WAIT_MS = 50 * SECOND;
const RETRY_AFTER_SECONDS = 5;

/** The total `weight` of the work that may run at one time. */
interface QueueLimits {
  capacity: number;
  capacityPerCaller: number;
}

interface WorkOptions {
  callerKey: string;
  /** Defaults to 1. Must not exceed `capacityPerCaller`. */
  weight?: number;
  /** Removes the work from the queue. Work that has started is not interrupted. */
  signal?: AbortSignal;
}

/** Runs `work` when there is capacity for it, or throws `unavailable` beyond the limits on waiting. */
export type FairQueue = <Result>(
  options: WorkOptions,
  work: () => Promise<Result>,
) => Promise<Result>;

interface Waiter {
  weight: number;
  start(): void;
}

interface Caller {
  runningWeight: number;
  /** Oldest first. */
  waiters: Set<Waiter>;
}

function createOverloadError(message: string): ApiError {
  return new ApiError('unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/** Schedules callers round-robin, and each caller's work in the order of its arrival. */
export function createFairQueue({ capacity, capacityPerCaller }: QueueLimits): FairQueue {
  /** In the order of their turns. */
  const callers = new Map<string, Caller>();
  let runningWeight = 0;
  let waiterCount = 0;

  function startWaiters(): void {
    for (const caller of callers.values()) {
      for (const waiter of caller.waiters) {
        if (caller.runningWeight + waiter.weight > capacityPerCaller) break;
        // Lighter work does not pass this waiter, which would otherwise starve.
        if (runningWeight + waiter.weight > capacity) return;

        runningWeight += waiter.weight;
        caller.runningWeight += waiter.weight;
        waiter.start();
      }
    }
  }

  /** Moves the caller to the end of the rotation, or removes it if it has no work left. */
  function endTurn(callerKey: string, caller: Caller): void {
    callers.delete(callerKey);
    if (caller.runningWeight > 0 || caller.waiters.size > 0) callers.set(callerKey, caller);
    startWaiters();
  }

  function acquireCapacity(
    caller: Caller,
    { callerKey, weight = 1, signal }: WorkOptions,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      function removeWaiter(): void {
        caller.waiters.delete(waiter);
        waiterCount -= 1;
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancelWaiter);
      }
      function startWaiter(): void {
        removeWaiter();
        resolve();
      }
      function cancelWaiter(): void {
        removeWaiter();
        endTurn(callerKey, caller);
        if (signal?.aborted) reject(signal.reason as Error);
        else reject(createOverloadError(`The request waited for ${MAX_WAIT_MS} ms in a queue`));
      }

      const waiter = { weight, start: startWaiter };
      const timer = setTimeout(cancelWaiter, MAX_WAIT_MS);
      signal?.addEventListener('abort', cancelWaiter);
      waiterCount += 1;
      caller.waiters.add(waiter);
      callers.set(callerKey, caller);
      startWaiters();
    });
  }

  return async (options, work) => {
    const { callerKey, weight = 1, signal } = options;
    const caller = callers.get(callerKey) ?? { runningWeight: 0, waiters: new Set() };
    signal?.throwIfAborted();
    if (caller.waiters.size >= MAX_WAITERS_PER_CALLER) {
      throw createOverloadError(`${MAX_WAITERS_PER_CALLER} requests of this caller are queued`);
    }
    if (waiterCount >= MAX_WAITERS) throw createOverloadError(`${MAX_WAITERS} requests are queued`);

    await acquireCapacity(caller, options);
    try {
      return await work();
    } finally {
      runningWeight -= weight;
      caller.runningWeight -= weight;
      endTurn(callerKey, caller);
    }
  };
}
