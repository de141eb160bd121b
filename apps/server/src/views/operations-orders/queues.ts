import { ORDER_QUEUES, type OrderQueue } from '@coldchain/contract';
import {
  addMs,
  BANK_TRANSFER_GRACE_PERIOD,
  DAY,
  HANDLING_DURATION,
  HOUR,
  isOnBoard,
  ORDER_STATUSES,
  type Instant,
  type PlatformConfig,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

import { HAS_FAILED_REFUND, HAS_OPEN_CLAIM, HAS_REQUESTED_REVERSAL } from '../../modules/billing';
import { getConfig } from '../../modules/booking';
import { listSilentOrderIds } from '../../modules/monitoring';
import type { Context } from '../../platform/context';
import { isAnyOf, toInterval } from '../../platform/database/rows';
import { hasStatus, PREDICATES_BY_FILTER } from '../order-list/order-predicates';

type Predicate = RawBuilder<boolean>;

const IS_ON_BOARD = hasStatus(ORDER_STATUSES.filter(isOnBoard));

/** The SQL form of the domain's function of this name. */
function isDeliveryOverdue({ claims }: PlatformConfig, now: Instant): Predicate {
  return sql`(
    ${IS_ON_BOARD}
    and greatest(
      greatest(picked_up_at, (departure ->> 'departsAt')::timestamptz)
        + duration_sec * interval '1 second',
      (departure ->> 'arrivesAt')::timestamptz
    ) + jsonb_array_length(stops) * ${toInterval(HANDLING_DURATION)}
      <= ${addMs(now, -claims.overdueHours * HOUR)}
  )`;
}

/** From the order's first reminder or its booking pause, by the terms of its account. */
function isPaymentOverdue({ accountTerms }: PlatformConfig, now: Instant): Predicate {
  const dayCount = sql`(
    select min(day_count)
    from coalesce((select exceptions from term_exceptions where account_id = orders.account_id), '{}')
        as exceptions,
      jsonb_to_record(${JSON.stringify(accountTerms)}::jsonb || exceptions)
        as terms ("reminderDays" integer[], "pauseAfterDays" integer),
      unnest(terms."reminderDays" || terms."pauseAfterDays") as day_count
  )`;
  const deadline = sql`greatest(charged_at, claim_decided_at) + ${dayCount} * ${toInterval(DAY)}`;
  const isDeferredByTransfer = sql`(
    bank_transfer_started_at is not null and bank_transfer_started_at < ${deadline}
    and bank_transfer_started_at > ${addMs(now, -BANK_TRANSFER_GRACE_PERIOD)}
  )`;
  return sql`(
    ${PREDICATES_BY_FILTER.unpaid} and not ${HAS_OPEN_CLAIM}
    and ${deadline} <= ${now} and not ${isDeferredByTransfer}
  )`;
}

/** With `orderId`, the predicate is right only for that order. */
export async function getQueuePredicate(
  context: Context,
  queue: OrderQueue,
  orderId?: string,
): Promise<Predicate> {
  switch (queue) {
    case 'unmatched':
      return PREDICATES_BY_FILTER.unmatched;
    case 'latePickup':
      return PREDICATES_BY_FILTER.noShow;
    case 'silent':
      return isAnyOf('orders.id', await listSilentOrderIds(context, orderId));
    case 'overdueDelivery':
      return isDeliveryOverdue(await getConfig(context), context.clock.now());
    case 'overduePayment':
      return isPaymentOverdue(await getConfig(context), context.clock.now());
    case 'claims':
      return PREDICATES_BY_FILTER.claims;
    case 'failedRefund':
      return HAS_FAILED_REFUND;
    case 'invoiceReversal':
      return HAS_REQUESTED_REVERSAL;
  }
}

export async function countQueuedOrders(context: Context): Promise<Record<OrderQueue, number>> {
  const counts = ORDER_QUEUES.map(async (queue) => {
    const predicate = await getQueuePredicate(context, queue);
    return sql<number>`(select count(*) from orders where ${predicate})`.as(queue);
  });
  return context.db.selectNoFrom(await Promise.all(counts)).executeTakeFirstOrThrow();
}

export async function listOrderQueues(context: Context, orderId: string): Promise<OrderQueue[]> {
  const predicates = ORDER_QUEUES.map(async (queue) =>
    (await getQueuePredicate(context, queue, orderId)).as(queue),
  );
  const memberships = await context.db
    .selectFrom('orders')
    .select(await Promise.all(predicates))
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  return ORDER_QUEUES.filter((queue) => memberships[queue]);
}
