/** Each function here needs its `order` locked in `transaction`. */
import { hasCouponLine, haveSameContact, sumPriceLines, type ChangeState } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { assignCoupon } from '../coupons/coupons';
import { scheduleVacancyJobs } from '../orders/matching-jobs';
import { startNextMatchRound } from '../orders/restart-matching';
import type { OrderRow } from '../orders/tables';
import { updateOrder, type OrderChanges } from '../orders/write-order';
import { getOrderAddress, replaceAddress, replaceContact } from './order-addresses';
import type { ChangeRow } from './tables';

type Proposal = Pick<ChangeRow, 'requestId' | 'kind' | 'stopSeq' | 'previous' | 'proposed'>;

/** The fields that accepting `change` gives `order`. */
export function getChangedFields(
  order: OrderRow,
  { stopSeq, previous, proposed }: Proposal,
): OrderChanges {
  const { address, ...terms } = proposed;
  const fields = {
    ...terms,
    quoteFen: sumPriceLines(terms.priceLines),
    couponId: hasCouponLine(terms.priceLines) ? order.couponId : null,
  };
  if (!address || !previous.address) return fields;

  // A proposal that kept the contact must not undo a later edit of it.
  const contact = haveSameContact(address, previous.address)
    ? getOrderAddress(order, stopSeq)
    : address;
  return { ...fields, ...replaceAddress(order, stopSeq, replaceContact(address, contact)) };
}

/** Also updates what depends on `fields`: the coupon, and the offers or the vehicle's vacancies. */
async function saveOrderFields(
  transaction: Context,
  order: OrderRow,
  fields: OrderChanges,
): Promise<void> {
  if (order.couponId && fields.couponId === null)
    await assignCoupon(transaction, order.couponId, null);
  if (order.vehicleId) await scheduleVacancyJobs(transaction, order, [order.vehicleId]);

  const areOffersOutdated = order.status === 'pending_match' && fields.priceLines !== undefined;
  if (areOffersOutdated) await startNextMatchRound(transaction, order, fields);
  else await updateOrder(transaction, order, fields);
}

/** The change is accepted at once if no carrier has `order`. */
export async function createChange(
  transaction: Context,
  order: OrderRow,
  proposal: Proposal,
): Promise<ChangeRow> {
  const { id: orderId, accountId, carrierId, vehicleId } = order;
  const now = transaction.clock.now();
  const needsAnswer = order.status !== 'pending_match';

  await saveOrderFields(transaction, order, {
    ...(needsAnswer ? { pendingChangeKind: proposal.kind } : getChangedFields(order, proposal)),
    changeCount: order.changeCount + 1,
  });
  return transaction.db
    .insertInto('orderChanges')
    .values({
      ...proposal,
      accountId,
      orderId,
      carrierId,
      vehicleId,
      state: needsAnswer ? 'proposed' : 'accepted',
      createdAt: now,
      closedAt: needsAnswer ? null : now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function closeChange(
  transaction: Context,
  order: OrderRow,
  change: ChangeRow,
  state: Exclude<ChangeState, 'proposed'>,
  declineReason?: string,
): Promise<ChangeRow> {
  await saveOrderFields(transaction, order, {
    ...(state === 'accepted' && getChangedFields(order, change)),
    pendingChangeKind: null,
  });
  return transaction.db
    .updateTable('orderChanges')
    .set({ state, declineReason, closedAt: transaction.clock.now() })
    .where('id', '=', change.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
