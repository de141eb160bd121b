import { getMonthRange, type LedgerEntry, type Month } from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../../platform/context';

/** Up to `limit` payments and `limit` refunds of `month`, oldest first. */
export async function loadEntries(
  { db, accountId }: ShipperContext,
  month: Month,
  limit: number,
): Promise<LedgerEntry[]> {
  const { start, end } = getMonthRange(month);
  const { rows } = await sql<LedgerEntry>`
    select kind, at, amount_fen, order_id, provider, provider_ref
    from (
      (
        select 'payment' as kind, paid_at as at, amount_fen, order_id, payment_id from allocations
        where account_id = ${accountId} and paid_at >= ${start} and paid_at < ${end}
        limit ${limit}
      ) union all (
        select 'refund', refunded_at, -amount_fen, order_id, payment_id from refunds
        where account_id = ${accountId} and refunded_at >= ${start} and refunded_at < ${end}
        limit ${limit}
      )
    ) as entries
    cross join lateral (
      select seq, provider, provider_ref from payments where id = entries.payment_id limit 1
    ) as payments
    order by at, seq, kind
  `.execute(db);
  return rows;
}
