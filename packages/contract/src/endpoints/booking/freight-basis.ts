import { RATED_WEIGHT_REASONS } from '@coldchain/domain';

import { booleanField, numberField } from '../../fields';
import { allowMissing, allowNull, defineEnum, defineObject } from '../../schema';

const ratedWeightSchema = defineObject({
  weightKg: numberField,
  reason: defineEnum(RATED_WEIGHT_REASONS),
  volumetricKgPerM3: allowNull(numberField).description('Null if the rates ignore the volume'),
});

/** Why the freight line has its amount. */
export const freightBasisFields = {
  ratedWeight: allowMissing(allowNull(ratedWeightSchema)).description(
    'The weight that the freight is computed from. Null for a dedicated vehicle, or if it was not recorded.',
  ),
  isMinFreight: allowMissing(booleanField).description(
    "Whether the freight was raised to the service's minimum",
  ),
};
