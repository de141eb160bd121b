import {
  findTempRangeProblem,
  MAX_RANGE_CELSIUS,
  MIN_RANGE_CELSIUS,
  MIN_RANGE_WIDTH_CELSIUS,
  RANGE_DECIMALS,
  TEMP_BANDS,
  type TempRange,
  type TempRangeProblem,
} from '@coldchain/domain';

import { numberField } from '../../fields';
import { allowNull, defineEnum, defineObject } from '../../schema';

const PROBLEM_MESSAGES: Record<TempRangeProblem['code'], string> = {
  malformed: `must have at most ${RANGE_DECIMALS} decimal`,
  unsupported: `must be from ${MIN_RANGE_CELSIUS} to ${MAX_RANGE_CELSIUS}`,
  required: 'can be null only if maxCelsius is below 0',
  too_narrow: `must be at least ${MIN_RANGE_WIDTH_CELSIUS} above minCelsius`,
};

const tempRangeSchema = defineObject({
  minCelsius: allowNull(numberField),
  maxCelsius: numberField,
}).custom((range: TempRange, helpers) => {
  const problem = findTempRangeProblem(range);
  return problem
    ? helpers.message({ custom: `tempRange.${problem.field} ${PROBLEM_MESSAGES[problem.code]}` })
    : range;
});

export const tempTargetFields = {
  tempBand: defineEnum(TEMP_BANDS),
  tempRange: allowNull(tempRangeSchema).description(
    'If set, the goods must stay within it, and `tempBand` decides only the price and the vehicle',
  ),
};
