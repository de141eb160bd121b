/** The child's side of `createSubprocess`. */
import { ApiError, type ErrorBody } from '@coldchain/contract';
import noop from 'lodash/noop';

/** The resident memory that `assertMemoryAvailable` keeps the subprocess within. */
const MAX_RSS_BYTES = 300 * 1024 * 1024;

type TaskFunction = (...args: never[]) => Promise<unknown>;

/** Each loader imports its task, so that the subprocess holds only the libraries that it has used. */
export type TaskLoaders = Record<string, () => Promise<TaskFunction>>;

export interface TaskRequest {
  name: string;
  args: unknown[];
}

export type TaskOutcome =
  | { status: 'completed'; result: unknown }
  | { status: 'rejected'; error: ErrorBody['error'] }
  | { status: 'failed'; error: unknown }
  | { status: 'restart_required' };

class RestartRequiredError extends Error {}

const loadedTaskNames = new Set<string>();

/**
 * A task calls this before it allocates `byteCount` outside the heap, and before any side effect. If
 * the libraries of other tasks leave too little memory, the task starts again in a new subprocess.
 */
export function assertMemoryAvailable(byteCount: number): void {
  if (loadedTaskNames.size > 1 && process.memoryUsage.rss() + byteCount > MAX_RSS_BYTES) {
    throw new RestartRequiredError();
  }
}

async function runTask(loaders: TaskLoaders, { name, args }: TaskRequest): Promise<TaskOutcome> {
  try {
    const task = await loaders[name]?.();
    if (!task) throw new Error(`No task is named ${name}`);
    return { status: 'completed', result: await task(...(args as never[])) };
  } catch (error) {
    if (error instanceof RestartRequiredError) return { status: 'restart_required' };
    if (!(error instanceof ApiError)) return { status: 'failed', error };

    // Serialization drops an error's class and custom properties.
    const { code, message, details } = error;
    return { status: 'rejected', error: { code, message, details } };
  }
}

export function serveTasks(loaders: TaskLoaders): void {
  async function handleRequest(request: TaskRequest): Promise<void> {
    loadedTaskNames.add(request.name);
    const outcome = await runTask(loaders, request);
    // The callback also receives the error of sending to a parent that has exited.
    process.send?.(outcome, () => globalThis.gc?.());
  }

  process.on('message', (request: TaskRequest) => void handleRequest(request));
  process.on('disconnect', () => process.exit());
  // A terminal or supervisor signals the whole process group, and the parent then finishes its requests.
  process.on('SIGINT', noop).on('SIGTERM', noop);
}
