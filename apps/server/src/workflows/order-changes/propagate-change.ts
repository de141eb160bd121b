import type { MessageType } from '@coldchain/contract';
import type { ChangeKind, ChangeState } from '@coldchain/domain';

import type { ChangeRow, OrderRow } from '../../modules/booking';
import { publishCarrierEvents } from '../../modules/dispatch';
import { revokeTrackingLink } from '../../modules/monitoring';
import { sendMessage } from '../../modules/notifications';
import type { Context } from '../../platform/context';

const MESSAGE_TYPES: Record<ChangeKind, Partial<Record<ChangeState, MessageType>>> = {
  address: { accepted: 'address_accepted', declined: 'address_declined', lapsed: 'address_lapsed' },
  weight: { proposed: 'weight_proposed', withdrawn: 'weight_withdrawn' },
};

/** Tells each party the new state of `change`, unless that party caused it. */
async function notifyParties(
  transaction: Context,
  order: OrderRow,
  change: ChangeRow,
): Promise<void> {
  const { id: changeId, carrierId, kind, state } = change;
  const actorKind = transaction.actor.kind;

  if (actorKind !== 'carrier' && carrierId === order.carrierId) {
    await publishCarrierEvents(transaction, [
      { type: `change_${state}`, orderId: order.id, details: { changeId } },
    ]);
  }

  const messageType = MESSAGE_TYPES[kind][state];
  const isOrderAborted = order.status === 'cancelled' || order.closeOutcome === 'lost';
  if (actorKind !== 'member' && messageType && !isOrderAborted) {
    await sendMessage(transaction, order, messageType);
  }
}

/** Call with each new state of `change`. A stop's tracking link belongs to its previous consignee. */
export async function propagateChange(
  transaction: Context,
  order: OrderRow,
  change: ChangeRow,
): Promise<void> {
  if (change.state === 'accepted' && change.stopSeq !== null) {
    await revokeTrackingLink(transaction, order.id, change.stopSeq);
  }
  await notifyParties(transaction, order, change);
}
