/** The owner acts through `stack`, and the member through another server process. */
import { LIVE_CLOSE_CODES } from '@coldchain/contract';
import {
  addColleague,
  createShipmentInTransit,
  reportReadings,
  signInShipper,
} from '@coldchain/dev-server';
import { ACKNOWLEDGEMENT_TIMEOUT } from '@coldchain/domain';
import { expect, vi } from 'vitest';

import { test as clusterTest } from '../support/cluster';
import { expectErrorCode } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';

const test = clusterTest.extend({
  otherServer: [async ({ cluster }, use) => use(await cluster.startServer()), { scope: 'file' }],
  owner: async ({ stack }, use) => use(await signInShipper(stack)),
  /** Her open socket shows that `otherServer` has cached her role. */
  async dispatcher({ stack, otherServer, owner }, use) {
    const member = await addColleague(stack, owner, 'dispatcher');
    const { token, accountId, user } = member;
    const { closeCode } = await connectLiveClient(otherServer, token, accountId);
    const remoteApi = otherServer.createClient(token, accountId);
    await use({ ...member, closeCode, remoteApi, params: { userId: user.id } });
  },
});

test("a removal closes the member's socket", async ({ owner, dispatcher }) => {
  await owner.api.removeMember({ params: dispatcher.params });

  expect(await dispatcher.closeCode).toBe(LIVE_CLOSE_CODES.membershipChanged);
});

test('a removal evicts the cached role', async ({ owner, dispatcher }) => {
  await owner.api.removeMember({ params: dispatcher.params });
  await dispatcher.closeCode;

  await expectErrorCode(dispatcher.remoteApi.listOrders({ query: {} }), 'not_a_member');
});

test('a new role evicts the cached one', async ({ owner, dispatcher }) => {
  await owner.api.updateMember({ params: dispatcher.params, body: { role: 'finance' } });
  await dispatcher.closeCode;

  await expectErrorCode(dispatcher.remoteApi.listAddresses(), 'forbidden');
});

test('a removed member cannot reconnect', async ({ stack, owner, dispatcher }) => {
  await owner.api.removeMember({ params: dispatcher.params });

  const { closeCode } = await connectLiveClient(stack, dispatcher.token, owner.accountId);

  expect(await closeCode).toBe(LIVE_CLOSE_CODES.membershipChanged);
});

test('the socket of her own account reports the removal', async ({
  otherServer,
  owner,
  dispatcher,
}) => {
  const client = await connectLiveClient(otherServer, dispatcher.token);

  await owner.api.removeMember({ params: dispatcher.params });

  expect(await client.waitForEvent({ type: 'change' })).toMatchObject({ resource: 'userAccounts' });
});

test('the text of an open alert goes to the owner instead', async ({
  stack,
  owner,
  dispatcher,
}) => {
  const shipment = await createShipmentInTransit(stack, { shipper: dispatcher });
  await reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
  const sendSms = vi.spyOn(stack.smsSender, 'send');

  await owner.api.removeMember({ params: dispatcher.params });
  await stack.advanceTime(2 * ACKNOWLEDGEMENT_TIMEOUT);

  expect(sendSms.mock.calls.map(([phone]) => phone)).toEqual([owner.user.phone]);
});
