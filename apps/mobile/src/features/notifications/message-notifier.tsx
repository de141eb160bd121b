import type { Message } from '@coldchain/contract';
import { getNotificationId, isUrgentMessage, selectMessagesToNotify } from '@coldchain/domain';
import { useQueryClient } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { refreshQueries } from '../../api/query-cache';
import { useAppNavigation } from '../../navigation/routes';
import { notifications } from '../../platform/notifications/notifications';
import type { MessageLink } from '../../platform/notifications/types';
import { getTitleKeys, useMessageText } from './message-text';
import { useNewMessages } from './new-messages';
import { toMessageLink, useOpenMessage } from './open-message';
import { PermissionPrompt } from './permission';
import { INBOX_KEY } from './queries';
import { useMessageStrings } from './strings';

/** Returns a function that shows the notifications for one batch of messages. */
function useShowMessages(): (messages: Message[]) => void {
  const t = useMessageStrings();
  const describeMessage = useMessageText();

  function showMessage(message: Message): void {
    const isUrgent = isUrgentMessage(message);

    void notifications.showNotification({
      id: getNotificationId(message),
      title: t(getTitleKeys(message)),
      body: compact([message.orderNumber, describeMessage(message)]).join(' · '),
      isUrgent,
      channelName: t(isUrgent ? 'alertsChannel' : 'updatesChannel'),
      link: toMessageLink(message),
    });
  }

  function showSummary(count: number): void {
    void notifications.showNotification({
      id: 'summary',
      title: t('overflow', { count }),
      body: t('overflowBody'),
      isUrgent: false,
      channelName: t('updatesChannel'),
      link: null,
    });
  }

  return (messages) => {
    const { selectedMessages, overflowCount } = selectMessagesToNotify(messages);
    if (overflowCount > 0) showSummary(overflowCount);
    selectedMessages.forEach(showMessage);
  };
}

/** Shows the signed-in shipper's new messages as notifications, and handles presses on them. */
export function MessageNotifier(): ReactNode {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const openMessage = useOpenMessage();
  const showMessages = useShowMessages();

  const handlePress = useEffectEvent((link: MessageLink | null) => {
    if (link) openMessage(link);
    else navigation.navigate('Inbox');
  });

  useEffect(() => notifications.addPressListener((link) => handlePress(link)), []);

  useNewMessages((messages) => {
    showMessages(messages);
    void refreshQueries(queryClient, INBOX_KEY);
  });
  return <PermissionPrompt />;
}
