import {
  INVITATION_VALID_DAYS,
  memberNameField,
  mobilePhoneField,
  parseValue,
  type Invitee,
} from '@coldchain/contract';
import type { Role } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useSaveListEntry } from '../../api/list-mutations';
import { useApi } from '../../api/services';
import { Dialog } from '../../ui/dialog';
import { SubmitButton } from '../../ui/submit-button';
import { Caption } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';
import { useSignInStrings } from '../sign-in/strings';
import { NameField, RoleField } from './member-fields';
import { INVITATIONS_KEY } from './queries';
import { useColleagueStrings } from './strings';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useColleagueStrings();
  const signInStrings = useSignInStrings();
  const api = useApi();
  const showToast = useShowToast();
  const inviteMember = useSaveListEntry(INVITATIONS_KEY, (body: Invitee) =>
    api.inviteMember({ body }),
  );

  const [phoneInput, setPhoneInput] = useState('');
  const [nameInput, setNameInput] = useState('');
  const [role, setRole] = useState<Role>('dispatcher');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const phone = parseValue(mobilePhoneField, phoneInput);
  const name = parseValue(memberNameField, nameInput);

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!phone || !name) return;

    inviteMember.mutate(
      { phone, name, role },
      {
        onSuccess() {
          showToast({ tone: 'success', title: t('invited', { name }) });
          onClose();
        },
      },
    );
  }

  return (
    <Dialog
      title={t('invite')}
      hasChanges={phoneInput !== '' || nameInput !== ''}
      onClose={onClose}
    >
      <TextField
        label={signInStrings('phone')}
        value={phoneInput}
        onChangeText={setPhoneInput}
        error={wasSubmitted && !phone && signInStrings('phoneInvalid')}
        inputMode="tel"
        autoComplete="off"
      />
      <NameField value={nameInput} onChange={setNameInput} isInvalid={wasSubmitted && !name} />
      <RoleField value={role} onChange={setRole} />
      <Caption>{t('inviteNote', { days: INVITATION_VALID_DAYS })}</Caption>
      <SubmitButton label={t('sendInvitation')} mutation={inviteMember} onPress={handleSubmit} />
    </Dialog>
  );
}
