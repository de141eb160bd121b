import { ApiError, type ContactUpdate } from '@coldchain/contract';
import { canEditContact, haveSameContact } from '@coldchain/domain';

import {
  getOrderAddress,
  lockOrder,
  replaceAddress,
  replaceContact,
  updateOrder,
  type OrderRow,
} from '../../modules/booking';
import { publishCarrierEvents } from '../../modules/dispatch';
import { runInTransaction, type ShipperContext } from '../../platform/context';

/** Idempotent: the current contact changes nothing, also once it can no longer be edited. */
export function updateOrderContact(
  shipper: ShipperContext,
  orderId: string,
  { stopSeq, ...contact }: ContactUpdate,
): Promise<OrderRow> {
  return runInTransaction(shipper, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const address = getOrderAddress(order, stopSeq);
    if (haveSameContact(address, contact)) return order;
    if (!canEditContact(order, stopSeq)) {
      throw new ApiError('conflict', `The contact of stopSeq ${stopSeq} can no longer change`);
    }

    await publishCarrierEvents(transaction, [
      { type: 'contact_changed', orderId, details: { stopSeq } },
    ]);
    return updateOrder(
      transaction,
      order,
      replaceAddress(order, stopSeq, replaceContact(address, contact)),
    );
  });
}
