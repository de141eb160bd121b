import { LIVE_CLOSE_CODES } from '@coldchain/contract';
import { addColleague, signInShipper } from '@coldchain/dev-server';
import { addMs, HOUR, MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { test as clusterTest } from '../support/cluster';
import { expectErrorCode, START_TIME, test } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

/** Returns two sessions of one user, an hour apart. */
async function signInTwice(stack) {
  const first = await signInShipper(stack);
  await first.api.setDeviceName({ body: { name: 'iPhone' } });
  await stack.advanceTime(HOUR);
  return [first, await signInShipper(stack, first.user.phone)];
}

test('the list has this device, then the others', async ({ stack }) => {
  const [, second] = await signInTwice(stack);

  expect(await second.api.listDevices()).toMatchObject([
    { name: null, signedInAt: addMs(START_TIME, HOUR), isCurrent: true },
    { name: 'iPhone', signedInAt: START_TIME, lastActiveAt: START_TIME, isCurrent: false },
  ]);
});

test('a request records activity, and one a minute later does not', async ({ stack }) => {
  const { api } = await signInShipper(stack);
  await stack.advanceTime(HOUR);
  await api.getProfile();
  await stack.advanceTime(MINUTE);

  expect(await api.listDevices()).toMatchObject([{ lastActiveAt: addMs(START_TIME, HOUR) }]);
});

test("an owner cannot sign out a colleague's device", async ({ stack }) => {
  const owner = await signInShipper(stack);
  const [device] = await (await addColleague(stack, owner, 'dispatcher')).api.listDevices();

  await expectErrorCode(owner.api.signOutDevice({ params: { deviceId: device.id } }), 'not_found');
});

clusterTest(
  'a device that one server signs out loses its socket and requests on the other',
  async ({ stack, servers: [firstServer, secondServer] }) => {
    const [lost, current] = await signInTwice(stack);
    const [, device] = await current.api.listDevices();
    const { closeCode } = await connectLiveClient(secondServer, lost.token);

    await firstServer
      .createClient(current.token)
      .signOutDevice({ params: { deviceId: device.id } });

    expect(await closeCode).toBe(LIVE_CLOSE_CODES.unauthorized);
    await expectErrorCode(secondServer.createClient(lost.token).getProfile(), 'unauthorized');
  },
);

upgradeTest('a released session is listed with the time of its sign-in', async ({ stack }) => {
  const api = stack.createClient(RELEASED_STATE.tokens.shipper);
  const { createdAt } = await api.getProfile();

  expect(await api.listDevices()).toMatchObject([
    { name: null, signedInAt: createdAt, isCurrent: true },
  ]);
});
