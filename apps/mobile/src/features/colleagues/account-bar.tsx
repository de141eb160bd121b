import type { Membership } from '@coldchain/contract';
import { useAtomValue, useSetAtom } from 'jotai';
import sum from 'lodash/sum';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { membershipsAtom, userAccountsAtom } from '../../api/memberships';
import { ChoiceCard } from '../../ui/choice-card';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatUnreadCount } from '../notifications/queries';
import { useAccountLabel } from './account-label';
import { useColleagueStrings } from './strings';
import { UnreadBadge, useUnreadCounts } from './unread-counts';
import { useLabeledMembership } from './user-accounts';

function SwitchAccountDialog({
  current,
  onClose,
}: {
  current: Membership;
  onClose: () => void;
}): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const memberships = useAtomValue(membershipsAtom);
  const unreadCounts = useUnreadCounts();
  const updateUserAccounts = useSetAtom(userAccountsAtom);

  function selectAccount(selectedAccountId: string): void {
    onClose();
    updateUserAccounts({ selectedAccountId });
  }

  return (
    <Dialog title={t('switchAccount')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('switchAccount')} gap="sm">
        {memberships.map((membership) => (
          <ChoiceCard
            key={membership.accountId}
            isNested
            isSelected={membership.accountId === current.accountId}
            onPress={() => selectAccount(membership.accountId)}
          >
            <Column fill gap="xs">
              <Text bold>{formatAccount(membership)}</Text>
              <Row wrap>
                <Caption>
                  {t(membership.isOwn && membership.companyName ? 'ownAccount' : membership.role)}
                </Caption>
                <UnreadBadge count={unreadCounts[membership.accountId]} />
              </Row>
            </Column>
          </ChoiceCard>
        ))}
      </Column>
    </Dialog>
  );
}

/** Names the account on screen, above the tabs. Renders nothing for a user with one account. */
export function AccountBar(): ReactNode {
  const t = useColleagueStrings();
  const formatAccount = useAccountLabel();
  const { tints } = useTheme();
  const membership = useLabeledMembership();
  const unreadCount = sum(Object.values(useUnreadCounts()));
  const [isSwitching, setIsSwitching] = useState(false);
  if (!membership) return null;

  const account = formatAccount(membership);
  const role = t(membership.role);
  return (
    <>
      <Touchable
        aria-label={t(unreadCount > 0 ? 'currentAccountWithUnread' : 'currentAccount', {
          account,
          role,
          unreadCount: formatUnreadCount(unreadCount),
        })}
        onPress={() => setIsSwitching(true)}
        style={[styles.bar, { backgroundColor: tints.primary }]}
      >
        <Row>
          <Column fill>
            <Caption bold color="primary" numberOfLines={1}>
              {account}
            </Caption>
          </Column>
          {unreadCount === 0 && <Caption color="primary">{role}</Caption>}
          <Icon icon={ArrowLeftRight} color="primary" size={18} />
          <UnreadBadge count={unreadCount} />
        </Row>
      </Touchable>
      {isSwitching && (
        <SwitchAccountDialog current={membership} onClose={() => setIsSwitching(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.lg } });
