import { randomUUID } from 'node:crypto';

import { checkSensorTimeouts, isOnBoard, type Instant } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { raiseAlerts } from '../alerts/raise-alerts';
import { lockOrder } from '../orders/read-order';
import { findLatestReadings } from '../telemetry/latest-readings';

/** The subject is the order id. */
export const CHECK_SENSORS_JOB = 'check-sensors';

/** Job handler: raises alerts for missing readings while goods are on board. */
export async function checkSensors(transaction: Context, orderId: string): Promise<Instant | null> {
  const { db, clock } = transaction;
  const { status, tempBand, pickedUpAt } = await lockOrder(transaction, orderId);
  if (!pickedUpAt || !isOnBoard(status)) return null;

  const [latestReadings, alerts] = await Promise.all([
    findLatestReadings(transaction, orderId),
    db.selectFrom('alerts').selectAll().where('orderId', '=', orderId).execute(),
  ]);
  const { newAlerts, nextCheckAt } = checkSensorTimeouts(
    { tempBand, pickedUpAt, alerts, latestReadings },
    { now: clock.now(), createId: randomUUID },
  );

  await raiseAlerts(
    transaction,
    newAlerts.map((alert) => ({ orderId, alert })),
  );
  return nextCheckAt;
}
