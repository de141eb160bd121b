import type { Member } from '@coldchain/contract';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { userIdAtom } from '../../api/session';
import { Card } from '../../ui/card';
import { MemberDialog } from './member-dialog';
import { PersonRow } from './person-row';
import { useColleagueStrings } from './strings';

export function isLastOwner(members: Member[], userId: string | undefined): boolean {
  return members.every(({ id, role }) => role !== 'owner' || id === userId);
}

export function MembersCard({ members }: { members: Member[] }): ReactNode {
  const t = useColleagueStrings();
  const userId = useAtomValue(userIdAtom);
  const canManage = useHasPermission('manage');
  const [opened, setOpened] = useState<Member>();
  // `joinedAt` keeps the dialog of a removed member from reopening when she joins again.
  const openedMember = members.find(
    ({ id, joinedAt }) => id === opened?.id && joinedAt === opened.joinedAt,
  );

  function formatName({ id, name }: Member): string {
    if (id !== userId) return name ?? t('unnamed');
    return name === null ? t('you') : t('namedYou', { name });
  }

  return (
    <Card title={t('members')}>
      {members.map((member) => (
        <PersonRow
          key={member.id}
          name={formatName(member)}
          person={member}
          onPress={canManage ? () => setOpened(member) : undefined}
        />
      ))}
      {canManage && openedMember && (
        <MemberDialog
          member={openedMember}
          isLastOwner={isLastOwner(members, openedMember.id)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}
