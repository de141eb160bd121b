import type { OrderImport } from '@coldchain/contract';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { findAddressPart, findQuantityField, getMeaning, type Column } from './column';

const SAMPLE_COUNT = 3;

function summarizeColumn({
  letter,
  heading,
  values,
}: Column): Omit<OrderImport['columns'][number], 'meaning'> {
  return { letter, heading, samples: uniq(compact(values)).slice(0, SAMPLE_COUNT) };
}

/** The side of one address usually decides that of the other address columns, so they wait for it. */
function listColumnsToAsk(columns: Column[]): Column[] {
  const unclearColumns = columns.filter((column) => getMeaning(column) === null);
  const addressColumn = unclearColumns.find((column) => findAddressPart(column) === 'Address');
  return unclearColumns.filter(
    (column) => !addressColumn || column === addressColumn || !findAddressPart(column),
  );
}

export function describeColumns(columns: Column[]): Pick<OrderImport, 'columns' | 'questions'> {
  return {
    columns: columns.map((column) => ({ ...summarizeColumn(column), meaning: getMeaning(column) })),
    questions: listColumnsToAsk(columns).map((column) => ({
      ...summarizeColumn(column),
      kind: findQuantityField(column) ? 'unit' : 'meaning',
      options: uniq([...column.options, 'ignored' as const]),
    })),
  };
}
