import { canChangeAddress, canChangeWeight } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';

import type { Context } from '../../../platform/context';
import type { OrderRow } from '../orders/tables';
import type { ChangeRow } from './tables';

/** Newest first. `MAX_CHANGES_PER_KIND` bounds the list. */
export function listChanges({ db }: Context, order: OrderRow): Promise<ChangeRow[]> {
  return db
    .selectFrom('orderChanges')
    .selectAll()
    .where((eb) => eb.and({ accountId: order.accountId, orderId: order.id }))
    .orderBy('seq', 'desc')
    .execute();
}

/** Whether a new pickup window has outdated the departure that `change` proposes. */
function isDepartureOutdated(order: OrderRow, { previous, proposed }: ChangeRow): boolean {
  if (!proposed.departure) return false;
  return (
    !isEqual(previous.departure, order.departure) || order.windowEnd > proposed.departure.cutoffAt
  );
}

/** A weight applies only to the vehicle whose payload it was checked against. */
export function canApplyChange(order: OrderRow, change: ChangeRow): boolean {
  if (!isEqual(change.previous.priceLines, order.priceLines)) return false;
  if (isDepartureOutdated(order, change)) return false;

  return change.kind === 'address'
    ? canChangeAddress(order, change.stopSeq)
    : canChangeWeight(order) && change.vehicleId === order.vehicleId;
}
