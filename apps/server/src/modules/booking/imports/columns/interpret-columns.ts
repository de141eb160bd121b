import { createHash } from 'node:crypto';

import type { ColumnAnswers, ColumnMeaning, SavedAnswer } from '@coldchain/contract';
import compact from 'lodash/compact';
import times from 'lodash/times';

import type { Table } from '../find-table';
import { formatColumnLetter } from '../sheets/cell-references';
import { parseBoolean, parseServiceType, parseVehicleLength } from '../values/keywords';
import { applyUnits } from './apply-units';
import { assignSides } from './assign-sides';
import {
  getMeaning,
  RANK_OF_ANSWER,
  RANK_OF_VALUES,
  type Column,
  type Interpretation,
} from './column';
import { interpretHeading, isIrrelevantHeading } from './interpret-heading';
import { interpretValues } from './interpret-values';
import { assignPickupTimes, removeDuplicateMeanings } from './remove-duplicates';

export interface ColumnHints {
  answers: ColumnAnswers;
  savedAnswers: SavedAnswer[];
}

/** ERPs use these headings for other things too, such as 汽运 under 运输方式. */
const PARSERS_BY_MEANING = new Map<ColumnMeaning | null, (text: string) => unknown>([
  ['serviceType', parseServiceType],
  ['vehicleLength', parseVehicleLength],
  ['receiptReturn', parseBoolean],
]);

const DITTO_PATTERN = /^(?:同上|同前|[〃″"”]|ditto|(?:same )?as above)$/i;

function resolveDittos(values: string[]): string[] {
  let previousText = '';
  return values.map((text) => {
    if (!DITTO_PATTERN.test(text)) previousText = text;
    return previousText;
  });
}

function isRowNumbering(values: string[]): boolean {
  return values.length > 2 && values.every((text, index) => text === String(index + 1));
}

function createInterpretation(options: ColumnMeaning[], rank: number): Interpretation {
  return { options, rank, level: 0, stopSeq: 1 };
}

function interpretColumn(heading: string | null, values: string[], today: string): Interpretation {
  const ignored = createInterpretation(['ignored'], RANK_OF_VALUES);
  const interpretation = interpretHeading(heading ?? '');

  if (!interpretation) {
    if (isIrrelevantHeading(heading ?? '') || isRowNumbering(values)) return ignored;
    return createInterpretation(interpretValues(values, heading !== null, today), RANK_OF_VALUES);
  }

  const meaning = getMeaning(interpretation);
  if (meaning === 'reference' && isRowNumbering(values)) return ignored;
  // Delivery can head a document's number.
  if (meaning === 'stopAddress' && values.every((text) => /^\d*$/.test(text))) {
    return createInterpretation(['reference', 'ignored'], RANK_OF_VALUES);
  }

  const parseText = PARSERS_BY_MEANING.get(meaning);
  return parseText && values.every((text) => parseText(text) === undefined)
    ? ignored
    : interpretation;
}

/**
 * An answer holds for sheets with the same set of headings, because 重量 can be in tonnes in one ERP and
 * in kilograms in another. Without headings, it holds for the same kinds of values in the same order.
 */
function computeAnswerKey(
  { headings }: Table,
  columns: Omit<Column, 'answerKey'>[],
  index: number,
): string {
  const heading = headings[index];
  const layout =
    headings.length > 0
      ? compact(headings).sort()
      : columns.map(({ letter, options }) => [letter, options]);
  const position = heading
    ? [heading, headings.slice(0, index).filter((other) => other === heading).length]
    : index;
  return createHash('sha256')
    .update(JSON.stringify([layout, position]))
    .digest('base64url');
}

function listColumns(table: Table, today: string): Column[] {
  const width = Math.max(0, ...table.rows.map(({ cells }) => cells.length));
  const columns = times(width).flatMap((index) => {
    const values = resolveDittos(table.rows.map(({ cells }) => cells[index] ?? ''));
    if (!values.some(Boolean)) return [];

    const heading = table.headings[index] || null;
    const letter = formatColumnLetter(index);
    return { index, letter, heading, values, ...interpretColumn(heading, values, today) };
  });
  return columns.map((column) => ({
    ...column,
    answerKey: computeAnswerKey(table, columns, column.index),
  }));
}

function applyAnswer(column: Column, { answers, savedAnswers }: ColumnHints): void {
  const meaning =
    answers[column.letter] ??
    savedAnswers.find(({ answerKey }) => answerKey === column.answerKey)?.meaning;
  if (!meaning) return;

  const position = column.options.includes(meaning)
    ? { level: column.level, stopSeq: column.stopSeq }
    : {};
  Object.assign(column, createInterpretation([meaning], RANK_OF_ANSWER), position);
}

/** Returns the columns that have values. Each step narrows their `options`. */
export function interpretColumns(table: Table, hints: ColumnHints, today: string): Column[] {
  const columns = listColumns(table, today);

  applyUnits(columns);
  assignPickupTimes(columns, today);
  for (const column of columns) applyAnswer(column, hints);
  assignSides(columns);
  removeDuplicateMeanings(columns, today);
  return columns;
}
