import { expect } from 'vitest';

import { claimTest } from '../../../apps/server/test/support/claims';
import { DEFAULT_PAYEE } from '../src';
import { createClaimsPanel } from '../src/control/panels/claims';

const test = claimTest.extend({
  pressButton({ stack, operations }, use) {
    const panel = createClaimsPanel({ stack, operationsApi: operations });

    return use(async (label) => {
      const [{ buttons }] = await panel.listRows();
      const { action, body } = buttons.find((button) => button.label === label);
      await panel.actions[action](body);
    });
  },
});

test.for([
  ['Ask for more', 'information_requested'],
  ['Reject claim', 'rejected'],
  ['Approve claim', 'approved'],
])('%s makes the claim %s', async ([label, state], { claim, pressButton }) => {
  await pressButton(label);

  expect((await claim.get()).state).toBe(state);
});

test("Pay compensation pays the shipper's account", async ({ shipment, claim, pressButton }) => {
  const payee = { ...DEFAULT_PAYEE, accountNumber: '12345678' };
  await claim.approve();
  await shipment.shipper.api.setClaimPayee({ params: claim.params, body: payee });

  await pressButton('Pay compensation');

  expect(await claim.get()).toMatchObject({ state: 'completed', payee });
});
