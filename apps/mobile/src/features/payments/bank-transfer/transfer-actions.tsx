import type { PaymentDetail } from '@coldchain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Platform, Share } from 'react-native';

import { sendIdempotentRequest } from '../../../api/idempotent-request';
import { refreshQueries } from '../../../api/query-cache';
import { useApi } from '../../../api/services';
import { Button } from '../../../ui/button';
import { useCopyText } from '../../../ui/copy-row';
import { ConfirmDialog } from '../../../ui/dialog';
import { SubmitButton } from '../../../ui/submit-button';
import { useBankTransferStrings } from './strings';
import { useTransferFields } from './transfer-fields';

function ShareButton({ payment }: { payment: PaymentDetail }): ReactNode {
  const t = useBankTransferStrings();
  const copyText = useCopyText();
  const message = useTransferFields(payment)
    .map(({ label, value }) => t('line', { label, value }))
    .join('\n');

  return Platform.OS === 'web' ? (
    <Button label={t('copy')} onPress={() => void copyText(message, t('copiedName'))} />
  ) : (
    <Button label={t('share')} onPress={() => void Share.share({ message })} />
  );
}

function CancelButton({ payment }: { payment: PaymentDetail }): ReactNode {
  const t = useBankTransferStrings();
  const api = useApi();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () =>
      sendIdempotentRequest(() => api.cancelBankTransfer({ params: { paymentId: payment.id } })),
    onSuccess: () => refreshQueries(queryClient),
  });

  return (
    <>
      <SubmitButton
        variant="plain"
        tone="danger"
        label={t('cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('cancelTitle', { reference: payment.providerRef })}
          message={t('cancelMessage')}
          confirmLabel={t('cancel')}
          dismissLabel={t('keep')}
          mutation={cancellation}
          onConfirm={() => cancellation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** For a pending bank transfer. */
export function TransferActions({ payment }: { payment: PaymentDetail }): ReactNode {
  return (
    <>
      {payment.payee && <ShareButton payment={payment} />}
      <CancelButton payment={payment} />
    </>
  );
}
