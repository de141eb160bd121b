/** A statement is on a cash basis: an amount belongs to the month in which the money moved. */
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { PRICE_LINE_KINDS, sumPriceLines, type PriceLine } from '../booking/pricing/quote';
import type { Fen } from '../common/money';
import type { Instant } from '../common/time';
import type { InvoiceState } from './invoice-state';
import { getMonthRange, type Month } from './month';

interface StatementPayment {
  orderId: string;
  orderNumber: string;
  providerRef: string;
  paidFen: Fen | null;
  paidAt: Instant | null;
  refundedAt: Instant | null;
}

export interface StatementOrder {
  id: string;
  priceLines: PriceLine[];
  settledAt: Instant | null;
  /** Null if no open or issued invoice request holds the order. */
  invoiceState: InvoiceState | null;
}

export interface LedgerEntry {
  kind: 'payment' | 'refund';
  at: Instant;
  /** Negative for a refund. */
  amountFen: Fen;
  orderId: string;
  orderNumber: string;
  providerRef: string;
}

export interface StatementRow<Order extends StatementOrder = StatementOrder> {
  order: Order;
  /** Empty unless the order settled in this month, so that no price is counted in two months. */
  priceLines: PriceLine[];
  paidFen: Fen;
  refundedFen: Fen;
  netFen: Fen;
}

export interface StatementTotals {
  orderCount: number;
  /** One line per kind, for the orders that settled in the month. */
  priceLines: PriceLine[];
  paidFen: Fen;
  refundedFen: Fen;
  netFen: Fen;
  invoiceIssuedFen: Fen;
  invoiceSubmittedFen: Fen;
  uninvoicedFen: Fen;
}

function toLedgerEntries(payment: StatementPayment): LedgerEntry[] {
  const { orderId, orderNumber, providerRef, paidFen, paidAt, refundedAt } = payment;
  if (paidFen === null || paidAt === null) return [];

  const paymentEntry: LedgerEntry = {
    orderId,
    orderNumber,
    providerRef,
    kind: 'payment',
    at: paidAt,
    amountFen: paidFen,
  };
  if (refundedAt === null) return [paymentEntry];
  return [paymentEntry, { ...paymentEntry, kind: 'refund', at: refundedAt, amountFen: -paidFen }];
}

/** The payments and refunds that fall in `month`, oldest first. */
export function listLedgerEntries(
  month: Month,
  payments: readonly StatementPayment[],
): LedgerEntry[] {
  const { start, end } = getMonthRange(month);
  const entries = payments.flatMap(toLedgerEntries).filter(({ at }) => at >= start && at < end);
  return sortBy(entries, 'at');
}

function sumEntries(entries: readonly LedgerEntry[], kind: LedgerEntry['kind']): Fen {
  return sumBy(entries, (entry) => (entry.kind === kind ? Math.abs(entry.amountFen) : 0));
}

/** One row per order that settled in `month` or has one of its `entries`. */
export function buildStatementRows<Order extends StatementOrder>(
  month: Month,
  orders: readonly Order[],
  entries: readonly LedgerEntry[],
): StatementRow<Order>[] {
  const { start, end } = getMonthRange(month);
  const entriesByOrderId = groupBy(entries, 'orderId');

  return orders.flatMap((order) => {
    const orderEntries = entriesByOrderId[order.id] ?? [];
    const { settledAt } = order;
    const isSettledInMonth = settledAt !== null && settledAt >= start && settledAt < end;
    if (!isSettledInMonth && orderEntries.length === 0) return [];

    const paidFen = sumEntries(orderEntries, 'payment');
    const refundedFen = sumEntries(orderEntries, 'refund');
    const priceLines = isSettledInMonth ? order.priceLines : [];
    return [{ order, priceLines, paidFen, refundedFen, netFen: paidFen - refundedFen }];
  });
}

export function sumPriceLinesOfKind(lines: readonly PriceLine[], kind: PriceLine['kind']): Fen {
  return sumPriceLines(lines.filter((line) => line.kind === kind));
}

function sumByInvoiceState(rows: readonly StatementRow[], state: InvoiceState | null): Fen {
  const matchingRows = rows.filter(({ order }) => order.invoiceState === state);
  return sumBy(matchingRows, ({ priceLines }) => sumPriceLines(priceLines));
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
    paidFen: sumBy(rows, 'paidFen'),
    refundedFen: sumBy(rows, 'refundedFen'),
    netFen: sumBy(rows, 'netFen'),
    invoiceIssuedFen: sumByInvoiceState(rows, 'issued'),
    invoiceSubmittedFen: sumByInvoiceState(rows, 'submitted'),
    uninvoicedFen: sumByInvoiceState(rows, null),
  };
}
