import type { OrderListQuery } from '@coldchain/contract';
import {
  ACTIVE_CLAIM_STATES,
  addMs,
  DAY,
  parseChinaDate,
  STATUSES_BY_FILTER,
  type OrderStatus,
} from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';
import compact from 'lodash/compact';

type Predicate = RawBuilder<boolean>;

/** Literal values let the planner use the partial indexes. */
function matchesLiterals(column: string, values: readonly string[]): Predicate {
  return sql`${sql.ref(column)} in (${sql.join(values.map((value) => sql.lit(value)))})`;
}

export function hasStatus(statuses: readonly OrderStatus[]): Predicate {
  return matchesLiterals('orders.status', statuses);
}

export const PREDICATES_BY_FILTER = {
  active: hasStatus(STATUSES_BY_FILTER.active),
  completed: hasStatus(STATUSES_BY_FILTER.completed),
  cancelled: hasStatus(STATUSES_BY_FILTER.cancelled),
  alerts: sql<boolean>`orders.id in (select order_id from alerts where acknowledged_at is null)`,
  noShow: sql<boolean>`(${hasStatus(['matched'])} and match_notice = 'no_show')`,
  weightChanges: sql<boolean>`pending_change_kind = 'weight'`,
  unmatched: sql<boolean>`(${hasStatus(['pending_match'])} and match_notice is not null)`,
  deliveryExceptions: sql<boolean>`(
    ${hasStatus(['unloaded'])} and delivery_exception is not null and claim_state is null
  )`,
  claims: matchesLiterals('orders.claimState', ACTIVE_CLAIM_STATES),
  unpaid: hasStatus(['unloaded']),
};

/** The predicates for the filter and dates of `query`. */
export function listPredicates(query: OrderListQuery): Predicate[] {
  const { filter = 'all', fromDate, toDate } = query;

  return compact([
    filter !== 'all' && PREDICATES_BY_FILTER[filter],
    fromDate && sql<boolean>`window_start >= ${parseChinaDate(fromDate)}`,
    toDate && sql<boolean>`window_start < ${addMs(parseChinaDate(toDate), DAY)}`,
  ]);
}
