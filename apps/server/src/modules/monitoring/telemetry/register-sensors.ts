import { MAX_SENSOR_ID_LENGTH, MAX_SENSORS_PER_ORDER } from '@coldchain/contract';
import type { Instant } from '@coldchain/domain';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { isAnyOf, toRecordSet } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import { publishOrderChange } from '../../booking';
import { listOnboardPeriods, toReportSegments } from '../series/onboard-periods';
import { ALL_FIELDS } from '../series/projections';
import { listSensors } from '../series/readings';
import { streamRows } from '../series/search-rows';
import { toMsRange } from '../series/stored-rows';
import type { CachedOrder } from './order-cache';

type OrderOwner = Pick<CachedOrder, 'id' | 'accountId'>;
type SensorRow = Row<'sensors'>;
type NewSensor = Omit<SensorRow, 'key' | 'heardAt' | 'nullTransferTimesMs'>;

export interface ReportedSensor<Order = CachedOrder> {
  order: Order;
  reportedId: string;
  isProbe: boolean;
}

type MatchedSensor = ReportedSensor & { row?: SensorRow };

function findSensor<Known extends NewSensor>(
  sensors: Known[] | undefined,
  { reportedId, isProbe }: ReportedSensor<unknown>,
): Known | undefined {
  return sensors?.find(
    (sensor) => sensor.isProbe === isProbe && (sensor.reportedId ?? sensor.sensorId) === reportedId,
  );
}

function matchRows(sensors: ReportedSensor[], rows: SensorRow[]): MatchedSensor[] {
  const rowsByOrderId = groupBy(rows, 'orderId');
  return sensors.map((sensor) => ({
    ...sensor,
    row: findSensor(rowsByOrderId[sensor.order.id], sensor),
  }));
}

function listOrderSensors(
  context: Context,
  sensors: ReportedSensor<OrderOwner>[],
): Promise<SensorRow[]> {
  return listSensors(context, uniq(sensors.map(({ order }) => order.id)));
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

/** Stores those of `sensors` that are new, up to `MAX_SENSORS_PER_ORDER`. Returns all of their orders'. */
async function insertSensors(
  transaction: Context,
  sensors: ReportedSensor<OrderOwner>[],
): Promise<SensorRow[]> {
  // Without the lock, concurrent requests could each stay within the limit and exceed it together.
  await lockUntilCommit(transaction.db, 'sensor registration');
  const oldRows = await listOrderSensors(transaction, sensors);
  const sensorsByOrderId: Record<string, NewSensor[]> = groupBy(oldRows, 'orderId');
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
  const { rows: newRows } = await sql<SensorRow>`
    insert into sensors (${columns}) select ${columns} from ${toRecordSet('sensors', newSensors)}
    returning *
  `.execute(transaction.db);
  return [...oldRows, ...newRows];
}

/** A sensor with no valid reading causes no live event, so the apps reload its order instead. */
async function markSensorsHeard(transaction: Context, sensors: MatchedSensor[]): Promise<void> {
  const keys = sensors.flatMap(({ order, row }) => (row && order.isOnBoard ? row.key : []));
  const orders = await transaction.db
    .updateTable('sensors')
    .set({ heardAt: transaction.clock.now() })
    .where(isAnyOf('key', keys))
    .where('heardAt', 'is', null)
    .returning(['orderId as id', 'accountId'])
    .execute();
  await publishOrderChange(transaction, ...uniqBy(orders, 'id'));
}

async function saveSensors(context: Context, sensors: ReportedSensor[]): Promise<MatchedSensor[]> {
  if (sensors.length === 0) return [];

  return runInTransaction(context, async (transaction) => {
    const savedSensors = matchRows(sensors, await insertSensors(transaction, sensors));
    await markSensorsHeard(transaction, savedSensors);
    return savedSensors;
  });
}

/** Stores new sensors, and fills in `loggers` and `probes` of their orders. */
export async function registerSensors(context: Context, sensors: ReportedSensor[]): Promise<void> {
  const distinctSensors = uniqBy(sensors, ({ order, reportedId }) => order.id + reportedId);
  const [knownSensors, changedSensors] = partition(
    matchRows(distinctSensors, await listOrderSensors(context, distinctSensors)),
    ({ order, row }) => row && (row.heardAt || !order.isOnBoard),
  );
  const savedSensors = await saveSensors(context, changedSensors);

  for (const { order, reportedId, isProbe, row } of [...knownSensors, ...savedSensors]) {
    const cache = isProbe ? order.probes : order.loggers;
    if (row) cache.set(reportedId, { key: row.key, sensorId: row.sensorId });
  }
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

  for await (const page of streamRows(transaction, { segments }, ALL_FIELDS)) {
    const pageIds = page.flatMap(({ temperatures = {} }) => Object.keys(temperatures));
    probeIds = uniq([...probeIds, ...pageIds]).slice(0, MAX_SENSORS_PER_ORDER);
  }
  if (probeIds.length === 0) return;

  await insertSensors(
    transaction,
    probeIds.map((reportedId) => ({ order, reportedId, isProbe: true })),
  );
}
