import map from 'lodash/map';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import { publishEvents } from '../../../platform/events/publish';
import type { OrderRow } from '../../booking';

/** After an event on this topic, the order's positions are those of another vehicle. */
export function getTelemetryResetTopic(orderId: string): string {
  return `telemetry-reset:${orderId}`;
}

/**
 * Hides what the former vehicle of `order`, which has just returned to matching, has reported. The
 * work does not grow with that history: readings are reached only through their sensor, and
 * positions before `matchStartedAt` are never read. `order` must be locked in `transaction`.
 */
export async function resetTelemetry({ db }: Context, order: OrderRow): Promise<void> {
  const sensors = await db
    .deleteFrom('sensors')
    .where('orderId', '=', order.id)
    .returning('key')
    .execute();
  await db
    .deleteFrom('detectionBacklog')
    .where(isAnyOf('sensorKey', map(sensors, 'key')))
    .execute();
  // A device's clock can be ahead.
  await db
    .deleteFrom('positions')
    .where('orderSeq', '=', order.seq)
    .where('at', '>=', order.matchStartedAt)
    .execute();

  await publishEvents(db, [{ topic: getTelemetryResetTopic(order.id), payload: order.id }]);
}
