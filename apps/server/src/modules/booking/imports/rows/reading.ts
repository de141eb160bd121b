import type { ColumnMeaning, ImportProblem, ImportRow } from '@coldchain/contract';
import uniq from 'lodash/uniq';

import { getMeaning, type ValueColumn } from '../columns/column';

/** A cell that has text. */
export interface Cell {
  column: ValueColumn;
  text: string;
  /** Merged with the cell of another order. */
  isShared: boolean;
}

/** What some of a row's cells give. */
export type Reading = Pick<ImportRow, 'draft' | 'problems'>;

export const EMPTY_READING: Reading = { draft: {}, problems: [] };

export function mergeReadings(readings: Reading[]): Reading {
  return {
    draft: readings.reduce<Reading['draft']>((merged, { draft }) => ({ ...merged, ...draft }), {}),
    problems: readings.flatMap(({ problems }) => problems),
  };
}

export function listTexts(cells: Cell[], meaning: ColumnMeaning): string[] {
  return uniq(cells.filter(({ column }) => getMeaning(column) === meaning).map(({ text }) => text));
}

export function reportProblem(
  code: ImportProblem['code'],
  field: ImportProblem['field'],
  texts: string[],
): Reading {
  return { draft: {}, problems: [{ code, field, cellText: texts.join(' ') || undefined }] };
}

/** A formula's error, or a long number that a spreadsheet has shortened to 2.02701E+11. */
export function isCorruptText(text: string): boolean {
  return /^(?:#(?:N\/A|[A-Z/0]+[!?]|#+)|\d\.\d+E\+\d+)$/.test(text);
}
