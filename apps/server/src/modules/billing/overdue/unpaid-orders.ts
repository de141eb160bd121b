import type { AccountStanding } from '@coldchain/contract';
import { findBookingPause, type UnpaidOrder } from '@coldchain/domain';
import { sql, type NotNull } from 'kysely';

import type { Context } from '../../../platform/context';
import { getAccountTerms } from '../../booking';
import { HAS_OPEN_CLAIM } from '../claims/open-claims';

/** The limit on open orders bounds the result. */
export function listUnpaidOrders({ db }: Context, accountId: string): Promise<UnpaidOrder[]> {
  return db
    .selectFrom('orders')
    .select(['id', 'number', 'chargedFen', 'chargedAt', HAS_OPEN_CLAIM.as('hasOpenClaim')])
    .where('accountId', '=', accountId)
    .where('status', '=', sql.lit('unloaded'))
    .orderBy('seq')
    .$narrowType<{ chargedFen: NotNull; chargedAt: NotNull }>()
    .execute();
}

export async function getAccountStanding(
  context: Context,
  accountId: string,
): Promise<AccountStanding> {
  const terms = await getAccountTerms(context, accountId);
  const orders = await listUnpaidOrders(context, accountId);
  return { terms, bookingPause: findBookingPause(orders, terms, context.clock.now()) };
}
