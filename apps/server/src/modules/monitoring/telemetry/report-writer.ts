import { sql } from 'kysely';

import {
  encodeBigints,
  encodeDoubles,
  encodeTimestamps,
} from '../../../platform/database/binary-arrays';
import { mergeAdjacentRows } from '../series/stored-rows';
import type { AdmittedRow } from './admit-rows';
import { buildQueueClause, type OrderReading } from './order-readings';
import { comparePrimaryKeys, type KeyedRow, type RowWriter } from './save-rows';
import type { OrderPosition } from './store-positions';
import type { CachedVehicle } from './vehicle-cache';

/** A report, and what it means for the orders that were on board. */
export interface KeyedReport extends KeyedRow {
  source: AdmittedRow<CachedVehicle, unknown>;
  readings: OrderReading[];
  positions: OrderPosition[];
}

const MERGE_CLAUSE = sql`
  on conflict (vehicle_seq, at) do update set
    lat = coalesce(reports.lat, excluded.lat),
    lng = coalesce(reports.lng, excluded.lng),
    temperatures = excluded.temperatures || reports.temperatures
`;

export const reportWriter: RowWriter<KeyedReport> = {
  table: 'reports',
  async insertRows({ db, clock }, reports, { shouldMerge }) {
    // One statement cannot change a row twice.
    const rows = shouldMerge ? mergeAdjacentRows(reports, comparePrimaryKeys) : reports;

    await sql`
      ${buildQueueClause(reports.flatMap(({ readings }) => readings))}
      insert into reports (vehicle_seq, at, lat, lng, temperatures, received_at)
      select
        unnest(${encodeBigints(rows, ({ key }) => key)}::bigint[]),
        unnest(${encodeTimestamps(rows, ({ timeMs }) => timeMs)}::timestamptz[]),
        nullif(unnest(${encodeDoubles(rows, ({ lat }) => lat ?? Number.NaN)}::float8[]), 'NaN'),
        nullif(unnest(${encodeDoubles(rows, ({ lng }) => lng ?? Number.NaN)}::float8[]), 'NaN'),
        jsonb_array_elements(${JSON.stringify(rows.map(({ temperatures }) => temperatures))}::jsonb),
        ${clock.now()}
      ${shouldMerge ? MERGE_CLAUSE : sql``}
    `.execute(db);
  },
};
