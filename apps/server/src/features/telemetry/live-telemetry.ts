/**
 * Most orders have no subscriber at any moment, and NOTIFY costs more per row than storing it. So
 * telemetry goes directly to this process's sockets, and through NOTIFY only for the orders that
 * `telemetry_subscriptions` lists for another process.
 */
import type { TelemetryEvent } from '@coldchain/contract';
import { sql } from 'kysely';
import sortedUniq from 'lodash/sortedUniq';

import type { Context, ShipperContext } from '../../platform/context';
import { toArrayLiteral } from '../../platform/database/rows';
import { publishEvents, type BusEvent } from '../../platform/events/publish';

interface OrderKey {
  id: string;
  seq: number;
}

/** Makes other processes publish the order's telemetry. Returns a function that undoes it. */
export async function registerSubscription(
  { db, bus, log, userId, session }: ShipperContext,
  orderSeq: number,
): Promise<() => void> {
  const { id } = await db
    .insertInto('telemetrySubscriptions')
    .values({ userId, orderSeq, processId: bus.processId, expiresAt: session.expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  // A row that is left behind only causes needless notifications until it expires.
  return () => {
    db.deleteFrom('telemetrySubscriptions')
      .where('id', '=', id)
      .execute()
      .catch((error: unknown) => log.debug({ err: error }, 'Subscription row was not deleted'));
  };
}

async function findRemoteSubscriptions(
  { db, bus }: Context,
  orderSeqs: number[],
): Promise<Set<number>> {
  const { rows } = await sql<{ orderSeq: number }>`
    select order_seq from telemetry_subscriptions
    where order_seq = any(${toArrayLiteral(orderSeqs)}) and process_id <> ${bus.processId}
  `.execute(db);
  return new Set(rows.map(({ orderSeq }) => orderSeq));
}

/** Pushes committed `rows` to their subscribers. The reply to the carrier does not wait for it. */
export function publishTelemetry<Row extends { order: OrderKey }>(
  context: Context,
  rows: readonly Row[],
  toEvent: (row: Row) => TelemetryEvent,
): void {
  const { db, bus, log } = context;
  const toBusEvent = (row: Row): BusEvent => ({
    topic: row.order.id,
    payload: JSON.stringify(toEvent(row)),
  });

  async function notifyOtherProcesses(): Promise<void> {
    const orderSeqs = sortedUniq(rows.map(({ order }) => order.seq));
    const remoteOrderSeqs = await findRemoteSubscriptions(context, orderSeqs);
    const remoteRows = rows.filter(({ order }) => remoteOrderSeqs.has(order.seq));
    await publishEvents(db, remoteRows.map(toBusEvent), bus.processId);
  }

  for (const row of rows) if (bus.countSubscribers(row.order.id) > 0) bus.dispatch(toBusEvent(row));
  notifyOtherProcesses().catch((error: unknown) =>
    log.warn({ err: error }, 'Telemetry was not sent to other processes'),
  );
}
