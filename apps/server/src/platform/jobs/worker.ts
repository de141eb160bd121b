import { EventEmitter, once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import noop from 'lodash/noop';
import times from 'lodash/times';

import type { Context } from '../context';
import { listDueJobKinds } from './jobs';
import type { Task } from './task';

const JOB_POLL_INTERVAL_MS = 200;
const FAILURE_DELAY_MS = 1000;

export interface Worker {
  /** Polls every task until `stop` is called. */
  start(): void;
  /** Runs every task until none has due work. Polling pauses meanwhile. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

/** Polls for the jobs of all `tasks` in one statement, and emits each due kind on `dueJobs`. */
function defineJobPoller(tasks: readonly Task[], dueJobs: EventEmitter): Task {
  const kinds = tasks.flatMap(({ trigger }) => ('jobKind' in trigger ? [trigger.jobKind] : []));

  return {
    name: 'poll-jobs',
    trigger: { intervalMs: JOB_POLL_INTERVAL_MS },
    async runNext(context) {
      for (const kind of await listDueJobKinds(context, kinds)) dueJobs.emit(kind);
      return false;
    },
  };
}

export function createWorker(context: Context, tasks: readonly Task[]): Worker {
  const shutdown = new AbortController();
  const dueJobs = new EventEmitter();
  setMaxListeners(0, shutdown.signal, dueJobs);
  const activeRuns = new Set<Promise<boolean>>();
  let drainCount = 0;
  let pollers: Promise<void>[] = [];

  const pausePolling = (delayMs: number): Promise<void> =>
    sleep(delayMs, undefined, { signal: shutdown.signal }).catch(noop);

  function waitForTrigger({ trigger }: Task): Promise<unknown> {
    if ('intervalMs' in trigger) return pausePolling(trigger.intervalMs);
    return once(dueJobs, trigger.jobKind, { signal: shutdown.signal }).catch(noop);
  }

  function runTask(task: Task): Promise<boolean> {
    const run = task.runNext(context).finally(() => activeRuns.delete(run));
    activeRuns.add(run);
    return run;
  }

  async function pollTask(task: Task): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        const hasMoreWork = drainCount === 0 && (await runTask(task));
        if (!hasMoreWork) await waitForTrigger(task);
      } catch (error) {
        context.log.error({ err: error, task: task.name }, 'Task failed');
        await pausePolling(FAILURE_DELAY_MS);
      }
    }
  }

  async function runUntilIdle(): Promise<void> {
    await Promise.allSettled(activeRuns);

    // A task can finish its own queue and still add to another's, so two idle passes are needed.
    for (let idlePassCount = 0; idlePassCount < 2; idlePassCount += 1) {
      for (const task of tasks) {
        while (await runTask(task)) idlePassCount = 0;
      }
    }
  }

  return {
    start() {
      pollers = [...tasks, defineJobPoller(tasks, dueJobs)].flatMap((task) =>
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
