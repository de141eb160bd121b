import type { ReactNode } from 'react';

import { Caption } from '../../ui/text';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';
import { useLabeledMembership } from './user-accounts';

/** Says which account will owe the freight. Renders nothing for a user with one account. */
export function BookingAccountLine(): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const membership = useLabeledMembership();
  return (
    membership && (
      <Caption bold centered>
        {t('bookingAccount', { account: formatAccount(membership) })}
      </Caption>
    )
  );
}
