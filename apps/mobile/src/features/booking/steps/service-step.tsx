import { SERVICE_TYPES } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { ChoiceCard } from '../../../ui/choice-card';
import { ServiceSummary } from '../../orders/service-summary';
import { useUpdateDraft } from '../draft';
import type { StepProps } from './step-props';

export function ServiceStep({ values }: StepProps): ReactNode {
  const updateDraft = useUpdateDraft();

  return SERVICE_TYPES.map((serviceType) => (
    <ChoiceCard
      key={serviceType}
      isSelected={serviceType === values.serviceType}
      onPress={() => updateDraft({ serviceType })}
    >
      <ServiceSummary serviceType={serviceType} />
    </ChoiceCard>
  ));
}
