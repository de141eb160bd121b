import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { LinkRow } from '../../ui/rows';
import { useColleagueStrings } from './strings';
import { useScopeMembership } from './user-accounts';

export function ColleaguesLink(): ReactNode {
  const t = useColleagueStrings();
  const navigation = useAppNavigation();
  const count = useScopeMembership()?.memberCount ?? 1;

  return (
    <LinkRow
      icon={Users}
      label={t('title')}
      detail={count > 1 ? t('memberCount', { count }) : undefined}
      onPress={() => navigation.navigate('Colleagues')}
    />
  );
}
