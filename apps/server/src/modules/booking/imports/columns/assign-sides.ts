import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';
import uniq from 'lodash/uniq';

import { findAddressPart, findSide, type Column, type Side } from './column';

function isLocation(column: Column): boolean {
  const part = findAddressPart(column);
  return part === 'Address' || part === 'Region';
}

function lacksSide(column: Column): boolean {
  const part = findAddressPart(column);
  return isEqual(column.options, [`stop${part}`, `pickup${part}`]);
}

/** The side of the address columns that directly precede `column`. */
function findPrecedingSide(columns: Column[], column: Column): Side | undefined {
  const neighbors = takeRightWhile(columns.slice(0, columns.indexOf(column)), findAddressPart);
  return compact(neighbors.map(findSide)).at(-1);
}

/** For a column such as 电话 that the sheet has once. Most sheets describe only the drop-off. */
function chooseSide(columns: Column[], column: Column): Side | undefined {
  const listCounterparts = (side: Side): Column[] =>
    columns.filter(
      (other) =>
        findSide(other) === side &&
        (isLocation(column)
          ? isLocation(other)
          : findAddressPart(other) === findAddressPart(column)),
    );
  const stopColumns = listCounterparts('stop');
  const followsPickup = findPrecedingSide(columns, column) === 'pickup';

  if (stopColumns.length === 0) {
    const fitsBoth =
      followsPickup && !isLocation(column) && listCounterparts('pickup').length === 0;
    return fitsBoth ? undefined : 'stop';
  }
  if (followsPickup) return 'pickup';

  const { level, stopSeq } = column;
  const repeatsStop = stopColumns.some(
    (other) =>
      findAddressPart(other) === 'Address' && other.level === level && other.stopSeq === stopSeq,
  );
  return repeatsStop && findAddressPart(column) === 'Address' ? undefined : 'stop';
}

/** Decides whether each column such as 地址 or 电话 belongs to the pickup or to the drop-off. */
export function assignSides(columns: Column[]): void {
  const unsidedColumns = columns.filter(lacksSide);

  for (const column of sortBy(unsidedColumns, (unsided) => !isLocation(unsided))) {
    const part = findAddressPart(column);
    const duplicates = unsidedColumns.filter(
      (other) => other.heading === column.heading && findAddressPart(other) === part,
    );
    // Two equal columns are in the same order as the sides' other columns.
    const sides = uniq(compact(columns.map(findSide)));
    const sideByOrder = sides.length === 2 ? sides[duplicates.indexOf(column)] : undefined;
    const side = duplicates.length === 1 ? chooseSide(columns, column) : sideByOrder;

    column.options = side && part ? [`${side}${part}`] : [...column.options, 'ignored'];
  }
}
