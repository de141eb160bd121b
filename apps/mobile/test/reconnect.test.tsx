import { onlineManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Provider } from 'jotai';
import { AppState } from 'react-native';

import { watchConnectivity } from '../src/api/connectivity';
import { LiveClient } from '../src/api/live-client';
import { ServicesContext } from '../src/api/services';
import { useLiveUpdates } from '../src/app/live-updates';
import { secureStorage } from '../src/platform/storage';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

const SESSION = { token: 'token', userId: 'user', expiresAt: '2099-01-01T00:00:00.000Z' };

const appStateListeners = new Set();
const fetchData = jest.fn(async () => 'data');
const getConfig = jest.fn();
let sockets;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function emitAppStates(...states) {
  for (const state of states)
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

async function emitLiveEvent(event) {
  await act(async () => sockets.at(-1).onmessage({ data: JSON.stringify(event) }));
}

async function reportOffline() {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  await act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected: false }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = class {
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  getConfig.mockRejectedValue(new Error('No network'));
  secureStorage.setItem('session-v1', JSON.stringify(SESSION));
  onlineManager.setOnline(true);
  watchConnectivity();

  const queryClient = new QueryClient();
  const services = { api: { getConfig }, liveClient: new LiveClient('http://localhost') };
  const wrapper = ({ children }) => (
    <Provider>
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </QueryClientProvider>
    </Provider>
  );
  renderHook(
    () => {
      useLiveUpdates();
      useQuery({ queryKey: ['data'], queryFn: fetchData, staleTime: Infinity });
    },
    { wrapper },
  );
  await advanceTime(0);
  fetchData.mockClear();
});

test('a return from the background replaces a socket that reported no close', async () => {
  await emitAppStates('background', 'active');

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('a system prompt keeps the socket', async () => {
  await emitAppStates('inactive', 'active');

  expect(sockets).toHaveLength(1);
});

test('the new socket refetches data that is not stale', async () => {
  await emitAppStates('background', 'active');
  await emitLiveEvent({ type: 'ready', now: new Date().toISOString() });

  expect(fetchData).toHaveBeenCalledTimes(1);
});

test('a return while the socket is down refetches before the next poll', async () => {
  await act(async () => sockets[0].onclose({ code: 1006 }));
  await emitAppStates('background', 'active');

  expect(fetchData).toHaveBeenCalledTimes(1);
});

test('a return rereads the network state and reconnects', async () => {
  await reportOffline();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await emitAppStates('background', 'active');

  expect(sockets).toHaveLength(2);
});

test('a network that is unblocked after the return, without an event, is found by polling', async () => {
  await reportOffline();
  await emitAppStates('background', 'active');
  expect(onlineManager.isOnline()).toBe(false);

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await advanceTime(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('a response from the server overrides a network state that stays offline', async () => {
  await reportOffline();
  getConfig.mockResolvedValue({});
  await emitAppStates('background', 'active');
  await advanceTime(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('a live event of an unknown type keeps the socket open', async () => {
  await emitLiveEvent({ type: 'door_opened' });

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a listener that throws does not keep an event from the next one', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const liveClient = new LiveClient('http://localhost');
  const nextListener = jest.fn();
  liveClient.addListener(() => {
    throw new Error('Listener failed');
  });
  liveClient.addListener(nextListener);
  liveClient.setToken('token');

  await emitLiveEvent({ type: 'message' });

  expect(nextListener).toHaveBeenCalledWith({ type: 'message' });
});
