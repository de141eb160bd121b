import { addMs } from '@coldchain/domain';

import { createScratchDatabase, resetScratchDatabase, type ScratchDatabase } from './databases';
import { createStack, type Stack, type StackOptions } from './stack';

/** A stack whose data `close` discards. */
export interface ScratchStack extends Stack {
  /** Moves the clock forward, then runs every job that is due. */
  advanceTime(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

interface ScratchStackOptions extends Omit<StackOptions, 'databaseUrl'> {
  /** `close` resets this database. Without it, the stack gets its own, which `close` drops. */
  reusedDatabase?: ScratchDatabase;
}

/** A test run sets `SCRATCH_DATABASE_TEMPLATE` to a migrated database. */
export function copyTemplateDatabase(): Promise<ScratchDatabase> {
  return createScratchDatabase(process.env.SCRATCH_DATABASE_TEMPLATE);
}

export async function createScratchStack({
  reusedDatabase,
  ...options
}: ScratchStackOptions = {}): Promise<ScratchStack> {
  const database = reusedDatabase ?? (await copyTemplateDatabase());
  const stack = await createStack({ ...options, databaseUrl: database.url });

  return {
    ...stack,
    async advanceTime(durationMs) {
      await stack.clock.setTime(addMs(stack.clock.now(), durationMs));
      await stack.server.worker.drain();
    },
    async close() {
      await stack.server.close();
      await (reusedDatabase ? resetScratchDatabase(reusedDatabase) : database.drop());
    },
  };
}
