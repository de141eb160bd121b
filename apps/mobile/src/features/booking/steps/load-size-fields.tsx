import {
  computeRatedWeight,
  findSplitAdvice,
  getMaxCapacity,
  parseTypedNumber,
} from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { TextField } from '../../../ui/text-field';
import { RatedWeightRow } from '../../orders/freight-basis';
import { WeightField } from '../../orders/weight-field';
import { useDraft, useUpdateDraft } from '../draft';
import { SplitAdviceBanner } from './split-advice-banner';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  volumeM3: { en: 'Volume', zh: '体积' },
  volumeM3Unit: { en: 'm³', zh: '方' },
  volumeM3Invalid: {
    en: 'Volume must be a number above 0 and at most {{max}} m³',
    zh: '体积须为大于 0 且不超过 {{max}} 方的数字',
  },
  volumeM3TooLarge: {
    en: 'The largest truck holds {{max}} m³. Split this into {{loadCount}} orders.',
    zh: '最大车型可装 {{max}} 方，请拆成 {{loadCount}} 单发运。',
  },
});

/** The weight and the volume, and what follows from them for the truck and the price. */
export function LoadSizeFields({
  values,
  showErrors,
}: Pick<StepProps, 'values' | 'showErrors'>): ReactNode {
  const t = useStrings();
  const { rates } = useConfig();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  const { weightKg, volumeM3 } = values;
  const maxVolumeM3 = getMaxCapacity(rates.vehicles).volumeM3;
  const typedLoad = { weightKg: weightKg ?? 0, volumeM3: parseTypedNumber(draft.volumeM3) };
  const isVolumeTooLarge = typedLoad.volumeM3 > maxVolumeM3;

  function getVolumeError(): string | false {
    const max = formatNumber(maxVolumeM3);
    const advice = isVolumeTooLarge && findSplitAdvice(rates.vehicles, typedLoad);
    if (advice) return t('volumeM3TooLarge', { max, loadCount: formatNumber(advice.loadCount) });
    return showErrors && !volumeM3 && t('volumeM3Invalid', { max });
  }

  return (
    <>
      <WeightField
        value={draft.weightKg}
        onChangeText={(text) => updateDraft({ weightKg: text })}
        hasError={showErrors && !weightKg}
      />
      {!isVolumeTooLarge && <SplitAdviceBanner weightKg={weightKg} />}
      <TextField
        label={t('volumeM3')}
        unit={t('volumeM3Unit')}
        inputMode="decimal"
        value={draft.volumeM3}
        onChangeText={(text) => updateDraft({ volumeM3: text })}
        error={getVolumeError()}
      />
      {draft.serviceType !== 'dedicated' && weightKg !== undefined && volumeM3 !== undefined && (
        <RatedWeightRow
          ratedWeight={computeRatedWeight(draft.serviceType, { weightKg, volumeM3 }, rates)}
        />
      )}
    </>
  );
}
