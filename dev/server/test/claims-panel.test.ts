import { expect } from 'vitest';

import { claimTest } from '../../../apps/server/test/support/claims';
import { DEFAULT_PAYEE } from '../src';
import { createClaimsPanel } from '../src/control/panels/claims';
import { pressButton } from './support/panels';

const test = claimTest.extend({
  panel: ({ stack, operations }, use) =>
    use(createClaimsPanel({ stack, operationsApi: operations })),
});

test.for([
  ['Ask for more', 'information_requested'],
  ['Reject claim', 'rejected'],
  ['Approve claim', 'approved'],
])('%s makes the claim %s', async ([label, state], { claim, panel }) => {
  await pressButton(panel, label);

  expect((await claim.get()).state).toBe(state);
});

test("Pay compensation pays the shipper's account", async ({ shipment, claim, panel }) => {
  const payee = { ...DEFAULT_PAYEE, accountNumber: '12345678' };
  await claim.approve();
  await shipment.shipper.api.setClaimPayee({ params: claim.params, body: payee });

  await pressButton(panel, 'Pay compensation');

  expect(await claim.get()).toMatchObject({ state: 'completed', payee });
});
