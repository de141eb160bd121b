import {
  MAX_SENSORS_PER_ORDER,
  parseValue,
  sensorIdField,
  type ReportInput,
} from '@coldchain/contract';
import { SENSOR_TIMEOUT } from '@coldchain/domain';
import { sql } from 'kysely';
import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';

import { isAnyOf } from '../../../platform/database/rows';
import { containsTime } from '../series/stored-rows';
import { rejectRow, type AdmittedRow } from './admit-rows';
import type { IngestContext, RowGroup } from './ingest-pipeline';
import { registerSensors, type ReportedSensor } from './register-sensors';
import { isOnBoardNow, type CachedVehicle, type Load } from './vehicle-cache';

export type ReportRow = AdmittedRow<CachedVehicle, ReportInput>;
export type ReportGroup = RowGroup<CachedVehicle, ReportInput>;
/** The loads of the vehicle of each of a group's `rows`, and then of its `rejectedRows`. */
export type LoadLists = (Load[] | undefined)[];

/** The well-formed probe ids of a report that may be malformed. */
function parseProbeIds(input: unknown): string[] {
  const temperatures: unknown = get(input, 'temperatures');
  const ids = isPlainObject(temperatures) ? Object.keys(temperatures as object) : [];
  return ids.slice(0, MAX_SENSORS_PER_ORDER).filter((id) => parseValue(sensorIdField, id));
}

/**
 * Those of `probeIds` that still arrive dated before the loading `SENSOR_TIMEOUT` after they first
 * did. A device whose clock is behind keeps sending such reports, and a buffer is uploaded once.
 */
function detectMisdatedProbes({ order }: Load, probeIds: string[], nowMs: number): string[] {
  const { earlyProbeTimesMs } = order;

  for (const probeId of probeIds) {
    if (!earlyProbeTimesMs.has(probeId) && earlyProbeTimesMs.size < MAX_SENSORS_PER_ORDER) {
      earlyProbeTimesMs.set(probeId, nowMs);
    }
  }
  return probeIds.filter((id) => nowMs - (earlyProbeTimesMs.get(id) ?? nowMs) >= SENSOR_TIMEOUT);
}

/** Otherwise a dead probe of the new vehicle would count as the old one's, which is no longer expected. */
async function markNullProbes(
  { db }: IngestContext,
  load: Load,
  probeIds: string[],
): Promise<void> {
  const { order, fromMs, nullProbeKeys } = load;
  const keys = probeIds
    .flatMap((probeId) => order.probes.get(probeId)?.key ?? [])
    .filter((key) => !nullProbeKeys.has(key));
  if (keys.length === 0) return;

  await db
    .updateTable('sensors')
    .set({ nullTransferTimesMs: sql`array_append(null_transfer_times_ms, ${fromMs})` })
    .where(isAnyOf('key', keys))
    .where(sql<boolean>`${fromMs} <> all(null_transfer_times_ms)`)
    .execute();
  for (const key of keys) nullProbeKeys.add(key);
}

const startsWithTransfer = ({ fromMs, order }: Load): boolean => fromMs > order.pickedUpAtMs;

/** While goods are on board, even a rejected or misdated report shows which probes should measure. */
export async function registerProbes(
  context: IngestContext,
  { rows, rejectedRows }: ReportGroup,
  loadLists: LoadLists,
): Promise<void> {
  const nowMs = Date.parse(context.clock.now());
  const probes: (ReportedSensor & { row?: ReportRow })[] = [];
  const nullProbes: [load: Load, probeIds: string[]][] = [];

  function addUncachedProbes({ order }: Load, reportedIds: string[], row?: ReportRow): void {
    for (const reportedId of reportedIds) {
      if (!order.probes.has(reportedId)) probes.push({ order, reportedId, isProbe: true, row });
    }
  }

  rows.forEach((row, index) => {
    const temperatures = row.input.temperatures ?? {};
    const probeIds = Object.keys(temperatures);

    for (const load of loadLists[index] ?? []) {
      if (containsTime(load, row.timeMs)) {
        addUncachedProbes(load, probeIds, row);
        if (startsWithTransfer(load)) {
          nullProbes.push([load, probeIds.filter((id) => temperatures[id] === null)]);
        }
      } else if (isOnBoardNow(load)) {
        addUncachedProbes(load, detectMisdatedProbes(load, probeIds, nowMs));
      }
    }
  });
  rejectedRows.forEach(({ input }, index) => {
    const loads = loadLists[rows.length + index] ?? [];
    for (const load of loads.filter(isOnBoardNow)) {
      addUncachedProbes(load, parseProbeIds(input));
      if (startsWithTransfer(load)) nullProbes.push([load, parseProbeIds(input)]);
    }
  });

  await registerSensors(context, probes);
  for (const [load, probeIds] of nullProbes) await markNullProbes(context, load, probeIds);
  for (const { order, reportedId, row } of probes) {
    if (row && !order.probes.has(reportedId)) rejectRow(row, 'too_many_sensors');
  }
}
