import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import { useMemo, useState, type ReactNode } from 'react';

import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { useIsWithinDoubleTap } from '../../../ui/double-tap';
import { Screen } from '../../../ui/screen';
import { DraftAtomContext, type EditableDraftAtom } from '../../booking/draft';
import { DraftNavigationContext, type DraftNavigation } from '../../booking/draft-navigation';
import { isStepComplete, useDraftValues } from '../../booking/draft-validation';
import { RunningPrice } from '../../booking/running-price';
import { StepContent } from '../../booking/step-content';
import { STEP_NAMES, type StepName } from '../../booking/step-names';
import { SummaryStep } from '../../booking/steps/summary-step';
import { useBookingStrings } from '../../booking/strings';
import { editRowsAtom, rowEditsAtom, useEditRows, type SheetRow } from '../import-state';
import { useImportStrings } from '../strings';
import { ProblemsBanner } from './problems-banner';
import { toRowDraft } from './row-draft';
import { listCellProblems } from './row-problems';
import { ShareWindowButton } from './share-window-button';

function createRowDraftAtom(row: SheetRow): EditableDraftAtom {
  return atom(
    (get) => toRowDraft(row, get(rowEditsAtom)[row.requestId]),
    (_get, set, changes) => set(editRowsAtom, [[row.requestId, { changes }]]),
  );
}

function RowStep({ row, step }: { row: SheetRow; step: StepName }): ReactNode {
  const t = useImportStrings();
  const bookingStrings = useBookingStrings();
  const navigation = useAppNavigation();
  const values = useDraftValues();
  const editRows = useEditRows();
  const problems = listCellProblems(row, useAtomValue(rowEditsAtom)[row.requestId]);
  const isFocused = useIsFocused();
  const isWithinDoubleTap = useIsWithinDoubleTap(String(isFocused));
  // The sheet was the first attempt, so the step opens at its first error.
  const [failedAttemptCount, setFailedAttemptCount] = useState(1);
  const isSummary = step === 'summary';
  const rowName = t('row', { rowNumber: row.rowNumber });

  function finishStep(): void {
    if (!isStepComplete(step, values)) return setFailedAttemptCount(failedAttemptCount + 1);

    editRows([row], { reviewedTargets: [step] });
    navigation.goBack();
  }

  return (
    <Screen
      title={isSummary ? rowName : `${rowName} · ${bookingStrings(step)}`}
      scrollable={step !== 'route'}
      failedAttemptCount={failedAttemptCount}
      subheader={
        <ProblemsBanner
          problems={problems.filter((problem) => isSummary || problem.step === step)}
        />
      }
      footer={
        <>
          <RunningPrice />
          {step === 'window' && values.window && <ShareWindowButton onShared={finishStep} />}
          <Button
            label={bookingStrings('done')}
            isInert={!isFocused || isWithinDoubleTap}
            onPress={finishStep}
          />
        </>
      }
    >
      {isSummary ? (
        <SummaryStep values={values} omittedStep="coupon" />
      ) : (
        <StepContent
          step={step}
          values={values}
          showErrors
          failedAttemptCount={failedAttemptCount}
        />
      )}
    </Screen>
  );
}

/** One of the stepper's steps, which edits `row` in place of the stepper's draft. */
export function RowScreen({
  row,
  navigation,
  route,
}: ScreenProps<'ImportRow'> & { row: SheetRow }): ReactNode {
  const { requestId, step } = route.params;
  const draftAtom = useMemo(() => createRowDraftAtom(row), [row]);
  const draftNavigation: DraftNavigation = {
    openStep: (nextStep) => navigation.push('ImportRow', { requestId, step: nextStep }),
    openAddressForm: (slot) => navigation.navigate('ImportAddress', { requestId, slot }),
  };

  return (
    <DraftAtomContext value={draftAtom}>
      <DraftNavigationContext value={draftNavigation}>
        <RowStep row={row} step={STEP_NAMES.includes(step) ? step : 'summary'} />
      </DraftNavigationContext>
    </DraftAtomContext>
  );
}
