import { randomUUID } from 'node:crypto';

import { DEFAULT_PAYEE, payShipment, uploadClaimPhoto } from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import map from 'lodash/map';
import times from 'lodash/times';
import { describe, expect } from 'vitest';

import { claimTest as test } from '../support/claims';
import { queryRows } from '../support/database';
import { countOutcomes, expectErrorCode } from '../support/fixtures';
import { listMessages } from '../support/messages';

async function listNotifiedStates({ shipper }) {
  const messages = await listMessages(shipper);
  return messages.flatMap(({ details }) => details.claim?.state ?? []);
}

test('each step is in the history', async ({ shipment, claim }) => {
  const photoIds = [await uploadClaimPhoto(shipment)];

  await claim.ask({ reason: 'Send the invoice' });
  await claim.answer({ text: 'Page 1\nPage 2', photoIds });
  await claim.approve();
  await claim.transfer();

  expect((await claim.get()).events).toMatchObject([
    { type: 'filed' },
    { type: 'information_requested', text: 'Send the invoice' },
    { type: 'answered', text: 'Page 1\nPage 2', photoIds },
    { type: 'approved' },
    { type: 'transferred' },
  ]);
});

test('each step of operations notifies once, also if it is repeated', async ({
  shipment,
  claim,
}) => {
  const question = { requestId: randomUUID() };

  for (const sendStep of [() => claim.ask(question), claim.approve, claim.transfer]) {
    await Promise.all([sendStep(), sendStep()]);
  }

  expect(await listNotifiedStates(shipment)).toEqual([
    'information_requested',
    'approved',
    'completed',
  ]);
});

test.for(['reject', 'withdraw', 'approve'])(
  'a repeat of %s changes nothing',
  async (step, { claim }) => {
    const reply = await claim[step]();

    expect(await claim[step]()).toEqual(reply);
  },
);

test('a question that is repeated after its answer is not asked again', async ({ claim }) => {
  const question = { requestId: randomUUID() };
  await claim.ask(question);
  await claim.answer();

  expect((await claim.ask(question)).state).toBe('submitted');
});

test.for([
  ['withdraw', 'approve'],
  ['reject', 'answer'],
  ['approve', 'withdraw'],
  ['approve', 'reject'],
  ['ask', 'transfer'],
])('after %s, %s is a conflict', async ([firstStep, secondStep], { claim }) => {
  await claim[firstStep]();

  await expectErrorCode(claim[secondStep](), 'conflict');
});

test('a second approval with another amount is a conflict', async ({ claim }) => {
  await claim.approve({ compensationFen: 500 });

  await expectErrorCode(claim.approve({ compensationFen: 600 }), 'conflict');
});

test.for([
  [{ compensationFen: 100_001 }, 'claim_too_large'],
  [{ compensationFen: 0, freightReductionFen: 0 }, 'invalid_request'],
  [{ freightReductionFen: 100_000_000 }, 'conflict'],
])('an approval with %o is %s, and leaves the claim open', async ([body, code], { claim }) => {
  await expectErrorCode(claim.approve(body), code);

  expect((await claim.get()).state).toBe('submitted');
});

test('an approval without compensation completes the claim', async ({ claim }) => {
  expect((await claim.approve({ compensationFen: 0 })).state).toBe('completed');
});

test.for([-DAY, DAY])('a transfer dated %s ms from now is refused', async (offsetMs, { claim }) => {
  await claim.approve();

  const request = claim.transfer({ transferredAt: addMs(claim.createdAt, offsetMs) });

  await expectErrorCode(request, 'invalid_request');
});

test('an answer can be a photo alone', async ({ shipment, claim }) => {
  const photoIds = [await uploadClaimPhoto(shipment)];

  const { events } = await claim.answer({ text: ' ', photoIds });

  expect(events.at(-1)).toMatchObject({ text: null, photoIds });
});

test('an empty answer is refused', async ({ claim }) => {
  await expectErrorCode(claim.answer({ text: '' }), 'invalid_request');
});

test('a question allows an answer beyond the ten unrequested ones', async ({ claim }) => {
  await claim.ask();

  expect(await countOutcomes(times(12, () => claim.answer()))).toEqual({
    ok: 11,
    limit_reached: 1,
  });
});

test('operations list an approved claim with its payee', async ({
  shipment,
  claim,
  operations,
}) => {
  await claim.approve();
  const body = { ...DEFAULT_PAYEE, accountNumber: '１０００ 0000-0000 1234' };

  await shipment.shipper.api.setClaimPayee({ params: claim.params, body });

  const { items } = await operations.listClaimsForOperations({ query: { state: 'approved' } });
  expect(map(items, 'payee')).toEqual([DEFAULT_PAYEE]);
});

test('the payee cannot change after the transfer', async ({ shipment, claim }) => {
  await claim.approve();
  await claim.transfer();

  const request = shipment.shipper.api.setClaimPayee({ params: claim.params, body: DEFAULT_PAYEE });

  await expectErrorCode(request, 'conflict');
});

describe('account deletion', () => {
  test.for(['get', 'ask', 'approve'])(
    'is refused after %s',
    async (step, { stack, shipment, claim }) => {
      await payShipment(stack, shipment);
      await claim[step]();

      await expectErrorCode(shipment.shipper.api.deleteAccount(), 'account_has_open_claims');
    },
  );

  test('erases all but the amounts and steps', async ({ stack, shipment, claim, operations }) => {
    const { params } = claim;
    await payShipment(stack, shipment);
    await claim.answer({ photoIds: [await uploadClaimPhoto(shipment)] });
    await claim.approve({ compensationFen: 500 });
    await claim.transfer();
    await stack.server.worker.drain();

    await shipment.shipper.api.deleteAccount();

    expect(await operations.getClaimForOperations({ params })).toMatchObject({
      compensationFen: 500,
      payee: null,
      events: times(4, () => ({ text: null, photoIds: [] })),
    });
    expect(await queryRows(stack, 'select id from claim_photos')).toEqual([]);
    await expectErrorCode(operations.getClaimReportForOperations({ params }), 'not_found');
  });
});
