import {
  getTempLimits,
  isTempBand,
  type Language,
  type TempLimits,
  type TempTarget,
} from '@coldchain/domain';

import { TERMS } from './terms';

/** A dash between two limits could be read as a minus sign. */
const NEGATIVE_RANGE_SEPARATORS = { en: ' to ', zh: '～' };

/** `≤ −18°C`, `0–4°C` or `−25 to −22°C`. */
export function formatTempLimits({ min, max }: TempLimits, language: Language): string {
  const separator = min < 0 ? NEGATIVE_RANGE_SEPARATORS[language] : '–';
  const text = min === -Infinity ? `≤ ${max}` : `${min}${separator}${max}`;
  return `${text.replaceAll('-', '−')}°C`;
}

/** A range is not named after its band, which would call fish at −2 to 2°C frozen. */
export function formatTempTarget(target: TempTarget, language: Language): string {
  const { tempBand, tempRange } = target;
  if (!tempRange && !isTempBand(tempBand)) return TERMS.unknownBand[language];

  const name = TERMS[tempRange ? 'customRange' : tempBand][language];
  return `${name} ${formatTempLimits(getTempLimits(target), language)}`;
}
