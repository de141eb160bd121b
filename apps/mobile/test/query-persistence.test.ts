import { SECOND } from '@coldchain/domain';
import { focusManager } from '@tanstack/react-query';
import range from 'lodash/range';

import { MAX_SNAPSHOT_LENGTH } from '../src/api/cache-snapshot';
import { createQueryClient, STORED_CACHE_KEY } from '../src/api/query-cache';
import { persistQueryCache } from '../src/api/query-persistence';
import { deviceStorage } from '../src/platform/storage';

function startClient() {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient);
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
  const largeData = 'x'.repeat(0.4 * MAX_SNAPSHOT_LENGTH);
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
