import { LIVE_CLOSE_CODES } from '@coldchain/contract';
import {
  buildOrderRequest,
  buildReadings,
  createShipmentInTransit,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect, onTestFinished } from 'vitest';

import { test as clusterTest } from './support/cluster';
import { holdLocks, waitForBlockedQueries } from './support/database';
import { startDatabaseProxy } from './support/database-proxy';
import { expectErrorCode, getOutcome, waitUntil } from './support/fixtures';
import { connectLiveClient } from './support/live-client';

const EXCURSION = [0, 11].map((minute) => [minute, -12]);

/** Retries as the app does, until the server accepts the socket. */
function reconnectLiveClient(server, token) {
  return waitUntil(async () => {
    const client = await connectLiveClient(server, token);
    expect(client.events[0]).toMatchObject({ type: 'ready' });
    return client;
  });
}

/** `server` reaches the database through `proxy`, and `stack` reaches it directly. */
const test = clusterTest.extend({
  proxy: [
    async ({ stack }, use) => {
      const proxy = await startDatabaseProxy(stack.server.context.settings.databaseUrl);
      await use(proxy);
      await proxy.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ cluster, proxy }, use) => use(await cluster.startServer(proxy.url)),
    { scope: 'file' },
  ],
});

test.beforeEach(async ({ stack, proxy, server }) => {
  proxy.restoreConnections();
  await reconnectLiveClient(server, (await signInShipper(stack)).token);
});

describe('with every connection cut', () => {
  test('guests, shippers and carriers get a 503 that names the database', async ({
    stack,
    proxy,
    server,
  }) => {
    const shipment = await createShipmentInTransit(stack);
    const body = { readings: buildReadings(shipment, [[0, -20]]) };

    proxy.cutAllConnections();
    const results = await Promise.allSettled([
      server.createClient().getConfig(),
      server.createClient(shipment.shipper.token).getProfile(),
      server.createClient(shipment.carrier.key).ingestReadings({ body }),
    ]);

    const reason = { code: 'unavailable', message: 'The database is unavailable' };
    expect(results).toMatchObject([{ reason }, { reason }, { reason }]);
  });

  test('a new socket is told to try again later, not to sign in again', async ({
    stack,
    proxy,
    server,
  }) => {
    const { token } = await signInShipper(stack);

    proxy.cutAllConnections();
    const client = await connectLiveClient(server, token);

    expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.tryAgainLater);
  });

  test('an interrupted booking gets a 503, and its retry makes one order', async ({
    stack,
    proxy,
    server,
  }) => {
    const shipper = await signInShipper(stack);
    const [coupon] = await shipper.api.claimGift();
    const body = await buildOrderRequest(stack, shipper, { couponId: coupon.id });
    const submitOrder = () => server.createClient(shipper.token).bookOrder({ body });
    const releaseLocks = await holdLocks(stack, 'lock table jobs');
    const outcome = getOutcome(submitOrder());
    await waitForBlockedQueries(stack, 1);

    proxy.cutAllConnections();
    expect(await outcome).toBe('unavailable');
    await releaseLocks();
    proxy.restoreConnections();
    const { id } = await waitUntil(submitOrder);

    expect((await shipper.api.listOrders({ query: {} })).items).toMatchObject([{ id }]);
  });

  test('an interrupted upload gets a 503, and its retry is stored', async ({
    stack,
    proxy,
    server,
  }) => {
    const shipment = await createShipmentInTransit(stack);
    const body = { readings: buildReadings(shipment, [[0, -20]]) };
    const uploadBatch = () => server.createClient(shipment.carrier.key).ingestReadings({ body });
    const releaseLocks = await holdLocks(stack, 'lock table readings');
    const outcome = getOutcome(uploadBatch());
    await waitForBlockedQueries(stack, 1);

    proxy.cutAllConnections();
    expect(await outcome).toBe('unavailable');
    await releaseLocks();
    proxy.restoreConnections();

    expect(await waitUntil(uploadBatch)).toEqual({ acceptedCount: 1, rejected: [] });
  });

  test('the worker resumes and raises the alert that it was interrupted in', async ({
    cluster,
    stack,
    proxy,
  }) => {
    const shipment = await createShipmentInTransit(stack);
    const { shipper, carrier, params } = shipment;
    await stack.advanceTime(11 * MINUTE);
    await carrier.api.ingestReadings({ body: { readings: buildReadings(shipment, EXCURSION) } });
    const workerServer = await cluster.startServer(proxy.url);
    onTestFinished(() => workerServer.kill());
    const releaseLocks = await holdLocks(stack, 'lock table messages');
    await workerServer.startWorker();
    await waitForBlockedQueries(stack, 1);

    proxy.cutAllConnections();
    await releaseLocks();
    proxy.restoreConnections();

    await waitUntil(async () => {
      expect(await shipper.api.listOrderAlerts({ params })).toMatchObject([{ kind: 'excursion' }]);
    });
  });
});

describe.for(['cutAllConnections', 'cutListenConnection'])('after %s', (faultName) => {
  /** Returns once the server has noticed the fault and closed the shipper's socket. */
  async function startOutage({ stack, proxy, server }) {
    const shipment = await createShipmentInTransit(stack);
    const client = await connectLiveClient(server, shipment.shipper.token);

    proxy[faultName]();
    expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.tryAgainLater);
    return shipment;
  }

  test('a client catches up on the alert that it missed', async ({ stack, proxy, server }) => {
    const shipment = await startOutage({ stack, proxy, server });
    const { token } = shipment.shipper;
    await reportReadings(stack, shipment, EXCURSION);

    proxy.restoreConnections();
    await reconnectLiveClient(server, token);

    const messages = await server.createClient(token).listMessagesAfter({ query: { afterSeq: 1 } });
    expect(messages).toMatchObject([{ seq: 2, type: 'temperature_alert' }]);
  });

  test('a reconnected socket receives new readings', async ({ stack, proxy, server }) => {
    const shipment = await startOutage({ stack, proxy, server });

    proxy.restoreConnections();
    const client = await reconnectLiveClient(server, shipment.shipper.token);
    await client.subscribeToOrder(shipment.order.id);
    await reportReadings(stack, shipment, [[0, -20]]);

    expect(await client.waitForEvent({ type: 'reading' })).toMatchObject({ celsius: -20 });
  });

  test('a sign-out during the outage ends the cached token', async ({ stack, proxy, server }) => {
    const { shipper } = await startOutage({ stack, proxy, server });
    const { getProfile } = server.createClient(shipper.token);
    await getOutcome(getProfile());
    await shipper.api.signOut();

    proxy.restoreConnections();

    await expectErrorCode(getProfile(), 'unauthorized');
  });
});

test('a LISTEN connection that stops answering closes the sockets', async ({
  stack,
  proxy,
  server,
}) => {
  const client = await connectLiveClient(server, (await signInShipper(stack)).token);

  proxy.stallListenConnection();

  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.tryAgainLater);
});
