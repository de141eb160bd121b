import { sql } from 'kysely';

import type { Database } from './tables';

/** Waits for the advisory lock `name`, which all processes share. `db` must be a transaction. */
export async function lockUntilCommit(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
