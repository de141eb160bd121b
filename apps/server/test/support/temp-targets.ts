import { getBandForRange, TEMP_BANDS } from '@coldchain/domain';
import fc from 'fast-check';

/** The order fields of a range. */
export function buildTempTarget(minCelsius, maxCelsius) {
  const tempRange = { minCelsius, maxCelsius };
  return { tempBand: getBandForRange(tempRange), tempRange };
}

/** A band, a range without a lower limit, or a range with both limits. */
export const tempTargetArbitrary = fc.oneof(
  fc.constantFrom(...TEMP_BANDS).map((tempBand) => ({ tempBand, tempRange: null })),
  fc.integer({ min: -300, max: -1 }).map((maxTenths) => buildTempTarget(null, maxTenths / 10)),
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.integer({ min: -300, max: 170 }), fc.integer({ min: 10, max: 80 }))
      .map(([minTenths, widthTenths]) =>
        buildTempTarget(minTenths / 10, (minTenths + widthTenths) / 10),
      ),
  },
);
