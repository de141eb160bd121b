import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useIsWithinDoubleTap } from '../../ui/double-tap';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { BookingGuard } from '../standing/booking-guard';
import { recordStepAtom } from './draft';
import { isStepComplete, listSteps, useDraftValues } from './draft-validation';
import { RunningPrice } from './running-price';
import { StepContent } from './step-content';
import type { StepName } from './step-names';
import { useBookingStrings } from './strings';
import { SubmitOrderButton } from './submit-order-button';

function StepProgress({ number, total }: { number: number; total: number }): ReactNode {
  const t = useBookingStrings();

  return (
    <>
      <ProgressBar completedCount={number} totalCount={total} />
      <Caption>{t('progress', { number, total })}</Caption>
    </>
  );
}

/** One step of the stepper. Each step is its own entry in the stack, so the system's Back works. */
export function NewOrderScreen({ navigation, route }: ScreenProps<'NewOrder'>): ReactNode {
  const t = useBookingStrings();
  const values = useDraftValues();
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const recordStep = useSetAtom(recordStepAtom);
  const isFocused = useIsFocused();
  const isWithinDoubleTap = useIsWithinDoubleTap(String(isFocused));

  const steps = listSteps(values);
  const step = steps.includes(route.params.step) ? route.params.step : 'service';
  const stepIndex = steps.indexOf(step);
  const [previousStep, nextStep] = [steps[stepIndex - 1], steps[stepIndex + 1]];
  const isFromSummary = route.params.from === 'summary';

  function openStep(targetStep: StepName): void {
    recordStep(targetStep);
    navigation.push('NewOrder', { step: targetStep });
  }

  function goForward(): void {
    if (!isStepComplete(step, values)) setFailedAttemptCount(failedAttemptCount + 1);
    else if (isFromSummary) goBack();
    else if (nextStep) openStep(nextStep);
  }

  // After a reload or a deep link, the earlier steps are not in the stack.
  function goBack(): void {
    const targetStep = isFromSummary ? 'summary' : previousStep;
    const routeBelow = navigation.getState().routes.at(-2)?.name;
    const isStepBelow = ['NewOrder', 'BookAgain', 'QuickPrice'].includes(routeBelow ?? '');
    if (targetStep && !isStepBelow) navigation.replace('NewOrder', { step: targetStep });
    else navigation.goBack();
  }

  return (
    <Screen
      title={t(step)}
      onBack={goBack}
      scrollable={step !== 'route'}
      failedAttemptCount={failedAttemptCount}
      subheader={<StepProgress number={stepIndex + 1} total={steps.length} />}
      footer={
        <>
          <RunningPrice />
          {nextStep ? (
            <Button
              label={t(isFromSummary ? 'done' : 'next')}
              isInert={!isFocused || isWithinDoubleTap}
              onPress={goForward}
            />
          ) : (
            <SubmitOrderButton />
          )}
        </>
      }
    >
      {step === 'service' && <BookingGuard />}
      <StepContent
        step={step}
        values={values}
        showErrors={failedAttemptCount > 0}
        failedAttemptCount={failedAttemptCount}
      />
    </Screen>
  );
}
