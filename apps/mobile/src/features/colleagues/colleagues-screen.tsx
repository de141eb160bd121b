import type { Member } from '@coldchain/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { getResourceKey, refreshQueries } from '../../api/query-cache';
import { userIdAtom } from '../../api/session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { InviteDialog } from './invite-dialog';
import { LeaveAccountButton } from './leave-account-button';
import { isLastOwner, MembersCard } from './members-card';
import { OpenInvitationsCard } from './open-invitations-card';
import { IfPermitted, PermissionGuard } from './permission-guards';
import { useInvitations, useMembers } from './queries';
import { useColleagueStrings } from './strings';

function InviteButton(): ReactNode {
  const t = useColleagueStrings();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <>
      <Button icon={UserPlus} label={t('invite')} onPress={() => setIsInviting(true)} />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}

function MemberSections({ members }: { members: Member[] }): ReactNode {
  const t = useColleagueStrings();
  const userId = useAtomValue(userIdAtom);
  const { data: invitations } = useInvitations();
  if (members.length === 1 && invitations?.length === 0) {
    return <EmptyState icon={Users} title={t('introTitle')} detail={t('introDetail')} />;
  }

  return (
    <>
      <MembersCard members={members} />
      <IfPermitted permission="manage">
        <OpenInvitationsCard />
      </IfPermitted>
      {!isLastOwner(members, userId) && <LeaveAccountButton />}
    </>
  );
}

export function ColleaguesScreen(): ReactNode {
  const t = useColleagueStrings();
  const queryClient = useQueryClient();

  return (
    <Screen
      title={t('title')}
      onRefresh={() => refreshQueries(queryClient, getResourceKey('members'))}
      footer={
        <PermissionGuard permission="manage" note={t('ownersManage')}>
          <InviteButton />
        </PermissionGuard>
      }
    >
      <QueryView query={useMembers()}>
        {(members) => <MemberSections members={members} />}
      </QueryView>
    </Screen>
  );
}
