/** Bounds what strangers can make the platform spend on codes in one day. */
import type { Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import {
  createDailyLimitError,
  decrementDailyCount,
  incrementDailyCount,
} from '../../platform/daily-counts';

const DEFAULT_CODES_PER_DAY = 1000;
const COUNT_KEY = 'sms-codes';

async function hasAccount({ db }: Context, phone: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return user !== undefined;
}

/** Counts one code. Throws `rate_limited` if the budget is spent, unless `phone` has an account. */
export async function consumeCodeBudget(
  context: Context,
  phone: string,
  requestedAt: Instant,
): Promise<void> {
  const { smsCodesPerDay = DEFAULT_CODES_PER_DAY } = context.settings;
  const maxCount = (await hasAccount(context, phone)) ? Infinity : smsCodesPerDay;

  const codeCount = await incrementDailyCount(context, COUNT_KEY, requestedAt, maxCount);
  if (codeCount === null) throw createDailyLimitError(requestedAt);

  if (codeCount === smsCodesPerDay) {
    context.log.warn({ smsCodesPerDay }, 'Daily SMS code budget spent');
  }
}

export function refundCodeBudget(context: Context, requestedAt: Instant): Promise<void> {
  return decrementDailyCount(context, COUNT_KEY, requestedAt);
}
