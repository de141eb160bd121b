import type { Message } from '@coldchain/contract';
import { getNotificationId, isUrgentMessage, selectMessagesToNotify } from '@coldchain/domain';
import { useQueryClient } from '@tanstack/react-query';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useServices } from '../../api/services';
import { notifications } from '../../platform/notifications/notifications';
import { useAccountLabel } from '../colleagues/account-label';
import { useLabeledMembership } from '../colleagues/user-accounts';
import { useCancelAcknowledgedNotifications } from './acknowledged-alerts';
import { getTitleKeys, useMessageText } from './message-text';
import { useNewMessages } from './new-messages';
import { useOpenPressedMessage } from './notification-press';
import { INBOX_LINK, toMessageLink } from './open-message';
import { PermissionPrompt } from './permission';
import { INBOX_KEY } from './queries';
import { useMessageStrings } from './strings';

/** Returns a function that shows the notifications for one batch of messages. */
function useShowMessages(): (messages: Message[]) => void {
  const t = useMessageStrings();
  const describeMessage = useMessageText();
  const formatAccount = useAccountLabel();
  const { namespace } = useServices();
  const membership = useLabeledMembership();
  const account = membership && formatAccount(membership);

  function showMessage(message: Message): void {
    const isUrgent = isUrgentMessage(message);

    void notifications.showNotification({
      id: getNotificationId(message),
      title: t(getTitleKeys(message)),
      body: compact([account, message.orderNumber, describeMessage(message)]).join(' · '),
      isUrgent,
      channelName: t(isUrgent ? 'alertsChannel' : 'updatesChannel'),
      link: { ...toMessageLink(message), namespace },
    });
  }

  function showSummary(count: number): void {
    void notifications.showNotification({
      id: `summary${namespace}`,
      title: t('overflow', { count }),
      body: compact([account, t('overflowBody')]).join(' · '),
      isUrgent: false,
      channelName: t('updatesChannel'),
      link: { ...INBOX_LINK, namespace },
    });
  }

  return (messages) => {
    const { selectedMessages, overflowCount } = selectMessagesToNotify(messages);
    if (overflowCount > 0) showSummary(overflowCount);
    selectedMessages.forEach(showMessage);
  };
}

/** Shows one account's new messages as notifications. */
export function useMessageNotifications(): void {
  const queryClient = useQueryClient();
  const showMessages = useShowMessages();

  useCancelAcknowledgedNotifications();
  useNewMessages((messages) => {
    showMessages(messages);
    void refreshQueries(queryClient, INBOX_KEY);
  });
}

/** For the account on screen. */
export function MessageNotifier(): ReactNode {
  useMessageNotifications();
  useOpenPressedMessage();
  return <PermissionPrompt />;
}
