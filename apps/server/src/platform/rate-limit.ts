import { ApiError } from '@coldchain/contract';
import { SECOND, toInstant, type Instant } from '@coldchain/domain';

import { runInTransaction, type Context } from './context';

declare module './database/tables' {
  interface Tables {
    rateLimits: { key: string; hitTimesMs: number[]; expiresAt: Instant };
  }
}

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** `hitTimesMs` is in ascending order. */
function computeWaitMs(hitTimesMs: number[], limits: readonly RateLimit[], nowMs: number): number {
  const waitsMs = limits.map(
    ({ maxCount, windowMs }) => (hitTimesMs.at(-maxCount) ?? -Infinity) + windowMs - nowMs,
  );
  return Math.max(0, ...waitsMs);
}

/** Records one hit on `key` in a sliding window, or throws `rate_limited` without recording it. */
export function consumeRateLimit(
  context: Context,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  return runInTransaction(context, async ({ db, clock }) => {
    // The no-op update locks an existing row and returns it.
    const { hitTimesMs } = await db
      .insertInto('rateLimits')
      .values({ key, hitTimesMs: [], expiresAt: clock.now() })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
      .returning('hitTimesMs')
      .executeTakeFirstOrThrow();

    const nowMs = Date.parse(clock.now());
    const retryAfterSeconds = Math.ceil(computeWaitMs(hitTimesMs, limits, nowMs) / SECOND);
    if (retryAfterSeconds > 0) {
      throw new ApiError('rate_limited', `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
        retryAfterSeconds,
      });
    }

    const retentionMs = Math.max(...limits.map(({ windowMs }) => windowMs));
    await db
      .updateTable('rateLimits')
      .set({
        hitTimesMs: [...hitTimesMs.filter((timeMs) => timeMs > nowMs - retentionMs), nowMs],
        expiresAt: toInstant(nowMs + retentionMs),
      })
      .where('key', '=', key)
      .execute();
  });
}
