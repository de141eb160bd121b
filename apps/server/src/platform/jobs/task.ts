import type { Context } from '../context';

/** Background work whose queue is in the database, so that any process can take it. */
export interface Task {
  name: string;
  /** How long the task waits when idle. Without it, it waits for a due job of the kind `name`. */
  intervalMs?: number;
  /** How many calls of `runNext` one process makes at a time. Defaults to 1. */
  concurrency?: number;
  /** The largest fraction of time, in (0, 1], that each of those calls may run. Defaults to 1. */
  maxDutyCycle?: number;
  /** Processes the next due item. Resolves with false if there is nothing more to do for now. */
  runNext(context: Context): Promise<boolean>;
}
