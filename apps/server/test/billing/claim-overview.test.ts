import { fileClaim, payShipment, uploadReceipt } from '@coldchain/dev-server';
import { expect } from 'vitest';

import { claimTest as test, createClaimClient } from '../support/claims';

const getCounts = async ({ shipper }) => (await shipper.api.getOrderOverview()).counts;
const listOrders = async ({ shipper }, query = {}) =>
  (await shipper.api.listOrders({ query })).items;

test.for([
  ['ask', 'information_requested'],
  ['approve', 'approved'],
  ['reject', 'rejected'],
  ['withdraw', null],
])(
  'after %s, the order list has the claimState %s',
  async ([step, claimState], { shipment, claim }) => {
    await claim[step]();

    expect(await listOrders(shipment)).toMatchObject([{ claimState }]);
  },
);

test('a paid order counts until its compensation is transferred', async ({
  stack,
  shipment,
  claim,
}) => {
  await payShipment(stack, shipment);
  await claim.approve();
  expect((await getCounts(shipment)).claims).toBe(1);

  await claim.transfer();

  expect((await getCounts(shipment)).claims).toBe(0);
});

test('a rejected claim does not hide an earlier one that awaits its transfer', async ({
  stack,
  shipment,
  claim,
}) => {
  await claim.approve();

  await createClaimClient(stack, shipment, await fileClaim(shipment)).reject();

  expect(await listOrders(shipment, { filter: 'claims' })).toMatchObject([
    { claimState: 'approved' },
  ]);
});

test('a claimed delivery exception counts only as a claim', async ({ shipment }) => {
  await uploadReceipt(shipment, { outcome: 'refused' });

  await fileClaim(shipment);

  expect(await getCounts(shipment)).toMatchObject({ deliveryExceptions: 0, claims: 1 });
});

test('an exception that follows a decided claim counts as unclaimed', async ({
  shipment,
  claim,
}) => {
  await claim.reject();

  await uploadReceipt(shipment, { outcome: 'refused' });

  expect((await getCounts(shipment)).deliveryExceptions).toBe(1);
});
