import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { AccountLine } from './account-line';
import { useSignOut } from './sign-out';
import { useMeStrings } from './strings';

/** Does not use `ConfirmDialog`, whose button is disabled offline. */
export function SignOutButton(): ReactNode {
  const t = useMeStrings();
  const common = useCommonStrings();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        variant="tinted"
        tone="danger"
        label={t('signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog title={t('signOutTitle')} onClose={closeDialog}>
          <AccountLine />
          <Text color="neutral">{t('signOutMessage')}</Text>
          <Button tone="danger" label={t('signOut')} onPress={signOut} />
          <Button variant="plain" label={common('cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
