import { randomUUID } from 'node:crypto';

import { buildAuthenticationMessage, buildLocationMessage } from '@coldchain/dev-server';
import times from 'lodash/times';
import { expect } from 'vitest';

import { holdLocks, queryRows, waitForBlockedQueries } from '../../support/database';
import { waitUntil } from '../../support/fixtures';
import {
  buildSample,
  connectClient,
  enrollTerminal,
  HEARTBEAT,
  listStoredReports,
  openSession,
  parseHex,
  sendLocation,
  test,
  waitForEvents,
} from '../../support/terminals';

/** The session has read its enrollment, and reads it again only if it is invalidated. */
async function openActiveSession(stack, terminal) {
  await waitForEvents(stack);
  const session = await openSession(stack, terminal);
  await session.client.deliverMessage(HEARTBEAT);
  return session;
}

test.for([
  [undefined, '013912345678'],
  [1, '00000000013912345678'],
])(
  'a reply to header version %s has that header and the id %s',
  async ([protocolVersion, terminalId], { stack }) => {
    await enrollTerminal(stack, { terminalId });
    const { client } = await openSession(stack, { terminalId, protocolVersion });

    expect(await client.sendMessage({ ...HEARTBEAT, serial: 0x7e7d })).toMatchObject({
      messageId: 0x8001,
      protocolVersion,
      terminalId,
      serial: 2,
      body: parseHex('7e7d 0002 00'),
    });
  },
);

test.for([
  ['a heartbeat with a body', { messageId: 0x0002, body: parseHex('6401') }, 0],
  ['a truncated location', { messageId: 0x0200, body: parseHex('0000') }, 2],
  ['an invalid part', { ...buildLocationMessage(buildSample()), part: { total: 1, index: 2 } }, 2],
  ["a vendor's message", { messageId: 0x1007, body: parseHex('00') }, 3],
  [
    'a part of a photo',
    { messageId: 0x0801, body: parseHex('00'), part: { total: 9, index: 1 } },
    3,
  ],
])('%s has the result $2', async ([, message, result], { session }) => {
  expect((await session.client.sendMessage(message)).body[4]).toBe(result);
});

test('an encrypted message is unsupported', async ({ stack }) => {
  const { client } = await openSession(
    stack,
    await enrollTerminal(stack, { terminalId: '13912345678' }),
  );

  await expect(
    client.deliverFrame(parseHex('7e 0002 0400 013912345678 0007 31 7e')),
  ).rejects.toThrow('result 3');
});

test("a terminal's own reply is not answered", async ({ session: { client } }) => {
  client.socket.write(client.encodeMessage({ messageId: 0x0001, body: parseHex('0000 8003 00') }));

  expect((await client.sendMessage({ ...HEARTBEAT, serial: 9 })).body).toEqual(
    parseHex('0009 0002 00'),
  );
});

test('a time request is answered in UTC', async ({ session: { client } }) => {
  expect(await client.sendMessage({ messageId: 0x0004, body: Buffer.of() })).toMatchObject({
    messageId: 0x8004,
    body: parseHex('270108020000'),
  });
});

test.for(['', 'wrong'])('the auth code "%s" is refused', async (authCode, { stack, session }) => {
  await expect(openSession(stack, { ...session, authCode })).rejects.toThrow('result 1');
});

test('a terminal that has not registered cannot authenticate', async ({ stack, terminal }) => {
  await expect(openSession(stack, { ...terminal, authCode: '' })).rejects.toThrow('result 1');
});

test('a location before the authentication is refused', async ({ stack, terminal }) => {
  const client = await connectClient(stack, terminal);
  await client.sendRegistration();

  await expect(sendLocation(client)).rejects.toThrow('result 1');
  expect(await listStoredReports(stack)).toEqual([]);
});

test('a location in the same segment as the authentication is stored', async ({
  stack,
  terminal,
}) => {
  const client = await connectClient(stack, terminal);
  const messages = [
    buildAuthenticationMessage(undefined, await client.sendRegistration()),
    buildLocationMessage(buildSample()),
  ];

  await client.deliverFrame(
    Buffer.concat(messages.map((message) => client.encodeMessage(message))),
  );
  await client.readReply();

  expect(await listStoredReports(stack)).toHaveLength(1);
});

test("a session cannot report with another terminal's id", async ({ stack, session }) => {
  const { terminalId } = await openSession(
    stack,
    await enrollTerminal(stack, { terminalId: '013800000001' }),
  );

  const message = { ...buildLocationMessage(buildSample()), terminalId };

  await expect(session.client.deliverMessage(message)).rejects.toThrow('result 1');
  expect(await listStoredReports(stack)).toEqual([]);
});

test('a new connection replaces the old one', async ({ stack, gateway, session }) => {
  const { client } = await openSession(stack, session);

  await session.client.closed;

  await client.deliverMessage(HEARTBEAT);
  expect(gateway.countConnections()).toEqual({ authenticated: 1, unauthenticated: 0 });
});

test('a connection to another process replaces the old one', async ({
  stack,
  otherStack,
  session,
}) => {
  await openSession(otherStack, session);
  await waitForEvents(stack);

  await expect(session.client.deliverMessage(HEARTBEAT)).rejects.toThrow('is closed');
});

test('a failed authentication replaces no connection', async ({ stack, session }) => {
  await expect(openSession(stack, { ...session, authCode: 'wrong' })).rejects.toThrow();

  await expect(session.client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
});

test('changed probes reach a connection to another process', async ({
  stack,
  otherStack,
  terminal,
}) => {
  const { client } = await openActiveSession(otherStack, terminal);

  await enrollTerminal(stack, { ...terminal, probes: [2] });
  await waitForEvents(otherStack);
  await sendLocation(client);

  expect((await listStoredReports(stack))[0].temperatures).toEqual({ T2: -19 });
});

test.for([
  ['removeTerminal', undefined],
  ['resetTerminal', { requestId: randomUUID() }],
  ['enrollTerminal', { terminalId: '13800000001', probes: [] }],
])('%s ends a session in another process', async ([name, body], { otherStack, terminal }) => {
  const { client, carrier, params } = await openActiveSession(otherStack, terminal);

  await carrier.api[name]({ params, body });
  await waitForEvents(otherStack);

  await expect(sendLocation(client)).rejects.toThrow('is closed');
});

test('a removal reaches a process that has lost its LISTEN connection', async ({
  otherStack,
  terminal,
}) => {
  const { client, carrier, params } = await openActiveSession(otherStack, terminal);
  otherStack.proxy.cutListenConnection();
  await waitUntil(() => expect(otherStack.server.context.bus.isConnected()).toBe(false));
  await client.deliverMessage(HEARTBEAT);

  await carrier.api.removeTerminal({ params });

  await expect(sendLocation(client)).rejects.toThrow('is closed');
});

function revokeKey(operations, { carrier }) {
  return operations.revokeCarrierKey({ params: { carrierId: carrier.id, keyId: carrier.keyId } });
}

test("revoking a carrier's last key ends its sessions", async ({ stack, operations, terminal }) => {
  const { client } = await openActiveSession(stack, terminal);

  await revokeKey(operations, terminal);
  await waitForEvents(stack);

  await expect(sendLocation(client)).rejects.toThrow('is closed');
});

test("rotating a carrier's key keeps its sessions", async ({ stack, operations, session }) => {
  await operations.createCarrierKey({ params: { carrierId: session.carrier.id } });

  await revokeKey(operations, session);
  await waitForEvents(stack);

  await expect(sendLocation(session.client)).resolves.toBeUndefined();
});

test('an auth code is unusable only while the carrier has no key', async ({
  stack,
  operations,
  session,
}) => {
  await revokeKey(operations, session);
  await expect(openSession(stack, session)).rejects.toThrow('is closed');

  await operations.createCarrierKey({ params: { carrierId: session.carrier.id } });

  await expect(openSession(stack, session)).resolves.toBeDefined();
});

test("a suspended carrier's terminal still reports", async ({ stack, operations, terminal }) => {
  await operations.suspendCarrier({
    params: { carrierId: terminal.carrier.id },
    body: { reason: '证照过期' },
  });

  await sendLocation((await openSession(stack, terminal)).client);

  expect(await listStoredReports(stack)).toHaveLength(1);
});

test('concurrent authentications leave the connection pool to other requests', async ({
  stack,
  gateway,
  session,
}) => {
  const releaseLocks = await holdLocks(stack, 'lock table terminals');
  const clients = await Promise.all(times(100, () => connectClient(stack, session)));
  const attempts = Promise.allSettled(clients.map((client) => client.sendAuthentication('wrong')));
  await waitUntil(() => expect(gateway.countConnections().unauthenticated).toBe(100));
  await waitForBlockedQueries(stack, 1);

  expect(await queryRows(stack, 'select id from carriers')).toHaveLength(1);

  await releaseLocks();
  await attempts;
});
