/** An order's record has the reports that its vehicles measured while it was on board, and no others. */
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import type { Context } from '../../../platform/context';
import { isAnyOf } from '../../../platform/database/rows';
import type { Row } from '../../../platform/database/tables';
import { publishEvictions } from '../../../platform/events/publish';
import { intersectRanges, toMsRange, type MsRange, type Segment } from './stored-rows';

/** The payload is the `seq` of a vehicle whose periods have changed. */
export const ONBOARD_PERIODS_TOPIC = 'onboard-periods';

type OnboardPeriod = Row<'onboardPeriods'>;

/** The periods by order id, oldest first. */
export async function listOnboardPeriods(
  { db }: Context,
  orderIds: string[],
): Promise<Record<string, OnboardPeriod[]>> {
  if (orderIds.length === 0) return {};

  const periods = await db
    .selectFrom('onboardPeriods')
    .selectAll()
    .where(isAnyOf('orderId', uniq(orderIds)))
    .orderBy('fromAt')
    .execute();
  return groupBy(periods, 'orderId');
}

/** The reports that `periods` have within `range`. */
export function toReportSegments(periods: OnboardPeriod[] | undefined, range: MsRange): Segment[] {
  return (periods ?? []).map(({ vehicleSeq, fromAt, toAt }) => ({
    table: 'reports',
    key: vehicleSeq,
    ...intersectRanges(toMsRange(fromAt, toAt), range),
  }));
}

/**
 * Derives the order's periods from its assignments. The instant of a transfer belongs to the new
 * vehicle. The order must be locked in `transaction`.
 */
export async function updateOnboardPeriods({ db, bus }: Context, orderId: string): Promise<void> {
  const oldPeriods = await db
    .deleteFrom('onboardPeriods')
    .where('orderId', '=', orderId)
    .returning('vehicleSeq')
    .execute();
  const { rows: newPeriods } = await sql<{ vehicleSeq: number }>`
    insert into onboard_periods (account_id, order_id, vehicle_seq, from_at, to_at)
    select * from (
      select orders.account_id, orders.id, vehicles.seq,
        greatest(started_at, picked_up_at) as from_at,
        case when end_reason in ('unloaded', 'closed') then unloaded_at
          else ended_at - interval '1 millisecond' end as to_at
      from orders
      join assignments on assignments.order_id = orders.id
      join vehicles as assigned on assigned.id = assignments.vehicle_id
      join vehicles on vehicles.id = coalesce(assigned.merged_into_id, assigned.id)
      where orders.id = ${orderId} and picked_up_at is not null
        and vehicles.carrier_id = assignments.carrier_id
    ) as period
    where from_at <= coalesce(to_at, from_at)
    returning vehicle_seq
  `.execute(db);

  const events = [...oldPeriods, ...newPeriods].map(({ vehicleSeq }) => ({
    topic: ONBOARD_PERIODS_TOPIC,
    payload: String(vehicleSeq),
  }));
  await publishEvictions({ db, bus }, events);
}
