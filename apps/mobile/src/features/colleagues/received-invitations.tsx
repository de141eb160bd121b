import { hasErrorCode, type ReceivedInvitation } from '@coldchain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import compact from 'lodash/compact';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';

import { sendIdempotentRequest } from '../../api/idempotent-request';
import { userAccountsAtom } from '../../api/memberships';
import { refreshQueries, USER_ACCOUNTS_KEY } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { LinkRow, ValueRow } from '../../ui/rows';
import { SubmitButton } from '../../ui/submit-button';
import { Caption } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { formatPhone } from '../me/format-phone';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';
import { applyUserAccountsAtom } from './user-accounts';

function InvitationDialog({
  invitation,
  onClose,
}: {
  invitation: ReceivedInvitation;
  onClose: () => void;
}): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { accountId, companyName, ownerName, ownerPhone, role } = invitation;

  const accept = useMutation({
    mutationFn: () => sendIdempotentRequest(() => api.acceptInvitation({ params: { accountId } })),
    async onSuccess(accounts) {
      await queryClient.cancelQueries({ queryKey: USER_ACCOUNTS_KEY });
      store.set(applyUserAccountsAtom, accounts);
      store.set(userAccountsAtom, { selectedAccountId: accountId });
      showToast({ tone: 'success', title: t('joined', { account: formatAccount(invitation) }) });
    },
    onError(error) {
      // The refetch that follows closes this dialog.
      if (hasErrorCode(error, 'not_found'))
        showToast({ tone: 'warning', title: t('invitationEnded') });
    },
  });
  const decline = useMutation({
    mutationFn: () => sendIdempotentRequest(() => api.declineInvitation({ params: { accountId } })),
    onSuccess: () => refreshQueries(queryClient, USER_ACCOUNTS_KEY),
  });

  return (
    <Dialog title={t('invitation')} onClose={onClose}>
      {companyName !== null && <ValueRow label={t('company')} value={companyName} />}
      <ValueRow
        label={t('invitedBy')}
        value={compact([ownerName, formatPhone(ownerPhone)]).join('\n')}
      />
      <ValueRow label={t('role')} value={`${t(role)}\n${t(`${role}Detail`)}`} />
      <Caption>{t('acceptNote')}</Caption>
      <ErrorBanner error={decline.error} />
      <SubmitButton
        label={t('accept')}
        mutation={accept}
        disabled={decline.isPending}
        onPress={() => accept.mutate()}
      />
      <Button
        variant="plain"
        label={t('decline')}
        disabled={accept.isPending}
        isLoading={decline.isPending}
        onPress={() => decline.mutate()}
      />
    </Dialog>
  );
}

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Card>
      <LinkRow
        icon={UserPlus}
        label={t('invitation')}
        detail={`${formatAccount(invitation)} · ${t(invitation.role)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationDialog invitation={invitation} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

export function ReceivedInvitations(): ReactNode {
  const { invitations = [] } = useAtomValue(userAccountsAtom);
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.accountId} invitation={invitation} />
  ));
}
