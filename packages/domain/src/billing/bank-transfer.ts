import filter from 'lodash/filter';
import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { Fen } from '../common/money';
import { DAY } from '../common/time';
import type { Allocation, PaymentItem } from './payment-rules';

/** How long a bank transfer holds off reminders and the booking pause. It covers a weekend. */
export const BANK_TRANSFER_GRACE_PERIOD = 3 * DAY;

/** A shortfall of exactly one order's price means that the cashier left that order out. */
function selectCoveredItems(items: readonly PaymentItem[], paidFen: Fen): PaymentItem[] {
  const omittedItem = findLast(items, { dueFen: sumBy(items, 'dueFen') - paidFen });
  const coveredItems: PaymentItem[] = [];
  let remainingFen = paidFen;

  for (const item of items) {
    if (item === omittedItem || item.dueFen > remainingFen) continue;
    coveredItems.push(item);
    remainingFen -= item.dueFen;
  }
  return coveredItems;
}

/** An order that has left the transfer may be paid otherwise, so it gets only what remains. */
function selectSettledItems(items: readonly PaymentItem[], paidFen: Fen): Set<PaymentItem> {
  const [pendingItems, otherItems] = partition(items, 'isPending');
  const coveredItems = selectCoveredItems(pendingItems, paidFen);
  const remainingFen = paidFen - sumBy(coveredItems, 'dueFen');
  return new Set([...coveredItems, ...selectCoveredItems(otherItems, remainingFen)]);
}

/**
 * Divides all of `paidFen` among `items`, which are oldest first, and settles each order that it
 * covers. The surplus, which is refunded, goes first to the orders that it was requested for.
 */
export function allocateBankTransfer(items: readonly PaymentItem[], paidFen: Fen): Allocation[] {
  const settledItems = selectSettledItems(items, paidFen);
  const allocations: Allocation[] = [];
  let surplusFen = paidFen - sumBy([...settledItems], 'dueFen');

  for (const item of items) {
    const settledFen = settledItems.has(item) ? item.dueFen : 0;
    const maxShareFen = item === items.at(-1) ? Infinity : Math.max(item.amountFen - settledFen, 0);
    const shareFen = Math.min(surplusFen, maxShareFen);
    const surplusKind = item.dueFen === 0 ? 'duplicate' : 'wrong_amount';
    const kind = settledFen > 0 ? 'settlement' : surplusKind;

    allocations.push({ orderId: item.orderId, kind, amountFen: settledFen + shareFen });
    surplusFen -= shareFen;
  }
  return filter(allocations, 'amountFen');
}
