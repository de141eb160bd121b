import { addMs } from '@coldchain/domain';

import { createScratchDatabase } from './databases';
import { createStack, type Stack, type StackOptions } from './stack';

/** A stack on its own database, which `close` drops. */
export interface ScratchStack extends Stack {
  /** Moves the clock forward, then runs every job that is due. */
  advanceTime(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

export async function createScratchStack(
  options: Omit<StackOptions, 'databaseUrl'> = {},
): Promise<ScratchStack> {
  const database = await createScratchDatabase();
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
