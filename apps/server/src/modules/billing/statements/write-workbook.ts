import { findMemberName, XLSX_CONTENT_TYPE } from '@coldchain/contract';
import {
  PRICE_LINE_KINDS,
  sumPriceLines,
  sumPriceLinesOfKind,
  type Language,
  type LedgerEntry,
} from '@coldchain/domain';
import { createFormatter, type Formatter } from '@coldchain/presentation';
import writeExcelFile from 'write-excel-file/node';

import type { FileReply } from '../../../platform/http/routes';
import { buildSheet, type SheetColumn } from './build-sheet';
import type { Compensation } from './load-compensations';
import type { DetailedRow, Statement } from './load-statement';
import type { OrderLabels, UnpaidRow } from './load-unpaid-orders';
import { getStrings, type Strings } from './strings';

function describeInvoiceState({ order }: DetailedRow, t: Strings): string {
  if (order.invoiceState) return t[order.invoiceState];
  return order.isInvoiceable ? t.notRequested : t.notInvoiceable;
}

function describeUnpaidOrder(order: UnpaidRow, t: Strings): string | null {
  if (order.bankTransferStartedAt) return t.pendingTransfer;
  return order.hasOpenClaim ? t.openClaim : null;
}

function listLabelColumns<Row>(
  t: Strings,
  { formatRoute }: Formatter,
  getOrder: (row: Row) => OrderLabels,
): SheetColumn<Row>[] {
  return [
    { header: t.orderNumber, type: 'text', width: 12, getValue: (row) => getOrder(row).number },
    { header: t.reference, type: 'text', width: 20, getValue: (row) => getOrder(row).reference },
    { header: t.service, type: 'text', width: 18, getValue: (row) => t[getOrder(row).serviceType] },
    {
      header: t.route,
      type: 'text',
      width: 30,
      getValue: (row) => formatRoute(getOrder(row).cityCodes),
    },
    { header: t.plate, type: 'text', width: 12, getValue: (row) => getOrder(row).plate },
  ];
}

function listUnpaidColumns(t: Strings, formatter: Formatter): SheetColumn<UnpaidRow>[] {
  return [
    ...listLabelColumns(t, formatter, (row: UnpaidRow) => row),
    { header: t.chargedAt, type: 'time', getValue: (row) => row.chargedAt },
    { header: t.amountDue, type: 'amount', getValue: (row) => row.chargedFen },
    {
      header: t.note,
      type: 'text',
      width: 34,
      getValue: (row) => describeUnpaidOrder(row, t),
    },
  ];
}

function listOrderColumns(t: Strings, formatter: Formatter): SheetColumn<DetailedRow>[] {
  const priceLineColumns = PRICE_LINE_KINDS.map((kind): SheetColumn<DetailedRow> => ({
    header: t[kind],
    type: 'amount',
    getValue: (row) => sumPriceLinesOfKind(row.priceLines, kind),
  }));

  return [
    ...listLabelColumns(t, formatter, (row: DetailedRow) => row.order),
    { header: t.settledAt, type: 'time', getValue: (row) => row.order.settledAt },
    ...priceLineColumns,
    {
      header: t.price,
      type: 'amount',
      getValue: (row) => sumPriceLines(row.priceLines) + row.adjustmentFen,
    },
    { header: t.paid, type: 'amount', getValue: (row) => row.paidFen },
    { header: t.refunded, type: 'amount', getValue: (row) => row.refundedFen },
    { header: t.net, type: 'amount', getValue: (row) => row.netFen },
    {
      header: t.invoiceState,
      type: 'text',
      width: 18,
      getValue: (row) => describeInvoiceState(row, t),
    },
    { header: t.invoiceTitle, type: 'text', width: 34, getValue: (row) => row.order.invoiceTitle },
  ];
}

function listLedgerColumns(t: Strings, rows: DetailedRow[]): SheetColumn<LedgerEntry>[] {
  const numbersByOrderId = new Map(rows.map(({ order }) => [order.id, order.number]));

  return [
    {
      header: t.orderNumber,
      type: 'text',
      width: 12,
      getValue: (entry) => numbersByOrderId.get(entry.orderId) ?? null,
    },
    { header: t.time, type: 'time', getValue: (entry) => entry.at },
    { header: t.kind, type: 'text', width: 10, getValue: (entry) => t[entry.kind] },
    { header: t.providerRef, type: 'text', width: 40, getValue: (entry) => entry.providerRef },
    { header: t.amount, type: 'amount', getValue: (entry) => entry.amountFen },
    { header: t.provider, type: 'text', width: 18, getValue: (entry) => t[entry.provider] },
  ];
}

function listCompensationColumns(t: Strings): SheetColumn<Compensation>[] {
  return [
    { header: t.orderNumber, type: 'text', width: 12, getValue: (row) => row.orderNumber },
    { header: t.claimNumber, type: 'text', width: 12, getValue: (row) => row.number },
    { header: t.time, type: 'time', getValue: (row) => row.transferredAt },
    {
      header: t.transferReference,
      type: 'text',
      width: 40,
      getValue: (row) => row.transferReference,
    },
    { header: t.compensation, type: 'amount', getValue: (row) => row.compensationFen },
  ];
}

export async function writeStatementWorkbook(
  { month, rows, entries, compensations, unpaidOrders, memberNames }: Statement,
  language: Language,
): Promise<FileReply> {
  const t = getStrings(language);
  const formatter = createFormatter(language);
  const orderColumns = listOrderColumns(t, formatter);
  if (rows.some(({ adjustmentFen }) => adjustmentFen !== 0)) {
    orderColumns.push({
      header: t.adjustment,
      type: 'amount',
      getValue: (row) => row.adjustmentFen,
    });
  }
  if (memberNames.length > 0) {
    orderColumns.push({
      header: t.bookedBy,
      type: 'text',
      width: 16,
      getValue: (row) => findMemberName(memberNames, row.order.bookedBy) ?? null,
    });
  }
  const ledgerColumns = listLedgerColumns(t, rows);

  const sheets = [
    buildSheet({ name: `${t.ordersSheet} ${month}`, totalLabel: t.total }, orderColumns, rows),
    buildSheet({ name: `${t.ledgerSheet} ${month}`, totalLabel: t.total }, ledgerColumns, entries),
  ];
  if (compensations.length > 0) {
    const labels = { name: `${t.compensation} ${month}`, totalLabel: t.total };
    sheets.push(buildSheet(labels, listCompensationColumns(t), compensations));
  }
  if (unpaidOrders.length > 0) {
    const labels = { name: `${t.unpaidSheet} ${month}`, totalLabel: t.total };
    sheets.push(buildSheet(labels, listUnpaidColumns(t, formatter), unpaidOrders));
  }

  const content = await writeExcelFile(sheets).toBuffer();
  return { contentType: XLSX_CONTENT_TYPE, content, fileName: `statement-${month}.xlsx` };
}
