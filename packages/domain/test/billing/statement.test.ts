import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';

import {
  addMonths,
  addMs,
  buildStatementRows,
  computeStatementTotals,
  DAY,
  getChinaMonth,
  getMonthRange,
  sumPriceLines,
  toInstant,
} from '../../src';

const MONTHS = ['2026-12', '2027-01', '2027-02', '2027-03'];

const instants = fc
  .integer({ min: Date.UTC(2026, 11, 15), max: Date.UTC(2027, 1, 15) })
  .map(toInstant);
const amounts = fc.integer({ min: 1, max: 5_000_000 });

/** A payment that did not settle its order. Its refund may still be outstanding. */
const surplusPayments = fc
  .record({ paidFen: amounts, paidAt: instants, refundDelayMs: fc.option(fc.nat(20 * DAY)) })
  .map(({ refundDelayMs, ...payment }) => ({
    ...payment,
    refundedAt: refundDelayMs === null ? null : addMs(payment.paidAt, refundDelayMs),
  }));

const settledOrders = fc.record({
  id: fc.uuid(),
  settledAt: instants,
  invoiceState: fc.constantFrom(null, 'submitted', 'issued'),
  priceLines: fc.array(
    fc.record({ kind: fc.constantFrom('freight', 'insurance', 'raise'), amountFen: amounts }),
    { minLength: 1 },
  ),
  surplusPayments: fc.array(surplusPayments, { maxLength: 2 }),
});

const histories = fc.uniqueArray(settledOrders, { selector: ({ id }) => id }).map((orders) => ({
  orders,
  payments: orders.flatMap((order) =>
    [
      { paidFen: sumPriceLines(order.priceLines), paidAt: order.settledAt, refundedAt: null },
      ...order.surplusPayments,
    ].map((payment) => ({ ...payment, orderId: order.id })),
  ),
}));

function listLedgerEntries(month, payments) {
  return payments
    .flatMap(({ orderId, paidFen, paidAt, refundedAt }) => [
      { orderId, kind: 'payment', at: paidAt, amountFen: paidFen },
      { orderId, kind: 'refund', at: refundedAt, amountFen: -paidFen },
    ])
    .filter(({ at }) => at !== null && getChinaMonth(at) === month);
}

function computeMonthlyTotals({ orders, payments }) {
  return MONTHS.map((month) =>
    computeStatementTotals(buildStatementRows(month, orders, listLedgerEntries(month, payments))),
  );
}

test.for([
  ['2027-01-31T15:59:59.999Z', '2027-01'],
  ['2027-01-31T16:00:00.000Z', '2027-02'],
  ['2026-12-31T16:30:00.000Z', '2027-01'],
])('%s is in month %s', ([instant, expectedMonth]) => {
  expect(getChinaMonth(instant)).toBe(expectedMonth);
});

test('addMonths crosses the end of a year', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});

test("every instant lies in its month's range", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const { start, end } = getMonthRange(getChinaMonth(instant));

      expect(start <= instant && instant < end).toBe(true);
    }),
  );
});

test('the net amounts of all months add up to the money that was not refunded', () => {
  fc.assert(
    fc.property(histories, (history) => {
      const keptPayments = history.payments.filter(({ refundedAt }) => refundedAt === null);

      expect(sumBy(computeMonthlyTotals(history), 'netFen')).toBe(sumBy(keptPayments, 'paidFen'));
    }),
  );
});

test("every order's price is counted in exactly one month", () => {
  const sumPrices = (items) => sumBy(items, ({ priceLines }) => sumPriceLines(priceLines));

  fc.assert(
    fc.property(histories, (history) => {
      expect(sumPrices(computeMonthlyTotals(history))).toBe(sumPrices(history.orders));
    }),
  );
});

test("a month's three invoice totals add up to its price lines", () => {
  fc.assert(
    fc.property(histories, (history) => {
      for (const totals of computeMonthlyTotals(history)) {
        expect(totals.invoiceIssuedFen + totals.invoiceSubmittedFen + totals.uninvoicedFen).toBe(
          sumPriceLines(totals.priceLines),
        );
      }
    }),
  );
});
