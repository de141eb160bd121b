/** Counters that start again at midnight in China. */
import type { ApiError } from '@coldchain/contract';
import {
  addMs,
  DAY,
  formatChinaDate,
  getElapsedMs,
  parseChinaDate,
  type Instant,
} from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from './context';
import { createRateLimitError } from './rate-limit';

function getDayEnd(instant: Instant): Instant {
  return addMs(parseChinaDate(formatChinaDate(instant)), DAY);
}

/** Counts one hit on the day of `at`, and returns the new count, or null if it was at `maxCount`. */
export async function incrementDailyCount(
  { db }: Context,
  key: string,
  at: Instant,
  maxCount: number,
): Promise<number | null> {
  const row = await db
    .insertInto('dailyCounts')
    .values({ key, expiresAt: getDayEnd(at), hitCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['key', 'expiresAt'])
        .doUpdateSet((eb) => ({ hitCount: eb('dailyCounts.hitCount', '+', 1) }))
        .where(sql<boolean>`daily_counts.hit_count < ${maxCount}::float8`),
    )
    .returning('hitCount')
    .executeTakeFirst();
  return row?.hitCount ?? null;
}

export async function decrementDailyCount(
  { db }: Context,
  key: string,
  at: Instant,
): Promise<void> {
  await db
    .updateTable('dailyCounts')
    .set((eb) => ({ hitCount: eb('hitCount', '-', 1) }))
    .where((eb) => eb.and({ key, expiresAt: getDayEnd(at) }))
    .execute();
}

export function createDailyLimitError(now: Instant): ApiError {
  return createRateLimitError(getElapsedMs(now, getDayEnd(now)));
}
