import {
  confirmBankTransfer,
  createSettledShipment,
  createUnloadedShipment,
  recordManualRefund,
} from '@coldchain/dev-server';
import { expect } from 'vitest';

import { bankTransferTest, listManualRefunds, startTransfer } from '../support/bank-transfers';
import { expectErrorCode, getOutcome } from '../support/fixtures';
import { listMessageDetails } from '../support/messages';
import { adjustShipment } from '../support/payments';

const test = bankTransferTest.extend({
  shipment: async ({ stack }, use) => use(await createUnloadedShipment(stack)),
  /** For a reduction of `shipment`, which a bank transfer paid. */
  async refund({ stack, operations, shipment }, use) {
    await confirmBankTransfer(
      operations,
      await startTransfer({ ...shipment, orderIds: [shipment.order.id] }),
    );
    await adjustShipment(stack, shipment, -100);
    await stack.server.worker.drain();
    await use((await listManualRefunds(operations))[0]);
  },
});

test('a refund that is recorded twice counts once', async ({ operations, shipment, refund }) => {
  await recordManualRefund(operations, refund, { serialNumber: 'OUT1' });
  await recordManualRefund(operations, refund, { serialNumber: 'OUT1' });

  expect(await listManualRefunds(operations)).toEqual([]);
  expect(await listMessageDetails(shipment, 'refunded')).toMatchObject([
    { refund: { amountFen: 100, isManual: true } },
  ]);
});

test('a second transfer for one refund is refused', async ({ operations, refund }) => {
  await recordManualRefund(operations, refund);

  await expectErrorCode(recordManualRefund(operations, refund), 'conflict');
});

test('the account can be deleted only after its manual refund is sent', async ({
  operations,
  shipment,
  refund,
}) => {
  const { api } = shipment.shipper;
  await expectErrorCode(api.deleteAccount(), 'account_has_open_refunds');

  await recordManualRefund(operations, refund);

  expect(await getOutcome(api.deleteAccount())).toBe('ok');
});

test('another amount is refused', async ({ operations, refund }) => {
  await expectErrorCode(recordManualRefund(operations, refund, { amountFen: 1 }), 'conflict');
});

test('a refused refund that is made manual never reaches the gateway again', async ({
  stack,
  operations,
}) => {
  stack.server.http.log.level = 'silent';
  const shipment = await createSettledShipment(stack);
  const { params } = shipment;
  await stack.paymentGateway.setRefusingRefunds(true);
  await adjustShipment(stack, shipment, -100);
  await stack.server.worker.drain();
  await stack.paymentGateway.setRefusingRefunds(false);

  await operations.retryRefunds({ params, body: { isManual: true, reason: 'Account closed' } });
  await operations.retryRefunds({ params, body: { reason: 'Another attempt' } });
  await stack.server.worker.drain();
  await recordManualRefund(operations, (await listManualRefunds(operations))[0]);

  expect(stack.paymentGateway.listEntries()).toMatchObject([{ refundedFen: 0 }]);
  expect(await shipment.shipper.api.getLedger({ params })).toMatchObject({
    refundedFen: 100,
    refundDueFen: 0,
  });
});
