import { memberNameField, parseValue, type Member, type MemberChanges } from '@coldchain/contract';
import type { Role } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { useDeleteListEntry, useSaveListEntry } from '../../api/list-mutations';
import { useApi } from '../../api/services';
import { userIdAtom } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { ConfirmActions, Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Caption } from '../../ui/text';
import { formatPhone } from '../me/format-phone';
import { NameField, RoleField } from './member-fields';
import { MEMBERS_KEY } from './queries';
import { useColleagueStrings } from './strings';

interface MemberProps {
  member: Member;
  onClose: () => void;
}

/** The dialog closes when the member leaves the list. */
function RemovalActions({ member, onClose }: MemberProps): ReactNode {
  const t = useColleagueStrings();
  const api = useApi();
  const removeMember = useDeleteListEntry(MEMBERS_KEY, member.id, () =>
    api.removeMember({ params: { userId: member.id } }),
  );

  return (
    <ConfirmActions
      message={t('removeMessage', { name: member.name ?? formatPhone(member.phone) })}
      confirmLabel={t('remove')}
      mutation={removeMember}
      onConfirm={() => removeMember.mutate()}
      onClose={onClose}
    />
  );
}

/** Sends only the edited fields, so that it undoes no change by another owner. */
export function MemberDialog({
  member,
  isLastOwner,
  onClose,
}: MemberProps & { isLastOwner: boolean }): ReactNode {
  const t = useColleagueStrings();
  const common = useCommonStrings();
  const api = useApi();
  const isSelf = useAtomValue(userIdAtom) === member.id;
  const updateMember = useSaveListEntry(MEMBERS_KEY, (body: MemberChanges) =>
    api.updateMember({ params: { userId: member.id }, body }),
  );

  const [nameInput, setNameInput] = useState<string>();
  const [role, setRole] = useState<Role>();
  const [isRemoving, setIsRemoving] = useState(false);
  const name = parseValue(memberNameField, nameInput);
  const isNameInvalid = nameInput !== undefined && !name;
  const hasChanges = nameInput !== undefined || role !== undefined;

  if (isRemoving) {
    return (
      <Dialog title={t('remove')} onClose={onClose}>
        <RemovalActions member={member} onClose={() => setIsRemoving(false)} />
      </Dialog>
    );
  }

  return (
    <Dialog title={formatPhone(member.phone)} hasChanges={hasChanges} onClose={onClose}>
      <NameField
        value={nameInput ?? member.name ?? ''}
        onChange={setNameInput}
        isInvalid={isNameInvalid}
      />
      {isLastOwner ? (
        <Caption>{t('lastOwner')}</Caption>
      ) : (
        <RoleField value={role ?? member.role} onChange={setRole} />
      )}
      <SubmitButton
        label={common('save')}
        mutation={updateMember}
        disabled={!hasChanges || isNameInvalid}
        onPress={() => updateMember.mutate({ name, role }, { onSuccess: onClose })}
      />
      {!isSelf && (
        <Button
          variant="plain"
          tone="danger"
          label={t('remove')}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </Dialog>
  );
}
