import {
  listSensorAbsences,
  toInstant,
  TRANSFER_OVERLAP,
  type Instant,
  type Sample,
  type SensorAbsence,
  type TransferReadings,
} from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import {
  acceptAnyValue,
  findFirstReadings,
  findLastReadings,
  type Sensor,
} from '../series/readings';
import { containsTime, type MsRange } from '../series/stored-rows';
import type { MonitoredOrder } from './monitored-order';

/** A sensor, with the range of its order's trip. */
export interface TripSensor extends MsRange {
  sensor: Sensor;
  order: MonitoredOrder;
}

type SensorTransfer = TripSensor & { transferredAt: Instant };
type MeasuredTransfer = TransferReadings & { sensor: Sensor; firstAt: Instant };

/** Pairs each sensor with each transfer during its trip, oldest first. */
async function listSensorTransfers(
  { db }: Context,
  tripSensors: TripSensor[],
): Promise<SensorTransfer[]> {
  const sensorsByOrderId = groupBy(tripSensors, 'order.id');
  const assignments = await db
    .selectFrom('assignments')
    .select(['orderId', 'endedAt'])
    .where(isAnyOf('orderId', Object.keys(sensorsByOrderId)))
    .where('endReason', '=', 'transferred')
    .orderBy('seq')
    .$narrowType<{ endedAt: Instant }>()
    .execute();

  return assignments.flatMap(({ orderId, endedAt }) =>
    (sensorsByOrderId[orderId] ?? [])
      .filter((tripSensor) => containsTime(tripSensor, Date.parse(endedAt)))
      .map((tripSensor) => ({ ...tripSensor, transferredAt: endedAt })),
  );
}

const getReadingTime = (reading?: Sample): Instant | null =>
  reading ? toInstant(reading.timeMs) : null;

/** A probe that a later vehicle reports without a value is expected from the transfer to it. */
function getNextReportTime(
  sensor: Sensor,
  transferredAt: Instant,
  nextReading?: Sample,
): Instant | null {
  const nullTimes = sensor.nullTransferTimesMs.map(toInstant).filter((at) => at >= transferredAt);
  return min([...nullTimes, getReadingTime(nextReading)]) ?? null;
}

async function loadTransferReadings(
  context: Context,
  transfers: SensorTransfer[],
): Promise<MeasuredTransfer[]> {
  const searches = transfers.map((transfer) => {
    // The vehicle of a probe's reading is known, so a probe has no overlap.
    const overlapMs = transfer.sensor.isProbe ? -1 : TRANSFER_OVERLAP;
    const overlapEndMs = Math.min(Date.parse(transfer.transferredAt) + overlapMs, transfer.toMs);
    return { ...transfer, overlapEndMs, accepts: acceptAnyValue };
  });

  const firstReadings = await findFirstReadings(context, searches);
  const previousReadings = await findLastReadings(
    context,
    searches.map((search) => ({ ...search, toMs: search.overlapEndMs })),
  );
  const nextReadings = await findFirstReadings(
    context,
    searches.map((search) => ({ ...search, fromMs: search.overlapEndMs + 1 })),
  );

  return transfers.map(({ sensor, transferredAt, fromMs }, index) => ({
    sensor,
    transferredAt,
    firstAt: getReadingTime(firstReadings[index]) ?? sensor.heardAt ?? toInstant(fromMs),
    previousAt: getReadingTime(previousReadings[index]),
    nextAt: getNextReportTime(sensor, transferredAt, nextReadings[index]),
  }));
}

/** A sensor that reported by order beside a vehicle's own probes is a logger, which stays with the goods. */
function omitTransfersOfLoggers(transfers: MeasuredTransfer[]): MeasuredTransfer[] {
  const groups = groupBy(transfers, ({ sensor, transferredAt }) => sensor.orderId + transferredAt);

  return Object.values(groups).flatMap((group) =>
    group.some(({ sensor, previousAt }) => sensor.isProbe && previousAt)
      ? group.filter(
          ({ sensor, firstAt, transferredAt }) => sensor.isProbe || transferredAt <= firstAt,
        )
      : group,
  );
}

/** The absences by sensor key. Only an order that was transferred during its trip has any. */
export async function loadAbsences(
  context: Context,
  tripSensors: TripSensor[],
): Promise<Record<number, SensorAbsence[]>> {
  const transferredSensors = tripSensors.filter(({ order }) => order.transferredAt !== null);
  if (transferredSensors.length === 0) return {};

  const transfers = await listSensorTransfers(context, transferredSensors);
  const measuredTransfers = omitTransfersOfLoggers(await loadTransferReadings(context, transfers));

  return mapValues(groupBy(measuredTransfers, 'sensor.key'), (group) =>
    listSensorAbsences((group[0] as MeasuredTransfer).firstAt, group),
  );
}
