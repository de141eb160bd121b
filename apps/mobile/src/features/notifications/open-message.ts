import type { Message } from '@coldchain/contract';

import { useAppNavigation } from '../../navigation/routes';
import type { MessageLink } from '../../platform/notifications/types';
import { useMarkMessagesRead } from './queries';

export function toMessageLink({ seq, orderId, details }: Message): MessageLink {
  return { seq, orderId, invoiceId: details.invoiceId };
}

/** Returns a function that marks a message as read and opens its invoice, or else its order. */
export function useOpenMessage(): (link: MessageLink) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkMessagesRead();

  return ({ seq, orderId, invoiceId }) => {
    markRead.mutate({ firstSeq: seq, lastSeq: seq });
    if (invoiceId) navigation.navigate('InvoiceDetail', { invoiceId });
    else navigation.navigate('OrderDetail', { orderId });
  };
}
