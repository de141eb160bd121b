/** Bounds what strangers can make the platform spend on codes in one day. */
import {
  addMs,
  DAY,
  formatChinaDate,
  getElapsedMs,
  parseChinaDate,
  type Instant,
} from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { createRateLimitError } from '../../platform/rate-limit';

declare module '../../platform/database/tables' {
  interface Tables {
    dailySmsCodeCounts: { expiresAt: Instant; codeCount: number };
  }
}

const DEFAULT_CODES_PER_DAY = 1000;

function getEndOfChinaDay(instant: Instant): Instant {
  return addMs(parseChinaDate(formatChinaDate(instant)), DAY);
}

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
  const expiresAt = getEndOfChinaDay(requestedAt);
  const isExempt = await hasAccount(context, phone);

  const row = await context.db
    .insertInto('dailySmsCodeCounts')
    .values({ expiresAt, codeCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('expiresAt')
        .doUpdateSet((eb) => ({ codeCount: eb('dailySmsCodeCounts.codeCount', '+', 1) }))
        .where((eb) =>
          eb('dailySmsCodeCounts.codeCount', '<', smsCodesPerDay).or(eb.val(isExempt)),
        ),
    )
    .returning('codeCount')
    .executeTakeFirst();
  if (!row) throw createRateLimitError(getElapsedMs(requestedAt, expiresAt));

  if (row.codeCount === smsCodesPerDay) {
    context.log.warn({ smsCodesPerDay }, 'Daily SMS code budget spent');
  }
}

export async function refundCodeBudget({ db }: Context, requestedAt: Instant): Promise<void> {
  await db
    .updateTable('dailySmsCodeCounts')
    .set((eb) => ({ codeCount: eb('codeCount', '-', 1) }))
    .where('expiresAt', '=', getEndOfChinaDay(requestedAt))
    .execute();
}
