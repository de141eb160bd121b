import { MAX_WEIGHT_KG, TEMP_BANDS } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import { useAtomValue, useSetAtom } from 'jotai';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { Card } from '../../ui/card';
import { ChipGrid } from '../../ui/chip-grid';
import { TextField } from '../../ui/text-field';
import { useOrderText } from '../orders/order-text';
import { quickPriceInputsAtom, updateInputsAtom } from './inputs';

const useStrings = defineStrings({
  band: { en: 'Temperature band', zh: '温区' },
  weightKg: { en: 'Weight', zh: '重量' },
  weightKgUnit: { en: 'kg', zh: '公斤' },
  weightKgInvalid: {
    en: 'Weight must be a number above 0 and at most {{max}} kg',
    zh: '重量须为大于 0 且不超过 {{max}} 公斤的数字',
  },
});

export function LoadCard({ isWeightValid }: { isWeightValid: boolean }): ReactNode {
  const t = useStrings();
  const { formatBand } = useOrderText();
  const inputs = useAtomValue(quickPriceInputsAtom);
  const updateInputs = useSetAtom(updateInputsAtom);
  const hasWeightError = !isWeightValid && inputs.weightKg.trim() !== '';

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
      <TextField
        isLabelHidden
        icon={Weight}
        label={t('weightKg')}
        placeholder={t('weightKg')}
        unit={t('weightKgUnit')}
        inputMode="decimal"
        value={inputs.weightKg}
        onChangeText={(weightKg) => updateInputs({ weightKg })}
        error={hasWeightError && t('weightKgInvalid', { max: formatNumber(MAX_WEIGHT_KG) })}
      />
    </Card>
  );
}
