import { MAX_WEIGHT_KG } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { TextField } from '../../ui/text-field';

const useStrings = defineStrings({
  label: { en: 'Weight', zh: '重量' },
  unit: { en: 'kg', zh: '公斤' },
  invalid: {
    en: 'Weight must be a number above 0 and at most {{max}} kg',
    zh: '重量须为大于 0 且不超过 {{max}} 公斤的数字',
  },
});

interface WeightFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  hasError: boolean;
  /** Replaces the label with an icon and a placeholder. */
  isCompact?: boolean;
}

export function WeightField({ hasError, isCompact, ...props }: WeightFieldProps): ReactNode {
  const t = useStrings();

  return (
    <TextField
      {...props}
      {...(isCompact && { isLabelHidden: true, icon: Weight, placeholder: t('label') })}
      label={t('label')}
      unit={t('unit')}
      inputMode="decimal"
      error={hasError && t('invalid', { max: formatNumber(MAX_WEIGHT_KG) })}
    />
  );
}
