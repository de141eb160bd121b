import type { Fen } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';

/** The total of the orders' charges with their adjustments, and the `seq` of the newest. */
export function sumCharges(
  { db }: Context,
  orderIds: readonly string[],
): Promise<{ amountFen: Fen; lastChargeSeq: number }> {
  return db
    .selectFrom('charges')
    .select([
      sql<Fen>`coalesce(sum(amount_fen), 0)::bigint`.as('amountFen'),
      sql<number>`coalesce(max(seq), 0)`.as('lastChargeSeq'),
    ])
    .where(isAnyOf('orderId', orderIds))
    .executeTakeFirstOrThrow();
}

export async function getChargedFen(context: Context, orderId: string): Promise<Fen> {
  return (await sumCharges(context, [orderId])).amountFen;
}
