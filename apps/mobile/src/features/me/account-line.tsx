import type { ReactNode } from 'react';

import { Text } from '../../ui/text';
import { formatPhone } from './format-phone';
import { useProfile } from './queries';
import { useMeStrings } from './strings';

/** Names the account that a dialog is about. */
export function AccountLine(): ReactNode {
  const t = useMeStrings();
  const { data: profile } = useProfile();
  return profile && <Text bold>{t('account', { phone: formatPhone(profile.phone) })}</Text>;
}
