import type { Invitation } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { useDeleteListEntry } from '../../api/list-mutations';
import { useApi } from '../../api/services';
import { useFormat } from '../../i18n/format';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { QueryPlaceholder } from '../../ui/query-view';
import { formatPhone } from '../me/format-phone';
import { PersonRow } from './person-row';
import { INVITATIONS_KEY, useInvitations } from './queries';
import { useColleagueStrings } from './strings';

function RevokeDialog({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactNode {
  const t = useColleagueStrings();
  const api = useApi();
  const { id: invitationId, name, phone } = invitation;
  const revokeInvitation = useDeleteListEntry(INVITATIONS_KEY, invitationId, () =>
    api.revokeInvitation({ params: { invitationId } }),
  );

  return (
    <ConfirmDialog
      title={t('revoke')}
      message={t('revokeMessage', { name, phone: formatPhone(phone) })}
      confirmLabel={t('revoke')}
      mutation={revokeInvitation}
      onConfirm={() => revokeInvitation.mutate()}
      onClose={onClose}
    />
  );
}

/** Renders nothing if the account has none. */
export function OpenInvitationsCard(): ReactNode {
  const t = useColleagueStrings();
  const { formatDateTime } = useFormat();
  const query = useInvitations();
  const [openedId, setOpenedId] = useState<string>();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) return null;

  const openedInvitation = query.data.find(({ id }) => id === openedId);
  return (
    <Card title={t('openInvitations')}>
      {query.data.map((invitation) => (
        <PersonRow
          key={invitation.id}
          name={invitation.name}
          person={invitation}
          detail={t('expiry', { time: formatDateTime(invitation.expiresAt) })}
          onPress={() => setOpenedId(invitation.id)}
        />
      ))}
      {openedInvitation && (
        <RevokeDialog invitation={openedInvitation} onClose={() => setOpenedId(undefined)} />
      )}
    </Card>
  );
}
