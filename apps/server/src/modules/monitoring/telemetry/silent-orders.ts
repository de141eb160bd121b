import { addMs, SILENCE_TIMEOUT, TRANSFER_OVERLAP, type Instant } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import { toInterval } from '../../../platform/database/rows';
import { IS_VALID_READING } from './reading-predicates';

/** The domain's `hasReplacement`, for the order's latest transfer. */
const HAS_REPLACEMENT = sql<boolean | null>`(
  least(heard_at, last_at) < orders.transferred_at
  and last_at <= orders.transferred_at + ${toInterval(TRANSFER_OVERLAP)}
  and last_at < newest_at and orders.transferred_at <= newest_at
)`;

/** The oldest `lastAt` of the sensors that `alerts.order_id` still expects, or null if it has none. */
const OLDEST_LAST_AT = sql<Instant | null>`(
  select min(last_at) from (
    select heard_at, coalesce(latest.at, heard_at) as last_at, max(latest.at) over () as newest_at
    from sensors
    left join lateral (
      select at from readings
      where sensor_key = key and at >= orders.picked_up_at and ${IS_VALID_READING}
      order by at desc
      limit 1
    ) as latest on true
    where sensors.order_id = alerts.order_id
  ) as sensor
  where ${HAS_REPLACEMENT} is not true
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
