/** Only readings measured between pickup and the last unloading count toward alerts. */
import { addMs, MAX_CLOCK_SKEW, type Instant } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { addToBacklog } from './detection-backlog';
import { scheduleSensorChecks } from './sensor-checks';

/**
 * Has detection examine again the readings dated after `edgeAt`, the time of the pickup or the last
 * unloading. The order must be locked in `transaction`.
 */
export async function applyMonitoringEdge(
  transaction: Context,
  orderId: string,
  edgeAt: Instant,
): Promise<void> {
  const { db, clock } = transaction;
  const range = { from: edgeAt, to: addMs(clock.now(), MAX_CLOCK_SKEW) };
  const sensors = await db
    .selectFrom('sensors')
    .select('key')
    .where('orderId', '=', orderId)
    .execute();

  await addToBacklog(
    transaction,
    sensors.map(({ key }) => ({ ...range, sensorKey: key, orderId })),
  );
  await scheduleSensorChecks(transaction, [{ orderId, dueAt: edgeAt, changedFrom: edgeAt }]);
}
