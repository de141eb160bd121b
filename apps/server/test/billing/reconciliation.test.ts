import {
  adjustOrder,
  closeShipment,
  createOperationsClient,
  createShipmentInTransit,
  fileClaim,
  payShipment,
  proposeWeight,
  refundOrder,
  signInShipper,
  unloadShipment,
} from '@coldchain/dev-server';
import { sumPriceLines } from '@coldchain/domain';
import sumBy from 'lodash/sumBy';
import { expect } from 'vitest';

import { test } from '../support/fixtures';
import { REASON } from '../support/operations';

test('repriced, closed, adjusted and claimed orders total the same everywhere', async ({
  stack,
}) => {
  const operations = createOperationsClient(stack);
  const shipper = await signInShipper(stack);
  const { api } = shipper;

  const repriced = await createShipmentInTransit(stack, {
    shipper,
    serviceType: 'consolidated',
    weightKg: 1000,
    volumeM3: 2,
  });
  const { proposed } = await api.acceptWeightChange(await proposeWeight(repriced, 777));
  await unloadShipment(repriced);
  await adjustOrder(operations, { ...repriced.params, amountFen: 303 });
  await payShipment(stack, repriced);
  await refundOrder(operations, { ...repriced.params, amountFen: 101 });

  const closed = await createShipmentInTransit(stack, { shipper });
  await closeShipment(stack, closed, { outcome: 'delivered', chargeFen: 50_005 });
  await payShipment(stack, closed);
  await operations.approveClaim({
    params: { claimId: (await fileClaim(closed)).id },
    body: { freightReductionFen: 7007, compensationFen: 90_000, ...REASON },
  });

  await closeShipment(stack, await createShipmentInTransit(stack, { shipper }), {
    outcome: 'lost',
  });
  await stack.server.worker.drain();

  const netFen = sumPriceLines(proposed.priceLines) + 303 - 101 + 50_005 - 7007;
  const statement = await api.getStatementTotals({ params: { month: '2027-01' } });
  const entries = stack.paymentGateway.listEntries();
  expect(sumBy(entries, 'amountFen') - sumBy(entries, 'refundedFen')).toBe(netFen);
  expect(statement).toMatchObject({ orderCount: 3, netFen, uninvoicedFen: netFen });
  expect(sumPriceLines(statement.priceLines) + statement.adjustmentFen).toBe(netFen);
  expect(sumBy((await api.listOrders({ query: {} })).items, 'chargedFen')).toBe(netFen);
  expect(await api.listInvoiceableMonths()).toMatchObject([{ orderCount: 2, amountFen: netFen }]);
});
