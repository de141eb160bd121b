import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useHasConsent } from './consent';
import { DeleteAccountDialog } from './delete-account-dialog';
import { usePrivacyStrings } from './strings';
import { WithdrawConsentDialog } from './withdraw-consent-dialog';

function WithdrawConsentRow(): ReactNode {
  const t = usePrivacyStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Divider />
      <LinkRow icon={ShieldOff} label={t('withdraw')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <WithdrawConsentDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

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
          label={t('policy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <LinkRow
          icon={FileText}
          label={t('agreement')}
          onPress={() => navigation.navigate('UserAgreement')}
        />
        {useHasConsent() && <WithdrawConsentRow />}
        {useIsSignedIn() && <DeleteAccountRow />}
      </Column>
    </Card>
  );
}
