import {
  findTempRangeProblem,
  getBandForRange,
  getTempLimits,
  RANGE_DECIMALS,
  TEMP_BANDS,
  type TempBand,
  type TempLimits,
  type TempRange,
  type TempTarget,
} from '@coldchain/domain';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import round from 'lodash/round';
import uniq from 'lodash/uniq';

import { normalizeWithoutSpaces } from './normalize-value';

const BAND_PATTERNS: Record<TempBand, RegExp> = {
  frozen: /冷冻|速冻|冰冻|冻[品货]|frozen/,
  chilled: /冷藏|冷鲜|chilled/,
  fresh: /保鲜|fresh/,
};
const FILLER_PATTERN =
  /°c?|摄氏度|度|(?<=\d)c|[():,/]|恒温|[保储贮]存|存[储放]|保持|要求|温[度区]|运输|全程|左右|车/g;

const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
const SETPOINT_PATTERN = new RegExp(`^${NUMBER}$`);
const MAXIMUM_PATTERN = new RegExp(`^(?:≤|<=?|低于|不高于|below)?${NUMBER}(?:及?以下|orbelow)?$`);
const RANGE_PATTERN = new RegExp(`^${NUMBER}(~|至|到|to|-)${NUMBER}$`);
const TOLERANCE_PATTERN = new RegExp(`^${NUMBER}±${NUMBER}$`);

/** Goods that are kept this cold cannot be too cold. */
const DEEP_FROZEN_CELSIUS = -10;

function findBandTarget(matchesLimits: (limits: TempLimits) => boolean): TempTarget | undefined {
  return TEMP_BANDS.map((tempBand) => ({ tempBand, tempRange: null })).find((target) =>
    matchesLimits(getTempLimits(target)),
  );
}

/** A range that equals a band's limits is that band. */
function toRangeTarget(tempRange: TempRange): TempTarget {
  const target = { tempBand: getBandForRange(tempRange), tempRange };
  return findBandTarget((limits) => isEqual(limits, getTempLimits(target))) ?? target;
}

function parseRange(text: string): TempRange | undefined {
  const [, center, tolerance] = TOLERANCE_PATTERN.exec(text)?.map(Number) ?? [];
  if (center !== undefined && tolerance !== undefined) {
    return {
      minCelsius: round(center - tolerance, RANGE_DECIMALS),
      maxCelsius: round(center + tolerance, RANGE_DECIMALS),
    };
  }

  const [, firstText, separator, secondText] = RANGE_PATTERN.exec(text) ?? [];
  const [first, second] = [Number(firstText), Number(secondText)];
  // In -18-22 or 零下18到22, the sign can apply to both numbers.
  const mayLackSign =
    first < 0 &&
    second > 0 &&
    (first <= DEEP_FROZEN_CELSIUS || (separator === '-' && second !== -first));
  // In 0--4, the second dash can be a sign or part of the separator.
  if (!separator || mayLackSign || (first >= 0 && text.includes('--'))) return undefined;
  return { minCelsius: Math.min(first, second), maxCelsius: Math.max(first, second) };
}

function parseDegrees(text: string): TempTarget | undefined {
  const range = parseRange(text);
  if (range) return toRangeTarget(range);

  const celsius = Number(MAXIMUM_PATTERN.exec(text)?.[1]);
  const isSetpoint = SETPOINT_PATTERN.test(text);
  if (isSetpoint ? celsius <= DEEP_FROZEN_CELSIUS : celsius < 0) {
    return toRangeTarget({ minCelsius: null, maxCelsius: celsius });
  }
  return findBandTarget(({ min, max }) =>
    isSetpoint ? min <= celsius && celsius <= max : celsius === max,
  );
}

function extractDegrees(text: string): string {
  return Object.values(BAND_PATTERNS)
    .reduce((rest, pattern) => rest.replace(pattern, ''), text)
    .replace(FILLER_PATTERN, '')
    .replace(/零下|负/g, '-');
}

/** `texts` are a row's temperature cells, such as a band and a range, or a minimum and a maximum. */
export function parseTemperature(
  texts: string[],
): TempTarget | 'unreadable' | 'conflicting' | 'out_of_range' {
  const normalizedTexts = texts.map(normalizeWithoutSpaces);
  const [tempBand, otherBand] = TEMP_BANDS.filter((band) =>
    BAND_PATTERNS[band].test(normalizedTexts.join()),
  );
  if (otherBand) return 'conflicting';

  const degreesText = uniq(compact(normalizedTexts.map(extractDegrees))).join('~');
  if (degreesText === '' && tempBand) return { tempBand, tempRange: null };

  const target = parseDegrees(degreesText);
  if (!target) return 'unreadable';
  if (target.tempRange && findTempRangeProblem(target.tempRange)) return 'out_of_range';

  const isBelowZero = getTempLimits(target).max < 0;
  return tempBand && isBelowZero !== (tempBand === 'frozen') ? 'conflicting' : target;
}
