import {
  emailField,
  hasErrorCode,
  MAX_REASON_LENGTH,
  parseValue,
  reasonField,
  type Invoice,
  type ResendRequest,
  type ReversalRequest,
} from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../../api/services';
import { Banner } from '../../../ui/banner';
import { ChipGroup } from '../../../ui/chip-group';
import { ConfirmActions, Dialog } from '../../../ui/dialog';
import { SubmitButton } from '../../../ui/submit-button';
import { FieldError, Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { EmailField } from '../email-field';
import { useInvoiceMutation } from '../queries';
import { useInvoiceStrings } from '../strings';

const REDO_REASONS = ['wrongTitle', 'wrongKind', 'wrongOrders', 'otherReason'] as const;

interface InvoiceDialogProps {
  invoice: Invoice;
  onClose: () => void;
}

export function WithdrawDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const api = useApi();
  const mutation = useInvoiceMutation(() =>
    api.withdrawInvoice({ params: { invoiceId: invoice.id } }),
  );

  return (
    <Dialog title={t('withdraw')} onClose={onClose}>
      {hasErrorCode(mutation.error, 'conflict') ? (
        <Banner tone="danger" title={t('withdrawalTooLate')} />
      ) : (
        <ConfirmActions
          message={t('withdrawMessage', {
            title: invoice.title,
            amount: formatYuan(invoice.amountFen),
          })}
          confirmLabel={t('confirmWithdrawal')}
          dismissLabel={t('keepRequest')}
          mutation={mutation}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}

export function ResendDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const api = useApi();
  // Another address is another request, also after a lost reply.
  const [{ requestId, text }, setInput] = useState(() => ({
    requestId: randomUUID(),
    text: invoice.email,
  }));
  const [showErrors, setShowErrors] = useState(false);
  const mutation = useInvoiceMutation((body: ResendRequest) =>
    api.resendInvoice({ params: { invoiceId: invoice.id }, body }),
  );
  const email = parseValue(emailField, text);

  function sendEmail(): void {
    if (email) mutation.mutate({ requestId, email }, { onSuccess: onClose });
    else setShowErrors(true);
  }

  return (
    <Dialog title={t('sendEmail')} hasChanges={text !== invoice.email} onClose={onClose}>
      <EmailField
        value={text}
        isInvalid={showErrors && !email}
        onChangeText={(value) => setInput({ requestId: randomUUID(), text: value })}
      />
      <SubmitButton label={t('send')} mutation={mutation} onPress={sendEmail} />
    </Dialog>
  );
}

export function RedoDialog({ invoice, onClose }: InvoiceDialogProps): ReactNode {
  const t = useInvoiceStrings();
  const api = useApi();
  const [requestId] = useState(randomUUID);
  const [choice, setChoice] = useState<(typeof REDO_REASONS)[number]>();
  const [text, setText] = useState('');
  const [showErrors, setShowErrors] = useState(false);
  const mutation = useInvoiceMutation((body: ReversalRequest) =>
    api.requestInvoiceReversal({ params: { invoiceId: invoice.id }, body }),
  );
  const reason = parseValue(reasonField, choice === 'otherReason' ? text : choice && t(choice));

  function requestReversal(): void {
    if (reason) mutation.mutate({ requestId, reason }, { onSuccess: onClose });
    else setShowErrors(true);
  }

  return (
    <Dialog title={t('redo')} hasChanges={text !== ''} onClose={onClose}>
      <Text color="neutral">{t('redoMessage', { amount: formatYuan(invoice.amountFen) })}</Text>
      <ChipGroup
        label={t('redoReason')}
        options={REDO_REASONS.map((value) => ({ value, label: t(value) }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'otherReason' && (
        <TextField
          label={t('otherReasonLabel')}
          maxLength={MAX_REASON_LENGTH}
          value={text}
          onChangeText={setText}
        />
      )}
      <FieldError>{showErrors && !reason && t('redoReasonRequired')}</FieldError>
      <SubmitButton label={t('askToRedo')} mutation={mutation} onPress={requestReversal} />
    </Dialog>
  );
}
