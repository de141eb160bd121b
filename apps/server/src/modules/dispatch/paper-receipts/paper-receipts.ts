import { ApiError, type Mailing, type PaperReceipt } from '@coldchain/contract';
import { addRegionNames, type Address } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type Context, type ShipperContext } from '../../../platform/context';
import { lockOrder, toPaperReceipt, updateOrder, type OrderRow } from '../../booking';
import { isAccountDeleted } from '../../identity';
import { sendMessage } from '../../notifications';
import { publishCarrierEvents } from '../carrier-events/publish-carrier-events';

function getPaperReceipt(order: OrderRow): PaperReceipt {
  const paperReceipt = toPaperReceipt(order);
  if (paperReceipt) return paperReceipt;
  throw new ApiError(
    'conflict',
    `Order ${order.id} is cancelled or was booked without receiptReturn`,
  );
}

function assertUnloaded({ id, status, unloadedAt }: OrderRow): void {
  if (unloadedAt === null) {
    throw new ApiError('conflict', `Order ${id} must be unloaded first, but is ${status}`);
  }
}

function publishPaperReceiptChange(transaction: Context, orderId: string): Promise<void> {
  return publishCarrierEvents(transaction, [{ type: 'paper_receipt_changed', orderId }]);
}

export function setMailingAddress(
  context: ShipperContext,
  orderId: string,
  address: Address,
): Promise<OrderRow> {
  const mailingAddress = addRegionNames(address);

  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const { state, address: currentAddress } = getPaperReceipt(order);
    if (isEqual(currentAddress, mailingAddress)) return order;
    if (state !== 'awaiting') {
      throw new ApiError('conflict', `The paper receipt of order ${orderId} is ${state}`);
    }

    await publishPaperReceiptChange(transaction, orderId);
    return updateOrder(transaction, order, { mailingAddress });
  });
}

/** A correction keeps the time of the first mailing. `order` must be locked in `transaction`. */
export async function recordMailing(
  transaction: Context,
  order: OrderRow,
  { courier, trackingNumber }: Mailing,
): Promise<OrderRow> {
  const mailing = { courier, trackingNumber };
  const paperReceipt = getPaperReceipt(order);
  if (isMatch(paperReceipt, mailing)) return order;

  assertUnloaded(order);
  if (paperReceipt.state === 'received') {
    throw new ApiError('conflict', `The paper receipt of order ${order.id} is already received`);
  }
  if (await isAccountDeleted(transaction, order.accountId)) {
    throw new ApiError('conflict', `The shipper of order ${order.id} has deleted the account`);
  }

  await publishPaperReceiptChange(transaction, order.id);
  await sendMessage(transaction, order, 'paper_receipt_mailed', { mailing });
  return updateOrder(transaction, order, {
    paperCourier: courier,
    paperTrackingNumber: trackingNumber,
    paperMailedAt: order.paperMailedAt ?? transaction.clock.now(),
  });
}

/** Needs no recorded mailing, because a driver can hand the receipt over. */
export function confirmPaperReceipt(context: ShipperContext, orderId: string): Promise<OrderRow> {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (getPaperReceipt(order).state === 'received') return order;
    assertUnloaded(order);

    await publishPaperReceiptChange(transaction, orderId);
    return updateOrder(transaction, order, { paperReceivedAt: transaction.clock.now() });
  });
}
