/** pdfkit's own tables do not repeat their header on a new page. */

import sumBy from 'lodash/sumBy';

import {
  COLORS,
  CONTENT_WIDTH,
  drawHeading,
  drawParagraph,
  hasSpace,
  MARGIN,
  setTextStyle,
  TINTS,
  type Pdf,
  type TextStyle,
} from './document';
import type { Report } from './report';

const PADDING_X = 6;
const PADDING_Y = 3.5;

interface Column {
  /** The column's share of the width, relative to the other columns. */
  weight: number;
  align?: 'left' | 'right';
  style?: TextStyle;
}

interface Table {
  title: string;
  columns: (Column & { header: string })[];
  rows: string[][];
  /** The number of rows before the list was truncated. */
  totalRowCount?: number;
}

interface RowLayout {
  cells: { text: string; x: number; style: TextStyle; options: PDFKit.Mixins.TextOptions }[];
  height: number;
}

export function layOutRow(pdf: Pdf, columns: Column[], texts: string[]): RowLayout {
  const widthPerWeight = CONTENT_WIDTH / sumBy(columns, 'weight');

  const cells = columns.map(({ weight, align, style = 'body' }, index) => ({
    text: texts[index] ?? '',
    x: MARGIN + sumBy(columns.slice(0, index), 'weight') * widthPerWeight + PADDING_X,
    style,
    options: { align, width: weight * widthPerWeight - 2 * PADDING_X },
  }));
  const heights = cells.map(({ text, style, options }) =>
    setTextStyle(pdf, style).heightOfString(text, options),
  );
  return { cells, height: Math.max(...heights) + 2 * PADDING_Y };
}

export function drawRow(pdf: Pdf, { cells, height }: RowLayout): void {
  const top = pdf.y;
  for (const { text, x, style, options } of cells) {
    setTextStyle(pdf, style).text(text, x, top + PADDING_Y, options);
  }
  pdf.y = top + height;
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, 0.5).fill(COLORS.border);
}

function drawHeaderRow(pdf: Pdf, header: RowLayout): void {
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, header.height).fill(TINTS.neutral);
  drawRow(pdf, header);
}

export function drawTable(pdf: Pdf, { t }: Report, table: Table): void {
  const { title, columns, rows, totalRowCount = rows.length } = table;
  const [firstRow] = rows;
  if (!firstRow) {
    drawHeading(pdf, title, 16);
    return drawParagraph(pdf, 'body', t('noneRecorded'));
  }

  const header = layOutRow(
    pdf,
    columns.map((column) => ({ ...column, style: 'caption' })),
    columns.map((column) => column.header),
  );
  drawHeading(pdf, title, header.height + layOutRow(pdf, columns, firstRow).height);
  drawHeaderRow(pdf, header);

  for (const texts of rows) {
    const row = layOutRow(pdf, columns, texts);
    if (!hasSpace(pdf, row.height)) drawHeaderRow(pdf.addPage(), header);
    drawRow(pdf, row);
  }

  if (totalRowCount > rows.length) {
    pdf.y += PADDING_Y;
    drawParagraph(pdf, 'caption', t('omitted', { count: totalRowCount - rows.length }));
  }
}
