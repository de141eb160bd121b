/** A statement is on a cash basis: an amount belongs to the month in which the money moved. */
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { PRICE_LINE_KINDS, sumPriceLines, type PriceLine } from '../booking/pricing/quote';
import type { Fen } from '../common/money';
import type { Instant } from '../common/time';
import type { InvoiceState } from './invoice-state';
import { getMonthRange, type Month } from './month';
import type { PaymentProvider } from './payment-rules';

const MAX_OLDEST_ORDERS = 3;

interface StatementAdjustment {
  seq: number;
  amountFen: Fen;
  at: Instant;
}

export interface StatementOrder {
  id: string;
  priceLines: PriceLine[];
  settledAt: Instant | null;
  /** Null if no open or issued invoice request holds the order. */
  invoiceState: InvoiceState | null;
  /** That request covers the adjustments up to this `seq`. */
  lastInvoicedSeq: number | null;
  adjustments: StatementAdjustment[] | null;
}

export interface LedgerEntry {
  kind: 'payment' | 'refund';
  at: Instant;
  /** Negative for a refund. */
  amountFen: Fen;
  orderId: string;
  provider: PaymentProvider;
  providerRef: string;
}

export interface StatementRow<Order extends StatementOrder = StatementOrder> {
  order: Order;
  /** Empty unless the order settled in this month, so that no price is counted in two months. */
  priceLines: PriceLine[];
  adjustmentFen: Fen;
  paidFen: Fen;
  refundedFen: Fen;
  netFen: Fen;
  /** What is or can be invoiced. 0 unless the order settled in this month. */
  invoiceFen: Fen;
}

/** The orders that were unloaded by the end of the month, and are unpaid now. */
export interface UnpaidTotals {
  orderCount: number;
  amountFen: Fen;
  oldestOrders: { number: string; chargedAt: Instant; chargedFen: Fen }[];
}

export interface StatementTotals {
  orderCount: number;
  /** One line per kind, for the orders that settled in the month. */
  priceLines: PriceLine[];
  adjustmentFen: Fen;
  paidFen: Fen;
  refundedFen: Fen;
  netFen: Fen;
  invoiceIssuedFen: Fen;
  invoiceSubmittedFen: Fen;
  uninvoicedFen: Fen;
  /** Part of no other total. A reply that the first release cached lacks it. */
  compensationFen?: Fen;
  /** Part of no other total. Missing if no order is unpaid. */
  unpaid?: UnpaidTotals;
}

function sumEntries(entries: readonly LedgerEntry[], kind: LedgerEntry['kind']): Fen {
  return sumBy(entries, (entry) => (entry.kind === kind ? Math.abs(entry.amountFen) : 0));
}

function computeInvoiceFen({ priceLines, adjustments, lastInvoicedSeq }: StatementOrder): Fen {
  const covered = adjustments?.filter(({ seq }) => seq <= (lastInvoicedSeq ?? Infinity));
  return sumPriceLines(priceLines) + sumBy(covered, 'amountFen');
}

/** One row per order that settled in `month`, or has an adjustment or one of `entries` in it. */
export function buildStatementRows<Order extends StatementOrder>(
  month: Month,
  orders: readonly Order[],
  entries: readonly LedgerEntry[],
): StatementRow<Order>[] {
  const { start, end } = getMonthRange(month);
  const isInMonth = (at: Instant): boolean => at >= start && at < end;
  const entriesByOrderId = groupBy(entries, 'orderId');

  return orders.flatMap((order) => {
    const orderEntries = entriesByOrderId[order.id] ?? [];
    const { settledAt } = order;
    const isSettledInMonth = settledAt !== null && isInMonth(settledAt);
    // An adjustment made before the settlement counts together with the price.
    const adjustmentFen = sumBy(order.adjustments, ({ at, amountFen }) =>
      settledAt !== null && isInMonth(at > settledAt ? at : settledAt) ? amountFen : 0,
    );
    if (!isSettledInMonth && orderEntries.length === 0 && adjustmentFen === 0) return [];

    const paidFen = sumEntries(orderEntries, 'payment');
    const refundedFen = sumEntries(orderEntries, 'refund');
    const priceLines = isSettledInMonth ? order.priceLines : [];
    const netFen = paidFen - refundedFen;
    const invoiceFen = isSettledInMonth ? computeInvoiceFen(order) : 0;
    return [{ order, priceLines, adjustmentFen, paidFen, refundedFen, netFen, invoiceFen }];
  });
}

export function sumPriceLinesOfKind(lines: readonly PriceLine[], kind: PriceLine['kind']): Fen {
  return sumPriceLines(lines.filter((line) => line.kind === kind));
}

function sumByInvoiceState(rows: readonly StatementRow[], state: InvoiceState | null): Fen {
  const matchingRows = rows.filter(({ order }) => order.invoiceState === state);
  return sumBy(matchingRows, 'invoiceFen');
}

export function computeStatementTotals(rows: readonly StatementRow[]): StatementTotals {
  const allLines = rows.flatMap(({ priceLines }) => priceLines);
  const totalLines = PRICE_LINE_KINDS.map((kind) => ({
    kind,
    amountFen: sumPriceLinesOfKind(allLines, kind),
  }));

  return {
    orderCount: rows.length,
    priceLines: totalLines.filter(({ amountFen }) => amountFen !== 0),
    adjustmentFen: sumBy(rows, 'adjustmentFen'),
    paidFen: sumBy(rows, 'paidFen'),
    refundedFen: sumBy(rows, 'refundedFen'),
    netFen: sumBy(rows, 'netFen'),
    invoiceIssuedFen: sumByInvoiceState(rows, 'issued'),
    invoiceSubmittedFen: sumByInvoiceState(rows, 'submitted'),
    uninvoicedFen: sumByInvoiceState(rows, null),
  };
}

/** `orders` are sorted oldest first. */
export function computeUnpaidTotals(
  orders: UnpaidTotals['oldestOrders'],
): UnpaidTotals | undefined {
  if (orders.length === 0) return undefined;

  return {
    orderCount: orders.length,
    amountFen: sumBy(orders, 'chargedFen'),
    oldestOrders: orders
      .slice(0, MAX_OLDEST_ORDERS)
      .map(({ number, chargedAt, chargedFen }) => ({ number, chargedAt, chargedFen })),
  };
}
