import type {
  ImportDefaults,
  ImportDraft,
  ImportRow,
  LabeledAddress,
  OrderImport,
} from '@coldchain/contract';
import type { Instant, Market } from '@coldchain/domain';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { getMeaning, type ValueColumn } from '../columns/column';
import type { SheetRow } from '../sheets/sheet';
import { parseLocation } from '../values/locations';
import { createMarketLocator } from '../values/markets';
import { parsePhones } from '../values/phones';
import {
  applyDefaultPickup,
  applyFieldDefaults,
  isPickupAbsent,
  listAbsentFields,
} from './apply-defaults';
import { combineLineItems } from './combine-line-items';
import { readPickup, readStops, type AddressContext } from './read-addresses';
import { readFields } from './read-fields';
import {
  combinePeriods,
  readLatestArrival,
  readPickupWindow,
  type TimeContext,
} from './read-times';
import { mergeReadings, type Cell } from './reading';
import { reportMissingFields } from './report-missing';

const REQUIRED_FIELDS: (keyof ImportDraft)[] = [
  'pickup',
  'stops',
  'windowStart',
  'tempBand',
  'weightKg',
  'volumeM3',
  'pieces',
];
/** These are chosen for the whole sheet, unless some of its rows state them. */
const CHOSEN_FIELDS: (keyof ImportDraft)[] = ['serviceType', 'goodsCategory'];

export interface OrderHints {
  now: Instant;
  addressBook: LabeledAddress[];
  markets: Market[];
  defaults: ImportDefaults;
  pickupDate?: string;
}

function listCells(sheetRows: SheetRow[], rowIndex: number, columns: ValueColumn[]): Cell[] {
  return columns.flatMap((column) => {
    const text = column.values[rowIndex];
    const [above, own, below] = [-1, 0, 1].map(
      (offset) => sheetRows[rowIndex + offset]?.mergeStarts[column.index],
    );
    const isShared = own !== undefined && (own === above || own === below);
    return text ? { column, text, isShared } : [];
  });
}

function readRow(
  rowNumber: number,
  cells: Cell[],
  context: AddressContext & TimeContext,
): ImportRow {
  const readings = [
    readPickup(cells, context),
    readStops(cells, context),
    readPickupWindow(cells, context),
    readLatestArrival(cells, context.now),
    ...readFields(cells),
  ];
  return { rowNumber, ...mergeReadings(readings) };
}

function listAbsentTimes(columns: ValueColumn[], now: Instant): OrderImport['absentFields'] {
  const periods = columns
    .filter((column) => /^pickup(?:End)?Time$/.test(getMeaning(column) ?? ''))
    .flatMap(({ values }) => uniq(compact(values)))
    .map((text) => combinePeriods([text], now));

  return compact([
    periods.every((period) => period && !period.date) && 'pickupDate',
    periods.every((period) => (period?.startMs ?? period?.endMs) === undefined) && 'pickupHours',
  ]);
}

function hasSeveralPickupSites(columns: ValueColumn[]): boolean {
  return columns
    .filter((column) => /^pickup(?:Site|Address)$/.test(getMeaning(column) ?? ''))
    .some(({ values }) => uniq(compact(values)).length > 1);
}

/** A default fills in only what the whole sheet lacks, never one row's empty cell. */
export function readOrders(
  sheetRows: SheetRow[],
  columns: ValueColumn[],
  { now, addressBook, markets, defaults, pickupDate }: OrderHints,
): Pick<OrderImport, 'rows' | 'absentFields'> {
  const absentTimes = listAbsentTimes(columns, now);
  const context = {
    now,
    addressBook,
    locateInMarket: createMarketLocator(markets),
    parseLocation: memoize(parseLocation, (...texts) => JSON.stringify(texts)),
    parsePhones: memoize(parsePhones, (texts) => JSON.stringify(texts)),
    pickupDate: absentTimes.includes('pickupDate') ? pickupDate : undefined,
    pickupHours: defaults.pickupHours,
  };
  const statedRows = combineLineItems(
    sheetRows.map(({ rowNumber }, rowIndex) =>
      readRow(rowNumber, listCells(sheetRows, rowIndex, columns), context),
    ),
  );

  const absentFields = listAbsentFields(statedRows);
  const lacksPickup = isPickupAbsent(statedRows);
  const pickup = lacksPickup && defaults.pickup;
  const hasSeveralSites = hasSeveralPickupSites(columns);
  const requiredFields = [...REQUIRED_FIELDS, ...difference(CHOSEN_FIELDS, absentFields)];

  return {
    rows: statedRows
      .map((row) => (pickup ? applyDefaultPickup(row, pickup, hasSeveralSites) : row))
      .map((row) => applyFieldDefaults(row, defaults, absentFields))
      .map((row) => reportMissingFields(row, requiredFields)),
    absentFields: compact([lacksPickup && 'pickup', ...absentTimes, ...absentFields]),
  };
}
