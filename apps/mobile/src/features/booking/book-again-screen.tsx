import { useState, type ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { useDraft } from './draft';
import { useDraftValues } from './draft-validation';
import { RunningPrice } from './running-price';
import { AppointmentTimeField } from './steps/appointment-time-field';
import { SummaryStep } from './steps/summary-step';
import { WarehouseField } from './steps/warehouse-field';
import { WindowStep } from './steps/window-step';
import { useBookingStrings } from './strings';
import { SubmitOrderButton } from './submit-order-button';

/** The summary of a copied order, with the fields that the copy lacks. */
export function BookAgainScreen(): ReactNode {
  const t = useBookingStrings();
  const { hasWarehouseDelivery, warehouseName, appointmentNo } = useDraft();
  const values = useDraftValues();
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const showErrors = failedAttemptCount > 0;
  const hasMissingField = !values.window || values.warehouseDelivery === undefined;
  const countFailedAttempt = (): void => setFailedAttemptCount(failedAttemptCount + 1);

  return (
    <Screen
      title={t('bookAgain')}
      failedAttemptCount={failedAttemptCount}
      footer={
        <>
          <RunningPrice />
          <SubmitOrderButton onMissingField={hasMissingField ? countFailedAttempt : undefined} />
        </>
      }
    >
      <SummaryStep values={values}>
        {hasWarehouseDelivery && (
          <Card title={warehouseName}>
            <WarehouseField name="appointmentNo" showErrors={showErrors || appointmentNo !== ''} />
            <AppointmentTimeField values={values} />
          </Card>
        )}
        <WindowStep title={t('window')} values={values} showErrors={showErrors} />
      </SummaryStep>
    </Screen>
  );
}
