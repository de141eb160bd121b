import type { Context } from '../context';

/** Background work whose queue is in the database, so that any process can take it. */
export interface Task {
  name: string;
  /** What an idle task waits for: a delay, or a due job of one kind. */
  trigger: { intervalMs: number } | { jobKind: string };
  /** How many calls of `runNext` one process makes at a time. Defaults to 1. */
  concurrency?: number;
  /** Processes the next due item. Resolves with false if there is nothing more to do for now. */
  runNext(context: Context): Promise<boolean>;
}
