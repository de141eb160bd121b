import { ApiError } from '@coldchain/contract';
import {
  addMs,
  DAY,
  formatChinaDate,
  getElapsedMs,
  parseChinaDate,
  type Instant,
} from '@coldchain/domain';

import type { Context, ShipperContext } from '../../platform/context';
import { createRateLimitError } from '../../platform/rate-limit';
import type { MapCallerKind } from '../../ports';

declare module '../../platform/database/tables' {
  interface Tables {
    mapCallCounts: { key: string; expiresAt: Instant; callCount: number };
  }
}

/** Shares of the daily quota: for one caller, and for all guests or all arrival estimates. */
const CALLER_SHARE = 0.05;
const KIND_SHARE = 0.3;
/** A share of a small quota would be less than ordinary use. */
const MIN_CALLER_LIMITS: Record<MapCallerKind, number> = { shipper: 1000, guest: 20, arrival: 1 };

export interface MapCaller {
  kind: MapCallerKind;
  /** The shipper's id, the guest's client address, or the id of the order to estimate. */
  id: string;
}

export function getMapCaller(context: Context | ShipperContext, clientAddress: string): MapCaller {
  return 'userId' in context
    ? { kind: 'shipper', id: context.userId }
    : { kind: 'guest', id: clientAddress };
}

/** Returns false, and counts nothing, if `key` has reached `maxCount` on the day before `expiresAt`. */
async function countCall(
  { db }: Context,
  key: string,
  expiresAt: Instant,
  maxCount: number,
): Promise<boolean> {
  const row = await db
    .insertInto('mapCallCounts')
    .values({ key, expiresAt, callCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['key', 'expiresAt'])
        .doUpdateSet((eb) => ({ callCount: eb('mapCallCounts.callCount', '+', 1) }))
        .where('mapCallCounts.callCount', '<', Math.round(maxCount)),
    )
    .returning('callCount')
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * Counts one call of `serviceName` on today's date in China. Throws `rate_limited` if `caller` has
 * spent its share of `dailyQuota`, and `unavailable` if all callers of its kind have spent theirs.
 */
export async function consumeMapBudget(
  context: Context,
  { kind, id }: MapCaller,
  serviceName: string,
  dailyQuota: number,
): Promise<void> {
  const now = context.clock.now();
  const dayEnd = addMs(parseChinaDate(formatChinaDate(now)), DAY);
  const kindKey = `${serviceName} ${kind}`;

  const callerLimit = Math.max(dailyQuota * CALLER_SHARE, MIN_CALLER_LIMITS[kind]);
  if (!(await countCall(context, `${kindKey} ${id}`, dayEnd, callerLimit))) {
    throw createRateLimitError(getElapsedMs(now, dayEnd));
  }

  if (kind !== 'shipper' && !(await countCall(context, kindKey, dayEnd, dailyQuota * KIND_SHARE))) {
    context.log.warn({ serviceName, kind, dailyQuota }, 'Share of the daily map quota is spent');
    throw new ApiError('unavailable', `${serviceName} has no ${kind} quota left today`);
  }
}
