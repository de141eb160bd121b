import {
  ORDER_SUMMARY_FIELDS,
  type OrderListQuery,
  type OrderSummary,
  type Page,
} from '@coldchain/contract';
import { parseOrderSearch } from '@coldchain/domain';
import { sql } from 'kysely';

import type { ShipperContext } from '../../platform/context';
import { buildJsonObject, fetchPage, mapPage } from '../../platform/database/rows';
import { listPredicates } from './order-predicates';
import { getSearchRank, matchesSearch, RANK_WEIGHT } from './search-expressions';

const ORDER_SUMMARY = buildJsonObject<OrderSummary>(ORDER_SUMMARY_FIELDS, {
  instantKeys: ['windowStart', 'pickedUpAt', 'bankTransferStartedAt', 'createdAt'],
});

export async function listOrders(
  { db, accountId }: ShipperContext,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const search = query.search ? parseOrderSearch(query.search) : undefined;
  const orders = db
    .selectFrom('orders')
    .select(ORDER_SUMMARY.as('summary'))
    .where('accountId', '=', accountId)
    .where((builder) => builder.and(listPredicates(query)));
  const matches = search
    ? orders
        .where(matchesSearch(search))
        .select(sql<number>`${getSearchRank(search)} * ${sql.lit(RANK_WEIGHT)} + seq`.as('seq'))
    : orders.select('seq');

  const page = await fetchPage(
    db.selectFrom(matches.as('matches')).selectAll(),
    { table: 'matches', direction: 'desc' },
    query,
  );
  return mapPage(page, ({ summary }) => summary);
}
