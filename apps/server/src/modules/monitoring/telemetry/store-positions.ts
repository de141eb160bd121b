import { positionInputSchema, type PositionInput, type TelemetryEvent } from '@coldchain/contract';
import { isInServiceArea, toBd09, type Point } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import {
  encodeBigints,
  encodeDoubles,
  encodeTimestamps,
  encodeUuids,
} from '../../../platform/database/binary-arrays';
import { isAnyOf } from '../../../platform/database/rows';
import { toPosition } from '../series/positions';
import type { StoredRow } from '../series/stored-rows';
import { compileRowSchema, rejectRow, type AdmittedRow } from './admit-rows';
import { createIngestPipeline, type Ingest, type IngestContext } from './ingest-pipeline';
import { defineOrderAdmission } from './order-admission';
import type { CachedOrder } from './order-cache';

const isWellFormed = compileRowSchema(positionInputSchema);

/** A deleted account's positions are erased, so none may be added. All of its trips have ended. */
async function listErasedOrderIds({ db }: IngestContext, orders: CachedOrder[]): Promise<string[]> {
  const endedOrders = orders.filter(({ endedAtMs }) => endedAtMs < Infinity);
  if (endedOrders.length === 0) return [];

  const rows = await db
    .selectFrom('orders')
    .innerJoin('accounts', 'accounts.id', 'orders.accountId')
    .select('orders.id')
    .where(isAnyOf('orders.id', map(endedOrders, 'id')))
    .where('accounts.deletedAt', 'is not', null)
    .execute();
  return map(rows, 'id');
}

/** None if `row` has no position. */
export function toPositionEvents(order: CachedOrder, row: StoredRow): TelemetryEvent[] {
  const position = toPosition(row);
  return position ? [{ type: 'position', orderId: order.id, ...position }] : [];
}

async function storePositions(
  context: IngestContext,
  rows: AdmittedRow<CachedOrder, PositionInput>[],
): Promise<void> {
  const erasedOrderIds = await listErasedOrderIds(context, map(rows, 'target'));
  const positions: (Point & { order: CachedOrder; timeMs: number })[] = [];

  for (const row of rows) {
    const { target: order, input, timeMs } = row;
    if (erasedOrderIds.includes(order.id)) rejectRow(row, 'trip_ended');
    else if (!isInServiceArea(input)) rejectRow(row, 'no_fix');
    else positions.push({ order, timeMs, ...toBd09(input, input.datum) });
  }
  if (positions.length === 0) return;

  // Inserting in key order prevents deadlocks between concurrent groups. A repeat of a packed position
  // is stored, but never read.
  await sql`
    insert into positions (order_seq, at, lat, lng, account_id)
    select
      unnest(${encodeBigints(positions, ({ order }) => order.seq)}::bigint[]) as order_seq,
      unnest(${encodeTimestamps(positions, ({ timeMs }) => timeMs)}::timestamptz[]) as at,
      unnest(${encodeDoubles(positions, ({ lat }) => lat)}::float8[]),
      unnest(${encodeDoubles(positions, ({ lng }) => lng)}::float8[]),
      unnest(${encodeUuids(positions, ({ order }) => order.accountIdBytes)}::uuid[])
    order by order_seq, at
    on conflict do nothing
  `.execute(context.db);
  context.publisher.publish(positions, (position) => toPositionEvents(position.order, position));
}

export function createPositionIngest(context: IngestContext): Ingest {
  return createIngestPipeline(context, {
    table: 'positions',
    admission: defineOrderAdmission(context.findOrders, isWellFormed),
    storeRows: ({ rows }) => storePositions(context, rows),
  });
}
