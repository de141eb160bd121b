import { toInstant } from '@coldchain/domain';
import { QueryClient } from '@tanstack/react-query';

import { getOrderKey } from '../src/api/query-cache';
import {
  getOrderListKey,
  listCachedOrders,
  ORDER_OVERVIEW_KEY,
} from '../src/features/order-list/cached-orders';
import { selectOrders } from '../src/features/order-list/select-orders';

let queryClient;
beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

const buildSummary = (id, overrides) => ({
  id,
  number: `CC${id}`,
  reference: null,
  status: 'in_transit',
  cityCodes: ['310100', '330100'],
  windowStart: '2027-01-31T16:00:00.000Z',
  ...overrides,
});

/** In the first release's format, whose pages have no `fetchedAt`. */
function cacheList(filter, items, updatedAt = 1) {
  const data = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  queryClient.setQueryData(getOrderListKey({ filter }), data, { updatedAt });
}

const selectIds = (query, list) =>
  selectOrders(listCachedOrders(queryClient, null), query, list).map(({ summary }) => summary.id);

test('the orders of all cached lists are merged, newest first', () => {
  cacheList('all', [buildSummary('9')]);
  cacheList('active', [buildSummary('10'), buildSummary('9')]);

  expect(selectIds({})).toEqual(['10', '9']);
});

test('a filter uses the most recently fetched status', () => {
  cacheList('all', [buildSummary('1', { status: 'unloaded' })], 2);
  cacheList('active', [buildSummary('1'), buildSummary('2')], 1);

  expect(selectIds({ filter: 'unpaid' })).toEqual(['1']);
});

test('an order that a newer response omits is excluded', () => {
  cacheList('all', [buildSummary('1')], 1);
  const list = { items: [], hasNextPage: false, fetchedAt: toInstant(2) };

  expect(selectIds({ filter: 'active' }, list)).toEqual([]);
});

test('a date range uses the date in China', () => {
  cacheList('all', [
    buildSummary('1'),
    buildSummary('2', { windowStart: '2027-01-31T15:59:00.000Z' }),
  ]);

  expect(selectIds({ fromDate: '2027-02-01', toDate: '2027-02-01' })).toEqual(['1']);
});

test('the alerts filter includes the orders that the overview marks', () => {
  const activeOrders = [{ ...buildSummary('1'), hasOpenAlert: true }, buildSummary('2')];
  queryClient.setQueryData(ORDER_OVERVIEW_KEY, { counts: { alerts: 2 }, activeOrders });

  expect(selectIds({ filter: 'alerts' })).toEqual(['1']);
});

test('the alerts filter excludes an order that was acknowledged later', () => {
  cacheList('alerts', [buildSummary('2'), buildSummary('1')]);
  queryClient.setQueryData(getOrderKey('1', 'alerts'), [{ acknowledgedAt: toInstant(2) }]);

  expect(selectIds({ filter: 'alerts' })).toEqual(['2']);
});
