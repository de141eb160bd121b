import { randomUUID } from 'node:crypto';

import { registerVehicle } from '@coldchain/dev-server';
import times from 'lodash/times';
import { expect } from 'vitest';

import { listAllRows } from '../../support/database';
import { countOutcomes, expectErrorCode, START_TIME } from '../../support/fixtures';
import {
  connectClient,
  enrollTerminal,
  HEARTBEAT,
  openSession,
  test,
} from '../../support/terminals';

const DEREGISTRATION = { messageId: 0x0003, body: Buffer.of() };

function resetTerminal({ carrier, params }, requestId = randomUUID()) {
  return carrier.api.resetTerminal({ params, body: { requestId } });
}

async function registerDevice(stack, terminal, deviceId) {
  return (await connectClient(stack, terminal)).sendRegistration(deviceId);
}

test('an enrolled terminal has no registration', async ({ stack }) => {
  const { carrier, params } = await enrollTerminal(stack, {
    terminalId: '0139 1234 5678',
    probes: [3, 1],
  });

  expect(await carrier.api.getTerminal({ params })).toEqual({
    ...params,
    terminalId: '013912345678',
    probes: [1, 3],
    registeredAt: null,
    firstAuthenticatedAt: null,
    timeZone: null,
    device: null,
  });
});

test('the carrier sees which device has registered', async ({ session: { carrier, params } }) => {
  expect(await carrier.api.getTerminal({ params })).toMatchObject({
    registeredAt: START_TIME,
    firstAuthenticatedAt: START_TIME,
    device: { maker: '00000', model: 'Simulator', plate: '' },
  });
});

test.for([
  { terminalId: '000000000000' },
  { terminalId: '1'.repeat(21) },
  { terminalId: '沪D12345' },
  { probes: [0] },
  { probes: [17] },
  { probes: [1, 1] },
])('an enrollment with %j is invalid', async (fields, { stack }) => {
  await expectErrorCode(enrollTerminal(stack, fields), 'invalid_request');
});

test('an unknown terminal cannot register', async ({ stack }) => {
  await expect(registerDevice(stack, { terminalId: '13912345678' })).rejects.toThrow('result 4');
});

test.for([
  ['13912345678', undefined],
  ['13912345678', 1],
  ['00000000013912345678', undefined],
  ['013912345678', 1],
  ['4E3A12345678', undefined],
])(
  'the id %s matches a header with version %s',
  async ([terminalId, protocolVersion], { stack }) => {
    await enrollTerminal(stack, { terminalId });

    const { client } = await openSession(stack, {
      terminalId: terminalId.slice(-12),
      protocolVersion,
    });

    await expect(client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
  },
);

test('a terminal that has authenticated cannot register again', async ({ stack, session }) => {
  await expect(registerDevice(stack, session)).rejects.toThrow('result 3');
});

test('a device that repeats its registration after a lost reply gets the same code', async ({
  stack,
  terminal,
}) => {
  const authCode = await registerDevice(stack, terminal);

  expect(await registerDevice(stack, terminal)).toBe(authCode);
});

test('of the devices that register at once with one id, one gets a code', async ({
  stack,
  terminal,
}) => {
  const results = await Promise.allSettled(
    times(10, (index) => registerDevice(stack, terminal, `DEVICE${index}`)),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('the database does not hold the auth code', async ({ stack, session }) => {
  expect((await listAllRows(stack)).join()).not.toContain(session.authCode);
});

test('a repeated enrollment keeps the connection', async ({ stack, session }) => {
  await enrollTerminal(stack, session);

  await expect(session.client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
});

test('an enrollment that adds leading zeros does not reopen the registration', async ({
  stack,
  session,
}) => {
  await enrollTerminal(stack, { ...session, terminalId: `0${session.terminalId}` });

  await expect(registerDevice(stack, session)).rejects.toThrow('result 3');
});

test("another terminalId does not inherit the vehicle's auth code", async ({ stack, session }) => {
  const replacement = await enrollTerminal(stack, { ...session, terminalId: '13800000001' });

  await expect(openSession(stack, { ...replacement, authCode: session.authCode })).rejects.toThrow(
    'result 1',
  );
});

test("another carrier's terminal is a conflict that names no vehicle", async ({
  stack,
  terminal: { terminalId },
}) => {
  await expect(enrollTerminal(stack, { terminalId: `0${terminalId}` })).rejects.toMatchObject({
    code: 'conflict',
    message: `Terminal 0${terminalId} is enrolled by another carrier`,
  });
});

test("the terminal of the carrier's other vehicle is a conflict that names it", async ({
  stack,
  terminal: { carrier, terminalId, vehicleId },
}) => {
  await expect(enrollTerminal(stack, { carrier, terminalId })).rejects.toMatchObject({
    code: 'conflict',
    message: expect.stringContaining(vehicleId),
  });
});

test('of concurrent enrollments of one terminal, one succeeds', async ({
  stack,
  terminal: { carrier },
}) => {
  const vehicles = await Promise.all(times(5, () => registerVehicle(carrier)));

  const enrollments = vehicles.map(({ id: vehicleId }) =>
    enrollTerminal(stack, { carrier, vehicleId, terminalId: '13800000001' }),
  );

  expect(await countOutcomes(enrollments)).toEqual({ ok: 1, conflict: 4 });
});

test('a removed terminal can register for another vehicle', async ({
  stack,
  session: { carrier, params, terminalId },
}) => {
  await carrier.api.removeTerminal({ params });
  const moved = await enrollTerminal(stack, { carrier, terminalId });

  await openSession(stack, moved);

  expect(await carrier.api.getTerminal({ params: moved.params })).toMatchObject({
    firstAuthenticatedAt: START_TIME,
  });
});

test('a removal can be repeated', async ({ terminal: { carrier, params } }) => {
  await carrier.api.removeTerminal({ params });
  await carrier.api.removeTerminal({ params });

  await expectErrorCode(carrier.api.getTerminal({ params }), 'not_found');
});

test('a reset revokes the auth code, also after the same device registers again', async ({
  stack,
  session,
}) => {
  await resetTerminal(session);
  await registerDevice(stack, session);

  await expect(openSession(stack, session)).rejects.toThrow('result 1');
});

test('a repeated reset keeps the registration that followed it', async ({ stack, terminal }) => {
  const requestId = randomUUID();
  await resetTerminal(terminal, requestId);
  const { client } = await openSession(stack, terminal);

  await resetTerminal(terminal, requestId);

  await expect(client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
});

test('a deregistration removes the enrollment', async ({
  session: { client, carrier, params },
}) => {
  await client.deliverMessage(DEREGISTRATION);
  await client.closed;

  await expectErrorCode(carrier.api.getTerminal({ params }), 'not_found');
});

test('a deregistration without an authentication is refused', async ({ stack, session }) => {
  const otherClient = await connectClient(stack, session);

  await expect(otherClient.deliverMessage(DEREGISTRATION)).rejects.toThrow('result 1');

  await expect(session.client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
});

test('a replayed deregistration does not remove a later enrollment', async ({ stack, session }) => {
  await session.client.deliverMessage(DEREGISTRATION);
  const { client } = await openSession(stack, await enrollTerminal(stack, session));
  const replayingClient = await connectClient(stack, session);

  await expect(replayingClient.sendAuthentication(session.authCode)).rejects.toThrow('result 1');
  await expect(replayingClient.deliverMessage(DEREGISTRATION)).rejects.toThrow('result 1');

  await expect(client.deliverMessage(HEARTBEAT)).resolves.toBeUndefined();
});
