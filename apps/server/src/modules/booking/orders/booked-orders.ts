import type { BatchItem, BookedOrder, Duplicate } from '@coldchain/contract';
import { addMs, DAY, formatChinaDate, MAX_OPEN_ORDERS, parseChinaDate } from '@coldchain/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import map from 'lodash/map';
import pick from 'lodash/pick';

import type { ShipperContext } from '../../../platform/context';
import type { Tables } from '../../../platform/database/tables';
import type { OrderRow } from './tables';

const COLUMNS = ['id', 'requestId', 'number', 'status', 'quoteFen', 'createdAt'] as const;

export function toBookedOrder(row: OrderRow): BookedOrder {
  return pick(row, COLUMNS);
}

function selectNewestOrders({
  db,
  accountId,
}: ShipperContext): SelectQueryBuilder<Tables, 'orders', BookedOrder> {
  return db
    .selectFrom('orders')
    .select(COLUMNS)
    .where('accountId', '=', accountId)
    .orderBy('seq', 'desc');
}

export function listBatchOrders(context: ShipperContext, batchId: string): Promise<BookedOrder[]> {
  return selectNewestOrders(context)
    .where('batchId', '=', batchId)
    .limit(MAX_OPEN_ORDERS)
    .execute();
}

/** Ignores cancelled orders, and the case and width of `reference`. */
export function findOrderByReference(
  context: ShipperContext,
  reference: string,
): Promise<BookedOrder | undefined> {
  return selectNewestOrders(context)
    .where('referenceKey', '=', sql<string>`lower(normalize(${reference}, nfkc))`)
    .where('status', '<>', 'cancelled')
    .limit(1)
    .executeTakeFirst();
}

/** One batch can hold equal loads, and two references tell loads apart. */
function findEqualLoad(
  context: ShipperContext,
  { pickup, stops, weightKg, windowStart, reference }: BatchItem,
  batchId: string,
): Promise<BookedOrder | undefined> {
  const dayStart = parseChinaDate(formatChinaDate(windowStart));
  const streets = JSON.stringify(map(stops, 'text'));

  return selectNewestOrders(context)
    .where('windowStart', '>=', dayStart)
    .where('windowStart', '<', addMs(dayStart, DAY))
    .where('weightKg', '=', weightKg)
    .where('status', '<>', 'cancelled')
    .where('batchId', 'is distinct from', batchId)
    .where(sql<boolean>`city_codes = ${map([pickup, ...stops], 'cityCode')}`)
    .where(sql<boolean>`jsonb_path_query_array(stops, '$[*].address.text') = ${streets}::jsonb`)
    .$if(reference !== null, (query) => query.where('reference', 'is', null))
    .limit(1)
    .executeTakeFirst();
}

/** Finds an order that `item` may repeat. */
export async function findDuplicateOrder(
  context: ShipperContext,
  item: BatchItem,
  batchId: string,
): Promise<Duplicate | undefined> {
  const referencedOrder = item.reference && (await findOrderByReference(context, item.reference));
  if (referencedOrder) return { cause: 'reference', order: referencedOrder };

  const order = await findEqualLoad(context, item, batchId);
  return order && { cause: 'load', order };
}

export function findOrderByRequestId(
  { db, accountId }: ShipperContext,
  requestId: string,
): Promise<OrderRow | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ accountId, requestId }))
    .executeTakeFirst();
}
