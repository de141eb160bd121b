import type { Context } from '../../../platform/context';
import { publishShipperEvents } from '../../../platform/events/publish';
import type { LockedOrder } from './assign-orders';

/** Only `firstOrder` gets an `order` event, because an invoice can hold thousands of orders. */
export function publishInvoiceChange(
  { db }: Context,
  invoiceId: string,
  firstOrder: LockedOrder,
): Promise<void> {
  const { id: orderId, userId } = firstOrder;

  return publishShipperEvents(db, [
    { userId, event: { type: 'order', orderId } },
    { userId, event: { type: 'invoice', invoiceId } },
  ]);
}
