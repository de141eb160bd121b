import { claimTextField, MAX_CLAIM_TEXT_LENGTH, parseValue, type Claim } from '@coldchain/contract';
import { isClaimOpen } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../../api/services';
import { defineStrings } from '../../../i18n/define-strings';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { Card } from '../../../ui/card';
import { useDiscardGuard } from '../../../ui/discard-guard';
import { PlaceholderScreen } from '../../../ui/placeholder-screen';
import { Screen } from '../../../ui/screen';
import { SubmitButton } from '../../../ui/submit-button';
import { TextField } from '../../../ui/text-field';
import { useClaim } from '../queries';
import { StateBanner } from '../state-banner';
import { useClaimStrings } from '../strings';
import { useFormSubmission } from './form-submission';
import { PhotoField } from './photo-field';
import { usePhotoUploads } from './photo-uploads';

const useStrings = defineStrings({
  text: { en: 'Your message', zh: '补充说明' },
  textRequired: { en: 'Write a few words, or add a photo', zh: '请填写说明或添加照片' },
  send: { en: 'Send', zh: '提交' },
});

function AnswerForm({ claim }: { claim: Claim }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const api = useApi();
  const navigation = useAppNavigation();
  const [textInput, setTextInput] = useState('');
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const photoUploads = usePhotoUploads(claim.orderId);
  const params = { claimId: claim.id };
  const submission = useFormSubmission<{ text?: string }>(photoUploads, (body) =>
    api.answerClaim({ params, body }),
  );
  const hasChanges = textInput !== '' || photoUploads.uploads.length > 0;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);
  const text = parseValue(claimTextField, textInput);
  const isValid = textInput.trim() === '' ? photoUploads.uploads.length > 0 : text !== undefined;

  function returnToClaim(): void {
    allowLeaving();
    navigation.popTo('ClaimDetail', params);
  }

  function sendAnswer(): void {
    if (isValid) submission.mutate({ text }, { onSuccess: returnToClaim });
    else setFailedAttemptCount(failedAttemptCount + 1);
  }

  return (
    <Screen
      title={claimStrings('answer')}
      failedAttemptCount={failedAttemptCount}
      footer={
        <SubmitButton
          label={t('send')}
          mutation={submission}
          disabled={!isClaimOpen(claim)}
          onPress={sendAnswer}
        />
      }
    >
      <StateBanner claim={claim} />
      <Card>
        <TextField
          multiline
          label={t('text')}
          maxLength={MAX_CLAIM_TEXT_LENGTH}
          value={textInput}
          onChangeText={setTextInput}
          error={failedAttemptCount > 0 && !isValid && t('textRequired')}
        />
        <PhotoField photoUploads={photoUploads} />
      </Card>
      {discardDialog}
    </Screen>
  );
}

export function AnswerScreen({ route }: ScreenProps<'ClaimAnswer'>): ReactNode {
  const t = useClaimStrings();
  const query = useClaim(route.params.claimId);
  if (query.data) return <AnswerForm claim={query.data} />;

  return <PlaceholderScreen title={t('answer')} query={query} />;
}
