import type { ReactNode } from 'react';

import { AppointmentField } from '../../arrivals/appointment-field';
import { useDraft, useUpdateDraft } from '../draft';
import { useDraftPrice } from '../draft-price';
import type { StepProps } from './step-props';

export function AppointmentTimeField({ values }: Pick<StepProps, 'values'>): ReactNode {
  const draft = useDraft();
  const updateDraft = useUpdateDraft();
  const { data: quote } = useDraftPrice();

  return (
    <AppointmentField
      pickup={values.window}
      legDurationsSec={quote?.legDurationsSec}
      value={draft.appointmentAt}
      onChange={(appointmentAt) => updateDraft({ appointmentAt })}
    />
  );
}
