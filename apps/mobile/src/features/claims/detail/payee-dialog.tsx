import { parseValue, payeeFields, payeeSchema, type Claim, type Payee } from '@coldchain/contract';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';

import { sendIdempotentRequest } from '../../../api/idempotent-request';
import { useApi } from '../../../api/services';
import { useCommonStrings } from '../../../i18n/common-strings';
import { defineStrings } from '../../../i18n/define-strings';
import { Dialog } from '../../../ui/dialog';
import { SubmitButton } from '../../../ui/submit-button';
import { Caption } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useClaimMutation, useClaims } from '../queries';
import { useClaimStrings } from '../strings';

const FIELD_NAMES = ['accountName', 'bankName', 'accountNumber'] as const;

const useStrings = defineStrings({
  accountName: { en: 'Account holder', zh: '户名' },
  accountNameInvalid: { en: 'Enter the name on the account', zh: '请输入户名' },
  bankName: { en: 'Bank and branch', zh: '开户行' },
  bankNameInvalid: { en: 'Enter the bank and its branch', zh: '请输入开户行' },
  accountNumber: { en: 'Account number', zh: '银行账号' },
  accountNumberInvalid: { en: 'Enter 8 to 32 digits', zh: '请输入 8 至 32 位数字' },
  purpose: { en: 'Used only to pay your compensation.', zh: '仅用于向您支付赔款。' },
});

/** Starts with the claim's account, or else with that of a recent claim. */
export function PayeeDialog({ claim, onClose }: { claim: Claim; onClose: () => void }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const common = useCommonStrings();
  const api = useApi();
  const recentPayee = useClaims().data?.find(({ payee }) => payee)?.payee;
  const [edits, setEdits] = useState<Partial<Payee>>({});
  const [showErrors, setShowErrors] = useState(false);
  const mutation = useClaimMutation((body: Payee) =>
    sendIdempotentRequest(() => api.setClaimPayee({ params: { claimId: claim.id }, body })),
  );
  const inputs = { ...(claim.payee ?? recentPayee), ...edits };

  function savePayee(): void {
    const payee = parseValue(payeeSchema, inputs);
    if (payee) mutation.mutate(payee, { onSuccess: onClose });
    else setShowErrors(true);
  }

  return (
    <Dialog title={claimStrings('payee')} hasChanges={!isEmpty(edits)} onClose={onClose}>
      <Caption>{t('purpose')}</Caption>
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(name)}
          inputMode={name === 'accountNumber' ? 'numeric' : 'text'}
          value={inputs[name] ?? ''}
          onChangeText={(input) => setEdits({ ...edits, [name]: input })}
          error={showErrors && !parseValue(payeeFields[name], inputs[name]) && t(`${name}Invalid`)}
        />
      ))}
      <SubmitButton label={common('save')} mutation={mutation} onPress={savePayee} />
    </Dialog>
  );
}
