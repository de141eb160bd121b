import {
  bookOrder,
  createMatchedShipment,
  createOperationsClient,
  createShipmentInTransit,
  createUnloadedShipment,
  fileClaim,
  reportReadings,
  signInShipper,
  transferToSpareVehicle,
  unloadShipment,
} from '@coldchain/dev-server';
import {
  DAY,
  DEFAULT_CONFIG,
  HANDLING_DURATION,
  HOUR,
  isDeliveryOverdue,
  MINUTE,
  SECOND,
} from '@coldchain/domain';
import map from 'lodash/map';
import pickBy from 'lodash/pickBy';
import { describe, expect } from 'vitest';

import { startTransfer } from '../support/bank-transfers';
import { test } from '../support/fixtures';
import { listAllItems, REASON } from '../support/operations';

/** Omits the empty queues. */
const countOrders = async (stack) =>
  pickBy(await createOperationsClient(stack).countQueuedOrders());

test('a queue lists its orders oldest first', async ({ stack }) => {
  const first = await bookOrder(stack, await signInShipper(stack));
  const second = await bookOrder(stack, await signInShipper(stack));
  await stack.advanceTime(2 * HOUR);
  await bookOrder(stack, await signInShipper(stack));

  const orders = await listAllItems(createOperationsClient(stack).listOrdersForOperations, {
    queue: 'unmatched',
    limit: 1,
  });

  expect(map(orders, 'id')).toEqual([first.id, second.id]);
});

test('a pickup is late from 30 minutes after its window until it happens', async ({ stack }) => {
  const { carrier, params } = await createMatchedShipment(stack);

  await stack.advanceTime(8 * HOUR + 29 * MINUTE);
  expect(await countOrders(stack)).toEqual({});
  await stack.advanceTime(MINUTE);
  expect(await countOrders(stack)).toEqual({ latePickup: 1 });
  await carrier.api.recordPickup({ params });
  expect(await countOrders(stack)).toEqual({});
});

describe('an order is silent', () => {
  test('after an hour without any reading, until it is unloaded', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);

    await stack.advanceTime(HOUR);
    expect(await countOrders(stack)).toEqual({ silent: 1 });
    await unloadShipment(shipment);
    expect(await countOrders(stack)).toEqual({});
  });

  test('until the vehicle that it was transferred to reports', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(stack, shipment, [[0, -20, 'old']]);
    await stack.advanceTime(HOUR);

    await transferToSpareVehicle(shipment);
    expect(await countOrders(stack)).toEqual({ silent: 1 });
    await reportReadings(stack, shipment, [[61, -21, 'new']]);
    expect(await countOrders(stack)).toEqual({});
  });

  test('until its last silent sensor reports again', async ({ stack }) => {
    const shipment = await createShipmentInTransit(stack);
    await reportReadings(stack, shipment, [
      [0, -20, 'front'],
      [0, -20, 'rear'],
    ]);
    await stack.advanceTime(HOUR);

    await reportReadings(stack, shipment, [[61, -21, 'front']]);
    expect(await countOrders(stack)).toEqual({ silent: 1 });
    await reportReadings(stack, shipment, [[62, -21, 'rear']]);
    expect(await countOrders(stack)).toEqual({});
  });
});

test("a delivery is overdue from the same millisecond as by the claims' rule", async ({
  stack,
}) => {
  const { order } = await createShipmentInTransit(stack);
  const { claims } = DEFAULT_CONFIG;
  const compareRules = async () => [
    isDeliveryOverdue(order, claims, stack.clock.now()),
    'overdueDelivery' in (await countOrders(stack)),
  ];

  await stack.advanceTime(
    order.durationSec * SECOND + HANDLING_DURATION + claims.overdueHours * HOUR - 1,
  );
  expect(await compareRules()).toEqual([false, false]);
  await stack.advanceTime(1);
  expect(await compareRules()).toEqual([true, true]);
});

describe('a payment', () => {
  async function createUnpaidShipment(stack, exceptions) {
    const { shipper } = await createUnloadedShipment(stack);
    await createOperationsClient(stack).setTermExceptions({
      params: { accountId: shipper.user.id },
      body: { exceptions, ...REASON },
    });
  }

  test.for([
    [1, {}],
    [5, { reminderDays: [30, 5] }],
    [7, { reminderDays: [] }],
  ])(
    'is overdue after %i days with the exceptions %j',
    async ([dayCount, exceptions], { stack }) => {
      await createUnpaidShipment(stack, exceptions);

      await stack.advanceTime(dayCount * DAY - 1);
      expect(await countOrders(stack)).toEqual({});
      await stack.advanceTime(1);
      expect(await countOrders(stack)).toEqual({ overduePayment: 1 });
    },
  );

  test('is never overdue without reminders and a pause', async ({ stack }) => {
    await createUnpaidShipment(stack, { reminderDays: [], pauseAfterDays: null });

    await stack.advanceTime(80 * DAY);

    expect(await countOrders(stack)).toEqual({});
  });

  test('is not overdue during the grace period of a bank transfer', async ({ stack }) => {
    const { shipper, order } = await createUnloadedShipment(stack);
    await startTransfer({ shipper, orderIds: [order.id] });

    await stack.advanceTime(3 * DAY - 1);
    expect(await countOrders(stack)).toEqual({});
    await stack.advanceTime(1);
    expect(await countOrders(stack)).toEqual({ overduePayment: 1 });
  });

  test('is overdue from a day after the decision on its claim', async ({ stack }) => {
    const { id: claimId } = await fileClaim(await createUnloadedShipment(stack));
    await stack.advanceTime(2 * DAY);
    await createOperationsClient(stack).rejectClaim({ params: { claimId }, body: REASON });

    await stack.advanceTime(DAY - 1);
    expect(await countOrders(stack)).toEqual({});
    await stack.advanceTime(1);
    expect(await countOrders(stack)).toEqual({ overduePayment: 1 });
  });

  test('is not overdue while its order has an open claim', async ({ stack }) => {
    const shipment = await createUnloadedShipment(stack);
    const claim = await fileClaim(shipment);

    await stack.advanceTime(2 * DAY);
    expect(await countOrders(stack)).toEqual({ claims: 1 });
    await shipment.shipper.api.withdrawClaim({ params: { claimId: claim.id } });
    expect(await countOrders(stack)).toEqual({ overduePayment: 1 });
  });
});
