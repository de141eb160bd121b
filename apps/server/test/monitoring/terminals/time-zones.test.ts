import { buildBatchMessage, createShipmentInTransit } from '@coldchain/dev-server';
import map from 'lodash/map';
import range from 'lodash/range';
import { expect } from 'vitest';

import {
  buildSample,
  enrollTerminal,
  listStoredReports,
  openSession,
  sendLocation,
  test,
} from '../../support/terminals';

const UTC_MINUTES = -8 * 60;

const toTimes = (minutes) => minutes.map((minute) => buildSample(minute).at);
const listStoredTimes = async (stack) => map(await listStoredReports(stack), 'at');

/** At each of `minutes`, sends a current location with its time in UTC. */
async function reportInUtc(stack, client, minutes) {
  for (const minute of minutes) {
    await stack.clock.setTime(buildSample(minute).at);
    await sendLocation(client, buildSample(minute + UTC_MINUTES));
  }
}

test('the locations of a terminal on UTC are stored at their true times', async ({
  stack,
  session,
}) => {
  await reportInUtc(stack, session.client, [0, 0.5, 1, 1.5]);

  expect(await listStoredTimes(stack)).toEqual(toTimes([0, 0.5, 1, 1.5]));
});

test('the carrier sees the time zone', async ({ stack, session: { client, carrier, params } }) => {
  await reportInUtc(stack, client, [0, 1, 2]);

  expect(await carrier.api.getTerminal({ params })).toMatchObject({ timeZone: 'UTC' });
});

test('a buffer that precedes the first current location is stored in UTC, also after a reconnection', async ({
  stack,
  session,
}) => {
  await session.client.deliverMessage(buildBatchMessage([buildSample(UTC_MINUTES - 60)]));
  const { client } = await openSession(stack, session);

  await reportInUtc(stack, client, [0, 1, 2]);

  expect(await listStoredTimes(stack)).toEqual(toTimes([-60, 0, 1, 2]));
});

test('a new connection keeps the time zone', async ({ stack, session }) => {
  await reportInUtc(stack, session.client, [0, 1, 2]);
  const { client } = await openSession(stack, session);

  await sendLocation(client, buildSample(UTC_MINUTES - 60));

  expect(await listStoredTimes(stack)).toEqual(toTimes([-60, 0, 1, 2]));
});

test('a slow upload of locations that are eight hours old is not taken for UTC', async ({
  stack,
  session,
}) => {
  const minutes = range(UTC_MINUTES - 6, UTC_MINUTES + 8, 0.5);
  for (const [index, minute] of minutes.entries()) {
    await stack.clock.setTime(buildSample(index / 4).at);
    await sendLocation(session.client, buildSample(minute));
  }

  await sendLocation(session.client, buildSample(7));

  expect(await listStoredTimes(stack)).toEqual(toTimes([...minutes, 7]));
});

test('an old location of a terminal on GMT+8 is stored at once', async ({ stack, session }) => {
  await sendLocation(session.client, buildSample(0));

  await sendLocation(session.client, buildSample(-600));

  expect(await listStoredTimes(stack)).toEqual(toTimes([-600, 0]));
});

test('a change from GMT+8 to UTC is detected', async ({ stack, session }) => {
  await sendLocation(session.client, buildSample(0));

  await reportInUtc(stack, session.client, [1, 2, 3]);

  expect(await listStoredTimes(stack)).toEqual(toTimes([0, 1, 2, 3]));
});

test('a change from UTC to GMT+8 is detected', async ({ stack, session }) => {
  await reportInUtc(stack, session.client, [0, 1, 2]);

  await sendLocation(session.client, buildSample(3));

  expect(await listStoredTimes(stack)).toEqual(toTimes([0, 1, 2, 3]));
});

test('the shipper is alerted if the time zone stays unknown', async ({ stack }) => {
  const { shipper, carrier, params } = await createShipmentInTransit(stack);
  const { vehicleId } = await carrier.api.getTrip({ params });
  const { client } = await openSession(stack, await enrollTerminal(stack, { carrier, vehicleId }));
  await sendLocation(client, buildSample(-13 * 60));

  await stack.clock.setTime(buildSample(61).at);
  await stack.server.worker.drain();

  expect(await shipper.api.listOrderAlerts({ params })).toMatchObject([{ kind: 'silence' }]);
});
