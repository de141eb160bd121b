import type { ColumnMeaning } from '@coldchain/contract';

import { findUnitByMeaning, QUANTITY_FIELDS, type QuantityField } from '../values/quantities';

export type Side = 'pickup' | 'stop';
export type AddressPart = 'Region' | 'Address' | 'Site' | 'Contact' | 'Phone';

export const RANK_OF_ANSWER = -1;
export const RANK_OF_VALUES = Infinity;

/** What a heading, or else the values, say of a column. */
export interface Interpretation {
  /** The possible meanings. The column is clear when one is left. */
  options: ColumnMeaning[];
  /** Of two columns with one meaning, the lower rank is read. */
  rank: number;
  /** Orders the cells of one address, from the province down. A whole address has level 0. */
  level: number;
  stopSeq: number;
}

export interface ValueColumn extends Interpretation {
  /** -1 for a value from the title rows. */
  index: number;
  /** One for each order row. */
  values: string[];
}

export interface Column extends ValueColumn {
  letter: string;
  heading: string | null;
  answerKey: string;
}

export function getMeaning({ options }: Interpretation): ColumnMeaning | null {
  return options.length === 1 ? (options[0] ?? null) : null;
}

export function findSide(column: Interpretation): Side | undefined {
  const meaning = findAddressPart(column) && getMeaning(column);
  return (['pickup', 'stop'] as const).find((side) => meaning?.startsWith(side));
}

export function findAddressPart({ options: [option] }: Interpretation): AddressPart | undefined {
  return /(?:Region|Address|Site|Contact|Phone)$/.exec(option ?? '')?.[0] as
    AddressPart | undefined;
}

/** The quantity that a column is known to hold, even if its unit is unclear. */
export function findQuantityField({ options }: Interpretation): QuantityField | undefined {
  return QUANTITY_FIELDS.find((field) =>
    options.every((option) => findUnitByMeaning(option)?.field === field),
  );
}
