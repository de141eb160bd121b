/** Only readings measured between pickup and the last unloading count toward alerts. */
import { addMs, MAX_CLOCK_SKEW, type Instant } from '@coldchain/domain';
import { sql } from 'kysely';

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

/**
 * A sensor that uploaded between `pickedUpAt` and the report of the pickup was heard while goods
 * were on board, whatever its clock said. The order must be locked in `transaction`.
 */
export async function startMonitoring(
  transaction: Context,
  orderId: string,
  pickedUpAt: Instant,
): Promise<void> {
  await sql`
    update sensors set heard_at = (
      select min(received_at) from readings where sensor_key = key and received_at > ${pickedUpAt}
    )
    where order_id = ${orderId} and heard_at is null
  `.execute(transaction.db);
  await applyMonitoringEdge(transaction, orderId, pickedUpAt);
}
