import type { Context } from '../../../platform/context';
import { publishEvents } from '../../../platform/events/publish';
import { ORDER_STATUS_TOPIC } from '../../booking';
import { getTelemetryResetTopic } from './reset-telemetry';

/** Makes every process evict the order from its ingest cache, and restart its position filters. */
export async function publishTransfer({ db, bus }: Context, orderId: string): Promise<void> {
  const eviction = { topic: ORDER_STATUS_TOPIC, payload: orderId };

  await publishEvents(db, [eviction, { topic: getTelemetryResetTopic(orderId), payload: orderId }]);
  // The carrier's next upload can reach this process before the notification does.
  bus.dispatch(eviction);
}
