import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createRefreshQueue } from '../src/api/refresh-queue';

const FETCH_DURATION_MS = 800;
const EVENT_INTERVAL_MS = 50;
const EVENT_COUNT = 100;

/** Changes the server's version on every event, faster than a fetch completes. */
async function runEventBurst() {
  const queryClient = new QueryClient();
  const queueRefresh = createRefreshQueue(queryClient);
  let serverVersion = 0;
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS, serverVersion)),
  );
  const observer = new QueryObserver(queryClient, { queryKey: ['orders', 'list'], queryFn });
  observer.subscribe(() => {});

  while (serverVersion < EVENT_COUNT) {
    serverVersion += 1;
    queueRefresh(['orders']);
    await jest.advanceTimersByTimeAsync(EVENT_INTERVAL_MS);
  }
  return { queryFn, getCachedVersion: () => observer.getCurrentResult().data };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a query keeps receiving data during a burst of events', async () => {
  const { getCachedVersion } = await runEventBurst();

  expect(getCachedVersion()).toBeGreaterThan(EVENT_COUNT / 2);
});

test('a burst of 100 events causes fewer than 10 fetches', async () => {
  const { queryFn } = await runEventBurst();

  expect(queryFn.mock.calls.length).toBeLessThan(10);
});

test('the last event of a burst is fetched', async () => {
  const { getCachedVersion } = await runEventBurst();

  await jest.runAllTimersAsync();

  expect(getCachedVersion()).toBe(EVENT_COUNT);
});
