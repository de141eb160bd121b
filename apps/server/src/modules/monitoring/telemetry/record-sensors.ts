import { toInstant, type SensorAbsence, type SensorStatus } from '@coldchain/domain';
import keyBy from 'lodash/keyBy';

import type { Context } from '../../../platform/context';
import {
  acceptAnyValue,
  findLastReadings,
  listSensors,
  type SensorSource,
} from '../series/readings';
import { containsTime } from '../series/stored-rows';
import { loadAbsences, type TripSensor } from './load-absences';
import { getTripRange, type MonitoredOrder } from './monitored-order';

export interface RecordSensor extends SensorStatus, SensorSource {
  absences: SensorAbsence[];
}

function wasHeardOnBoard({ sensor: { heardAt }, ...tripRange }: TripSensor): boolean {
  return heardAt !== null && containsTime(tripRange, Date.parse(heardAt));
}

/** The keys of those of `tripSensors` that have no reading at all, and were not heard either. */
async function findUnusedSensorKeys(
  context: Context,
  tripSensors: TripSensor[],
): Promise<Set<number>> {
  const unheardSensors = tripSensors.filter((tripSensor) => !wasHeardOnBoard(tripSensor));
  const readings = await findLastReadings(
    context,
    unheardSensors.map((tripSensor) => ({ ...tripSensor, accepts: acceptAnyValue })),
  );
  return new Set(
    unheardSensors.flatMap(({ sensor }, index) => (readings[index] ? [] : sensor.key)),
  );
}

/**
 * The sensors that belong to the records of `orders`, sorted by `sensorId`: those that measured
 * during the trip, or were heard from while goods were on board.
 */
export async function listRecordSensors(
  context: Context,
  orders: readonly MonitoredOrder[],
): Promise<RecordSensor[]> {
  const ordersById = keyBy(
    orders.filter(({ pickedUpAt }) => pickedUpAt),
    'id',
  );
  const tripSensors = (await listSensors(context, Object.keys(ordersById))).map((sensor) => {
    const order = ordersById[sensor.orderId] as MonitoredOrder;
    return { sensor, order, ...getTripRange(order) };
  });

  const latestReadings = await findLastReadings(context, tripSensors);
  const unusedKeys = await findUnusedSensorKeys(
    context,
    tripSensors.filter((_, index) => !latestReadings[index]),
  );
  const absencesByKey = await loadAbsences(context, tripSensors);

  const sensors = tripSensors.map(({ sensor, fromMs }, index) => {
    const { key, orderId, sensorId, probeId, heardAt } = sensor;
    const latest = latestReadings[index];
    const absences = absencesByKey[key] ?? [];
    return {
      key,
      orderId,
      sensorId,
      probeId,
      lastAt: latest ? toInstant(latest.timeMs) : (heardAt ?? toInstant(fromMs)),
      lastCelsius: latest?.celsius ?? null,
      lastReceivedAt: latest ? toInstant(latest.receivedAtMs) : null,
      absences,
      leftAt: absences.find(({ to }) => to === null)?.leftAt,
    };
  });
  return sensors.filter(({ key }) => !unusedKeys.has(key));
}
