import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { RESET } from 'jotai/utils';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';

import { useApi } from '../../api/services';
import { sessionAtom, useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { Column, Divider } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { usePrivacyStrings } from './strings';

function DeleteAccountRow(): ReactNode {
  const t = usePrivacyStrings();
  const api = useApi();
  const setSession = useSetAtom(sessionAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useMutation({
    mutationFn: () => api.deleteAccount(),
    onSuccess: () => setSession(RESET),
  });

  return (
    <>
      <Divider />
      <LinkRow icon={UserX} label={t('deleteAccount')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('deleteAccount')}
          mutation={deleteAccount}
          onConfirm={() => deleteAccount.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PrivacyCard(): ReactNode {
  const t = usePrivacyStrings();
  const navigation = useAppNavigation();

  return (
    <Card>
      <Column gap="xs">
        <LinkRow
          icon={ShieldCheck}
          label={t('title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {useIsSignedIn() && <DeleteAccountRow />}
      </Column>
    </Card>
  );
}
