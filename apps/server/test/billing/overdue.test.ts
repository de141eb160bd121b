import { randomUUID } from 'node:crypto';

import {
  adjustOrder,
  bookOrder,
  buildOrderRequest,
  copyRows,
  createShipmentInTransit,
  createUnloadedShipment,
  fileClaim,
  payShipment,
  signInShipper,
} from '@coldchain/dev-server';
import { addMs, DAY, DEFAULT_CONFIG, getElapsedMs } from '@coldchain/domain';
import map from 'lodash/map';
import { describe, expect } from 'vitest';

import { queryRows } from '../support/database';
import { expectErrorCode, getOutcome, START_TIME } from '../support/fixtures';
import { adjustShipment, paymentTest } from '../support/payments';
import { getReleasedShipment, upgradeTest } from '../support/released-database';

const test = paymentTest.extend({
  shipper: ({ shipment }, use) => use(shipment.shipper),
  setExceptions: ({ operations, shipper }, use) =>
    use((exceptions, accountId = shipper.user.id) =>
      operations.setTermExceptions({
        params: { accountId },
        body: { exceptions, reason: 'Contract' },
      }),
    ),
});

async function listReminders({ api }) {
  const messages = await api.listMessagesAfter({ query: { afterSeq: 0 } });
  return messages
    .filter(({ details }) => details.overdue)
    .map(({ type, orderId, createdAt, details }) => ({
      type,
      orderId,
      day: getElapsedMs(START_TIME, createdAt) / DAY,
      ...details.overdue,
    }));
}

async function advanceDays(stack, dayCount) {
  for (let step = 0; step < 2 * dayCount; step += 1) await stack.advanceTime(DAY / 2);
}

describe('reminders', () => {
  test('go out after one, three and seven days', async ({ stack, shipment, shipper }) => {
    await advanceDays(stack, 10);

    const { id: orderId, finalFen: amountFen } = shipment.order;
    const fields = { orderId, amountFen, orderCount: 1, pausesAt: addMs(START_TIME, 7 * DAY) };
    expect(await listReminders(shipper)).toEqual([
      { ...fields, day: 1, type: 'payment_reminder' },
      { ...fields, day: 3, type: 'payment_reminder' },
      { ...fields, day: 7, type: 'booking_paused' },
    ]);
  });

  test('cover 300 orders with one message', async ({ stack, shipment, shipper }) => {
    const { id, finalFen } = shipment.order;
    await copyRows(
      stack,
      { table: 'orders', predicate: `id = '${id}'`, copyCount: 299 },
      { id: 'gen_random_uuid()', request_id: 'gen_random_uuid()' },
    );

    await advanceDays(stack, 2);

    expect(await listReminders(shipper)).toMatchObject([
      { orderCount: 300, amountFen: 300 * finalFen },
    ]);
  });

  test('state the adjusted amount', async ({ stack, operations, shipment, shipper }) => {
    const { dueFen } = await adjustOrder(operations, { ...shipment.params, amountFen: -501 });

    await advanceDays(stack, 1);

    expect(await listReminders(shipper)).toMatchObject([{ amountFen: dueFen }]);
  });

  test('stop with the payment', async ({ stack, shipment, shipper }) => {
    await advanceDays(stack, 1);
    await payShipment(stack, shipment);

    await advanceDays(stack, 7);

    expect(map(await listReminders(shipper), 'day')).toEqual([1]);
    expect(await queryRows(stack, "select from jobs where kind = 'send-payment-reminder'")).toEqual(
      [],
    );
  });

  test('follow the config', async ({ stack, operations, shipper }) => {
    const accountTerms = { ...DEFAULT_CONFIG.accountTerms, reminderDays: [2], pauseAfterDays: 4 };
    await operations.setConfigOverride({ body: { accountTerms } });

    await advanceDays(stack, 8);

    expect(map(await listReminders(shipper), 'day')).toEqual([2, 4]);
  });

  test("follow the account's exceptions", async ({ stack, shipper, setExceptions }) => {
    await setExceptions({ reminderDays: [5], pauseAfterDays: null });

    await advanceDays(stack, 8);

    expect(await listReminders(shipper)).toMatchObject([{ day: 5, pausesAt: null }]);
  });

  test('count from the decision on a claim', async ({ stack, operations, shipment, shipper }) => {
    const { id: claimId } = await fileClaim(shipment);
    await advanceDays(stack, 8.5);

    await operations.rejectClaim({ params: { claimId }, body: { reason: 'In range throughout' } });
    await advanceDays(stack, 7);

    expect(await listReminders(shipper)).toMatchObject([
      { day: 9.5, type: 'payment_reminder' },
      { day: 11.5, type: 'payment_reminder' },
      { day: 15.5, type: 'booking_paused' },
    ]);
  });
});

test('booking is allowed until the seventh day ends', async ({ stack, shipper }) => {
  await stack.advanceTime(7 * DAY - 1);

  expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
});

test('the days count from the report of a backdated unloading', async ({ stack }) => {
  const { shipper, carrier, params } = await createShipmentInTransit(stack);
  await stack.advanceTime(DAY);
  await carrier.api.recordUnloading({
    params: { ...params, seq: 1 },
    body: { at: addMs(START_TIME, DAY / 4) },
  });

  await stack.advanceTime(6.5 * DAY);

  expect((await shipper.api.getAccountStanding()).bookingPause).toBeNull();
});

test('a repeated requestId returns its order during a pause', async ({ stack, shipper }) => {
  const body = await buildOrderRequest(stack, shipper);
  const { id } = await shipper.api.bookOrder({ body });

  await stack.advanceTime(7 * DAY);

  expect(await shipper.api.bookOrder({ body })).toMatchObject({ id });
});

test.for([
  ['a payment', payShipment],
  ['a waiver', (stack, shipment) => adjustShipment(stack, shipment, -shipment.order.finalFen)],
])(
  'a pause that starts within a day after %s ended another is announced',
  async ([, settleShipment], { stack, shipment, shipper }) => {
    await advanceDays(stack, 0.5);
    await createUnloadedShipment(stack, { shipper });
    await advanceDays(stack, 6.5);

    await settleShipment(stack, shipment);
    await stack.server.worker.drain();
    await advanceDays(stack, 0.5);

    expect((await listReminders(shipper)).slice(-2)).toMatchObject([
      { day: 7, type: 'booking_paused' },
      { day: 7.5, type: 'booking_paused' },
    ]);
  },
);

describe('a pause', () => {
  test.beforeEach(({ stack, shipment }) =>
    stack.clock.setTime(addMs(shipment.order.unloadedAt, 7 * DAY)),
  );

  test('refuses a booking with the overdue amount', async ({ stack, shipment, shipper }) => {
    await expect(bookOrder(stack, shipper)).rejects.toMatchObject({
      code: 'booking_paused',
      details: { overdueFen: shipment.order.finalFen },
    });
  });

  test('is visible to operations', async ({ operations, shipment, shipper }) => {
    const params = { accountId: shipper.user.id };

    expect(await operations.getAccountStandingForOperations({ params })).toMatchObject({
      bookingPause: { orderCount: 1, oldestOrder: { id: shipment.order.id } },
    });
  });

  test('does not affect another account', async ({ stack }) => {
    expect(await getOutcome(bookOrder(stack, await signInShipper(stack)))).toBe('ok');
  });

  test('ends with the payment', async ({ stack, shipment, shipper }) => {
    await payShipment(stack, shipment);

    expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
  });

  test('ends with a claim', async ({ stack, shipment, shipper }) => {
    await fileClaim(shipment);

    expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
  });

  test('resumes when the claim is withdrawn', async ({ stack, shipment, shipper }) => {
    const { id: claimId } = await fileClaim(shipment);

    await shipper.api.withdrawClaim({ params: { claimId } });

    await expectErrorCode(bookOrder(stack, shipper), 'booking_paused');
  });

  test.for([{ pauseAfterDays: 30 }, { pauseAfterDays: null }])(
    'ends with the exception %j',
    async (exceptions, { stack, shipper, setExceptions }) => {
      await setExceptions(exceptions);

      expect(await getOutcome(bookOrder(stack, shipper))).toBe('ok');
    },
  );

  test('is announced again if a later order causes another', async ({
    stack,
    shipment,
    shipper,
  }) => {
    await stack.server.worker.drain();
    await payShipment(stack, shipment);
    await createUnloadedShipment(stack, { shipper });

    await advanceDays(stack, 7);

    expect((await listReminders(shipper)).at(-1)).toMatchObject({
      day: 14,
      type: 'booking_paused',
    });
  });
});

describe('exceptions', () => {
  test('are listed as they were last set', async ({ operations, shipper, setExceptions }) => {
    await setExceptions({ reminderDays: [] });
    await setExceptions({ pauseAfterDays: 30 });

    expect((await operations.listTermExceptions({ query: {} })).items).toEqual([
      { accountId: shipper.user.id, exceptions: { pauseAfterDays: 30 } },
    ]);
  });

  test('are removed by an empty object', async ({ operations, setExceptions }) => {
    await setExceptions({ pauseAfterDays: 30 });

    expect((await setExceptions({})).terms).toEqual(DEFAULT_CONFIG.accountTerms);
    expect((await operations.listTermExceptions({ query: {} })).items).toEqual([]);
  });

  test('need an account', async ({ setExceptions }) => {
    await expectErrorCode(setExceptions({ pauseAfterDays: 30 }, randomUUID()), 'not_found');
  });
});

upgradeTest('the two orders that the release left unpaid get one message', async ({ stack }) => {
  const { shipper, order } = await getReleasedShipment(stack, 'paying');

  await stack.advanceTime(21 * DAY);

  expect(await listReminders(shipper)).toMatchObject([
    { type: 'booking_paused', orderCount: 2, amountFen: 2 * order.finalFen },
  ]);
});
