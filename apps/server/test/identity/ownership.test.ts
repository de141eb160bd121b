import {
  addColleague,
  bookOrder,
  createOperationsClient,
  signInShipper,
} from '@coldchain/dev-server';
import { HOUR, MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { holdLocks, listAllRows, waitForBlockedQueries } from '../support/database';
import { countOutcomes, expectErrorCode, sharedStackTest } from '../support/fixtures';
import { demoteMember, removeMember } from '../support/members';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

const test = sharedStackTest.extend({
  async founder({ stack }, use) {
    // Stays below the limit on codes per client address.
    await stack.advanceTime(HOUR);
    await use(await signInShipper(stack));
  },
  partner: async ({ stack, founder }, use) => use(await addColleague(stack, founder, 'owner')),
});

const leaveAccount = ({ api, accountId }) => api.leaveAccount({ params: { accountId } });

function suspendAccount(stack, { accountId }) {
  return createOperationsClient(stack).suspendShipper({
    params: { accountId },
    body: { reason: 'False declarations' },
  });
}

async function signInAgain(stack, { user }) {
  await stack.advanceTime(MINUTE);
  return signInShipper(stack, user.phone);
}

test.for([
  ['leave', leaveAccount],
  ['remove herself', (founder) => removeMember(founder, founder)],
  ['demote herself', (founder) => demoteMember(founder, founder)],
  ['delete herself', (founder) => founder.api.deleteAccount()],
])('the last owner of a shared account cannot %s', async ([, sendRequest], { stack, founder }) => {
  await addColleague(stack, founder, 'dispatcher');

  await expectErrorCode(sendRequest(founder), 'last_owner');
});

test.for([
  ['leave', leaveAccount, 'last_owner'],
  ['remove each other', removeMember, 'not_a_member'],
  ['demote each other', demoteMember, 'forbidden'],
  ['delete themselves', ({ api }) => api.deleteAccount(), 'last_owner'],
])(
  'if two owners %s at once, one remains',
  async ([, sendRequest, errorCode], { stack, founder, partner }) => {
    await addColleague(stack, founder, 'dispatcher');
    const releaseLock = await holdLocks(stack, 'select from accounts where id = $1 for update', [
      founder.accountId,
    ]);
    const outcomes = countOutcomes([sendRequest(founder, partner), sendRequest(partner, founder)]);
    await waitForBlockedQueries(stack, 2);

    await releaseLock();

    expect(await outcomes).toEqual({ ok: 1, [errorCode]: 1 });
  },
);

test('only an owner changes the company name', async ({ stack, founder }) => {
  const { api } = await addColleague(stack, founder, 'finance');

  await expectErrorCode(api.updateProfile({ body: { companyName: 'Other' } }), 'forbidden');
});

test('a suspension keeps every member from booking', async ({ stack, founder, partner }) => {
  await suspendAccount(stack, founder);

  await expectErrorCode(bookOrder(stack, partner), 'account_suspended');
});

test("operations find an account by any member's number", async ({ stack, founder, partner }) => {
  const query = { phone: partner.user.phone };

  const { items } = await createOperationsClient(stack).listShippers({ query });

  expect(items.map(({ id }) => id)).toEqual([partner.user.id, founder.accountId]);
});

test('a malformed account id is refused like an unknown one', async ({ stack, founder }) => {
  await expectErrorCode(stack.createClient(founder.token, 'a b').getProfile(), 'not_a_member');
});

describe('a founder who is removed', () => {
  test('signs in to an empty account', async ({ stack, founder, partner }) => {
    await bookOrder(stack, founder);
    await removeMember(partner, founder);

    const { api } = await signInAgain(stack, founder);

    expect((await api.listOrders({ query: {} })).items).toEqual([]);
  });

  test('does not have her earlier session moved to that account', async ({ founder, partner }) => {
    await removeMember(partner, founder);

    await expectErrorCode(founder.api.getProfile(), 'unauthorized');
  });

  test('shares one gift with the account that she left', async ({ stack, founder, partner }) => {
    await removeMember(partner, founder);
    const { api } = await signInAgain(stack, founder);

    expect(await countOutcomes([api.claimGift(), partner.api.claimGift()])).toEqual({
      ok: 1,
      gift_unavailable: 1,
    });
  });

  test('stays suspended', async ({ stack, founder, partner }) => {
    await suspendAccount(stack, founder);

    await removeMember(partner, founder);

    await expectErrorCode(bookOrder(stack, await signInAgain(stack, founder)), 'account_suspended');
  });
});

describe('deleting a user', () => {
  test('keeps the open orders of an account with another owner', async ({
    stack,
    founder,
    partner,
  }) => {
    const { id: orderId, pickup } = await bookOrder(stack, founder);

    await founder.api.deleteAccount();

    expect(await partner.api.getOrder({ params: { orderId } })).toMatchObject({ pickup });
  });

  test('earns no second gift after her account has passed on', async ({
    stack,
    founder,
    partner,
  }) => {
    await partner.api.claimGift();

    await founder.api.deleteAccount();

    await expectErrorCode((await signInAgain(stack, founder)).api.claimGift(), 'gift_unavailable');
  });

  test('erases the name that she had as a member', async ({ stack, founder }) => {
    const dispatcher = await addColleague(stack, founder, 'dispatcher', '注销的调度');
    await bookOrder(stack, dispatcher);

    await dispatcher.api.deleteAccount();

    expect((await listAllRows(stack)).filter((row) => row.includes('注销的调度'))).toEqual([]);
  });

  test('is refused while an account that passed to her has an open order', async ({
    stack,
    founder,
    partner,
  }) => {
    await bookOrder(stack, founder);
    await leaveAccount(founder);

    await expectErrorCode(partner.api.deleteAccount(), 'account_has_open_orders');
  });

  test('ends the invitations of her account', async ({ stack, founder }) => {
    const { api, user } = await signInShipper(stack);
    await founder.api.inviteMember({ body: { phone: user.phone, name: '合伙人', role: 'owner' } });

    await founder.api.deleteAccount();

    expect((await api.listUserAccounts()).invitations).toEqual([]);
  });
});

upgradeTest("a released session acts as the owner of the user's own account", async ({ stack }) => {
  const api = stack.createClient(RELEASED_STATE.tokens.shipper);
  const { id: accountId } = await api.getProfile();

  expect((await api.listUserAccounts()).memberships).toMatchObject([
    { accountId, role: 'owner', isOwn: true },
  ]);
});
