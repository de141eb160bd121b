import { MAX_PIECES, MAX_VOLUME_M3 } from '@coldchain/contract';
import { GOODS_CATEGORIES, MAX_WEIGHT_KG, TEMP_BANDS } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useTerms } from '../../../i18n/terms';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { FieldError } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useOrderText } from '../../orders/order-text';
import { useDraft, useUpdateDraft } from '../draft';
import type { StepProps } from './step-props';

const QUANTITY_FIELDS = [
  { name: 'weightKg', max: MAX_WEIGHT_KG, inputMode: 'decimal' },
  { name: 'volumeM3', max: MAX_VOLUME_M3, inputMode: 'decimal' },
  { name: 'pieces', max: MAX_PIECES, inputMode: 'numeric' },
] as const;

const useStrings = defineStrings({
  category: { en: 'Category', zh: '货物类别' },
  categoryRequired: { en: 'Choose a category', zh: '请选择货物类别' },
  band: { en: 'Temperature band', zh: '温区' },
  bandRequired: { en: 'Choose a temperature band', zh: '请选择温区' },
  weightKg: { en: 'Weight', zh: '重量' },
  weightKgUnit: { en: 'kg', zh: '公斤' },
  weightKgInvalid: {
    en: 'Weight must be a number above 0 and at most {{max}} kg',
    zh: '重量须为大于 0 且不超过 {{max}} 公斤的数字',
  },
  volumeM3: { en: 'Volume', zh: '体积' },
  volumeM3Unit: { en: 'm³', zh: '方' },
  volumeM3Invalid: {
    en: 'Volume must be a number above 0 and at most {{max}} m³',
    zh: '体积须为大于 0 且不超过 {{max}} 方的数字',
  },
  pieces: { en: 'Pieces', zh: '件数' },
  piecesUnit: { en: 'pcs', zh: '件' },
  piecesInvalid: { en: 'Enter a whole number from 1 to {{max}}', zh: '请输入 1 至 {{max}} 的整数' },
  reference: { en: 'Your reference (optional)', zh: '自定义单号（选填）' },
  referenceInvalid: {
    en: 'Use one line of 60 characters or fewer',
    zh: '请输入 60 字以内的单行文字',
  },
});

export function GoodsStep({ values, showErrors }: StepProps): ReactNode {
  const t = useStrings();
  const terms = useTerms();
  const { formatBand } = useOrderText();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();

  return (
    <>
      <Card title={t('category')}>
        <ChipGroup
          label={t('category')}
          options={GOODS_CATEGORIES.map((value) => ({ value, label: terms(value) }))}
          value={draft.goodsCategory}
          onChange={(goodsCategory) => updateDraft({ goodsCategory })}
        />
        <FieldError>{showErrors && !values.goodsCategory && t('categoryRequired')}</FieldError>
      </Card>

      <Card title={t('band')}>
        <ChipGroup
          label={t('band')}
          options={TEMP_BANDS.map((value) => ({ value, label: formatBand(value) }))}
          value={draft.tempBand}
          onChange={(tempBand) => updateDraft({ tempBand })}
        />
        <FieldError>{showErrors && !values.tempBand && t('bandRequired')}</FieldError>
      </Card>

      <Card>
        {QUANTITY_FIELDS.map(({ name, max, inputMode }) => (
          <TextField
            key={name}
            label={t(name)}
            unit={t(`${name}Unit`)}
            inputMode={inputMode}
            value={draft[name]}
            onChangeText={(text) => updateDraft({ [name]: text })}
            error={showErrors && !values[name] && t(`${name}Invalid`, { max: formatNumber(max) })}
          />
        ))}
        <TextField
          label={t('reference')}
          value={draft.reference}
          onChangeText={(reference) => updateDraft({ reference })}
          error={values.reference === undefined && t('referenceInvalid')}
        />
      </Card>
    </>
  );
}
