/** A report is stored once, under its vehicle. Each order on board gets its detection and live events. */
import { reportedPlateField, reportInputSchema, type TelemetryEvent } from '@coldchain/contract';
import { DATUMS, isInServiceArea } from '@coldchain/domain';
import isEmpty from 'lodash/isEmpty';
import isNumber from 'lodash/isNumber';
import pickBy from 'lodash/pickBy';

import { compileRowSchema, rejectRow } from './admit-rows';
import { createIngestPipeline, type Ingest, type IngestContext } from './ingest-pipeline';
import { toReadingEvents } from './order-readings';
import {
  registerProbes,
  type LoadLists,
  type ReportGroup,
  type ReportRow,
} from './register-probes';
import {
  listOrderReadings,
  listOrderReports,
  reportWriter,
  type KeyedReport,
  type OrderReport,
} from './report-writer';
import { saveRows } from './save-rows';
import { toPositionEvents } from './store-positions';
import {
  createRecentLoadLookup,
  createVehicleLookup,
  isOnBoardNow,
  queryLoads,
} from './vehicle-cache';
import type { VehicleTracker } from './vehicle-tracker';

const isWellFormed = compileRowSchema(reportInputSchema);

function omitNullValues(values: Record<string, number | null>): Record<string, number> {
  return Object.values(values).includes(null)
    ? pickBy(values, isNumber)
    : (values as Record<string, number>);
}

/** Keeps what is usable: the temperatures without a fix, and the other probes beside a null. */
function toKeyedReports(rows: ReportRow[], loadLists: LoadLists): KeyedReport[] {
  const reports: KeyedReport[] = [];

  rows.forEach((source, index) => {
    const { target: vehicle, input, timeMs } = source;
    const position = input.position && isInServiceArea(input.position) ? input.position : undefined;
    const temperatures = omitNullValues(input.temperatures ?? {});

    if (position || !isEmpty(temperatures)) {
      reports.push({
        key: vehicle.seq,
        timeMs,
        lat: position?.lat,
        lng: position?.lng,
        datumIndex: position && DATUMS.indexOf(position.datum),
        temperatures,
        source,
        loads: loadLists[index] ?? [],
      });
    } else if (input.position) {
      rejectRow(source, 'no_fix');
    }
  });
  return reports;
}

function toEvents({ order, report }: OrderReport): TelemetryEvent[] {
  return [
    ...listOrderReadings([{ order, report }]).flatMap(toReadingEvents),
    ...toPositionEvents(order, report),
  ];
}

export function createReportIngest(context: IngestContext, tracker: VehicleTracker): Ingest {
  const findRecentLoads = createRecentLoadLookup(context);

  async function findLoads({ rows, rejectedRows, isLate }: ReportGroup): Promise<LoadLists> {
    const vehicleSeqs = [...rows, ...rejectedRows].map(({ target }) => target.seq);
    if (!isLate) return findRecentLoads(vehicleSeqs);

    const fromMs = Math.min(Date.parse(context.clock.now()), ...rows.map(({ timeMs }) => timeMs));
    const loads = await queryLoads(context, vehicleSeqs, fromMs);
    return vehicleSeqs.map((vehicleSeq) => loads.get(vehicleSeq));
  }

  async function storeRows(group: ReportGroup): Promise<void> {
    const loadLists = await findLoads(group);
    await registerProbes(context, group, loadLists);

    const rows = toKeyedReports(group.rows, loadLists);
    const reports = await saveRows(context, reportWriter, { ...group, rows });
    context.publisher.publish(listOrderReports(reports), toEvents);

    // Matching places a loaded vehicle by its orders.
    for (const report of reports) {
      if (!report.loads.some(isOnBoardNow)) tracker.trackVehicle(report.source.target.id, report);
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
