import { LIVE_CLOSE_CODES } from '@coldchain/contract';
import {
  createCarrier,
  createOperationsClient,
  DEV_SETTINGS,
  generatePhone,
  signInShipper,
} from '@coldchain/dev-server';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';

import { hashToken, publishRevocation } from '../../src/platform/credentials';
import { holdLocks, queryRows, waitForBlockedQueries } from '../support/database';
import { expectErrorCode, getOutcome, sharedStackTest as test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

const signClaims = (claims, secret) =>
  new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));

describe('the database holds only a hash of', () => {
  const STORED_HASH = [{ hash: expect.stringMatching(/^[\w-]{43}$/) }];

  test('a code', async ({ stack }) => {
    const phone = generatePhone();
    await stack.createClient().sendSignInCode({ body: { phone } });

    const rows = await queryRows(
      stack,
      'select code_hash as hash, * from sms_codes where phone = $1',
      [phone],
    );

    expect(rows).toMatchObject(STORED_HASH);
    expect(Object.values(rows[0])).not.toContain(stack.smsSender.getLatestCode(phone));
  });

  test('a session token', async ({ stack }) => {
    const { token, user } = await signInShipper(stack);

    const rows = await queryRows(
      stack,
      'select token_hash as hash, * from sessions where user_id = $1',
      [user.id],
    );

    expect(rows).toMatchObject(STORED_HASH);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test('a carrier key', async ({ stack }) => {
    const { key, keyId } = await createCarrier(stack);

    const rows = await queryRows(
      stack,
      'select key_hash as hash, * from carrier_keys where id = $1',
      [keyId],
    );

    expect(rows).toMatchObject(STORED_HASH);
    expect(JSON.stringify(rows)).not.toContain(key);
  });
});

test("revoking a key leaves the carrier's other keys valid", async ({ stack }) => {
  const { id: carrierId, keyId, key: revokedKey } = await createCarrier(stack);
  const operations = createOperationsClient(stack);
  const { key: otherKey } = await operations.createCarrierKey({ params: { carrierId } });
  const tryKey = (key) => getOutcome(stack.createClient(key).listOffers({ query: {} }));
  await tryKey(revokedKey);

  await operations.revokeCarrierKey({ params: { carrierId, keyId } });

  expect([await tryKey(revokedKey), await tryKey(otherKey)]).toEqual(['unauthorized', 'ok']);
});

test.for([
  ['no signature', (claims) => new UnsecuredJWT(claims).encode()],
  ['another secret', (claims) => signClaims(claims, 'another secret')],
  ['no stored session', (claims) => signClaims({ ...claims, jti: 'other' }, DEV_SETTINGS.secret)],
])('a token with %s is refused', async ([, createToken], { stack }) => {
  const token = await createToken(decodeJwt((await signInShipper(stack)).token));

  await expectErrorCode(stack.createClient(token).getProfile(), 'unauthorized');
});

test('expiry ends a cached token', async ({ stack }) => {
  const { api, expiresAt } = await signInShipper(stack);
  await api.getProfile();

  await stack.clock.setTime(expiresAt);

  await expectErrorCode(api.getProfile(), 'unauthorized');
});

test('expiry closes a socket instead of sending its next event', async ({ stack }) => {
  const { token, expiresAt } = await signInShipper(stack);
  const client = await connectLiveClient(stack, token);

  await stack.clock.setTime(expiresAt);
  stack.server.broadcastTime();

  expect(await client.closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
  expect(client.events).toMatchObject([{ type: 'ready' }]);
});

test('a revocation closes a socket whose session lookup is still in flight', async ({ stack }) => {
  const { token } = await signInShipper(stack);
  const releaseLocks = await holdLocks(stack, 'lock table sessions');
  const connection = connectLiveClient(stack, token);
  await waitForBlockedQueries(stack, 1);

  await publishRevocation(stack.server.context, hashToken(token));
  await releaseLocks();

  const { events, closeCode } = await connection;
  expect(events).toEqual([]);
  expect(await closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
});
