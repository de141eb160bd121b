import { DAY } from '@coldchain/domain';
import { expect } from 'vitest';

import { test } from '../../../apps/server/test/support/fixtures';
import { createOperationsClient, createSettledShipment, createUnloadedShipment } from '../src';
import { createLedgerPanel } from '../src/control/panels/ledger';
import { createOverduePanel } from '../src/control/panels/overdue';
import { pressButton } from './support/panels';

async function pressButtons(createPanel, stack, { carrier }, labels) {
  const operationsApi = createOperationsClient(stack);
  const panel = createPanel({ stack, operationsApi, carrierApi: carrier.api });

  for (const label of labels) {
    await pressButton(panel, label);
    await stack.server.worker.drain();
  }
}

test('buttons adjust an unpaid order', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);

  await pressButtons(createLedgerPanel, stack, shipment, [
    'Deduct ¥100.00',
    'Deduct ¥100.00',
    'Add ¥100.00',
  ]);

  expect((await shipment.shipper.api.getLedger(shipment)).dueFen).toBe(
    shipment.order.finalFen - 10_000,
  );
});

test('buttons fail a refund and retry it', async ({ stack }) => {
  stack.server.http.log.level = 'silent';
  const shipment = await createSettledShipment(stack);

  await pressButtons(createLedgerPanel, stack, shipment, [
    'Refuse refunds',
    'Refund ¥100.00',
    'Refuse refunds',
    'Retry refund of ¥100.00',
  ]);

  expect((await shipment.shipper.api.getLedger(shipment)).refundedFen).toBe(10_000);
});

test('a button exempts an account from the pause', async ({ stack }) => {
  const shipment = await createUnloadedShipment(stack);
  await stack.advanceTime(7 * DAY);

  await pressButtons(createOverduePanel, stack, shipment, ['No pause, higher limit']);

  expect((await shipment.shipper.api.getAccountStanding()).bookingPause).toBeNull();
});
