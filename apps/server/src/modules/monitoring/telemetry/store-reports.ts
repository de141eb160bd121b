/** A report is stored once, under its vehicle. Each order on board gets its detection and live events. */
import {
  MAX_SENSORS_PER_ORDER,
  parseValue,
  reportedPlateField,
  reportInputSchema,
  sensorIdField,
  type ReportInput,
} from '@coldchain/contract';
import { isInServiceArea, toBd09 } from '@coldchain/domain';
import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import isPlainObject from 'lodash/isPlainObject';
import min from 'lodash/min';

import { containsTime } from '../series/stored-rows';
import { compileRowSchema, rejectRow, type AdmittedRow, type OwnedRow } from './admit-rows';
import {
  createIngestPipeline,
  type Ingest,
  type IngestContext,
  type RowGroup,
} from './ingest-pipeline';
import { publishReadings } from './order-readings';
import { registerSensors, type ReportedSensor } from './register-sensors';
import { reportWriter, type KeyedReport } from './report-writer';
import { saveRows } from './save-rows';
import { publishPositions } from './store-positions';
import {
  createLoadLookup,
  createVehicleLookup,
  type CachedVehicle,
  type Load,
} from './vehicle-cache';
import type { VehicleTracker } from './vehicle-tracker';

const isWellFormed = compileRowSchema(reportInputSchema);

type ReportRow = AdmittedRow<CachedVehicle, ReportInput>;
type ReportGroup = RowGroup<CachedVehicle, ReportInput>;

const isOnBoardNow = ({ toMs }: Load): boolean => toMs === Infinity;

/** The well-formed probe ids of a report that may be malformed. */
function parseProbeIds({ input }: OwnedRow<CachedVehicle>): string[] {
  const temperatures: unknown = get(input, 'temperatures');
  const ids = isPlainObject(temperatures) ? Object.keys(temperatures as object) : [];
  return ids.slice(0, MAX_SENSORS_PER_ORDER).filter((id) => parseValue(sensorIdField, id));
}

/** While goods are on board, even a rejected or misdated report shows which probes should measure. */
function listUncachedProbes(
  { rows, rejectedRows }: ReportGroup,
  listLoads: (vehicle: CachedVehicle) => Load[],
): ReportedSensor[] {
  const probes: ReportedSensor[] = [];

  function addProbes({ order }: Load, reportedIds: string[]): void {
    for (const reportedId of reportedIds) {
      if (!order.probes.has(reportedId)) probes.push({ order, reportedId, isProbe: true });
    }
  }

  for (const { target, input, timeMs } of rows) {
    for (const load of listLoads(target)) {
      if (isOnBoardNow(load) || containsTime(load, timeMs))
        addProbes(load, Object.keys(input.temperatures ?? {}));
    }
  }
  for (const row of rejectedRows) {
    for (const load of listLoads(row.target).filter(isOnBoardNow))
      addProbes(load, parseProbeIds(row));
  }
  return probes;
}

/** Keeps what is usable: the temperatures without a fix, and the other probes beside a null. */
function toKeyedReport(source: ReportRow, loads: Load[]): KeyedReport {
  const { target: vehicle, input, timeMs } = source;
  const { position } = input;
  const point =
    position && isInServiceArea(position) ? toBd09(position, position.datum) : undefined;
  const orders = loads.filter((load) => containsTime(load, timeMs)).map(({ order }) => order);
  const temperatures: Record<string, number> = {};
  const readings: KeyedReport['readings'] = [];

  for (const [probeId, celsius] of Object.entries(input.temperatures ?? {})) {
    if (celsius === null) continue;

    temperatures[probeId] = celsius;
    for (const order of orders) {
      const sensor = order.probes.get(probeId);
      if (sensor) readings.push({ order, sensor, timeMs, celsius });
      else rejectRow(source, 'too_many_sensors');
    }
  }
  if (position && !point && isEmpty(temperatures)) rejectRow(source, 'no_fix');

  const positions = point
    ? orders.map((order) => ({ order, timeMs, lat: point.lat, lng: point.lng }))
    : [];
  return {
    key: vehicle.seq,
    timeMs,
    lat: point?.lat,
    lng: point?.lng,
    temperatures,
    readings,
    positions,
    source,
  };
}

const hasValues = ({ lat, temperatures }: KeyedReport): boolean =>
  lat !== undefined || !isEmpty(temperatures);

export function createReportIngest(context: IngestContext, tracker: VehicleTracker): Ingest {
  const findLoads = createLoadLookup(context, context.findOrders);

  async function storeRows(group: ReportGroup): Promise<void> {
    const { rows, rejectedRows, isLate } = group;
    const vehicles = [...rows, ...rejectedRows].map(({ target }) => target);
    const listLoads = await findLoads(
      vehicles,
      isLate ? min(rows.map(({ timeMs }) => timeMs)) : undefined,
    );
    await registerSensors(context, listUncachedProbes(group, listLoads));

    const reports = rows.map((row) => toKeyedReport(row, listLoads(row.target))).filter(hasValues);
    const savedReports = await saveRows(context, reportWriter, { rows: reports, isLate });

    publishReadings(
      context.publisher,
      savedReports.flatMap(({ readings }) => readings),
    );
    publishPositions(
      context.publisher,
      savedReports.flatMap(({ positions }) => positions),
    );

    // Matching places a loaded vehicle by its orders.
    for (const { source, timeMs, lat, lng } of savedReports) {
      if (lat === undefined || lng === undefined || listLoads(source.target).some(isOnBoardNow))
        continue;
      tracker.trackVehicle({ vehicleId: source.target.id, timeMs, lat, lng });
    }
  }

  return createIngestPipeline(context, {
    table: 'reports',
    admission: {
      isWellFormed,
      targetField: { name: 'plate', schema: reportedPlateField },
      findTargets: createVehicleLookup(context),
      unknownTargetCode: 'unknown_vehicle',
    },
    storeRows,
  });
}
