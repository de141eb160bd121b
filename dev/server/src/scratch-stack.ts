import { addMs } from '@coldchain/domain';

import { createScratchDatabase } from './databases';
import { createStack, type Stack, type StackOptions } from './stack';

/** A stack on its own database, which `close` drops. */
export interface ScratchStack extends Stack {
  /** Moves the clock forward, then runs every job that is due. */
  advanceTime(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

/** A test run sets `SCRATCH_DATABASE_TEMPLATE` to a migrated database, which this copies. */
export async function createScratchStack(
  options: Omit<StackOptions, 'databaseUrl'> = {},
): Promise<ScratchStack> {
  const database = await createScratchDatabase(process.env.SCRATCH_DATABASE_TEMPLATE);
  const stack = await createStack({ ...options, databaseUrl: database.url });

  return {
    ...stack,
    async advanceTime(durationMs) {
      await stack.clock.setTime(addMs(stack.clock.now(), durationMs));
      await stack.server.worker.drain();
    },
    async close() {
      await stack.server.close();
      await database.drop();
    },
  };
}
