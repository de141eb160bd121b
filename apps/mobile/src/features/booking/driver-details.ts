import { driverNoteField, goodsFields, parseValue } from '@coldchain/contract';
import { areStopPiecesValid, parseTypedNumber } from '@coldchain/domain';
import compact from 'lodash/compact';

import type { Draft } from './draft';

/** A field is null if the user left it blank. */
export interface DriverDetails {
  goodsName: string | null;
  driverNote: string | null;
  stopPieces: number[] | null;
}

export function parsePieces(input = ''): number | undefined {
  return parseValue(goodsFields.pieces, parseTypedNumber(input));
}

function parseStopPieces({
  stops,
  pieces,
  piecesByStopKey = {},
}: Draft): number[] | null | undefined {
  const inputs = stops.map(({ key }) => piecesByStopKey[key]?.trim());
  if (stops.length === 1 || !inputs.some(Boolean)) return null;

  const stopPieces = compact(inputs.map(parsePieces));
  const isValid =
    stopPieces.length === stops.length && areStopPiecesValid(stopPieces, parsePieces(pieces) ?? 0);
  return isValid ? stopPieces : undefined;
}

/** A field is undefined while its input is invalid. */
export function parseDriverDetails(draft: Draft): {
  [Field in keyof DriverDetails]: DriverDetails[Field] | undefined;
} {
  const { goodsName, driverNote } = draft;

  return {
    goodsName: goodsName?.trim() ? parseValue(goodsFields.goodsName, goodsName) : null,
    driverNote: driverNote?.trim() ? parseValue(driverNoteField, driverNote) : null,
    stopPieces: parseStopPieces(draft),
  };
}
