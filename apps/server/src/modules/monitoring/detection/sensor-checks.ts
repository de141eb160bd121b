/** Raises the alerts about sensors that are silent or suspect, for many orders at a time. */
import { randomUUID } from 'node:crypto';

import {
  addMs,
  checkSensors,
  isSensorOffline,
  SENSOR_TIMEOUT,
  type Instant,
} from '@coldchain/domain';
import { sql } from 'kysely';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import min from 'lodash/min';

import { runInTransaction, type Context } from '../../../platform/context';
import { isAnyOf, toRecordSet } from '../../../platform/database/rows';
import type { Tables } from '../../../platform/database/tables';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { listLatestAlertIds, listRelatedAlerts } from '../alerts/list-alerts';
import { raiseAlerts } from '../alerts/raise-alerts';
import { findPlateaus } from '../telemetry/find-plateaus';
import { listRecordSensors } from '../telemetry/record-sensors';
import { tryBatch, tryLockOrders, type LockedOrder } from './order-isolation';
import type { RunRow } from './tables';

/** Checks one order of a failed batch. The subject is the order id. */
export const CHECK_SENSORS_JOB = 'check-sensors';

const MAX_CHECKS_PER_BATCH = 100;

type SensorCheck = Tables['sensorChecks'];
type StartedOrder = LockedOrder & { pickedUpAt: Instant };

export async function scheduleSensorChecks({ db }: Context, checks: SensorCheck[]): Promise<void> {
  if (checks.length === 0) return;

  await sql`insert into sensor_checks select * from ${toRecordSet('sensorChecks', checks)}`.execute(
    db,
  );
}

/** A sensor that is out of band times out sooner than its order's routine check. */
export function scheduleOfflineChecks(context: Context, openRuns: RunRow[]): Promise<void> {
  return scheduleSensorChecks(
    context,
    openRuns.map(({ orderId, lastAt }) => ({
      orderId,
      dueAt: addMs(lastAt, SENSOR_TIMEOUT),
      changedFrom: lastAt,
    })),
  );
}

/** A reading that arrives up to `SENSOR_TIMEOUT` late schedules no check of its own. */
function getUncheckedFrom({ pickedUpAt }: StartedOrder, checks: SensorCheck[] = []): Instant {
  return addMs(min(map(checks, 'changedFrom')) ?? pickedUpAt, -SENSOR_TIMEOUT);
}

async function checkOrders(
  transaction: Context,
  lockedOrders: LockedOrder[],
  checks: SensorCheck[] = [],
): Promise<LockedOrder[]> {
  const now = transaction.clock.now();
  const orders = lockedOrders.filter((order): order is StartedOrder => order.pickedUpAt !== null);
  const checksByOrderId = groupBy(checks, 'orderId');

  const sensors = await listRecordSensors(transaction, orders);
  const sensorsByOrderId = groupBy(sensors, 'orderId');
  const plateaus = await findPlateaus(
    transaction,
    orders.flatMap((order) => {
      const changedFrom = getUncheckedFrom(order, checksByOrderId[order.id]);
      const from = order.pickedUpAt;
      return map(sensorsByOrderId[order.id], (sensor) => ({ sensor, from, changedFrom }));
    }),
  );
  const backfillingSensors = sensors.filter(
    ({ lastAt, lastReceivedAt }) => lastReceivedAt && isSensorOffline(lastAt, lastReceivedAt),
  );
  const alerts = await listRelatedAlerts(transaction, {
    alertIds: await listLatestAlertIds(transaction, map(backfillingSensors, 'orderId')),
    conditions: [
      ...orders.map(({ id, pickedUpAt }) => ({ orderId: id, since: pickedUpAt })),
      ...sensors.map(({ orderId, lastAt }) => ({ orderId, since: lastAt })),
      ...plateaus.map(({ orderId, from }) => ({ orderId, since: from })),
    ],
  });
  const plateausByOrderId = groupBy(plateaus, 'orderId');
  const alertsByOrderId = groupBy(alerts, 'orderId');

  const results = orders.map((order) => {
    const trip = {
      ...order,
      sensors: sensorsByOrderId[order.id] ?? [],
      plateaus: plateausByOrderId[order.id] ?? [],
      alerts: alertsByOrderId[order.id] ?? [],
    };
    return { order, ...checkSensors(trip, { now, createId: randomUUID }) };
  });

  await scheduleSensorChecks(
    transaction,
    results.flatMap(({ order, nextCheckAt }) =>
      nextCheckAt ? [{ orderId: order.id, dueAt: nextCheckAt, changedFrom: now }] : [],
    ),
  );
  await raiseAlerts(
    transaction,
    results.flatMap(({ order, newAlerts }) => newAlerts.map((alert) => ({ order, alert }))),
  );
  return lockedOrders;
}

/** Job handler. */
export async function checkOrderSensors(transaction: Context, order: LockedOrder): Promise<null> {
  await checkOrders(transaction, [order]);
  return null;
}

/** Runs one batch of due checks. Resolves with true if it checked any order. */
export async function runDueSensorChecks(context: Context): Promise<boolean> {
  const dueChecks = await context.db
    .selectFrom('sensorChecks')
    .select('orderId')
    .where('dueAt', '<=', context.clock.now())
    .orderBy('dueAt')
    .limit(MAX_CHECKS_PER_BATCH)
    .execute();
  if (dueChecks.length === 0) return false;

  return runInTransaction(context, async (transaction) => {
    const orders = await tryLockOrders(transaction, map(dueChecks, 'orderId'));
    // One check covers all of an order's rows, because it schedules the next itself.
    const checks = await transaction.db
      .deleteFrom('sensorChecks')
      .where(isAnyOf('orderId', map(orders, 'id')))
      .returningAll()
      .execute();

    const checkedOrders = await tryBatch(transaction, () =>
      checkOrders(transaction, orders, checks),
    );
    await scheduleJobs(
      transaction,
      CHECK_SENSORS_JOB,
      map(difference(orders, checkedOrders), 'id'),
    );
    return orders.length > 0;
  });
}
