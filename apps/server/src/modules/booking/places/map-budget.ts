import { ApiError } from '@coldchain/contract';

import type { Context, ShipperContext } from '../../../platform/context';
import { createDailyLimitError, incrementDailyCount } from '../../../platform/daily-counts';
import type { MapCallerKind } from '../../../ports';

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

/** All callers of one kind have spent their share of the daily quota. */
export class SharedQuotaError extends ApiError {}

export function getMapCaller(context: Context | ShipperContext, clientAddress: string): MapCaller {
  return 'accountId' in context
    ? { kind: 'shipper', id: context.accountId }
    : { kind: 'guest', id: clientAddress };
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
  const kindKey = `${serviceName} ${kind}`;

  const callerLimit = Math.max(Math.round(dailyQuota * CALLER_SHARE), MIN_CALLER_LIMITS[kind]);
  if (!(await incrementDailyCount(context, `${kindKey} ${id}`, now, callerLimit))) {
    throw createDailyLimitError(now);
  }

  const kindLimit = Math.round(dailyQuota * KIND_SHARE);
  if (kind !== 'shipper' && !(await incrementDailyCount(context, kindKey, now, kindLimit))) {
    context.log.warn({ serviceName, kind, dailyQuota }, 'Share of the daily map quota is spent');
    throw new SharedQuotaError('unavailable', `${serviceName} has no ${kind} quota left today`);
  }
}
