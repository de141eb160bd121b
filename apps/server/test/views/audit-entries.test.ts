import {
  bookOrder,
  buildCouponGrant,
  createMatchedShipment,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, DAY, HOUR } from '@coldchain/domain';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';
import { createNamedKey, listAllItems, REASON } from '../support/operations';

const listEntries = (stack, query) =>
  listAllItems(createOperationsClient(stack).listAuditEntries, query);
const registerCarrier = (api) => api.createCarrier({ body: { name: 'Test carrier' } });

test('an entry has the key, the action, the order, the time and the reason', async ({ stack }) => {
  const key = await createNamedKey(stack, 'Night shift');
  const shipper = await signInShipper(stack);
  const order = await bookOrder(stack, shipper);
  const params = { orderId: order.id };
  const reason = `货主来电 '; "quoted" \\u0000 $1`;

  await key.api.cancelOrderForOperations({ params, body: { reason } });

  expect(await listEntries(stack, { ...params, keyId: key.id })).toContainEqual({
    seq: expect.any(Number),
    at: START_TIME,
    actorKind: 'operations',
    actorId: key.id,
    actorName: 'Night shift',
    action: 'cancelOrderForOperations',
    reason,
    accountId: shipper.user.id,
    orderId: order.id,
    orderNumber: order.number,
    tableName: 'orders',
    rowKey: order.id,
    operation: 'update',
    updatedColumns: expect.arrayContaining(['status']),
  });
});

test('concurrent requests with one key each record their own reason', async ({ stack }) => {
  const { api, id: keyId } = await createNamedKey(stack);
  const shippers = await Promise.all([1, 2, 3].map(() => signInShipper(stack)));

  await Promise.all(
    shippers.map(({ user: { id } }) =>
      api.suspendShipper({ params: { accountId: id }, body: { reason: id } }),
    ),
  );

  const entries = await listEntries(stack, { keyId });
  expect(entries).toHaveLength(3);
  expect(map(entries, 'reason')).toEqual(map(entries, 'accountId'));
});

test('a refused request leaves no entry', async ({ stack }) => {
  const body = buildCouponGrant([crypto.randomUUID()]);

  await expectErrorCode(createOperationsClient(stack).grantCoupons({ body }), 'not_found');

  expect(await listEntries(stack, { actorKind: 'operations' })).toEqual([]);
});

test("an order's entries cover its other tables and every actor", async ({ stack }) => {
  const { params } = await createMatchedShipment(stack);
  await createMatchedShipment(stack);

  const entries = await listEntries(stack, params);

  expect(uniq(map(entries, 'orderId'))).toEqual([params.orderId]);
  expect(entries).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ tableName: 'orders', actorKind: 'member' }),
      expect.objectContaining({ tableName: 'offers', actorKind: 'system' }),
      expect.objectContaining({ tableName: 'assignments', actorName: 'Test carrier' }),
    ]),
  );
});

test('a grant to several accounts is listed under each', async ({ stack }) => {
  const accountIds = [(await signInShipper(stack)).user.id, (await signInShipper(stack)).user.id];
  await createOperationsClient(stack).grantCoupons({ body: buildCouponGrant(accountIds, REASON) });

  const entries = await listEntries(stack, { accountId: accountIds[1], actorKind: 'operations' });

  expect(entries).toMatchObject([{ action: 'grantCoupons', ...REASON, accountId: accountIds[1] }]);
});

test('the key from the settings can be selected', async ({ stack }) => {
  await registerCarrier((await createNamedKey(stack)).api);

  expect(await listEntries(stack, { keyId: 'settings' })).toMatchObject([
    { actorName: 'settings', action: 'createOperationsKey' },
  ]);
});

test('a time range includes both ends', async ({ stack }) => {
  for (let hour = 0; hour < 4; hour += 1) {
    await registerCarrier(createOperationsClient(stack));
    await stack.advanceTime(HOUR);
  }
  const [from, to] = [addMs(START_TIME, HOUR), addMs(START_TIME, 2 * HOUR)];

  expect(map(await listEntries(stack, { from, to }), 'at')).toEqual([to, from]);
});

test('pages list each entry once, also if a later one has an earlier time', async ({ stack }) => {
  await createMatchedShipment(stack);
  await stack.clock.setTime(addMs(START_TIME, -1));
  await signInShipper(stack);

  const entries = await listEntries(stack, { limit: 2 });

  const storedEntries = await queryRows(
    stack,
    'select seq from audit_entries order by at desc, seq desc',
  );
  expect(entries).toMatchObject(storedEntries);
});

test('an entry is kept for three years', async ({ stack }) => {
  await registerCarrier(createOperationsClient(stack));
  await stack.clock.setTime(START_TIME.replace('2027', '2030'));
  await stack.server.worker.drain();
  expect(await listEntries(stack, {})).toHaveLength(1);

  await stack.advanceTime(DAY);

  expect(await listEntries(stack, {})).toEqual([]);
});
