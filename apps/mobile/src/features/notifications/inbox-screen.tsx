import type { Message } from '@coldchain/contract';
import { getNotificationId } from '@coldchain/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useServices } from '../../api/services';
import { notifications } from '../../platform/notifications/notifications';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { MessageCard } from './message-card';
import { toMessageLink, useOpenMessage } from './open-message';
import { useInbox, useMarkMessagesRead, useUnreadCount } from './queries';
import { useMessageStrings } from './strings';

export function InboxScreen(): ReactNode {
  const t = useMessageStrings();
  const { namespace } = useServices();
  const query = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkMessagesRead();
  const openMessage = useOpenMessage();

  function handleOpen(message: Message): void {
    void notifications.cancelNotification(getNotificationId(message));
    openMessage(toMessageLink(message));
  }

  function handleMarkAllRead(lastSeq: number): void {
    void notifications.cancelAccountNotifications(namespace);
    markRead.mutate({ firstSeq: 1, lastSeq });
  }

  // The range ends at the newest listed message, so one that has not been shown stays unread.
  const newestMessage = query.data?.[0];
  const markAllButton = newestMessage && unreadCount > 0 && (
    <Button
      variant="plain"
      label={t('markAllRead')}
      onPress={() => handleMarkAllRead(newestMessage.seq)}
    />
  );

  return (
    <Screen
      scrollable={false}
      title={t('inbox')}
      headerAction={markAllButton}
      subheader={markRead.error && <ErrorBanner error={markRead.error} />}
    >
      <PagedList
        query={query}
        renderItem={(message) => (
          <MessageCard
            message={message}
            onOpen={() => handleOpen(message)}
            onMarkRead={() => markRead.mutate({ firstSeq: message.seq, lastSeq: message.seq })}
          />
        )}
        emptyState={<EmptyState icon={Bell} title={t('empty')} detail={t('emptyDetail')} />}
      />
    </Screen>
  );
}
