import { sql, type RawBuilder } from 'kysely';

import {
  encodeBigints,
  encodeDoubles,
  encodeTimestamps,
} from '../../../platform/database/binary-arrays';
import { containsTime } from '../series/stored-rows';
import type { AdmittedRow } from './admit-rows';
import type { CachedOrder } from './order-cache';
import { buildQueueClause, type OrderReading } from './order-readings';
import type { KeyedRow, RowWriter } from './save-rows';
import type { CachedVehicle, Load } from './vehicle-cache';

export interface KeyedReport extends KeyedRow {
  temperatures: Record<string, number>;
  source: AdmittedRow<CachedVehicle, unknown>;
  /** The vehicle's loads, of which the report counts for those that were on board at `timeMs`. */
  loads: Load[];
}

/** A report that counts for `order`. */
export interface OrderReport {
  order: CachedOrder;
  report: KeyedReport;
}

export function listOrderReports(reports: KeyedReport[]): OrderReport[] {
  const orderReports: OrderReport[] = [];

  for (const report of reports) {
    for (const load of report.loads) {
      if (containsTime(load, report.timeMs)) orderReports.push({ order: load.order, report });
    }
  }
  return orderReports;
}

export function listOrderReadings(orderReports: OrderReport[]): OrderReading[] {
  const readings: OrderReading[] = [];

  for (const { order, report } of orderReports) {
    const { timeMs, temperatures } = report;
    for (const probeId of Object.keys(temperatures)) {
      const sensor = order.probes.get(probeId);
      if (sensor)
        readings.push({ order, sensor, timeMs, celsius: temperatures[probeId] as number });
    }
  }
  return readings;
}

const MERGE_CLAUSE = sql`
  on conflict (vehicle_seq, at) do update set
    lat = coalesce(reports.lat, excluded.lat),
    lng = coalesce(reports.lng, excluded.lng),
    datum_index = coalesce(reports.datum_index, excluded.datum_index),
    temperatures = excluded.temperatures || reports.temperatures
`;

function unnestOptionalField(
  rows: KeyedReport[],
  field: 'lat' | 'lng' | 'datumIndex',
): RawBuilder<unknown> {
  return sql`nullif(unnest(${encodeDoubles(rows, (row) => row[field] ?? Number.NaN)}::float8[]), 'NaN')`;
}

export const reportWriter: RowWriter<KeyedReport> = {
  table: 'reports',
  async insertRows({ db, clock }, rows, { shouldMerge }) {
    await sql`
      ${buildQueueClause(listOrderReadings(listOrderReports(rows)))}
      insert into reports (vehicle_seq, at, lat, lng, datum_index, temperatures, received_at)
      select
        unnest(${encodeBigints(rows, ({ key }) => key)}::bigint[]),
        unnest(${encodeTimestamps(rows, ({ timeMs }) => timeMs)}::timestamptz[]),
        ${unnestOptionalField(rows, 'lat')},
        ${unnestOptionalField(rows, 'lng')},
        ${unnestOptionalField(rows, 'datumIndex')},
        jsonb_array_elements(${JSON.stringify(rows.map(({ temperatures }) => temperatures))}::jsonb),
        ${clock.now()}
      ${shouldMerge ? MERGE_CLAUSE : sql``}
    `.execute(db);
  },
};
