import { sql } from 'kysely';

import type { Database } from './tables';

/** Waits for the advisory lock `name`, which all processes share. `db` must be a transaction. */
export async function lockUntilCommit(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Like `lockUntilCommit`, but resolves with false at once if another transaction holds `name`. */
export async function tryLockUntilCommit(db: Database, name: string): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as is_locked
  `.execute(db);
  return rows.some(({ isLocked }) => isLocked);
}
