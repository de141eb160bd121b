import type { AlertSettings } from '@coldchain/contract';
import { ACKNOWLEDGEMENT_TIMEOUT, ALERT_CALL_DELAY, MINUTE } from '@coldchain/domain';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';

import { useHasPermission } from '../../api/memberships';
import { useApi } from '../../api/services';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { Column, Divider, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Caption, Text } from '../../ui/text';
import { formatPhone } from './format-phone';
import { useAccountMutation } from './queries';
import { SecondContactDialog } from './second-contact-dialog';
import { SettingSwitch } from './setting-switch';
import { SmsRoutingNote } from './sms-routing-note';
import { useMeStrings } from './strings';

function AddContactRow(): ReactNode {
  const t = useMeStrings();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <LinkRow
        icon={UserPlus}
        label={t('addContact')}
        detail={t('addContactDetail')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <SecondContactDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}

function RemoveContactDialog({
  phone,
  onClose,
}: {
  phone: string;
  onClose: () => void;
}): ReactNode {
  const t = useMeStrings();
  const api = useApi();
  const removeContact = useAccountMutation('alertSettings', () => api.removeSecondContact());

  return (
    <ConfirmDialog
      title={t('removeContact')}
      message={t('removeContactMessage', { phone: formatPhone(phone) })}
      confirmLabel={t('remove')}
      mutation={removeContact}
      onConfirm={() => removeContact.mutate({ secondContactPhone: null })}
      onClose={onClose}
    />
  );
}

function ContactRow({ phone }: { phone: string }): ReactNode {
  const t = useMeStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Row>
      <Column fill>
        <Text>{formatPhone(phone)}</Text>
        <Caption>{t('secondContact')}</Caption>
      </Column>
      <IconButton
        label={t('removeContact')}
        icon={Trash}
        color="neutral"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <RemoveContactDialog phone={phone} onClose={() => setIsConfirming(false)} />}
    </Row>
  );
}

export function SmsCard({ settings }: { settings: AlertSettings }): ReactNode {
  const t = useMeStrings();
  const canDispatch = useHasPermission('dispatch');
  const isOwner = useHasPermission('manage');
  const { smsEnabled, secondContactPhone, hasVoiceCalls } = settings;
  if (!canDispatch) return null;

  return (
    <Card title={t('sms')}>
      <SettingSwitch
        settings={settings}
        name="smsEnabled"
        label={t('smsToggle')}
        detail={t(hasVoiceCalls ? 'smsAndCallDetail' : 'smsOnDetail', {
          minutes: ACKNOWLEDGEMENT_TIMEOUT / MINUTE,
          callMinutes: ALERT_CALL_DELAY / MINUTE,
        })}
      />
      <SmsRoutingNote smsEnabled={smsEnabled} />
      {isOwner && (
        <>
          <Divider />
          {secondContactPhone ? <ContactRow phone={secondContactPhone} /> : <AddContactRow />}
        </>
      )}
    </Card>
  );
}
