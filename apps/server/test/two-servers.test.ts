import { LIVE_CLOSE_CODES } from '@coldchain/contract';
import {
  buildReadings,
  createCarrier,
  createMatchedShipment,
  createShipmentInTransit,
  DEV_SETTINGS,
  generatePhone,
  signInShipper,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { test } from './support/cluster';
import { countOutcomes, expectErrorCode, waitUntil } from './support/fixtures';
import { connectLiveClient } from './support/live-client';
import { createNamedKey, REASON } from './support/operations';

test('a reading stored by one server reaches a socket on the other', async ({
  stack,
  servers: [first, second],
}) => {
  const shipment = await createShipmentInTransit(stack);
  const client = await connectLiveClient(second, shipment.shipper.token);
  await client.subscribeToOrder(shipment.order.id);
  const readings = buildReadings(shipment, [[0, -20]]);

  await first.createClient(shipment.carrier.key).ingestReadings({ body: { readings } });

  expect(await client.waitForEvent({ type: 'reading' })).toMatchObject(readings[0]);
});

test('a status change on one server reaches a socket on the other', async ({
  stack,
  servers: [first, second],
}) => {
  const { shipper, carrier, params } = await createMatchedShipment(stack);
  const client = await connectLiveClient(second, shipper.token);

  await first.createClient(carrier.key).recordPickup({ params });

  expect(await client.waitForEvent({ type: 'order' })).toMatchObject(params);
});

test('an alert raised by one server reaches a socket on the other', async ({
  stack,
  servers: [first, second],
}) => {
  const shipment = await createShipmentInTransit(stack);
  const client = await connectLiveClient(second, shipment.shipper.token);
  const readings = buildReadings(
    shipment,
    [0, 11].map((minute) => [minute, -12]),
  );
  await stack.advanceTime(11 * MINUTE);

  await shipment.carrier.api.ingestReadings({ body: { readings } });
  await first.drainWorker();

  const { message } = await client.waitForEvent({ message: { type: 'temperature_alert' } });
  expect(message).toMatchObject(shipment.params);
});

test('sign-out on one server ends the token that the other has cached', async ({
  stack,
  servers: [first, second],
}) => {
  const { token } = await signInShipper(stack);
  await second.createClient(token).getProfile();

  await first.createClient(token).signOut();

  await waitUntil(() => expectErrorCode(second.createClient(token).getProfile(), 'unauthorized'));
});

test('sign-out on one server closes the socket on the other', async ({
  stack,
  servers: [first, second],
}) => {
  const { token } = await signInShipper(stack);
  const client = await connectLiveClient(second, token);

  await first.createClient(token).signOut();

  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
});

test('revocation on one server ends the key that the other has cached', async ({
  stack,
  servers: [first, second],
}) => {
  const { id: carrierId, keyId, key } = await createCarrier(stack);
  const listOffers = () => second.createClient(key).listOffers({ query: {} });
  await listOffers();

  await first
    .createClient(DEV_SETTINGS.operationsKey)
    .revokeCarrierKey({ params: { carrierId, keyId } });

  await waitUntil(() => expectErrorCode(listOffers(), 'unauthorized'));
});

test('revocation on one server ends the operations key that the other has cached', async ({
  stack,
  servers: [first, second],
}) => {
  const { id: keyId, key } = await createNamedKey(stack);
  const listKeys = () => second.createClient(key).listOperationsKeys({ query: {} });
  await listKeys();

  await first.createClient(key).revokeOperationsKey({ params: { keyId }, body: REASON });

  await waitUntil(() => expectErrorCode(listKeys(), 'unauthorized'));
});

test('a code sent by one server signs in on the other', async ({
  stack,
  servers: [first, second],
}) => {
  const phone = generatePhone();
  await first.createClient().sendSignInCode({ body: { phone } });
  const code = stack.smsSender.getLatestCode(phone);

  const { user } = await second
    .createClient()
    .signIn({ body: { phone, code, privacyConsent: true } });

  expect(user.phone).toBe(phone);
});

test('a rate limit reached on one server applies on the other', async ({
  servers: [first, second],
}) => {
  const body = { phone: generatePhone() };

  await first.createClient().sendSignInCode({ body });

  await expectErrorCode(second.createClient().sendSignInCode({ body }), 'rate_limited');
});

test('fifty requests for a code send one SMS', async ({ stack, sendAtOnce }) => {
  const body = { phone: generatePhone() };

  const requests = sendAtOnce((server) => server.createClient().sendSignInCode({ body }));

  expect(await countOutcomes(requests)).toEqual({ ok: 1, rate_limited: 49 });
  expect(stack.smsSender.outbox.filter(({ phone }) => phone === body.phone)).toHaveLength(1);
});

test('fifty incorrect codes get five guesses', async ({ stack, sendAtOnce }) => {
  const phone = generatePhone();
  await stack.createClient().sendSignInCode({ body: { phone } });
  const code = stack.smsSender.getLatestCode(phone) === '000000' ? '000001' : '000000';

  const requests = sendAtOnce((server) =>
    server.createClient().signIn({ body: { phone, code, privacyConsent: true } }),
  );

  expect(await countOutcomes(requests)).toEqual({ code_incorrect: 5, code_expired: 45 });
});
