import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';

import {
  addMs,
  allocatePayment,
  computeNextPollTime,
  DAY,
  findPaymentFailure,
  getPaymentResult,
  HOUR,
  MINUTE,
} from '../../src';

const CREATED_AT = '2027-01-08T02:00:00.000Z';
const EXPIRES_AT = addMs(CREATED_AT, 30 * MINUTE);
const NEW_PAYMENT = {
  state: 'created',
  failure: null,
  paidFen: null,
  createdAt: CREATED_AT,
  expiresAt: EXPIRES_AT,
};

const amounts = fc.integer({ min: 1, max: 1000 });
const itemLists = fc.array(
  fc.record({ orderId: fc.uuid(), amountFen: amounts, dueFen: fc.nat(1000) }),
  { minLength: 1 },
);

test('every collected fen is allocated, in positive amounts', () => {
  fc.assert(
    fc.property(itemLists, fc.option(fc.nat(20_000)), (items, otherTotalFen) => {
      const paidFen = otherTotalFen ?? sumBy(items, 'amountFen');

      const allocations = allocatePayment(items, paidFen);

      expect(sumBy(allocations, 'amountFen')).toBe(paidFen);
      expect(allocations.filter(({ amountFen }) => amountFen <= 0)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('any total but the requested one settles nothing', () => {
  fc.assert(
    fc.property(itemLists, fc.nat(20_000), (items, paidFen) => {
      fc.pre(paidFen !== sumBy(items, 'amountFen'));

      expect(getPaymentResult(allocatePayment(items, paidFen)).failure).toBe('wrong_amount');
    }),
  );
});

test.each([
  [100, 'settlement'],
  [99, 'settlement'],
  [101, 'wrong_amount'],
  [0, 'duplicate'],
])('100 fen for an order with %i fen due is a %s', (dueFen, kind) => {
  expect(allocatePayment([{ orderId: '1', amountFen: 100, dueFen }], 100)).toMatchObject([
    { kind },
  ]);
});

test.each([
  [['duplicate', 'settlement'], null],
  [['duplicate', 'duplicate'], 'duplicate'],
  [['duplicate', 'wrong_amount'], 'wrong_amount'],
])('a payment with the allocations %j has the failure %s', (kinds, failure) => {
  expect(getPaymentResult(kinds.map((kind) => ({ kind }))).failure).toBe(failure);
});

test.each([
  ['created', 'pending', CREATED_AT, null],
  ['created', 'pending', EXPIRES_AT, 'expired'],
  ['created', 'declined', CREATED_AT, 'declined'],
  ['refunded', 'declined', EXPIRES_AT, null],
])('a %s payment that is %s at %s gets the failure %s', (state, gatewayState, now, failure) => {
  expect(findPaymentFailure({ ...NEW_PAYMENT, state }, gatewayState, now)).toBe(failure);
});

test('an uncollected payment is polled at least hourly until a day after it expires', () => {
  fc.assert(
    fc.property(fc.nat(DAY + 30 * MINUTE), (ageMs) => {
      const now = addMs(CREATED_AT, ageMs);

      expect(computeNextPollTime(NEW_PAYMENT, now)).toSatisfy(
        (pollAt) => pollAt > now && pollAt <= addMs(now, HOUR),
      );
    }),
  );
});
