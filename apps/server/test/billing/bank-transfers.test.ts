import {
  BANK_REJECTION_REASON,
  cloneUnloadedOrder,
  confirmBankTransfer,
  createOperationsClient,
  createUnloadedShipment,
  DEV_SETTINGS,
  payShipment,
  rejectBankTransfer,
} from '@coldchain/dev-server';
import { addMs, DAY } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { findReferences } from '../../src/modules/billing/bank-transfers/references';
import {
  bankTransferTest as test,
  cancelTransfer,
  listManualRefunds,
  startTransfer,
} from '../support/bank-transfers';
import { startBatch } from '../support/batches';
import { expectErrorCode, isolatedTest } from '../support/fixtures';
import { listMessageDetails } from '../support/messages';
import { adjustShipment, listSettlementCounts } from '../support/payments';

const getBookingPause = async ({ shipper }) =>
  (await shipper.api.getAccountStanding()).bookingPause;

async function countAwaitingOrders({ shipper }) {
  const { items } = await shipper.api.listOrders({ query: {} });
  return items.filter((order) => order.bankTransferStartedAt).length;
}

test.for([
  ['yf 100-000-031', ['YF100000031']],
  ['ＹＦ１００００００３１', ['YF100000031']],
  ['YFlOOOOOO3I', ['YF100000031']],
  ['100000031', ['YF100000031']],
  ['运费YF100000031 1月 13800000000', ['YF100000031']],
  ['YF100000031、YF100000128', ['YF100000031', 'YF100000128']],
  ['YF10000003', []],
])('the remark "%s" has the references %j', ([remark, references]) => {
  expect(findReferences(remark)).toEqual(references);
});

test('bank transfer is refused without a bank account', async ({ stack, batch }) => {
  delete stack.server.context.settings.bankAccount;

  await expectErrorCode(startTransfer(batch), 'conflict');
});

describe('a pending transfer', () => {
  test("states the operator's account and a reference", async ({ batch, transfer }) => {
    expect(
      await batch.shipper.api.getPayment({ params: { paymentId: transfer.id } }),
    ).toMatchObject({
      payee: DEV_SETTINGS.bankAccount,
      providerRef: expect.stringMatching(/^YF\d{9}$/),
    });
  });

  test('is returned by a repeated request, also weeks later', async ({
    stack,
    batch,
    transfer,
  }) => {
    await stack.advanceTime(20 * DAY);

    expect(await startTransfer(batch)).toEqual(transfer);
  });

  test('loses only the order that is paid otherwise', async ({
    stack,
    operations,
    batch,
    transfer,
  }) => {
    const { order } = await payShipment(stack, batch.shipments[0]);

    expect(await countAwaitingOrders(batch)).toBe(2);
    expect((await operations.listBankTransfers({ query: {} })).items).toMatchObject([
      { id: transfer.id, dueFen: batch.totalFen - order.finalFen },
    ]);
  });

  test.for([
    [-100, 3],
    [100, 2],
  ])(
    'after an adjustment of %i fen has %i waiting orders',
    async ([amountFen, count], { stack, batch }) => {
      await startTransfer(batch);

      await adjustShipment(stack, batch.shipments[0], amountFen);

      expect(await countAwaitingOrders(batch)).toBe(count);
    },
  );

  test('does not request an order that a newer one requests', async ({ operations, batch }) => {
    const { id, finalFen } = batch.shipments[0].order;
    await startTransfer(batch);

    await startTransfer({ ...batch, orderIds: [id] });

    const { items } = await operations.listBankTransfers({ query: {} });
    expect(map(items, 'dueFen')).toEqual([batch.totalFen - finalFen, finalFen]);
  });

  test('releases its orders when it is cancelled, also twice', async ({ batch, transfer }) => {
    await cancelTransfer(batch, transfer);
    await cancelTransfer(batch, transfer);

    expect(await countAwaitingOrders(batch)).toBe(0);
  });

  test('sends one message when it is rejected twice', async ({ operations, batch, transfer }) => {
    await rejectBankTransfer(operations, transfer);
    await rejectBankTransfer(operations, transfer);

    expect(await listMessageDetails(batch, 'bank_transfer_rejected')).toMatchObject([
      { bankTransfer: { rejectionReason: BANK_REJECTION_REASON } },
    ]);
  });
});

describe('confirming', () => {
  test('twice at once settles each order once', async ({ operations, batch, transfer }) => {
    await Promise.all(
      ['ab 12', 'AB12'].map((serialNumber) =>
        confirmBankTransfer(operations, transfer, { serialNumber }),
      ),
    );

    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
    expect(await countAwaitingOrders(batch)).toBe(0);
    expect(await listMessageDetails(batch, 'bank_transfer_confirmed')).toMatchObject([
      { bankTransfer: { amountFen: batch.totalFen, refundFen: 0, dueFen: 0 } },
    ]);
  });

  test('a cancelled transfer settles its orders and closes the newer one', async ({
    operations,
    batch,
    transfer,
  }) => {
    await cancelTransfer(batch, transfer);
    await startTransfer(batch);
    const { items } = await operations.listBankTransfers({
      query: { reference: transfer.providerRef.toLowerCase() },
    });

    await confirmBankTransfer(operations, items[0]);

    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
    expect(await countAwaitingOrders(batch)).toBe(0);
    expect((await operations.listBankTransfers({ query: {} })).items).toEqual([]);
  });

  test('refunds an order that was paid otherwise', async ({
    stack,
    operations,
    batch,
    transfer,
  }) => {
    const { order } = await payShipment(stack, batch.shipments[1]);

    await confirmBankTransfer(operations, transfer, { serialNumber: 'IN1' });

    expect(await listSettlementCounts(batch)).toEqual([1, 1, 1]);
    expect(await listManualRefunds(operations)).toMatchObject([
      {
        orderId: order.id,
        amountFen: order.finalFen,
        reason: 'duplicate',
        paymentSerialNumber: 'IN1',
      },
    ]);
  });

  isolatedTest(
    'each of two transfers settles its own order, also at equal prices',
    async ({ stack }) => {
      const operations = createOperationsClient(stack);
      const { shipper, order } = await createUnloadedShipment(stack);
      await cloneUnloadedOrder(stack, order.id, 1);
      const orderIds = map(await shipper.api.listUnpaidOrders(), 'id');
      const transfers = [
        await startTransfer({ shipper, orderIds }),
        await startTransfer({ shipper, orderIds: [order.id] }),
      ];

      for (const transfer of transfers) {
        await confirmBankTransfer(operations, transfer, { amountFen: order.finalFen });
      }

      expect(await shipper.api.listUnpaidOrders()).toEqual([]);
      expect(await listManualRefunds(operations)).toEqual([]);
    },
  );

  test('the amount from before an increase leaves the increased order unpaid', async ({
    stack,
    operations,
    batch,
    transfer,
  }) => {
    await adjustShipment(stack, batch.shipments[0], 1);

    await confirmBankTransfer(operations, transfer);

    expect(await listSettlementCounts(batch)).toEqual([0, 1, 1]);
  });

  test('too much refunds the surplus', async ({ operations, transfer }) => {
    await confirmBankTransfer(operations, transfer, { amountFen: transfer.amountFen + 7 });

    expect(await listManualRefunds(operations)).toMatchObject([
      { amountFen: 7, reason: 'wrong_amount' },
    ]);
  });

  test('too little settles the oldest orders', async ({ operations, batch, transfer }) => {
    const { finalFen } = batch.shipments[2].order;

    await confirmBankTransfer(operations, transfer, { amountFen: transfer.amountFen - 1 });

    expect(await listSettlementCounts(batch)).toEqual([1, 1, 0]);
    expect(await listMessageDetails(batch, 'bank_transfer_confirmed')).toMatchObject([
      { bankTransfer: { refundFen: finalFen - 1, dueFen: finalFen } },
    ]);
  });

  test('money that is sent twice refunds the second in one payout', async ({
    operations,
    transfer,
  }) => {
    await confirmBankTransfer(operations, transfer, { serialNumber: 'IN1' });
    await confirmBankTransfer(operations, transfer, { serialNumber: 'IN2' });

    const { items } = await operations.listBankTransfers({
      query: { reference: transfer.providerRef },
    });
    expect(map(items, 'serialNumber')).toEqual(['IN1', 'IN2']);
    expect(await listManualRefunds(operations)).toMatchObject([
      { amountFen: transfer.amountFen, orderCount: 3 },
    ]);
  });

  test('an unverified other amount is refused', async ({ operations, transfer }) => {
    const overrides = {
      amountFen: Math.round(transfer.amountFen / 100),
      isDifferenceVerified: undefined,
    };

    await expectErrorCode(confirmBankTransfer(operations, transfer, overrides), 'conflict');
  });

  test("another transfer's serial number is refused", async ({ operations, batch, transfer }) => {
    await cancelTransfer(batch, transfer);
    await confirmBankTransfer(operations, await startTransfer(batch), { serialNumber: 'IN1' });

    await expectErrorCode(
      confirmBankTransfer(operations, transfer, { serialNumber: 'IN1' }),
      'conflict',
    );
  });

  test('a future time is refused', async ({ stack, operations, transfer }) => {
    const transferredAt = addMs(stack.clock.now(), DAY);

    await expectErrorCode(
      confirmBankTransfer(operations, transfer, { transferredAt }),
      'invalid_request',
    );
  });
});

describe('the grace period', () => {
  test('defers the first reminder to day 3', async ({ stack, batch }) => {
    await startTransfer(batch);

    await stack.advanceTime(3 * DAY - 1);
    expect(await listMessageDetails(batch, 'payment_reminder')).toHaveLength(0);

    await stack.advanceTime(1);
    expect(await listMessageDetails(batch, 'payment_reminder')).toHaveLength(1);
  });

  test('ends with a message when another checkout replaces the transfer', async ({
    stack,
    batch,
  }) => {
    await stack.advanceTime(6 * DAY);
    await startTransfer(batch);
    await stack.advanceTime(2 * DAY);

    await startBatch(batch);
    await stack.server.worker.drain();

    expect(await listMessageDetails(batch, 'booking_paused')).toHaveLength(1);
  });

  test('is not renewed by starting the transfer again', async ({ stack, batch }) => {
    await stack.advanceTime(6 * DAY);
    const transfer = await startTransfer(batch);
    await stack.advanceTime(2 * DAY);
    expect(await getBookingPause(batch)).toBeNull();

    await cancelTransfer(batch, transfer);
    await startTransfer(batch);

    expect(await getBookingPause(batch)).toMatchObject({ orderCount: 3 });
  });
});
