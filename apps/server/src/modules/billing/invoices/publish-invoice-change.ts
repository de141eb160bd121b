import type { MessageType } from '@coldchain/contract';
import min from 'lodash/min';

import type { Context } from '../../../platform/context';
import { publishShipperEvents } from '../../../platform/events/publish';
import { getOrderRow } from '../../booking';
import { isAccountDeleted } from '../../identity';
import { sendMessage } from '../../notifications';
import { eraseInvoiceContacts } from './erase-invoice-contacts';
import type { InvoiceRow } from './invoice-rows';

function getFirstOrderId({ id, orderIds }: InvoiceRow): string {
  const orderId = min(orderIds);
  if (!orderId) throw new Error(`Invoice ${id} has no orders`);
  return orderId;
}

/** Only the first order gets an `order` event, because an invoice can hold thousands of orders. */
export function publishInvoiceChange({ db }: Context, invoice: InvoiceRow): Promise<void> {
  const { id: invoiceId, accountId } = invoice;

  return publishShipperEvents(db, [
    { accountId, event: { type: 'order', orderId: getFirstOrderId(invoice) } },
    { accountId, event: { type: 'invoice', invoiceId } },
  ]);
}

/**
 * Ends a step that operations or a job took: tells the shipper, if there is a `messageType`. If her
 * account is deleted, erases what the step no longer needs instead.
 */
export async function finishInvoiceStep(
  transaction: Context,
  invoice: InvoiceRow,
  messageType: MessageType | null,
): Promise<void> {
  if (await isAccountDeleted(transaction, invoice.accountId)) {
    return eraseInvoiceContacts(transaction, { id: invoice.id });
  }
  if (!messageType) return;

  const order = await getOrderRow(transaction, getFirstOrderId(invoice));
  await publishInvoiceChange(transaction, invoice);
  await sendMessage(transaction, order, messageType, { invoiceId: invoice.id });
}
