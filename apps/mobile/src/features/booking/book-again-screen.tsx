import type { ReactNode } from 'react';

import { Card, HeroCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { WindowPicker } from '../orders/window-picker';
import { useDraft, useUpdateDraft } from './draft';
import { useDraftValues } from './draft-validation';
import { RunningPrice } from './running-price';
import { useStepSummaries } from './step-summaries';
import { SummaryStep } from './steps/summary-step';
import { WarehouseField } from './steps/warehouse-field';
import { useBookingStrings } from './strings';
import { SubmitOrderButton } from './submit-order-button';

/** The fields that a copied order lacks, above its summary. */
export function BookAgainScreen(): ReactNode {
  const t = useBookingStrings();
  const { hasWarehouseDelivery, warehouseName, appointmentNo } = useDraft();
  const values = useDraftValues();
  const summaries = useStepSummaries(values);
  const updateDraft = useUpdateDraft();

  return (
    <Screen
      title={t('bookAgain')}
      footer={
        <>
          <RunningPrice />
          <SubmitOrderButton />
        </>
      }
    >
      {summaries.route !== undefined && (
        <HeroCard>
          <Text size="title" color="onBrand">
            {summaries.route}
          </Text>
          <Caption color="onBrandMuted">{summaries.service}</Caption>
          <Caption color="onBrandMuted">{summaries.goods}</Caption>
        </HeroCard>
      )}
      <Card title={t('window')}>
        <WindowPicker
          value={values.window ?? null}
          onChange={(window) => updateDraft({ window })}
        />
      </Card>
      {hasWarehouseDelivery && (
        <Card title={warehouseName}>
          <WarehouseField name="appointmentNo" showErrors={appointmentNo !== ''} />
        </Card>
      )}
      <SummaryStep values={values} />
    </Screen>
  );
}
