/** A notification can be denied or dismissed, so the account bar also counts the other accounts' messages. */
import { atom, useAtomValue, useSetAtom } from 'jotai';
import omit from 'lodash/omit';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { formatUnreadCount, useUnreadCount } from '../notifications/queries';
import { useColleagueStrings } from './strings';
import { useScopeMembership } from './user-accounts';

const unreadCountsAtom = atom<Record<string, number>>({});

/** By account id, for the accounts that are not on screen. */
export function useUnreadCounts(): Record<string, number> {
  return useAtomValue(unreadCountsAtom);
}

/** Call it in the scope of each account that is not on screen. */
export function useReportUnreadCount(): void {
  const accountId = useScopeMembership()?.accountId;
  const unreadCount = useUnreadCount();
  const setUnreadCounts = useSetAtom(unreadCountsAtom);

  useEffect(() => {
    if (accountId === undefined) return;
    setUnreadCounts((counts) => ({ ...counts, [accountId]: unreadCount }));
    return () => setUnreadCounts((counts) => omit(counts, accountId));
  }, [accountId, unreadCount, setUnreadCounts]);
}

export function UnreadBadge({ count = 0 }: { count: number | undefined }): ReactNode {
  const t = useColleagueStrings();
  const label = t('unread', { unreadCount: formatUnreadCount(count) });
  return count > 0 && <Badge tone="danger" icon={Bell} label={label} />;
}
