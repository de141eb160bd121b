/** The phone's network: a TCP proxy to the test server, and what expo-network reports of it. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { addNativeListener, emitNativeEvent } from './native-events';
import { testServer } from './test-server';

const appSockets = new Set();
const readyLiveSockets = new Set();
let isConnected = true;

const proxy = createServer({ noDelay: true }, (appSocket) => {
  if (!isConnected) return void appSocket.destroy();

  const { hostname, port } = new URL(testServer.apiUrl);
  const serverSocket = connect({ host: hostname, port: Number(port), noDelay: true });
  appSockets.add(appSocket);
  pipeline(appSocket, serverSocket, appSocket, () => {
    appSockets.delete(appSocket);
    readyLiveSockets.delete(appSocket);
  });
  serverSocket.on('data', (bytes) => {
    if (bytes.includes('"type":"ready"')) readyLiveSockets.add(appSocket);
  });
});

function closeSockets() {
  for (const socket of appSockets) socket.destroy();
  readyLiveSockets.clear();
}

jest.mocked(getNetworkStateAsync).mockImplementation(async () => ({ isConnected }));
jest
  .mocked(addNetworkStateListener)
  .mockImplementation((listener) => addNativeListener('networkState', listener));

beforeAll(() => once(proxy.listen(0, '127.0.0.1'), 'listening'));
beforeEach(unblockNetwork);
afterAll(() => {
  proxy.close();
  closeSockets();
});

export const getProxyUrl = () => `http://127.0.0.1:${proxy.address().port}`;

/** Whether the server has accepted the token of an open WebSocket. */
export const isLiveSocketReady = () => readyLiveSockets.size > 0;

/** Withholds the server's events from the open WebSockets. HTTP requests still work. */
export function stallLiveSockets() {
  for (const socket of readyLiveSockets) socket.cork();
}

/** Closes the app's connections, refuses new ones, and emits expo-network's event. */
export async function disconnectNetwork() {
  isConnected = false;
  closeSockets();
  await emitNativeEvent('networkState', { isConnected });
}

/** Restores the network without an event, as when Android ends its block on a background app. */
export function unblockNetwork() {
  isConnected = true;
}

export async function reconnectNetwork() {
  unblockNetwork();
  await emitNativeEvent('networkState', { isConnected });
}
