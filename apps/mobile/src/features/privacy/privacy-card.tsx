import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { DeleteAccountDialog } from './delete-account-dialog';
import { usePrivacyStrings } from './strings';

function DeleteAccountRow(): ReactNode {
  const t = usePrivacyStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Divider />
      <LinkRow icon={UserX} label={t('deleteAccount')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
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
