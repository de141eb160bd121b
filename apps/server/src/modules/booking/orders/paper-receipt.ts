import type { PaperReceipt } from '@coldchain/contract';

import type { OrderRow } from './tables';

function getPaperState({ paperMailedAt, paperReceivedAt }: OrderRow): PaperReceipt['state'] {
  if (paperReceivedAt) return 'received';
  return paperMailedAt ? 'mailed' : 'awaiting';
}

/** Null if `order` was booked without `receiptReturn`, is cancelled, or was lost before any stop. */
export function toPaperReceipt(order: OrderRow): PaperReceipt | null {
  if (!order.receiptReturn || order.status === 'cancelled') return null;
  if (order.closeOutcome === 'lost' && !order.stops[0]?.arrivedAt) return null;

  return {
    state: getPaperState(order),
    address: order.mailingAddress ?? order.pickup,
    courier: order.paperCourier,
    trackingNumber: order.paperTrackingNumber,
    mailedAt: order.paperMailedAt,
    receivedAt: order.paperReceivedAt,
  };
}
