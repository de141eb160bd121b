import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';

import { addMs, allocateBankTransfer, DAY, getPauseTime } from '../../src';

const buildItems = (dueAmounts) =>
  dueAmounts.map((dueFen, index) => ({
    orderId: 'abc'[index],
    amountFen: (index + 1) * 100,
    dueFen,
  }));

const itemLists = fc
  .array(
    fc.record({
      amountFen: fc.integer({ min: 1, max: 20 }),
      dueFen: fc.nat(20),
      isPending: fc.boolean(),
    }),
    {
      minLength: 1,
    },
  )
  .map((items) => items.map((item, orderId) => ({ ...item, orderId })));
const amounts = fc.integer({ min: 1, max: 150 });

test.for([
  [
    'the exact amount',
    [100, 200, 300],
    600,
    'a settlement 100, b settlement 200, c settlement 300',
  ],
  ['too much', [100, 200, 300], 650, 'a settlement 100, b settlement 200, c settlement 350'],
  ['too little', [100, 200, 300], 599, 'a settlement 100, b settlement 200, c wrong_amount 299'],
  ['all but one order', [100, 200, 300], 400, 'a settlement 100, c settlement 300'],
  [
    'money for a settled order',
    [100, 0, 300],
    600,
    'a settlement 100, b duplicate 200, c settlement 300',
  ],
  [
    'money for a reduced order',
    [60, 200, 300],
    600,
    'a settlement 100, b settlement 200, c settlement 300',
  ],
  [
    'an increased price',
    [150, 200, 300],
    650,
    'a settlement 150, b settlement 200, c settlement 300',
  ],
])('allocates %s', ([, dueAmounts, paidFen, expected]) => {
  const allocations = allocateBankTransfer(buildItems(dueAmounts), paidFen);

  expect(allocations.map((allocation) => Object.values(allocation).join(' ')).join(', ')).toBe(
    expected,
  );
});

test('allocates every fen', () => {
  fc.assert(
    fc.property(itemLists, amounts, (items, paidFen) => {
      expect(sumBy(allocateBankTransfer(items, paidFen), 'amountFen')).toBe(paidFen);
    }),
  );
});

test('settles exactly the unpaid orders that their allocations cover', () => {
  fc.assert(
    fc.property(itemLists, amounts, (items, paidFen) => {
      for (const { orderId, kind, amountFen } of allocateBankTransfer(items, paidFen)) {
        const { dueFen } = items[orderId];
        expect(kind === 'settlement').toBe(dueFen > 0 && amountFen >= dueFen);
      }
    }),
  );
});

test.for([
  [1, 7],
  [6, 9],
  [7, 7],
])('a transfer that starts on day %i pauses booking on day %i', ([startDay, pauseDay]) => {
  const getDay = (day) => addMs('2027-01-08T02:00:00.000Z', day * DAY);
  const order = { chargedAt: getDay(0), bankTransferStartedAt: getDay(startDay) };

  expect(getPauseTime([order], { pauseAfterDays: 7 })).toBe(getDay(pauseDay));
});
