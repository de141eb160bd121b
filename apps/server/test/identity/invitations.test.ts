import {
  INVITATION_VALID_DAYS,
  MAX_ACCOUNTS_PER_USER,
  MAX_MEMBERS_PER_ACCOUNT,
} from '@coldchain/contract';
import { addColleague, bookOrder, generatePhone, signInShipper } from '@coldchain/dev-server';
import { DAY, HOUR } from '@coldchain/domain';
import omit from 'lodash/omit';
import times from 'lodash/times';
import { expect } from 'vitest';

import { countOutcomes, expectErrorCode, sharedStackTest } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

const test = sharedStackTest.extend({
  async owner({ stack }, use) {
    // Stays below the limit on codes per client address.
    await stack.advanceTime(HOUR);
    await use(await signInShipper(stack));
  },
  invitee: async ({ stack }, use) => use(await signInShipper(stack)),
});

function invitePhone(owner, phone, role = 'dispatcher') {
  return owner.api.inviteMember({ body: { phone, name: '早班调度', role } });
}

const acceptInvitation = ({ api }, { accountId }) =>
  api.acceptInvitation({ params: { accountId } });

test('a number that had no account accepts after its first sign-in', async ({ stack, owner }) => {
  const phone = generatePhone();
  await invitePhone(owner, `+86 ${phone}`);

  const { memberships } = await acceptInvitation(await signInShipper(stack, phone), owner);

  expect(memberships).toMatchObject([
    { role: 'owner', isOwn: true, memberCount: 1 },
    { role: 'dispatcher', isOwn: false, memberCount: 2, ownerPhone: owner.user.phone },
  ]);
});

test('the reply is the same for a number with an account and one without', async ({
  owner,
  invitee,
}) => {
  const registered = await invitePhone(owner, invitee.user.phone);
  const unregistered = await invitePhone(owner, generatePhone());

  expect(omit(registered, 'id', 'phone')).toEqual(omit(unregistered, 'id', 'phone'));
});

test("an invitation reaches the invitee's socket", async ({ stack, owner, invitee }) => {
  const client = await connectLiveClient(stack, invitee.token);

  await invitePhone(owner, invitee.user.phone);

  expect(await client.waitForEvent({ type: 'change' })).toMatchObject({ resource: 'userAccounts' });
});

test("a request that names no account acts in the member's own", async ({ stack, owner }) => {
  const { token } = await addColleague(stack, owner, 'dispatcher');

  await bookOrder(stack, { api: stack.createClient(token) });

  expect((await owner.api.listOrders({ query: {} })).items).toEqual([]);
});

test('an invitee has no access before she accepts', async ({ stack, owner, invitee }) => {
  await invitePhone(owner, invitee.user.phone);

  await expectErrorCode(
    stack.createClient(invitee.token, owner.accountId).getProfile(),
    'not_a_member',
  );
});

test('another number cannot accept', async ({ owner, invitee }) => {
  await invitePhone(owner, generatePhone());

  await expectErrorCode(acceptInvitation(invitee, owner), 'not_found');
});

test.for([
  ['has expired', ({ stack }) => stack.advanceTime(INVITATION_VALID_DAYS * DAY)],
  ['was revoked', ({ owner, id }) => owner.api.revokeInvitation({ params: { invitationId: id } })],
  [
    'was declined',
    ({ owner, invitee }) =>
      invitee.api.declineInvitation({ params: { accountId: owner.accountId } }),
  ],
])(
  'an invitation that %s cannot be accepted',
  async ([, endInvitation], { stack, owner, invitee }) => {
    const { id } = await invitePhone(owner, invitee.user.phone);

    await endInvitation({ stack, owner, invitee, id });

    await expectErrorCode(acceptInvitation(invitee, owner), 'not_found');
  },
);

test("an owner's invitations end when she is demoted", async ({ stack, owner, invitee }) => {
  const partner = await addColleague(stack, owner, 'owner');
  await invitePhone(partner, invitee.user.phone, 'owner');

  await owner.api.updateMember({ params: { userId: partner.user.id }, body: { role: 'finance' } });

  await expectErrorCode(acceptInvitation(invitee, owner), 'not_found');
});

test('a repeated invitation replaces the first', async ({ owner }) => {
  const { id, phone } = await invitePhone(owner, generatePhone());

  await invitePhone(owner, phone, 'finance');

  expect(await owner.api.listInvitations()).toMatchObject([{ id, role: 'finance' }]);
});

test('concurrent acceptances all succeed', async ({ owner, invitee }) => {
  await invitePhone(owner, invitee.user.phone);

  expect(await countOutcomes(times(5, () => acceptInvitation(invitee, owner)))).toEqual({ ok: 5 });
});

test('a member cannot be invited', async ({ owner }) => {
  await expectErrorCode(invitePhone(owner, owner.user.phone), 'already_member');
});

test('an account invites one number five times a day', async ({ owner }) => {
  const phone = generatePhone();

  expect(await countOutcomes(times(6, () => invitePhone(owner, phone)))).toEqual({
    ok: 5,
    rate_limited: 1,
  });
});

test('open invitations count toward the limit on members', async ({ owner }) => {
  const invitations = times(MAX_MEMBERS_PER_ACCOUNT, () => invitePhone(owner, generatePhone()));

  expect(await countOutcomes(invitations)).toEqual({
    ok: MAX_MEMBERS_PER_ACCOUNT - 1,
    too_many_members: 1,
  });
});

test('concurrent acceptances stay within the limit on accounts', async ({ stack, invitee }) => {
  const owners = await Promise.all(times(MAX_ACCOUNTS_PER_USER, () => signInShipper(stack)));
  for (const owner of owners) await invitePhone(owner, invitee.user.phone);

  expect(await countOutcomes(owners.map((owner) => acceptInvitation(invitee, owner)))).toEqual({
    ok: MAX_ACCOUNTS_PER_USER - 1,
    too_many_accounts: 1,
  });
});

test('a new owner brings the account no second gift', async ({ stack, owner }) => {
  await owner.api.claimGift();

  const partner = await addColleague(stack, owner, 'owner');

  await expectErrorCode(partner.api.claimGift(), 'gift_unavailable');
});
