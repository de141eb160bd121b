import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import { invoiceTest } from '../../../apps/server/test/support/invoices';
import {
  buildAddress,
  CITY_CODES,
  createOperationsClient,
  createSettledShipment,
  createShipmentInTransit,
  requestInvoice,
} from '../src';
import { SimulatedOperations } from '../src/fleet/simulated-operations';
import { setNextReceipt } from '../src/fleet/simulated-receipts';
import { completePhase } from '../src/fleet/simulated-trip';
import { createMemoryStore } from '../src/state-store';

test('the simulated carrier signs the chosen receipt once, and then intact ones', async ({
  stack,
}) => {
  const stops = [
    buildAddress(CITY_CODES.suzhou),
    buildAddress(CITY_CODES.nanjing, { text: `<A&B> ${'库'.repeat(60)}` }),
  ];
  const { shipper, carrier, params } = await createShipmentInTransit(stack, { stops });
  const simulated = { trip: await carrier.api.getTrip({ params }), elapsedTicks: 0 };
  const store = createMemoryStore();
  await setNextReceipt(store, 'short');

  while (simulated.trip.status === 'in_transit') await completePhase(carrier.api, simulated, store);

  expect(await shipper.api.listReceipts({ params })).toMatchObject([
    { stopSeq: 1, outcome: 'short', pieces: 40 },
    { stopSeq: 2, outcome: 'intact' },
  ]);
});

test.for([
  { isRejectingInvoices: false, expectedState: 'issued' },
  { isRejectingInvoices: true, expectedState: 'rejected' },
])(
  'with isRejectingInvoices $isRejectingInvoices, a request becomes $expectedState',
  async ({ isRejectingInvoices, expectedState }, { stack }) => {
    const { shipper, order } = await createSettledShipment(stack);
    const params = { invoiceId: (await requestInvoice(shipper, [order.id])).id };
    const operations = new SimulatedOperations(
      createOperationsClient(stack),
      stack.clock,
      createMemoryStore(),
    );
    await operations.setRejectingInvoices(isRejectingInvoices);

    await stack.advanceTime(MINUTE);
    await operations.runTick();

    expect((await shipper.api.getInvoice({ params })).state).toBe(expectedState);
  },
);

invoiceTest.for([
  { isRejectingInvoices: false, expectedState: 'confirmed' },
  { isRejectingInvoices: true, expectedState: 'refused' },
])(
  'with isRejectingInvoices $isRejectingInvoices, a reversal is $expectedState',
  async ({ isRejectingInvoices, expectedState }, { stack, invoice }) => {
    const operations = new SimulatedOperations(
      invoice.operations,
      stack.clock,
      createMemoryStore(),
    );
    await operations.setRejectingInvoices(isRejectingInvoices);
    await invoice.issueInvoice();
    await invoice.requestReversal();

    await stack.advanceTime(MINUTE);
    await operations.runTick();

    expect((await invoice.getInvoice()).reversalState).toBe(expectedState);
  },
);
