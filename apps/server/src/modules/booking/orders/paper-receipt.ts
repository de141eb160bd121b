import type { PaperReceipt } from '@coldchain/contract';
import { sql } from 'kysely';

import type { OrderRow } from './tables';

/** Finished orders whose paper receipt is `awaiting`. */
export const IS_MAILING_DUE = sql<boolean>`(
  receipt_return and is_mailing_tracked and unloaded_at is not null
  and paper_mailed_at is null and paper_received_at is null
  and stops -> 0 ->> 'arrivedAt' is not null
)`;

function getPaperState(order: OrderRow): PaperReceipt['state'] {
  if (order.paperReceivedAt) return 'received';
  if (order.paperMailedAt) return 'mailed';
  return order.isMailingTracked ? 'awaiting' : 'untracked';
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
