import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { Card } from '../../../ui/card';
import { FieldError } from '../../../ui/text';
import { PickupPicker } from '../../timetable/pickup-picker';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import { getDraftLane } from '../draft-validation';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  required: { en: 'Choose a pickup time', zh: '请选择提货时段' },
});

interface WindowStepProps extends Pick<StepProps, 'values' | 'showErrors'> {
  title?: string;
}

export function WindowStep({ title, values, showErrors }: WindowStepProps): ReactNode {
  const t = useStrings();
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  const { data: quote } = useDraftPrice();

  return (
    <Card title={title}>
      <PickupPicker
        lane={getDraftLane(values)}
        legDurationsSec={quote?.legDurationsSec}
        value={values.window ? draft.window : null}
        onChange={(window) => updateDraft({ window })}
      />
      <FieldError>{showErrors && !values.window && t('required')}</FieldError>
    </Card>
  );
}
