import { MINUTE } from '@coldchain/domain';
import { expect } from 'vitest';

import { bankTransferTest, cancelTransfer } from '../../../apps/server/test/support/bank-transfers';
import { createMemoryStore } from '../src';
import { createBankTransfersPanel } from '../src/control/panels/bank-transfers';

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
  const pressButton = ({ action, body }) => panel.actions[action](body);
  await panel.listRows();
  await cancelTransfer(batch, transfer);

  await pressButton((await panel.listRows())[1].buttons[1]);
  await pressButton((await panel.listRows())[2].buttons[0]);

  expect((await getPayment(batch, transfer)).refunds).toMatchObject([
    { amountFen: 10_000, state: 'succeeded' },
  ]);
});
