import type { Instant } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import map from 'lodash/map';

/** Only readings measured from `pickedUpAt` to `unloadedAt` count. */
export interface MonitoredOrder {
  id: string;
  pickedUpAt: Instant | null;
  unloadedAt: Instant | null;
  transferredAt: Instant | null;
}

/** `orders` as the FROM item `trip`. */
export function selectTrips(orders: readonly MonitoredOrder[]): RawBuilder<unknown> {
  return sql`unnest(
    ${map(orders, 'id')}::uuid[],
    ${map(orders, 'pickedUpAt')}::timestamptz[],
    ${orders.map(({ unloadedAt }) => unloadedAt ?? 'infinity')}::timestamptz[]
  ) as trip (id, picked_up_at, unloaded_at)`;
}

/** Whether a row of `readings` is from the sensor `key` and counts for `trip`. */
export const IS_IN_TRIP = sql`sensor_key = key and at between picked_up_at and unloaded_at`;
