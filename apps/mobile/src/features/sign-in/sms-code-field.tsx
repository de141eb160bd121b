import { NetworkError } from '@coldchain/contract';
import { SECOND } from '@coldchain/domain';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { formatPhone } from '../me/format-phone';
import type { CodeRequest } from './code-request';
import { useSignInStrings } from './strings';

interface SmsCodeFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  error?: string | false;
  /** The request that `onSend` started. */
  codeRequest: CodeRequest | undefined;
  onSend: () => void;
  onSubmit: () => void;
}

function useRemainingSeconds(startedAtMs: number, durationSeconds: number): number {
  const [nowMs, setNowMs] = useState(0);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / SECOND));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? durationSeconds - elapsedSeconds : 0;
}

export function SmsCodeField({
  codeRequest,
  onSend,
  onSubmit,
  ...fieldProps
}: SmsCodeFieldProps): ReactNode {
  const t = useSignInStrings();
  const seconds = useRemainingSeconds(
    codeRequest?.submittedAt ?? 0,
    codeRequest?.data?.resendAfterSeconds ?? 0,
  );

  function describeRequest({ phone, data, error }: CodeRequest): string | undefined {
    if (data) return t('codeSent', { phone: formatPhone(phone) });
    return error instanceof NetworkError ? t('codeMayArrive') : undefined;
  }

  return (
    <TextField
      {...fieldProps}
      label={t('code')}
      hint={codeRequest && describeRequest(codeRequest)}
      inputMode="numeric"
      autoComplete="one-time-code"
      onSubmitEditing={onSubmit}
      accessory={
        <Button
          variant="plain"
          label={seconds > 0 ? t('resendIn', { seconds }) : t('sendCode')}
          disabled={seconds > 0}
          isLoading={codeRequest?.isPending}
          onPress={onSend}
        />
      }
    />
  );
}
