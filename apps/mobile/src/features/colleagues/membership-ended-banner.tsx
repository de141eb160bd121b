import { useAtom } from 'jotai';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { userAccountsAtom } from '../../api/memberships';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';

/** Stays until it is dismissed. */
export function MembershipEndedBanner(): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const [{ endedMembership }, updateUserAccounts] = useAtom(userAccountsAtom);
  if (!endedMembership) return null;

  return (
    <Banner
      tone="warning"
      icon={UserX}
      title={t('membershipEnded', { account: formatAccount({ ...endedMembership, isOwn: false }) })}
      detail={t('membershipEndedDetail')}
    >
      <Button
        variant="plain"
        label={t('dismiss')}
        onPress={() => updateUserAccounts({ endedMembership: undefined })}
      />
    </Banner>
  );
}
