import type { MatchProgress } from '@coldchain/contract';

import type { ShipperContext } from '../../../platform/context';
import { getOrderRow } from '../../booking';
import { IS_OPEN_OFFER } from './tables';

export async function getMatchProgress(
  context: ShipperContext,
  orderId: string,
): Promise<MatchProgress> {
  const { status } = await getOrderRow(context, orderId);
  // A cancelled order's offers stay open until a job withdraws them.
  if (status !== 'pending_match') return { openOfferCount: 0 };

  const offers = await context.db
    .selectFrom('offers')
    .select('orderId')
    .where('orderId', '=', orderId)
    .where(IS_OPEN_OFFER)
    .where('expiresAt', '>', context.clock.now())
    .execute();
  return { openOfferCount: offers.length };
}
