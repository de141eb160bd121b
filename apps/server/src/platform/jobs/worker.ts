import { EventEmitter, once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import noop from 'lodash/noop';
import partition from 'lodash/partition';
import times from 'lodash/times';

import type { Context } from '../context';
import { listDueJobKinds } from './jobs';
import type { Task } from './task';

const JOB_POLL_INTERVAL_MS = 200;
const FAILURE_DELAY_MS = 1000;
/** A run that waited for a lock used little CPU time, and must not cause a long pause. */
const MAX_THROTTLE_DELAY_MS = 1000;

export interface Worker {
  /** Polls every task until `stop` is called. */
  start(): void;
  /** Runs every task until none has due work. Polling pauses meanwhile, or it would never be idle. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

async function repeatWhileTrue(runStep: () => Promise<boolean>): Promise<void> {
  let shouldRepeat = true;
  while (shouldRepeat) shouldRepeat = await runStep();
}

export function createWorker(context: Context, tasks: readonly Task[]): Worker {
  const [periodicTasks, jobTasks] = partition(tasks, 'intervalMs');
  const jobKinds = jobTasks.map(({ name }) => name);
  const shutdown = new AbortController();
  const dueJobs = new EventEmitter();
  setMaxListeners(0, shutdown.signal, dueJobs);
  const activeRuns = new Set<Promise<boolean>>();
  let drainCount = 0;
  let pollers: Promise<void>[] = [];

  /** One statement polls for all kinds of job. */
  const jobPoller: Task = {
    name: 'poll-jobs',
    intervalMs: JOB_POLL_INTERVAL_MS,
    async runNext() {
      for (const kind of await listDueJobKinds(context, jobKinds)) dueJobs.emit(kind);
      return false;
    },
  };

  function pausePolling(delayMs: number): Promise<void> {
    return sleep(delayMs, undefined, { signal: shutdown.signal }).catch(noop);
  }

  function waitUntilDue({ name, intervalMs }: Task): Promise<unknown> {
    if (intervalMs) return pausePolling(intervalMs);
    return once(dueJobs, name, { signal: shutdown.signal }).catch(noop);
  }

  async function throttleTask({ maxDutyCycle = 1 }: Task, runTimeMs: number): Promise<void> {
    const delayMs = runTimeMs / maxDutyCycle - runTimeMs;
    if (delayMs > 0) await pausePolling(Math.min(delayMs, MAX_THROTTLE_DELAY_MS));
  }

  function runTask(task: Task): Promise<boolean> {
    const run = task.runNext(context).finally(() => activeRuns.delete(run));
    activeRuns.add(run);
    return run;
  }

  async function pollTask(task: Task): Promise<void> {
    await waitUntilDue(task);

    while (!shutdown.signal.aborted) {
      try {
        const startMs = performance.now();
        const hasMoreWork = drainCount === 0 && (await runTask(task));
        await (hasMoreWork ? throttleTask(task, performance.now() - startMs) : waitUntilDue(task));
      } catch (error) {
        context.log.error({ err: error, task: task.name }, 'Task failed');
        await pausePolling(FAILURE_DELAY_MS);
      }
    }
  }

  /** Resolves with true if any job ran. A due job can be locked by another process. */
  async function runDueJobs(): Promise<boolean> {
    const dueKinds = await listDueJobKinds(context, jobKinds);
    let hasRunJob = false;

    for (const task of jobTasks.filter(({ name }) => dueKinds.includes(name))) {
      while (await runTask(task)) hasRunJob = true;
    }
    return hasRunJob;
  }

  /** Jobs run last, because any task can schedule them and none adds work for a periodic task. */
  async function runUntilIdle(): Promise<void> {
    await Promise.allSettled(activeRuns);

    for (const task of periodicTasks) await repeatWhileTrue(() => runTask(task));
    await repeatWhileTrue(runDueJobs);
  }

  return {
    start() {
      pollers = [...tasks, jobPoller].flatMap((task) =>
        times(task.concurrency ?? 1, () => pollTask(task)),
      );
    },
    drain() {
      drainCount += 1;
      return runUntilIdle().finally(() => (drainCount -= 1));
    },
    async stop() {
      shutdown.abort();
      await Promise.all(pollers);
    },
  };
}
