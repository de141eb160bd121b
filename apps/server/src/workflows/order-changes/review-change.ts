import { canApplyChange, closeChange, listChanges, lockOrder } from '../../modules/booking';
import type { Context } from '../../platform/context';
import { propagateChange } from './propagate-change';

/** Lapses a pending change that can no longer apply, and accepts one that has no carrier left to answer it. */
export async function reviewPendingChange(transaction: Context, orderId: string): Promise<null> {
  const order = await lockOrder(transaction, orderId);
  const change = (await listChanges(transaction, order)).find(({ state }) => state === 'proposed');
  if (!change) return null;

  const isApplicable = canApplyChange(order, change);
  if (isApplicable && change.carrierId === order.carrierId) return null;

  const state = isApplicable && order.status === 'pending_match' ? 'accepted' : 'lapsed';
  await propagateChange(transaction, order, await closeChange(transaction, order, change, state));
  return null;
}
