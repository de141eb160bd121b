/**
 * Passes reported positions on to matching, at a bounded rate. A position that waits is replaced by a
 * newer one, and one that is lost to a crash by the vehicle's next.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../../../platform/context';
import { recordReportedLocations, type ReportedLocation } from '../../dispatch';
import { toPosition } from '../series/positions';
import type { StoredRow } from '../series/stored-rows';

const VEHICLES_PER_BATCH = 100;
const BATCH_INTERVAL_MS = 200;

export interface VehicleTracker {
  trackVehicle: (vehicleId: string, report: StoredRow) => void;
  /** Drops the waiting positions, and resolves when no batch is in progress. */
  stop: () => Promise<void>;
}

export function createVehicleTracker(context: Context): VehicleTracker {
  const pendingLocations = new Map<string, ReportedLocation>();
  let activeRun: Promise<void> | undefined;

  function takeBatch(): ReportedLocation[] {
    const batch = [...pendingLocations.values()].slice(0, VEHICLES_PER_BATCH);
    for (const { vehicleId } of batch) pendingLocations.delete(vehicleId);
    return batch;
  }

  async function saveBatches(): Promise<void> {
    while (pendingLocations.size > 0) {
      await recordReportedLocations(context, takeBatch()).catch((error: unknown) =>
        context.log.warn({ err: error }, 'Vehicle locations were not saved'),
      );
      await sleep(BATCH_INTERVAL_MS);
    }
    activeRun = undefined;
  }

  return {
    trackVehicle(vehicleId, report) {
      const position = toPosition(report);
      if (!position || position.at <= (pendingLocations.get(vehicleId)?.at ?? '')) return;

      pendingLocations.set(vehicleId, { vehicleId, ...position });
      // Starts after the caller's loop, so that the first batch holds the newest of its positions.
      activeRun ??= Promise.resolve().then(saveBatches);
    },
    async stop() {
      pendingLocations.clear();
      await activeRun;
    },
  };
}
