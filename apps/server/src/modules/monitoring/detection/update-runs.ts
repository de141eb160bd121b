import {
  findRuns,
  findSplitRuns,
  getTempLimits,
  isExcursion,
  type Instant,
  type Reading,
} from '@coldchain/domain';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import union from 'lodash/union';

import type { Context } from '../../../platform/context';
import { scheduleDriverSms } from '../../dispatch';
import { loadKeyReadings, type LoadedChange } from './load-changes';
import { replaceRuns } from './replace-runs';
import { scheduleOfflineChecks } from './sensor-checks';
import { syncAlerts, type RunUpdate } from './sync-alerts';
import type { RunRow } from './tables';

/** The stored runs that lose readings: to a late in-band reading, the unloading or a transfer. */
export function findShortenedRuns(change: LoadedChange): RunRow[] {
  const { runs, readings, order, from, isReplacement } = change;
  const isRemoved = (at: Instant): boolean =>
    (order.unloadedAt !== null && order.unloadedAt < at) || (isReplacement === true && from <= at);

  return union(
    findSplitRuns(runs, readings, getTempLimits(order)),
    runs.filter(({ lastAt, recoveredAt }) => isRemoved(recoveredAt ?? lastAt)),
  );
}

/** What is left of `run` on either side of the loaded readings. */
async function loadRemainingReadings(
  context: Context,
  change: LoadedChange,
  { startedAt, lastAt, recoveredAt }: RunRow,
): Promise<Reading[]> {
  const ranges = [
    { from: startedAt, to: lastAt < change.from ? lastAt : change.from },
    { from: change.to, to: recoveredAt ?? lastAt },
  ];
  const parts = ranges
    .filter(({ from, to }) => from <= to)
    .map((range) => loadKeyReadings(context, change, range));
  return (await Promise.all(parts)).flat();
}

async function computeUpdate(context: Context, change: LoadedChange): Promise<RunUpdate> {
  const { sensorKey, order, runs: oldRuns, breakTimes, resumeAt, to } = change;
  const shortenedRuns = findShortenedRuns(change);
  const readings = [...change.readings];
  for (const run of shortenedRuns)
    readings.push(...(await loadRemainingReadings(context, change, run)));

  // No run may be joined across the readings between `resumeAt` and `to`, which are not loaded yet.
  const [laterReadings, earlierReadings] = partition(
    readings,
    ({ at }) => resumeAt !== null && resumeAt < to && to <= at,
  );
  const newRuns = [
    ...findRuns(
      earlierReadings,
      getTempLimits(order),
      difference(oldRuns, shortenedRuns),
      breakTimes,
    ),
    ...findRuns(laterReadings, getTempLimits(order), [], breakTimes),
  ].map((run) => ({
    ...run,
    sensorKey,
    accountId: order.accountId,
    orderId: order.id,
    endedAt: run.recoveredAt ?? breakTimes.find((at) => at >= run.lastAt) ?? order.unloadedAt,
  }));
  return { order, oldRuns, newRuns };
}

function listOpenedRuns({ oldRuns, newRuns }: RunUpdate): RunRow[] {
  const isOpen = ({ endedAt }: RunRow): boolean => endedAt === null;
  return oldRuns.some(isOpen) ? [] : newRuns.filter(isOpen);
}

/** Such an excursion raises no alert if it shares one, or continues one from before a transfer. */
function hasNewExcursionInVehicle(
  { order, runs, isReplacement }: LoadedChange,
  newRuns: RunRow[],
): boolean {
  const { transferredAt } = order;
  const isOngoingInVehicle = (run: RunRow): boolean =>
    isExcursion(run) && run.endedAt === null && (!transferredAt || run.lastAt > transferredAt);
  const wasOngoing = !isReplacement && runs.some(isOngoingInVehicle);
  return !wasOngoing && newRuns.some(isOngoingInVehicle);
}

/** Makes the stored runs match the readings of `changes`, and raises the alerts that they call for. */
export async function updateRuns(transaction: Context, changes: LoadedChange[]): Promise<void> {
  const updates: RunUpdate[] = [];
  const excursionOrderIds: string[] = [];
  for (const change of changes) {
    const update = await computeUpdate(transaction, change);
    updates.push(update);
    if (hasNewExcursionInVehicle(change, update.newRuns)) excursionOrderIds.push(change.order.id);
  }

  await replaceRuns(
    transaction,
    updates.flatMap(({ oldRuns }) => oldRuns),
    updates.flatMap(({ newRuns }) => newRuns),
  );
  await scheduleOfflineChecks(transaction, updates.flatMap(listOpenedRuns));
  await syncAlerts(transaction, updates);
  await scheduleDriverSms(transaction, excursionOrderIds);
}
