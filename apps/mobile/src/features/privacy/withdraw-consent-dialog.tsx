import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { AccountLine } from '../me/account-line';
import { useSignOut } from '../me/sign-out';
import { consentAtom } from './consent';
import { usePrivacyStrings } from './strings';

/** Does not use `ConfirmDialog`, whose button is disabled offline. */
export function WithdrawConsentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = usePrivacyStrings();
  const common = useCommonStrings();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  const setConsent = useSetAtom(consentAtom);

  function withdrawConsent(): void {
    signOut();
    setConsent('declined');
  }

  return (
    <Dialog title={t('withdrawTitle')} onClose={onClose}>
      {isSignedIn && <AccountLine />}
      <Text color="neutral">{t('withdrawMessage')}</Text>
      {isSignedIn && <Text color="neutral">{t('withdrawAccountMessage')}</Text>}
      <Button tone="danger" label={t('withdraw')} onPress={withdrawConsent} />
      <Button variant="plain" label={common('cancel')} onPress={onClose} />
    </Dialog>
  );
}
