import { SECOND } from '@coldchain/domain';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useSignInStrings } from './strings';

interface SmsCodeFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  error?: string | false;
  /** The state of the mutation that `onSend` starts. */
  sendMutation: { isPending: boolean; submittedAt: number; data?: { resendAfterSeconds: number } };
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
  sendMutation,
  onSend,
  onSubmit,
  ...fieldProps
}: SmsCodeFieldProps): ReactNode {
  const t = useSignInStrings();
  const seconds = useRemainingSeconds(
    sendMutation.submittedAt,
    sendMutation.data?.resendAfterSeconds ?? 0,
  );

  return (
    <TextField
      {...fieldProps}
      label={t('code')}
      hint={sendMutation.data && t('codeSent')}
      inputMode="numeric"
      autoComplete="one-time-code"
      onSubmitEditing={onSubmit}
      accessory={
        <Button
          variant="plain"
          label={seconds > 0 ? t('resendIn', { seconds }) : t('sendCode')}
          disabled={seconds > 0}
          isLoading={sendMutation.isPending}
          onPress={onSend}
        />
      }
    />
  );
}
