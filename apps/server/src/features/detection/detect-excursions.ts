import map from 'lodash/map';
import uniq from 'lodash/uniq';

import { runInSavepoint, runInTransaction, type Context } from '../../platform/context';
import { lockUntilCommit } from '../../platform/database/locks';
import { scheduleJobs } from '../../platform/jobs/jobs';
import { getOrderRow } from '../orders/read-order';
import { findChangedSensors, listOrderSensors, type ChangedSensor } from './changed-sensors';
import { CHECK_SENSORS_JOB } from './check-sensors';
import { dequeueChanges } from './detection-queue';
import { recomputeRuns } from './recompute-runs';
import { syncAlerts } from './sync-alerts';

/** Recomputes an order of a failed batch from its pickup. The subject is the order id. */
export const RETRY_DETECTION_JOB = 'retry-detection';

/** Its holder is the only writer of `runs` across all processes. */
const DETECTOR_LOCK = 'excursion detector';

function listOrderIds(rows: { orderId: string }[]): string[] {
  return uniq(map(rows, 'orderId'));
}

async function detectExcursions(transaction: Context, sensors: ChangedSensor[]): Promise<void> {
  const { excursionRuns, openedRuns } = await recomputeRuns(transaction, sensors);
  await syncAlerts(transaction, listOrderIds(excursionRuns));
  await scheduleJobs(transaction, CHECK_SENSORS_JOB, listOrderIds(openedRuns));
}

/** Processes one batch of the detection queue. Resolves with true if more entries are waiting. */
export function processDetectionQueue(context: Context): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    await lockUntilCommit(transaction.db, DETECTOR_LOCK);

    const { changes, hasMore } = await dequeueChanges(transaction);
    const sensors = await findChangedSensors(transaction, changes);
    if (sensors.length === 0) return hasMore;

    await runInSavepoint(transaction, () => detectExcursions(transaction, sensors)).catch(
      async (error: unknown) => {
        // One job per order, so that an order that always fails cannot stop the others' alerts.
        transaction.log.error({ err: error }, 'Detection batch failed; will retry each order');
        await scheduleJobs(transaction, RETRY_DETECTION_JOB, listOrderIds(sensors));
      },
    );
    return hasMore;
  });
}

/**
 * Job handler: recomputes an order's runs from an edge of its monitoring window. It runs after the
 * edge has committed, so it also covers a sensor that first reported during that commit.
 */
export async function recomputeOrder(
  transaction: Context,
  orderId: string,
  edge: 'pickedUpAt' | 'unloadedAt',
): Promise<null> {
  await lockUntilCommit(transaction.db, DETECTOR_LOCK);

  const edgeTime = (await getOrderRow(transaction, orderId))[edge];
  const sensors = edgeTime ? await listOrderSensors(transaction, orderId, edgeTime) : [];
  if (sensors.length > 0) await detectExcursions(transaction, sensors);
  return null;
}
