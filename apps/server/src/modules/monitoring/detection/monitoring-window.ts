/**
 * Only readings measured between pickup and the last unloading count, and of a vehicle's only those
 * while it had the goods. Each function here needs its order locked in `transaction`.
 */
import { addMs, MAX_CLOCK_SKEW, SECOND, toInstant, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { publishEvents, publishEvictions } from '../../../platform/events/publish';
import { scheduleJobs } from '../../../platform/jobs/jobs';
import { ORDER_STATUS_TOPIC } from '../../booking';
import { updateOnboardPeriods } from '../series/onboard-periods';
import { acceptAnyValue, listSensors, streamReadings, type Sensor } from '../series/readings';
import { registerStoredProbes } from '../telemetry/register-sensors';
import { getTelemetryResetTopic } from '../telemetry/reset-telemetry';
import { addToBacklog } from './detection-backlog';
import type { LockedOrder } from './order-isolation';
import { scheduleSensorChecks } from './sensor-checks';
import { markReplacedExcursions } from './sync-alerts';

/**
 * A report that is in progress during a pickup or a transfer is stored, but not queued for that order.
 * This job finds it. The subject is the order id.
 */
export const RECHECK_REPORTS_JOB = 'recheck-reports';
/** Longer than a report can take from the lookup of its orders to its commit. */
const RECHECK_DELAY = 30 * SECOND;

/** Has detection examine the readings of `sensors` again, from `from` on. */
function reexamineSensors(
  transaction: Context,
  sensors: Sensor[],
  from: Instant,
  options?: { isReplacement: boolean },
): Promise<void> {
  const to = addMs(transaction.clock.now(), MAX_CLOCK_SKEW);
  const changes = sensors.map(({ key, orderId }) => ({ from, to, sensorKey: key, orderId }));
  return addToBacklog(transaction, changes, options);
}

/** `edgeAt` is the time of the pickup or the last unloading. */
async function applyMonitoringEdge(
  transaction: Context,
  orderId: string,
  edgeAt: Instant,
): Promise<void> {
  await reexamineSensors(transaction, await listSensors(transaction, [orderId]), edgeAt);
  await scheduleSensorChecks(transaction, [{ orderId, dueAt: edgeAt, changedFrom: edgeAt }]);
}

async function listProbes(transaction: Context, orderId: string): Promise<Sensor[]> {
  return (await listSensors(transaction, [orderId])).filter(({ isProbe }) => isProbe);
}

/** Gives `order` the reports that its vehicles have sent since `from`, and those still to come. */
async function attachReports(
  transaction: Context,
  order: LockedOrder,
  from: Instant,
): Promise<void> {
  const recheckAt = addMs(transaction.clock.now(), RECHECK_DELAY);

  await updateOnboardPeriods(transaction, order.id);
  await scheduleJobs(transaction, RECHECK_REPORTS_JOB, [order.id], recheckAt);
  await registerStoredProbes(transaction, order, from);
}

/** A sensor that has uploaded since `pickedUpAt` was heard on board, whatever its clock said. */
async function markHeardSince(
  transaction: Context,
  sensor: Sensor,
  pickedUpAt: Instant,
): Promise<void> {
  const search = { sensor, fromMs: -Infinity, toMs: Infinity, accepts: acceptAnyValue };
  const pickedUpAtMs = Date.parse(pickedUpAt);
  let heardAtMs = Infinity;

  for await (const readings of streamReadings(transaction, [search])) {
    for (const { receivedAtMs } of readings) {
      if (receivedAtMs > pickedUpAtMs) heardAtMs = Math.min(heardAtMs, receivedAtMs);
    }
  }
  if (heardAtMs === Infinity) return;

  await transaction.db
    .updateTable('sensors')
    .set({ heardAt: toInstant(heardAtMs) })
    .where('key', '=', sensor.key)
    .execute();
}

export async function startMonitoring(
  transaction: Context,
  order: LockedOrder,
  pickedUpAt: Instant,
): Promise<void> {
  for (const sensor of await listSensors(transaction, [order.id])) {
    await markHeardSince(transaction, sensor, pickedUpAt);
  }
  await attachReports(transaction, order, pickedUpAt);
  await applyMonitoringEdge(transaction, order.id, pickedUpAt);
}

/** Also makes every process evict `order` from its ingest cache, and restart its position filters. */
export async function transferMonitoring(transaction: Context, order: LockedOrder): Promise<void> {
  const { id: orderId, pickedUpAt, transferredAt } = order;
  const { db } = transaction;

  await publishEvictions(transaction, [{ topic: ORDER_STATUS_TOPIC, payload: orderId }]);
  await publishEvents(db, [{ topic: getTelemetryResetTopic(orderId), payload: orderId }]);
  if (!pickedUpAt || !transferredAt) return;

  await attachReports(transaction, order, transferredAt);
  // The old vehicle no longer had the goods when these were first heard.
  await db
    .updateTable('sensors')
    .set({ heardAt: null })
    .where((eb) => eb.and({ orderId, isProbe: true }))
    .where('heardAt', '>=', transferredAt)
    .execute();

  const probes = await listProbes(transaction, orderId);
  await markReplacedExcursions(transaction, orderId, transferredAt);
  await reexamineSensors(transaction, probes, transferredAt, { isReplacement: true });
  await scheduleSensorChecks(transaction, [
    { orderId, dueAt: transferredAt, changedFrom: transferredAt },
  ]);
}

export async function stopMonitoring(
  transaction: Context,
  orderId: string,
  unloadedAt: Instant,
): Promise<void> {
  await updateOnboardPeriods(transaction, orderId);
  await applyMonitoringEdge(transaction, orderId, unloadedAt);
}

/** Job handler. */
export async function recheckReports(transaction: Context, order: LockedOrder): Promise<null> {
  if (!order.pickedUpAt) return null;

  await registerStoredProbes(transaction, order, order.pickedUpAt);
  await reexamineSensors(transaction, await listProbes(transaction, order.id), order.pickedUpAt);
  return null;
}
