import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { expect, test } from 'vitest';

import {
  addMs,
  computeNextPollTime,
  DAY,
  getAllocationKind,
  HOUR,
  MINUTE,
  resolvePayment,
} from '../../src';

const PRICE_FEN = 774_600;
const ATTEMPT_COUNT = 3;
const CREATED_AT = '2027-01-08T02:00:00.000Z';
const NEW_PAYMENT = {
  state: 'created',
  failure: null,
  amountFen: PRICE_FEN,
  paidFen: null,
  paidAt: null,
  createdAt: CREATED_AT,
  expiresAt: addMs(CREATED_AT, 30 * MINUTE),
};

/** What the payer pays for each attempt, and the gateway's reports in any order and number. */
const gatewayHistory = fc.record({
  amountsFen: fc.tuple(
    ...times(ATTEMPT_COUNT, () =>
      fc.constantFrom(PRICE_FEN, PRICE_FEN, PRICE_FEN - 1, PRICE_FEN + 1),
    ),
  ),
  reports: fc.array(
    fc.record({
      index: fc.nat(ATTEMPT_COUNT - 1),
      state: fc.constantFrom('pending', 'declined', 'paid'),
    }),
  ),
});

/** Applies the reports to one order's payments, ten minutes apart. */
function applyReports({ amountsFen, reports }) {
  const payments = times(ATTEMPT_COUNT, () => ({ ...NEW_PAYMENT }));

  for (const [reportIndex, { index, state }] of reports.entries()) {
    const changes = resolvePayment(
      payments[index],
      { state, amountFen: amountsFen[index] },
      {
        isOrderSettled: payments.some((payment) => payment.state === 'paid'),
        chargedFen: PRICE_FEN,
        now: addMs(CREATED_AT, reportIndex * 10 * MINUTE),
      },
    );
    Object.assign(payments[index], changes);
  }
  return payments;
}

function listCollectedAmounts({ amountsFen, reports }) {
  return amountsFen.filter((_, index) =>
    reports.some((report) => report.index === index && report.state === 'paid'),
  );
}

test('exactly one payment settles the order if the price was collected, otherwise none', () => {
  fc.assert(
    fc.property(gatewayHistory, (history) => {
      const paidPayments = applyReports(history).filter(({ state }) => state === 'paid');

      expect(paidPayments).toMatchObject(
        listCollectedAmounts(history).includes(PRICE_FEN) ? [{ paidFen: PRICE_FEN }] : [],
      );
    }),
    { numRuns: 1000 },
  );
});

test('every collected fen either settles the order or is due as a refund', () => {
  fc.assert(
    fc.property(gatewayHistory, (history) => {
      const collectedAmounts = listCollectedAmounts(history);
      const settledFen = collectedAmounts.includes(PRICE_FEN) ? PRICE_FEN : 0;

      const surplusPayments = applyReports(history).filter(
        (payment) => getAllocationKind(payment) !== 'settlement',
      );

      expect(sumBy(surplusPayments, 'paidFen')).toBe(sum(collectedAmounts) - settledFen);
    }),
    { numRuns: 1000 },
  );
});

test.each(['pending', 'declined', 'paid'])(
  'a %s report does not change a refunded payment',
  (state) => {
    const payment = { ...NEW_PAYMENT, state: 'refunded', paidFen: PRICE_FEN };
    const order = { isOrderSettled: false, now: CREATED_AT };

    expect(resolvePayment(payment, { state, amountFen: PRICE_FEN }, order)).toBeNull();
  },
);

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
