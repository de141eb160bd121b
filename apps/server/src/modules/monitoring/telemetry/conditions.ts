import type { Conditions, Position } from '@coldchain/contract';
import {
  findLatestPlausiblePosition,
  isSuspectPlateau,
  POSITION_HISTORY_LENGTH,
  type SensorConditions,
} from '@coldchain/domain';
import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { getOrderRow, type OrderRow } from '../../booking';
import { findPlateaus } from './find-plateaus';
import { listRecordSensors, type RecordSensor } from './record-sensors';

/** Leaves out the positions of a former carrier, and those after the last unloading or a cancellation. */
export async function listRecentPositions({ db }: Context, order: OrderRow): Promise<Position[]> {
  if (order.status === 'pending_match' || order.status === 'cancelled') return [];

  return db
    .selectFrom('positions')
    .select(['at', 'lat', 'lng'])
    .where('orderSeq', '=', order.seq)
    .where('at', '>=', order.matchStartedAt)
    .where('at', '<=', order.unloadedAt ?? 'infinity')
    .orderBy('at', 'desc')
    .limit(POSITION_HISTORY_LENGTH)
    .execute();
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
  { id: orderId, tempBand, pickedUpAt }: OrderRow,
  sensors: RecordSensor[],
): Promise<string[]> {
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
    currentPlateaus.filter((plateau) => isSuspectPlateau(plateau, tempBand)),
    'sensorId',
  );
}

async function getSensorConditions(context: Context, order: OrderRow): Promise<SensorConditions> {
  const sensors = await listRecordSensors(context, [order]);
  const suspectSensorIds = await listSuspectSensorIds(context, order, sensors);
  const conditions: Required<SensorConditions> = { latestReadings: [], sensorProblems: [] };

  for (const { sensorId, lastAt: at, lastCelsius: celsius } of sensors) {
    if (celsius === null) conditions.sensorProblems.push({ sensorId, kind: 'no_reading' });
    else conditions.latestReadings.push({ sensorId, at, celsius });
  }
  for (const sensorId of suspectSensorIds) {
    conditions.sensorProblems.push({ sensorId, kind: 'suspect_probe' });
  }
  return conditions.sensorProblems.length > 0
    ? conditions
    : { latestReadings: conditions.latestReadings };
}

export async function getConditions(context: Context, orderId: string): Promise<Conditions> {
  const order = await getOrderRow(context, orderId);
  const [sensorConditions, position] = await Promise.all([
    getSensorConditions(context, order),
    findLatestPosition(context, order),
  ]);
  return { ...sensorConditions, position };
}
