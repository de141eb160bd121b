/**
 * Most orders have no subscriber at any moment, and NOTIFY costs more per row than storing it. So
 * telemetry goes directly to this process's sockets, and through NOTIFY only for the orders that
 * `telemetry_subscriptions` lists for another process.
 */
import type { TelemetryEvent } from '@coldchain/contract';
import { sql } from 'kysely';
import throttle from 'lodash/throttle';

import type { Context, ShipperContext } from '../../../platform/context';
import { encodeBigints } from '../../../platform/database/binary-arrays';
import { publishEvents, type BusEvent } from '../../../platform/events/publish';

/** The commits of this interval share one lookup and one NOTIFY. */
const REMOTE_PUBLISH_INTERVAL_MS = 25;

interface TelemetryRow {
  order: { id: string; seq: number };
}

interface CommittedRows {
  rows: readonly TelemetryRow[];
  listEvents: (isSubscribed: (row: TelemetryRow) => boolean) => BusEvent[];
}

export interface TelemetryPublisher {
  /** Pushes committed `rows` to their subscribers. It does not wait for other processes. */
  publish<Row extends TelemetryRow>(
    rows: readonly Row[],
    toEvents: (row: Row) => TelemetryEvent[],
  ): void;
  /** Resolves when everything published so far has been sent to other processes. */
  flush: () => Promise<void>;
}

/** Makes other processes publish the order's telemetry. Returns a function that undoes it. */
export async function registerSubscription(
  { db, bus, log, accountId, session }: ShipperContext,
  orderSeq: number,
): Promise<() => void> {
  const { id } = await db
    .insertInto('telemetrySubscriptions')
    .values({ accountId, orderSeq, processId: bus.processId, expiresAt: session.expiresAt })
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

async function notifyOtherProcesses({ db, bus }: Context, commits: CommittedRows[]): Promise<void> {
  const orderSeqs = new Set<number>();
  for (const { rows } of commits) for (const { order } of rows) orderSeqs.add(order.seq);
  if (orderSeqs.size === 0) return;

  const { rows: subscriptions } = await sql<{ orderSeq: number }>`
    select order_seq from telemetry_subscriptions
    where order_seq = any(${encodeBigints([...orderSeqs], Number)}::bigint[])
      and process_id <> ${bus.processId}
  `.execute(db);
  if (subscriptions.length === 0) return;

  const remoteOrderSeqs = new Set(subscriptions.map(({ orderSeq }) => orderSeq));
  const events = commits.flatMap(({ listEvents }) =>
    listEvents(({ order }) => remoteOrderSeqs.has(order.seq)),
  );
  await publishEvents(db, events, bus.processId);
}

export function createTelemetryPublisher(context: Context): TelemetryPublisher {
  const { bus, log } = context;
  const pendingCommits: CommittedRows[] = [];
  let lastFlush = Promise.resolve();

  /** Flushes run one at a time, so that events keep their order. */
  function flush(): Promise<void> {
    lastFlush = lastFlush
      .then(() => notifyOtherProcesses(context, pendingCommits.splice(0)))
      .catch((error: unknown) =>
        log.warn({ err: error }, 'Telemetry was not sent to other processes'),
      );
    return lastFlush;
  }

  const scheduleFlush = throttle(flush, REMOTE_PUBLISH_INTERVAL_MS);

  return {
    publish(rows, toEvents) {
      const listEvents: CommittedRows['listEvents'] = (isSubscribed) =>
        rows
          .filter(isSubscribed)
          .flatMap(toEvents)
          .map((event) => ({ topic: event.orderId, payload: JSON.stringify(event) }));

      for (const event of listEvents(({ order }) => bus.countSubscribers(order.id) > 0)) {
        bus.dispatch(event);
      }
      pendingCommits.push({ rows, listEvents });
      void scheduleFlush();
    },
    flush,
  };
}
