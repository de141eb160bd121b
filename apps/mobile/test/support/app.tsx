import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import notifee from 'react-native-notify-kit';

import { createApp } from '../../src';
import { deviceStorage, secureStorage } from '../../src/platform/storage';
import { setAppState } from './native-events';
import { getProxyUrl, isLiveSocketReady } from './network-proxy';
import { runScenario, testServer } from './test-server';

configure({ asyncUtilTimeout: 20_000 });

// An app never shuts down, so its cache timers outlive a test and would keep Jest from exiting.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();

const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();

/** The query client of the running app. */
let queryClient;

afterEach(terminateApp);

/** Omits React's `act` warnings, which responses from the real server cause. */
export function listConsoleErrors() {
  return consoleErrorSpy.mock.calls
    .map((parameters) => parameters.join(' '))
    .filter((message) => !message.includes('not wrapped in act'));
}

/** A cold start on the stored data: from the icon, from the link `url`, or from `notification`. */
export function startApp({ url = null, notification } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue(notification ? { notification } : null);
  // The values that a new process starts with.
  AppState.currentState = 'active';
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);

  const App = createApp({ apiUrl: getProxyUrl(), MapView: null });
  render(<App />);
  queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
}

/** Renders the whole app, as if `coldchain://${path}` had launched it. */
export function launchApp(path = '', options = {}) {
  const { isSignedIn = true, session = testServer.session, consent = 'agreed' } = options;
  if (isSignedIn) secureStorage.setItem('session-v1', JSON.stringify(session));
  deviceStorage.setItem('privacy-consent-v1', JSON.stringify(consent));
  startApp({ url: `coldchain://${path}` });
}

/** Waits until the WebSocket is ready and no query is fetching. */
export async function waitUntilSynced() {
  await waitFor(() => expect(isLiveSocketReady()).toBe(true));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Creates a shipment with the scenario `scenarioName`, and launches the app on its order. */
export async function launchWithOrder(scenarioName) {
  const { session, order } = await runScenario(scenarioName);
  launchApp(`orders/${order.id}`, { session });
  await waitUntilSynced();
  return { session, order };
}

/** Afterwards the app has no pending write to the device's storage. */
export async function terminateApp() {
  if (!queryClient) return;

  cleanup();
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  await queryClient.cancelQueries();
  await setAppState('background');
  queryClient = undefined;
}

/** Lists the strings outside any `Text`. A browser shows them, and a phone does not. */
export function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(listBareStrings);
}
