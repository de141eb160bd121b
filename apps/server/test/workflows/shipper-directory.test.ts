import {
  bookOrder,
  buildOrderRequest,
  createOperationsClient,
  createShipmentInTransit,
  fileClaim,
  payShipment,
  reportReadings,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { holdLocks, waitForBlockedQueries } from '../support/database';
import { expectErrorCode, getOutcome, START_TIME, test } from '../support/fixtures';
import { listMessages } from '../support/messages';
import { listAllItems, REASON } from '../support/operations';
import { upgradeTest } from '../support/released-database';

const suspendShipper = (stack, { user }, body = REASON) =>
  createOperationsClient(stack).suspendShipper({ params: { accountId: user.id }, body });
const reinstateShipper = (stack, { user }) =>
  createOperationsClient(stack).reinstateShipper({ params: { accountId: user.id }, body: REASON });
const listShippers = (stack, query) =>
  listAllItems(createOperationsClient(stack).listShippers, query);

async function recreateAccount(stack, { api, user }) {
  await api.deleteAccount();
  await stack.advanceTime(MINUTE);
  return signInShipper(stack, user.phone);
}

describe('a suspended shipper', () => {
  test('cannot book', async ({ stack }) => {
    const shipper = await signInShipper(stack);

    await suspendShipper(stack, shipper);

    await expectErrorCode(bookOrder(stack, shipper), 'account_suspended');
  });

  test('is told the reason once', async ({ stack }) => {
    const shipper = await signInShipper(stack);

    await Promise.all([suspendShipper(stack, shipper), suspendShipper(stack, shipper)]);

    expect(await listMessages(shipper)).toMatchObject([
      { type: 'account_suspended', orderId: null, details: { suspensionReason: REASON.reason } },
    ]);
  });

  test('sees a corrected reason with the original time', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await suspendShipper(stack, shipper);
    await stack.advanceTime(HOUR);

    await suspendShipper(stack, shipper, { reason: '执照过期' });

    expect((await shipper.api.getProfile()).suspension).toEqual({
      since: START_TIME,
      reason: '执照过期',
    });
  });

  test('gets the order of a submission from before the suspension', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    const body = await buildOrderRequest(stack, shipper);
    const order = await shipper.api.bookOrder({ body });

    await suspendShipper(stack, shipper);

    expect((await shipper.api.bookOrder({ body })).id).toBe(order.id);
  });

  test('still gets alerts, pays and claims', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await suspendShipper(stack, shipment.shipper);

    await reportReadings(
      stack,
      shipment,
      [0, 11].map((minute) => [minute, -12]),
    );
    const { order } = await payShipment(stack, await unloadShipment(shipment));
    const claim = await fileClaim(shipment);

    expect(map(await listMessages(shipment.shipper), 'type')).toContain('temperature_alert');
    expect([order.status, claim.state]).toEqual(['settled', 'submitted']);
  });

  test('stays suspended in a new account with the same number', async ({ stack }) => {
    const shipper = await signInShipper(stack);
    await suspendShipper(stack, shipper);

    const recreated = await recreateAccount(stack, shipper);

    await expectErrorCode(bookOrder(stack, recreated), 'account_suspended');
  });
});

test('a booking that arrives during the suspension is refused', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const body = await buildOrderRequest(stack, shipper);
  const releaseLocks = await holdLocks(stack, 'lock table message_counters');
  const suspension = suspendShipper(stack, shipper);
  await waitForBlockedQueries(stack, 1);
  const booking = getOutcome(shipper.api.bookOrder({ body }));
  await waitForBlockedQueries(stack, 2);

  await Promise.all([releaseLocks(), suspension]);

  expect(await booking).toBe('account_suspended');
});

test('a reinstated shipper is told, and books again', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  await suspendShipper(stack, shipper);

  await reinstateShipper(stack, shipper);
  await reinstateShipper(stack, shipper);

  expect(map(await listMessages(shipper), 'type')).toEqual([
    'account_suspended',
    'account_reinstated',
  ]);
  expect((await bookOrder(stack, shipper)).status).toBe('pending_match');
});

test('an ended suspension does not return with a further account', async ({ stack }) => {
  const first = await signInShipper(stack);
  await suspendShipper(stack, first);
  const second = await recreateAccount(stack, first);
  await reinstateShipper(stack, second);

  expect((await recreateAccount(stack, second)).user.suspension).toBeNull();
});

describe('the list', () => {
  test.for([{ phone: '+86 138-0000-1234' }, { name: 'ｆresh 冷链' }, { isSuspended: true }])(
    'selects by %o',
    async (query, { stack }) => {
      const shipper = await signInShipper(stack, '13800001234');
      await shipper.api.updateProfile({ body: { companyName: '上海Fresh冷链' } });
      const account = await suspendShipper(stack, shipper);
      await signInShipper(stack);

      expect(await listShippers(stack, query)).toEqual([account]);
    },
  );

  test('omits deleted accounts', async ({ stack }) => {
    const recreated = await recreateAccount(stack, await signInShipper(stack));

    expect(await listShippers(stack, {})).toMatchObject([{ id: recreated.user.id }]);
  });

  upgradeTest.extend({
    setupSql: `
      insert into public.users (phone, language, created_at, privacy_consent_at)
      values ('13800000002', 'zh', '2020-02-01', now()), ('13800000001', 'zh', '2020-01-01', now())`,
  })('has the accounts from before the upgrade, newest first', async ({ stack }) => {
    const phones = map(await listShippers(stack, { limit: 1 }), 'phone');

    expect(phones.slice(-2)).toEqual(['13800000002', '13800000001']);
  });
});
