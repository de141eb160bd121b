import {
  buildLocationMessage,
  connectTerminal,
  createCarrier,
  createStack,
  generatePhone,
  registerVehicle,
} from '@coldchain/dev-server';
import { addMs, MINUTE } from '@coldchain/domain';
import { onTestFinished } from 'vitest';

import { publishEvents } from '../../src/platform/events/publish';
import { queryRows } from './database';
import { startDatabaseProxy } from './database-proxy';
import { getBaseTimeMs, START_TIME, test as stackTest } from './fixtures';

export const HEARTBEAT = { messageId: 0x0002, body: Buffer.of() };
export const POSITION = { lat: 31.25, lng: 121.5, datum: 'wgs84' };

const FREE_LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

export const parseHex = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

export function buildSample(minutesAfterStart = 0, overrides = {}) {
  const at = addMs(START_TIME, minutesAfterStart * MINUTE);
  return { at, position: POSITION, temperatures: [-20.5, -19], ...overrides };
}

export function sendLocation(client, sample = buildSample()) {
  return client.deliverMessage(buildLocationMessage(sample));
}

/** Enrolls a terminal with two probes, by default for a new vehicle of a new carrier. */
export async function enrollTerminal(stack, options = {}) {
  const carrier = options.carrier ?? (await createCarrier(stack));
  const params = { vehicleId: options.vehicleId ?? (await registerVehicle(carrier)).id };
  const { terminalId = generatePhone(), probes = [1, 2] } = options;
  await carrier.api.enrollTerminal({ params, body: { terminalId, probes } });
  return { ...params, carrier, params, terminalId, probes };
}

export async function connectClient(stack, identity) {
  const client = await connectTerminal(stack.server.terminalGateway.getAddress(), identity);
  onTestFinished(() => void client.socket.destroy());
  return client;
}

/** Connects, registers unless `identity` has an `authCode`, and authenticates. */
export async function openSession(stack, identity) {
  const client = await connectClient(stack, identity);
  const authCode = identity.authCode ?? (await client.sendRegistration());
  await client.sendAuthentication(authCode);
  return { ...identity, client, authCode };
}

export function listStoredReports(stack) {
  return queryRows(stack, 'select at, lat, lng, temperatures from reports order by at');
}

/** Resolves once `receiver` has dispatched every event that was committed before the call. */
export async function waitForEvents(receiver) {
  const { bus, db } = receiver.server.context;
  const received = new Promise((resolve) => bus.subscribe('barrier', resolve));
  await publishEvents(db, [{ topic: 'barrier', payload: 'reached' }]);
  await received;
}

/** The gateway of `stack` listens. */
export const test = stackTest.extend({
  gateway: [
    async ({ stack }, use) => {
      await stack.server.terminalGateway.listen(FREE_LOOPBACK_ADDRESS);
      await use(stack.server.terminalGateway);
    },
    { auto: true },
  ],
  terminal: async ({ stack }, use) => use(await enrollTerminal(stack)),
  session: async ({ stack, terminal }, use) => use(await openSession(stack, terminal)),
  /** A second server on the database of `stack`, which it reaches through `proxy`. */
  async otherStack({ stack }, use) {
    const proxy = await startDatabaseProxy(stack.server.context.settings.databaseUrl);
    const otherStack = await createStack({ databaseUrl: proxy.url, getBaseTimeMs, logger: false });
    await otherStack.server.terminalGateway.listen(FREE_LOOPBACK_ADDRESS);

    await use({ ...otherStack, proxy });

    await otherStack.server.close();
    await proxy.close();
  },
});
