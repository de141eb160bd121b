import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import {
  ENDPOINTS,
  LIVE_CLOSE_CODES,
  LIVE_PATH,
  MAX_BATCH_ROWS,
  MAX_SUBSCRIPTIONS_PER_SOCKET,
} from '@coldchain/contract';
import {
  buildOrderRequest,
  buildReadings,
  createShipmentInTransit,
  signInShipper,
} from '@coldchain/dev-server';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { describe, expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { MAX_BACKLOG_BYTES } from '../../src/platform/http/backlog-limit';
import { MAX_UNAUTHENTICATED_SOCKETS } from '../../src/views/live/unauthenticated-limit';
import { holdLocks } from '../support/database';
import { getOutcome, sharedStackTest as test, waitUntil } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

test.for([
  [MAX_BATCH_ROWS, 'ok'],
  [MAX_BATCH_ROWS + 1, 'invalid_request'],
])('a batch of %i readings is %s', async ([rowCount, expectedOutcome], { stack }) => {
  const shipment = await createShipmentInTransit(stack);
  const readings = buildReadings(
    shipment,
    times(rowCount, (index) => [-index, -20]),
  );

  expect(await getOutcome(shipment.carrier.api.ingestReadings({ body: { readings } }))).toBe(
    expectedOutcome,
  );
});

test('uploads beyond the backlog limit get a 503 until the database catches up', async ({
  stack,
}) => {
  const { method, path, maxBodyBytes } = ENDPOINTS.ingestReadings;
  const shipment = await createShipmentInTransit(stack);
  const uploadLargestBody = () =>
    fetch(stack.getUrl() + path, {
      method,
      headers: {
        authorization: `Bearer ${shipment.carrier.key}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ readings: buildReadings(shipment, [[0, -20]]) }).padEnd(maxBodyBytes),
    });
  const capacity = MAX_BACKLOG_BYTES / maxBodyBytes;
  const releaseLocks = await holdLocks(stack, 'lock table readings');

  const responses = times(capacity + 1, uploadLargestBody);
  const firstResponse = await Promise.race(responses);
  await releaseLocks();

  expect(firstResponse.headers.get('retry-after')).toBe('1');
  expect(countBy(await Promise.all(responses), 'status')).toEqual({ 200: capacity, 503: 1 });
  expect((await uploadLargestBody()).status).toBe(200);
});

describe('a socket', () => {
  /** Also returns the server's end of the connection. */
  async function connectPausedClient(stack) {
    const { token, user } = await signInShipper(stack);
    const { socket } = await connectLiveClient(stack, token);
    onTestFinished(() => socket.terminate());
    socket.pause();
    return {
      accountId: user.id,
      socket,
      serverSocket: [...stack.server.http.websocketServer.clients].at(-1),
    };
  }

  test('that stops reading events is disconnected', async ({ stack }) => {
    const { accountId, serverSocket } = await connectPausedClient(stack);
    const event = { topic: accountId, payload: JSON.stringify('x'.repeat(7000)) };

    // 70 MB exceeds the buffers of the operating system.
    times(10_000, () => stack.server.context.bus.dispatch(event));

    await waitUntil(() => expect(serverSocket.readyState).toBe(serverSocket.CLOSED));
  });

  test('that sends pings without reading the pongs is disconnected', async ({ stack }) => {
    const { socket, serverSocket } = await connectPausedClient(stack);
    let peakBufferedBytes = 0;
    serverSocket.on(
      'ping',
      () => (peakBufferedBytes = Math.max(peakBufferedBytes, serverSocket.bufferedAmount)),
    );

    await waitUntil(() => {
      times(10_000, () => socket.ping(Buffer.alloc(125)));
      expect(serverSocket.readyState).toBe(serverSocket.CLOSED);
    });

    expect(peakBufferedBytes).toBeLessThan(1024 * 1024);
  });

  test('is refused subscriptions beyond its limit', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const request = await buildOrderRequest(stack, shipper);
    const [excessOrder, ...orders] = await Promise.all(
      times(MAX_SUBSCRIPTIONS_PER_SOCKET + 1, () =>
        shipper.api.bookOrder({ body: { ...request, requestId: randomUUID() } }),
      ),
    );
    const client = await connectLiveClient(stack, shipper.token);
    for (const { id } of orders) await client.subscribeToOrder(id);

    client.sendCommand({ type: 'subscribe', orderId: excessOrder.id });

    expect(await client.waitForEvent({ type: 'refused' })).toMatchObject({
      orderId: excessOrder.id,
      code: 'limit_reached',
    });
  });

  test.for([
    ['an oversized frame', 'x'.repeat(2049), MESSAGE_TOO_BIG_CLOSE_CODE],
    ['invalid JSON', '{', LIVE_CLOSE_CODES.invalidCommand],
    ['null', 'null', LIVE_CLOSE_CODES.invalidCommand],
    ['binary data', Buffer.from([0, 255]), LIVE_CLOSE_CODES.invalidCommand],
    ['an invalid orderId', '{"type":"subscribe","orderId":"1"}', LIVE_CLOSE_CODES.invalidCommand],
    ['a second token', '{"type":"authenticate","token":"1"}', LIVE_CLOSE_CODES.invalidCommand],
  ])('that sends %s is closed', async ([, frame, expectedCode], { stack }) => {
    const client = await connectLiveClient(stack, (await signInShipper(stack)).token);

    client.socket.send(frame);

    expect(await client.closeCode).toBe(expectedCode);
  });
});

describe('unauthenticated sockets of one address', () => {
  async function openSockets(stack, socketCount) {
    const sockets = times(socketCount, () => new WebSocket(stack.getUrl() + LIVE_PATH));
    const closeEvents = sockets.map((socket) => once(socket, 'close'));
    onTestFinished(async () => {
      for (const socket of sockets) socket.close();
      await Promise.all(closeEvents);
    });

    await Promise.all(sockets.map((socket) => once(socket, 'open')));
    return sockets;
  }

  test('are closed beyond the limit', async ({ stack }) => {
    const sockets = await openSockets(stack, MAX_UNAUTHENTICATED_SOCKETS + 1);

    await waitUntil(() =>
      expect(countBy(sockets, 'readyState')).toEqual({
        [WebSocket.OPEN]: MAX_UNAUTHENTICATED_SOCKETS,
        [WebSocket.CLOSED]: 1,
      }),
    );
  });

  test('stop counting once they authenticate', async ({ stack }) => {
    const { token } = await signInShipper(stack);
    await openSockets(stack, MAX_UNAUTHENTICATED_SOCKETS - 1);
    await connectLiveClient(stack, token);

    const client = await connectLiveClient(stack, token);

    expect(client.events).toMatchObject([{ type: 'ready' }]);
  });
});
