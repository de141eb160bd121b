import type { BatchQuoteResult, BookedOrder, PricedBatchItem } from '@coldchain/contract';
import { sumPriceLines } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';

import { toErrorProblem } from '../rows/row-problems';
import type { ParsedRow } from './parsed-rows';

export type RowStatus = 'problem' | 'duplicate' | 'pricing' | 'ready' | 'leftOut' | 'booked';

export interface PreviewRow extends ParsedRow, Omit<BatchQuoteResult, 'error'> {
  status: RowStatus;
  /** An earlier row with the same reference. */
  repeatedRowNumber?: number;
  order?: BookedOrder;
}

function getStatus(row: Omit<PreviewRow, 'status'>): RowStatus {
  if (row.order) return 'booked';
  if (row.edit?.isLeftOut) return 'leftOut';
  if (row.problems.length > 0) return 'problem';
  if (!row.quote) return 'pricing';
  return (row.duplicate || row.repeatedRowNumber) && !row.edit?.allowsDuplicate
    ? 'duplicate'
    : 'ready';
}

function getSortRank({ status, edit }: PreviewRow): number {
  if (status === 'problem') return 0;
  if (status === 'duplicate' || (status === 'ready' && edit?.refusal)) return 1;
  return status === 'booked' ? 3 : 2;
}

/** Rows that need the user come first, and booked ones last. */
export function buildPreviewRows(
  parsedRows: ParsedRow[],
  resultsByItemKey: Record<string, BatchQuoteResult>,
  ordersByRequestId: Record<string, BookedOrder>,
): PreviewRow[] {
  const rowNumbersByReference = new Map<string, number>();

  function findRepeatedRow({ sheetRow, edit, values }: ParsedRow): number | undefined {
    if (!values.reference || edit?.isLeftOut) return undefined;

    const key = values.reference.normalize('NFKC').toLowerCase();
    const rowNumber = rowNumbersByReference.get(key);
    rowNumbersByReference.set(key, rowNumber ?? sheetRow.rowNumber);
    return rowNumber;
  }

  const rows = parsedRows.map((parsedRow) => {
    const { error, ...result } = resultsByItemKey[parsedRow.quotable?.itemKey ?? ''] ?? {};
    const row = {
      ...parsedRow,
      ...result,
      problems: error ? [toErrorProblem(error)] : parsedRow.problems,
      repeatedRowNumber: findRepeatedRow(parsedRow),
      order: ordersByRequestId[parsedRow.sheetRow.requestId],
    };
    return { ...row, status: getStatus(row) };
  });
  return sortBy(rows, getSortRank);
}

export function filterByStatus(rows: PreviewRow[], ...statuses: RowStatus[]): PreviewRow[] {
  return rows.filter(({ status }) => statuses.includes(status));
}

/** What a submission sends, at the prices on screen. */
export function listReadyItems(rows: PreviewRow[]): PricedBatchItem[] {
  return filterByStatus(rows, 'ready').flatMap(({ quotable, quote, edit }) => {
    if (!quotable || !quote) return [];

    const expectedTotalFen = sumPriceLines(quote.priceLines);
    return [{ ...quotable.item, expectedTotalFen, allowsDuplicate: edit?.allowsDuplicate }];
  });
}
