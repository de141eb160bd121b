import { mobilePhoneField, parseValue, smsCodeField } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useCodeSender } from '../sign-in/code-request';
import { SmsCodeField } from '../sign-in/sms-code-field';
import { useSignInStrings } from '../sign-in/strings';
import { useAccountMutation, useProfile } from './queries';
import { useMeStrings } from './strings';

export function SecondContactDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useMeStrings();
  const signInStrings = useSignInStrings();
  const api = useApi();
  const { data: profile } = useProfile();

  const [phoneInput, setPhoneInput] = useState('');
  const [codeInput, setCodeInput] = useState('');
  const [lastAction, setLastAction] = useState<'sendCode' | 'confirm'>();
  const parsedPhone = parseValue(mobilePhoneField, phoneInput);
  const phone = parsedPhone === profile?.phone ? undefined : parsedPhone;
  const phoneError = parsedPhone ? t('contactIsSelf') : signInStrings('phoneInvalid');
  const code = parseValue(smsCodeField, codeInput);

  const { codeRequest, sendCode } = useCodeSender(phone, api.sendSecondContactCode);
  const confirmContact = useAccountMutation(
    'alertSettings',
    (changes: { secondContactPhone: string }) =>
      api.confirmSecondContact({ body: { phone: changes.secondContactPhone, code: codeInput } }),
  );
  const confirmError =
    confirmContact.variables?.secondContactPhone === phone ? confirmContact.error : null;
  const error = lastAction === 'confirm' ? confirmError : codeRequest?.error;

  function handleSendCode(): void {
    setLastAction('sendCode');
    sendCode();
  }

  function handleConfirm(): void {
    setLastAction('confirm');
    if (phone && code) confirmContact.mutate({ secondContactPhone: phone }, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t('addContact')}
      hasChanges={phoneInput !== '' || codeInput !== ''}
      onClose={onClose}
    >
      <Text color="neutral">{t('contactIntro')}</Text>
      <TextField
        label={signInStrings('phone')}
        value={phoneInput}
        onChangeText={setPhoneInput}
        error={lastAction && !phone && phoneError}
        inputMode="tel"
        autoComplete="off"
      />
      <SmsCodeField
        value={codeInput}
        onChangeText={setCodeInput}
        error={lastAction === 'confirm' && !code && signInStrings('codeInvalid')}
        codeRequest={codeRequest}
        onSend={handleSendCode}
        onSubmit={handleConfirm}
      />
      <SubmitButton
        label={t('confirmContact')}
        mutation={{ isPending: confirmContact.isPending, error }}
        onPress={handleConfirm}
      />
    </Dialog>
  );
}
