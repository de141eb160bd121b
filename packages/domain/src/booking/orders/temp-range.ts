import findLast from 'lodash/findLast';
import round from 'lodash/round';

import { TEMP_BANDS, type TempBand } from '../../common/bands';
import { getTempLimits, type TempRange } from '../../common/temp-limits';

/** What an ordinary refrigerated truck can hold. */
export const MIN_RANGE_CELSIUS = -30;
export const MAX_RANGE_CELSIUS = 25;
/** A truck's temperature cycles around its setpoint, so no narrower range can be held. */
export const MIN_RANGE_WIDTH_CELSIUS = 1;
export const RANGE_DECIMALS = 1;

export interface TempRangeProblem {
  field: keyof TempRange;
  code: 'malformed' | 'unsupported' | 'required' | 'too_narrow';
}

function findLimitProblem(range: TempRange, field: keyof TempRange): TempRangeProblem | null {
  const celsius = range[field];
  if (celsius === null) return null;
  if (round(celsius, RANGE_DECIMALS) !== celsius) return { field, code: 'malformed' };

  const isSupported = MIN_RANGE_CELSIUS <= celsius && celsius <= MAX_RANGE_CELSIUS;
  return isSupported ? null : { field, code: 'unsupported' };
}

/** Goods that are not frozen need a `minCelsius`, or they could freeze without an alert. */
function findWidthProblem({ minCelsius, maxCelsius }: TempRange): TempRangeProblem | null {
  if (minCelsius === null) return maxCelsius < 0 ? null : { field: 'minCelsius', code: 'required' };

  const isWideEnough = round(maxCelsius - minCelsius, RANGE_DECIMALS) >= MIN_RANGE_WIDTH_CELSIUS;
  return isWideEnough ? null : { field: 'maxCelsius', code: 'too_narrow' };
}

/** A limit that is NaN is `malformed`. */
export function findTempRangeProblem(range: TempRange): TempRangeProblem | null {
  return (
    findLimitProblem(range, 'minCelsius') ??
    findLimitProblem(range, 'maxCelsius') ??
    findWidthProblem(range)
  );
}

/** The warmest band whose vehicles reach `minCelsius`. The order is priced and matched as that. */
export function getBandForRange({ minCelsius }: TempRange): TempBand {
  const reachesMin = (tempBand: TempBand): boolean =>
    minCelsius !== null && getTempLimits({ tempBand, tempRange: null }).min <= minCelsius;
  return findLast(TEMP_BANDS, reachesMin) ?? 'frozen';
}
