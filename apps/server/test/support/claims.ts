import { randomUUID } from 'node:crypto';

import {
  buildClaimTransfer,
  createOperationsClient,
  createUnloadedShipment,
  fileClaim,
} from '@coldchain/dev-server';

import { test } from './fixtures';

export const DECLARED_VALUE_FEN = 12_000_000;

/** The requests that act on `claim`. Each takes overrides of a valid body. */
export function createClaimClient(stack, { shipper: { api } }, claim) {
  const operations = createOperationsClient(stack);
  const params = { claimId: claim.id };
  const reason = 'Checked against the receipt';

  return {
    ...claim,
    params,
    get: () => api.getClaim({ params }),
    withdraw: () => api.withdrawClaim({ params }),
    answer: (body) =>
      api.answerClaim({
        params,
        body: { requestId: randomUUID(), text: 'Invoice attached', photoIds: [], ...body },
      }),
    ask: (body) =>
      operations.requestClaimInformation({
        params,
        body: { requestId: randomUUID(), reason, ...body },
      }),
    reject: (body) => operations.rejectClaim({ params, body: { reason, ...body } }),
    approve: (body) =>
      operations.approveClaim({
        params,
        body: { freightReductionFen: 30_001, compensationFen: 80_003, reason, ...body },
      }),
    transfer: (body) =>
      operations.recordClaimTransfer({
        params,
        body: { ...buildClaimTransfer(stack.clock.now()), ...body },
      }),
  };
}

/** `shipment` is insured, unloaded and unpaid. `claim` is its open claim for ¥1,000. */
export const claimTest = test.extend({
  shipment: async ({ stack }, use) =>
    use(await createUnloadedShipment(stack, { declaredValueFen: DECLARED_VALUE_FEN })),
  claim: async ({ stack, shipment }, use) =>
    use(createClaimClient(stack, shipment, await fileClaim(shipment))),
});
