import {
  claimTextField,
  MAX_CLAIM_TEXT_LENGTH,
  parseValue,
  type Claim,
  type ClaimPreview,
  type ClaimRequest,
  type Order,
} from '@coldchain/contract';
import { CLAIM_KINDS, formatYuan, hasExceptionNotes, suggestClaimKind } from '@coldchain/domain';
import map from 'lodash/map';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../../api/services';
import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useAppNavigation } from '../../../navigation/routes';
import { Card } from '../../../ui/card';
import { ChipGrid } from '../../../ui/chip-grid';
import { useDiscardGuard } from '../../../ui/discard-guard';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SubmitButton } from '../../../ui/submit-button';
import { Caption, FieldError } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { ClaimLimit } from '../claim-limit';
import { EvidenceCard } from '../evidence-card';
import { useClaimStrings } from '../strings';
import { AmountField, parseClaimAmount } from './amount-field';
import { useFormSubmission } from './form-submission';
import { PhotoField } from './photo-field';
import { usePhotoUploads } from './photo-uploads';
import { ProblemNotice } from './problem-notice';

const useStrings = defineStrings({
  compensated: { en: 'Less {{amount}} already approved', zh: '已扣除此前的赔款 {{amount}}' },
  deadline: { en: 'File by {{time}}', zh: '请在 {{time}} 前提交' },
  kindRequired: { en: 'Choose what went wrong', zh: '请选择理赔类型' },
  description: { en: 'Description', zh: '情况说明' },
  descriptionRequired: { en: 'Say briefly what happened', zh: '请简要说明情况' },
  submit: { en: 'Submit claim', zh: '提交理赔申请' },
});

type FormFields = Omit<ClaimRequest, 'requestId' | 'photoIds'>;

function LimitCard({ preview }: { preview: ClaimPreview }): ReactNode {
  const t = useStrings();
  const { formatDateTime } = useFormat();
  const { limitFen, freightMultiple, compensatedFen, deadline } = preview;

  return (
    <Card>
      <ClaimLimit limitFen={limitFen} freightMultiple={freightMultiple}>
        {compensatedFen > 0 && (
          <Caption>{t('compensated', { amount: formatYuan(compensatedFen) })}</Caption>
        )}
        {deadline !== null && (
          <Caption>{t('deadline', { time: formatDateTime(deadline) })}</Caption>
        )}
      </ClaimLimit>
    </Card>
  );
}

function joinReceiptNotes({ evidence }: ClaimPreview): string {
  const notes = map(evidence.receipts.filter(hasExceptionNotes), 'notes');
  return notes.join('\n').slice(0, MAX_CLAIM_TEXT_LENGTH);
}

export function ClaimForm({ order, preview }: { order: Order; preview: ClaimPreview }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const api = useApi();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const [kind, setKind] = useState(() => suggestClaimKind(order, preview.evidence));
  const [amountInput, setAmountInput] = useState('');
  const [typedText, setTypedText] = useState<string>();
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const photoUploads = usePhotoUploads(order.id);
  const submission = useFormSubmission<FormFields>(photoUploads, (body) =>
    api.fileClaim({ params: { orderId: order.id }, body }),
  );
  const hasChanges = amountInput !== '' || Boolean(typedText) || photoUploads.uploads.length > 0;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);

  const textInput = typedText ?? joinReceiptNotes(preview);
  const text = parseValue(claimTextField, textInput);
  const amountFen = parseClaimAmount(amountInput, preview.limitFen);
  const showErrors = failedAttemptCount > 0;

  function showClaim({ id: claimId }: Claim): void {
    allowLeaving();
    navigation.replace('ClaimDetail', { claimId });
  }

  function submitClaim(): void {
    if (!kind || !amountFen || !text) return setFailedAttemptCount(failedAttemptCount + 1);
    submission.mutate({ kind, amountFen, text, language }, { onSuccess: showClaim });
  }

  // The socket can report this form's own claim before the reply does.
  const isSubmitted = submission.isPending || submission.isSuccess;
  const problemNotice = preview.problem && !isSubmitted && (
    <ProblemNotice order={order} problem={preview.problem} />
  );
  if (problemNotice && !hasChanges) {
    return <Screen title={claimStrings('fileClaim')}>{problemNotice}</Screen>;
  }

  return (
    <Screen
      title={claimStrings('fileClaim')}
      subheader={<Caption bold>{claimStrings('orderNumber', { number: order.number })}</Caption>}
      failedAttemptCount={failedAttemptCount}
      footer={
        problemNotice || (
          <SubmitButton label={t('submit')} mutation={submission} onPress={submitClaim} />
        )
      }
    >
      <LimitCard preview={preview} />
      <Card>
        <Column gap="xs">
          <Caption bold>{claimStrings('kind')}</Caption>
          <ChipGrid
            label={claimStrings('kind')}
            options={CLAIM_KINDS.map((value) => ({ value, label: claimStrings(value) }))}
            minChipWidth="30%"
            value={kind}
            onChange={setKind}
          />
          <FieldError>{showErrors && !kind && t('kindRequired')}</FieldError>
        </Column>
        <AmountField
          order={order}
          preview={preview}
          value={amountInput}
          showError={showErrors}
          onChange={setAmountInput}
        />
        <TextField
          multiline
          label={t('description')}
          maxLength={MAX_CLAIM_TEXT_LENGTH}
          value={textInput}
          onChangeText={setTypedText}
          error={showErrors && !text && t('descriptionRequired')}
        />
        <PhotoField photoUploads={photoUploads} />
      </Card>
      <EvidenceCard evidence={preview.evidence} />
      {discardDialog}
    </Screen>
  );
}
