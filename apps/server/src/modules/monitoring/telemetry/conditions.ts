import type { Conditions, Position } from '@coldchain/contract';
import {
  findLatestPlausiblePosition,
  getTempLimits,
  isSuspectPlateau,
  POSITION_HISTORY_LENGTH,
  selectCurrentVehiclePositions,
  type SensorConditions,
} from '@coldchain/domain';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { getOrderRow, type OrderRow } from '../../booking';
import { listLatestPositions } from '../series/positions';
import { toMsRange } from '../series/stored-rows';
import { findPlateaus } from './find-plateaus';
import { listRecordSensors, type RecordSensor } from './record-sensors';

/** Leaves out the positions of a former carrier, and those after the last unloading or a cancellation. */
export async function listRecentPositions(context: Context, order: OrderRow): Promise<Position[]> {
  if (order.status === 'pending_match' || order.status === 'cancelled') return [];

  const range = toMsRange(order.matchStartedAt, order.unloadedAt);
  const positions = await listLatestPositions(context, order, range, POSITION_HISTORY_LENGTH);
  return selectCurrentVehiclePositions(positions, order);
}

export async function findLatestPosition(
  context: Context,
  order: OrderRow,
): Promise<Position | null> {
  return findLatestPlausiblePosition(await listRecentPositions(context, order), order);
}

/** The sensors whose latest reading is part of a suspect plateau. */
async function listSuspectSensorIds(
  context: Context,
  order: OrderRow,
  sensors: RecordSensor[],
): Promise<string[]> {
  const { id: orderId, pickedUpAt } = order;
  const suspectAlert = await context.db
    .selectFrom('alerts')
    .select('id')
    .where((eb) => eb.and({ orderId, kind: 'suspect_probe' }))
    .executeTakeFirst();
  if (!suspectAlert || !pickedUpAt) return [];

  const plateaus = await findPlateaus(
    context,
    sensors.map((sensor) => ({ sensor, from: pickedUpAt })),
  );
  const currentPlateaus = plateaus.filter(({ sensorId, to }) =>
    sensors.some((sensor) => sensor.sensorId === sensorId && sensor.lastAt === to),
  );
  return map(
    currentPlateaus.filter((plateau) => isSuspectPlateau(plateau, getTempLimits(order))),
    'sensorId',
  );
}

async function getSensorConditions(context: Context, order: OrderRow): Promise<SensorConditions> {
  const sensors = await listRecordSensors(context, [order]);
  const suspectSensorIds = await listSuspectSensorIds(context, order, sensors);
  const { latestReadings, sensorProblems, outgoingSensors }: Required<SensorConditions> = {
    latestReadings: [],
    sensorProblems: [],
    outgoingSensors: [],
  };

  for (const { sensorId, lastAt: at, lastCelsius: celsius, leftAt } of sensors) {
    if (celsius === null) sensorProblems.push({ sensorId, kind: 'no_reading' });
    else latestReadings.push({ sensorId, at, celsius });
    if (leftAt) outgoingSensors.push({ sensorId, leftAt });
  }
  for (const sensorId of suspectSensorIds) sensorProblems.push({ sensorId, kind: 'suspect_probe' });

  return {
    latestReadings,
    ...(sensorProblems.length > 0 && { sensorProblems }),
    ...(outgoingSensors.length > 0 && { outgoingSensors }),
  };
}

export async function getConditions(context: Context, orderId: string): Promise<Conditions> {
  const order = await getOrderRow(context, orderId);
  const [sensorConditions, position] = await Promise.all([
    getSensorConditions(context, order),
    findLatestPosition(context, order),
  ]);
  return { ...sensorConditions, position };
}
