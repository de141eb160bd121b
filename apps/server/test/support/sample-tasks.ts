/** The entry point of the subprocess in subprocess.test.ts. */
import { ApiError } from '@coldchain/contract';
import mapValues from 'lodash/mapValues';

import { assertMemoryAvailable, serveTasks } from '../../src/platform/heavy-work/serve-tasks';

const TASKS = {
  echoValue: (value) => value,
  getPid: () => process.pid,
  exitProcess: () => process.exit(1),
  waitForever: () => new Promise(() => {}),
  throwApiError: () => Promise.reject(new ApiError('price_changed', 'Changed', { totalFen: 1 })),
  throwTypeError: () => Promise.reject(new TypeError('Bug')),
  reserveMemory(byteCount) {
    assertMemoryAvailable(byteCount);
    return process.pid;
  },
};

serveTasks(mapValues(TASKS, (task) => async () => task));
