import { ARRIVAL_RISKS } from '@coldchain/domain';

import { instantField } from '../../fields';
import { allowMissing, allowNull, defineEnum, defineObject } from '../../schema';

const riskField = defineEnum(ARRIVAL_RISKS);

export const latestArrivalField = allowMissing(allowNull(instantField)).description(
  'When the vehicle must reach the last stop',
);

export const arrivalRiskField = allowMissing(allowNull(riskField)).description(
  'Why `latestArrivalAt` is in doubt now',
);

export const arrivalWarningSchema = defineObject({
  risk: riskField,
  latestArrivalAt: instantField,
  estimatedAt: instantField,
});
