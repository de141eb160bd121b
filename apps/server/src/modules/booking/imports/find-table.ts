import type { OrderImport } from '@coldchain/contract';
import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { findPhones } from '../addresses/parser/find-phones';
import { getMeaning } from './columns/column';
import { interpretHeading } from './columns/interpret-heading';
import type { Sheet, SheetRow } from './sheets/sheet';
import { SAMPLE_STOP_ADDRESS } from './template-columns';
import { normalizeWithoutSpaces } from './values/normalize-value';
import { parseQuantity } from './values/quantities';

const MAX_TITLE_ROWS = 30;
const MIN_KNOWN_HEADINGS = 2;

const TOTAL_PATTERN = /^.{0,8}(?:[合总小共累]计|汇总)|^(?:sub|grand)?totals?(?![a-z])/;
const FOOTER_PATTERN =
  /^(?:(?:制单|制表|审核|审批|复核|经办|打印|导出|签收|签字)(?:人|员|时间|日期)?|备注|说明|注|notes?|(?:prepared|approved)by)(?::|$)/;

type SkippedRow = OrderImport['skippedRows'][number];

interface Header {
  rows: SheetRow[];
  /** By column index. */
  headings: string[];
  /** Grows with the number of known headings, and more with those that are clear. */
  score: number;
}

export interface Table extends Pick<Header, 'headings' | 'score'> {
  sheetName: string | null;
  /** The rows above the headings. */
  titleRows: SheetRow[];
  /** The rows that are orders. */
  rows: SheetRow[];
  skippedRows: SkippedRow[];
}

function listDistinctTexts({ cells }: SheetRow): string[] {
  return uniq(compact(cells));
}

function createHeader(rows: SheetRow[], headings: string[]): Header {
  const known = compact(uniq(headings).map(interpretHeading));
  const score = sumBy(known, (interpretation) => (getMeaning(interpretation) ? 3 : 2));
  return { rows, headings, score: known.length < MIN_KNOWN_HEADINGS ? 0 : score };
}

/** 收货方 above 电话 gives 收货方电话. Pasted rows have a group's heading only in its first column. */
function joinHeadings({ cells: upperCells }: SheetRow, { cells: lowerCells }: SheetRow): string[] {
  return times(Math.max(upperCells.length, lowerCells.length), (index) => {
    const lower = lowerCells[index];
    if (!lower) return upperCells[index] ?? '';

    const upper = findLast(upperCells, Boolean, index) ?? '';
    const candidates =
      upper === lower ? [] : [`${upper} ${lower}`.trim(), lower, upperCells[index]];
    return candidates.find((heading) => heading && interpretHeading(heading)) ?? lower;
  });
}

/** On a tie, the earlier row wins, and one row wins over two. */
function findHeader(rows: SheetRow[]): Header {
  const topRows = rows.slice(0, MAX_TITLE_ROWS);
  const singleHeaders = topRows.map((row) => createHeader([row], row.cells));
  const doubleHeaders = topRows.flatMap((upper, index) => {
    const lower = topRows[index + 1];
    const isPair =
      lower && listDistinctTexts(upper).length > 1 && !lower.cells.some((text) => /^\d/.test(text));
    return isPair ? createHeader([upper, lower], joinHeadings(upper, lower)) : [];
  });

  const noHeader = createHeader([], []);
  return maxBy([noHeader, ...singleHeaders, ...doubleHeaders], 'score') ?? noHeader;
}

function findSkipReason(row: SheetRow, header: Header): SkippedRow['reason'] | undefined {
  if (row.isHidden) return 'hidden';
  if (row.cells.includes(SAMPLE_STOP_ADDRESS)) return 'sample';

  const texts = listDistinctTexts(row);
  const firstText = normalizeWithoutSpaces(texts[0] ?? '');
  const hasPhone = texts.some((text) => findPhones(text).length > 0);
  const hasOnlyNumbers = texts.length > 1 && texts.every(parseQuantity);
  if (!hasPhone && (TOTAL_PATTERN.test(firstText) || hasOnlyNumbers)) return 'total';

  const isCaption = texts.length === 1 && (row.cells[0] !== '' || compact(row.cells).length > 1);
  const isFooter = !hasPhone && FOOTER_PATTERN.test(firstText);
  const repeatsHeader = header.rows.some(({ cells }) => isEqual(cells, row.cells));
  return isCaption || isFooter || repeatsHeader ? 'note' : undefined;
}

/** Separates a sheet's headings and orders from its titles, totals and notes. */
export function findTable({ name, rows }: Sheet): Table {
  const header = findHeader(rows);
  const lastHeaderRowNumber = header.rows.at(-1)?.rowNumber ?? 0;
  const { headings, score } = header;
  const titleRows = rows.filter(({ rowNumber }) => rowNumber < (header.rows[0]?.rowNumber ?? 0));
  const table: Table = { sheetName: name, headings, score, titleRows, rows: [], skippedRows: [] };

  for (const row of rows.filter(({ rowNumber }) => rowNumber > lastHeaderRowNumber)) {
    const reason = findSkipReason(row, header);
    if (reason) table.skippedRows.push({ rowNumber: row.rowNumber, reason });
    else table.rows.push(row);
  }
  return table;
}
