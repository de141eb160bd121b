import type { Claim } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { sendIdempotentRequest } from '../../../api/idempotent-request';
import { useApi } from '../../../api/services';
import { defineStrings } from '../../../i18n/define-strings';
import { ConfirmDialog } from '../../../ui/dialog';
import { useClaimMutation } from '../queries';

const useStrings = defineStrings({
  title: { en: 'Withdraw claim {{number}}?', zh: '确定撤回理赔单 {{number}}？' },
  message: {
    en: 'We stop reviewing your claim for {{amount}}. You can file again only while the time for a claim lasts.',
    zh: '撤回后将停止审核这笔 {{amount}} 的申请。超过理赔申请期限后无法重新申请。',
  },
  confirm: { en: 'Withdraw', zh: '确定撤回' },
  dismiss: { en: 'Keep claim', zh: '继续理赔' },
});

export function WithdrawDialog({
  claim,
  onClose,
}: {
  claim: Claim;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const api = useApi();
  const mutation = useClaimMutation(() =>
    sendIdempotentRequest(() => api.withdrawClaim({ params: { claimId: claim.id } })),
  );

  return (
    <ConfirmDialog
      title={t('title', { number: claim.number })}
      message={t('message', { amount: formatYuan(claim.amountFen) })}
      confirmLabel={t('confirm')}
      dismissLabel={t('dismiss')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
