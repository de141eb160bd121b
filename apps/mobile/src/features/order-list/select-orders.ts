/** The server's order list, computed from cached orders. */
import type { OrderListQuery, OrderSummary } from '@coldchain/contract';
import {
  formatChinaDate,
  isClaimActive,
  parseOrderSearch,
  rankOrder,
  STATUSES_BY_FILTER,
  type Instant,
} from '@coldchain/domain';
import orderBy from 'lodash/orderBy';

import type { CachedOrder } from './cached-orders';

/** The pages that the server last returned for a query. */
interface FetchedList {
  items: OrderSummary[];
  hasNextPage: boolean;
  fetchedAt: Instant | undefined;
}

const getSeq = ({ number }: OrderSummary): number => Number(number.replace(/\D/g, ''));

function matchesFilter(
  {
    summary: { status, claimState, deliveryException, matchNotice, pendingChangeKind },
    hasOpenAlert,
  }: CachedOrder,
  { filter = 'all' }: OrderListQuery,
): boolean {
  if (filter === 'alerts') return hasOpenAlert;
  if (filter === 'noShow') return matchNotice === 'no_show';
  if (filter === 'weightChanges') return pendingChangeKind === 'weight';
  if (filter === 'unmatched') return status === 'pending_match' && matchNotice !== null;
  if (filter === 'deliveryExceptions') {
    return status === 'unloaded' && Boolean(deliveryException) && !claimState;
  }
  if (filter === 'claims') return isClaimActive({ state: claimState });
  if (filter === 'unpaid') return status === 'unloaded';
  return STATUSES_BY_FILTER[filter].includes(status);
}

function matchesDates({ summary }: CachedOrder, { fromDate, toDate }: OrderListQuery): boolean {
  const date = formatChinaDate(summary.windowStart);
  return (fromDate ?? date) <= date && date <= (toDate ?? date);
}

/** Whether `list` is newer than `order` and extends past its position, so it has the order if that matches. */
function isCoveredByList(order: CachedOrder, query: OrderListQuery, list: FetchedList): boolean {
  if (list.fetchedAt === undefined || list.fetchedAt <= order.fetchedAt) return false;

  const lastItem = list.items.at(-1);
  if (!list.hasNextPage || !lastItem) return true;
  return !query.search && getSeq(order.summary) > getSeq(lastItem);
}

/** The `orders` that match `query`, in the server's order. */
export function selectOrders(
  orders: CachedOrder[],
  query: OrderListQuery,
  list?: FetchedList,
): CachedOrder[] {
  const listedIds = new Set(list?.items.map(({ id }) => id));
  const search = query.search ? parseOrderSearch(query.search) : undefined;

  function getRank(order: CachedOrder): number | null {
    const rank = search ? rankOrder(order.searchFields, search) : 0;
    // The server also searched the fields that are not cached.
    if (listedIds.has(order.summary.id)) return rank ?? 0;
    return list && isCoveredByList(order, query, list) ? null : rank;
  }

  const matches = orders.filter(
    (order) => matchesFilter(order, query) && matchesDates(order, query) && getRank(order) !== null,
  );
  return orderBy(matches, [getRank, ({ summary }) => getSeq(summary)], ['desc', 'desc']);
}
