import { extname } from 'node:path';

import { createSubprocess } from '../platform/heavy-work/subprocess';
import type { FileTasks } from './file-tasks';

/** The bundle keeps the entry point beside this module, as `file-tasks.js`. */
const ENTRY_URL = new URL('file-tasks' + extname(import.meta.url), import.meta.url);

/** All servers in one process share the subprocess. */
export const runFileTask = createSubprocess<FileTasks>(ENTRY_URL);
