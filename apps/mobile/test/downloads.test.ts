import { once } from 'node:events';
import { createServer } from 'node:http';

import { NetworkError, SERVER_TIME_HEADER } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import { fetch as expoFetch } from 'expo/fetch';

import { createAppClient } from '../src/api/app-client';
import { fetchFile as fetchFileInBrowser } from '../src/platform/fetch-file.web';

const CONTENT = Buffer.from('\uFEFF温度,-18');
const server = createServer();
let api;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = createAppClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

const requestFile = () => api.getReceiptImage({ params: { orderId: 'order-1', seq: 1 } });
const requestJson = () => api.getOrder({ params: { orderId: 'order-1' } });

/** Sends the headers and `content` for the next request, and leaves the response open. */
async function startResponse(content, { status = 200, headers = {} } = {}) {
  const [, response] = await once(server, 'request');
  response.writeHead(status, { [SERVER_TIME_HEADER]: '2026-01-01T00:00:00.000Z', ...headers });
  await new Promise((resolve) => response.write(content, resolve));
  return response;
}

test("the global fetch is Expo's, as on a phone", () => {
  expect(fetch).toBe(expoFetch);
});

test('a complete file has every byte', async () => {
  const reply = requestFile();

  (await startResponse(CONTENT)).end();

  expect(Buffer.from(await (await reply).arrayBuffer())).toEqual(CONTENT);
});

test("a refused file request rejects with the server's error code", async () => {
  const reply = requestFile();

  (await startResponse('{"error":{"code":"not_found"}}', { status: 404 })).end();

  await expect(reply).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['a chunked file', requestFile, {}],
  ['a file with a Content-Length', requestFile, { 'content-length': 1000 }],
  ['a JSON reply', requestJson, {}],
])('a connection dropped during %s is a NetworkError', async (_, sendRequest, headers) => {
  const reply = sendRequest();

  (await startResponse('{"id":', { headers })).destroy();

  await expect(reply).rejects.toBeInstanceOf(NetworkError);
});

test.each([
  ['file', requestFile],
  ['JSON', requestJson],
])('a stalled %s body times out with a NetworkError', async (_, sendRequest) => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const reply = sendRequest();
  await startResponse('{"id":');
  // The client reads the headers in the event loop's next poll phase.
  await new Promise(setImmediate);
  await new Promise(setImmediate);

  jest.advanceTimersByTime(MINUTE);

  await expect(reply).rejects.toBeInstanceOf(NetworkError);
});

test("the web app's fetchFile rejects if reading the body fails", async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  fetchSpy.mockResolvedValueOnce({ blob: () => Promise.reject(new Error('aborted')) });

  await expect(fetchFileInBrowser('/file', {})).rejects.toThrow('aborted');
  fetchSpy.mockRestore();
});
