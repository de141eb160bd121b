import {
  createShipmentInTransit,
  createStack,
  DEV_SETTINGS,
  signInShipper,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import { describe, expect } from 'vitest';

import { listAllRows } from '../support/database';
import { expectErrorCode, getOutcome, test as stackTest } from '../support/fixtures';
import { RELEASED_STATE, upgradeTest } from '../support/released-database';

const NEW_SECRET = { secret: 'the-second-secret' };
const NEW_OPERATIONS_KEY = { operationsKey: 'the-second-operations-key' };

/** A fixture: starts another server on the database of `stack`, a minute later and with `settings`. */
async function restartServer({ stack }, use) {
  let newStack;

  await use(async (settings) => {
    await newStack?.server.close();
    await stack.advanceTime(MINUTE);
    newStack = await createStack({
      databaseUrl: stack.server.context.settings.databaseUrl,
      getBaseTimeMs: () => Date.parse(stack.clock.now()),
      logger: false,
      settings,
    });
    await newStack.listen();
    return newStack;
  });
  await newStack?.server.close();
}

const test = stackTest.extend({
  restartServer,
  async link({ stack }, use) {
    const { shipper, params } = await createShipmentInTransit(stack);
    const link = await shipper.api.createTrackingLink({ params: { ...params, seq: 1 } });
    await use({ ...link, params, phone: shipper.user.phone });
  },
  async deletedPhone({ stack }, use) {
    const { api, user } = await signInShipper(stack);
    await api.claimGift();
    await api.deleteAccount();
    await use(user.phone);
  },
});

const releasedDataTest = upgradeTest.extend({
  restartServer,
  link: {
    token: RELEASED_STATE.tokens.tracking,
    stopSeq: 2,
    params: { orderId: RELEASED_STATE.orderIds.underWay },
    phone: RELEASED_STATE.phones.shipper,
  },
  deletedPhone: RELEASED_STATE.phones.deleted,
});

const openLink = (stack, { token }) => getOutcome(stack.createClient(token).getTrackedDelivery());

async function expectNoGift(stack, phone) {
  const { api } = await signInShipper(stack, phone);
  await expectErrorCode(api.claimGift(), 'gift_unavailable');
}

describe.for([
  ['new data', test],
  ['data that the release stored', releasedDataTest],
])('after the secret changes, with %s', ([, test]) => {
  test('a consignee opens a link', async ({ link, restartServer }) => {
    expect(await openLink(await restartServer(NEW_SECRET), link)).toBe('ok');
  });

  test('the shipper sees the same link', async ({ link, restartServer }) => {
    const { api } = await signInShipper(await restartServer(NEW_SECRET), link.phone);

    expect(await api.listTrackingLinks({ params: link.params })).toMatchObject([
      { token: link.token },
    ]);
  });

  test('the shipper revokes a link', async ({ link, restartServer }) => {
    const stack = await restartServer(NEW_SECRET);
    const { api } = await signInShipper(stack, link.phone);

    await api.revokeTrackingLink({ params: { ...link.params, seq: link.stopSeq } });

    expect(await openLink(stack, link)).toBe('unauthorized');
  });

  test("a deleted account's phone gets no second gift", async ({ deletedPhone, restartServer }) => {
    await expectNoGift(await restartServer(NEW_SECRET), deletedPhone);
  });

  test('the database holds no secret or hash key in plain text', async ({ restartServer }) => {
    const stack = await restartServer(NEW_SECRET);
    const secrets = [
      ...Object.values(DEV_SETTINGS),
      NEW_SECRET.secret,
      ...stack.server.context.hashKeys.all,
    ];

    const storedText = (await listAllRows(stack)).join();

    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  test('new hashes do not use the old secret', async ({ restartServer }) => {
    const { hashKeys } = (await restartServer(NEW_SECRET)).server.context;

    expect(hashKeys.current).not.toBe(DEV_SETTINGS.secret);
  });
});

test('changing the secret ends every session', async ({ stack, restartServer }) => {
  const { token } = await signInShipper(stack);

  const newStack = await restartServer(NEW_SECRET);

  await expectErrorCode(newStack.createClient(token).getProfile(), 'unauthorized');
});

describe('the secret and the operations key', () => {
  const BOTH_NEW = { ...NEW_SECRET, ...NEW_OPERATIONS_KEY };

  test.for([NEW_SECRET, NEW_OPERATIONS_KEY])(
    'change in two starts, beginning with %j',
    async (firstChange, { deletedPhone, restartServer }) => {
      await restartServer(firstChange);

      await expectNoGift(await restartServer(BOTH_NEW), deletedPhone);
    },
  );

  test("change at once without ending a consignee's link", async ({ link, restartServer }) => {
    expect(await openLink(await restartServer(BOTH_NEW), link)).toBe('ok');
  });

  test('change at once, and a start with one old value recovers the hash key', async ({
    deletedPhone,
    restartServer,
  }) => {
    await restartServer(BOTH_NEW);

    await restartServer(NEW_SECRET);

    await expectNoGift(await restartServer(BOTH_NEW), deletedPhone);
  });
});
