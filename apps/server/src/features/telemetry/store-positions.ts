import { positionInputSchema, type PositionInput } from '@coldchain/contract';
import { isInServiceArea, toBd09, toInstant } from '@coldchain/domain';
import { sql } from 'kysely';
import partition from 'lodash/partition';

import { encodeBigints, encodeDoubles, encodeUuids } from '../../platform/database/binary-arrays';
import { compileRowSchema, rejectRow, type AdmittedRow } from './admit-rows';
import type { IngestContext, TelemetryStore } from './ingest-pipeline';

async function storePositions(
  context: IngestContext,
  rows: AdmittedRow<PositionInput>[],
): Promise<void> {
  const [rowsWithFix, rowsWithoutFix] = partition(rows, ({ input }) => isInServiceArea(input));
  for (const row of rowsWithoutFix) rejectRow(row, 'no_fix');
  if (rowsWithFix.length === 0) return;

  const positions = rowsWithFix.map(({ input, order, timeMs }) => {
    const { lat, lng } = toBd09(input, input.datum);
    return { order, timeMs, lat, lng };
  });

  // Inserting in key order prevents deadlocks between concurrent groups.
  await sql`
    insert into positions (order_seq, at, lat, lng, user_id)
    select
      unnest(${encodeBigints(positions, ({ order }) => order.seq)}::bigint[]) as order_seq,
      to_timestamp(unnest(${encodeDoubles(positions, ({ timeMs }) => timeMs)}::float8[]) / 1000) as at,
      unnest(${encodeDoubles(positions, ({ lat }) => lat)}::float8[]),
      unnest(${encodeDoubles(positions, ({ lng }) => lng)}::float8[]),
      unnest(${encodeUuids(positions, ({ order }) => order.userIdBytes)}::uuid[])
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
