import { TEMP_BANDS, type TempBand } from '@coldchain/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useTerms } from '../../../i18n/terms';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { FieldError } from '../../../ui/text';
import { useOrderText } from '../../orders/order-text';
import { useDraft, useUpdateDraft } from '../draft';
import { toTypedTempRange } from '../draft-temp-target';
import { TempRangeFields } from './temp-range-fields';

const EMPTY_RANGE = { minCelsius: '', maxCelsius: '' };

const useStrings = defineStrings({
  band: { en: 'Temperature band', zh: '温区' },
  bandRequired: { en: 'Choose a temperature band', zh: '请选择温区' },
  setRange: { en: 'Set a custom range', zh: '自定义温区' },
});

/** The bands, and on request a range that starts from the limits of the chosen one. */
export function TempTargetCard({ showErrors }: { showErrors: boolean }): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { formatBand } = useOrderText();
  const { tempBand, tempRange } = useDraft();
  const updateDraft = useUpdateDraft();

  const bandOptions = TEMP_BANDS.map((value) => ({ value, label: formatBand(value) }));
  const rangeOption = { value: 'range', label: terms('customRange') } as const;
  const initialRange = tempBand ? toTypedTempRange({ tempBand, tempRange: null }) : EMPTY_RANGE;

  function selectOption(value: TempBand | 'range'): void {
    if (value !== 'range') updateDraft({ tempBand: value, tempRange: undefined });
  }

  return (
    <Card title={t('band')}>
      <ChipGroup
        label={t('band')}
        options={tempRange ? [...bandOptions, rangeOption] : bandOptions}
        value={tempRange ? 'range' : tempBand}
        onChange={selectOption}
      />
      <FieldError>{showErrors && !tempBand && !tempRange && t('bandRequired')}</FieldError>
      {tempRange ? (
        <TempRangeFields
          value={tempRange}
          onChange={(value) => updateDraft({ tempRange: value })}
          showErrors={showErrors}
        />
      ) : (
        <Button
          variant="plain"
          icon={SlidersHorizontal}
          label={t('setRange')}
          onPress={() => updateDraft({ tempRange: initialRange })}
        />
      )}
    </Card>
  );
}
