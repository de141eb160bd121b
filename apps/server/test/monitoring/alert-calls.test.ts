import {
  addColleague,
  createShipmentInTransit,
  payShipment,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import map from 'lodash/map';
import times from 'lodash/times';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { PermanentError, UnknownOutcomeError } from '../../src';
import {
  acknowledgeAllAlerts,
  addSecondContact,
  advanceMinutes,
  createAlertedShipment,
  createSharedTruck,
  listAlertSms,
  listNotifications,
  reportOngoingExcursion,
} from '../support/alerts';
import { listAllRows } from '../support/database';
import { startStack, test as stackTest } from '../support/fixtures';
import { demoteMember, removeMember } from '../support/members';

const test = stackTest.extend({
  /** A finished trip whose SMS is due in five minutes. */
  async shipment({ stack }, use) {
    await use(await unloadShipment(await createAlertedShipment(stack)));
  },
  async placeCall({ stack }, use) {
    stack.server.http.log.level = 'silent';
    await use(vi.spyOn(stack.voiceCaller, 'placeCall'));
  },
});

const listCalledPhones = (stack) => map(stack.voiceCaller.calls, 'phone');
const disableSms = ({ shipper }) =>
  shipper.api.updateAlertSettings({ body: { smsEnabled: false } });

async function deleteAccount(shipment, stack) {
  await payShipment(stack, shipment);
  await shipment.shipper.api.deleteAccount();
}

async function listCallStatuses(shipment) {
  const notifications = await listNotifications(shipment);
  return notifications.filter(({ channel }) => channel === 'call').map(({ status }) => status);
}

test('the shipper is called ten minutes after her SMS, not before', async ({ stack, shipment }) => {
  await advanceMinutes(stack, 30, 9);
  expect(stack.voiceCaller.calls).toEqual([]);

  await advanceMinutes(stack, 1);
  expect(stack.voiceCaller.calls).toMatchObject([
    {
      phone: shipment.shipper.user.phone,
      params: { orderNumber: shipment.order.number, alertCount: '1' },
    },
  ]);
});

test.for([
  ['acknowledges', (shipment) => acknowledgeAllAlerts(shipment)],
  ['turns SMS off', disableSms],
  ['deletes her account', deleteAccount],
])('she is not called if she %s just before', async ([, preventCall], { stack, shipment }) => {
  await advanceMinutes(stack, 5, 9.9);

  await preventCall(shipment, stack);
  await advanceMinutes(stack, 1);

  expect(stack.voiceCaller.calls).toEqual([]);
});

test('she is called if she turns SMS on again after the call was due', async ({
  stack,
  shipment,
}) => {
  await advanceMinutes(stack, 5);
  await disableSms(shipment);
  await advanceMinutes(stack, 11);

  await shipment.shipper.api.updateAlertSettings({ body: { smsEnabled: true } });
  await stack.server.worker.drain();

  expect(listCalledPhones(stack)).toEqual([shipment.shipper.user.phone]);
});

test.for([new Error('Service down'), new PermanentError('Refused template')])(
  'she is called although her SMS was refused with %s',
  async (error, { stack, shipment, placeCall }) => {
    vi.spyOn(stack.smsSender, 'send').mockRejectedValue(error);

    await advanceMinutes(stack, 5, 5, 5);

    expect(map(placeCall.mock.calls, 0)).toEqual([shipment.shipper.user.phone]);
  },
);

test('a resent SMS does not postpone the call', async ({ stack, shipment }) => {
  vi.spyOn(stack.smsSender, 'getDeliveryStatus').mockResolvedValue('failed');

  await advanceMinutes(stack, 5, 1, 9);

  expect(listCalledPhones(stack)).toEqual([shipment.shipper.user.phone]);
});

test('a sensor alert causes no call', async ({ stack }) => {
  await createShipmentInTransit(stack);

  await advanceMinutes(stack, 61, 5, 10);

  expect(listAlertSms(stack)).toHaveLength(1);
  expect(stack.voiceCaller.calls).toEqual([]);
});

test('each recipient is called ten minutes after her own SMS', async ({ stack }) => {
  const owner = await signInShipper(stack);
  const contactPhone = await addSecondContact(stack, owner);
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  await createAlertedShipment(stack, { shipper: dispatcher });

  await advanceMinutes(stack, 5, 5, 5);
  expect(listCalledPhones(stack)).toEqual([dispatcher.user.phone]);

  await advanceMinutes(stack, 5);
  expect(listCalledPhones(stack).slice(1).sort()).toEqual([owner.user.phone, contactPhone].sort());
});

test.for([
  ['is removed', removeMember],
  ['becomes finance', demoteMember],
])('the owner is called in place of a booker who %s', async ([, changeBooker], { stack }) => {
  const owner = await signInShipper(stack);
  const dispatcher = await addColleague(stack, owner, 'dispatcher');
  await createAlertedShipment(stack, { shipper: dispatcher });
  await advanceMinutes(stack, 5);

  await changeBooker(owner, dispatcher);
  await advanceMinutes(stack, 0, 10);

  expect(listCalledPhones(stack)).toEqual([owner.user.phone]);
});

test('thirty orders of one truck share one call', async ({ stack }) => {
  const shipper = await signInShipper(stack);
  const shipments = await createSharedTruck(
    stack,
    times(30, () => shipper),
  );
  for (const shipment of shipments) await reportOngoingExcursion(stack, shipment);
  for (const shipment of shipments) {
    await shipment.carrier.api.recordDeparture({ params: shipment.params });
    await unloadShipment(shipment);
  }

  await advanceMinutes(stack, 5, 10, 1, 60);

  expect(stack.voiceCaller.calls).toMatchObject([{ params: { alertCount: '30' } }]);
});

describe('a call', () => {
  test('that was answered is not repeated', async ({ stack, shipment }) => {
    await advanceMinutes(stack, 5, 10, 1, 60, 60);

    expect(await listCallStatuses(shipment)).toEqual(['answered']);
  });

  test('that is not answered is repeated twice', async ({ stack, shipment }) => {
    stack.voiceCaller.isAnswering = false;

    await advanceMinutes(stack, 5, 10, 60, 60, 60, 60, 24 * 60);

    expect(await listCallStatuses(shipment)).toEqual(['unanswered', 'unanswered', 'unanswered']);
  });

  test('whose status cannot be queried is not repeated', async ({ stack, shipment, placeCall }) => {
    vi.spyOn(stack.voiceCaller, 'getCallStatus').mockRejectedValue(new Error('Service down'));

    await advanceMinutes(stack, 5, 10, 1, 60, 60);

    expect(placeCall).toHaveBeenCalledOnce();
    expect(await listCallStatuses(shipment)).toEqual(['accepted']);
  });

  test('whose reply was lost is repeated after five minutes, not before', async ({
    stack,
    shipment,
    placeCall,
  }) => {
    placeCall.mockRejectedValueOnce(new UnknownOutcomeError('No reply'));

    await advanceMinutes(stack, 5, 10, 4);
    expect(await listCallStatuses(shipment)).toEqual(['sending']);

    await advanceMinutes(stack, 1);
    expect(await listCallStatuses(shipment)).toEqual(['sending', 'accepted']);
  });

  test('whose reply was lost is not repeated if she then acknowledges', async ({
    stack,
    shipment,
    placeCall,
  }) => {
    placeCall.mockRejectedValueOnce(new UnknownOutcomeError('No reply'));
    await advanceMinutes(stack, 5, 10, 2);

    await acknowledgeAllAlerts(shipment);
    await advanceMinutes(stack, 60);

    expect(placeCall).toHaveBeenCalledOnce();
  });

  test('is placed after an outage that outlasts three attempts', async ({
    stack,
    shipment,
    placeCall,
  }) => {
    placeCall.mockRejectedValue(new Error('Service down'));
    await advanceMinutes(stack, 5, 10, 1, 4, 15);

    placeCall.mockRestore();
    await advanceMinutes(stack, 40);

    expect(await listCallStatuses(shipment)).toEqual(['failed', 'failed', 'failed', 'accepted']);
  });

  test('that is refused for good is listed as an abandoned job', async ({
    stack,
    shipment,
    placeCall,
    operations,
  }) => {
    placeCall.mockRejectedValue(new PermanentError('Refused template'));

    await advanceMinutes(stack, 5, 10, 60);

    expect((await operations.listAbandonedJobs({ query: {} })).items).toMatchObject([
      { kind: 'place-alert-call', subjectId: shipment.shipper.user.phone },
    ]);
  });
});

test("a deleted account's number is in no table after three days", async ({ stack, shipment }) => {
  await advanceMinutes(stack, 5, 10);

  await deleteAccount(shipment, stack);
  await advanceMinutes(stack, 3 * 24 * 60);

  expect(JSON.stringify(await listAllRows(stack))).not.toContain(shipment.shipper.user.phone);
});

test('a server without a VoiceCaller promises and lists no call', async () => {
  const stack = await startStack({ isVoiceDisabled: true });
  onTestFinished(stack.close);
  const shipment = await createAlertedShipment(stack);

  await advanceMinutes(stack, 5, 10);

  expect(await listCallStatuses(shipment)).toEqual([]);
  expect(await shipment.shipper.api.getAlertSettings()).toMatchObject({ hasVoiceCalls: false });
});
