import type { ShipperEvent } from '@coldchain/contract';
import { sql } from 'kysely';

import type { Database } from '../database/tables';

export const EVENT_CHANNEL = 'coldchain_events';

const MAX_NOTIFICATION_BYTES = 7900;

/** `topic` contains no space and `payload` no newline. */
export interface BusEvent {
  topic: string;
  payload: string;
}

/** Packs events into NOTIFY payloads: `excludedProcessId`, then a line of `topic payload` each. */
function encodeNotifications(events: readonly BusEvent[], excludedProcessId: string): string[] {
  const notifications: string[] = [];
  let notification = '';
  let byteCount = 0;

  for (const { topic, payload } of events) {
    const line = `${topic} ${payload}\n`;
    const lineBytes = Buffer.byteLength(line);
    if (byteCount + lineBytes > MAX_NOTIFICATION_BYTES) {
      notifications.push(notification);
      notification = '';
      byteCount = 0;
    }
    notification += line;
    byteCount += lineBytes;
  }
  return [...notifications, notification].map((lines) => `${excludedProcessId}\n${lines}`);
}

/** Returns no events if the notification excludes `processId`. */
export function decodeNotification(notification: string, processId: string): BusEvent[] {
  const [excludedProcessId, ...lines] = notification.trimEnd().split('\n');
  if (excludedProcessId === processId) return [];

  return lines.map((line) => {
    const spaceIndex = line.indexOf(' ');
    return { topic: line.slice(0, spaceIndex), payload: line.slice(spaceIndex + 1) };
  });
}

/** Sends `events` to every server process. In a transaction, they are sent when it commits. */
export async function publishEvents(
  db: Database,
  events: readonly BusEvent[],
  excludedProcessId = '',
): Promise<void> {
  if (events.length === 0) return;

  await sql`
    select pg_notify(${EVENT_CHANNEL}, notification)
    from unnest(${encodeNotifications(events, excludedProcessId)}::text[]) as notification
  `.execute(db);
}

/** Also dispatches `events` at once, as the next request can reach this process before they do. */
export async function publishEvictions(
  { db, bus }: { db: Database; bus: { dispatch(event: BusEvent): void } },
  events: readonly BusEvent[],
): Promise<void> {
  await publishEvents(db, events);
  for (const event of events) bus.dispatch(event);
}

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

export function getMemberTopic({
  accountId,
  userId,
}: {
  accountId: string;
  userId: string;
}): string {
  return `member:${accountId}:${userId}`;
}

/** Reaches the sockets of one user, in all of her accounts. */
export function publishUserEvent(db: Database, userId: string, event: ShipperEvent): Promise<void> {
  return publishEvents(db, [{ topic: getUserTopic(userId), payload: JSON.stringify(event) }]);
}

/** The topic of an account's events is its id. */
export function publishShipperEvents(
  db: Database,
  events: readonly { accountId: string; event: ShipperEvent }[],
): Promise<void> {
  return publishEvents(
    db,
    events.map(({ accountId, event }) => ({ topic: accountId, payload: JSON.stringify(event) })),
  );
}
