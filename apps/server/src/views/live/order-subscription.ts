import type { TelemetryEvent } from '@coldchain/contract';
import { createPositionFilter, hasTripEnded } from '@coldchain/domain';

import { getTripEndTopic } from '../../modules/booking';
import {
  getTelemetryResetTopic,
  listRecentPositions,
  registerSubscription,
} from '../../modules/monitoring';
import type { ShipperContext } from '../../platform/context';

/** Delivers an order's telemetry until the trip ends, when the vehicle serves other shippers. */
export class OrderSubscription {
  private readonly cleanups: (() => void)[] = [];
  private isStopped = false;

  /** Resolves with false if the shipper has no such order. */
  async start(
    shipper: ShipperContext,
    orderId: string,
    sendPayload: (payload: string) => void,
  ): Promise<boolean> {
    const { db, bus } = shipper;
    // Subscribing before the lookup catches a trip that ends while the lookup is in flight.
    this.addCleanup(bus.subscribe(getTripEndTopic(orderId), () => this.stop()));

    const order = await db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', orderId)
      .executeTakeFirst();
    if (!order || hasTripEnded(order.status)) {
      this.stop();
      return order !== undefined;
    }

    this.addCleanup(await registerSubscription(shipper, order.seq));
    let filterPosition = createPositionFilter(order, await listRecentPositions(shipper, order));
    this.addCleanup(
      bus.subscribe(getTelemetryResetTopic(orderId), () => {
        filterPosition = createPositionFilter(order, []);
      }),
    );
    this.addCleanup(
      bus.subscribe(orderId, (payload) => {
        const event = JSON.parse(payload) as TelemetryEvent;
        if (event.type === 'reading') return sendPayload(payload);

        const position = filterPosition(event);
        if (position) sendPayload(JSON.stringify({ ...event, ...position }));
      }),
    );
    return true;
  }

  stop(): void {
    this.isStopped = true;
    for (const cleanup of this.cleanups.splice(0)) cleanup();
  }

  private addCleanup(cleanup: () => void): void {
    if (this.isStopped) cleanup();
    else this.cleanups.push(cleanup);
  }
}
