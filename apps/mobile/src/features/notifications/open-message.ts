import type { Message } from '@coldchain/contract';
import { CommonActions, StackActions } from '@react-navigation/native';

import { useAppNavigation } from '../../navigation/routes';
import type { MessageLink } from '../../platform/notifications/types';
import { useMarkMessagesRead } from './queries';

export const INBOX_LINK: MessageLink = { seq: 0 };

export function toMessageLink({ seq, orderId, details }: Message): MessageLink {
  if (!orderId)
    return { seq, screen: details.coupon && 'Coupons', paymentId: details.bankTransfer?.paymentId };
  return { seq, orderId, invoiceId: details.invoiceId, claimId: details.claim?.id };
}

/**
 * Returns a function that marks a message as read and opens its subject. It pushes an order's
 * screens, because `navigate` would reuse a current screen of the same name.
 */
export function useOpenMessage(): (link: MessageLink) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkMessagesRead();

  return ({ seq, screen = 'Inbox', orderId, invoiceId, claimId, paymentId }) => {
    // The second tap of a double tap in the inbox.
    if (!navigation.isFocused()) return;

    if (seq !== INBOX_LINK.seq) markRead.mutate({ firstSeq: seq, lastSeq: seq });
    if (invoiceId) navigation.dispatch(StackActions.push('InvoiceDetail', { invoiceId }));
    else if (claimId) navigation.dispatch(StackActions.push('ClaimDetail', { claimId }));
    else if (paymentId) navigation.dispatch(StackActions.push('PaymentDetail', { paymentId }));
    else if (orderId) navigation.dispatch(StackActions.push('OrderDetail', { orderId }));
    else navigation.dispatch(CommonActions.navigate(screen));
  };
}
