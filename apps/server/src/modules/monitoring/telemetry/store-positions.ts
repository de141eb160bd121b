import { positionInputSchema, type PositionInput } from '@coldchain/contract';
import { isInServiceArea, toBd09, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import map from 'lodash/map';

import {
  encodeBigints,
  encodeDoubles,
  encodeUuids,
} from '../../../platform/database/binary-arrays';
import { isAnyOf } from '../../../platform/database/rows';
import { compileRowSchema, rejectRow, type AdmittedRow } from './admit-rows';
import type { CachedOrder } from './ingest-cache';
import type { IngestContext, TelemetryStore } from './ingest-pipeline';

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

async function storePositions(
  context: IngestContext,
  rows: AdmittedRow<PositionInput>[],
): Promise<void> {
  const erasedOrderIds = await listErasedOrderIds(context, map(rows, 'order'));
  const acceptedRows: AdmittedRow<PositionInput>[] = [];
  for (const row of rows) {
    if (erasedOrderIds.includes(row.order.id)) rejectRow(row, 'trip_ended');
    else if (!isInServiceArea(row.input)) rejectRow(row, 'no_fix');
    else acceptedRows.push(row);
  }
  if (acceptedRows.length === 0) return;

  const positions = acceptedRows.map(({ input, order, timeMs }) => {
    const { lat, lng } = toBd09(input, input.datum);
    return { order, timeMs, lat, lng };
  });

  // Inserting in key order prevents deadlocks between concurrent groups.
  await sql`
    insert into positions (order_seq, at, lat, lng, account_id)
    select
      unnest(${encodeBigints(positions, ({ order }) => order.seq)}::bigint[]) as order_seq,
      to_timestamp(unnest(${encodeDoubles(positions, ({ timeMs }) => timeMs)}::float8[]) / 1000) as at,
      unnest(${encodeDoubles(positions, ({ lat }) => lat)}::float8[]),
      unnest(${encodeDoubles(positions, ({ lng }) => lng)}::float8[]),
      unnest(${encodeUuids(positions, ({ order }) => order.accountIdBytes)}::uuid[])
    order by order_seq, at
    on conflict do nothing
  `.execute(context.db);

  context.publisher.publish(positions, ({ order, timeMs, lat, lng }) => ({
    type: 'position',
    orderId: order.id,
    at: toInstant(timeMs),
    lat,
    lng,
  }));
}

export const positionStore: TelemetryStore<PositionInput> = {
  table: 'positions',
  isWellFormed: compileRowSchema(positionInputSchema),
  storeRows: storePositions,
};
