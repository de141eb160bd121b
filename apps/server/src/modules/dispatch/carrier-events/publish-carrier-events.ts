import type { CarrierEvent } from '@coldchain/contract';
import { addMs, DAY } from '@coldchain/domain';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { toRecordSet } from '../../../platform/database/rows';

const EVENT_RETENTION = 30 * DAY;

interface OutgoingCarrierEvent extends Pick<CarrierEvent, 'type' | 'orderId'> {
  /** Defaults to the order's carrier. An event with neither is dropped. */
  carrierId?: string;
  /** Must hold no personal data, because deleting an account does not erase it. */
  details?: CarrierEvent['details'];
}

/** Appends `events` to the carriers' feeds in one statement, which waits for no lock. */
export async function publishCarrierEvents(
  { db, clock }: Context,
  events: OutgoingCarrierEvent[],
): Promise<void> {
  if (events.length === 0) return;

  const now = clock.now();
  await sql`
    insert into carrier_events
      (carrier_id, account_id, order_id, type, details, created_at, expires_at)
    select coalesce(event.carrier_id, orders.carrier_id), orders.account_id, orders.id, event.type,
      coalesce(event.details, '{}'), ${now}, ${addMs(now, EVENT_RETENTION)}
    from ${toRecordSet('carrierEvents', events)} with ordinality as event
    join orders on orders.id = event.order_id
    where coalesce(event.carrier_id, orders.carrier_id) is not null
    order by event.ordinality
  `.execute(db);
}
