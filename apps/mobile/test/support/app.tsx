import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../../src';
import { deviceStorage, secureStorage } from '../../src/platform/storage';

export const testServer = JSON.parse(process.env.TEST_SERVER);

configure({ asyncUtilTimeout: 20_000 });

// An app never shuts down, so its cache timers outlive a test and would keep Jest from exiting.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();

const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();

/** Omits React's `act` warnings, which responses from the real server cause. */
export function listConsoleErrors() {
  return consoleErrorSpy.mock.calls
    .map((parameters) => parameters.join(' '))
    .filter((message) => !message.includes('not wrapped in act'));
}

/** Renders the whole app, as if `coldchain://${path}` had launched it. */
export function launchApp(path = '', { isSignedIn = true, consent = 'agreed' } = {}) {
  if (isSignedIn) secureStorage.setItem('session-v1', JSON.stringify(testServer.session));
  deviceStorage.setItem('privacy-consent-v1', JSON.stringify(consent));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`coldchain://${path}`);

  const App = createApp({ apiUrl: testServer.apiUrl, MapView: null });
  render(<App />);
}

/** Lists the strings outside any `Text`. A browser shows them, and a phone does not. */
export function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(listBareStrings);
}
