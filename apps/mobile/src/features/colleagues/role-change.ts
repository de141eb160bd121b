import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useShowToast } from '../../ui/toast';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';
import { useScopeMembership } from './user-accounts';

/** Announces a new role, and drops the cached data that only the previous role may have read. */
export function useRoleChange(): void {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const membership = useScopeMembership();
  const role = membership?.role;
  const previousRole = useRef(role);

  const handleRoleChange = useEffectEvent(() => {
    if (!membership) return;
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    const title = t('newRole', { account: formatAccount(membership), role: t(membership.role) });
    showToast({ tone: 'warning', title });
  });

  useEffect(() => {
    if (previousRole.current !== undefined && previousRole.current !== role) handleRoleChange();
    previousRole.current = role;
  }, [role]);
}
