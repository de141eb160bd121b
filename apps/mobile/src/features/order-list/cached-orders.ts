import {
  ORDER_SUMMARY_FIELDS,
  type AlertRecord,
  type Order,
  type OrderListQuery,
  type OrderOverview,
  type OrderSummary,
} from '@coldchain/contract';
import type { Instant, SearchableOrder } from '@coldchain/domain';
import {
  partialMatchKey,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';

import type { FetchedPage } from '../../api/paged-query';
import { getOrderKey, getOrdersKey, isOrderKey } from '../../api/query-cache';
import { toServerTime } from '../../api/server-clock';
import { isAlertOpen } from '../alerts/queries';
import { listCityCodes } from '../orders/order-text';

export const ORDER_OVERVIEW_KEY = getOrdersKey('overview');

export const getOrderListKey = (query: OrderListQuery): QueryKey => getOrdersKey('list', query);

export interface CachedOrder {
  summary: OrderSummary;
  /** Has the driver, streets and phone numbers only if the order was opened. */
  searchFields: SearchableOrder;
  hasOpenAlert: boolean;
  fetchedAt: Instant;
}

/** What one query says of an order. */
interface OrderRecord {
  id: string;
  fetchedAt: Instant;
  summary?: OrderSummary;
  hasOpenAlert?: boolean;
}

function listRecords(queryKey: QueryKey, data: unknown, fetchedAt: Instant): OrderRecord[] {
  if (isOrderKey(queryKey)) {
    const order = data as Order;
    const cityCodes = listCityCodes(order);
    const consigneeNames = order.stops.map(({ address }) => address.contactName);
    const summary = pick({ ...order, cityCodes, consigneeNames }, ORDER_SUMMARY_FIELDS);
    return [{ id: order.id, fetchedAt, summary }];
  }

  if (partialMatchKey(queryKey, getOrderListKey({}))) {
    const isAlertList = partialMatchKey(queryKey, getOrderListKey({ filter: 'alerts' }));
    return (data as InfiniteData<FetchedPage<OrderSummary>>).pages.flatMap((page) =>
      page.items.map((summary) => ({
        id: summary.id,
        fetchedAt: page.fetchedAt ?? fetchedAt,
        summary,
        ...(isAlertList && { hasOpenAlert: true }),
      })),
    );
  }

  if (partialMatchKey(queryKey, ORDER_OVERVIEW_KEY)) {
    return (data as OrderOverview).activeOrders.map(({ hasOpenAlert, ...summary }) => ({
      id: summary.id,
      fetchedAt,
      summary,
      hasOpenAlert,
    }));
  }

  const id = String(queryKey[1]);
  if (!partialMatchKey(queryKey, getOrderKey(id, 'alerts'))) return [];
  return [{ id, fetchedAt, hasOpenAlert: (data as AlertRecord[]).some(isAlertOpen) }];
}

function getSearchFields(summary: OrderSummary, order: Order | undefined): SearchableOrder {
  if (order) {
    return { ...order, addresses: [order.pickup, ...order.stops.map(({ address }) => address)] };
  }

  // `cityCodes` starts with the pickup, and `consigneeNames` with the first stop.
  const addresses = summary.cityCodes.map((cityCode, index) => ({
    cityCode,
    contactName: summary.consigneeNames?.[index - 1],
  }));
  return { ...summary, addresses };
}

/** The latest known state of every order in a cached list, the overview or an opened Order Detail. */
export function listCachedOrders(
  queryClient: QueryClient,
  clockOffsetMs: number | null,
): CachedOrder[] {
  const records = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .flatMap(({ queryKey, state }) =>
      listRecords(queryKey, state.data, toServerTime(state.dataUpdatedAt, clockOffsetMs)),
    );
  const newestFirst = orderBy(records, 'fetchedAt', 'desc');

  return Object.values(groupBy(newestFirst, 'id')).flatMap((orderRecords) => {
    const latest = orderRecords.find(({ summary }) => summary);
    if (!latest?.summary) return [];

    const { id, summary, fetchedAt } = latest;
    const alertRecord = orderRecords.find(({ hasOpenAlert }) => hasOpenAlert !== undefined);
    return {
      summary,
      searchFields: getSearchFields(summary, queryClient.getQueryData(getOrderKey(id))),
      hasOpenAlert: alertRecord?.hasOpenAlert ?? false,
      fetchedAt,
    };
  });
}
