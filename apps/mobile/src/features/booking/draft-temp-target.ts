import {
  findTempRangeProblem,
  getBandForRange,
  getTempLimits,
  parseTypedCelsius,
  type TempRange,
  type TempTarget,
} from '@coldchain/domain';

import type { Draft, TypedTempRange } from './draft';

export function toTypedTempRange(target: TempTarget): TypedTempRange {
  const { min, max } = getTempLimits(target);
  return { minCelsius: min === -Infinity ? '' : String(min), maxCelsius: String(max) };
}

/** The result still has to be validated. */
export function parseTempRange(typedRange: TypedTempRange): TempRange {
  const maxCelsius = parseTypedCelsius(typedRange.maxCelsius);
  if (!typedRange.minCelsius.trim()) return { minCelsius: null, maxCelsius };

  // The trade writes −22～−25. Any other reversed pair may lack a minus sign, so it stays invalid.
  const minCelsius = parseTypedCelsius(typedRange.minCelsius);
  return maxCelsius < minCelsius && minCelsius < 0
    ? { minCelsius: maxCelsius, maxCelsius: minCelsius }
    : { minCelsius, maxCelsius };
}

/** Undefined while the input is missing or invalid. */
export function parseTempTarget(draft: Draft): TempTarget | undefined {
  if (!draft.tempRange)
    return draft.tempBand ? { tempBand: draft.tempBand, tempRange: null } : undefined;

  const tempRange = parseTempRange(draft.tempRange);
  return findTempRangeProblem(tempRange)
    ? undefined
    : { tempBand: getBandForRange(tempRange), tempRange };
}
