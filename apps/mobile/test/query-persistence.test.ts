import { HOUR, SECOND } from '@coldchain/domain';
import { focusManager } from '@tanstack/react-query';
import { createStore } from 'jotai';
import range from 'lodash/range';

import { MAX_PARTITION_LENGTHS } from '../src/api/cache-snapshot';
import { createQueryClient, getOrderKey, STORED_CACHE_KEY } from '../src/api/query-cache';
import { persistQueryCache } from '../src/api/query-persistence';
import { clockOffsetMsAtom, syncServerTimeAtom, toServerTime } from '../src/api/server-clock';
import { deviceStorage } from '../src/platform/storage';

function startClient(store = createStore()) {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, store);
  return queryClient;
}

/** Sets a query's data, then advances the clock by the save delay. */
function updateQuery(queryClient, name, data, meta) {
  queryClient.setQueryDefaults([name], { meta });
  queryClient.setQueryData([name], data);
  jest.advanceTimersByTime(SECOND);
}

const getRestoredData = (name) => startClient().getQueryData([name]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new client restores the stored data', () => {
  updateQuery(startClient(), 'order', 'matched');

  expect(getRestoredData('order')).toBe('matched');
});

test('a transient query is not stored', () => {
  const queryClient = startClient();
  updateQuery(queryClient, 'quote', 100, { isTransient: true });
  updateQuery(queryClient, 'order', 'matched');

  expect(getRestoredData('quote')).toBeUndefined();
});

test('only the first three of 250 pages are stored', () => {
  updateQuery(startClient(), 'list', { pages: range(250), pageParams: range(250) });

  expect(getRestoredData('list')).toEqual({ pages: [0, 1, 2], pageParams: [0, 1, 2] });
});

test('a full cache drops the oldest query that is not pinned', () => {
  const queryClient = startClient();
  const largeData = 'x'.repeat(0.4 * MAX_PARTITION_LENGTHS.other);
  updateQuery(queryClient, 'pinned', largeData, { isPinned: true });
  updateQuery(queryClient, 'older', largeData);
  updateQuery(queryClient, 'newer', largeData);

  expect(['pinned', 'older', 'newer'].filter(getRestoredData)).toEqual(['pinned', 'newer']);
});

test('a minute of streamed updates causes two writes', () => {
  const queryClient = startClient();
  const setItem = jest.spyOn(deviceStorage, 'setItem');

  for (const second of range(60))
    updateQuery(queryClient, 'conditions', second, { isStreamed: true });

  expect(setItem).toHaveBeenCalledTimes(2);
});

test('a pending update is stored when the app leaves the foreground', () => {
  updateQuery(startClient(), 'conditions', -18, { isStreamed: true });

  focusManager.setFocused(false);

  expect(getRestoredData('conditions')).toBe(-18);
});

test('an unreadable cache is deleted', () => {
  deviceStorage.setItem(STORED_CACHE_KEY, '{"queries":');

  startClient();

  expect(deviceStorage.getItem(STORED_CACHE_KEY)).toBeNull();
});

test('newer list pages do not evict an order', () => {
  const queryClient = startClient();
  queryClient.setQueryData(getOrderKey('1'), 'x'.repeat(20_000));
  jest.advanceTimersByTime(SECOND);

  for (const index of range(200)) {
    queryClient.setQueryData(['list', index], { pages: ['x'.repeat(7000)], pageParams: [null] });
  }
  jest.advanceTimersByTime(SECOND);

  expect(startClient().getQueryData(getOrderKey('1'))).toBeDefined();
});

test("a cache in the first release's format, without a clock offset, is restored", () => {
  const state = { data: 'matched', dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle' };
  const queries = [{ queryKey: ['order'], queryHash: '["order"]', state }];
  deviceStorage.setItem(STORED_CACHE_KEY, JSON.stringify({ queries, mutations: [] }));

  expect(getRestoredData('order')).toBe('matched');
});

test("a query's server time is unchanged by an adjustment of the device's clock", () => {
  const serverTime = '2027-03-01T00:00:00.000Z';
  const store = createStore();
  const queryClient = startClient(store);
  store.set(syncServerTimeAtom, serverTime);
  queryClient.setQueryData(['order'], 'matched');

  jest.setSystemTime(Date.now() - HOUR);
  store.set(syncServerTimeAtom, serverTime);

  const { dataUpdatedAt } = queryClient.getQueryState(['order']);
  expect(toServerTime(dataUpdatedAt, store.get(clockOffsetMsAtom))).toBe(serverTime);
});
