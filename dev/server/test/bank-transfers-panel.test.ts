import { formatYuan, MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { bankTransferTest, cancelTransfer } from '../../../apps/server/test/support/bank-transfers';
import { createMemoryStore } from '../src';
import { createBankTransfersPanel } from '../src/control/panels/bank-transfers';
import { pressButton } from './support/panels';

const test = bankTransferTest.extend({
  panel: ({ stack, operations }, use) =>
    use(createBankTransfersPanel({ stack, store: createMemoryStore(), operationsApi: operations })),
});

const getPayment = ({ shipper }, { id }) => shipper.api.getPayment({ params: { paymentId: id } });

test('simulated operations confirm a transfer after a minute', async ({
  stack,
  panel,
  batch,
  transfer,
}) => {
  await stack.advanceTime(MINUTE);

  await panel.runTick();

  expect((await getPayment(batch, transfer)).state).toBe('paid');
});

test('buttons receive too much for a cancelled transfer, and send the surplus back', async ({
  panel,
  batch,
  transfer,
}) => {
  await panel.listRows();
  await cancelTransfer(batch, transfer);

  await pressButton(panel, `Receive ${formatYuan(transfer.amountFen + 10_000)}`);
  await pressButton(panel, 'Send back ¥100.00');

  expect((await getPayment(batch, transfer)).refunds).toMatchObject([
    { amountFen: 10_000, state: 'succeeded' },
  ]);
});
