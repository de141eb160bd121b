import type { AlertNotification } from '@coldchain/contract';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Caption, Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useMemberName } from '../colleagues/member-names';
import { useProfile } from '../me/queries';
import { CollapsibleList } from './collapsible-list';
import { useNotificationStrings } from './notification-strings';
import { useAlertNotifications, useOrderAlerts } from './queries';

const COLLAPSED_COUNT = 4;

const ICON_BY_CHANNEL = { app: Bell, sms: MessageSquare, call: Phone };

const TONE_BY_STATUS: Record<AlertNotification['status'], Tone> = {
  sending: 'neutral',
  accepted: 'neutral',
  delivered: 'success',
  answered: 'success',
  unanswered: 'warning',
  failed: 'danger',
};

/** False for a channel or a status from a newer server. */
function isKnownNotification({ channel, status }: AlertNotification): boolean {
  return channel in ICON_BY_CHANNEL && status in TONE_BY_STATUS;
}

function useRecipientName({ recipient, userId, name }: AlertNotification): string {
  const t = useNotificationStrings();
  const ownId = useProfile().data?.id;
  const memberName = useMemberName(userId);

  if (recipient === 'driver' || recipient === 'second_contact') {
    return t(recipient, { name: name ?? '' });
  }
  return userId === ownId ? t('self') : (memberName ?? name ?? t('member'));
}

function NotificationItem({ notification }: { notification: AlertNotification }): ReactNode {
  const t = useNotificationStrings();
  const { formatDateTime } = useFormat();
  const recipientName = useRecipientName(notification);
  const { channel, status, sentAt } = notification;
  const isDialed = channel === 'call' && status === 'accepted';

  return (
    <Row gap="md">
      <Icon icon={ICON_BY_CHANNEL[channel]} />
      <Column fill>
        <Row spread wrap gap="xs">
          <Text>{recipientName}</Text>
          <Badge label={t(isDialed ? 'dialed' : status)} tone={TONE_BY_STATUS[status]} />
        </Row>
        <Caption>{`${t(channel)} · ${formatDateTime(sentAt)}`}</Caption>
      </Column>
    </Row>
  );
}

function NotificationList({ orderId }: { orderId: string }): ReactNode {
  const query = useAlertNotifications(orderId);

  return (
    <QueryView query={query}>
      {(notifications) => (
        <CollapsibleList
          items={notifications.filter(isKnownNotification).reverse()}
          collapsedCount={COLLAPSED_COUNT}
          renderItem={(notification) => <NotificationItem notification={notification} />}
        />
      )}
    </QueryView>
  );
}

/** Newest first. Renders nothing if the order has no alert. */
export function AlertNotificationsCard({ orderId }: { orderId: string }): ReactNode {
  const t = useNotificationStrings();
  const { data: alerts = [] } = useOrderAlerts(orderId);
  if (alerts.length === 0) return null;

  return (
    <Card title={t('title')}>
      <NotificationList orderId={orderId} />
    </Card>
  );
}
