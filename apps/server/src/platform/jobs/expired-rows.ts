import { addMs, HOUR, MINUTE } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Tables } from '../database/tables';
import type { Task } from './task';

/** A task that deletes, once an hour, the rows of `table` whose `expires_at` has passed. */
export function defineExpiryTask(table: keyof Tables): Task {
  let nextRunAt = '';

  return {
    name: `delete-expired-${table}`,
    intervalMs: MINUTE,
    async runNext({ db, clock }) {
      const now = clock.now();
      if (now < nextRunAt) return false;

      nextRunAt = addMs(now, HOUR);
      await db
        .deleteFrom(table)
        .where(sql<boolean>`expires_at < ${now}`)
        .execute();
      return false;
    },
  };
}
