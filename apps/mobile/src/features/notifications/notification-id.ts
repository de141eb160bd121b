import type { MessageType } from '@coldchain/contract';

/** An order has one notification per message type, so its newest alert replaces the earlier one. */
export function getNotificationId(type: MessageType, orderId: string): string {
  return `${type}-${orderId}`;
}
