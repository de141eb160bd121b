import {
  DEFAULT_PAGE_SIZE,
  ORDER_SUMMARY_FIELDS,
  type OrderListQuery,
  type OrderSummary,
  type Page,
} from '@coldchain/contract';
import { parseOrderSearch } from '@coldchain/domain';
import { sql } from 'kysely';
import compact from 'lodash/compact';

import type { ShipperContext } from '../../platform/context';
import { mapPage, toColumnList, toPage, toReplyColumns } from '../../platform/database/rows';
import { serializePage, type JsonText } from '../../platform/json-text';
import { listPredicates } from './order-predicates';
import { getSearchRank, matchesSearch, RANK_WEIGHT } from './search-expressions';

const STORED_COLUMNS = toColumnList(ORDER_SUMMARY_FIELDS);
const REPLY_COLUMNS = toReplyColumns<OrderSummary>(ORDER_SUMMARY_FIELDS, {
  instantKeys: ['windowStart', 'pickedUpAt', 'bankTransferStartedAt', 'createdAt'],
});

export async function listOrders(
  { db, accountId }: ShipperContext,
  query: OrderListQuery,
): Promise<JsonText<Page<OrderSummary>>> {
  const { cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const search = query.search ? parseOrderSearch(query.search) : undefined;
  const sortKey = search ? sql`${getSearchRank(search)} * ${sql.lit(RANK_WEIGHT)} + seq` : sql`seq`;
  const predicates = compact([
    sql`account_id = ${accountId}`,
    ...listPredicates(query),
    search && matchesSearch(search),
    cursor !== undefined && sql`${sortKey} < ${cursor}`,
  ]);

  const { rows } = await sql<{ seq: number; summary: JsonText<OrderSummary> }>`
    select sort_key as seq, row_to_json(fields)::text as summary
    from (
      select ${sortKey} as sort_key, ${STORED_COLUMNS} from orders
      where ${sql.join(predicates, sql` and `)}
      order by sort_key desc limit ${limit + 1}
    ) as page, ${REPLY_COLUMNS} as fields
    order by sort_key desc
  `.execute(db);
  return serializePage(mapPage(toPage(rows, limit), ({ summary }) => summary));
}
