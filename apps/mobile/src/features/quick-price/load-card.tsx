import { TEMP_BANDS } from '@coldchain/domain';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { ChipGrid } from '../../ui/chip-grid';
import { useOrderText } from '../orders/order-text';
import { WeightField } from '../orders/weight-field';
import { quickPriceInputsAtom, updateInputsAtom } from './inputs';
import { useQuickPriceStrings } from './strings';

export function LoadCard({ isWeightValid }: { isWeightValid: boolean }): ReactNode {
  const t = useQuickPriceStrings();
  const { formatBand } = useOrderText();
  const inputs = useAtomValue(quickPriceInputsAtom);
  const updateInputs = useSetAtom(updateInputsAtom);

  return (
    <Card>
      <ChipGrid
        minChipWidth="30%"
        label={t('band')}
        options={TEMP_BANDS.map((value) => ({
          value,
          label: formatBand(value).replace(' ', '\n'),
        }))}
        value={inputs.tempBand}
        onChange={(tempBand) => updateInputs({ tempBand })}
      />
      <WeightField
        isCompact
        value={inputs.weightKg}
        onChangeText={(weightKg) => updateInputs({ weightKg })}
        hasError={!isWeightValid && inputs.weightKg.trim() !== ''}
      />
    </Card>
  );
}
