import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addMs,
  computeClaimLimitFen,
  DAY,
  DEFAULT_CONFIG,
  estimatePieceLoss,
  findClaimProblem,
  HOUR,
  suggestClaimKind,
} from '../../src';

const PICKUP_TIME = '2027-01-08T02:00:00.000Z';
const UNLOADING_TIME = addMs(PICKUP_TIME, 5 * HOUR);

const ORDER_IN_TRANSIT = {
  status: 'in_transit',
  pickedUpAt: PICKUP_TIME,
  unloadedAt: null,
  durationSec: 3 * 3600,
  stops: [{ unloadedAt: null }, { unloadedAt: null }],
  receiptCount: 0,
  declaredValueFen: null,
  priceLines: [{ kind: 'freight', amountFen: 100_000 }],
  claimFreightMultiple: 3,
};
const UNLOADED_ORDER = { ...ORDER_IN_TRANSIT, status: 'unloaded', unloadedAt: UNLOADING_TIME };

const findProblem = (order, now, claims = []) =>
  findClaimProblem(order, claims, DEFAULT_CONFIG.claims, now);

test.each([
  [12_000_000, 12_000_000],
  [5000, 5000],
  [0, 300_000],
  [null, 300_000],
])('with declaredValueFen %s the limit is %s', (declaredValueFen, expected) => {
  expect(computeClaimLimitFen({ ...UNLOADED_ORDER, declaredValueFen })).toBe(expected);
});

test('the limit counts the freight and its raises, but no extra or coupon', () => {
  const priceLines = [
    { kind: 'freight', amountFen: 100_000 },
    { kind: 'receipt_return', amountFen: 2000 },
    { kind: 'coupon', amountFen: -10_000 },
    { kind: 'raise', amountFen: 5000 },
  ];

  expect(computeClaimLimitFen({ ...UNLOADED_ORDER, priceLines })).toBe(315_000);
});

test.each([
  [7 * DAY, null],
  [7 * DAY + 1, 'window_closed'],
])('%s ms after unloading, the problem is %s', (elapsedMs, expected) => {
  expect(findProblem(UNLOADED_ORDER, addMs(UNLOADING_TIME, elapsedMs))).toBe(expected);
});

test('a backdated unloading does not shorten the window', () => {
  const recordedAt = addMs(UNLOADING_TIME, 2 * DAY);
  const order = { ...UNLOADED_ORDER, lateSteps: [{ kind: 'unloading', recordedAt }] };

  expect(findProblem(order, addMs(recordedAt, 7 * DAY))).toBeNull();
});

test.each([
  [28 * HOUR - 1, 'not_delivered'],
  [28 * HOUR, null],
])('%s ms into a trip planned for four hours, the problem is %s', (elapsedMs, expected) => {
  expect(findProblem(ORDER_IN_TRANSIT, addMs(PICKUP_TIME, elapsedMs))).toBe(expected);
});

test('the first unloaded stop opens the window', () => {
  const stops = [{ unloadedAt: UNLOADING_TIME }, { unloadedAt: null }];

  expect(findProblem({ ...ORDER_IN_TRANSIT, stops }, UNLOADING_TIME)).toBeNull();
});

test.each([
  ['claim_open', [{ state: 'information_requested', compensationFen: 0 }]],
  [null, [{ state: 'approved', compensationFen: 299_999 }]],
  ['limit_used', [{ state: 'completed', compensationFen: 300_000 }]],
  ['too_many_claims', Array(5).fill({ state: 'withdrawn', compensationFen: 0 })],
])('earlier claims give the problem %s', (expected, claims) => {
  expect(findProblem(UNLOADED_ORDER, UNLOADING_TIME, claims)).toBe(expected);
});

test.each([
  ['temperature', UNLOADED_ORDER, 1, 'refused'],
  ['damage', UNLOADED_ORDER, 0, 'refused'],
  ['shortage', UNLOADED_ORDER, 1, 'short'],
  [null, UNLOADED_ORDER, 0, 'intact'],
  ['delay', ORDER_IN_TRANSIT, 0, null],
  ['loss', { ...UNLOADED_ORDER, closeOutcome: 'lost' }, 1, null],
])('the evidence suggests the kind %s', (expected, order, excursionCount, outcome) => {
  const receipts = outcome ? [{ outcome, notes: null }] : [];

  expect(suggestClaimKind(order, { excursionCount, receipts })).toBe(expected);
});

test('40 of 200 pieces are a fifth of the declared value', () => {
  const receipts = [
    { outcome: 'short', pieces: 40 },
    { outcome: 'intact', pieces: 100 },
  ];

  expect(estimatePieceLoss({ declaredValueFen: 12_000_000, pieces: 200 }, receipts)).toEqual({
    pieces: 40,
    amountFen: 2_400_000,
  });
});

test('an estimated loss is whole fen, and at most the declared value', () => {
  const count = fc.integer({ min: 1, max: 1_000_000 });

  fc.assert(
    fc.property(fc.nat(), count, count, (declaredValueFen, pieces, lostPieces) => {
      const receipts = [{ outcome: 'damaged', pieces: lostPieces }];
      const amountFen = estimatePieceLoss({ declaredValueFen, pieces }, receipts)?.amountFen ?? 0;

      return Number.isInteger(amountFen) && amountFen <= declaredValueFen;
    }),
  );
});
