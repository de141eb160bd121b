import type { AccountStanding } from '@coldchain/contract';
import { addMs, DAY, findBookingPause, type UnpaidOrder } from '@coldchain/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Tables } from '../../../platform/database/tables';
import { getAccountTerms } from '../../booking';
import { HAS_OPEN_CLAIM } from '../claims/open-claims';

/** The limit on open orders bounds the result. */
export function selectUnpaidOrders(
  { db }: Context,
  accountId: string,
): SelectQueryBuilder<Tables, 'orders', UnpaidOrder> {
  return db
    .selectFrom('orders')
    .select(['id', 'number', 'chargedFen', 'chargedAt', HAS_OPEN_CLAIM.as('hasOpenClaim')])
    .where('accountId', '=', accountId)
    .where('status', '=', sql.lit('unloaded'))
    .orderBy('seq')
    .$narrowType<{ chargedFen: NotNull; chargedAt: NotNull }>();
}

export async function getAccountStanding(
  context: Context,
  accountId: string,
): Promise<AccountStanding> {
  const terms = await getAccountTerms(context, accountId);
  if (terms.pauseAfterDays === null) return { terms, bookingPause: null };

  // Every booking runs this, so it does not load the orders that are too recent to count.
  const now = context.clock.now();
  const orders = await selectUnpaidOrders(context, accountId)
    .select(['claimDecidedAt', 'bankTransferStartedAt'])
    .where('chargedAt', '<=', addMs(now, -terms.pauseAfterDays * DAY))
    .execute();
  return { terms, bookingPause: findBookingPause(orders, terms, now) };
}
