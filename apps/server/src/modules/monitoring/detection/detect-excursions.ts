import { isDetectedLate } from '@coldchain/domain';
import differenceBy from 'lodash/differenceBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { findChangedSensors, type ChangedSensor } from './changed-sensors';
import { addToBacklog } from './detection-backlog';
import { dequeueChanges } from './detection-queue';
import { loadChanges, type LoadedChange } from './load-changes';
import { tryBatch, tryLockOrders } from './order-isolation';
import { scheduleSensorChecks } from './sensor-checks';
import { findShortenedRuns, updateRuns } from './update-runs';

/** One process at a time reads the queue, so a batch sees the runs and backlog of the one before. */
const DETECTOR_LOCK = 'excursion detector';

const MAX_BATCHED_READINGS_PER_SENSOR = 128;

function mayChangeRuns({ mayStartRun, hasLaterRun, hasBacklog }: ChangedSensor): boolean {
  return mayStartRun || hasLaterRun || hasBacklog;
}

/** A sensor with a backlog stays in it, so that its readings are examined in order. */
function isSmallChange({ hasBacklog, ranges, readingCount }: ChangedSensor): boolean {
  return !hasBacklog && ranges.length === 1 && readingCount < MAX_BATCHED_READINGS_PER_SENSOR;
}

/** Applies the changes that need no lock wait and no reading outside their range, and returns them. */
async function applySmallChanges(
  transaction: Context,
  sensors: ChangedSensor[],
): Promise<LoadedChange[]> {
  const ordersById = keyBy(await tryLockOrders(transaction, map(sensors, 'orderId')), 'id');
  const changes = sensors.flatMap(({ sensorKey, sensorId, probeId, orderId, ranges }) => {
    const order = ordersById[orderId];
    return order ? ranges.map((range) => ({ ...range, sensorKey, sensorId, probeId, order })) : [];
  });

  const loadedChanges = await loadChanges(transaction, changes, MAX_BATCHED_READINGS_PER_SENSOR);
  const completeChanges = loadedChanges.filter(
    (change) => change.resumeAt === null && findShortenedRuns(change).length === 0,
  );
  await updateRuns(transaction, completeChanges);
  return completeChanges;
}

async function detectExcursions(transaction: Context, sensors: ChangedSensor[]): Promise<void> {
  const smallChanges = sensors.filter(isSmallChange);
  const appliedChanges =
    smallChanges.length > 0
      ? await tryBatch(transaction, () => applySmallChanges(transaction, smallChanges))
      : [];

  await addToBacklog(
    transaction,
    differenceBy(sensors, appliedChanges, 'sensorKey').flatMap(({ sensorKey, orderId, ranges }) =>
      ranges.map((range) => ({ ...range, sensorKey, orderId })),
    ),
  );
}

/** Processes one batch of the detection queue. Resolves with true if more entries are waiting. */
export function processDetectionQueue(context: Context): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    await lockUntilCommit(transaction.db, DETECTOR_LOCK);

    const { changes, hasMore } = await dequeueChanges(transaction);
    const sensors = await findChangedSensors(transaction, changes);
    const now = transaction.clock.now();

    // Late readings can complete a plateau that the routine checks have passed.
    await scheduleSensorChecks(
      transaction,
      sensors
        .filter(({ changedFrom }) => isDetectedLate(changedFrom, now))
        .map(({ orderId, changedFrom }) => ({ orderId, changedFrom, dueAt: now })),
    );
    await detectExcursions(transaction, sensors.filter(mayChangeRuns));
    return hasMore;
  });
}
