import { MAX_PIECES } from '@coldchain/contract';
import { GOODS_CATEGORIES } from '@coldchain/domain';
import { formatNumber } from '@coldchain/presentation';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useTerms } from '../../../i18n/terms';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { FieldError } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useDraft, useUpdateDraft } from '../draft';
import { BookedReferenceBanner } from './booked-reference-banner';
import { DriverDetailsCard } from './driver-fields';
import { LoadSizeFields } from './load-size-fields';
import type { StepProps } from './step-props';
import { TempTargetCard } from './temp-target-card';

const useStrings = defineStrings({
  category: { en: 'Category', zh: '货物类别' },
  categoryRequired: { en: 'Choose a category', zh: '请选择货物类别' },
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

      <TempTargetCard showErrors={showErrors} />

      <Card>
        <LoadSizeFields values={values} showErrors={showErrors} />
        <TextField
          label={t('pieces')}
          unit={t('piecesUnit')}
          inputMode="numeric"
          value={draft.pieces}
          onChangeText={(pieces) => updateDraft({ pieces })}
          error={
            showErrors && !values.pieces && t('piecesInvalid', { max: formatNumber(MAX_PIECES) })
          }
        />
      </Card>

      <DriverDetailsCard values={values} showErrors={showErrors} />

      <Card>
        <TextField
          label={t('reference')}
          value={draft.reference}
          onChangeText={(reference) => updateDraft({ reference })}
          error={values.reference === undefined && t('referenceInvalid')}
        />
        <BookedReferenceBanner values={values} />
      </Card>
    </>
  );
}
