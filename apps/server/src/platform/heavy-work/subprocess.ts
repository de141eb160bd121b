import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import { ApiError } from '@coldchain/contract';
import { MINUTE, SECOND } from '@coldchain/domain';
import noop from 'lodash/noop';

import type { TaskLoaders, TaskOutcome, TaskRequest } from './serve-tasks';

export const TASK_TIMEOUT_MS = 30 * SECOND;
export const IDLE_TIMEOUT_MS = 5 * MINUTE;

/** The subprocess collects garbage after each task, so that the next one starts with that memory free. */
const NODE_FLAGS = ['--max-old-space-size=192', '--max-semi-space-size=4', '--expose-gc'];

/** With a fixed threshold, glibc returns large freed blocks, such as pixel buffers, to the system. */
const ALLOCATOR_VARIABLES = { MALLOC_MMAP_THRESHOLD_: '131072' };

type LoadedTask<Loader extends TaskLoaders[string]> = Awaited<ReturnType<Loader>>;

/** `args` and the result are copied by structured cloning, so they cannot hold functions. */
type TaskRunner<Loaders extends TaskLoaders> = <Name extends keyof Loaders & string>(
  name: Name,
  ...args: Parameters<LoadedTask<Loaders[Name]>>
) => Promise<Awaited<ReturnType<LoadedTask<Loaders[Name]>>>>;

function getLoaderFlags(entryUrl: URL): string[] {
  if (!entryUrl.pathname.endsWith('.ts')) return [];
  return ['--import', pathToFileURL(createRequire(entryUrl).resolve('tsx')).href];
}

/** The child does not keep this process running, and exits with it. */
function forkChild(entryUrl: URL): ChildProcess {
  const child = fork(entryUrl, {
    execArgv: [...NODE_FLAGS, ...getLoaderFlags(entryUrl)],
    env: { ...process.env, ...ALLOCATOR_VARIABLES },
    serialization: 'advanced',
  });
  // An `error` event with no listener would end this process. `sendRequest` reports it.
  child.on('error', noop);
  child.unref();
  child.channel?.unref();
  return child;
}

async function sendRequest(child: ChildProcess, request: TaskRequest): Promise<TaskOutcome> {
  const listeners = new AbortController();
  const timer = setTimeout(() => child.kill('SIGKILL'), TASK_TIMEOUT_MS);

  try {
    child.send(request);
    const [outcome] = (await Promise.race([
      once(child, 'message', { signal: listeners.signal }),
      once(child, 'exit', { signal: listeners.signal }).then(() => {
        const status = child.signalCode ?? child.exitCode;
        throw new Error(`The subprocess exited with ${status} during task ${request.name}`);
      }),
    ])) as [TaskOutcome];
    return outcome;
  } finally {
    clearTimeout(timer);
    listeners.abort();
  }
}

/**
 * Returns a function that runs tasks one at a time in a child process, which starts on demand. The
 * module at `entryUrl` must call `serveTasks`.
 */
export function createSubprocess<Loaders extends TaskLoaders>(entryUrl: URL): TaskRunner<Loaders> {
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function killChild(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function requestOutcome(request: TaskRequest): Promise<TaskOutcome> {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(killChild, IDLE_TIMEOUT_MS).unref();
    if (!child?.connected) child = forkChild(entryUrl);

    return sendRequest(child, request).catch((error: unknown) => {
      killChild();
      throw error;
    });
  }

  async function runTask<Result>(request: TaskRequest): Promise<Result> {
    const outcome = await requestOutcome(request);

    switch (outcome.status) {
      case 'completed':
        return outcome.result as Result;
      case 'rejected':
        throw new ApiError(outcome.error.code, outcome.error.message, outcome.error.details);
      case 'failed':
        throw new Error(`Task ${request.name} failed`, { cause: outcome.error });
      case 'restart_required':
        killChild();
        return runTask(request);
    }
  }

  return <Result>(name: string, ...args: unknown[]) => {
    const result = lastTask.then(() => runTask<Result>({ name, args }));
    lastTask = result.then(noop, noop);
    return result;
  };
}
