import type { Context } from '../../../platform/context';
import { publishShipperEvents } from '../../../platform/events/publish';
import type { LockedOrder } from './lock-orders';

/** Only `firstOrder` gets an `order` event, because an invoice can hold thousands of orders. */
export function publishInvoiceChange(
  { db }: Context,
  invoiceId: string,
  firstOrder: LockedOrder,
): Promise<void> {
  const { id: orderId, accountId } = firstOrder;

  return publishShipperEvents(db, [
    { accountId, event: { type: 'order', orderId } },
    { accountId, event: { type: 'invoice', invoiceId } },
  ]);
}
