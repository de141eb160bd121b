import { ApiError } from '@coldchain/contract';
import { SECOND, toInstant, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';

import { runInTransaction, type Context } from './context';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export type RateLimitsByKey = Record<string, readonly RateLimit[]>;

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND);
  return new ApiError('rate_limited', `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}

/** `hitTimesMs` is in ascending order. The result is not positive if one more hit is allowed. */
function computeWaitMs(hitTimesMs: number[], limits: readonly RateLimit[], nowMs: number): number {
  const waitsMs = limits.map(
    ({ maxCount, windowMs }) => (hitTimesMs.at(-maxCount) ?? -Infinity) + windowMs - nowMs,
  );
  return Math.max(...waitsMs);
}

async function assertWithinLimits(
  { db }: Context,
  limitsByKey: RateLimitsByKey,
  nowMs: number,
): Promise<void> {
  const rows = await db
    .selectFrom('rateLimits')
    .select(['key', 'hitTimesMs'])
    .where('key', 'in', Object.keys(limitsByKey))
    .execute();

  const waitMs = Math.max(
    ...rows.map(({ key, hitTimesMs }) => computeWaitMs(hitTimesMs, limitsByKey[key] ?? [], nowMs)),
  );
  if (waitMs > 0) throw createRateLimitError(waitMs);
}

async function recordHit(
  { db }: Context,
  key: string,
  limits: readonly RateLimit[],
  nowMs: number,
): Promise<void> {
  // The no-op update locks an existing row and returns it.
  const { hitTimesMs } = await db
    .insertInto('rateLimits')
    .values({ key, hitTimesMs: [], expiresAt: toInstant(nowMs) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('hitTimesMs')
    .executeTakeFirstOrThrow();

  const waitMs = computeWaitMs(hitTimesMs, limits, nowMs);
  if (waitMs > 0) throw createRateLimitError(waitMs);

  const retentionMs = Math.max(...limits.map(({ windowMs }) => windowMs));
  await db
    .updateTable('rateLimits')
    .set({
      hitTimesMs: sortBy([...hitTimesMs.filter((timeMs) => timeMs > nowMs - retentionMs), nowMs]),
      expiresAt: toInstant(nowMs + retentionMs),
    })
    .where('key', '=', key)
    .execute();
}

/** Records one hit in the sliding window of every key, or throws `rate_limited` and records none. */
export async function consumeRateLimits(
  context: Context,
  limitsByKey: RateLimitsByKey,
  hitAt: Instant,
): Promise<void> {
  const hitMs = Date.parse(hitAt);
  // Refusing without the row lock keeps one client's excess requests from occupying the whole pool.
  await assertWithinLimits(context, limitsByKey, hitMs);

  await runInTransaction(context, async (transaction) => {
    // Locking in the order of the keys prevents a deadlock.
    for (const [key, limits] of sortBy(Object.entries(limitsByKey), ([key]) => key)) {
      await recordHit(transaction, key, limits, hitMs);
    }
  });
}

/** Records one hit on `key` in a sliding window, or throws `rate_limited` without recording it. */
export function consumeRateLimit(
  context: Context,
  key: string,
  limits: readonly RateLimit[],
): Promise<void> {
  return consumeRateLimits(context, { [key]: limits }, context.clock.now());
}

/** Removes one hit that `consumeRateLimits` recorded on `key` at `hitAt`. */
export async function refundRateLimit({ db }: Context, key: string, hitAt: Instant): Promise<void> {
  const position = sql`array_position(hit_times_ms, ${Date.parse(hitAt)})`;

  await sql`
    update rate_limits set hit_times_ms = hit_times_ms[:${position} - 1] || hit_times_ms[${position} + 1:]
    where key = ${key} and ${position} is not null
  `.execute(db);
}
