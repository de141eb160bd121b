import type { Membership } from '@coldchain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { refreshQueries, USER_ACCOUNTS_KEY } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';
import { useScopeMembership } from './user-accounts';

function LeaveAccountDialog({
  membership,
  onClose,
}: {
  membership: Membership;
  onClose: () => void;
}): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { accountId: membership.accountId };
  const leaveAccount = useMutation({
    mutationFn: () => sendIdempotentRequest(() => api.leaveAccount({ params })),
    onSettled: () => refreshQueries(queryClient, USER_ACCOUNTS_KEY),
  });

  return (
    <ConfirmDialog
      title={t('leave')}
      message={t('leaveMessage', { account: formatAccount({ ...membership, isOwn: false }) })}
      confirmLabel={t('leave')}
      mutation={leaveAccount}
      onConfirm={() => leaveAccount.mutate()}
      onClose={onClose}
    />
  );
}

export function LeaveAccountButton(): ReactNode {
  const t = useColleagueStrings();
  const membership = useScopeMembership();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!membership) return null;

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        label={t('leave')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <LeaveAccountDialog membership={membership} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
