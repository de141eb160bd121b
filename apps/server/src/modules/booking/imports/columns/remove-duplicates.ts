import type { ColumnMeaning } from '@coldchain/contract';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { parsePeriod } from '../values/periods';
import { findUnitByMeaning } from '../values/quantities';
import { RANK_OF_ANSWER, type Column } from './column';
import { matchesMostValues } from './interpret-values';

const PERIOD_MEANINGS: ColumnMeaning[] = ['pickupTime', 'pickupEndTime', 'latestArrival'];
/** Several columns with one of these meanings are read together. */
const COMBINED_MEANINGS: ColumnMeaning[] = [
  'temperature',
  'driverNote',
  'pickupRegion',
  'pickupPhone',
  'stopRegion',
  'stopPhone',
];

/** Names what `column` would supply as `meaning`. A date and a time of day are different things. */
function getTargetKey(column: Column, meaning: ColumnMeaning, today: string): string {
  const hasDates =
    PERIOD_MEANINGS.includes(meaning) &&
    matchesMostValues(column.values, (text) => parsePeriod(text, today)?.date !== undefined);
  const target = findUnitByMeaning(meaning)?.field ?? meaning;
  return [target, column.level, column.stopSeq, hasDates].join();
}

/** Without headings, the only column of dates, or of times, is the pickup's. */
export function assignPickupTimes(columns: Column[], today: string): void {
  const periodColumns = columns.filter(
    ({ heading, options }) => heading === null && options.length > 1 && options[0] === 'pickupTime',
  );
  const keys = periodColumns.map((column) => getTargetKey(column, 'pickupTime', today));

  for (const [index, column] of periodColumns.entries()) {
    if (keys.filter((key) => key === keys[index]).length === 1) column.options = ['pickupTime'];
  }
}

/** Removes each option that a column of a lower rank supplies. A tie makes the first column unclear. */
export function removeDuplicateMeanings(columns: Column[], today: string): void {
  const suppliers = new Map<string, Column>();
  const isTentative = ({ options }: Column): boolean => options.includes('ignored');

  for (const column of sortBy(columns, 'rank', isTentative)) {
    const findSupplier = (meaning: ColumnMeaning): Column | undefined =>
      COMBINED_MEANINGS.includes(meaning) && !isTentative(column)
        ? undefined
        : suppliers.get(getTargetKey(column, meaning, today));

    const tiedColumn = column.options
      .map(findSupplier)
      .find((other) => other?.rank === column.rank);
    if (tiedColumn && column.rank !== RANK_OF_ANSWER && !isTentative(column)) {
      tiedColumn.options = uniq([...tiedColumn.options, 'ignored' as const]);
    }

    const options = column.options.filter((meaning) => !findSupplier(meaning));
    column.options = options.length > 0 ? options : ['ignored'];

    const [key, otherKey] = uniq(options.map((meaning) => getTargetKey(column, meaning, today)));
    if (key && !otherKey && !isTentative(column)) suppliers.set(key, column);
  }
}
