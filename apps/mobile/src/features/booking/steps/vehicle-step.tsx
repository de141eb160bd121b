import { findOverload, isBookable } from '@coldchain/domain';
import sortBy from 'lodash/sortBy';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { ChoiceCard } from '../../../ui/choice-card';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { useOrderStrings } from '../../orders/strings';
import { useUpdateDraft } from '../draft';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  capacity: {
    en: 'Up to {{weight}} · {{volume}} m³',
    zh: '载重 {{weight}} · {{volume}} 方',
  },
  weight: { en: 'Your load is too heavy', zh: '货物超出载重' },
  volume: { en: 'Your load is too bulky', zh: '货物超出容积' },
  splitAdvice: {
    en: 'Few trucks carry this much. Splitting the load finds one sooner.',
    zh: '能承运的车辆很少，建议拆成多单发运。',
  },
});

export function VehicleStep({ values }: StepProps): ReactNode {
  const t = useStrings();
  const orderStrings = useOrderStrings();
  const { formatWeight } = useFormat();
  const { rates } = useConfig();
  const updateDraft = useUpdateDraft();
  const load = { weightKg: values.weightKg ?? 0, volumeM3: values.volumeM3 ?? 0 };

  return sortBy(rates.vehicles, 'lengthM').map((vehicle) => {
    const { lengthM, payloadKg, volumeM3 } = vehicle;
    const overload = findOverload(vehicle, load);
    const isEnabled = isBookable(vehicle, load);

    return (
      <ChoiceCard
        key={lengthM}
        isSelected={lengthM === values.vehicleLengthM}
        disabled={!isEnabled}
        onPress={() => updateDraft({ vehicleLengthM: lengthM })}
      >
        <IconTile icon={Truck} tone={isEnabled ? 'primary' : 'neutral'} />
        <Column fill>
          <Text bold color={isEnabled ? 'text' : 'neutral'}>
            {orderStrings('vehicleLength', { lengthM })}
          </Text>
          <Caption>{t('capacity', { weight: formatWeight(payloadKg), volume: volumeM3 })}</Caption>
          {overload && (
            <Caption bold color="warning">
              {t(isEnabled ? 'splitAdvice' : overload)}
            </Caption>
          )}
        </Column>
      </ChoiceCard>
    );
  });
}
