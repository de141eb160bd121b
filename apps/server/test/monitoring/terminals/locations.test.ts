import {
  buildBatchMessage,
  buildLocationMessage,
  createShipmentInTransit,
} from '@coldchain/dev-server';
import { toBd09 } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import map from 'lodash/map';
import range from 'lodash/range';
import { expect } from 'vitest';

import { TERMINAL_PROBLEM_TOPIC } from '../../../src';
import { holdLocks, waitForBlockedQueries } from '../../support/database';
import { START_TIME, waitUntil } from '../../support/fixtures';
import {
  buildSample,
  enrollTerminal,
  listStoredReports,
  openSession,
  parseHex,
  POSITION,
  sendLocation,
  test,
} from '../../support/terminals';

const BATCH_SAMPLES = range(-60, 0).map((minute) => buildSample(minute));
/** Three parts with the serials 100 to 102, whose boundaries fall inside items. */
const BATCH_PARTS = chunk(buildBatchMessage(BATCH_SAMPLES).body, 1000).map((bytes, offset) => ({
  messageId: 0x0704,
  serial: 100 + offset,
  part: { total: 3, index: offset + 1 },
  body: Buffer.from(bytes),
}));

async function openShipmentSession(stack) {
  const { shipper, carrier, params } = await createShipmentInTransit(stack);
  const { vehicleId } = await carrier.api.getTrip({ params });
  const { client } = await openSession(stack, await enrollTerminal(stack, { carrier, vehicleId }));
  return { shipper, params, client };
}

test.for(['wgs84', 'gcj02'])(
  'the shipper sees a location in %s as BD-09',
  async (datum, { stack }) => {
    const { shipper, params, client } = await openShipmentSession(stack);

    await sendLocation(client, buildSample(0, { position: { ...POSITION, datum } }));

    const { position } = await shipper.api.getConditions({ params });
    expect(position).toEqual({ at: START_TIME, ...toBd09(POSITION, datum) });
  },
);

test('only the enrolled slots are stored', async ({ stack }) => {
  const { client } = await openSession(stack, await enrollTerminal(stack, { probes: [1, 3] }));

  await sendLocation(client, buildSample(0, { temperatures: [-20, 0, -18, 0] }));

  expect((await listStoredReports(stack))[0].temperatures).toEqual({ T1: -20, T3: -18 });
});

test.for([
  ['no fix', undefined],
  ['a fix at (0, 0)', { ...POSITION, lat: 0, lng: 0 }],
  ['a latitude above 90', { ...POSITION, lat: 121.5, lng: 31.25 }],
])('a location with %s keeps its temperatures', async ([, position], { stack, session }) => {
  await sendLocation(session.client, buildSample(0, { position }));

  expect(await listStoredReports(stack)).toMatchObject([
    { lat: null, temperatures: { T1: -20.5 } },
  ]);
});

test('a resent location is stored once', async ({ stack, session }) => {
  await sendLocation(session.client);
  await sendLocation(session.client);

  expect(await listStoredReports(stack)).toHaveLength(1);
});

test('a location that ingest rejects is acknowledged, so that it is not resent', async ({
  stack,
  session,
}) => {
  await sendLocation(session.client, buildSample(60));

  expect(await listStoredReports(stack)).toEqual([]);
});

test('a rejected item does not affect the rest of its batch', async ({ stack, session }) => {
  await session.client.deliverMessage(buildBatchMessage([buildSample(60), buildSample(0)]));

  expect(map(await listStoredReports(stack), 'at')).toEqual([START_TIME]);
});

test('a blind-area batch raises an alert for the order on board', async ({ stack }) => {
  const { shipper, params, client } = await openShipmentSession(stack);
  const samples = range(12).map((minute) => buildSample(minute, { temperatures: [-20, -10] }));
  await stack.clock.setTime(samples.at(-1).at);

  await client.deliverMessage(buildBatchMessage(samples));
  await stack.server.worker.drain();

  expect(await shipper.api.listOrderAlerts({ params })).toMatchObject([
    { kind: 'excursion', sensorId: 'T2' },
  ]);
});

test('a split batch is stored when its last part is acknowledged', async ({ stack, session }) => {
  for (const part of BATCH_PARTS) await session.client.deliverMessage(part);

  expect(map(await listStoredReports(stack), 'at')).toEqual(map(BATCH_SAMPLES, 'at'));
});

test('the locations of an acknowledged part are stored without the later parts', async ({
  stack,
  session,
}) => {
  await session.client.deliverMessage(BATCH_PARTS[0]);

  // An item has 36 bytes.
  expect(map(await listStoredReports(stack), 'at')).toEqual(map(BATCH_SAMPLES.slice(0, 27), 'at'));
});

test('a part that follows a reconnection is answered with a request for the earlier parts', async ({
  stack,
  session,
}) => {
  await session.client.deliverMessage(BATCH_PARTS[0]);
  const { client } = await openSession(stack, session);

  expect(await client.sendMessage(BATCH_PARTS[1])).toMatchObject({
    messageId: 0x8003,
    body: parseHex('0064 01 0001'),
  });
});

test('a last part is answered with a request for the missing parts', async ({
  session: { client },
}) => {
  await client.deliverMessage(BATCH_PARTS[0]);

  expect(await client.sendMessage(BATCH_PARTS[2])).toMatchObject({
    messageId: 0x8003,
    body: parseHex('0064 01 0002'),
  });
});

test('the part that completes a message is acknowledged with the last part', async ({
  stack,
  session: { client },
}) => {
  await client.sendMessage(BATCH_PARTS[0]);
  await client.sendMessage(BATCH_PARTS[2]);

  const replies = [await client.sendMessage(BATCH_PARTS[1]), await client.readReply()];

  expect(map(replies, 'body')).toEqual(['0065 0704 00', '0066 0704 00'].map(parseHex));
  expect(await listStoredReports(stack)).toHaveLength(BATCH_SAMPLES.length);
});

test('a location is not acknowledged before its commit', async ({ stack, session: { client } }) => {
  const { bytesRead } = client.socket;
  const releaseLocks = await holdLocks(stack, 'lock table reports in share mode');

  const delivery = sendLocation(client);
  await waitForBlockedQueries(stack, 1);

  expect(client.socket.bytesRead).toBe(bytesRead);
  await releaseLocks();
  await delivery;
});

test('a shutdown acknowledges the location in progress', async ({
  stack,
  gateway,
  session: { client },
}) => {
  const releaseLocks = await holdLocks(stack, 'lock table reports in share mode');
  const delivery = sendLocation(client);
  await waitForBlockedQueries(stack, 1);

  await Promise.all([gateway.close(), releaseLocks(), delivery, client.closed]);

  expect(await listStoredReports(stack)).toHaveLength(1);
});

test('a location gets no reply during a database outage, and its resend is stored', async ({
  stack,
  otherStack,
  terminal,
}) => {
  const { client } = await openSession(otherStack, terminal);
  await sendLocation(client, buildSample(-1));
  const message = buildLocationMessage(buildSample());
  const { bus } = otherStack.server.context;
  const problem = new Promise((resolve) => bus.subscribe(TERMINAL_PROBLEM_TOPIC, resolve));

  otherStack.proxy.cutAllConnections();
  client.socket.write(client.encodeMessage({ ...message, serial: 0x10 }));
  expect(await problem).toBe('server_error');
  otherStack.proxy.restoreConnections();
  await waitUntil(() => expect(bus.isConnected()).toBe(true));
  const reply = await client.sendMessage({ ...message, serial: 0x11 });

  expect(reply.body).toEqual(parseHex('0011 0200 00'));
  expect(await listStoredReports(stack)).toHaveLength(2);
});
