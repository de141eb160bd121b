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
function assertWithinLimits(
  hitTimesMs: number[],
  limits: readonly RateLimit[],
  nowMs: number,
): void {
  const waitsMs = limits.map(
    ({ maxCount, windowMs }) => (hitTimesMs.at(-maxCount) ?? -Infinity) + windowMs - nowMs,
  );
  const retryAfterSeconds = Math.ceil(Math.max(...waitsMs) / SECOND);
  if (retryAfterSeconds > 0) {
    throw new ApiError('rate_limited', `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

async function recordHit(
  { db, clock }: Context,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  // The no-op update locks an existing row and returns it.
  const { hitTimesMs } = await db
    .insertInto('rateLimits')
    .values({ key, hitTimesMs: [], expiresAt: clock.now() })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('hitTimesMs')
    .executeTakeFirstOrThrow();

  const nowMs = Date.parse(clock.now());
  assertWithinLimits(hitTimesMs, limits, nowMs);

  const retentionMs = Math.max(...limits.map(({ windowMs }) => windowMs));
  await db
    .updateTable('rateLimits')
    .set({
      hitTimesMs: [...hitTimesMs.filter((timeMs) => timeMs > nowMs - retentionMs), nowMs],
      expiresAt: toInstant(nowMs + retentionMs),
    })
    .where('key', '=', key)
    .execute();
}

/** Records one hit on `key` in a sliding window, or throws `rate_limited` without recording it. */
export async function consumeRateLimit(
  context: Context,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  // Refusing without the row lock keeps one client's excess requests from occupying the whole pool.
  const row = await context.db
    .selectFrom('rateLimits')
    .select('hitTimesMs')
    .where('key', '=', key)
    .executeTakeFirst();
  assertWithinLimits(row?.hitTimesMs ?? [], limits, Date.parse(context.clock.now()));

  await runInTransaction(context, (transaction) => recordHit(transaction, key, limits));
}
