import {
  addColleague,
  createMatchedShipment,
  createShipmentInTransit,
  proposeAddress,
  signInShipper,
} from '@coldchain/dev-server';
import { MINUTE } from '@coldchain/domain';
import filter from 'lodash/filter';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import {
  acknowledgeAllAlerts,
  addSecondContact,
  createAlertedShipment,
  reportOngoingExcursion,
} from '../support/alerts';
import { test as stackTest } from '../support/fixtures';
import { connectLiveClient } from '../support/live-client';
import { demoteMember, removeMember } from '../support/members';
import { listMessages } from '../support/messages';
import { createChangeableShipment, SUZHOU } from '../support/order-changes';
import { releaseShipment } from '../support/pickups';

const test = stackTest.extend({
  owner: async ({ stack }, use) => use(await signInShipper(stack)),
  dispatcher: async ({ stack, owner }, use) => use(await addColleague(stack, owner, 'dispatcher')),
});

const markAllRead = ({ api }) => api.markMessagesRead({ body: { firstSeq: 1, lastSeq: 9 } });
const disableSms = ({ api }) => api.updateAlertSettings({ body: { smsEnabled: false } });

const createReleasedShipment = async (stack, options) =>
  releaseShipment(await createMatchedShipment(stack, options));

/** Advances the clock by `minutes`, and returns the numbers that get an SMS, sorted. */
async function collectSmsPhones(stack, minutes) {
  const earlierSms = new Set(stack.smsSender.outbox);
  await stack.advanceTime(minutes * MINUTE);
  return map(
    stack.smsSender.outbox.filter((sms) => !earlierSms.has(sms)),
    'phone',
  ).sort();
}

describe.for([
  ['an alert', createAlertedShipment, createShipmentInTransit, reportOngoingExcursion],
  [
    'an incident',
    createReleasedShipment,
    createMatchedShipment,
    (_stack, shipment) => releaseShipment(shipment),
  ],
])('the SMS about %s', ([, createShipment, prepareShipment, triggerSms]) => {
  test('goes to the booker, and five minutes later to the owner and the second contact', async ({
    stack,
    owner,
    dispatcher,
  }) => {
    const contactPhone = await addSecondContact(stack, owner);
    await addColleague(stack, owner, 'dispatcher');
    await createShipment(stack, { shipper: dispatcher });

    expect(await collectSmsPhones(stack, 5)).toEqual([dispatcher.user.phone]);
    expect(await collectSmsPhones(stack, 4)).toEqual([]);
    expect(await collectSmsPhones(stack, 1)).toEqual([owner.user.phone, contactPhone]);
  });

  test.for([
    ['is removed', removeMember],
    ['becomes finance', demoteMember],
    ['turns SMS off', (_owner, dispatcher) => disableSms(dispatcher)],
  ])(
    'goes to the owner instead if the booker %s while it is queued',
    async ([, changeBooker], { stack, owner, dispatcher }) => {
      await createShipment(stack, { shipper: dispatcher });

      await changeBooker(owner, dispatcher);

      expect(await collectSmsPhones(stack, 5)).toEqual([owner.user.phone]);
    },
  );

  test('reaches the owner although she gets another SMS while it is queued', async ({
    stack,
    owner,
    dispatcher,
  }) => {
    const ownShipment = await prepareShipment(stack, { shipper: owner });
    const colleagueShipment = await prepareShipment(stack, { shipper: dispatcher });
    await triggerSms(stack, ownShipment);
    await stack.advanceTime(2 * MINUTE);
    await triggerSms(stack, colleagueShipment);

    expect(await collectSmsPhones(stack, 3)).toEqual([owner.user.phone]);
    expect(await collectSmsPhones(stack, 2)).toEqual([dispatcher.user.phone]);
    expect(await collectSmsPhones(stack, 5)).toEqual([owner.user.phone]);
  });

  test('reaches an owner with SMS off once its only recipient is removed', async ({
    stack,
    owner,
    dispatcher,
  }) => {
    await disableSms(owner);
    await createShipment(stack, { shipper: dispatcher });
    expect(await collectSmsPhones(stack, 10)).toEqual([dispatcher.user.phone]);

    await removeMember(owner, dispatcher);

    expect(await collectSmsPhones(stack, 1)).toEqual([owner.user.phone]);
  });

  test.for([
    ['owner', async (stack, owner) => (await addColleague(stack, owner, 'owner')).user.phone],
    ['second contact', addSecondContact],
  ])(
    'goes to a new %s who becomes its only recipient while it is queued',
    async ([, addRecipient], { stack, owner, dispatcher }) => {
      await disableSms(owner);
      await disableSms(dispatcher);
      await createShipment(stack, { shipper: dispatcher });

      const phone = await addRecipient(stack, owner);

      expect(await collectSmsPhones(stack, 5)).toEqual([phone]);
    },
  );
});

test.for([
  ['is removed', removeMember],
  ['becomes finance', demoteMember],
])(
  "an owner with SMS off still gets her own order's alert after her last dispatcher %s",
  async ([, changeDispatcher], { stack, owner, dispatcher }) => {
    await disableSms(owner);
    await changeDispatcher(owner, dispatcher);

    await createAlertedShipment(stack, { shipper: owner });

    expect(await collectSmsPhones(stack, 5)).toEqual([owner.user.phone]);
  },
);

test("removing a finance member keeps the owner's SMS off", async ({ stack, owner }) => {
  const finance = await addColleague(stack, owner, 'finance');
  await disableSms(owner);

  await removeMember(owner, finance);

  expect(await owner.api.getAlertSettings()).toMatchObject({ smsEnabled: false });
});

test("the carrier's answer goes to the booker and to the colleague who proposed the change", async ({
  stack,
  owner,
  dispatcher,
}) => {
  const shipment = await createChangeableShipment(stack, { shipper: owner });
  const change = await proposeAddress({ ...shipment, shipper: dispatcher }, SUZHOU);

  await shipment.carrier.api.acceptAddressChange(change);

  expect(map(await listMessages(owner), 'type')).toEqual(['matched', 'address_accepted']);
  expect(map(await listMessages(dispatcher), 'type')).toEqual(['address_accepted']);
});

describe("a colleague's cancellation", () => {
  test('is reported only to the booker', async ({ stack, owner, dispatcher }) => {
    const { params } = await createMatchedShipment(stack, { shipper: dispatcher });

    await owner.api.cancelOrder({ params });
    await stack.server.worker.drain();

    expect(map(await listMessages(dispatcher), 'type')).toEqual(['matched', 'colleague_cancelled']);
    expect(await listMessages(owner)).toEqual([]);
  });

  test('is reported to nobody if the booker has left', async ({ stack, owner, dispatcher }) => {
    const { params } = await createMatchedShipment(stack, { shipper: dispatcher });
    await removeMember(owner, dispatcher);

    await owner.api.cancelOrder({ params });
    await stack.server.worker.drain();

    expect(await listMessages(owner)).toEqual([]);
  });
});

test('a removed member stops being the second contact', async ({ stack, owner, dispatcher }) => {
  await stack.advanceTime(MINUTE);
  await addSecondContact(stack, owner, dispatcher.user.phone);

  await removeMember(owner, dispatcher);

  expect(await owner.api.getAlertSettings()).toMatchObject({ secondContactPhone: null });
});

test('an incident that the booker has read sends no SMS', async ({ stack, dispatcher }) => {
  await createReleasedShipment(stack, { shipper: dispatcher });

  await markAllRead(dispatcher);

  expect(await collectSmsPhones(stack, 10)).toEqual([]);
});

test('an incident that only the owner has read is still sent to the booker', async ({
  stack,
  owner,
  dispatcher,
}) => {
  await createReleasedShipment(stack, { shipper: dispatcher });

  await markAllRead(owner);

  expect(await collectSmsPhones(stack, 10)).toEqual([dispatcher.user.phone]);
});

test("each member's inbox has her own messages, numbered without gaps", async ({
  stack,
  owner,
  dispatcher,
}) => {
  const finance = await addColleague(stack, owner, 'finance');

  await createAlertedShipment(stack, { shipper: dispatcher });

  expect(await listMessages(dispatcher)).toMatchObject([
    { seq: 1, type: 'matched' },
    { seq: 2, type: 'temperature_alert' },
  ]);
  expect(await listMessages(owner)).toMatchObject([{ seq: 1, type: 'temperature_alert' }]);
  expect(await listMessages(finance)).toEqual([]);
});

test("a socket gets only its member's messages", async ({ stack, owner, dispatcher }) => {
  const client = await connectLiveClient(stack, owner.token);

  await createAlertedShipment(stack, { shipper: dispatcher });

  await client.waitForEvent({ message: { type: 'temperature_alert' } });
  expect(map(filter(client.events, { type: 'message' }), 'message')).toEqual(
    await listMessages(owner),
  );
});

test("a member's toggle mutes only her own message", async ({ stack, owner, dispatcher }) => {
  await dispatcher.api.updateAlertSettings({ body: { temperatureEnabled: false } });

  await createAlertedShipment(stack, { shipper: dispatcher });

  expect((await listMessages(dispatcher)).at(-1).muted).toBe(true);
  expect((await listMessages(owner)).at(-1).muted).toBe(false);
});

test('a message that one member has read stays unread for another', async ({
  stack,
  owner,
  dispatcher,
}) => {
  await createAlertedShipment(stack, { shipper: dispatcher });

  await markAllRead(dispatcher);

  expect(await owner.api.getInboxSummary()).toEqual({ unreadCount: 1, lastSeq: 1 });
});

test("an acknowledgement marks the alert's message as read for every member", async ({
  stack,
  owner,
  dispatcher,
}) => {
  await acknowledgeAllAlerts(await createAlertedShipment(stack, { shipper: dispatcher }));

  expect(await owner.api.getInboxSummary()).toEqual({ unreadCount: 0, lastSeq: 1 });
});
