import { useAppNavigation } from '../../navigation/routes';
import type { MessageLink } from '../../platform/notifications/types';
import { useMarkMessagesRead } from './queries';

/** Returns a function that opens a message's order and marks the message as read. */
export function useOpenMessage(): (link: MessageLink) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkMessagesRead();

  return ({ orderId, seq }) => {
    markRead.mutate({ firstSeq: seq, lastSeq: seq });
    navigation.navigate('OrderDetail', { orderId });
  };
}
