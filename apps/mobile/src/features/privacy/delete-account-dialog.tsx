import { hasErrorCode, type ApiClient } from '@coldchain/contract';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { membershipsAtom } from '../../api/memberships';
import { resolveOutcome } from '../../api/outcome';
import { useApi } from '../../api/services';
import { userIdAtom } from '../../api/session';
import { ConfirmActions, Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { AccountLine } from '../me/account-line';
import { formatPhone } from '../me/format-phone';
import { useProfile } from '../me/queries';
import { endDeletedSessionAtom } from '../sign-in/session-expiry';
import { usePrivacyStrings } from './strings';

/** A deletion revokes the account's sessions, so a rejected token shows that it took effect. */
async function findDeletion(api: ApiClient): Promise<'deleted' | undefined> {
  try {
    await api.listUserAccounts();
    return undefined;
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) return 'deleted';
    throw error;
  }
}

/** Owns its mutation, so that it never reopens with an earlier refusal. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = usePrivacyStrings();
  const api = useApi();
  const showToast = useShowToast();
  const userId = useAtomValue(userIdAtom);
  const endDeletedSession = useSetAtom(endDeletedSessionAtom);
  const { data: profile } = useProfile();
  const hasColleagues = useAtomValue(membershipsAtom).some(({ memberCount }) => memberCount > 1);

  const deleteAccount = useMutation({
    mutationFn: () => resolveOutcome<unknown>(api.deleteAccount(), () => findDeletion(api)),
    // The socket can end the session, and so clear both values, before the reply arrives.
    onMutate: () => ({ deletedUserId: userId, phone: profile?.phone }),
    onSuccess(_reply, _input, { deletedUserId, phone }) {
      if (deletedUserId) endDeletedSession(deletedUserId);
      const title = phone ? t('deletedNamed', { phone: formatPhone(phone) }) : t('deleted');
      showToast({ tone: 'success', title });
    },
  });

  return (
    <Dialog title={t('deleteTitle')} onClose={onClose}>
      <AccountLine />
      {hasColleagues && <Text>{t('deleteSharedMessage')}</Text>}
      <ConfirmActions
        message={t('deleteMessage')}
        confirmLabel={t('deleteAccount')}
        mutation={deleteAccount}
        onConfirm={() => deleteAccount.mutate()}
        onClose={onClose}
      />
    </Dialog>
  );
}
