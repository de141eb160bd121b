import { createOperationsClient } from '@coldchain/dev-server';
import { HOUR } from '@coldchain/domain';
import { expect } from 'vitest';

import { listAllRows } from '../support/database';
import { expectErrorCode, getOutcome, START_TIME, test } from '../support/fixtures';
import { createNamedKey, REASON } from '../support/operations';

const tryKey = (api) => getOutcome(api.countQueuedOrders());
const revokeKey = (api, { id }) => api.revokeOperationsKey({ params: { keyId: id }, body: REASON });

test('a revoked key is refused, and the other keys stay valid', async ({ stack }) => {
  const settingsApi = createOperationsClient(stack);
  const revoked = await createNamedKey(stack, 'Day shift');
  const other = await createNamedKey(stack, 'Night shift');
  expect(await tryKey(revoked.api)).toBe('ok');

  await revokeKey(settingsApi, revoked);

  expect(await Promise.all([revoked.api, other.api, settingsApi].map(tryKey))).toEqual([
    'unauthorized',
    'ok',
    'ok',
  ]);
});

test('the database holds no named key', async ({ stack }) => {
  const { key, id } = await createNamedKey(stack);

  const storedText = (await listAllRows(stack)).join();

  expect(storedText).toContain(id);
  expect(storedText).not.toContain(key);
});

test('a repeated revocation keeps the first time', async ({ stack }) => {
  const operations = createOperationsClient(stack);
  const key = await createNamedKey(stack, 'Day shift');
  await revokeKey(operations, key);
  await stack.advanceTime(HOUR);

  await revokeKey(operations, key);

  expect((await operations.listOperationsKeys({ query: {} })).items).toEqual([
    { id: key.id, name: 'Day shift', createdAt: START_TIME, revokedAt: START_TIME },
  ]);
});

test('a named key cannot issue a key', async ({ stack }) => {
  const { api } = await createNamedKey(stack);

  await expectErrorCode(
    api.createOperationsKey({ body: { ...REASON, name: 'Spare' } }),
    'forbidden',
  );
});

test('a named key can revoke only itself', async ({ stack }) => {
  const own = await createNamedKey(stack, 'Day shift');

  await expectErrorCode(
    revokeKey(own.api, await createNamedKey(stack, 'Night shift')),
    'forbidden',
  );
  expect((await revokeKey(own.api, own)).revokedAt).toBe(START_TIME);
});

test.for(['day SHIFT', 'Settings'])('the name %s is taken', async (name, { stack }) => {
  await createNamedKey(stack, 'Day shift');

  await expectErrorCode(createNamedKey(stack, name), 'conflict');
});

test("a revoked key's name can be used again", async ({ stack }) => {
  await revokeKey(createOperationsClient(stack), await createNamedKey(stack, 'Day shift'));

  expect(await tryKey((await createNamedKey(stack, 'Day shift')).api)).toBe('ok');
});
