import { MAX_SENSOR_ID_LENGTH, MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { isAnyOf, toRecordSet } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import { publishOrderChange } from '../../booking';
import { listOnboardPeriods, toReportSegments } from '../series/onboard-periods';
import { listSensors, type Sensor } from '../series/readings';
import { streamRows } from '../series/search-rows';
import { toMsRange } from '../series/stored-rows';
import type { CachedOrder } from './order-cache';

type OrderOwner = Pick<CachedOrder, 'id' | 'accountId'>;
type NewSensor = Omit<Row<'sensors'>, 'key' | 'heardAt'>;

export interface ReportedSensor<Order = CachedOrder> {
  order: Order;
  reportedId: string;
  isProbe: boolean;
}

function findSensor<Known extends NewSensor>(
  sensors: Known[] | undefined,
  { reportedId, isProbe }: ReportedSensor<unknown>,
): Known | undefined {
  return sensors?.find(
    (sensor) => sensor.isProbe === isProbe && (sensor.reportedId ?? sensor.sensorId) === reportedId,
  );
}

async function loadSensorsByOrderId(
  context: Context,
  sensors: ReportedSensor<OrderOwner>[],
): Promise<Record<string, Sensor[]>> {
  return groupBy(await listSensors(context, uniq(sensors.map(({ order }) => order.id))), 'orderId');
}

/** A logger and a probe with one id stay two sensors, or one in band would hide the other's excursion. */
function chooseSensorId(reportedId: string, takenIds: string[]): string {
  let sensorId = reportedId;

  for (let number = 2; takenIds.includes(sensorId); number += 1) {
    const suffix = ` (${number})`;
    sensorId = truncate(reportedId + suffix, { length: MAX_SENSOR_ID_LENGTH, omission: suffix });
  }
  return sensorId;
}

/** Stores those of `sensors` that are new, up to `MAX_SENSORS_PER_ORDER`. */
async function insertSensors(
  transaction: Context,
  sensors: ReportedSensor<OrderOwner>[],
): Promise<void> {
  // Without the lock, concurrent requests could each stay within the limit and exceed it together.
  await lockUntilCommit(transaction.db, 'sensor registration');
  const sensorsByOrderId: Record<string, NewSensor[]> = await loadSensorsByOrderId(
    transaction,
    sensors,
  );
  const newSensors: NewSensor[] = [];

  for (const sensor of sensors) {
    const { order, reportedId, isProbe } = sensor;
    const orderSensors = (sensorsByOrderId[order.id] ??= []);
    if (findSensor(orderSensors, sensor) || orderSensors.length >= MAX_SENSORS_PER_ORDER) continue;

    const sensorId = chooseSensorId(reportedId, map(orderSensors, 'sensorId'));
    const ids = { sensorId, reportedId: sensorId === reportedId ? null : reportedId };
    const newSensor = { ...ids, accountId: order.accountId, orderId: order.id, isProbe };
    orderSensors.push(newSensor);
    newSensors.push(newSensor);
  }

  const columns = sql`account_id, order_id, sensor_id, reported_id, is_probe`;
  await sql`
    insert into sensors (${columns}) select ${columns} from ${toRecordSet('sensors', newSensors)}
  `.execute(transaction.db);
}

/** A sensor with no valid reading causes no live event, so the apps reload its order instead. */
async function markSensorsHeard(transaction: Context, sensors: ReportedSensor[]): Promise<void> {
  const sensorsByOrderId = await loadSensorsByOrderId(transaction, sensors);
  const keys = sensors.flatMap(
    (sensor) => findSensor(sensorsByOrderId[sensor.order.id], sensor)?.key ?? [],
  );

  const orders = await transaction.db
    .updateTable('sensors')
    .set({ heardAt: transaction.clock.now() })
    .where(isAnyOf('key', keys))
    .where('heardAt', 'is', null)
    .returning(['orderId as id', 'accountId'])
    .execute();
  await publishOrderChange(transaction, ...uniqBy(orders, 'id'));
}

/** Caches the sensors whose rows need no change, and returns those that do need one. */
async function cacheSensors(
  context: Context,
  sensors: ReportedSensor[],
): Promise<ReportedSensor[]> {
  const sensorsByOrderId = await loadSensorsByOrderId(context, sensors);
  const unregisteredSensors: ReportedSensor[] = [];

  for (const sensor of sensors) {
    const { order, reportedId, isProbe } = sensor;
    const row = findSensor(sensorsByOrderId[order.id], sensor);
    const cache = isProbe ? order.probes : order.loggers;

    if (row && (row.heardAt || !order.isOnBoard))
      cache.set(reportedId, { key: row.key, sensorId: row.sensorId });
    else unregisteredSensors.push(sensor);
  }
  return unregisteredSensors;
}

/** Stores new sensors, and fills in `loggers` and `probes` of their orders. */
export async function registerSensors(context: Context, sensors: ReportedSensor[]): Promise<void> {
  const distinctSensors = uniqBy(sensors, ({ order, reportedId }) => order.id + reportedId);
  const unregisteredSensors = await cacheSensors(context, distinctSensors);
  if (unregisteredSensors.length === 0) return;

  await runInTransaction(context, async (transaction) => {
    await insertSensors(transaction, unregisteredSensors);
    await markSensorsHeard(
      transaction,
      unregisteredSensors.filter(({ order }) => order.isOnBoard),
    );
  });
  await cacheSensors(context, unregisteredSensors);
}

/** Stores the probes in the reports that `order` has from `from` on, which arrived before it had them. */
export async function registerStoredProbes(
  transaction: Context,
  order: OrderOwner,
  from: Instant,
): Promise<void> {
  const periodsByOrderId = await listOnboardPeriods(transaction, [order.id]);
  const segments = toReportSegments(periodsByOrderId[order.id], toMsRange(from, null));
  let probeIds: string[] = [];

  for await (const page of streamRows(transaction, {
    segments,
    toItem: (row) => row.temperatures,
  })) {
    probeIds = uniq([...probeIds, ...page.flatMap(Object.keys)]).slice(0, MAX_SENSORS_PER_ORDER);
  }
  if (probeIds.length === 0) return;

  await insertSensors(
    transaction,
    probeIds.map((reportedId) => ({ order, reportedId, isProbe: true })),
  );
}
