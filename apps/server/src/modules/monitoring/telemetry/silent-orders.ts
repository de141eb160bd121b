import { addMs, SILENCE_TIMEOUT, type Instant } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import { IS_VALID_READING } from './reading-predicates';

/** The oldest `lastAt` of the sensors in the record of `alerts.order_id`, or null if it has none. */
const OLDEST_LAST_AT = sql<Instant | null>`(
  select min(coalesce(latest.at, heard_at)) from sensors
  left join lateral (
    select at from readings
    where sensor_key = key and at >= orders.picked_up_at and ${IS_VALID_READING}
    order by at desc
    limit 1
  ) as latest on true
  where sensors.order_id = alerts.order_id
)`;

/**
 * A predicate on `orders`: a sensor has had no valid reading for `SILENCE_TIMEOUT`. Only an order
 * with a silence alert can match, so the readings of all others stay unread.
 */
export function hasSilentSensor(now: Instant): RawBuilder<boolean> {
  return sql`exists (
    select from alerts
    where alerts.order_id = orders.id and alerts.kind = 'silence'
      and coalesce(${OLDEST_LAST_AT}, orders.picked_up_at) <= ${addMs(now, -SILENCE_TIMEOUT)}
  )`;
}
